// A location fix a second, from @react-native-community/geolocation.
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { getLocationPermission } from './locationPermission';
import type {
  LocationListener,
  LocationProblem,
  LocationService,
  Unsubscribe,
} from './types';

// The defaults are a low-accuracy fix every 100 m. Neither platform's provider
// takes an interval: both deliver one fix a second.
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };
const RESTART_DELAY_MS = 5000;

// iOS blurs approximate fixes by kilometres. A precise watch can start with one
// such fix from a cell tower, so the report waits for a better one.
const APPROXIMATE_ACCURACY_M = 1000;
const APPROXIMATE_REPORT_DELAY_MS = 10_000;

type Timer = ReturnType<typeof setTimeout> | undefined;

// iOS starts a watch with a cached fix. Android delivers only new fixes, with
// satellite time, which a phone's clock can differ from by any amount.
function getFixAgeMs(timestamp: number): number {
  return Platform.OS === 'ios' ? Math.max(0, Date.now() - timestamp) : 0;
}

function watchLocation(listener: LocationListener): Unsubscribe {
  let isStopped = false;
  let watchId: number | undefined;
  let restartTimer: Timer;
  let approximateTimer: Timer;

  function handlePosition({ coords, timestamp }: GeolocationResponse) {
    const { latitude, longitude, accuracy, speed } = coords;
    cancelRestart();
    if (accuracy >= APPROXIMATE_ACCURACY_M) {
      approximateTimer ??= setTimeout(
        () => listener.onProblem('approximate'),
        APPROXIMATE_REPORT_DELAY_MS
      );
      return;
    }
    clearTimeout(approximateTimer);
    approximateTimer = undefined;
    listener.onFix(
      { latitude, longitude, accuracy, speed },
      getFixAgeMs(timestamp)
    );
  }

  // Android registers nothing for a watch that fails to start, so it would stay
  // silent after the user switches location on.
  function scheduleRestart() {
    restartTimer ??= setTimeout(() => {
      stopWatch();
      void startWatch();
    }, RESTART_DELAY_MS);
  }

  function cancelRestart() {
    clearTimeout(restartTimer);
    restartTimer = undefined;
  }

  async function startWatch() {
    const permission = await getLocationPermission();
    if (isStopped) return;
    // Without the permission iOS sends no error, and Android a generic one.
    if (permission !== 'granted') listener.onProblem(permission);
    const problem: LocationProblem =
      permission === 'granted' ? 'unavailable' : permission;

    const handleError = ({ code, PERMISSION_DENIED }: GeolocationError) => {
      scheduleRestart();
      listener.onProblem(code === PERMISSION_DENIED ? 'denied' : problem);
    };
    watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS
    );
  }

  function stopWatch() {
    cancelRestart();
    // The library reuses ids, so a stale one would clear the next drive's watch.
    if (watchId !== undefined) Geolocation.clearWatch(watchId);
    watchId = undefined;
  }

  void startWatch();
  return () => {
    isStopped = true;
    clearTimeout(approximateTimer);
    stopWatch();
  };
}

export const location: LocationService = { watch: watchLocation };
