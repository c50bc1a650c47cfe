// Drops detections that are malformed or that lie on the car's own parts.
import type { EnvironmentMask } from '../session/maskSchema';
import type { Box, RawDetection } from '../types';
import { clipToFrame } from './boxGeometry';
import { isAtLeast, isAtMost } from './tolerance';

const MAX_MASKED_SHARE = 0.6;
const BOTTOM_STRIP_TOP = 0.92;
/** Less than a pixel. Range divides by the sides of a box. */
const MIN_BOX_SIDE = 0.001;

/** The share of the area of `box` that lies on masked cells. */
function getMaskedShare(box: Box, mask: EnvironmentMask): number {
  const left = box.x * mask.gridW;
  const right = (box.x + box.w) * mask.gridW;
  const top = box.y * mask.gridH;
  const bottom = (box.y + box.h) * mask.gridH;

  let maskedArea = 0;
  for (let row = Math.floor(top); row < bottom; row++) {
    for (let column = Math.floor(left); column < right; column++) {
      if (!mask.cells[row * mask.gridW + column]) continue;
      const width = Math.min(right, column + 1) - Math.max(left, column);
      const height = Math.min(bottom, row + 1) - Math.max(top, row);
      maskedArea += width * height;
    }
  }
  return maskedArea / ((right - left) * (bottom - top));
}

function isOnOwnCar(box: Box, mask: EnvironmentMask | null): boolean {
  if (mask === null) return isAtLeast(box.y, BOTTOM_STRIP_TOP);
  return !isAtMost(getMaskedShare(box, mask), MAX_MASKED_SHARE);
}

/** Returns the usable detections, with their boxes clipped to the frame. */
export function filterDetections(
  detections: readonly RawDetection[],
  mask: EnvironmentMask | null
): RawDetection[] {
  const usableDetections: RawDetection[] = [];
  for (const { cls, score, box: unclippedBox } of detections) {
    const box = clipToFrame(unclippedBox);
    if (box === null || Math.min(box.w, box.h) < MIN_BOX_SIDE) continue;
    if (Number.isFinite(score) && !isOnOwnCar(box, mask)) {
      usableDetections.push({ cls, score, box });
    }
  }
  return usableDetections;
}
