// VisionCamera's HybridFrame (Kotlin and Swift), showing a test pattern.
import type { CameraOrientation } from 'react-native-vision-camera';
import type { PlatformName } from './platform';

/** Colours of the upright picture's quadrants, in reading order. */
export const QUADRANT_COLORS = [
  [250, 10, 20],
  [30, 240, 40],
  [50, 60, 230],
  [220, 210, 70],
];

const ROW_PADDING_BYTES = 64;
const patternCache = new Map<string, ArrayBuffer>();

interface FrameOptions {
  platform: PlatformName;
  width: number;
  height: number;
  orientation: CameraOrientation;
  isUpsideDown: boolean;
  pixelFormat: string;
  cameraIntrinsicMatrix?: number[];
}

function drawPattern(options: FrameOptions, bytesPerRow: number): ArrayBuffer {
  const { width, height, isUpsideDown, pixelFormat } = options;
  const colors = QUADRANT_COLORS.map(([red, green, blue]) =>
    Buffer.from(
      pixelFormat === 'rgb-bgra-8-bit'
        ? [blue, green, red, 255]
        : [red, green, blue, 255]
    )
  );
  if (isUpsideDown) colors.reverse();
  const pattern = new ArrayBuffer(bytesPerRow * height);
  for (let y = 0; y < height; y++) {
    const [left, right] = colors.slice(y < height / 2 ? 0 : 2);
    const row = Buffer.from(pattern, y * bytesPerRow, width * 4);
    row.fill(left).fill(right, row.length / 2);
  }
  return pattern;
}

export function createCameraFrame(options: FrameOptions) {
  const bytesPerRow = options.width * 4 + ROW_PADDING_BYTES;

  function getPixelBuffer() {
    if (frame.isDisposed) throw new Error('The frame is already disposed');
    const key = JSON.stringify(options);
    const pattern = patternCache.get(key) ?? drawPattern(options, bytesPerRow);
    patternCache.set(key, pattern);
    return pattern;
  }

  const frame = {
    ...options,
    bytesPerRow,
    isDisposed: false,
    isHardwareBufferLocked: false,
    getPlanes: () =>
      options.platform === 'android' ? [{ bytesPerRow, getPixelBuffer }] : [],
    getPixelBuffer() {
      frame.isHardwareBufferLocked = options.platform === 'android';
      return getPixelBuffer();
    },
    dispose() {
      frame.isDisposed = true;
    },
  };
  return frame;
}

export type CameraFrameDouble = ReturnType<typeof createCameraFrame>;
