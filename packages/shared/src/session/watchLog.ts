// Records which parts of a drive were watched, and the following gap in them.
import { roundToTenth } from '../math/estimators';
import type { Session } from './sessionSchema';

export const MAX_UNWATCHED_SPANS = 100;

type Span = Session['unwatchedSpans'][number];
type WatchSummary = Pick<
  Session,
  | 'watchedSec'
  | 'unwatchedSpans'
  | 'followingSec'
  | 'gapUnderTwoSec'
  | 'gapUnderOneSec'
>;

export interface WatchLog {
  /** Records an inference on a clear view, and the gap that it showed. */
  markWatched(t: number, gapSec: number | null): void;
  /** Starts an unwatched span at `t`: a pause or an unclear view. */
  markUnwatched(t: number): void;
  getSummary(endT: number): WatchSummary;
}

/** Joins the two spans with the least watched time between them. */
function mergeClosestSpans(spans: readonly Span[]): Span[] {
  const separations = spans
    .slice(1)
    .map((span, index) => span.startMs - spans[index].endMs);
  const index = separations.indexOf(Math.min(...separations));
  return [
    ...spans.slice(0, index),
    { startMs: spans[index].startMs, endMs: spans[index + 1].endMs },
    ...spans.slice(index + 2),
  ];
}

function appendSpan(spans: Span[], startT: number, endT: number): Span[] {
  const span = { startMs: Math.round(startT), endMs: Math.round(endT) };
  if (span.endMs <= span.startMs) return spans;
  const appended = [...spans, span];
  return appended.length > MAX_UNWATCHED_SPANS
    ? mergeClosestSpans(appended)
    : appended;
}

/** Time between inferences counts as watched up to `maxIntervalMs`. */
export function createWatchLog(maxIntervalMs: number): WatchLog {
  let spans: Span[] = [];
  let watchedUntilT = 0;
  let isInterrupted = false;
  let hasInference = false;
  let watchedMs = 0;
  let followingMs = 0;
  let gapUnderTwoMs = 0;
  let gapUnderOneMs = 0;

  const isContinuousUntil = (t: number) =>
    !isInterrupted && t - watchedUntilT <= maxIntervalMs;

  /** The time after the last inference that still counts as watched at `t`. */
  const getTrailingMs = (t: number) =>
    hasInference && isContinuousUntil(t) ? Math.max(0, t - watchedUntilT) : 0;

  function addFollowingTime(durationMs: number, gapSec: number): void {
    followingMs += durationMs;
    if (gapSec < 2) gapUnderTwoMs += durationMs;
    if (gapSec < 1) gapUnderOneMs += durationMs;
  }

  return {
    markWatched(t, gapSec) {
      if (t < watchedUntilT) return;
      if (isContinuousUntil(t)) {
        watchedMs += t - watchedUntilT;
        if (gapSec !== null) addFollowingTime(t - watchedUntilT, gapSec);
      } else {
        spans = appendSpan(spans, watchedUntilT, t);
      }
      watchedUntilT = t;
      isInterrupted = false;
      hasInference = true;
    },
    markUnwatched(t) {
      const trailingMs = getTrailingMs(t);
      watchedMs += trailingMs;
      watchedUntilT += trailingMs;
      isInterrupted = true;
    },
    getSummary(endT) {
      const trailingMs = getTrailingMs(endT);
      return {
        watchedSec: Math.floor(Math.round(watchedMs + trailingMs) / 1000),
        unwatchedSpans: appendSpan(spans, watchedUntilT + trailingMs, endT),
        followingSec: roundToTenth(followingMs / 1000),
        gapUnderTwoSec: roundToTenth(gapUnderTwoMs / 1000),
        gapUnderOneSec: roundToTenth(gapUnderOneMs / 1000),
      };
    },
  };
}
