// Measures a track's motion relative to the car from its recent boxes.
import { fitLine } from './estimators';
import type { Footprint } from './footprint';
import type { AngularBox } from './projection';

const WINDOW_MS = 750;
const MIN_SPAN_MS = 400;
/** Kept even when older than the window, for a phone that runs slowly. */
const MIN_SAMPLE_COUNT = 3;
/** A box that changes size by more than this at once shows something else. */
const MAX_SIZE_STEP = 1.6;

/** Parallel arrays, oldest sample first. */
export interface MotionHistory {
  timesMs: number[];
  /** Proportional to depth, so linear in time at a constant closing speed. */
  inverseHeights: number[];
  inverseWidths: number[];
  /** In units of the true height, so that a revised height is not movement. */
  leftEdges: number[];
  rightEdges: number[];
}

/** Errors are standard errors. */
export interface Motion {
  /** Positive when the range shrinks. */
  closingSpeedMps: number;
  closingSpeedErrorMps: number;
  /** Positive to the right. */
  leftEdgeSpeedMps: number;
  rightEdgeSpeedMps: number;
  edgeSpeedErrorMps: number;
}

export function createMotionHistory(): MotionHistory {
  return {
    timesMs: [],
    inverseHeights: [],
    inverseWidths: [],
    leftEdges: [],
    rightEdges: [],
  };
}

function removeOldestSample(history: MotionHistory): void {
  history.timesMs.shift();
  history.inverseHeights.shift();
  history.inverseWidths.shift();
  history.leftEdges.shift();
  history.rightEdges.shift();
}

/** Whether the size of `box` can be compared with the latest sample's. */
function isComparable(
  { inverseHeights }: MotionHistory,
  box: AngularBox
): boolean {
  // A road user that slides into the frame grows without coming nearer.
  if (box.isCutAtSide) return false;
  const sizeStep = box.height * inverseHeights[inverseHeights.length - 1];
  return Math.max(sizeStep, 1 / sizeStep) <= MAX_SIZE_STEP;
}

export function addMotionSample(
  history: MotionHistory,
  t: number,
  box: AngularBox,
  footprint: Footprint
): void {
  const { timesMs } = history;
  if (timesMs.length > 0 && !isComparable(history, box)) {
    while (timesMs.length > 0) removeOldestSample(history);
  }
  timesMs.push(t);
  history.inverseHeights.push(1 / box.height);
  history.inverseWidths.push(1 / footprint.faceWidth);
  history.leftEdges.push(footprint.leftM / footprint.heightM);
  history.rightEdges.push(footprint.rightM / footprint.heightM);
  while (timesMs.length > MIN_SAMPLE_COUNT && t - timesMs[0] > WINDOW_MS) {
    removeOldestSample(history);
  }
}

/** Returns null until the history is long enough. */
export function measureMotion(
  history: MotionHistory,
  footprint: Footprint
): Motion | null {
  const { timesMs } = history;
  const spanMs = timesMs[timesMs.length - 1] - timesMs[0];
  if (timesMs.length < MIN_SAMPLE_COUNT || spanMs < MIN_SPAN_MS) return null;

  const { depthM, heightM, isHeightUnreliable } = footprint;
  // Height is the better measure: width also grows when a vehicle turns.
  const inverseSize = fitLine(
    timesMs,
    isHeightUnreliable ? history.inverseWidths : history.inverseHeights
  );
  if (inverseSize.value <= 0) return null;
  const metresPerUnit = depthM / inverseSize.value;
  const leftEdge = fitLine(timesMs, history.leftEdges);
  const rightEdge = fitLine(timesMs, history.rightEdges);
  return {
    closingSpeedMps: -inverseSize.slopePerSec * metresPerUnit,
    closingSpeedErrorMps: inverseSize.slopeError * metresPerUnit,
    leftEdgeSpeedMps: heightM * leftEdge.slopePerSec,
    rightEdgeSpeedMps: heightM * rightEdge.slopePerSec,
    edgeSpeedErrorMps:
      (heightM * (leftEdge.slopeError + rightEdge.slopeError)) / 2,
  };
}
