// Locates a road user on the road from the size of its box. Its true height
// comes from its class and its shape, so vans and children are not misplaced.
import type { RoadUserClass } from '../types';
import { isFourWheeler } from '../warnings/classes';
import {
  addToMean,
  interpolate,
  type LookupTable,
  type RunningMean,
} from '../math/estimators';
import {
  CAMERA_HEIGHT_M,
  getHorizon,
  type MountCalibration,
} from './mountCalibration';
import type { AngularBox } from './projection';

const VEHICLE_WIDTH_M = 1.8;
const CAR_LENGTH_M = 4;
const HEAVY_VEHICLE_LENGTH_M = 8;
const ADULT_HEIGHT_M = 1.7;
const CHILD_HEIGHT_M = 1.1;
/** Nearer than this, the bonnet or the frame may hide a vehicle's wheels. */
const FULL_VIEW_DEPTH_M = 9;
/** A visible side that adds this much width halves a shape sample's weight. */
const HALF_WEIGHT_SIDE_M = 0.2;

/** From the height over width of a vehicle's rear to its height in metres. */
const CAR_HEIGHTS: LookupTable = [
  [0.87, 1.5], // saloon
  [1, 1.7], // SUV
  [1.15, 2.2], // van
  [1.35, 2.7], // high-roof van
];
const HEAVY_VEHICLE_HEIGHTS: LookupTable = [
  [0.87, 1.6], // pickup
  [1.1, 2.2], // van
  [1.25, 3.1], // bus
  [1.6, 3.9], // articulated lorry
];
/** The measured height is rough, so only a clearly short person is a child. */
const PERSON_HEIGHTS: LookupTable = [
  [CHILD_HEIGHT_M, CHILD_HEIGHT_M],
  [1.3, 1.3],
  [1.5, ADULT_HEIGHT_M],
];

/** Metres from the camera: along its axis, and to the right of it. */
export interface Footprint {
  depthM: number;
  leftM: number;
  rightM: number;
  /** The true height that the other values assume. */
  heightM: number;
  /** The factor by which all lengths may be too large: over 1 for a possible child. */
  maxOverestimate: number;
  /** The angular width of the nearest face, without any visible side. */
  faceWidth: number;
  /** Whether the box may be shorter than the road user. */
  isHeightUnreliable: boolean;
}

/** What a track has shown of its true size so far. */
export interface SizeEvidence {
  /** Height over width of the nearest face. */
  vehicleShape: RunningMean;
  vehicleWidthM: RunningMean;
  vehicleLengthM: RunningMean;
  personHeightM: RunningMean;
}

/** Starts from the typical size of `cls`. */
export function createSizeEvidence(cls: RoadUserClass): SizeEvidence {
  return {
    vehicleShape: {
      value: cls === 'car' ? 0.9 : 1.2,
      weight: 1,
      maxWeight: 20,
    },
    vehicleWidthM: {
      value: cls === 'car' ? VEHICLE_WIDTH_M : 2.3,
      weight: 0,
      maxWeight: 5,
    },
    vehicleLengthM: { value: CAR_LENGTH_M, weight: 0, maxWeight: 20 },
    personHeightM: { value: ADULT_HEIGHT_M, weight: 1, maxWeight: 10 },
  };
}

function locateVehicle(
  cls: RoadUserClass,
  box: AngularBox,
  size: SizeEvidence,
  heading: number
): Footprint {
  // A mean, so that a change of class does not look like movement.
  addToMean(
    size.vehicleLengthM,
    cls === 'car' ? CAR_LENGTH_M : HEAVY_VEHICLE_LENGTH_M
  );
  // Off to one side, the box includes the vehicle's side, and its inner edge is
  // the far corner, one vehicle length deeper than the rear.
  const leftSideM = Math.max(0, box.left - heading) * size.vehicleLengthM.value;
  const rightSideM =
    Math.max(0, heading - box.right) * size.vehicleLengthM.value;
  const sideM = leftSideM + rightSideM;

  const heights = cls === 'car' ? CAR_HEIGHTS : HEAVY_VEHICLE_HEIGHTS;
  const heightM = interpolate(heights, size.vehicleShape.value);
  let depthM = heightM / box.height;
  const isHeightUnreliable = depthM < FULL_VIEW_DEPTH_M;
  const faceWidth = (box.width * VEHICLE_WIDTH_M) / (VEHICLE_WIDTH_M + sideM);

  if (isHeightUnreliable) {
    depthM = Math.min(depthM, size.vehicleWidthM.value / faceWidth);
  } else if (!box.isCutAtSide) {
    const weight = 1 / (1 + (sideM / HALF_WEIGHT_SIDE_M) ** 2);
    addToMean(size.vehicleShape, box.height / faceWidth, weight);
    addToMean(size.vehicleWidthM, faceWidth * depthM);
  }
  return {
    depthM,
    leftM: box.left * depthM + leftSideM,
    rightM: box.right * depthM - rightSideM,
    heightM,
    maxOverestimate: 1,
    faceWidth,
    isHeightUnreliable,
  };
}

/** Also used for riders, who are about as tall as pedestrians. */
function locatePerson(
  box: AngularBox,
  size: SizeEvidence,
  horizon: number | null
): Footprint {
  if (horizon !== null && box.bottom > horizon) {
    // On a flat road, the horizon crosses everyone at the camera's height.
    const measuredHeightM =
      (CAMERA_HEIGHT_M * box.height) / (box.bottom - horizon);
    addToMean(size.personHeightM, Math.min(measuredHeightM, ADULT_HEIGHT_M));
  }
  const heightM = interpolate(PERSON_HEIGHTS, size.personHeightM.value);
  const depthM = heightM / box.height;
  return {
    depthM,
    leftM: box.left * depthM,
    rightM: box.right * depthM,
    heightM,
    maxOverestimate: horizon === null ? ADULT_HEIGHT_M / CHILD_HEIGHT_M : 1,
    faceWidth: box.width,
    isHeightUnreliable: false,
  };
}

/** Adds `box` to `size`, the track's evidence, and returns its footprint. */
export function locateRoadUser(
  cls: RoadUserClass,
  box: AngularBox,
  size: SizeEvidence,
  mount: MountCalibration
): Footprint {
  return isFourWheeler(cls)
    ? locateVehicle(cls, box, size, mount.heading.value)
    : locatePerson(box, size, getHorizon(mount));
}
