// Combines the bonnet line and the border shapes into mask cells.
import { MASK_GRID_HEIGHT, MASK_GRID_WIDTH } from '../../session/maskSchema';
import { findBonnetLine } from './bonnetLine';
import { findBorderShapes } from './borderShapes';
import type { LastingDetections } from './lastingDetections';
import {
  CELL_SIZE_PX,
  HEIGHT,
  PIXEL_COUNT,
  WIDTH,
  type Thumbnail,
} from './thumbnail';

function reduceToCells(isMasked: Uint8Array): boolean[] {
  const pixelCounts = new Uint8Array(MASK_GRID_WIDTH * MASK_GRID_HEIGHT);
  for (let y = 0; y < HEIGHT; y++) {
    const rowStart = Math.floor(y / CELL_SIZE_PX) * MASK_GRID_WIDTH;
    for (let x = 0; x < WIDTH; x++) {
      pixelCounts[rowStart + Math.floor(x / CELL_SIZE_PX)] +=
        isMasked[y * WIDTH + x];
    }
  }
  return Array.from(pixelCounts, count => count > CELL_SIZE_PX ** 2 / 2);
}

/** A cell is masked when the car's own parts cover more than half of it. */
export function proposeMaskCells(
  image: Thumbnail,
  aspect: number,
  detections: LastingDetections
): boolean[] {
  const isBonnet = new Uint8Array(PIXEL_COUNT);
  findBonnetLine(image, aspect, detections)?.forEach((row, x) => {
    for (let y = row; y < HEIGHT; y++) isBonnet[y * WIDTH + x] = 1;
  });

  const isMasked = isBonnet.slice();
  for (const index of findBorderShapes(image, isBonnet, detections.roadUsers)) {
    isMasked[index] = 1;
  }
  return reduceToCells(isMasked);
}
