// The environment scan: waits for five seconds of a still, clear view and then
// proposes the mask of the car's own parts.
import type { Frame, RawDetection } from '../../types';
import { clipToFrame } from '../../warnings/boxGeometry';
import { isPoorView, measureViewQuality } from '../viewQuality';
import {
  createDetectionCounter,
  isRoadUser,
  type DetectionCounter,
} from './lastingDetections';
import { proposeMaskCells } from './maskProposal';
import {
  createSceneSignature,
  measureSceneDifference,
  type SceneSignature,
} from './sceneMotion';
import { createThumbnail, mergeByMedian, type Thumbnail } from './thumbnail';

export const SCAN_DURATION_MS = 5000;

const MAX_SCENE_DIFFERENCE = 0.35;
/** A shorter disturbance, such as a wiper or a closing door, is skipped. */
const MIN_DISTURBANCE_MS = 400;
/** The reason for a restart is reported for this long, so that it can be read. */
const RESTART_NOTICE_MS = 1500;
/** The car may have moved during a longer gap between frames. */
const MAX_FRAME_GAP_MS = 3000;

/** `covered` also stands for a view that is too dark or too blurred. */
type Disturbance = 'moving' | 'covered';

export type ScanState =
  | { status: 'scanning' | Disturbance; /** From 0 to 1. */ progress: number }
  | { status: 'done'; cells: boolean[] };

export interface EnvironmentScan {
  /** `t` is in ms from any origin. Once done, the state no longer changes. */
  addFrame(t: number, frame: Frame, detections: RawDetection[]): ScanState;
}

/** What has been collected since the latest restart. */
interface Attempt {
  startT: number;
  /** Frames are compared with the first, so that creeping adds up. */
  signature: SceneSignature;
  firstThumbnail: Thumbnail;
  middleThumbnail: Thumbnail | null;
  detectionCounter: DetectionCounter;
}

function clipDetections(detections: RawDetection[]): RawDetection[] {
  return detections.flatMap(detection => {
    const box = clipToFrame(detection.box);
    return box ? [{ ...detection, box }] : [];
  });
}

/** Adds an undisturbed frame. Returns the mask once the attempt is complete. */
function advanceAttempt(
  attempt: Attempt,
  t: number,
  frame: Frame,
  detections: RawDetection[]
): boolean[] | null {
  attempt.detectionCounter.addFrame(detections);
  const elapsedMs = t - attempt.startT;
  if (elapsedMs < SCAN_DURATION_MS / 2) return null;
  attempt.middleThumbnail ??= createThumbnail(frame);
  if (elapsedMs < SCAN_DURATION_MS) return null;
  return proposeMaskCells(
    mergeByMedian([
      attempt.firstThumbnail,
      attempt.middleThumbnail,
      createThumbnail(frame),
    ]),
    frame.camera.aspect,
    attempt.detectionCounter.getLastingDetections()
  );
}

export function createEnvironmentScan(): EnvironmentScan {
  let attempt: Attempt | null = null;
  let previousFrame: { t: number; width: number } | null = null;
  let disturbance: { startT: number; reason: Disturbance } | null = null;
  let restart: { t: number; reason: Disturbance } | null = null;
  let cells: boolean[] | null = null;

  /** False after a pause, and after a rotation, which changes the width. */
  function isContinuous(t: number, frame: Frame): boolean {
    return (
      previousFrame?.width === frame.width &&
      t >= previousFrame.t &&
      t - previousFrame.t <= MAX_FRAME_GAP_MS
    );
  }

  function recordDisturbance(t: number, reason: Disturbance): void {
    if (disturbance?.reason !== reason) disturbance = { startT: t, reason };
    if (t - disturbance.startT < MIN_DISTURBANCE_MS) return;
    attempt = null;
    restart = { t, reason };
  }

  function processFrame(
    t: number,
    frame: Frame,
    detections: RawDetection[]
  ): void {
    if (!isContinuous(t, frame)) attempt = null;
    previousFrame = { t, width: frame.width };
    if (isPoorView(measureViewQuality(frame))) {
      recordDisturbance(t, 'covered');
      return;
    }

    const signature = createSceneSignature(
      frame,
      detections.filter(isRoadUser)
    );
    attempt ??= {
      startT: t,
      signature,
      firstThumbnail: createThumbnail(frame),
      middleThumbnail: null,
      detectionCounter: createDetectionCounter(),
    };
    if (
      measureSceneDifference(attempt.signature, signature) >
      MAX_SCENE_DIFFERENCE
    ) {
      recordDisturbance(t, 'moving');
      return;
    }
    disturbance = null;
    cells = advanceAttempt(attempt, t, frame, detections);
  }

  return {
    addFrame(t, frame, detections) {
      if (!cells) processFrame(t, frame, clipDetections(detections));
      if (cells) return { status: 'done', cells };
      return {
        status:
          restart && t - restart.t < RESTART_NOTICE_MS
            ? restart.reason
            : 'scanning',
        progress: attempt
          ? Math.min(1, (t - attempt.startT) / SCAN_DURATION_MS)
          : 0,
      };
    },
  };
}
