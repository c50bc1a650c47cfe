// Merges a rider and their bicycle or motorcycle into one road user, with the
// vehicle's class and the box around both.
import type { Box, RawDetection } from '../types';
import {
  getBottom,
  getCenterX,
  getCenterY,
  getEnclosingBox,
  getIou,
} from './boxGeometry';
import { isTwoWheeler } from './classes';

/** A rider's feet reach at most this share of the vehicle's height below it. */
const MAX_FOOT_OVERHANG = 0.25;
/** Limits on person height over vehicle height for both to be at one range. */
const MIN_HEIGHT_RATIO = 0.5;
const MAX_HEIGHT_RATIO = 3;

function isRiding(person: Box, vehicle: Box): boolean {
  const centerX = getCenterX(person);
  if (centerX < vehicle.x || centerX > vehicle.x + vehicle.w) return false;

  const heightRatio = person.h / vehicle.h;
  const feetY = getBottom(person);
  return (
    heightRatio >= MIN_HEIGHT_RATIO &&
    heightRatio <= MAX_HEIGHT_RATIO &&
    getCenterY(person) < getCenterY(vehicle) &&
    feetY > vehicle.y &&
    feetY <= getBottom(vehicle) + MAX_FOOT_OVERHANG * vehicle.h
  );
}

function findRiddenVehicle(
  { cls, score, box }: RawDetection,
  twoWheelers: readonly RawDetection[],
  scoreThreshold: number
): RawDetection | undefined {
  if (cls !== 'person') return undefined;
  // Walking legs often score as a weak bicycle, which must not rename a person.
  const minVehicleScore = score >= scoreThreshold ? scoreThreshold : 0;
  return twoWheelers
    .filter(vehicle => vehicle.score >= minVehicleScore)
    .filter(vehicle => isRiding(box, vehicle.box))
    .sort((a, b) => getIou(box, b.box) - getIou(box, a.box))[0];
}

function addRider(vehicle: RawDetection, rider: RawDetection): RawDetection {
  return {
    cls: vehicle.cls,
    score: Math.max(vehicle.score, rider.score),
    box: getEnclosingBox(vehicle.box, rider.box),
  };
}

export function mergeRiders(
  detections: readonly RawDetection[],
  scoreThreshold: number
): RawDetection[] {
  const twoWheelers = detections.filter(({ cls }) => isTwoWheeler(cls));
  const riddenVehicles = detections.map(detection =>
    findRiddenVehicle(detection, twoWheelers, scoreThreshold)
  );
  return detections
    .filter((_, index) => !riddenVehicles[index])
    .map(detection => {
      if (!isTwoWheeler(detection.cls)) return detection;
      // After the best rider, a strong one is a passenger and a weak one is noise.
      return detections
        .filter((_, index) => riddenVehicles[index] === detection)
        .sort((a, b) => b.score - a.score)
        .filter((rider, index) => index === 0 || rider.score >= scoreThreshold)
        .reduce(addRider, detection);
    });
}
