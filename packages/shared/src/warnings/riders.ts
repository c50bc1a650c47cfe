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

export function mergeRiders(
  detections: readonly RawDetection[],
  scoreThreshold: number
): RawDetection[] {
  const twoWheelers = detections.filter(({ cls }) => isTwoWheeler(cls));
  const merged = new Map(twoWheelers.map(vehicle => [vehicle, vehicle]));
  const others: RawDetection[] = [];
  for (const detection of detections) {
    if (isTwoWheeler(detection.cls)) continue;
    const vehicle = findRiddenVehicle(detection, twoWheelers, scoreThreshold);
    if (!vehicle) {
      others.push(detection);
      continue;
    }
    // One vehicle can take several boxes: a passenger, or a rider found twice.
    const { cls, score, box } = merged.get(vehicle) ?? vehicle;
    merged.set(vehicle, {
      cls,
      score: Math.max(score, detection.score),
      box: getEnclosingBox(box, detection.box),
    });
  }
  return [...others, ...merged.values()];
}
