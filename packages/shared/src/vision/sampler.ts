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

export const DEFAULT_SENSOR_FOV_DEG = 67;
/** Source columns are 16.16 fixed-point numbers, which need no float boxing. */
const FIXED_POINT_ONE = 0x10000;

// The two row copiers hold the hot loop. Without a JIT, a branch or a function
// call for each pixel would cost several milliseconds a frame.

function copyRgbaRow(
  source: Int32Array,
  target: Int32Array,
  start: number,
  step: number
): void {
  'worklet';
  const { length } = target;
  for (let x = 0, column = start; x < length; x++, column += step) {
    target[x] = source[column >> 16] & 0xffffff;
  }
}

function copyBgraRow(
  source: Int32Array,
  target: Int32Array,
  start: number,
  step: number
): void {
  'worklet';
  const { length } = target;
  for (let x = 0, column = start; x < length; x++, column += step) {
    const bgra = source[column >> 16];
    target[x] = ((bgra >> 16) & 0xff) | (bgra & 0xff00) | ((bgra & 0xff) << 16);
  }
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
  const cropHeight = cropWidth / viewAspect;
  const stepX = cropWidth / width;
  const stepY = cropHeight / height;
  // Each frame pixel takes the source pixel under its centre.
  const startX = (source.width - cropWidth + stepX) / 2;
  const startY = (source.height - cropHeight + stepY) / 2;

  const { buffer, byteOffset, byteLength } = source.pixels;
  const input = new Int32Array(buffer, byteOffset, byteLength >> 2);
  const output = new Int32Array(width * height);
  const copyRow = source.layout === 'bgra' ? copyBgraRow : copyRgbaRow;
  for (let y = 0; y < height; y++) {
    copyRow(
      input.subarray((Math.floor(startY + y * stepY) * source.bytesPerRow) / 4),
      output.subarray(y * width, (y + 1) * width),
      (startX * FIXED_POINT_ONE) | 0,
      (stepX * FIXED_POINT_ONE) | 0
    );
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
