// Totals and trends over the saved sessions.
import type { LogEntry } from './logEntry';
import {
  getGoodGapFraction,
  getRatePerTenMinutes,
  getWatchedSec,
} from './sessionMetrics';
import { CONDITION_TAGS, type ConditionTag } from './sessionSchema';

export interface PracticeTotals {
  durationSec: number;
  nightSec: number;
  distanceKm: number;
}

export interface TagTotal {
  tag: ConditionTag;
  durationSec: number;
}

/** A value is null when no drive in the window measured it. */
export interface TrendPoint {
  inPathRedsPerTenMinutes: number | null;
  goodGapFraction: number | null;
}

export const TREND_WINDOW_SIZE = 5;

function sumEntries(
  entries: LogEntry[],
  getValue: (entry: LogEntry) => number | null
): number {
  return entries.reduce((sum, entry) => sum + (getValue(entry) ?? 0), 0);
}

export function computeTotals(entries: LogEntry[]): PracticeTotals {
  return {
    durationSec: sumEntries(entries, entry => entry.durationSec),
    nightSec: sumEntries(entries, entry => entry.nightSec),
    distanceKm: sumEntries(entries, entry => entry.distanceKm),
  };
}

/** Returns every tag, the most practised first. */
export function computeTagTotals(entries: LogEntry[]): TagTotal[] {
  return CONDITION_TAGS.map(tag => ({
    tag,
    durationSec: sumEntries(entries, entry =>
      entry.tags.includes(tag) ? entry.durationSec : 0
    ),
  })).sort((first, second) => second.durationSec - first.durationSec);
}

function poolEntries(entries: LogEntry[]): TrendPoint {
  const measured = entries.filter(entry => entry.inPathRedCount !== null);
  const watchedSec = sumEntries(measured, getWatchedSec);
  const redCount = sumEntries(measured, entry => entry.inPathRedCount);
  return {
    inPathRedsPerTenMinutes:
      watchedSec > 0 ? getRatePerTenMinutes(redCount, watchedSec) : null,
    goodGapFraction: getGoodGapFraction({
      followingSec: sumEntries(entries, entry => entry.followingSec),
      gapUnderTwoSec: sumEntries(entries, entry => entry.gapUnderTwoSec),
    }),
  };
}

/**
 * Takes entries newest first and returns a point for each of the latest
 * `pointCount`, oldest first. A point pools its drive with the four before it
 * by watched time, so a short drive weighs no more than its minutes.
 */
export function computeTrend(
  entries: LogEntry[],
  pointCount: number
): TrendPoint[] {
  return entries
    .slice(0, pointCount)
    .map((_, index) =>
      poolEntries(entries.slice(index, index + TREND_WINDOW_SIZE))
    )
    .reverse();
}
