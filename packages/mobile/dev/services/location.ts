// Location stand-in: a car heading north at the speed that the panel selects.
import { METRES_PER_DEGREE } from '@gapwise/shared/speed/geodesy';
import { KMH_PER_MPS } from '@gapwise/shared/speed/limits';
import type { LocationService } from '../../src/services/types';
import { simulatorStore, type SimulatorState } from '../simulatorStore';
import { clock } from './clock';

const FIX_INTERVAL_SEC = 1;
const ACCURACY_M = 5;
const START_LATITUDE = 40;
/** Matches the time zone, so that night in the app is night at the desk. */
const LONGITUDE = -new Date().getTimezoneOffset() / 4;

function getSpeedMps(state: SimulatorState): number | null {
  switch (state.speedSource) {
    case 'street':
      return state.street?.speedMps ?? null;
    case 'fixed':
      return state.fixedSpeedKmh / KMH_PER_MPS;
    case 'none':
      return null;
  }
}

export const location: LocationService = {
  watch(listener) {
    let latitude = START_LATITUDE;

    return clock.startInterval(() => {
      const state = simulatorStore.getState();
      if (state.locationPermission !== 'granted') {
        listener.onProblem(state.locationPermission);
        return;
      }
      const speed = getSpeedMps(state);
      if (speed === null) return;

      latitude += (speed * FIX_INTERVAL_SEC) / METRES_PER_DEGREE;
      listener.onFix(
        { latitude, longitude: LONGITUDE, accuracy: ACCURACY_M, speed },
        0
      );
    }, FIX_INTERVAL_SEC * 1000);
  },
};
