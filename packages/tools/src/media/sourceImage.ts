// Presents decoded pixels the way a camera does.
import type { SourceImage } from '@gapwise/shared/vision/sampler';

/** Larger pictures are scaled down to the size of a phone's camera frames. */
export const MAX_IMAGE_SIDE = 1440;

/** Copies unpadded RGBA bytes into a word-aligned `SourceImage`. */
export function createSourceImage(
  rgba: Uint8Array,
  width: number,
  height: number
): SourceImage {
  return {
    pixels: new Uint8Array(rgba),
    width,
    height,
    bytesPerRow: width * 4,
    layout: 'rgba',
  };
}
