// The horizontal axis of the charts that have one slot for each recent session.
import { formatCount } from '@gapwise/shared/session/format';
import type { LogEntry } from '@gapwise/shared/session/logEntry';
import { formatShortDate } from './dates';

export const CHARTED_SESSION_COUNT = 20;

/** `entries` is newest first and not empty. */
export function getSessionAxisLabels(
  entries: LogEntry[]
): [string, string, string] {
  const count = Math.min(entries.length, CHARTED_SESSION_COUNT);
  const newestDate = formatShortDate(entries[0].startedAt);
  if (count === 1) {
    return ['', newestDate, ''];
  }
  return [
    formatShortDate(entries[count - 1].startedAt),
    `Last ${formatCount(count, 'session')}`,
    newestDate,
  ];
}
