// Copies a VisionCamera frame into the app's own `Frame`, on the camera thread.
import type { Frame as CameraFrame } from 'react-native-vision-camera';
import type { Frame } from '@gapwise/shared/types';
import { sampleFrame, type SourceImage } from '@gapwise/shared/vision/sampler';

// A worklet captures its callees where it is defined, so they come first.

function getPixelLayout({ pixelFormat }: CameraFrame): SourceImage['layout'] {
  'worklet';
  if (pixelFormat === 'rgb-rgba-8-bit') return 'rgba';
  if (pixelFormat === 'rgb-bgra-8-bit') return 'bgra';
  throw new Error(`Unsupported camera pixelFormat: ${pixelFormat}`);
}

/**
 * Returns the field of view across the long side. Only iOS provides it: the
 * `focalLength` of an Android device is physical, with no sensor size to match.
 */
function getSensorFovDeg(cameraFrame: CameraFrame): number | undefined {
  'worklet';
  const focalLengthPx = cameraFrame.cameraIntrinsicMatrix?.[0];
  if (!focalLengthPx) return undefined;
  const longSidePx = Math.max(cameraFrame.width, cameraFrame.height);
  return (Math.atan(longSidePx / 2 / focalLengthPx) * 360) / Math.PI;
}

/** The result owns its pixels, so `cameraFrame` may be disposed on return. */
export function sampleCameraFrame(
  cameraFrame: CameraFrame,
  viewAspect: number
): Frame {
  'worklet';
  // An Android frame's own buffer is a HardwareBuffer that stays locked until
  // garbage collection, so read its one plane. An iOS frame has no planes.
  const plane = cameraFrame.getPlanes()[0] ?? cameraFrame;
  const source = {
    layout: getPixelLayout(cameraFrame),
    pixels: new Uint8Array(plane.getPixelBuffer()),
    bytesPerRow: plane.bytesPerRow,
    width: cameraFrame.width,
    height: cameraFrame.height,
  };
  return sampleFrame(source, viewAspect, getSensorFovDeg(cameraFrame));
}
