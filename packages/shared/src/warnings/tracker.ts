// Follows road users from one inference to the next, through missed detections.
import type { RawDetection } from '../types';
import { matchDetections } from './trackMatching';

const TRACK_TIMEOUT_MS = 1000;
const DRAW_TIMEOUT_MS = 500;

export interface Track extends RawDetection {
  id: number;
  lastSeenT: number;
  detectionCount: number;
  isDetected: boolean;
  isVisible: boolean;
}

export interface Tracker {
  update(t: number, detections: readonly RawDetection[]): readonly Track[];
  reset(): void;
}

export function createTracker(scoreThreshold: number): Tracker {
  let tracks: Track[] = [];
  let nextId = 1;
  return {
    update(t, detections) {
      const matches = matchDetections(tracks, detections, scoreThreshold);
      for (const track of tracks) {
        const detection = matches.get(track);
        track.isDetected = detection !== undefined;
        if (detection) {
          Object.assign(track, detection);
          track.lastSeenT = t;
          track.detectionCount++;
        }
        track.isVisible = t - track.lastSeenT <= DRAW_TIMEOUT_MS;
      }
      tracks = tracks.filter(track => t - track.lastSeenT <= TRACK_TIMEOUT_MS);
      const matched = new Set(matches.values());
      for (const detection of detections) {
        if (matched.has(detection) || detection.score < scoreThreshold)
          continue;
        tracks.push({
          ...detection,
          id: nextId++,
          lastSeenT: t,
          detectionCount: 1,
          isDetected: true,
          isVisible: true,
        });
      }
      return tracks;
    },
    reset() {
      tracks = [];
    },
  };
}
