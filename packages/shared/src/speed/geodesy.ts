// Distances and bearings between nearby coordinates.
import type { LocationFix } from '../types';

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_M = 6_371_000;
/** Of latitude anywhere, and of longitude at the equator. */
export const METRES_PER_DEGREE = Math.round(
  EARTH_RADIUS_M * RADIANS_PER_DEGREE
);

export type Coordinates = Pick<LocationFix, 'latitude' | 'longitude'>;

export interface TimedFix extends LocationFix {
  /** Milliseconds from the start of the drive. */
  t: number;
}

/** The straight line between two fixes. */
export interface Segment {
  distanceM: number;
  durationSec: number;
  speedMps: number;
  /** Clockwise from north. */
  bearingRad: number;
}

/** False for NaN and for out-of-range values. */
export function hasValidCoordinates(position: Coordinates): boolean {
  return (
    Math.abs(position.latitude) <= 90 && Math.abs(position.longitude) <= 180
  );
}

/** Returns the equivalent angle between -π and π. */
export function wrapAngle(angleRad: number): number {
  return angleRad - 2 * Math.PI * Math.round(angleRad / (2 * Math.PI));
}

/** Uses the equirectangular approximation, which suits distances of a few km. */
export function measureSegment(from: TimedFix, to: TimedFix): Segment {
  const northRad = (to.latitude - from.latitude) * RADIANS_PER_DEGREE;
  const eastRad =
    wrapAngle((to.longitude - from.longitude) * RADIANS_PER_DEGREE) *
    Math.cos(((from.latitude + to.latitude) / 2) * RADIANS_PER_DEGREE);
  const distanceM = Math.hypot(northRad, eastRad) * EARTH_RADIUS_M;
  const durationSec = (to.t - from.t) / 1000;
  return {
    distanceM,
    durationSec,
    speedMps: distanceM / durationSec,
    bearingRad: Math.atan2(eastRad, northRad),
  };
}
