// Movement, speed and yaw rate derived from positions alone. Every `fixes`
// argument is a position history, oldest first.
import { measureSegment, wrapAngle, type TimedFix } from './geodesy';
import {
  DRIFT_ACCURACY_MULTIPLE,
  MAX_SPEED_MPS,
  STANDSTILL_SPEED_MPS,
} from './limits';

/** Drift is often straight over fewer segments than this. */
const MIN_MOVEMENT_SEGMENT_COUNT = 5;
/** Displacement divided by path length. A quarter circle scores 0.9. */
const MIN_STRAIGHTNESS = 0.85;
/** A displacement of this multiple of the accuracy need not be straight. */
const CERTAIN_MOVEMENT_ACCURACY_MULTIPLE = 5;
/** Averaging over three segments divides position noise by three. */
const SPEED_SEGMENT_COUNT = 3;

const MIN_YAW_SEGMENT_M = 2.5;
const MAX_YAW_SEGMENT_SEC = 2.5;
const MAX_YAW_ACCURACY_M = 15;
const MAX_LATERAL_ACCELERATION_MPS2 = 7;

/** True when some recent stretch is too long and too straight to be drift. */
export function isClearlyMoving(fixes: readonly TimedFix[]): boolean {
  const newestIndex = fixes.length - 1;
  const newest = fixes[newestIndex];
  const minSegmentCount = Math.min(MIN_MOVEMENT_SEGMENT_COUNT, newestIndex);
  let pathLengthM = 0;
  for (let index = newestIndex - 1; index >= 0; index--) {
    pathLengthM += measureSegment(fixes[index], fixes[index + 1]).distanceM;
    const segmentCount = newestIndex - index;
    if (segmentCount < minSegmentCount) continue;

    const { distanceM } = measureSegment(fixes[index], newest);
    const accuracyM = Math.max(fixes[index].accuracy, newest.accuracy);
    const isLongAndStraight =
      distanceM > DRIFT_ACCURACY_MULTIPLE * accuracyM &&
      distanceM >= MIN_STRAIGHTNESS * pathLengthM;
    const isFast =
      segmentCount === minSegmentCount &&
      distanceM > CERTAIN_MOVEMENT_ACCURACY_MULTIPLE * accuracyM;
    if (isLongAndStraight || isFast) return true;
  }
  return false;
}

/** Mean speed over the newest `segmentCount` segments. Requires two fixes. */
export function measureRecentSpeedMps(
  fixes: readonly TimedFix[],
  segmentCount: number
): number {
  const newestIndex = fixes.length - 1;
  const startIndex = Math.max(0, newestIndex - segmentCount);
  return measureSegment(fixes[startIndex], fixes[newestIndex]).speedMps;
}

/** Returns 0 for drift, and null while there are too few fixes to tell. */
export function deriveSpeedMps(fixes: readonly TimedFix[]): number | null {
  if (fixes.length < 2) return null;
  if (measureRecentSpeedMps(fixes, 1) < STANDSTILL_SPEED_MPS) return 0;
  if (!isClearlyMoving(fixes)) {
    return fixes.length > MIN_MOVEMENT_SEGMENT_COUNT ? 0 : null;
  }
  const speedMps = measureRecentSpeedMps(fixes, SPEED_SEGMENT_COUNT);
  return speedMps <= MAX_SPEED_MPS ? speedMps : null;
}

/** Positive to the right. Null when noise could dominate the bearings. */
export function deriveYawRateRadPerSec(
  fixes: readonly TimedFix[]
): number | null {
  if (fixes.length < 3) return null;
  const [first, second, third] = fixes.slice(-3);
  const incoming = measureSegment(first, second);
  const outgoing = measureSegment(second, third);
  if (
    Math.min(incoming.distanceM, outgoing.distanceM) < MIN_YAW_SEGMENT_M ||
    Math.max(incoming.durationSec, outgoing.durationSec) >
      MAX_YAW_SEGMENT_SEC ||
    Math.max(first.accuracy, second.accuracy, third.accuracy) >
      MAX_YAW_ACCURACY_M
  ) {
    return null;
  }
  const yawRate =
    wrapAngle(outgoing.bearingRad - incoming.bearingRad) /
    ((incoming.durationSec + outgoing.durationSec) / 2);
  const lateralAcceleration = Math.abs(yawRate) * outgoing.speedMps;
  return lateralAcceleration <= MAX_LATERAL_ACCELERATION_MPS2 ? yawRate : null;
}
