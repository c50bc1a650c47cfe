// How long a track may go on without a strong detection. Each allowance grows
// with the strong detections so far, so that one false detection soon fades.
import type { Box } from '../types';
import { clipToFrame, getArea } from './boxGeometry';
import { RAISE_INFERENCE_COUNT } from './levelSmoother';
import { predictBox, type Track } from './track';

const TRACK_TIMEOUT_MS = 1000;
const WEAK_SUPPORT_MS_PER_STRONG_DETECTION = 1500;
const MAX_WEAK_SUPPORT_MS = 15_000;
const DRAW_MS_PER_STRONG_DETECTION = 100;
const MAX_MISSED_DRAW_MS = 800;
/** A missed track with less of its box in the frame than this has left it. */
const MIN_SHARE_IN_FRAME = 0.75;

function isConfirmed(track: Track): boolean {
  return track.strongCount >= RAISE_INFERENCE_COUNT;
}

/** Until a track is confirmed, a weak detection only keeps it alive. */
export function countsTowardsLevel(track: Track): boolean {
  const isLatestStrong = track.lastStrongT === track.lastSeenT;
  return track.isDetected && (isLatestStrong || isConfirmed(track));
}

/**
 * The model sometimes reports part of a tracked road user as another one. The
 * doubt ends after three strong detections in a row, as soon as a level can rise.
 */
function isPossibleDuplicate(track: Track): boolean {
  return track.startedOverlapped && !isConfirmed(track);
}

export function hasExpired(track: Track, t: number): boolean {
  if (isPossibleDuplicate(track)) return !track.isDetected;
  return t - track.lastSeenT > TRACK_TIMEOUT_MS;
}

export function acceptsWeakDetections(track: Track, t: number): boolean {
  const allowanceMs = Math.min(
    track.strongCount * WEAK_SUPPORT_MS_PER_STRONG_DETECTION,
    MAX_WEAK_SUPPORT_MS
  );
  return !isPossibleDuplicate(track) && t - track.lastStrongT <= allowanceMs;
}

/** The box to draw at `t`, or null when the track should not be drawn. */
export function getVisibleBox(track: Track, t: number): Box | null {
  if (isPossibleDuplicate(track)) return null;
  if (track.isDetected) return track.box;

  const allowanceMs = Math.min(
    track.strongCount * DRAW_MS_PER_STRONG_DETECTION,
    MAX_MISSED_DRAW_MS
  );
  if (t - track.lastSeenT > allowanceMs) return null;
  const predicted = predictBox(track, t);
  const visible = clipToFrame(predicted);
  const minArea = MIN_SHARE_IN_FRAME * getArea(predicted);
  return visible && getArea(visible) >= minArea ? visible : null;
}
