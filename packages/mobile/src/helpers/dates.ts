// Formats dates in the phone's locale and time zone.
import { formatCount } from '@gapwise/shared/session/format';

const DAY_MS = 86_400_000;

/** Builds the Intl formatter on first use: construction is slow on Hermes. */
function createFormatter(options: Intl.DateTimeFormatOptions) {
  let formatter: Intl.DateTimeFormat | undefined;
  return (timestamp: string): string => {
    formatter ??= new Intl.DateTimeFormat(undefined, options);
    return formatter.format(new Date(timestamp));
  };
}

export const formatShortDate = createFormatter({
  day: 'numeric',
  month: 'short',
});
export const formatDate = createFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
export const formatTimeOfDay = createFormatter({
  hour: 'numeric',
  minute: '2-digit',
});

export function formatDateAndTime(timestamp: string): string {
  return `${formatDate(timestamp)} at ${formatTimeOfDay(timestamp)}`;
}

/** Formats as "today", "yesterday" or "3 days ago", by calendar day. */
export function formatDaysAgo(timestamp: string, nowMs: number): string {
  const getMidnightMs = (time: string | number) =>
    new Date(time).setHours(0, 0, 0, 0);
  const dayCount = Math.round(
    (getMidnightMs(nowMs) - getMidnightMs(timestamp)) / DAY_MS
  );
  if (dayCount <= 0) {
    return 'today';
  }
  return dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`;
}
