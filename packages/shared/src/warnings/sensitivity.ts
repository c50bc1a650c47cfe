// The detection score that starts a track, for each sensitivity setting.
import type { Sensitivity } from '../types';

export const SCORE_THRESHOLDS: Record<Sensitivity, number> = {
  low: 0.6,
  normal: 0.5,
  high: 0.4,
};
