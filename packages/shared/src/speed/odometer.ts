// Sums the segments between the positions of a moving car.
import { measureSegment, type TimedFix } from './geodesy';
import { DRIFT_ACCURACY_MULTIPLE } from './limits';

/** A larger displacement is travel: a slow queue, or a drive during an outage. */
const MAX_DRIFT_M = 120;

/** The first segment after a stop must be long enough to leave the drift area. */
const DEPARTURE_ACCURACY_MULTIPLE = 4;

export interface Odometer {
  /** Where `isMoving` is false, a displacement up to MAX_DRIFT_M is ignored. */
  addPosition(fix: TimedFix, isMoving: boolean): void;
  /** Reverts the latest `addPosition` call. */
  removeLastPosition(): void;
  /** Continues from `fix`, adding `distanceM` in place of the jump to it. */
  skipTo(fix: TimedFix, distanceM: number): void;
  getDistanceM(): number;
}

interface OdometerState {
  /** Start of the open segment. */
  anchor: TimedFix | null;
  closedDistanceM: number;
  openDistanceM: number;
  hasDeparted: boolean;
}

function advanceState(
  state: OdometerState,
  fix: TimedFix,
  isMoving: boolean
): OdometerState {
  if (!state.anchor) return { ...state, anchor: fix };
  const { distanceM } = measureSegment(state.anchor, fix);
  if (!isMoving && distanceM <= MAX_DRIFT_M) {
    return { ...state, hasDeparted: false };
  }
  // A segment stays open while it is short, so that noise does not accumulate.
  const accuracyMultiple = state.hasDeparted
    ? DRIFT_ACCURACY_MULTIPLE
    : DEPARTURE_ACCURACY_MULTIPLE;
  if (distanceM <= accuracyMultiple * fix.accuracy) {
    return { ...state, openDistanceM: distanceM };
  }
  return {
    anchor: fix,
    closedDistanceM: state.closedDistanceM + distanceM,
    openDistanceM: 0,
    hasDeparted: isMoving,
  };
}

export function createOdometer(): Odometer {
  let state: OdometerState = {
    anchor: null,
    closedDistanceM: 0,
    openDistanceM: 0,
    hasDeparted: false,
  };
  let previousState = state;

  const getDistanceM = () => state.closedDistanceM + state.openDistanceM;

  return {
    addPosition(fix, isMoving) {
      previousState = state;
      state = advanceState(state, fix, isMoving);
    },
    removeLastPosition() {
      state = previousState;
    },
    skipTo(fix, distanceM) {
      state = {
        ...state,
        anchor: fix,
        closedDistanceM: getDistanceM() + distanceM,
        openDistanceM: 0,
      };
    },
    getDistanceM,
  };
}
