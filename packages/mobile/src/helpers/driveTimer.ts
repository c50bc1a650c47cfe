// Elapsed time of a drive. The monotonic clock ignores clock changes but stops
// while the device sleeps, so time in the background also reads the wall clock.
import type { Clock } from '../services/types';

export function createDriveTimer(clock: Clock) {
  let originMs = clock.getMonotonicTimeMs();
  let backgroundStart = { wallMs: 0, monotonicMs: 0 };

  return {
    getElapsedMs: () => Math.round(clock.getMonotonicTimeMs() - originMs),

    enterBackground() {
      backgroundStart = {
        wallMs: clock.getWallTimeMs(),
        monotonicMs: clock.getMonotonicTimeMs(),
      };
    },

    /** Returns the time spent in the background, in milliseconds. */
    leaveBackground(): number {
      const awakeMs = clock.getMonotonicTimeMs() - backgroundStart.monotonicMs;
      const wallMs = clock.getWallTimeMs() - backgroundStart.wallMs;
      const asleepMs = Math.max(0, wallMs - awakeMs);
      originMs -= asleepMs;
      return Math.round(awakeMs + asleepMs);
    },
  };
}
