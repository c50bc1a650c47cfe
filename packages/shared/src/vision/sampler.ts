// Crops a camera image to what the screen shows and resamples it to the model's
// input. It runs on the camera thread, so every function here is a worklet.
import type { Frame } from '../types';
import { FRAME_SIZES, getViewOrientation } from './modelLayout';

/** An upright image with four bytes a pixel. */
export interface SourceImage {
  /** `pixels.byteOffset` and `bytesPerRow` must be multiples of 4. */
  pixels: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
  layout: 'rgba' | 'bgra';
}

const DEFAULT_SENSOR_FOV_DEG = 67;

/** Returns the source index under the centre of each of `count` samples. */
function computeSampleIndices(
  sourceLength: number,
  cropLength: number,
  count: number
): Int32Array {
  'worklet';
  const indices = new Int32Array(count);
  const start = (sourceLength - cropLength) / 2;
  for (let index = 0; index < count; index++) {
    indices[index] = start + ((index + 0.5) * cropLength) / count;
  }
  return indices;
}

function computeCroppedFovDeg(fovDeg: number, cropFraction: number): number {
  'worklet';
  const halfWidth = Math.tan((fovDeg * Math.PI) / 360) * cropFraction;
  return (Math.atan(halfWidth) * 360) / Math.PI;
}

/**
 * Centre-crops `source` to `viewAspect` and copies it into a new `Frame`, so the
 * caller may release the camera buffer on return. `sensorFovDeg` is the field
 * of view across the long side of `source`.
 */
export function sampleFrame(
  source: SourceImage,
  viewAspect: number,
  sensorFovDeg?: number
): Frame {
  'worklet';
  const { width, height } = FRAME_SIZES[getViewOrientation(viewAspect)];
  const cropWidth = Math.min(source.width, source.height * viewAspect);
  const columns = computeSampleIndices(source.width, cropWidth, width);
  const rows = computeSampleIndices(
    source.height,
    cropWidth / viewAspect,
    height
  );
  const { buffer, byteOffset, byteLength } = source.pixels;
  const input = new Int32Array(buffer, byteOffset, byteLength >> 2);
  const output = new Int32Array(width * height);
  const isBgra = source.layout === 'bgra';

  let outputIndex = 0;
  for (let y = 0; y < height; y++) {
    const rowStart = rows[y] * (source.bytesPerRow >> 2);
    for (let x = 0; x < width; x++) {
      const pixel = input[rowStart + columns[x]] & 0xffffff;
      output[outputIndex++] = isBgra
        ? (pixel >> 16) | (pixel & 0xff00) | ((pixel & 0xff) << 16)
        : pixel;
    }
  }

  const fovDeg = computeCroppedFovDeg(
    sensorFovDeg ?? DEFAULT_SENSOR_FOV_DEG,
    cropWidth / Math.max(source.width, source.height)
  );
  return {
    pixels: new Uint8Array(output.buffer),
    width,
    height,
    camera: { aspect: viewAspect, fovDeg },
  };
}
