// The pinhole camera model, which turns a box into directions from the lens.
import type { Box, CameraGeometry } from '../types';

/** A box edge this near the frame's edge may have been cut by it. */
const FRAME_EDGE_MARGIN = 0.01;

/**
 * A box as tangents of angles from the optical axis, positive to the right and
 * downwards. A tangent times a depth in metres is a length in metres.
 */
export interface AngularBox {
  left: number;
  right: number;
  bottom: number;
  width: number;
  height: number;
  isCutAtSide: boolean;
}

export interface Projection {
  tangentPerFrameWidth: number;
  tangentPerFrameHeight: number;
}

export function createProjection({
  aspect,
  fovDeg,
}: CameraGeometry): Projection {
  const tangentPerFrameWidth = 2 * Math.tan((fovDeg * Math.PI) / 360);
  return {
    tangentPerFrameWidth,
    tangentPerFrameHeight: tangentPerFrameWidth / aspect,
  };
}

export function toAngularBox(
  { x, y, w, h }: Box,
  projection: Projection
): AngularBox {
  const { tangentPerFrameWidth, tangentPerFrameHeight } = projection;
  return {
    left: (x - 0.5) * tangentPerFrameWidth,
    right: (x + w - 0.5) * tangentPerFrameWidth,
    bottom: (y + h - 0.5) * tangentPerFrameHeight,
    width: w * tangentPerFrameWidth,
    height: h * tangentPerFrameHeight,
    isCutAtSide: x < FRAME_EDGE_MARGIN || x + w > 1 - FRAME_EDGE_MARGIN,
  };
}
