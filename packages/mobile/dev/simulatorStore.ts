// State of the simulated phone. The panel writes the inputs and shows the
// outputs; the stand-in services do the reverse.
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Orientation } from '@gapwise/shared/types';
import type { LocationPermission } from '../src/services/types';
import type { StreetState } from './street/script';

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

interface SimulatorOutputs {
  beepCount: number;
  vibrationCount: number;
  inferenceCount: number;
  loadingModelCount: number;
  isKeptAwake: boolean;
  cameraError: string | null;
  /** Ground truth of the practice street, or null while it is not running. */
  street: StreetState | null;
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

export function useSimulator<Value>(
  selector: (state: SimulatorState) => Value
): Value {
  return useStore(simulatorStore, selector);
}

export function addToCounter(
  counter: Extract<keyof SimulatorOutputs, `${string}Count`>,
  amount = 1
): void {
  simulatorStore.setState(state => ({ [counter]: state[counter] + amount }));
}
