// Finds the detections that stay in place during a scan, and separates the
// car's own bonnet from the road users in front of it.
import type { Box, RawDetection, RoadUserClass } from '../../types';
import { getBottom, getIou } from '../../warnings/boxGeometry';
import { SCORE_THRESHOLDS } from '../../warnings/sensitivity';

const MIN_MATCH_IOU = 0.6;
/** A bonnet scores near the detector's threshold, so its detection flickers. */
const MIN_FRAME_SHARE = 0.4;

export const VEHICLE_CLASSES: RoadUserClass[] = ['car', 'truck', 'bus'];
const MIN_BONNET_WIDTH = 0.6;
const MIN_BONNET_BOTTOM = 0.94;
/** A box around a bonnet may leave out the dashboard below it. */
const MIN_FOREGROUND_BOTTOM = 0.8;
/** Anything that stands on the road reaches up to about the horizon. */
const MAX_ROAD_USER_TOP = 0.68;
/** A vehicle near enough to span the foreground rises above the middle. */
const MAX_NEAR_VEHICLE_TOP = 0.5;

export interface LastingDetections {
  /** The lowest wide vehicle along the bottom edge, if any. */
  bonnet: RawDetection | null;
  roadUsers: Box[];
}

export interface DetectionCounter {
  addFrame(detections: readonly RawDetection[]): void;
  getLastingDetections(): LastingDetections;
}

function spansForeground(box: Box): boolean {
  return box.w >= MIN_BONNET_WIDTH && getBottom(box) >= MIN_FOREGROUND_BOTTOM;
}

function isBonnet({ cls, box }: RawDetection): boolean {
  return (
    VEHICLE_CLASSES.includes(cls) &&
    spansForeground(box) &&
    getBottom(box) >= MIN_BONNET_BOTTOM &&
    box.y > MAX_ROAD_USER_TOP
  );
}

export function isRoadUser({ score, box }: RawDetection): boolean {
  // The detector also draws weak boxes around the bonnet and the road together.
  return spansForeground(box)
    ? score >= SCORE_THRESHOLDS.low && box.y <= MAX_NEAR_VEHICLE_TOP
    : score >= SCORE_THRESHOLDS.high && box.y <= MAX_ROAD_USER_TOP;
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
      const bonnets = lasting.filter(isBonnet);
      return {
        bonnet: bonnets.sort((a, b) => b.box.y - a.box.y)[0] ?? null,
        roadUsers: lasting.filter(isRoadUser).map(({ box }) => box),
      };
    },
  };
}
