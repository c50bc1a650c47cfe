// Turns the model's candidate rows into one detection for each road user.
import { type Box, type RawDetection, ROAD_USER_CLASSES } from '../types';

const MIN_SCORE = 0.3;
const ROW_LENGTH = 10;

const clamp = (value: number) => Math.min(1, Math.max(0, value));
const getGroup = ({ cls }: RawDetection) =>
  Math.min(3, ROAD_USER_CLASSES.indexOf(cls));

function isDuplicate(a: Box, b: Box): boolean {
  const w = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const h = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  if (w <= 0 || h <= 0) return false;
  return (
    w * h > 0.5 * (a.w * a.h + b.w * b.h - w * h) || w * h > 0.8 * b.w * b.h
  );
}

export function decodeDetections(rows: Float32Array): RawDetection[] {
  const candidates: RawDetection[] = [];
  for (let offset = 0; offset < rows.length; offset += ROW_LENGTH) {
    const [x, y, right, bottom, ...scores] = rows
      .subarray(offset, offset + ROW_LENGTH)
      .map(clamp);
    const classIndex = scores.indexOf(Math.max(...scores));
    const score =
      classIndex < 3
        ? scores[classIndex]
        : 1 - (1 - scores[3]) * (1 - scores[4]) * (1 - scores[5]);
    if (score < MIN_SCORE) continue;
    candidates.push({
      cls: ROAD_USER_CLASSES[classIndex],
      score,
      box: { x, y, w: right - x, h: bottom - y },
    });
  }
  const kept: RawDetection[] = [];
  for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
    if (
      !kept.some(
        other =>
          getGroup(other) === getGroup(candidate) &&
          isDuplicate(other.box, candidate.box)
      )
    )
      kept.push(candidate);
  }
  return kept;
}
