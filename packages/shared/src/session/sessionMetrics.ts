// Figures derived from a session, used by the coaching rules and the log.
import type { Session } from './sessionSchema';

export const TEN_MINUTES_SEC = 600;

/** Less following time than this is too small a sample to report. */
const MIN_REPORTED_FOLLOWING_SEC = 3;

export function getRatePerTenMinutes(
  count: number,
  durationSec: number
): number {
  return durationSec > 0 ? (count * TEN_MINUTES_SEC) / durationSec : 0;
}

/** A session that does not record its watched time counts as fully watched. */
export function getWatchedSec(
  session: Pick<Session, 'watchedSec' | 'durationSec'>
): number {
  return session.watchedSec ?? session.durationSec;
}

/** Fraction of following time with a gap of two seconds or more. */
export function getGoodGapFraction({
  followingSec,
  gapUnderTwoSec,
}: Pick<Session, 'followingSec' | 'gapUnderTwoSec'>): number | null {
  return followingSec >= MIN_REPORTED_FOLLOWING_SEC
    ? 1 - gapUnderTwoSec / followingSec
    : null;
}

export function countPersonReds({
  redBreakdown,
  events,
}: Pick<Session, 'redBreakdown' | 'events'>): number {
  return (
    redBreakdown?.person ??
    events.filter(({ level, cls }) => level === 'red' && cls === 'person')
      .length
  );
}
