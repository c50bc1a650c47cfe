// Learns how the phone is mounted from the vehicles that it sees.
import { addToMean, clamp, type RunningMean } from '../math/estimators';

/** A typical windscreen mount. */
export const CAMERA_HEIGHT_M = 1.3;

/** Samples are clipped to this distance from the mean, to limit outliers. */
const MAX_SAMPLE_DEVIATION = 0.05;
/** The heading starts straight ahead, give or take about 4 degrees. */
const INITIAL_HEADING_ERROR = 0.07;
const INITIAL_HEADING_WEIGHT = 15;
const MIN_HORIZON_SAMPLE_COUNT = 10;

/** Both values are tangents in the picture, as in `AngularBox`. */
export interface MountCalibration {
  /** The direction of travel; 0 for a phone that points straight ahead. */
  heading: RunningMean;
  horizon: RunningMean;
}

export function createMountCalibration(): MountCalibration {
  return {
    heading: { value: 0, weight: INITIAL_HEADING_WEIGHT, maxWeight: 1000 },
    horizon: { value: 0, weight: 0, maxWeight: 50 },
  };
}

export function addCalibrationSample(
  mean: RunningMean,
  sample: number,
  sampleWeight = 1
): void {
  const limit = mean.weight === 0 ? Infinity : MAX_SAMPLE_DEVIATION;
  addToMean(
    mean,
    clamp(sample, mean.value - limit, mean.value + limit),
    sampleWeight
  );
}

export function getHeadingError({ heading }: MountCalibration): number {
  return (INITIAL_HEADING_ERROR * INITIAL_HEADING_WEIGHT) / heading.weight;
}

export function getHorizon({ horizon }: MountCalibration): number | null {
  return horizon.weight >= MIN_HORIZON_SAMPLE_COUNT ? horizon.value : null;
}
