// The part of a session that Statistics needs: no events, tips or note.
import * as v from 'valibot';
import { sessionSchema, type Session } from './sessionSchema';

export const logEntrySchema = v.object({
  ...v.pick(sessionSchema, [
    'id',
    'startedAt',
    'durationSec',
    'watchedSec',
    'nightSec',
    'distanceKm',
    'redCount',
    'followingSec',
    'gapUnderTwoSec',
    'tags',
    'learnerName',
  ]).entries,
  /** Reds in the car's path while it moved; null when not recorded. */
  inPathRedCount: v.nullable(sessionSchema.entries.redCount),
});
export type LogEntry = v.InferOutput<typeof logEntrySchema>;

export function createLogEntry(session: Session): LogEntry {
  return v.parse(logEntrySchema, {
    ...session,
    inPathRedCount: session.redBreakdown?.inPath ?? null,
  });
}
