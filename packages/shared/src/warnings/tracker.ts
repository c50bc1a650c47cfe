// Follows road users from one inference to the next, through missed detections.
import type { RawDetection } from '../types';
import { getMedian } from '../math/statistics';
import { getArea, getIntersectionArea } from './boxGeometry';
import { canBeConfused } from './classes';
import { createTrack, updateTrack, type Track } from './track';
import { hasExpired } from './trackConfidence';
import { matchDetections } from './trackMatching';

const MIN_OVERLAPPED_SHARE = 0.4;
const MIN_DUPLICATE_SHARE = 0.7;

export interface Tracker {
  /** Returns the live tracks, oldest first. Each keeps its object identity. */
  update(t: number, detections: readonly RawDetection[]): readonly Track[];
  reset(): void;
}

/** The velocity that `tracks` have in common, as when the car turns. */
function estimatePanVelocity(tracks: readonly Track[]): number {
  return tracks.length >= 2
    ? getMedian(tracks.map(track => track.velocityX))
    : 0;
}

function isOverlapped(
  { cls, box }: RawDetection,
  tracks: readonly Track[]
): boolean {
  const overlappedArea = tracks
    .filter(track => canBeConfused(track.cls, cls))
    .reduce((area, track) => area + getIntersectionArea(track.box, box), 0);
  return overlappedArea >= MIN_OVERLAPPED_SHARE * getArea(box);
}

/** Whether either box lies mostly inside the other. */
function isDuplicate(a: RawDetection, b: RawDetection): boolean {
  const sharedArea = getIntersectionArea(a.box, b.box);
  return (
    sharedArea > 0 &&
    canBeConfused(a.cls, b.cls) &&
    sharedArea >= MIN_DUPLICATE_SHARE * Math.min(getArea(a.box), getArea(b.box))
  );
}

/** A detection under `scoreThreshold` can continue a track but not start one. */
export function createTracker(scoreThreshold: number): Tracker {
  let tracks: Track[] = [];
  let nextId = 1;
  const isStrong = ({ score }: RawDetection) => score >= scoreThreshold;

  return {
    update(t, detections) {
      const strongDetections = detections.filter(isStrong);
      const distinctDetections = detections.filter(
        detection =>
          isStrong(detection) ||
          !strongDetections.some(strong => isDuplicate(detection, strong))
      );
      const matches = matchDetections(t, tracks, distinctDetections, isStrong);
      for (const track of tracks) {
        const detection = matches.get(track);
        track.isDetected = detection !== undefined;
        if (detection) updateTrack(track, t, detection, isStrong(detection));
      }
      tracks = tracks.filter(track => !hasExpired(track, t));

      const matchedTracks = [...matches.keys()];
      const matchedDetections = new Set(matches.values());
      for (const detection of strongDetections) {
        if (matchedDetections.has(detection)) continue;
        tracks.push(
          createTrack(t, detection, {
            id: nextId++,
            velocityX: estimatePanVelocity(matchedTracks),
            startedOverlapped: isOverlapped(detection, matchedTracks),
          })
        );
      }
      return tracks;
    },
    reset() {
      tracks = [];
    },
  };
}
