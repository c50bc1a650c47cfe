// One road user followed over time: its latest box, its class and its motion.
import { clamp, getSmoothingWeight } from '../math/estimators';
import type { Box, RawDetection, RoadUserClass } from '../types';
import { getCenterX } from './boxGeometry';
import { isTwoWheeler } from './classes';

/** Time constants of the smoothed rates. */
const VELOCITY_SMOOTHING_MS = 100;
const GROWTH_SMOOTHING_MS = 300;
/** Faster growth than this is a change in the detection, not in the range. */
const MAX_GROWTH_RATE = 0.001;
const STRONG_SHARE_WEIGHT = 0.25;
const CLASS_VOTE_DECAY = 0.9;
/** The model finds a rider more often than the two-wheeler under them. */
const TWO_WHEELER_VOTE_WEIGHT = 3;

/** `score` and `box` are those of the latest detection. */
export interface Track extends RawDetection {
  readonly id: number;
  /** Whether its first box lay mostly on road users that were already tracked. */
  readonly startedOverlapped: boolean;
  lastSeenT: number;
  /** Whether the latest inference detected it. */
  isDetected: boolean;
  detectionCount: number;
  /** A strong detection is one at or above the sensitivity threshold. */
  strongCount: number;
  /** The share of recent detections that were strong, as a moving average. */
  strongShare: number;
  lastStrongT: number;
  lastStrongHeight: number;
  /** Frame widths per millisecond. */
  velocityX: number;
  /** Change in the logarithm of the box height per millisecond. */
  growthRate: number;
  classVotes: Map<RoadUserClass, number>;
}

function voteForClass(track: Track, detectedClass: RoadUserClass): void {
  const votes = track.classVotes;
  votes.forEach((vote, cls) => votes.set(cls, vote * CLASS_VOTE_DECAY));
  const weight = isTwoWheeler(detectedClass) ? TWO_WHEELER_VOTE_WEIGHT : 1;
  const total = (votes.get(detectedClass) ?? 0) + weight;
  votes.set(detectedClass, total);
  if (total > (votes.get(track.cls) ?? 0)) track.cls = detectedClass;
}

export function createTrack(
  t: number,
  { cls, score, box }: RawDetection,
  {
    id,
    velocityX,
    startedOverlapped,
  }: Pick<Track, 'id' | 'velocityX' | 'startedOverlapped'>
): Track {
  const track: Track = {
    id,
    cls,
    score,
    box,
    startedOverlapped,
    lastSeenT: t,
    isDetected: true,
    detectionCount: 1,
    strongCount: 1,
    strongShare: 1,
    lastStrongT: t,
    lastStrongHeight: box.h,
    velocityX,
    growthRate: 0,
    classVotes: new Map(),
  };
  voteForClass(track, cls);
  return track;
}

function updateRates(track: Track, box: Box, elapsedMs: number): void {
  const velocityX = (getCenterX(box) - getCenterX(track.box)) / elapsedMs;
  const velocityWeight =
    track.detectionCount === 1
      ? 1
      : getSmoothingWeight(elapsedMs, VELOCITY_SMOOTHING_MS);
  track.velocityX += velocityWeight * (velocityX - track.velocityX);

  const growthRate = clamp(
    Math.log(box.h / track.box.h) / elapsedMs,
    -MAX_GROWTH_RATE,
    MAX_GROWTH_RATE
  );
  const growthWeight = getSmoothingWeight(elapsedMs, GROWTH_SMOOTHING_MS);
  track.growthRate += growthWeight * (growthRate - track.growthRate);
}

export function updateTrack(
  track: Track,
  t: number,
  detection: RawDetection,
  isStrong: boolean
): void {
  const elapsedMs = t - track.lastSeenT;
  if (elapsedMs >= 1) updateRates(track, detection.box, elapsedMs);
  voteForClass(track, detection.cls);
  track.score = detection.score;
  track.box = detection.box;
  track.lastSeenT = t;
  track.detectionCount++;
  track.strongShare +=
    STRONG_SHARE_WEIGHT * (Number(isStrong) - track.strongShare);
  if (isStrong) {
    track.strongCount++;
    track.lastStrongT = t;
    track.lastStrongHeight = detection.box.h;
  }
}

/** The latest box, moved and scaled at the track's rates until `t`. */
export function predictBox(track: Track, t: number): Box {
  const { box } = track;
  const elapsedMs = t - track.lastSeenT;
  const scale = Math.exp(track.growthRate * elapsedMs);
  const centerX = getCenterX(box) + track.velocityX * elapsedMs * scale;
  const w = box.w * scale;
  // The top of a road user is near the horizon, so a box grows downwards.
  return { x: centerX - w / 2, y: box.y, w, h: box.h * scale };
}
