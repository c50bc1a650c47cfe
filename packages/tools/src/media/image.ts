// Decodes an image file, upright according to its EXIF orientation.
import type { SourceImage } from '@gapwise/shared/vision/sampler';
import sharp from 'sharp';
import { assertReadableFile } from '../cli/assertReadableFile';
import { InputError } from '../cli/inputError';
import { createSourceImage, MAX_IMAGE_SIDE } from './sourceImage';

export async function readImage(path: string): Promise<SourceImage> {
  await assertReadableFile(path);
  const { data, info } = await sharp(path, { autoOrient: true })
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((error: Error) => {
      const [reason] = error.message.split('\n');
      throw new InputError(`${path}: not a readable image (${reason})`);
    });
  return createSourceImage(data, info.width, info.height);
}
