// A drive engine with a clock, and builders of detections, for tests.
import {
  createDriveEngine,
  type CameraState,
  type DriveOptions,
  type Inference,
} from '../../src/engine/driveEngine';
import {
  MASK_GRID_HEIGHT,
  MASK_GRID_WIDTH,
  type EnvironmentMask,
} from '../../src/session/maskSchema';
import type { Box, RawDetection, RoadUserClass } from '../../src/types';

export const LANDSCAPE_CAMERA = { aspect: 16 / 9, fovDeg: 67 };
export const PORTRAIT_CAMERA = { aspect: 9 / 16, fovDeg: 41 };
export const DARK_VIEW = { brightness: 1, sharpness: 0 };
export const CLEAR_VIEW = { brightness: 120, sharpness: 0.5 };

export function createDetection(
  cls: RoadUserClass,
  box: Box,
  score = 0.9
): RawDetection {
  return { cls, score, box };
}

export function createRoadUser(
  cls: RoadUserClass,
  h: number,
  centerX = 0.5
): RawDetection {
  const w = cls === 'person' ? h / 4 : h / 2;
  return createDetection(cls, { x: centerX - w / 2, y: 0.35, w, h });
}

export const GREEN_CAR = createRoadUser('car', 0.1);
export const YELLOW_CAR = createRoadUser('car', 0.2);
export const RED_CAR = createRoadUser('car', 0.4);

/** A landscape mask over the lowest quarter of the frame. */
export const BONNET_MASK: EnvironmentMask = {
  id: 'mask',
  createdAt: '2026-05-01T10:00:00.000Z',
  gridW: MASK_GRID_WIDTH,
  gridH: MASK_GRID_HEIGHT,
  cells: Array.from(
    { length: MASK_GRID_WIDTH * MASK_GRID_HEIGHT },
    (_, index) => index >= 18 * MASK_GRID_WIDTH
  ),
  orientation: 'landscape',
};

type RunOptions = Partial<
  Pick<Inference, 'camera' | 'view' | 'displayDelayMs'>
> & {
  intervalMs?: number;
};

export function startTestDrive(options: Partial<DriveOptions> = {}) {
  const engine = createDriveEngine({
    id: 'drive',
    startedAtMs: Date.UTC(2026, 4, 1, 12),
    sensitivity: 'normal',
    warningStyle: 'standard',
    mask: null,
    ...options,
  });
  const alertTimes: number[] = [];
  let t = 0;

  function runInference(
    detections: RawDetection[],
    { intervalMs = 100, camera = LANDSCAPE_CAMERA, ...rest }: RunOptions = {}
  ) {
    t += intervalMs;
    const result = engine.processInference({ t, detections, camera, ...rest });
    if (result.shouldAlert) alertTimes.push(t);
    return result;
  }

  return {
    engine,
    alertTimes,
    runInference,
    /** Runs the same inference `count` times, and returns the last result. */
    repeatInference(
      count: number,
      detections: RawDetection[],
      runOptions?: RunOptions
    ) {
      for (let index = 1; index < count; index++)
        runInference(detections, runOptions);
      return runInference(detections, runOptions);
    },
    /** The speed stays known for 5 s. */
    reportSpeed(speedKmh: number) {
      engine.processFix(t, {
        latitude: 50,
        longitude: 0,
        accuracy: 5,
        speed: speedKmh / 3.6,
      });
    },
    advanceTime(durationMs: number) {
      t += durationMs;
    },
    pause: () => engine.pause(t),
    resume: () => engine.resume(t),
    getStatus: (cameraState: Partial<CameraState> = {}) =>
      engine.getStatus(t, {
        isInferencePending: false,
        hasCameraError: false,
        ...cameraState,
      }),
    buildSession: () => engine.buildSession(t),
  };
}
