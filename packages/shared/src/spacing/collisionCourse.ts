// Decides whether a road user that the car is closing on will be in its path
// at the moment of contact.
import { isSignificant } from '../math/estimators';
import type { Footprint } from './footprint';
import type { Motion } from './motion';
import { getOverlapM, PATH_HALF_WIDTH_M, type Path, type Span } from './path';

/** Drivers drift round a parked vehicle at about this sideways speed. */
const ROUTINE_STEERING_MPS = 0.45;
/** With this little time left, later steering is no longer assumed. */
const URGENT_TIME_TO_CONTACT_SEC = 1.7;
/** Steering that fixes do not show, in rad/s. It moves everything sideways. */
const UNOBSERVED_YAW_RATE = 0.03;
const MIN_ENTERING_SPEED_MPS = 0.5;
/** Someone further from the path than this may still stop at the kerb. */
const MAX_TIME_TO_ENTER_SEC = 1.5;
/** Width over height of a vehicle that shows its side. */
const MIN_SIDE_VIEW_ASPECT = 1.8;
/** Only crossing traffic enters from beyond the next lane or the kerb. */
const MAX_ENTERING_CLEARANCE_M = 2.5;
/** Someone this near the path is already inside our lane. */
const MAX_CROSSING_CLEARANCE_M = 0.85;

/** A road user's own movement along the road. */
export type TravelDirection = 'same' | 'none' | 'oncoming';

export interface Approach {
  isVehicle: boolean;
  direction: TravelDirection;
  footprint: Footprint;
  motion: Motion;
  timeToContactSec: number;
}

function isMovingIntoPath(
  { isVehicle, direction, footprint, motion }: Approach,
  path: Path
): boolean {
  const { leftM, rightM, depthM, heightM } = footprint;
  const isSideView = rightM - leftM >= MIN_SIDE_VIEW_ASPECT * heightM;
  const clearanceM = -getOverlapM(footprint, path.centerM);
  if (!isSideView) {
    // A parked vehicle cannot slide sideways: that movement is our own steering.
    if (isVehicle && direction === 'none') return false;
    if (clearanceM > MAX_ENTERING_CLEARANCE_M) return false;
  }

  const driftMps = path.heading * motion.closingSpeedMps;
  const inwardSpeedMps =
    (leftM + rightM) / 2 > path.centerM
      ? -(motion.leftEdgeSpeedMps + driftMps)
      : motion.rightEdgeSpeedMps + driftMps;
  return (
    inwardSpeedMps > MIN_ENTERING_SPEED_MPS + UNOBSERVED_YAW_RATE * depthM &&
    isSignificant(inwardSpeedMps, motion.edgeSpeedErrorMps) &&
    clearanceM < inwardSpeedMps * MAX_TIME_TO_ENTER_SEC
  );
}

/** Where the road user may be when the range is zero. */
function predictContactSpan(
  { isVehicle, footprint, motion, timeToContactSec }: Approach,
  path: Path
): Span {
  const leftM = footprint.leftM + motion.leftEdgeSpeedMps * timeToContactSec;
  const rightM = footprint.rightM + motion.rightEdgeSpeedMps * timeToContactSec;
  const clearanceM = -Math.min(
    getOverlapM(footprint, path.centerM),
    getOverlapM(footprint, path.centerM + path.bendM)
  );
  if (isVehicle || clearanceM > MAX_CROSSING_CLEARANCE_M)
    return { leftM, rightM };

  // Someone who is crossing may stop anywhere on the way. Standing still, they
  // would drift only with the mount's heading and the car's turning.
  const driftM = -path.centerM - 2 * path.bendM;
  return {
    leftM: Math.min(leftM, footprint.leftM + driftM),
    rightM: Math.max(rightM, footprint.rightM + driftM),
  };
}

export function isOnCollisionCourse(approach: Approach, path: Path): boolean {
  const { isVehicle, direction, footprint, timeToContactSec } = approach;
  const minOverlapM = isVehicle
    ? Math.min(ROUTINE_STEERING_MPS * timeToContactSec, PATH_HALF_WIDTH_M)
    : 0;
  const straightOverlapM = getOverlapM(footprint, path.centerM);
  const isInCurvedPath =
    getOverlapM(footprint, path.centerM + path.bendM) > minOverlapM;
  const isInBothPaths = isInCurvedPath && straightOverlapM > minOverlapM;

  // On a bend, extrapolating in a straight line overshoots by `bendM`.
  const contactSpan = predictContactSpan(approach, path);
  const hitsIfStraight = getOverlapM(contactSpan, 0) > minOverlapM;
  const hitsIfCurved = getOverlapM(contactSpan, -path.bendM) > minOverlapM;

  // Every bend puts oncoming traffic dead ahead for a moment.
  if (direction === 'oncoming') return isInBothPaths && hitsIfStraight;

  const isUrgent = timeToContactSec <= URGENT_TIME_TO_CONTACT_SEC;
  if (isInCurvedPath && hitsIfCurved && (path.mayStayCurved || isUrgent))
    return true;
  if (!path.mayBeStraight) return false;
  if (isInBothPaths && isUrgent) return true;
  if (!hitsIfStraight) return false;

  const toleranceM = isVehicle ? path.centerErrorM : 0;
  return (
    straightOverlapM + toleranceM > minOverlapM ||
    (hitsIfCurved && isMovingIntoPath(approach, path))
  );
}
