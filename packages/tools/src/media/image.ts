// Decodes and transforms images with sharp.
import type { SourceImage } from '@gapwise/shared/vision/sampler';
import sharp, { type Sharp } from 'sharp';
import { assertReadableFile } from '../cli/assertReadableFile';
import { InputError } from '../cli/inputError';
import { createSourceImage, MAX_IMAGE_SIDE } from './sourceImage';

async function renderPipeline(pipeline: Sharp): Promise<SourceImage> {
  const { data, info } = await pipeline
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return createSourceImage(data, info.width, info.height);
}

/** The result is upright according to the file's EXIF orientation. */
export async function readImage(path: string): Promise<SourceImage> {
  await assertReadableFile(path);
  const pipeline = sharp(path, { autoOrient: true }).resize(
    MAX_IMAGE_SIDE,
    MAX_IMAGE_SIDE,
    { fit: 'inside', withoutEnlargement: true }
  );
  return renderPipeline(pipeline).catch((error: Error) => {
    const [reason] = error.message.split('\n');
    throw new InputError(`${path}: not a readable image (${reason})`);
  });
}

/** Applies sharp operations to an unpadded RGBA image. */
export function transformImage(
  { pixels, width, height }: SourceImage,
  transform: (pipeline: Sharp) => Sharp
): Promise<SourceImage> {
  return renderPipeline(
    transform(sharp(pixels, { raw: { width, height, channels: 4 } }))
  );
}
