// How the frame maps to the two images that the network sees.
import type { Orientation } from '@gapwise/shared/types';

/** A run of frame rows or columns, and its length in a view. */
export type Band = [frameLength: number, viewLength: number];

/** The view lengths of each axis must total a multiple of 32. */
export interface ViewLayout {
  columns: Band[];
  rows: Band[];
}

/**
 * The detail view keeps every pixel around the road's vanishing point, where
 * road users are smallest, and compresses the sky, the bonnet and the verges.
 */
export const DETAIL_LAYOUTS: Record<Orientation, ViewLayout> = {
  landscape: {
    columns: [
      [160, 128],
      [192, 192],
      [160, 128],
    ],
    rows: [
      [72, 36],
      [128, 128],
      [56, 28],
    ],
  },
  portrait: {
    columns: [[256, 256]],
    rows: [
      [160, 64],
      [192, 192],
      [160, 64],
    ],
  },
};
