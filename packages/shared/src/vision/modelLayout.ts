// Tensor shapes that the model converter, the sampler and the decoder share.
import type { Orientation } from '../types';

export interface Size {
  width: number;
  height: number;
}

/** Size of the model's input, and therefore of every `Frame`. */
export const FRAME_SIZES: Record<Orientation, Size> = {
  landscape: { width: 416, height: 256 },
  portrait: { width: 256, height: 416 },
};

export function getViewOrientation(viewAspect: number): Orientation {
  'worklet';
  return viewAspect >= 1 ? 'landscape' : 'portrait';
}

/** Number of rows in the model's output. */
export const CANDIDATE_COUNT = 160;
