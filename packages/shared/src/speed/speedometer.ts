// Turns location fixes into the live speed, the yaw rate and a drive's totals.
// Every `t` is in milliseconds from the start of the drive.
import type { LocationFix } from '../types';
import { deriveYawRateRadPerSec, isClearlyMoving } from './derivedMotion';
import { hasValidCoordinates, type TimedFix } from './geodesy';
import { FIX_TIMEOUT_MS, KMH_PER_MPS, STANDSTILL_SPEED_MPS } from './limits';
import { createOdometer } from './odometer';
import { createPositionHistory, type PositionResult } from './positionHistory';
import {
  getReportedSample,
  isPlausibleChange,
  selectSpeedSample,
  type SpeedSample,
} from './speedSample';
import { createSpeedStatistics, type SpeedSummary } from './speedStatistics';

export { STANDSTILL_SPEED_KMH } from './limits';

const MAX_ACCURACY_M = 30;
const YAW_RATE_TIMEOUT_MS = 2000;
/** A parked receiver reports speeds up to about this. */
const MAX_DRIFT_SPEED_MPS = 3;
const MIN_CREEP_SPEED_MPS = 0.8;

export interface Speedometer {
  /** `t` is when the fix was measured. Unusable fixes are ignored. */
  addFix(t: number, fix: LocationFix): void;
  /** Null when no fix has given a speed in the last 5 s. */
  getSpeedKmh(t: number): number | null;
  /** Positive to the right; null when unsure. Lags by about one second. */
  getYawRateRadPerSec(t: number): number | null;
  /** A snapshot; more fixes may follow. */
  getSummary(endT: number): SpeedSummary;
}

function isUsable(fix: TimedFix): boolean {
  return (
    Number.isFinite(fix.t) &&
    fix.t >= 0 &&
    hasValidCoordinates(fix) &&
    fix.accuracy > 0 &&
    fix.accuracy <= MAX_ACCURACY_M
  );
}

export function createSpeedometer(): Speedometer {
  const history = createPositionHistory();
  const odometer = createOdometer();
  const statistics = createSpeedStatistics();
  let latestSample: SpeedSample | null = null;
  let firstFixT: number | null = null;
  let latestFixT = -Infinity;
  let latestPositionT = 0;

  function getCurrentSample(t: number): SpeedSample | null {
    return latestSample && t - latestSample.t < FIX_TIMEOUT_MS
      ? latestSample
      : null;
  }

  /** The highest speed known at either end of the segment that ends at `fix`. */
  function estimateSegmentSpeedMps(fix: TimedFix): number | null {
    const reportedMps = getReportedSample(fix)?.speedMps ?? 0;
    const speedMps = Math.max(reportedMps, latestSample?.speedMps ?? 0);
    // A speed of 0 may mean unknown until a second position confirms it.
    return speedMps > 0 || history.getFixes().length > 1 ? speedMps : null;
  }

  function measureSpeed(
    fix: TimedFix,
    result: PositionResult,
    previous: SpeedSample | null
  ): SpeedSample | null {
    if (result !== 'repeat' && result !== 'outlier') {
      return selectSpeedSample(fix, history.getFixes(), previous);
    }
    // The position is unusable, but the receiver measures speed separately.
    const reported = getReportedSample(fix);
    if (!reported || !previous) return null;
    if (result === 'repeat') {
      return reported.speedMps > 0 || previous.source === 'reported'
        ? reported
        : null;
    }
    return reported.speedMps > 0 && isPlausibleChange(previous, reported)
      ? reported
      : null;
  }

  function measureDistance(fix: TimedFix, result: PositionResult): void {
    if (result === 'repeat' || result === 'outlier') return;
    const speedMps = getCurrentSample(fix.t)?.speedMps ?? 0;
    if (result === 'shifted') {
      const skippedMs = Math.min(fix.t - latestPositionT, FIX_TIMEOUT_MS);
      odometer.skipTo(fix, (speedMps * skippedMs) / 1000);
    } else {
      if (result === 'replaced') odometer.removeLastPosition();
      const isMoving =
        speedMps > MAX_DRIFT_SPEED_MPS ||
        (speedMps >= MIN_CREEP_SPEED_MPS &&
          isClearlyMoving(history.getFixes()));
      odometer.addPosition(fix, isMoving);
    }
    latestPositionT = fix.t;
  }

  return {
    addFix(t, locationFix) {
      const fix = { ...locationFix, t };
      if (!isUsable(fix) || t <= latestFixT) return;
      firstFixT ??= t;
      latestFixT = t;

      const result = history.add(fix, estimateSegmentSpeedMps(fix));
      const previous = getCurrentSample(t);
      const sample = measureSpeed(fix, result, previous);
      if (sample) {
        statistics.addSample(sample, previous);
        latestSample = sample;
      }
      measureDistance(fix, result);
    },
    getSpeedKmh(t) {
      const sample = getCurrentSample(t);
      return sample ? sample.speedMps * KMH_PER_MPS : null;
    },
    getYawRateRadPerSec(t) {
      const isCurrent = t - latestPositionT <= YAW_RATE_TIMEOUT_MS;
      const speedMps = getCurrentSample(t)?.speedMps ?? 0;
      return isCurrent && speedMps >= STANDSTILL_SPEED_MPS
        ? deriveYawRateRadPerSec(history.getFixes())
        : null;
    },
    getSummary: endT =>
      statistics.getSummary(
        endT,
        odometer.getDistanceM(),
        latestPositionT - (firstFixT ?? 0)
      ),
  };
}
