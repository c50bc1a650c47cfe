// The strip of road that the car is about to cover, at one road user's depth.
import { getHeadingError, type MountCalibration } from './mountCalibration';

export const PATH_HALF_WIDTH_M = 0.9;
/** Above this yaw rate, in rad/s, a turn cannot be noise in the fixes. */
const CERTAIN_TURN_YAW_RATE = 0.1;
/** A tighter turn than this is a junction, and will be over in moments. */
const MIN_BEND_RADIUS_M = 50;

export interface EgoMotion {
  /** Null when unknown. */
  speedMps: number | null;
  /** Positive to the right; 0 when unknown. */
  yawRateRadPerSec: number;
}

/** A sideways extent, positive to the right. */
export interface Span {
  leftM: number;
  rightM: number;
}

/** Fixes lag and are noisy, so the path is held both as straight and as curved. */
export interface Path {
  /** The direction of travel, as a tangent from the camera's axis. */
  heading: number;
  /** The centre of the straight path, from the camera's axis. */
  centerM: number;
  /** How wrong `centerM` may be while the heading is still being learnt. */
  centerErrorM: number;
  /** The centre of the curved path, from that of the straight path. */
  bendM: number;
  mayBeStraight: boolean;
  mayStayCurved: boolean;
}

export function predictPath(
  depthM: number,
  ego: EgoMotion,
  mount: MountCalibration
): Path {
  const heading = mount.heading.value;
  const curvature = ego.speedMps ? ego.yawRateRadPerSec / ego.speedMps : 0;
  return {
    heading,
    centerM: heading * depthM,
    centerErrorM: getHeadingError(mount) * depthM,
    bendM: (curvature * depthM * depthM) / 2,
    mayBeStraight: Math.abs(ego.yawRateRadPerSec) <= CERTAIN_TURN_YAW_RATE,
    mayStayCurved: Math.abs(curvature) <= 1 / MIN_BEND_RADIUS_M,
  };
}

/** How far `span` reaches into a path centred on `centerM`; negative if clear. */
export function getOverlapM({ leftM, rightM }: Span, centerM: number): number {
  return PATH_HALF_WIDTH_M - Math.max(leftM - centerM, centerM - rightM);
}

export function isInPath(span: Span, path: Path): boolean {
  const straightOverlapM = getOverlapM(span, path.centerM);
  if (path.mayBeStraight) return straightOverlapM > 0;
  // The turn may have ended since the last fix, so dead ahead still counts.
  const halfWidthM = (span.rightM - span.leftM) / 2;
  return (
    straightOverlapM > halfWidthM ||
    getOverlapM(span, path.centerM + path.bendM) > 0
  );
}
