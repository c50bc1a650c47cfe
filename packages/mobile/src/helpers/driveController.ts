// Runs one drive: connects the device services to the drive engine, publishes
// its status to the drive store and checkpoints the session.
import { createDriveEngine } from '@gapwise/shared/engine/driveEngine';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import type { Frame } from '@gapwise/shared/types';
import { measureViewQuality } from '@gapwise/shared/vision/viewQuality';
import type { AppContextValue } from '../context/AppContext';
import type { LocationPermission } from '../services/types';
import { createId } from './createId';
import type { DetectionPipeline } from './detectionPipeline';
import { createDriveTimer } from './driveTimer';
import { playWarning } from './warningOutput';

export type DriveEndReason = 'user' | 'backgroundTimeout';

interface DriveOptions {
  pipeline: DetectionPipeline;
  locationPermission: LocationPermission;
  onEnd(session: Session, reason: DriveEndReason): void;
}

export interface DriveController {
  handleFrame(frame: Frame): Promise<void>;
  handleCameraError(): void;
  /** Releases the devices and calls `onEnd`. */
  endDrive(): void;
  /** Releases the devices, and leaves the drive as a recoverable draft. */
  dispose(): void;
}

const STATUS_INTERVAL_MS = 250;
const CHECKPOINT_INTERVAL_MS = 10_000;
const BACKGROUND_TIMEOUT_MS = 600_000;
/** A result older than this no longer describes the road, and must not alert. */
const MAX_RESULT_AGE_MS = 2000;
/** A box stays until the next result, so on average it is this much older. */
const HALF_FRAME_INTERVAL_MS = 50;

export function startDrive(
  { services, preferenceStore, historyStore, driveStore }: AppContextValue,
  { pipeline, locationPermission, onEnd }: DriveOptions
): DriveController {
  const { appState, beep, clock, keepAwake, location } = services;
  const { settings, mask } = preferenceStore.getState();
  const startedAtMs = clock.getWallTimeMs();
  const timer = createDriveTimer(clock);
  const engine = createDriveEngine({
    id: createId(startedAtMs),
    startedAtMs,
    sensitivity: settings.sensitivity,
    warningStyle: settings.warningStyle,
    mask,
  });
  let state: 'foreground' | 'background' | 'ended' = 'foreground';
  let hasCameraError = false;

  function publishStatus() {
    const t = timer.getElapsedMs();
    driveStore.setState({
      ...engine.getStatus(t, {
        isInferencePending: pipeline.isInferencePending(),
        hasCameraError,
      }),
      elapsedSec: Math.floor(t / 1000),
    });
  }

  function writeCheckpoint(t: number): Session {
    const session = engine.buildSession(t);
    historyStore
      .getState()
      .writeDraft(session)
      .then(
        () => driveStore.setState({ hasCheckpointFailed: false }),
        () => driveStore.setState({ hasCheckpointFailed: true })
      );
    return session;
  }

  /** Starts all that runs only in the foreground, and returns its stop function. */
  function startForegroundTasks() {
    keepAwake.activate();
    const stopFunctions = [
      () => keepAwake.deactivate(),
      clock.startInterval(publishStatus, STATUS_INTERVAL_MS),
      clock.startInterval(
        () => writeCheckpoint(timer.getElapsedMs()),
        CHECKPOINT_INTERVAL_MS
      ),
      location.watch({
        onFix(fix, ageMs) {
          engine.processFix(timer.getElapsedMs() - ageMs, fix);
          driveStore.setState({ locationProblem: null });
        },
        onProblem: locationProblem => driveStore.setState({ locationProblem }),
      }),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  /** Returns null when the drive has already ended. */
  function stopDrive(t: number): Session | null {
    if (state === 'ended') {
      return null;
    }
    if (state === 'foreground') {
      stopForegroundTasks();
    }
    state = 'ended';
    unsubscribeFromAppState();
    return writeCheckpoint(t);
  }

  function endDrive(t: number, reason: DriveEndReason) {
    const session = stopDrive(t);
    if (session) {
      onEnd(session, reason);
    }
  }

  function pauseDrive() {
    state = 'background';
    stopForegroundTasks();
    timer.enterBackground();
    engine.pause(timer.getElapsedMs());
    writeCheckpoint(timer.getElapsedMs());
    publishStatus();
  }

  /** Timers do not run in the background, so the timeout is decided here. */
  function resumeDrive() {
    const overrunMs = timer.leaveBackground() - BACKGROUND_TIMEOUT_MS;
    if (overrunMs >= 0) {
      endDrive(timer.getElapsedMs() - overrunMs, 'backgroundTimeout');
      return;
    }
    state = 'foreground';
    engine.resume(timer.getElapsedMs());
    stopForegroundTasks = startForegroundTasks();
    publishStatus();
  }

  function handleAppState(isForeground: boolean) {
    if (isForeground && state === 'background') {
      resumeDrive();
    } else if (!isForeground && state === 'foreground') {
      pauseDrive();
    }
  }

  async function handleFrame(frame: Frame) {
    if (state !== 'foreground') {
      return;
    }
    hasCameraError = false;
    const t = timer.getElapsedMs();
    const detections = await pipeline.detect(frame);
    const resultAgeMs = timer.getElapsedMs() - t;
    const isCurrent =
      state === 'foreground' && resultAgeMs <= MAX_RESULT_AGE_MS;
    if (detections === null || !isCurrent) {
      return;
    }
    const { shouldAlert } = engine.processInference({
      t,
      detections,
      camera: frame.camera,
      view: measureViewQuality(frame),
      displayDelayMs: resultAgeMs + HALF_FRAME_INTERVAL_MS,
    });
    if (shouldAlert) {
      playWarning(services, settings);
    }
    publishStatus();
  }

  driveStore.setState({
    ...driveStore.getInitialState(),
    locationProblem:
      locationPermission === 'granted' ? null : locationPermission,
  });
  beep.preload();
  let stopForegroundTasks = startForegroundTasks();
  const unsubscribeFromAppState = appState.subscribe(handleAppState);
  handleAppState(appState.isForeground());

  return {
    handleFrame,
    handleCameraError() {
      hasCameraError = true;
      publishStatus();
    },
    endDrive: () => endDrive(timer.getElapsedMs(), 'user'),
    dispose() {
      stopDrive(timer.getElapsedMs());
      driveStore.setState(driveStore.getInitialState());
    },
  };
}
