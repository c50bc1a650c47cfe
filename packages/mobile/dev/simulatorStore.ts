// State of the simulated phone. The panel writes the inputs and shows the
// outputs; the stand-in services do the reverse.
import { createStore, type StoreApi } from 'zustand';
import type { Orientation } from '@gapwise/shared/types';
import type { LocationPermission } from '../src/services/types';

export interface SimulatorInputs {
  cameraSource: 'street' | 'video' | 'webcam';
  videoFile: File | null;
  speedSource: 'street' | 'fixed' | 'none';
  fixedSpeedKmh: number;
  cameraPermission: 'granted' | 'denied';
  locationPermission: LocationPermission;
  orientation: Orientation;
  appState: 'foreground' | 'background';
  /** Added to the wall clock, to skip time in the background. */
  wallClockOffsetMs: number;
}

/** Ground truth of the practice street at the picture on screen. */
export interface StreetStatus {
  timeSec: number;
  speedMps: number;
  /** Null unless the car ahead is getting nearer. */
  timeToContactSec: number | null;
}

interface SimulatorOutputs {
  beepCount: number;
  vibrationCount: number;
  inferenceCount: number;
  loadingModelCount: number;
  isKeptAwake: boolean;
  cameraError: string | null;
  /** Null while the practice street is not on screen. */
  street: StreetStatus | null;
}

export type SimulatorState = SimulatorInputs & SimulatorOutputs;

declare global {
  interface Window {
    simulatorStore: StoreApi<SimulatorState>;
  }
}

const INITIAL_STATE: SimulatorState = {
  cameraSource: 'street',
  videoFile: null,
  speedSource: 'street',
  fixedSpeedKmh: 50,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  orientation: 'landscape',
  appState: 'foreground',
  wallClockOffsetMs: 0,
  beepCount: 0,
  vibrationCount: 0,
  inferenceCount: 0,
  loadingModelCount: 0,
  isKeptAwake: false,
  cameraError: null,
  street: null,
};

// The page and the iframe each evaluate this module. The page runs first and
// creates the store; the iframe finds it on its parent window.
window.parent.simulatorStore ??= createStore(() => INITIAL_STATE);

export const simulatorStore = window.parent.simulatorStore;

export function addToCounter(
  counter: Extract<keyof SimulatorOutputs, `${string}Count`>,
  amount = 1
): void {
  simulatorStore.setState(state => ({ [counter]: state[counter] + amount }));
}
