// Mean speed over time in bounded memory: the interval doubles whenever the
// drive outgrows MAX_TRACE_POINTS.
import type { Session } from '../session/sessionSchema';

export const MAX_TRACE_POINTS = 240;
const INITIAL_INTERVAL_MS = 2000;

export interface SpeedTraceRecorder {
  addSpeed(t: number, speedKmh: number): void;
  /** Null when no speed was added. Does not change the recorder. */
  getTrace(endT: number): Session['speedTrace'];
}

interface Buckets {
  intervalMs: number;
  sumsKmh: number[];
  counts: number[];
}

function mergePairs(values: number[]): number[] {
  return values.map(
    (_, index) => (values[2 * index] ?? 0) + (values[2 * index + 1] ?? 0)
  );
}

/** Returns buckets whose range includes `t`. */
function widenBuckets(buckets: Buckets, t: number): Buckets {
  let { intervalMs, sumsKmh, counts } = buckets;
  while (t >= intervalMs * MAX_TRACE_POINTS) {
    intervalMs *= 2;
    sumsKmh = mergePairs(sumsKmh);
    counts = mergePairs(counts);
  }
  return { intervalMs, sumsKmh, counts };
}

export function createSpeedTraceRecorder(): SpeedTraceRecorder {
  let buckets: Buckets = {
    intervalMs: INITIAL_INTERVAL_MS,
    sumsKmh: new Array<number>(MAX_TRACE_POINTS).fill(0),
    counts: new Array<number>(MAX_TRACE_POINTS).fill(0),
  };

  return {
    addSpeed(t, speedKmh) {
      buckets = widenBuckets(buckets, t);
      const index = Math.floor(t / buckets.intervalMs);
      buckets.sumsKmh[index] += speedKmh;
      buckets.counts[index]++;
    },
    getTrace(endT) {
      const isEmpty = buckets.counts.every(count => count === 0);
      if (isEmpty || !Number.isFinite(endT)) return null;
      const { intervalMs, sumsKmh, counts } = widenBuckets(buckets, endT);
      const pointCount = Math.max(1, Math.ceil(endT / intervalMs));
      return {
        intervalSec: intervalMs / 1000,
        speedsKmh: counts
          .slice(0, pointCount)
          .map((count, index) =>
            count > 0 ? Math.round((10 * sumsKmh[index]) / count) / 10 : null
          ),
      };
    },
  };
}
