// A full set of services that a test scripts and inspects.
import type {
  KeyValueStore,
  LocationListener,
  LocationPermission,
  Services,
} from '../../src/services/types';
import { createManualClock } from './manualClock';
import { createRecordingBeepPlayer } from './recordingBeepPlayer';
import { createScriptedCamera, type CameraScript } from './scriptedCamera';
import {
  createScriptedDetector,
  type DetectorScript,
} from './scriptedDetector';

export interface DeviceScript extends CameraScript, DetectorScript {
  hasCameraPermission: boolean;
  locationPermission: LocationPermission;
  isModelLoadFailing: boolean;
  speedKmh: number;
}

const METRES_PER_DEGREE = 111_195;

export function createTestDevice(
  storage: KeyValueStore,
  overrides: Partial<DeviceScript> = {}
) {
  const script: DeviceScript = {
    hasCameraPermission: true,
    locationPermission: 'granted',
    isModelLoadFailing: false,
    speedKmh: 36,
    cameraState: 'clear',
    detections: [],
    inferenceMs: 0,
    isInferenceFailing: false,
    ...overrides,
  };
  const record = {
    beepVolumes: [] as number[],
    vibrationCount: 0,
    inferenceCount: 0,
    permissionRequests: [] as string[],
    systemSettingsCount: 0,
    isKeptAwake: false,
    isWatchingLocation: false,
  };
  const clock = createManualClock();
  const appStateListeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;
  let latitude = 51.5;

  function deliverFix(listener: LocationListener) {
    if (script.locationPermission === 'granted') {
      const speed = script.speedKmh / 3.6;
      latitude += speed / METRES_PER_DEGREE;
      listener.onFix({ latitude, longitude: 0, accuracy: 5, speed }, 0);
    }
  }

  const services: Services = {
    Camera: createScriptedCamera(script, clock),
    async loadDetector() {
      if (script.isModelLoadFailing) {
        throw new Error('Scripted model load failure.');
      }
      return createScriptedDetector(
        script,
        clock,
        () => record.inferenceCount++
      );
    },
    location: {
      watch(listener) {
        record.isWatchingLocation = true;
        const stop = clock.startInterval(() => deliverFix(listener), 1000);
        return () => {
          record.isWatchingLocation = false;
          stop();
        };
      },
    },
    beep: createRecordingBeepPlayer(record.beepVolumes),
    vibration: { vibrate: () => void record.vibrationCount++ },
    permissions: {
      hasCameraPermission: () => script.hasCameraPermission,
      async requestCameraPermission() {
        record.permissionRequests.push('camera');
        return script.hasCameraPermission;
      },
      async requestLocationPermission() {
        record.permissionRequests.push('location');
        return script.locationPermission;
      },
      openSystemSettings: async () => void record.systemSettingsCount++,
    },
    storage,
    keepAwake: {
      activate: () => void (record.isKeptAwake = true),
      deactivate: () => void (record.isKeptAwake = false),
    },
    appState: {
      isForeground: () => isForeground,
      subscribe(listener) {
        appStateListeners.add(listener);
        return () => void appStateListeners.delete(listener);
      },
    },
    clock,
  };

  function setForeground(value: boolean) {
    isForeground = value;
    [...appStateListeners].forEach(listener => listener(value));
  }

  return { services, script, record, clock, setForeground };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
