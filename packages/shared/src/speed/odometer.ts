// Sums the segments between the positions of a moving car.
import { measureSegment, type TimedFix } from './geodesy';
import { DRIFT_ACCURACY_MULTIPLE } from './limits';

/** A larger displacement is travel: a slow queue, or a drive during an outage. */
const MAX_DRIFT_M = 120;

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
}

function advanceState(
  state: OdometerState,
  fix: TimedFix,
  isMoving: boolean
): OdometerState {
  if (!state.anchor) return { ...state, anchor: fix };
  const { distanceM } = measureSegment(state.anchor, fix);
  if (!isMoving && distanceM <= MAX_DRIFT_M) return state;
  // A segment stays open while it is short, so that noise does not accumulate.
  if (distanceM <= DRIFT_ACCURACY_MULTIPLE * fix.accuracy) {
    return { ...state, openDistanceM: distanceM };
  }
  return {
    anchor: fix,
    closedDistanceM: state.closedDistanceM + distanceM,
    openDistanceM: 0,
  };
}

export function createOdometer(): Odometer {
  let state: OdometerState = {
    anchor: null,
    closedDistanceM: 0,
    openDistanceM: 0,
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
        anchor: fix,
        closedDistanceM: getDistanceM() + distanceM,
        openDistanceM: 0,
      };
    },
    getDistanceM,
  };
}
