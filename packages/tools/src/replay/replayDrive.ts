// Feeds a recorded drive to the drive engine.
import {
  createDriveEngine,
  type DriveOptions,
} from '@gapwise/shared/engine/driveEngine';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import type { Detection, WarningLevel } from '@gapwise/shared/types';
import { FRAME_INTERVAL_MS } from '../media/video';
import type { DriveInput } from './driveInput';

export type ReplaySettings = Pick<DriveOptions, 'sensitivity' | 'warningStyle'>;

export interface ReplayFrame {
  t: number;
  /** The highest level on screen. */
  banner: WarningLevel;
  speedKmh: number | null;
  gapSec: number | null;
  detections: Detection[];
}

export interface ReplayResult {
  /** The `t` of each alert. */
  alerts: number[];
  session: Session;
}

const IDLE_CAMERA = { isInferencePending: false, hasCameraError: false };

export async function replayDrive(
  inputs: AsyncIterable<DriveInput> | Iterable<DriveInput>,
  settings: ReplaySettings,
  onFrame?: (frame: ReplayFrame, input: DriveInput) => void | Promise<void>
): Promise<ReplayResult> {
  const engine = createDriveEngine({
    ...settings,
    id: 'replay',
    startedAtMs: 0,
    mask: null,
  });
  const alerts: number[] = [];
  let endT = 0;

  for await (const input of inputs) {
    const { t, fix, inference } = input;
    endT = Math.max(endT, inference ? t + FRAME_INTERVAL_MS : t);
    if (fix) engine.processFix(t, fix);
    if (!inference) continue;

    const { level, gapSec, detections, shouldAlert } = engine.processInference({
      ...inference,
      t,
    });
    if (shouldAlert) alerts.push(t);
    const { speedKmh } = engine.getStatus(t, IDLE_CAMERA);
    await onFrame?.({ t, banner: level, speedKmh, gapSec, detections }, input);
  }
  // A recording has no date, so the sun's position is unknown.
  return { alerts, session: { ...engine.buildSession(endT), nightSec: null } };
}
