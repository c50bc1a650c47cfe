// Dimensions of the practice street, in metres. x runs to the right of our
// lane's centre, y up, and z along the road from the pedestrian crossing.
import type { Orientation } from '@gapwise/shared/types';

export type Interval = readonly [start: number, end: number];

export const LANE_HALF_WIDTH_M = 1.7;
export const MEDIAN_X: Interval = [-3.3, -2];
export const ONCOMING_LANE_X = -5.1;
export const KERB_X = { left: -7, right: 3.3 };
export const FACADE_X = { left: -10, right: 7.2 };
export type Side = keyof typeof KERB_X;
export const SIDES: Side[] = ['left', 'right'];

export const CROSSING_Z: Interval = [-1.7, 1.7];
export const SIDE_STREET_Z: Interval = [-10.5, -2];
/** The car ahead waits at this second signal while we wait at the junction. */
export const SECOND_SIGNAL_Z = 33;

/** How far a shadow falls along x and z for each metre of height. */
export const SHADOW_SLOPE = { x: 0.66, z: 0.5 };

export interface Staging {
  /** Camera to pedestrians: near enough for yellow, too far for red. */
  crossingRangeM: number;
  /** Wide enough to detect each pedestrian, narrow enough to group them. */
  pedestrianSpacingM: number;
  /** Camera to the car ahead once both have stopped: near enough for red. */
  stoppedRangeM: number;
}

/**
 * Warning levels depend on the share of the picture's height, which is about
 * half as large in portrait, so the portrait drive stops nearer to everything.
 */
export const STAGING: Record<Orientation, Staging> = {
  landscape: {
    crossingRangeM: 16.8,
    pedestrianSpacingM: 1.15,
    stoppedRangeM: 4.7,
  },
  portrait: {
    crossingRangeM: 10.4,
    pedestrianSpacingM: 0.7,
    stoppedRangeM: 3.05,
  },
};
