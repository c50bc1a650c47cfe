// Time and timers, from the JavaScript runtime.
import type { Clock } from './types';

// React Native provides this global, but its types do not declare it.
declare const performance: { now(): number };

export const clock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
