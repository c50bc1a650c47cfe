// Repeats a task at a steady rate, never running two at once.
import type { Unsubscribe } from '../../src/services/types';

/** The rate at which a camera delivers frames to the app. */
export const DELIVERY_RATE_HZ = 10;

export function startPacedLoop(
  rateHz: number,
  runTask: () => void | Promise<void>
): Unsubscribe {
  const intervalMs = 1000 / rateHz;
  let isRunning = true;
  let dueTimeMs = performance.now();

  async function runIteration() {
    if (!isRunning) return;
    try {
      await runTask();
    } finally {
      // Up to one interval of delay is made up, so jitter does not lower the rate.
      const nowMs = performance.now();
      dueTimeMs = Math.max(dueTimeMs + intervalMs, nowMs - intervalMs);
      setTimeout(runIteration, dueTimeMs - nowMs);
    }
  }

  setTimeout(runIteration);
  return () => {
    isRunning = false;
  };
}
