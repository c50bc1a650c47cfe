// Finds the detections that stay in place during a scan, and separates the
// car's own bonnet from the road users in front of it.
import type { Box, RawDetection, RoadUserClass } from '../../types';
import { getBottom, getIou } from '../../warnings/boxGeometry';

const MIN_MATCH_IOU = 0.6;
/** A bonnet scores near the detector's threshold, so its detection flickers. */
const MIN_FRAME_SHARE = 0.4;

const BONNET_CLASSES: RoadUserClass[] = ['car', 'truck', 'bus'];
const MIN_BONNET_WIDTH = 0.6;
const MIN_BONNET_BOTTOM = 0.94;
/** Anything that stands on the road reaches up to about the horizon. */
const MAX_ROAD_USER_TOP = 0.68;
const MIN_ROAD_USER_SCORE = 0.4;

export interface LastingDetections {
  /** The lowest wide vehicle along the bottom edge, if any. */
  bonnet: Box | null;
  roadUsers: Box[];
}

export interface DetectionCounter {
  addFrame(detections: readonly RawDetection[]): void;
  getLastingDetections(): LastingDetections;
}

function isBonnet({ cls, box }: RawDetection): boolean {
  return (
    BONNET_CLASSES.includes(cls) &&
    box.w >= MIN_BONNET_WIDTH &&
    box.y > MAX_ROAD_USER_TOP &&
    getBottom(box) >= MIN_BONNET_BOTTOM
  );
}

export function isRoadUser({ score, box }: RawDetection): boolean {
  return score >= MIN_ROAD_USER_SCORE && box.y <= MAX_ROAD_USER_TOP;
}

export function createDetectionCounter(): DetectionCounter {
  const entries: { best: RawDetection; frameCount: number }[] = [];
  let totalFrameCount = 0;

  return {
    addFrame(detections) {
      totalFrameCount++;
      for (const detection of detections) {
        const entry = entries.find(
          ({ best }) => getIou(best.box, detection.box) >= MIN_MATCH_IOU
        );
        if (entry) {
          entry.frameCount++;
          if (detection.score > entry.best.score) entry.best = detection;
        } else {
          entries.push({ best: detection, frameCount: 1 });
        }
      }
    },
    getLastingDetections() {
      const lasting = entries
        .filter(entry => entry.frameCount >= MIN_FRAME_SHARE * totalFrameCount)
        .map(entry => entry.best);
      const bonnets = lasting.filter(isBonnet).map(({ box }) => box);
      return {
        bonnet: bonnets.sort((a, b) => b.y - a.y)[0] ?? null,
        roadUsers: lasting.filter(isRoadUser).map(({ box }) => box),
      };
    },
  };
}
