// Clock stand-in: the browser's clocks, plus the time skipped from the panel.
import type { Clock } from '../../src/services/types';
import { simulatorStore } from '../simulatorStore';

export const clock: Clock = {
  getWallTimeMs: () => Date.now() + simulatorStore.getState().wallClockOffsetMs,
  getMonotonicTimeMs: () => performance.now(),
  startInterval(callback, intervalMs) {
    const intervalId = setInterval(callback, intervalMs);
    return () => clearInterval(intervalId);
  },
};
