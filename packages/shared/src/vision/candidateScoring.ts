// Turns the model's candidate rows into scored detections. The rules correct the
// ways in which a general COCO detector misreads the view from a car.
import type { Box, RawDetection, RoadUserClass } from '../types';
import { getBottom, getCenterX } from '../warnings/boxGeometry';
import {
  CANDIDATE_COLUMNS as COLUMNS,
  CANDIDATE_ROW_LENGTH,
} from './modelLayout';

/** Weaker detections would keep tracks alive on background clutter. */
const MIN_RAW_SCORE = 0.24;
/** A close person who is cut off by the frame or by others scores very low. */
const MIN_CLOSE_PERSON_RAW_SCORE = 0.14;
const CLOSE_PERSON_HEIGHT = 0.2;
/**
 * NanoDet's score also estimates how well the box fits, so it is lower than a
 * probability. This exponent maps a raw 0.42 to 0.5.
 */
const CALIBRATION_EXPONENT = 1.26;

/** Scenery also scores as trains, boats or signs; road users rarely do. */
const OTHER_CLASS_PENALTY = 0.6;
/** Weight of the bus and truck scores, and that weight for a roadside structure. */
const HEAVY_WEIGHT = 1.1;
const STRUCTURE_HEAVY_WEIGHT = 0.42;
/** A confident bus or truck keeps this share of its score in any position. */
const MIN_HEAVY_SHARE = 0.9;
/** Leaves most boxes too weak to start a track, but able to continue one. */
const OWN_CAR_WEIGHT = 0.65;

/** Rises linearly from 0 at `start` to 1 at `end`; flat outside. */
function applyRamp(value: number, start: number, end: number): number {
  if (value <= start) return 0;
  return value >= end ? 1 : (value - start) / (end - start);
}

/** From 0 to 1: how much `box` is tall and beside the road, like a shelter. */
function getStructureLikeness(box: Box, isClearlyCar: boolean): number {
  const tallness = isClearlyCar
    ? applyRamp(box.h, 0.25, 0.4)
    : applyRamp(box.h, 0.1, 0.16);
  return tallness * applyRamp(Math.abs(getCenterX(box) - 0.5), 0.2, 0.325);
}

/** Whether `box` lies across the bottom, like the bonnet or the empty road. */
function isShapedLikeBonnet(box: Box): boolean {
  return getBottom(box) > 0.88 && box.w > (box.y > 0.55 ? 0.4 : 0.88);
}

/** Whether `box` hangs from a top corner, like a mirror or the phone's holder. */
function isShapedLikeMirror({ x, y, w }: Box): boolean {
  return y < 0.06 && (x < 0.03 || x + w > 0.97);
}

function scorePerson(person: number, other: number, box: Box): number {
  const score = person - OTHER_CLASS_PENALTY * other;
  return isShapedLikeMirror(box) ? score * OWN_CAR_WEIGHT : score;
}

/** A close vehicle's score splits between the three classes, so they are pooled. */
function scoreVehicle(
  car: number,
  bus: number,
  truck: number,
  other: number,
  box: Box
): number {
  const heavy = Math.max(bus, truck);
  const likeness = getStructureLikeness(box, car > 2 * heavy);
  const weight =
    HEAVY_WEIGHT + likeness * (STRUCTURE_HEAVY_WEIGHT - HEAVY_WEIGHT);
  const pooled = 1 - (1 - car) * ((1 - bus) * (1 - truck)) ** weight;
  return (
    Math.max(pooled, MIN_HEAVY_SHARE * heavy) -
    OTHER_CLASS_PENALTY * (1 + likeness) * other
  );
}

/** Returns each row's best class, unless it is too weak. */
export function scoreCandidates(rows: Float32Array): RawDetection[] {
  const candidates: RawDetection[] = [];
  for (let row = 0; row < rows.length; row += CANDIDATE_ROW_LENGTH) {
    const x = rows[row + COLUMNS.left];
    const y = rows[row + COLUMNS.top];
    const box = {
      x,
      y,
      w: rows[row + COLUMNS.right] - x,
      h: rows[row + COLUMNS.bottom] - y,
    };
    const other = rows[row + COLUMNS.other];
    const person = scorePerson(rows[row + COLUMNS.person], other, box);
    const bicycle = rows[row + COLUMNS.bicycle];
    const twoWheeler = Math.max(bicycle, rows[row + COLUMNS.motorcycle]);
    const car = rows[row + COLUMNS.car];
    const bus = rows[row + COLUMNS.bus];
    const truck = rows[row + COLUMNS.truck];

    let cls: RoadUserClass = bus > truck ? 'bus' : 'truck';
    let rawScore = scoreVehicle(car, bus, truck, other, box);
    if (car >= bus && car >= truck) {
      cls = 'car';
      if (isShapedLikeBonnet(box)) rawScore *= OWN_CAR_WEIGHT;
    }
    if (person > rawScore) {
      cls = 'person';
      rawScore = person;
    }
    if (twoWheeler > rawScore) {
      cls = twoWheeler === bicycle ? 'bicycle' : 'motorcycle';
      rawScore = twoWheeler;
    }

    const isClosePerson = cls === 'person' && box.h >= CLOSE_PERSON_HEIGHT;
    if (
      rawScore >= (isClosePerson ? MIN_CLOSE_PERSON_RAW_SCORE : MIN_RAW_SCORE)
    ) {
      const score = 1 - (1 - rawScore) ** CALIBRATION_EXPONENT;
      candidates.push({ cls, score, box });
    }
  }
  return candidates;
}
