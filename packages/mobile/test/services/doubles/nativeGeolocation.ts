// The native halves of @react-native-community/geolocation: RNCGeolocation.mm,
// and GeolocationModule.java with Android's permission module.
import type {
  GeolocationConfiguration,
  GeolocationOptions,
} from '@react-native-community/geolocation';
import type { LocationPermission } from '../../../src/services/types';
import { loadReactNative, respondLater, type PlatformName } from './platform';

const DEFAULT_DISTANCE_FILTER_M = 100;
const DENIED_ERROR = { code: 1, PERMISSION_DENIED: 1 };
const UNAVAILABLE_ERROR = { code: 2, PERMISSION_DENIED: 1 };

interface Measurement {
  distanceM?: number;
  accuracy?: number;
  speed?: number;
  timestamp?: number;
}

export function installNativeGeolocation(platform: PlatformName) {
  const { DeviceEventEmitter, NativeModules, PermissionsAndroid } =
    loadReactNative(platform);
  const emit = (event: string, body: object) =>
    respondLater(() => DeviceEventEmitter.emit(event, body));
  let configuration: Partial<GeolocationConfiguration> = {};
  let hasIosLocationManager = false;
  const iosCallbacks: { success(): void; error(error: object): void }[] = [];

  const phone = {
    permission: null as LocationPermission | null,
    dialogAnswer: 'granted' as LocationPermission,
    dialogCount: 0,
    isLocationOn: true,
    /** Null while no watch is registered with the system. */
    watchOptions: null as GeolocationOptions | null,

    changePermission(permission: LocationPermission) {
      phone.permission = permission;
      if (platform === 'android') return;
      const isDenied = permission === 'denied';
      if (isDenied && phone.watchOptions)
        emit('geolocationError', DENIED_ERROR);
      for (const { success, error } of iosCallbacks.splice(0)) {
        respondLater(() => (isDenied ? error(DENIED_ERROR) : success()));
      }
    },

    /** `distanceM` is the distance from the previous measurement. */
    measurePosition({
      distanceM = 10,
      accuracy = 5,
      speed,
      timestamp = Date.now(),
    }: Measurement = {}) {
      if (!phone.watchOptions || phone.permission === 'denied') return;
      const { distanceFilter = DEFAULT_DISTANCE_FILTER_M, enableHighAccuracy } =
        phone.watchOptions;
      if (distanceM < distanceFilter) return;
      if (!enableHighAccuracy) accuracy = 100;
      if (phone.permission === 'approximate') accuracy = 5000;
      speed ??= platform === 'ios' ? -1 : 0;
      emit('geolocationDidChange', {
        coords: { latitude: 51, longitude: -1, accuracy, speed },
        timestamp,
      });
    },

    loseSignal: () => emit('geolocationError', UNAVAILABLE_ERROR),
  };

  function showDialog() {
    phone.dialogCount++;
    phone.changePermission(phone.dialogAnswer);
  }

  // Core Location reports the status when its manager is created, and after
  // that only when the status changes.
  function requestIosAuthorization() {
    if (phone.permission === null) showDialog();
    else if (!hasIosLocationManager) phone.changePermission(phone.permission);
    hasIosLocationManager = true;
  }

  function requestAndroidPermissions() {
    if (phone.permission !== 'granted') showDialog();
  }

  const requestPermission =
    platform === 'ios' ? requestIosAuthorization : requestAndroidPermissions;

  NativeModules.RNCGeolocation = {
    setConfiguration(newConfiguration: GeolocationConfiguration) {
      configuration = newConfiguration;
    },
    requestAuthorization(success: () => void, error: () => void) {
      iosCallbacks.push({ success, error });
      requestPermission();
    },
    startObserving(options: GeolocationOptions) {
      if (!configuration.skipPermissionRequests) requestPermission();
      const hasProvider = phone.isLocationOn && phone.permission === 'granted';
      if (platform === 'ios' || hasProvider) phone.watchOptions = options;
      else emit('geolocationError', UNAVAILABLE_ERROR);
    },
    stopObserving() {
      phone.watchOptions = null;
    },
    addListener() {},
    removeListeners() {},
  };

  Object.assign(PermissionsAndroid, {
    check: async (name: string) =>
      phone.permission === 'granted' ||
      (phone.permission === 'approximate' && name.includes('COARSE')),
    async requestMultiple(names: string[]) {
      // Android 12 and later ignore a request for the fine permission alone.
      if (names.some(name => name.includes('COARSE')))
        requestAndroidPermissions();
    },
  });

  return phone;
}
