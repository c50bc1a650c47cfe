// Applies the chosen warning style to one inference's road users, and logs
// each rise in level.
import type { EventLog } from '../session/eventLog';
import type { WarningEvent } from '../session/sessionSchema';
import type { FollowingGap } from '../spacing/followingGap';
import type { Spacing } from '../spacing/spacing';
import { KMH_PER_MPS } from '../speed/limits';
import type { WarningStyle } from '../types';
import { getProximityLevel, LEVEL_RANK } from '../warnings/proximityLevel';
import type { RoadUser } from '../warnings/roadUser';
import { getSpeedAwareLevel } from '../warnings/speedAwareLevel';
import { countsTowardsLevel } from '../warnings/trackConfidence';

interface LevelContext {
  t: number;
  warningStyle: WarningStyle;
  speedMps: number | null;
  gap: FollowingGap | null;
}

function getEventPosition(spacing: Spacing): WarningEvent['position'] {
  if (spacing.isInPath || spacing.isOnCollisionCourse) return 'ahead';
  return spacing.offsetM < 0 ? 'left' : 'right';
}

/** Updates each `level` in place. Returns whether any road user entered red. */
export function updateLevels(
  roadUsers: readonly RoadUser[],
  { t, warningStyle, speedMps, gap }: LevelContext,
  eventLog: EventLog
): boolean {
  let hasRedEntry = false;
  for (const roadUser of roadUsers) {
    const { track, spacing, level: previousLevel } = roadUser;
    // An inference that misses the track neither counts nor resets smoothing.
    if (!countsTowardsLevel(track)) continue;

    const { cls } = track;
    const proximityLevel = getProximityLevel(cls, track.box);
    if (roadUser.isGreenCountPending && roadUser.visibleBox) {
      roadUser.isGreenCountPending = false;
      eventLog.countGreenTrack();
    }
    const hasShortGap = gap?.leadId === track.id && gap.isPersistentlyShort;
    const level = roadUser.levelSmoother.update(
      warningStyle === 'standard'
        ? proximityLevel
        : getSpeedAwareLevel({
            track,
            proximityLevel,
            previousLevel,
            spacing,
            speedMps,
            hasShortGap,
          })
    );
    roadUser.level = level;

    if (level !== 'green' && LEVEL_RANK[level] > LEVEL_RANK[previousLevel]) {
      hasRedEntry ||= level === 'red';
      eventLog.addEvent({
        t,
        level,
        cls,
        speedKmh: speedMps === null ? null : speedMps * KMH_PER_MPS,
        position: getEventPosition(spacing),
        rangeM: spacing.rangeM,
      });
    }
  }
  return hasRedEntry;
}
