// The last few seconds of positions, without repeats and jumps.
import { measureSegment, wrapAngle, type TimedFix } from './geodesy';
import {
  DRIFT_ACCURACY_MULTIPLE,
  FIX_TIMEOUT_MS,
  MAX_SPEED_MPS,
  STANDSTILL_SPEED_MPS,
} from './limits';

const HISTORY_DURATION_MS = 15_000;
const MIN_FIX_INTERVAL_MS = 500;
/** An unchanged position is a repeat for this long, and a stop afterwards. */
const MAX_REPEAT_DURATION_MS = 2500;
/** Limits on how far a segment's mean speed can exceed the known speed. */
const MAX_ACCELERATION_MPS2 = 10;
const MAX_SPEED_GAIN_MPS = 30;
/** A car cannot turn by MAX_TURN_RAD between two fixes above this speed. */
const MAX_U_TURN_SPEED_MPS = 8;
const MAX_TURN_RAD = (150 * Math.PI) / 180;
/** With fewer fixes, the direction of travel may be noise. */
const MIN_HEADING_FIX_COUNT = 4;

/**
 * - `appended`: the fix continues the history.
 * - `replaced`: it replaces the newest fix, which no other had confirmed.
 * - `shifted`: it confirms the preceding outlier; the history restarts there.
 * - `repeat`, `outlier`: the history is unchanged.
 */
export type PositionResult =
  'appended' | 'replaced' | 'shifted' | 'repeat' | 'outlier';

export interface PositionHistory {
  /** `speedMps` is the best known speed around this fix, if any. */
  add(fix: TimedFix, speedMps: number | null): PositionResult;
  /** Oldest first, with no outage between any two. */
  getFixes(): readonly TimedFix[];
}

function isReachable(
  from: TimedFix,
  to: TimedFix,
  speedMps: number | null
): boolean {
  const { distanceM, durationSec } = measureSegment(from, to);
  const speedGainMps = Math.min(
    MAX_ACCELERATION_MPS2 * durationSec,
    MAX_SPEED_GAIN_MPS
  );
  const speedLimitMps = Math.min(
    (speedMps ?? MAX_SPEED_MPS) + speedGainMps,
    MAX_SPEED_MPS
  );
  const toleranceM = DRIFT_ACCURACY_MULTIPLE * (from.accuracy + to.accuracy);
  return distanceM <= speedLimitMps * durationSec + toleranceM;
}

/** Detects an earlier position that was delivered with a later time. */
function isBacktracking(fixes: TimedFix[], fix: TimedFix): boolean {
  if (fixes.length < MIN_HEADING_FIX_COUNT) return false;
  const [previous, newest] = fixes.slice(-2);
  if (fix.t - newest.t >= FIX_TIMEOUT_MS) return false;
  const incoming = measureSegment(previous, newest);
  const outgoing = measureSegment(newest, fix);
  return (
    Math.min(incoming.distanceM, outgoing.distanceM) > fix.accuracy &&
    Math.abs(wrapAngle(outgoing.bearingRad - incoming.bearingRad)) >
      MAX_TURN_RAD
  );
}

function isRepeat(
  previous: TimedFix,
  fix: TimedFix,
  speedMps: number | null
): boolean {
  const elapsedMs = fix.t - previous.t;
  if (elapsedMs < MIN_FIX_INTERVAL_MS) return true;
  return (
    elapsedMs <= MAX_REPEAT_DURATION_MS &&
    (speedMps ?? 0) >= STANDSTILL_SPEED_MPS &&
    fix.latitude === previous.latitude &&
    fix.longitude === previous.longitude
  );
}

export function createPositionHistory(): PositionHistory {
  let fixes: TimedFix[] = [];
  let fixBeforeOutage: TimedFix | null = null;
  let outlier: TimedFix | null = null;

  function append(fix: TimedFix): void {
    const newest = fixes[fixes.length - 1];
    if (newest && fix.t - newest.t > FIX_TIMEOUT_MS) {
      fixBeforeOutage = newest;
      fixes = [];
    }
    fixes = [...fixes.filter(({ t }) => fix.t - t <= HISTORY_DURATION_MS), fix];
  }

  function insert(fix: TimedFix, speedMps: number | null): PositionResult {
    const newest = fixes[fixes.length - 1];
    const previous = outlier ?? newest;
    if (previous && isRepeat(previous, fix, speedMps)) return 'repeat';

    const isContinuous =
      !newest ||
      (isReachable(newest, fix, speedMps) &&
        !(
          (speedMps ?? 0) > MAX_U_TURN_SPEED_MPS && isBacktracking(fixes, fix)
        ));
    if (isContinuous) {
      append(fix);
      return 'appended';
    }
    if (
      fixes.length === 1 &&
      (!fixBeforeOutage || isReachable(fixBeforeOutage, fix, speedMps))
    ) {
      fixes = [fix];
      return 'replaced';
    }
    if (outlier && isReachable(outlier, fix, null)) {
      fixes = [outlier, fix];
      return 'shifted';
    }
    return 'outlier';
  }

  return {
    add(fix, speedMps) {
      const result = insert(fix, speedMps);
      if (result !== 'repeat') outlier = result === 'outlier' ? fix : null;
      return result;
    },
    getFixes: () => fixes,
  };
}
