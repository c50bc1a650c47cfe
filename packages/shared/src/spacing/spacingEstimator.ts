// Measures one track's spacing from each of its boxes in turn.
import type { RoadUserClass } from '../types';
import { isFourWheeler } from '../warnings/classes';
import {
  createSizeEvidence,
  locateRoadUser,
  type Footprint,
} from './footprint';
import { hasEnteredLane } from './lane';
import {
  addMotionSample,
  createMotionHistory,
  measureMotion,
  type Motion,
} from './motion';
import {
  addCalibrationSample,
  CAMERA_HEIGHT_M,
  getHorizon,
  type MountCalibration,
} from './mountCalibration';
import { predictPath, type EgoMotion } from './path';
import type { AngularBox } from './projection';
import { measureSpacing, type Spacing } from './spacing';

/** How far above the horizon a hill can lift the road, as a tangent. */
const MAX_ROAD_RISE = 0.03;
const MAX_STRAIGHT_YAW_RATE = 0.02;
const MIN_CALIBRATION_SPEED_MPS = 5;
const MAX_CALIBRATION_DEPTH_M = 50;
const FULL_WEIGHT_TIME_TO_PASS_SEC = 1.5;
const LEAD_VEHICLE_WEIGHT = 0.3;

export interface SpacingEstimator {
  update(
    t: number,
    cls: RoadUserClass,
    box: AngularBox,
    ego: EgoMotion
  ): Spacing;
}

/** True for a sign, a bridge or a roof that the model took for a road user. */
function isAboveRoad(box: AngularBox, mount: MountCalibration): boolean {
  const horizon = getHorizon(mount);
  return horizon !== null && box.bottom < horizon - MAX_ROAD_RISE;
}

function isDrivingStraight({ speedMps, yawRateRadPerSec }: EgoMotion): boolean {
  return (
    (speedMps ?? 0) >= MIN_CALIBRATION_SPEED_MPS &&
    Math.abs(yawRateRadPerSec) <= MAX_STRAIGHT_YAW_RATE
  );
}

function calibrateHeading(
  { heading }: MountCalibration,
  { leftM, rightM, depthM }: Footprint,
  motion: Motion,
  spacing: Spacing
): void {
  if (spacing.direction !== 'same') {
    // Parked and oncoming vehicles approach parallel to the direction of travel.
    // Steering adds an error in proportion to the time until they pass.
    const outerEdgeSpeedMps =
      spacing.offsetM > 0 ? motion.rightEdgeSpeedMps : motion.leftEdgeSpeedMps;
    const weight = Math.min(
      1,
      (FULL_WEIGHT_TIME_TO_PASS_SEC / spacing.timeToContactSec) ** 2
    );
    addCalibrationSample(
      heading,
      -outerEdgeSpeedMps / motion.closingSpeedMps,
      weight
    );
  } else if (hasEnteredLane(spacing)) {
    // On average, a followed vehicle lies in the direction of travel.
    addCalibrationSample(
      heading,
      (leftM + rightM) / 2 / depthM,
      LEAD_VEHICLE_WEIGHT
    );
  }
}

/** `mount` is shared by all tracks, and each vehicle in full view refines it. */
export function createSpacingEstimator(
  initialClass: RoadUserClass,
  mount: MountCalibration
): SpacingEstimator {
  const size = createSizeEvidence(initialClass);
  const history = createMotionHistory();
  return {
    update(t, cls, box, ego) {
      const footprint = locateRoadUser(cls, box, size, mount);
      const { depthM, isHeightUnreliable } = footprint;
      addMotionSample(history, t, box, footprint);
      // Without motion, a road user is neither followed nor on a collision course.
      const motion = isAboveRoad(box, mount)
        ? null
        : measureMotion(history, footprint, isFourWheeler(cls));
      const path = predictPath(depthM, ego, mount);
      const spacing = measureSpacing(
        cls,
        footprint,
        motion,
        path,
        ego.speedMps
      );

      const isInFullView = !isHeightUnreliable && !box.isCutAtSide;
      if (
        isFourWheeler(cls) &&
        isInFullView &&
        depthM <= MAX_CALIBRATION_DEPTH_M
      ) {
        addCalibrationSample(
          mount.horizon,
          box.bottom - CAMERA_HEIGHT_M / depthM
        );
        if (motion && isDrivingStraight(ego))
          calibrateHeading(mount, footprint, motion, spacing);
      }
      return spacing;
    },
  };
}
