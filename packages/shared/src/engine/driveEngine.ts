// The drive engine: inferences and location fixes in; boxes, alerts, the banner
// and the session out. The app and the replay command both run it.
import { selectTips } from '../session/coaching';
import { createEventLog } from '../session/eventLog';
import type { EnvironmentMask } from '../session/maskSchema';
import { createNightMeter } from '../session/nightTime';
import type { Session } from '../session/sessionSchema';
import { createWatchLog } from '../session/watchLog';
import { createGapMeter } from '../spacing/followingGap';
import type { EgoMotion } from '../spacing/path';
import { KMH_PER_MPS } from '../speed/limits';
import { createSpeedometer } from '../speed/speedometer';
import type {
  CameraGeometry,
  Detection,
  LocationFix,
  RawDetection,
  Sensitivity,
  WarningLevel,
  WarningStyle,
} from '../types';
import { getViewOrientation } from '../vision/modelLayout';
import { createViewMonitor, type ViewQuality } from '../vision/viewQuality';
import { createAlertGate } from '../warnings/alertGate';
import { selectBanner, type Banner } from '../warnings/banner';
import { filterDetections } from '../warnings/detectionFilter';
import { groupPedestrians } from '../warnings/groups';
import { getHigherLevel } from '../warnings/proximityLevel';
import { mergeRiders } from '../warnings/riders';
import { getVisibleDetections } from '../warnings/roadUser';
import { SCORE_THRESHOLDS } from '../warnings/sensitivity';
import { compensateDelay } from './delayCompensation';
import { updateLevels } from './levelUpdate';
import { createPipelineMonitor, STALL_TIMEOUT_MS } from './pipelineMonitor';
import { createScene } from './scene';

export interface DriveOptions {
  id: string;
  startedAtMs: number;
  sensitivity: Sensitivity;
  warningStyle: WarningStyle;
  mask: EnvironmentMask | null;
}

export interface Inference {
  /** When the frame arrived. */
  t: number;
  detections: readonly RawDetection[];
  camera: CameraGeometry;
  /** Absent for a trace, which has no pixels; the view then counts as clear. */
  view?: ViewQuality;
  /** How long after `t` the boxes are seen. It moves them, and affects no level. */
  displayDelayMs?: number;
}

export interface InferenceResult {
  detections: Detection[];
  level: WarningLevel;
  gapSec: number | null;
  shouldAlert: boolean;
}

export interface CameraState {
  isInferencePending: boolean;
  hasCameraError: boolean;
}

export interface DriveStatus {
  banner: Banner;
  detections: Detection[];
  speedKmh: number | null;
  gapSec: number | null;
}

/** Every `t` is milliseconds from the start of the drive, pauses included. */
export interface DriveEngine {
  /** Ignores an inference that is out of order or that arrives in a pause. */
  processInference(inference: Inference): InferenceResult;
  processFix(t: number, fix: LocationFix): void;
  pause(t: number): void;
  resume(t: number): void;
  getStatus(t: number, cameraState: CameraState): DriveStatus;
  /** A snapshot of the session up to `t`. It does not end the drive. */
  buildSession(t: number): Session;
}

const EMPTY_RESULT: InferenceResult = {
  detections: [],
  level: 'green',
  gapSec: null,
  shouldAlert: false,
};

