// Merges a rider and their bicycle or motorcycle into one road user, with the
// vehicle's class and the box around both.
import type { Box, RawDetection, RoadUserClass } from '../types';
import { getBottom, getCenterX, getEnclosingBox, getIou } from './boxGeometry';

/** A rider's feet reach at most this share of the vehicle's height below it. */
const MAX_FOOT_OVERHANG = 0.25;
/** Limits on person height over vehicle height for both to be at one range. */
const MIN_HEIGHT_RATIO = 0.5;
const MAX_HEIGHT_RATIO = 3;

export function isTwoWheeler(cls: RoadUserClass): boolean {
  return cls === 'bicycle' || cls === 'motorcycle';
}

function isRiding(person: Box, vehicle: Box): boolean {
  const centerX = getCenterX(person);
  if (centerX < vehicle.x || centerX > vehicle.x + vehicle.w) return false;

  const heightRatio = person.h / vehicle.h;
  const feetY = getBottom(person);
  return (
    heightRatio >= MIN_HEIGHT_RATIO &&
    heightRatio <= MAX_HEIGHT_RATIO &&
    person.y + person.h / 2 < vehicle.y + vehicle.h / 2 &&
    feetY > vehicle.y &&
    feetY <= getBottom(vehicle) + MAX_FOOT_OVERHANG * vehicle.h
  );
}

function findRider(
  vehicle: RawDetection,
  persons: readonly RawDetection[]
): RawDetection | undefined {
  return persons
    .filter(person => isRiding(person.box, vehicle.box))
    .sort((a, b) => getIou(b.box, vehicle.box) - getIou(a.box, vehicle.box))[0];
}

export function mergeRiders(
  detections: readonly RawDetection[]
): RawDetection[] {
  const pedestrians = detections.filter(({ cls }) => cls === 'person');
  const vehicles = detections
    .filter(({ cls }) => cls !== 'person')
    .map(vehicle => {
      const rider =
        isTwoWheeler(vehicle.cls) && findRider(vehicle, pedestrians);
      if (!rider) return vehicle;
      pedestrians.splice(pedestrians.indexOf(rider), 1);
      return {
        cls: vehicle.cls,
        score: Math.max(vehicle.score, rider.score),
        box: getEnclosingBox(vehicle.box, rider.box),
      };
    });
  return [...vehicles, ...pedestrians];
}
