// Decides whether a vehicle is in the car's own lane.
import { clamp } from '../math/estimators';
import type { Spacing } from './spacing';

/** The two limits differ so that a vehicle on the line does not flicker. */
const ENTRY_OFFSET_M = 1.6;
const EXIT_OFFSET_M = 2;
/** Even with an unknown heading, this excludes the next lane, 3.5 m away. */
const MAX_OFFSET_M = 2.7;

function isWithin(offsetM: number, limitM: number, errorM: number): boolean {
  return Math.abs(offsetM) < Math.min(limitM + errorM, MAX_OFFSET_M);
}

export function hasEnteredLane({ offsetM, path }: Spacing): boolean {
  const { bendM, centerErrorM } = path;
  return (
    (path.mayBeStraight && isWithin(offsetM, ENTRY_OFFSET_M, centerErrorM)) ||
    (path.mayStayCurved && isWithin(offsetM - bendM, ENTRY_OFFSET_M / 2, 0))
  );
}

/** The lane may lie anywhere between the straight path and the curved one. */
export function isStillInLane({ offsetM, path }: Spacing): boolean {
  const { bendM, centerErrorM } = path;
  const nearestCenterM = clamp(offsetM, Math.min(0, bendM), Math.max(0, bendM));
  return isWithin(offsetM - nearestCenterM, EXIT_OFFSET_M, centerErrorM);
}
