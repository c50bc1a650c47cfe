// Counts a drive's warning events, and stores the first MAX_STORED_EVENTS.
import { roundToTenth } from '../math/estimators';
import { STANDSTILL_SPEED_KMH } from '../speed/limits';
import { isAtLeast } from '../warnings/tolerance';
import {
  MAX_STORED_EVENTS,
  type Session,
  type WarningEvent,
} from './sessionSchema';

type EventSummary = Pick<
  Session,
  'greenCount' | 'yellowCount' | 'redCount' | 'events' | 'redBreakdown'
>;

export interface EventLog {
  /** Counts a new track whose first box was green-sized. */
  countGreenTrack(): void;
  addEvent(event: WarningEvent): void;
  getSummary(): EventSummary;
}

function getRedCause({ speedKmh, position }: WarningEvent) {
  if (speedKmh !== null && !isAtLeast(speedKmh, STANDSTILL_SPEED_KMH))
    return 'stopped';
  return position === 'ahead' ? 'inPath' : 'roadside';
}

function roundEvent(event: WarningEvent): WarningEvent {
  const { t, speedKmh, rangeM } = event;
  return {
    ...event,
    t: Math.round(t),
    speedKmh: speedKmh === null ? null : roundToTenth(speedKmh),
    rangeM: rangeM === null ? null : roundToTenth(rangeM),
  };
}

export function createEventLog(): EventLog {
  const events: WarningEvent[] = [];
  const counts = { green: 0, yellow: 0, red: 0 };
  const redBreakdown = { inPath: 0, roadside: 0, stopped: 0, person: 0 };

  return {
    countGreenTrack() {
      counts.green++;
    },
    addEvent(event) {
      counts[event.level]++;
      if (event.level === 'red') {
        redBreakdown[getRedCause(event)]++;
        if (event.cls === 'person') redBreakdown.person++;
      }
      if (events.length < MAX_STORED_EVENTS) events.push(roundEvent(event));
    },
    getSummary: () => ({
      greenCount: counts.green,
      yellowCount: counts.yellow,
      redCount: counts.red,
      events: [...events],
      redBreakdown: { ...redBreakdown },
    }),
  };
}
