// Applies a finger's stroke to the cells of the environment mask.
import { clamp } from '@gapwise/shared/math/estimators';
import {
  MASK_GRID_HEIGHT,
  MASK_GRID_WIDTH,
} from '@gapwise/shared/session/maskSchema';

/** A point in fractions of the frame. */
export interface FramePoint {
  x: number;
  y: number;
}

/** Enough to touch every column on a stroke across the whole frame. */
const STROKE_STEP_COUNT = 2 * MASK_GRID_WIDTH;

/** A point outside the frame maps to the nearest cell. */
export function getCellIndex({ x, y }: FramePoint): number {
  const getGridIndex = (fraction: number, cellCount: number) =>
    clamp(Math.floor(fraction * cellCount), 0, cellCount - 1);
  return (
    getGridIndex(y, MASK_GRID_HEIGHT) * MASK_GRID_WIDTH +
    getGridIndex(x, MASK_GRID_WIDTH)
  );
}

/** Returns a copy of `cells` with those from `start` to `end` set to `isMasked`. */
export function paintStroke(
  cells: boolean[],
  start: FramePoint,
  end: FramePoint,
  isMasked: boolean
): boolean[] {
  const paintedCells = [...cells];
  for (let step = 0; step <= STROKE_STEP_COUNT; step++) {
    const fraction = step / STROKE_STEP_COUNT;
    const x = start.x + (end.x - start.x) * fraction;
    const y = start.y + (end.y - start.y) * fraction;
    paintedCells[getCellIndex({ x, y })] = isMasked;
  }
  return paintedCells;
}
