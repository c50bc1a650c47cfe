// What happens on the practice street, as a function of time. One loop is one
// block long, so it ends at a junction identical to the first.
import type { Staging } from './layout';
import { getMotion, type SpeedProfile } from './speedProfile';

export const LOOP_DURATION_SEC = 33;
/** Both cars are stationary at this time, `stoppedRangeM` apart. */
const QUEUE_TIME_SEC = 25;
const CAMERA_TO_BUMPER_M = 1.7;

const OWN_PROFILE: SpeedProfile = [
  [0, 0], // Wait while the pedestrians cross. The scan runs here.
  [8, 0],
  [12.5, 11], // Catch up with the car ahead.
  [13.75, 11],
  [15, 9], // Follow it at about two seconds.
  [20.3, 9],
  [23.7, 0], // Brake late and stop close behind it.
  [27.5, 0],
  [30, 3], // Roll up to the junction as the signal turns red.
  [LOOP_DURATION_SEC, 0],
];

/** Covers the same distance as OWN_PROFILE, so that the loop is seamless. */
const LEAD_PROFILE: SpeedProfile = [
  [0, 6],
  [4.5, 0],
  [9.9, 0],
  [13.4, 9],
  [18.6, 9],
  [22.2, 0],
  [26, 0],
  [30, 6],
  [LOOP_DURATION_SEC, 6],
];

export type SignalColor = 'red' | 'amber' | 'green';

const SIGNAL_CHANGES: [timeSec: number, color: SignalColor][] = [
  [0, 'red'],
  [7.6, 'green'],
  [17.5, 'amber'],
  [19.5, 'red'],
  [25.5, 'green'],
  [29.5, 'amber'],
  [31, 'red'],
];

const ONCOMING_SPEED_MPS = 10;
const ONCOMING_PASSING_TIMES_SEC = [12.8, 15.6, 18, 30];

const PEDESTRIAN_COUNT = 4;
const PEDESTRIAN_SPEED_MPS = 1.15;
const GROUP_START_X = 2.8;

export const BLOCK_LENGTH_M = getMotion(
  OWN_PROFILE,
  LOOP_DURATION_SEC
).distanceM;

export interface StreetState {
  timeSec: number;
  cameraZ: number;
  speedMps: number;
  /** From our bumper to the car ahead. */
  gapM: number;
  /** Null unless the car ahead is getting nearer. */
  timeToContactSec: number | null;
  signalColor: SignalColor;
  leadCar: { z: number; isBraking: boolean };
  oncomingCars: { z: number }[];
  pedestrians: { x: number; z: number }[];
}

export function getStreetState(timeSec: number, staging: Staging): StreetState {
  const loopTimeSec = timeSec % LOOP_DURATION_SEC;
  const getCameraZ = (atSec: number) =>
    getMotion(OWN_PROFILE, atSec).distanceM - staging.crossingRangeM;

  const cameraZ = getCameraZ(loopTimeSec);
  const { speedMps } = getMotion(OWN_PROFILE, loopTimeSec);
  const lead = getMotion(LEAD_PROFILE, loopTimeSec);
  const leadStartZ =
    getCameraZ(QUEUE_TIME_SEC) +
    staging.stoppedRangeM -
    getMotion(LEAD_PROFILE, QUEUE_TIME_SEC).distanceM;
  const leadZ = leadStartZ + lead.distanceM;
  const gapM = leadZ - cameraZ - CAMERA_TO_BUMPER_M;
  const closingSpeedMps = speedMps - lead.speedMps;

  return {
    timeSec,
    cameraZ,
    speedMps,
    gapM,
    timeToContactSec: closingSpeedMps > 0 ? gapM / closingSpeedMps : null,
    signalColor: SIGNAL_CHANGES.findLast(
      ([changeSec]) => changeSec <= loopTimeSec
    )![1],
    leadCar: { z: leadZ, isBraking: lead.isBraking },
    oncomingCars: ONCOMING_PASSING_TIMES_SEC.map(passingSec => ({
      z:
        getCameraZ(passingSec) +
        (passingSec - loopTimeSec) * ONCOMING_SPEED_MPS,
    })),
    pedestrians: getPedestrians(loopTimeSec, staging),
  };
}

function getPedestrians(loopTimeSec: number, staging: Staging) {
  // In mid-loop, out of view, the group moves on to the next junction.
  const junctionIndex = Math.round(loopTimeSec / LOOP_DURATION_SEC);
  const walkingSec = loopTimeSec - junctionIndex * LOOP_DURATION_SEC;
  const groupX = GROUP_START_X - walkingSec * PEDESTRIAN_SPEED_MPS;

  return Array.from({ length: PEDESTRIAN_COUNT }, (_, index) => ({
    x:
      groupX +
      (index - (PEDESTRIAN_COUNT - 1) / 2) * staging.pedestrianSpacingM,
    z: junctionIndex * BLOCK_LENGTH_M,
  }));
}
