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

/** A cell is masked when the car's own parts cover at least half of it. */
export function proposeMaskCells(
  image: Thumbnail,
  aspect: number,
  detections: LastingDetections
): boolean[] {
  const bonnetLine = findBonnetLine(image, aspect, detections);
  const isInShape = new Uint8Array(PIXEL_COUNT);
  for (const index of findBorderShapes(image, detections.roadUsers)) {
    isInShape[index] = 1;
  }

  const pixelCounts = new Uint8Array(MASK_GRID_WIDTH * MASK_GRID_HEIGHT);
  for (let y = 0; y < HEIGHT; y++) {
    const rowStart = Math.floor(y / CELL_SIZE_PX) * MASK_GRID_WIDTH;
    for (let x = 0; x < WIDTH; x++) {
      if (isInShape[y * WIDTH + x] || (bonnetLine && y >= bonnetLine[x])) {
        pixelCounts[rowStart + Math.floor(x / CELL_SIZE_PX)]++;
      }
    }
  }
  return Array.from(pixelCounts, count => count >= CELL_SIZE_PX ** 2 / 2);
}
