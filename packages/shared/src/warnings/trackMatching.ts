// Assigns one inference's detections to existing tracks, likeliest pair first.
import type { Box, RawDetection } from '../types';
import {
  getArea,
  getCenterX,
  getCenterY,
  getIntersectionArea,
  getIou,
} from './boxGeometry';
import { canBeConfused } from './classes';
import { predictBox, type Track } from './track';
import { acceptsWeakDetections } from './trackConfidence';

const MIN_IOU = 0.3;
/** Limits on `getDistance`, for detections over and under the threshold. */
const MAX_STRONG_DISTANCE = 1;
const MAX_WEAK_DISTANCE = 0.7;
/** A weak box much taller than expected includes scenery, such as a tree. */
const MAX_WEAK_HEIGHT_RATIO = 1.3;
/** Limits growth since the last strong detection, which small steps could evade. */
const MAX_WEAK_GROWTH = 1.7;
const WEAK_DETECTION_COST = 0.3;
const COST_PER_MISSED_SEC = 1;
/** A track seen once has no velocity of its own, so its prediction is poor. */
const NEW_TRACK_DRIFT_FACTOR = 3;
const MIN_NESTED_SHARE = 0.8;
const MAX_NESTED_OFFSET = 0.15;

/** Where a track's next box should be, and how far off it may be. */
interface SearchRegion {
  box: Box;
  centerX: number;
  toleranceX: number;
  toleranceY: number;
  /** As a difference between logarithms of the height. */
  toleranceScale: number;
  maxWeakHeight: number;
}

function createSearchRegion(track: Track, t: number): SearchRegion {
  const box = predictBox(track, t);
  const elapsedSec = (t - track.lastSeenT) / 1000;
  const driftFactor = track.detectionCount === 1 ? NEW_TRACK_DRIFT_FACTOR : 1;
  // The road user's own movement scales with its box; the car's turning does not.
  const driftPerSec = driftFactor * (0.5 * box.w + 0.15);
  return {
    box,
    centerX: getCenterX(box),
    toleranceX: box.w + driftPerSec * elapsedSec,
    toleranceY: 0.25 * box.h + 0.01,
    toleranceScale: 0.2 + 0.6 * elapsedSec,
    maxWeakHeight: Math.min(
      MAX_WEAK_HEIGHT_RATIO * box.h,
      MAX_WEAK_GROWTH * track.lastStrongHeight
    ),
  };
}

/** 0 at the centre of `region`, and 1 on its boundary. */
function getDistance(region: SearchRegion, box: Box): number {
  return Math.hypot(
    (getCenterX(box) - region.centerX) / region.toleranceX,
    (getCenterY(box) - getCenterY(region.box)) / region.toleranceY,
    Math.log(box.h / region.box.h) / region.toleranceScale
  );
}

/** A road user hides what is behind it, so concentric boxes show the same one. */
function isNested(a: Box, b: Box): boolean {
  const offsetX = Math.abs(getCenterX(a) - getCenterX(b));
  return (
    offsetX < MAX_NESTED_OFFSET * Math.min(a.w, b.w) &&
    getIntersectionArea(a, b) >=
      MIN_NESTED_SHARE * Math.min(getArea(a), getArea(b))
  );
}

/** Lower is better; null means that `box` shows another road user. */
function getMatchCost(
  track: Track,
  region: SearchRegion,
  box: Box,
  isStrong: boolean
): number | null {
  if (!isStrong && box.h > region.maxWeakHeight) return null;
  const distance = getDistance(region, box);
  const iou = getIou(region.box, box);
  const isMatch =
    iou >= MIN_IOU ||
    distance <= (isStrong ? MAX_STRONG_DISTANCE : MAX_WEAK_DISTANCE) ||
    (isStrong && track.isDetected && isNested(region.box, box));
  if (!isMatch) return null;
  return distance - iou + (isStrong ? 0 : WEAK_DETECTION_COST);
}

export function matchDetections(
  t: number,
  tracks: readonly Track[],
  detections: readonly RawDetection[],
  isStrongDetection: (detection: RawDetection) => boolean
): Map<Track, RawDetection> {
  const centersX = detections.map(({ box }) => getCenterX(box));
  const candidates = [];
  for (const track of tracks) {
    const region = createSearchRegion(track, t);
    const minX = region.centerX - region.toleranceX;
    const maxX = region.centerX + region.toleranceX;
    const ageCost = (COST_PER_MISSED_SEC * (t - track.lastSeenT)) / 1000;
    for (let index = 0; index < detections.length; index++) {
      if (centersX[index] < minX || centersX[index] > maxX) continue;
      const detection = detections[index];
      if (!canBeConfused(track.cls, detection.cls)) continue;
      const isStrong = isStrongDetection(detection);
      if (!isStrong && !acceptsWeakDetections(track, t)) continue;
      const cost = getMatchCost(track, region, detection.box, isStrong);
      if (cost !== null)
        candidates.push({ track, detection, cost: cost + ageCost });
    }
  }
  candidates.sort((a, b) => a.cost - b.cost);

  const matches = new Map<Track, RawDetection>();
  const matchedDetections = new Set<RawDetection>();
  for (const { track, detection } of candidates) {
    if (matches.has(track) || matchedDetections.has(detection)) continue;
    matches.set(track, detection);
    matchedDetections.add(detection);
  }
  return matches;
}
