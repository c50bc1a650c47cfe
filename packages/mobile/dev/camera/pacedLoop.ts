// Repeats a task at a steady rate, never running two at once.
import type { Unsubscribe } from '../../src/services/types';

/** The rate at which a camera delivers frames to the app. */
export const DELIVERY_RATE_HZ = 10;

export function startPacedLoop(
  rateHz: number,
  runTask: () => void | Promise<void>
): Unsubscribe {
  let isRunning = true;
  let dueTimeMs = performance.now();

  async function runIteration() {
    if (!isRunning) return;
    try {
      await runTask();
    } finally {
      // Counting from the due time keeps a late timer from lowering the rate.
      const nowMs = performance.now();
      dueTimeMs = Math.max(dueTimeMs + 1000 / rateHz, nowMs);
      setTimeout(runIteration, dueTimeMs - nowMs);
    }
  }

  setTimeout(runIteration);
  return () => {
    isRunning = false;
  };
}
