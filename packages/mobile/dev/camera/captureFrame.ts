// Reads the pixels of a preview element and samples them into a model frame.
import type { Frame } from '@gapwise/shared/types';
import { getViewOrientation } from '@gapwise/shared/vision/modelLayout';
import { sampleFrame } from '@gapwise/shared/vision/sampler';

/** Along the preview's long side. The app requests the same on Android. */
const MAX_LONG_SIDE_PX = 640;

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true })!;

/** `sourceWidth` and `sourceHeight` are the preview's intrinsic size. */
export function captureFrame(
  preview: HTMLCanvasElement | HTMLVideoElement,
  sourceWidth: number,
  sourceHeight: number
): Frame {
  const viewAspect = preview.clientWidth / preview.clientHeight;
  const longSidePx =
    getViewOrientation(viewAspect) === 'landscape' ? sourceWidth : sourceHeight;
  const scale = Math.min(1, MAX_LONG_SIDE_PX / longSidePx);
  canvas.width = Math.round(sourceWidth * scale);
  canvas.height = Math.round(sourceHeight * scale);
  const { width, height } = canvas;
  context.drawImage(preview, 0, 0, width, height);
  const pixels = new Uint8Array(
    context.getImageData(0, 0, width, height).data.buffer
  );

  return sampleFrame(
    { pixels, width, height, bytesPerRow: width * 4, layout: 'rgba' },
    viewAspect
  );
}
