// Builds sessions and events for tests.
import * as v from 'valibot';
import {
  sessionSchema,
  type Session,
  type WarningEvent,
} from '../../src/session/sessionSchema';

export function createSession(fields: Partial<Session> = {}): Session {
  return v.parse(sessionSchema, {
    id: 'session-1',
    startedAt: '2027-01-08T12:00:00.000Z',
    endedAt: '2027-01-08T12:20:00.000Z',
    durationSec: 1200,
    distanceKm: 10,
    maxSpeedKmh: 50,
    avgSpeedKmh: 30,
    greenCount: 0,
    yellowCount: 0,
    redCount: 0,
    events: [],
    tips: [],
    note: '',
    maskUsed: false,
    ...fields,
  });
}

export function createEvent(fields: Partial<WarningEvent> = {}): WarningEvent {
  return {
    t: 0,
    level: 'red',
    cls: 'car',
    speedKmh: 30,
    position: 'ahead',
    rangeM: 6,
    ...fields,
  };
}
