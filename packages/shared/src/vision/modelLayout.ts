// Tensor shapes that the model converter, the sampler and the decoder share.
import type { Orientation } from '../types';

export interface Size {
  width: number;
  height: number;
}

/** Size of the model's input, and therefore of every `Frame`. */
export const FRAME_SIZES: Record<Orientation, Size> = {
  landscape: { width: 512, height: 256 },
  portrait: { width: 256, height: 512 },
};

export function getViewOrientation(viewAspect: number): Orientation {
  'worklet';
  return viewAspect >= 1 ? 'landscape' : 'portrait';
}

/**
 * The model outputs a row for each candidate: its edges in fractions of the
 * frame, its score for each of `ROAD_USER_CLASSES`, and its best score for any
 * other COCO class.
 */
export const CANDIDATE_COLUMNS = {
  left: 0,
  right: 1,
  top: 2,
  bottom: 3,
  person: 4,
  bicycle: 5,
  motorcycle: 6,
  car: 7,
  bus: 8,
  truck: 9,
  other: 10,
};
export const CANDIDATE_ROW_LENGTH = 11;
