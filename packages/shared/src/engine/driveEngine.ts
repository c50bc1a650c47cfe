// The drive engine: inferences and location fixes in; boxes, alerts, the banner
// and the session out. The app and the replay command both run it.
import { selectTips } from '../session/coaching';
import { createEventLog } from '../session/eventLog';
import type { EnvironmentMask } from '../session/maskSchema';
import { createNightMeter } from '../session/nightTime';
import type { Session } from '../session/sessionSchema';
import { createWatchLog } from '../session/watchLog';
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
import { createViewMonitor, type ViewQuality } from '../vision/viewQuality';
import { createAlertGate } from '../warnings/alertGate';
import { selectBanner, type Banner } from '../warnings/banner';
import { filterDetections } from '../warnings/detectionFilter';
import { groupPedestrians } from '../warnings/groups';
import {
  createLevelSmoother,
  type LevelSmoother,
} from '../warnings/levelSmoother';
import {
  getHigherLevel,
  getProximityLevel,
  LEVEL_RANK,
} from '../warnings/proximityLevel';
import { mergeRiders } from '../warnings/riders';
import { SCORE_THRESHOLDS } from '../warnings/sensitivity';
import { createTracker, type Track } from '../warnings/tracker';
import { createPipelineMonitor, STALL_TIMEOUT_MS } from './pipelineMonitor';

export interface DriveOptions {
  id: string;
  startedAtMs: number;
  sensitivity: Sensitivity;
  warningStyle: WarningStyle;
  mask: EnvironmentMask | null;
}

export interface Inference {
  t: number;
  detections: readonly RawDetection[];
  camera: CameraGeometry;
  view?: ViewQuality;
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
  const tracker = createTracker(SCORE_THRESHOLDS[options.sensitivity]);
  const levels = new WeakMap<
    Track,
    { smoother: LevelSmoother; level: WarningLevel }
  >();
  const alertGate = createAlertGate();
  const pipelineMonitor = createPipelineMonitor();
  const viewMonitor = createViewMonitor();
  const speedometer = createSpeedometer();
  const nightMeter = createNightMeter(options.startedAtMs);
  const eventLog = createEventLog();
  const watchLog = createWatchLog(STALL_TIMEOUT_MS);
  let lastResult = EMPTY_RESULT;
  let lastInferenceT = 0;
  let maskUsed = false;

  return {
    processInference({ t, detections, camera, view }) {
      const state = pipelineMonitor.getState(t);
      if (state === 'paused' || !Number.isFinite(t) || t < lastInferenceT) {
        return { ...lastResult, shouldAlert: false };
      }
      if (state === 'stalled') tracker.reset();
      lastInferenceT = t;
      pipelineMonitor.recordInference(t);
      if (view) viewMonitor.update(t, view);

      const orientation = camera.aspect >= 1 ? 'landscape' : 'portrait';
      const mask =
        options.mask?.orientation === orientation ? options.mask : null;
      maskUsed ||= mask !== null;
      const tracks = tracker.update(
        t,
        mergeRiders(filterDetections(detections, mask))
      );

      let hasRedEntry = false;
      const drawn: Detection[] = [];
      for (const track of tracks) {
        const entry = levels.get(track) ?? {
          smoother: createLevelSmoother(),
          level: 'green',
        };
        levels.set(track, entry);
        const { cls, box, score } = track;
        if (track.isDetected) {
          const measuredLevel = getProximityLevel(cls, box);
          if (track.detectionCount === 1 && measuredLevel === 'green')
            eventLog.countGreenTrack();
          const level = entry.smoother.update(measuredLevel);
          if (
            level !== 'green' &&
            LEVEL_RANK[level] > LEVEL_RANK[entry.level]
          ) {
            eventLog.addEvent({
              t,
              level,
              cls,
              speedKmh: speedometer.getSpeedKmh(t),
              position: null,
              rangeM: null,
            });
            hasRedEntry ||= level === 'red';
          }
          entry.level = level;
        }
        if (track.isVisible)
          drawn.push({
            trackId: track.id,
            cls,
            box,
            score,
            level: entry.level,
            groupSize: 1,
          });
      }
      if (viewMonitor.isUnclear()) watchLog.markUnwatched(t);
      else watchLog.markWatched(t, null);

      lastResult = {
        detections: groupPedestrians(drawn),
        level: drawn.map(({ level }) => level).reduce(getHigherLevel, 'green'),
        gapSec: null,
        shouldAlert: hasRedEntry && alertGate.tryAlert(t),
      };
      return lastResult;
    },
    processFix(t, fix) {
      speedometer.addFix(t, fix);
      nightMeter.addFix(t, fix);
    },
    pause(t) {
      pipelineMonitor.pause();
      watchLog.markUnwatched(t);
      tracker.reset();
      viewMonitor.reset();
      lastResult = EMPTY_RESULT;
    },
    resume: pipelineMonitor.resume,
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
      const endT = Math.round(Math.max(t, lastInferenceT));
      const session = {
        id: options.id,
        startedAt: new Date(options.startedAtMs).toISOString(),
        endedAt: new Date(options.startedAtMs + endT).toISOString(),
        durationSec: Math.floor(endT / 1000),
        ...speedometer.getSummary(endT),
        ...eventLog.getSummary(),
        ...watchLog.getSummary(endT),
        nightSec: nightMeter.getNightSec(endT),
        warningStyle: options.warningStyle,
        maskUsed,
        note: '',
        tags: [],
        learnerName: '',
      };
      return { ...session, tips: selectTips(session) };
    },
  };
}
