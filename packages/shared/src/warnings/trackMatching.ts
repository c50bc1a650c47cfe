// Assigns one inference's detections to existing tracks, best overlap first.
import type { Box, RawDetection, RoadUserClass } from '../types';
import {
  getArea,
  getCenterX,
  getIntersectionArea,
  getIou,
} from './boxGeometry';

const MIN_IOU = 0.3;
/** Padding on each side, in box widths, for a second, looser comparison. */
const SEARCH_PADDING = 1;
const MIN_PADDED_IOU = 0.15;
const MIN_NESTED_SHARE = 0.8;

/** Any match of a higher tier is assigned before any match of a lower one. */
const STRONG_OVERLAP_TIER = 2;
const WEAK_OVERLAP_TIER = 1;

export interface MatchTarget {
  cls: RoadUserClass;
  /** Where the road user is expected in this inference. */
  box: Box;
}

export function isFourWheeler(cls: RoadUserClass): boolean {
  return cls === 'car' || cls === 'bus' || cls === 'truck';
}

function padBox({ x, y, w, h }: Box): Box {
  return { x: x - SEARCH_PADDING * w, y, w: (1 + 2 * SEARCH_PADDING) * w, h };
}

/** A road user hides what is behind it, so nested boxes show the same one. */
function isNested(a: Box, b: Box): boolean {
  const smallerArea = Math.min(getArea(a), getArea(b));
  return (
    getIntersectionArea(a, b) >= MIN_NESTED_SHARE * smallerArea &&
    Math.abs(getCenterX(a) - getCenterX(b)) < Math.min(a.w, b.w) / 2
  );
}

/** Higher is better; 0 means that the boxes are different road users. */
function getAffinity(expected: Box, detected: Box, isStrong: boolean): number {
  const iou = getIou(expected, detected);
  if (iou >= MIN_IOU) {
    return iou + (isStrong ? STRONG_OVERLAP_TIER : WEAK_OVERLAP_TIER);
  }
  if (!isStrong) return 0;
  const paddedIou = getIou(padBox(expected), padBox(detected));
  return paddedIou >= MIN_PADDED_IOU || isNested(expected, detected)
    ? paddedIou
    : 0;
}

export function matchDetections<Target extends MatchTarget>(
  targets: readonly Target[],
  detections: readonly RawDetection[],
  scoreThreshold: number
): Map<Target, RawDetection> {
  const candidates = [];
  for (const target of targets) {
    for (const detection of detections) {
      if (isFourWheeler(target.cls) !== isFourWheeler(detection.cls)) continue;
      const isStrong = detection.score >= scoreThreshold;
      const affinity = getAffinity(target.box, detection.box, isStrong);
      if (affinity > 0) candidates.push({ target, detection, affinity });
    }
  }
  candidates.sort((a, b) => b.affinity - a.affinity);

  const matches = new Map<Target, RawDetection>();
  const matchedDetections = new Set<RawDetection>();
  for (const { target, detection } of candidates) {
    if (matches.has(target) || matchedDetections.has(detection)) continue;
    matches.set(target, detection);
    matchedDetections.add(detection);
  }
  return matches;
}