export function createDriveEngine(options: DriveOptions): DriveEngine {
  const { warningStyle } = options;
  const scoreThreshold = SCORE_THRESHOLDS[options.sensitivity];
  // A scan that found nothing leaves the bottom strip in force.
  const savedMask = options.mask?.cells.includes(true) ? options.mask : null;
  const scene = createScene(scoreThreshold);
  const gapMeter = createGapMeter();
  const alertGate = createAlertGate();
  const pipelineMonitor = createPipelineMonitor();
  const viewMonitor = createViewMonitor();
  const speedometer = createSpeedometer();
  const nightMeter = createNightMeter(options.startedAtMs);
  const eventLog = createEventLog();
  const watchLog = createWatchLog(STALL_TIMEOUT_MS);
  let lastResult = EMPTY_RESULT;
  // Of the latest inference or resume. An older inference is out of date.
  let latestT = 0;
  let maskUsed = false;

  function getEgoMotion(t: number): EgoMotion {
    const speedKmh = speedometer.getSpeedKmh(t);
    return {
      speedMps: speedKmh === null ? null : speedKmh / KMH_PER_MPS,
      yawRateRadPerSec: speedometer.getYawRateRadPerSec(t) ?? 0,
    };
  }

  function evaluateInference({
    t,
    detections,
    camera,
    displayDelayMs = 0,
  }: Inference): InferenceResult {
    const orientation = getViewOrientation(camera.aspect);
    const mask = savedMask?.orientation === orientation ? savedMask : null;
    maskUsed ||= mask !== null;

    const ego = getEgoMotion(t);
    const usableDetections = mergeRiders(
      filterDetections(detections, mask),
      scoreThreshold
    );
    const roadUsers = scene.update(t, usableDetections, camera, ego);
    const gap = gapMeter.update(t, roadUsers, ego.speedMps);
    const hasRedEntry = updateLevels(
      roadUsers,
      { t, warningStyle, speedMps: ego.speedMps, gap },
      eventLog
    );
    const drawn = groupPedestrians(getVisibleDetections(roadUsers));
    return {
      detections: compensateDelay(drawn, roadUsers, displayDelayMs),
      level: drawn.map(({ level }) => level).reduce(getHigherLevel, 'green'),
      gapSec: gap && !viewMonitor.isUnclear() ? gap.gapSec : null,
      shouldAlert: hasRedEntry && alertGate.tryAlert(t),
    };
  }

  return {
    processInference(inference) {
      const { t, view } = inference;
      const pipelineState = pipelineMonitor.getState(t);
      if (pipelineState === 'paused' || !Number.isFinite(t) || t < latestT) {
        return { ...lastResult, shouldAlert: false };
      }
      if (pipelineState === 'stalled') scene.clear();
      pipelineMonitor.recordInference(t);
      latestT = t;
      if (view) viewMonitor.update(t, view);
      lastResult = evaluateInference(inference);

      if (viewMonitor.isUnclear()) watchLog.markUnwatched(t);
      else watchLog.markWatched(t, lastResult.gapSec);
      return lastResult;
    },
    processFix(t, fix) {
      speedometer.addFix(t, fix);
      nightMeter.addFix(t, fix);
    },
    pause(t) {
      pipelineMonitor.pause();
      watchLog.markUnwatched(t);
      scene.clear();
      viewMonitor.reset();
      lastResult = EMPTY_RESULT;
    },
    resume(t) {
      if (pipelineMonitor.getState(t) !== 'paused') return;
      pipelineMonitor.resume(t);
      latestT = Math.max(latestT, t);
    },
    getStatus(t, cameraState) {
      const pipelineState = pipelineMonitor.getState(t);
      const { detections, level, gapSec } =
        pipelineState === 'stalled' ? EMPTY_RESULT : lastResult;
      return {
        banner: selectBanner({
          ...cameraState,
          level,
          pipelineState,
          isViewUnclear: viewMonitor.isUnclear(),
        }),
        detections,
        speedKmh: speedometer.getSpeedKmh(t),
        gapSec,
      };
    },
    buildSession(t) {
      const endT = Math.round(Math.max(t, latestT));
      const session = {
        id: options.id,
        startedAt: new Date(options.startedAtMs).toISOString(),
        endedAt: new Date(options.startedAtMs + endT).toISOString(),
        durationSec: Math.floor(endT / 1000),
        ...speedometer.getSummary(endT),
        ...eventLog.getSummary(),
        ...watchLog.getSummary(endT),
        nightSec: nightMeter.getNightSec(endT),
        warningStyle,
        maskUsed,
        note: '',
        tags: [],
        learnerName: '',
      };
      return { ...session, tips: selectTips(session) };
    },
  };
}
