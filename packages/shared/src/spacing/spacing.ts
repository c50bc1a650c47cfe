// What the warnings need to know about one road user: its range, its offset,
// its time to contact, and whether it is in the car's path.
import type { RoadUserClass } from '../types';
import { isFourWheeler } from '../warnings/classes';
import { isOnCollisionCourse, type TravelDirection } from './collisionCourse';
import { isSignificant } from '../math/estimators';
import type { Footprint } from './footprint';
import type { Motion } from './motion';
import { isInPath, type Path } from './path';

export const CAMERA_TO_BUMPER_M = 1.7;
/** Shares of our own speed between which a road user may be standing still. */
const MIN_STATIONARY_CLOSING_SHARE = 0.6;
const MAX_STATIONARY_CLOSING_SHARE = 1.4;
/** The speed from a fix is about a second old, so it may be off by this much. */
const SPEED_ERROR_MPS = 2;

export interface Spacing {
  /** From the bumper to the road user's nearest face. */
  rangeM: number;
  /** From the straight path's centre to the road user's, positive to the right. */
  offsetM: number;
  path: Path;
  /** This and `direction` are null until the track is old enough. */
  closingSpeedMps: number | null;
  direction: TravelDirection | null;
  /** Infinity unless the range is clearly shrinking. */
  timeToContactSec: number;
  isInPath: boolean;
  /** Will be in the path on contact, whether it is there now or entering it. */
  isOnCollisionCourse: boolean;
}

function getTravelDirection(
  { maxOverestimate }: Footprint,
  closingSpeedMps: number,
  speedMps: number | null
): TravelDirection {
  if (speedMps === null) return 'none';
  if (closingSpeedMps < MIN_STATIONARY_CLOSING_SHARE * speedMps) return 'same';
  return closingSpeedMps / maxOverestimate >
    MAX_STATIONARY_CLOSING_SHARE * speedMps + SPEED_ERROR_MPS
    ? 'oncoming'
    : 'none';
}

/** For what may be standing still, our own speed is a second measurement. */
function refineClosingSpeedMps(
  motion: Motion,
  direction: TravelDirection,
  speedMps: number | null
): number {
  const { closingSpeedMps, closingSpeedErrorMps } = motion;
  if (direction !== 'none' || speedMps === null) return closingSpeedMps;
  const differenceMps = Math.abs(closingSpeedMps - speedMps);
  return isSignificant(differenceMps, closingSpeedErrorMps)
    ? closingSpeedMps
    : (closingSpeedMps + speedMps) / 2;
}

export function measureSpacing(
  cls: RoadUserClass,
  footprint: Footprint,
  motion: Motion | null,
  path: Path,
  speedMps: number | null
): Spacing {
  const spacing: Spacing = {
    rangeM: Math.max(0, footprint.depthM - CAMERA_TO_BUMPER_M),
    offsetM: (footprint.leftM + footprint.rightM) / 2 - path.centerM,
    path,
    closingSpeedMps: motion?.closingSpeedMps ?? null,
    // A road user that we are not clearly closing on is keeping pace with us.
    direction: motion ? 'same' : null,
    timeToContactSec: Infinity,
    isInPath: isInPath(footprint, path),
    isOnCollisionCourse: false,
  };
  if (
    motion &&
    isSignificant(motion.closingSpeedMps, motion.closingSpeedErrorMps)
  ) {
    const direction = getTravelDirection(
      footprint,
      motion.closingSpeedMps,
      speedMps
    );
    const timeToContactSec =
      spacing.rangeM / refineClosingSpeedMps(motion, direction, speedMps);
    spacing.direction = direction;
    spacing.timeToContactSec = timeToContactSec;
    spacing.isOnCollisionCourse = isOnCollisionCourse(
      {
        isVehicle: isFourWheeler(cls),
        direction,
        footprint,
        motion,
        timeToContactSec,
      },
      path
    );
  }
  return spacing;
}
