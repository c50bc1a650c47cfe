// The small colour image that the mask is proposed from. Its size is fixed, so
// the scan does not depend on the model's input size.
import { MASK_GRID_HEIGHT, MASK_GRID_WIDTH } from '../../session/maskSchema';
import type { Box, Frame } from '../../types';

export const CELL_SIZE_PX = 4;
export const WIDTH = MASK_GRID_WIDTH * CELL_SIZE_PX;
export const HEIGHT = MASK_GRID_HEIGHT * CELL_SIZE_PX;
export const PIXEL_COUNT = WIDTH * HEIGHT;

/** Three planes of WIDTH by HEIGHT values, row by row. */
export interface Thumbnail {
  luma: Int16Array;
  /** Red minus green. */
  redChroma: Int16Array;
  /** Blue minus green. */
  blueChroma: Int16Array;
}

/** Added to a ratio's denominator, so that noise in shadow has low contrast. */
const CONTRAST_LUMA_OFFSET = 20;

function allocateThumbnail(): Thumbnail {
  return {
    luma: new Int16Array(PIXEL_COUNT),
    redChroma: new Int16Array(PIXEL_COUNT),
    blueChroma: new Int16Array(PIXEL_COUNT),
  };
}

/** Averages two by two frame pixels for each thumbnail pixel. */
export function createThumbnail({ pixels, width, height }: Frame): Thumbnail {
  const thumbnail = allocateThumbnail();
  const { luma, redChroma, blueChroma } = thumbnail;
  for (let y = 0, index = 0; y < HEIGHT; y++) {
    const rowStart = Math.floor(((y + 0.5) * (height - 1)) / HEIGHT) * width;
    for (let x = 0; x < WIDTH; x++, index++) {
      const top =
        (rowStart + Math.floor(((x + 0.5) * (width - 1)) / WIDTH)) * 4;
      const bottom = top + width * 4;
      const red =
        pixels[top] + pixels[top + 4] + pixels[bottom] + pixels[bottom + 4];
      const green =
        pixels[top + 1] +
        pixels[top + 5] +
        pixels[bottom + 1] +
        pixels[bottom + 5];
      const blue =
        pixels[top + 2] +
        pixels[top + 6] +
        pixels[bottom + 2] +
        pixels[bottom + 6];
      luma[index] = (red + 2 * green + blue) >> 4;
      redChroma[index] = (red - green) >> 2;
      blueChroma[index] = (blue - green) >> 2;
    }
  }
  return thumbnail;
}

/** Takes each pixel from the thumbnail with the median luma, which removes passers-by. */
export function mergeByMedian(
  thumbnails: readonly [Thumbnail, Thumbnail, Thumbnail]
): Thumbnail {
  const merged = allocateThumbnail();
  const [first, second, third] = thumbnails;
  for (let index = 0; index < PIXEL_COUNT; index++) {
    const a = first.luma[index];
    const b = second.luma[index];
    const c = third.luma[index];
    let median = third;
    if ((a - b) * (a - c) <= 0) median = first;
    else if ((b - a) * (b - c) <= 0) median = second;
    merged.luma[index] = median.luma[index];
    merged.redChroma[index] = median.redChroma[index];
    merged.blueChroma[index] = median.blueChroma[index];
  }
  return merged;
}

/** Colour difference of two pixels relative to the brighter: about 0 to 1. */
export function measureContrast(
  { luma, redChroma, blueChroma }: Thumbnail,
  indexA: number,
  indexB: number
): number {
  const chromaDifference =
    Math.abs(redChroma[indexA] - redChroma[indexB]) +
    Math.abs(blueChroma[indexA] - blueChroma[indexB]);
  return (
    (Math.abs(luma[indexA] - luma[indexB]) + chromaDifference / 2) /
    (Math.max(luma[indexA], luma[indexB]) + CONTRAST_LUMA_OFFSET)
  );
}

export function isPixelInBox(index: number, box: Box): boolean {
  const x = ((index % WIDTH) + 0.5) / WIDTH;
  const y = (Math.floor(index / WIDTH) + 0.5) / HEIGHT;
  return x >= box.x && x < box.x + box.w && y >= box.y && y < box.y + box.h;
}
