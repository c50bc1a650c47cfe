// Accumulates a drive's speed samples into the figures of its summary.
import type { Session } from '../session/sessionSchema';
import { createHardStopCounter } from './hardStops';
import { KMH_PER_MPS } from './limits';
import { isPlausibleChange, type SpeedSample } from './speedSample';
import { createSpeedTraceRecorder } from './speedTrace';

const TRACE_FILL_INTERVAL_MS = 1500;

export type SpeedSummary = Pick<
  Session,
  'distanceKm' | 'maxSpeedKmh' | 'avgSpeedKmh' | 'hardStopCount' | 'speedTrace'
>;

export interface SpeedStatistics {
  /** `previous` is the preceding sample, or null after an outage. */
  addSample(sample: SpeedSample, previous: SpeedSample | null): void;
  /** `distanceM` was covered in `measuredMs`, from the first fix to the last. */
  getSummary(endT: number, distanceM: number, measuredMs: number): SpeedSummary;
}

export function createSpeedStatistics(): SpeedStatistics {
  const hardStops = createHardStopCounter();
  const trace = createSpeedTraceRecorder();
  let maxSpeedKmh: number | null = null;

  return {
    addSample(sample, previous) {
      const speedKmh = sample.speedMps * KMH_PER_MPS;
      const isCorroborated = previous
        ? isPlausibleChange(previous, sample)
        : sample.source === 'reported';
      if (isCorroborated) maxSpeedKmh = Math.max(maxSpeedKmh ?? 0, speedKmh);

      hardStops.addSample(sample);
      trace.addSpeed(sample.t, speedKmh);
      if (!previous) return;
      // A few missed fixes leave no gap in the trace; an outage does.
      for (
        let t = previous.t + TRACE_FILL_INTERVAL_MS;
        t < sample.t;
        t += TRACE_FILL_INTERVAL_MS
      ) {
        trace.addSpeed(t, previous.speedMps * KMH_PER_MPS);
      }
    },
    getSummary(endT, distanceM, measuredMs) {
      const meanSpeedKmh =
        measuredMs > 0
          ? ((distanceM * 1000) / measuredMs) * KMH_PER_MPS
          : Infinity;
      return {
        distanceKm: distanceM / 1000,
        maxSpeedKmh,
        avgSpeedKmh:
          maxSpeedKmh === null ? null : Math.min(meanSpeedKmh, maxSpeedKmh),
        hardStopCount: hardStops.getCount(),
        speedTrace: trace.getTrace(endT),
      };
    },
  };
}
