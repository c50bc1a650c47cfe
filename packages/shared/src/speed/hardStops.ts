// Counts hard stops: braking at about 0.4 g, once for each braking manoeuvre.
import { measureAccelerationMps2, type SpeedSample } from './speedSample';

/** 0.39 g, so that timestamp jitter does not hide a stop at 0.4 g. */
const HARD_DECELERATION_MPS2 = 3.8;
/** The manoeuvre ends when the deceleration falls below this. */
const RELEASED_DECELERATION_MPS2 = 1;
/** A drop next to a rise this steep is a receiver glitch. */
const GLITCH_ACCELERATION_MPS2 = 3.5;
const MIN_SAMPLE_INTERVAL_MS = 750;
const MAX_SAMPLE_INTERVAL_MS = 3500;

export interface HardStopCounter {
  addSample(sample: SpeedSample): void;
  getCount(): number;
}

type Phase = 'steady' | 'spike' | 'brakingStarted' | 'braking';

export function createHardStopCounter(): HardStopCounter {
  let count = 0;
  let phase: Phase = 'steady';
  let previous: SpeedSample | null = null;

  function applyAcceleration(accelerationMps2: number): void {
    const isBraking = phase === 'brakingStarted' || phase === 'braking';
    if (accelerationMps2 >= GLITCH_ACCELERATION_MPS2) {
      if (phase === 'brakingStarted') count--;
      phase = 'spike';
    } else if (isBraking && -accelerationMps2 >= RELEASED_DECELERATION_MPS2) {
      phase = 'braking';
    } else if (
      phase === 'steady' &&
      -accelerationMps2 >= HARD_DECELERATION_MPS2
    ) {
      count++;
      phase = 'brakingStarted';
    } else {
      phase = 'steady';
    }
  }

  return {
    addSample(sample) {
      // Position noise alone changes a derived speed by more than the threshold.
      if (sample.source !== 'reported') return;
      const intervalMs = previous ? sample.t - previous.t : Infinity;
      if (intervalMs < MIN_SAMPLE_INTERVAL_MS) return;
      if (previous && intervalMs <= MAX_SAMPLE_INTERVAL_MS) {
        applyAcceleration(measureAccelerationMps2(previous, sample));
      } else {
        phase = 'steady';
      }
      previous = sample;
    },
    getCount: () => count,
  };
}
