// Small numerical estimators for tracking and spacing.

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** The weight of a new sample in an exponential moving average. */
export function getSmoothingWeight(
  elapsedMs: number,
  timeConstantMs: number
): number {
  return elapsedMs / (elapsedMs + timeConstantMs);
}

const MIN_STANDARD_ERRORS = 2.5;

/** Whether `value` is too far above zero to be noise. */
export function isSignificant(value: number, standardError: number): boolean {
  return value > MIN_STANDARD_ERRORS * standardError;
}

export type LookupTable = readonly (readonly [input: number, output: number])[];

/** Linear between the points of `table`, and constant beyond its ends. */
export function interpolate(table: LookupTable, input: number): number {
  const index = table.findIndex(point => point[0] >= input);
  if (index === 0) return table[0][1];
  if (index === -1) return table[table.length - 1][1];
  const lower = table[index - 1];
  const upper = table[index];
  const share = (input - lower[0]) / (upper[0] - lower[0]);
  return lower[1] + share * (upper[1] - lower[1]);
}

/** A weighted mean that forgets old samples once `weight` is `maxWeight`. */
export interface RunningMean {
  value: number;
  weight: number;
  readonly maxWeight: number;
}

export function addToMean(
  mean: RunningMean,
  sample: number,
  sampleWeight = 1
): void {
  mean.weight = Math.min(mean.weight + sampleWeight, mean.maxWeight);
  mean.value += ((sample - mean.value) * sampleWeight) / mean.weight;
}

export interface LineFit {
  /** The fitted value at the last time. */
  value: number;
  slopePerSec: number;
  /** The standard error of `slopePerSec`. */
  slopeError: number;
}

/** Least squares. Needs three samples, at two or more different times. */
export function fitLine(
  timesMs: readonly number[],
  values: readonly number[]
): LineFit {
  const count = timesMs.length;
  const lastTimeMs = timesMs[count - 1];
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let index = 0; index < count; index++) {
    const x = (timesMs[index] - lastTimeMs) / 1000;
    const y = values[index];
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const spreadX = sumXX - (sumX * sumX) / count;
  const spreadY = sumYY - (sumY * sumY) / count;
  const slopePerSec = (sumXY - (sumX * sumY) / count) / spreadX;
  const squaredResiduals = Math.max(0, spreadY - slopePerSec ** 2 * spreadX);
  return {
    value: (sumY - slopePerSec * sumX) / count,
    slopePerSec,
    slopeError: Math.sqrt(squaredResiduals / (count - 2) / spreadX),
  };
}
