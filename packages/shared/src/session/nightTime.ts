// Measures how much of a drive lies between sunset and sunrise. The latest
// position is held in memory only; the result is a number of seconds.
import { getPosition } from 'suncalc';
import { hasValidCoordinates, type Coordinates } from '../speed/geodesy';
import type { LocationFix } from '../types';

/**
 * Sunset is at a geometric altitude of -0.833°. `getPosition` returns the
 * apparent altitude, which is 0.484° higher below the horizon.
 */
const SUNSET_ALTITUDE_DEG = -0.349;
const STEP_MS = 10_000;
/** Bounds the work for a span of hours without a fix. */
const MAX_STEP_COUNT = 500;

export interface NightMeter {
  /** `t` is ms from the start. An accuracy of kilometres is sufficient. */
  addFix(t: number, fix: LocationFix): void;
  /** Null when the drive has had no fix. A snapshot; more fixes may follow. */
  getNightSec(endT: number): number | null;
}

function measureNightMs(
  { latitude, longitude }: Coordinates,
  startEpochMs: number,
  durationMs: number
): number {
  const stepCount = Math.min(Math.ceil(durationMs / STEP_MS), MAX_STEP_COUNT);
  const stepMs = durationMs / stepCount;
  let nightMs = 0;
  for (let step = 0; step < stepCount; step++) {
    const date = new Date(startEpochMs + (step + 0.5) * stepMs);
    const { altitude } = getPosition(date, latitude, longitude);
    if (altitude < SUNSET_ALTITUDE_DEG) nightMs += stepMs;
  }
  return nightMs;
}

export function createNightMeter(startedAtMs: number): NightMeter {
  let position: Coordinates | null = null;
  let measuredUntilT = 0;
  let measuredNightMs = 0;

  const getNightMs = (at: Coordinates, t: number) =>
    measuredNightMs +
    measureNightMs(at, startedAtMs + measuredUntilT, t - measuredUntilT);

  return {
    addFix(t, fix) {
      // iOS marks invalid coordinates with a negative accuracy.
      if (
        !Number.isFinite(t) ||
        !hasValidCoordinates(fix) ||
        fix.accuracy < 0
      ) {
        return;
      }
      position = { latitude: fix.latitude, longitude: fix.longitude };
      if (t - measuredUntilT < STEP_MS) return;
      measuredNightMs = getNightMs(position, t);
      measuredUntilT = t;
    },
    getNightSec(endT) {
      if (!position) return null;
      return Math.round(Math.min(getNightMs(position, endT), endT) / 1000);
    },
  };
}
