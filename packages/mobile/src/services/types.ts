// What App needs from the device. index.js hands in the phone's versions; the
// browser entry and the tests hand in their own.
import type { ComponentType } from 'react';
import type {
  Detector,
  Frame,
  LocationFix,
  Orientation,
} from '@gapwise/shared/types';

export type Unsubscribe = () => void;

export interface CameraProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  /**
   * Receives about 10 frames a second, cropped as the preview is. No frame is
   * delivered while the promise for the previous one is pending.
   */
  onFrame(frame: Frame): Promise<void>;
  /**
   * Reports a failure or an interruption. The camera restarts by itself, and
   * the next `onFrame` call means that it has recovered.
   */
  onError(error: Error): void;
}

/** Why fixes are missing or unusable. The next `onFix` call clears it. */
export type LocationProblem = 'denied' | 'approximate' | 'unavailable';

export interface LocationListener {
  /** `ageMs` is how long before this call the fix was measured. */
  onFix(fix: LocationFix, ageMs: number): void;
  onProblem(problem: LocationProblem): void;
}

export interface LocationService {
  /** Delivers a fix a second. Only one watch may be active at a time. */
  watch(listener: LocationListener): Unsubscribe;
}

export interface BeepPlayer {
  /** Loads the sound, so that `play` starts without delay. Idempotent. */
  preload(): void;
  /** `volume` ranges from 0 to 1. */
  play(volume: number): void;
}

export interface VibrationService {
  vibrate(): void;
}

export type LocationPermission = 'granted' | 'approximate' | 'denied';

export interface PermissionService {
  /** Reads the current state without showing a system dialog. */
  hasCameraPermission(): boolean;
  requestCameraPermission(): Promise<boolean>;
  /** Always settles, however often it is called. */
  requestLocationPermission(): Promise<LocationPermission>;
  openSystemSettings(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface KeepAwakeService {
  activate(): void;
  deactivate(): void;
}

export interface AppStateService {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Epoch time. It jumps when the user or the network sets the clock. */
  getWallTimeMs(): number;
  /** Never jumps, but stops while the device sleeps. */
  getMonotonicTimeMs(): number;
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}

export interface Services {
  /** Fills its parent with the preview and delivers frames. */
  Camera: ComponentType<CameraProps>;
  /** Creates a new detector on each call. Rejects if the model cannot load. */
  loadDetector(orientation: Orientation): Promise<Detector>;
  location: LocationService;
  beep: BeepPlayer;
  vibration: VibrationService;
  permissions: PermissionService;
  storage: KeyValueStore;
  keepAwake: KeepAwakeService;
  appState: AppStateService;
  clock: Clock;
}
