// Builds a row of the model's output.
import type { Box, RoadUserClass } from '../../src/types';
import { CANDIDATE_COLUMNS } from '../../src/vision/modelLayout';

export type RawScores = Partial<Record<RoadUserClass | 'other', number>>;

export function createCandidateRow(
  { x, y, w, h }: Box,
  scores: RawScores
): Float32Array<ArrayBuffer> {
  const values: Record<string, number> = {
    left: x,
    right: x + w,
    top: y,
    bottom: y + h,
    ...scores,
  };
  return Float32Array.from(
    Object.keys(CANDIDATE_COLUMNS),
    column => values[column] ?? 0
  );
}
