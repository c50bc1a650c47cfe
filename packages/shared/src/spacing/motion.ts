// Measures a track's motion relative to the car from its recent boxes.
import { fitLine, isSignificant } from '../math/estimators';
import type { Footprint } from './footprint';
import type { AngularBox } from './projection';

const WINDOW_MS = 750;
const MIN_SPAN_MS = 400;
/** Kept even when older than the window, for a phone that runs slowly. */
const MIN_SAMPLE_COUNT = 3;
/** A box that changes size by more than this at once shows something else. */
const MAX_SIZE_STEP = 1.6;
/** A vehicle's width confirms its height by growing at this share of the rate. */
const MIN_WIDTH_GROWTH_SHARE = 0.5;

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

/** Relative growth of a box per second, and its standard error. */
interface Growth {
  rate: number;
  error: number;
}

function fitGrowth(timesMs: number[], inverseSizes: number[]): Growth {
  const { value, slopePerSec, slopeError } = fitLine(timesMs, inverseSizes);
  return { rate: -slopePerSec / value, error: Math.abs(slopeError / value) };
}

function measureGrowth(
  { timesMs, inverseHeights, inverseWidths }: MotionHistory,
  footprint: Footprint,
  isVehicle: boolean
): Growth {
  if (footprint.isHeightUnreliable) return fitGrowth(timesMs, inverseWidths);
  // Height is the better measure: width also grows when a vehicle turns.
  const height = fitGrowth(timesMs, inverseHeights);
  if (!isVehicle) return height;

  // Height that outgrows width is partly the box taking in a shadow.
  const width = fitGrowth(timesMs, inverseWidths);
  const differenceError = Math.hypot(height.error, width.error);
  return isSignificant(height.rate - width.rate, differenceError) &&
    width.rate < MIN_WIDTH_GROWTH_SHARE * height.rate
    ? { ...height, rate: (height.rate + width.rate) / 2 }
    : height;
}

/** Returns null until the history is long enough. */
export function measureMotion(
  history: MotionHistory,
  footprint: Footprint,
  isVehicle: boolean
): Motion | null {
  const { timesMs } = history;
  const spanMs = timesMs[timesMs.length - 1] - timesMs[0];
  if (timesMs.length < MIN_SAMPLE_COUNT || spanMs < MIN_SPAN_MS) return null;

  const { depthM, heightM } = footprint;
  const growth = measureGrowth(history, footprint, isVehicle);
  const leftEdge = fitLine(timesMs, history.leftEdges);
  const rightEdge = fitLine(timesMs, history.rightEdges);
  return {
    closingSpeedMps: depthM * growth.rate,
    closingSpeedErrorMps: depthM * growth.error,
    leftEdgeSpeedMps: heightM * leftEdge.slopePerSec,
    rightEdgeSpeedMps: heightM * rightEdge.slopePerSec,
    edgeSpeedErrorMps:
      (heightM * (leftEdge.slopeError + rightEdge.slopeError)) / 2,
  };
}
