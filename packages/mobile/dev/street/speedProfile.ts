// Speed and distance of a vehicle whose speed is linear between keyframes.

export type SpeedProfile = readonly (readonly [
  timeSec: number,
  speedMps: number,
])[];

export interface Motion {
  distanceM: number;
  speedMps: number;
  isBraking: boolean;
}

/** `timeSec` must lie between the profile's first and last keyframes. */
export function getMotion(profile: SpeedProfile, timeSec: number): Motion {
  let distanceM = 0;
  for (let index = 1; index < profile.length; index++) {
    const [startSec, startSpeedMps] = profile[index - 1];
    const [endSec, endSpeedMps] = profile[index];
    const acceleration = (endSpeedMps - startSpeedMps) / (endSec - startSec);
    const elapsedSec = Math.min(timeSec, endSec) - startSec;
    const speedMps = startSpeedMps + acceleration * elapsedSec;
    distanceM += ((startSpeedMps + speedMps) / 2) * elapsedSec;
    if (timeSec <= endSec) {
      return {
        distanceM,
        speedMps,
        isBraking: acceleration < 0 || endSpeedMps === 0,
      };
    }
  }
  throw new RangeError(`timeSec ${timeSec} is after the last keyframe.`);
}
