// The live state of the drive in progress. Components select single fields, so
// an inference re-renders only what it changed.
import { createStore } from 'zustand';
import type { DriveStatus } from '@gapwise/shared/engine/driveEngine';
import { selectBanner } from '@gapwise/shared/warnings/banner';
import type { LocationProblem } from '../services/types';

export interface DriveState extends DriveStatus {
  elapsedSec: number;
  locationProblem: LocationProblem | null;
  hasCheckpointFailed: boolean;
}

export function createDriveStore() {
  return createStore<DriveState>(() => ({
    banner: selectBanner({
      level: 'green',
      pipelineState: 'starting',
      isInferencePending: false,
      hasCameraError: false,
      isViewUnclear: false,
    }),
    detections: [],
    speedKmh: null,
    gapSec: null,
    elapsedSec: 0,
    locationProblem: null,
    hasCheckpointFailed: false,
  }));
}
