// The stored shape of the environment mask.
import * as v from 'valibot';
import { ORIENTATIONS } from '../types';

export const MASK_GRID_WIDTH = 32;
export const MASK_GRID_HEIGHT = 24;

export const maskSchema = v.object({
  id: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  gridW: v.literal(MASK_GRID_WIDTH),
  gridH: v.literal(MASK_GRID_HEIGHT),
  /** Row by row from the top left; true where the car's own parts are. */
  cells: v.pipe(
    v.array(v.boolean()),
    v.length(MASK_GRID_WIDTH * MASK_GRID_HEIGHT)
  ),
  orientation: v.picklist(ORIENTATIONS),
});
export type EnvironmentMask = v.InferOutput<typeof maskSchema>;
