// A track together with what has been measured and decided about it.
import type { Spacing } from '../spacing/spacing';
import type { SpacingEstimator } from '../spacing/spacingEstimator';
import type { Box, Detection, WarningLevel } from '../types';
import type { LevelSmoother } from './levelSmoother';
import type { Track } from './track';

export interface RoadUser {
  readonly track: Track;
  readonly spacingEstimator: SpacingEstimator;
  readonly levelSmoother: LevelSmoother;
  /** Null while the track is alive but not drawn. */
  visibleBox: Box | null;
  /** As of the latest detection. */
  spacing: Spacing;
  level: WarningLevel;
  /** True from a green-sized first box until the track is drawn and counted. */
  isGreenCountPending: boolean;
}

export function getVisibleDetections(
  roadUsers: readonly RoadUser[]
): Detection[] {
  const detections: Detection[] = [];
  for (const { track, visibleBox, level } of roadUsers) {
    if (visibleBox === null) continue;
    const { id: trackId, cls, score } = track;
    detections.push({
      trackId,
      cls,
      box: visibleBox,
      score,
      level,
      groupSize: 1,
    });
  }
  return detections;
}
