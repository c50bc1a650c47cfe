// A clock that moves only when a test advances it.
import type { Clock } from '../../src/services/types';

interface Interval {
  callback(): void;
  intervalMs: number;
  dueMs: number;
}

export const START_TIME_MS = Date.parse('2027-01-08T12:00:00Z');

/** More than the longest chain of promises that one timer callback starts. */
const MICROTASK_TURN_COUNT = 40;

export async function flushPromises() {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn++) {
    await Promise.resolve();
  }
}

export function createManualClock() {
  const intervals = new Set<Interval>();
  let monotonicMs = 0;
  let wallOffsetMs = START_TIME_MS;

  const clock: Clock = {
    getWallTimeMs: () => wallOffsetMs + monotonicMs,
    getMonotonicTimeMs: () => monotonicMs,
    startInterval(callback, intervalMs) {
      const interval = {
        callback,
        intervalMs,
        dueMs: monotonicMs + intervalMs,
      };
      intervals.add(interval);
      return () => void intervals.delete(interval);
    },
  };

  return {
    ...clock,

    async advance(durationMs: number) {
      const endMs = monotonicMs + durationMs;
      for (;;) {
        await flushPromises();
        const [next] = [...intervals].sort(
          (first, second) => first.dueMs - second.dueMs
        );
        if (next === undefined || next.dueMs > endMs) {
          break;
        }
        monotonicMs = next.dueMs;
        next.dueMs += next.intervalMs;
        next.callback();
      }
      monotonicMs = endMs;
    },

    /** Moves only the wall clock, as device sleep or a clock change does. */
    shiftWallTime(offsetMs: number) {
      wallOffsetMs += offsetMs;
    },
  };
}
