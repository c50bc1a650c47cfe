// Chooses between the speed that a fix reports and the one that its position
// implies.
import { deriveSpeedMps, measureRecentSpeedMps } from './derivedMotion';
import type { TimedFix } from './geodesy';
import { MAX_SPEED_MPS } from './limits';

/** Braking evenly to a stop covers half the distance of a constant speed. */
const MAX_STOPPING_DISTANCE_RATIO = 0.7;
/** About 1.2 g, beyond the grip of road tyres. */
const MAX_SPEED_CHANGE_MPS2 = 12;

export interface SpeedSample {
  t: number;
  speedMps: number;
  source: 'reported' | 'derived';
}

/** Returns null for a speed that is missing, negative, NaN or impossible. */
export function getReportedSample({ t, speed }: TimedFix): SpeedSample | null {
  return speed !== null && speed >= 0 && speed <= MAX_SPEED_MPS
    ? { t, speedMps: speed, source: 'reported' }
    : null;
}

export function measureAccelerationMps2(
  from: SpeedSample,
  to: SpeedSample
): number {
  return ((to.speedMps - from.speedMps) * 1000) / (to.t - from.t);
}

export function isPlausibleChange(from: SpeedSample, to: SpeedSample): boolean {
  return Math.abs(measureAccelerationMps2(from, to)) <= MAX_SPEED_CHANGE_MPS2;
}

/** `fixes` is the position history; `previous` is null after an outage. */
export function selectSpeedSample(
  fix: TimedFix,
  fixes: readonly TimedFix[],
  previous: SpeedSample | null
): SpeedSample | null {
  const reported = getReportedSample(fix);
  if (reported && reported.speedMps > 0) return reported;

  const speedMps = deriveSpeedMps(fixes);
  if (speedMps === null) return reported;
  const derived: SpeedSample = { t: fix.t, speedMps, source: 'derived' };
  if (!reported) return derived;

  // Android reports 0 for an unknown speed, so the positions must agree.
  const hasJustStopped =
    previous?.source === 'reported' &&
    isPlausibleChange(previous, reported) &&
    measureRecentSpeedMps(fixes, 1) <=
      MAX_STOPPING_DISTANCE_RATIO * previous.speedMps;
  return speedMps === 0 || hasJustStopped ? reported : derived;
}
