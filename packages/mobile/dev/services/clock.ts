// Clock stand-in: the app's own clock, plus the time skipped from the panel.
import { clock as systemClock } from '../../src/services/clock';
import type { Clock } from '../../src/services/types';
import { simulatorStore } from '../simulatorStore';

export const clock: Clock = {
  ...systemClock,
  getWallTimeMs: () =>
    systemClock.getWallTimeMs() + simulatorStore.getState().wallClockOffsetMs,
};
