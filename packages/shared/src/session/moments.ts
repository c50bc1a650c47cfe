// Picks the moments of a drive that mattered most, and puts events into words.
import type { RoadUserClass, SpeedUnit } from '../types';
import { formatSpeed, formatTimer } from './format';
import type { WarningEvent } from './sessionSchema';

export interface Moment {
  /** The most severe event of its burst. */
  event: WarningEvent;
  eventCount: number;
}

const MAX_MOMENT_COUNT = 3;
const MAX_BURST_GAP_MS = 5000;
/** Keeps a whole busy street from counting as one burst. */
const MAX_BURST_DURATION_MS = 60_000;

const LEVEL_WEIGHTS = { yellow: 1, red: 2 };
const IN_PATH_WEIGHT = 4;
const ASSUMED_RANGE_M = { yellow: 12, red: 6 };
const MIN_RANGE_M = 2;
/** Added to the speed, so that closeness still ranks events at a standstill. */
const BASE_SPEED_KMH = 1;

export const ROAD_USER_LABELS: Record<RoadUserClass, string> = {
  person: 'Pedestrian',
  bicycle: 'Cyclist',
  motorcycle: 'Motorcycle',
  car: 'Car',
  bus: 'Bus',
  truck: 'Truck',
};

const POSITION_LABELS = {
  ahead: 'ahead',
  left: 'on the left',
  right: 'on the right',
};

function scoreSeverity({
  level,
  position,
  rangeM,
  speedKmh,
}: WarningEvent): number {
  const range = Math.max(MIN_RANGE_M, rangeM ?? ASSUMED_RANGE_M[level]);
  const weight =
    LEVEL_WEIGHTS[level] * (position === 'ahead' ? IN_PATH_WEIGHT : 1);
  return (weight * ((speedKmh ?? 0) + BASE_SPEED_KMH)) / range;
}

function compareSeverity(first: WarningEvent, second: WarningEvent): number {
  return scoreSeverity(second) - scoreSeverity(first);
}

function splitIntoBursts(events: WarningEvent[]): WarningEvent[][] {
  const bursts: WarningEvent[][] = [];
  let burst: WarningEvent[] = [];
  for (const event of events) {
    const continuesBurst =
      burst.length > 0 &&
      event.t - burst[burst.length - 1].t <= MAX_BURST_GAP_MS &&
      event.t - burst[0].t <= MAX_BURST_DURATION_MS;
    if (!continuesBurst) {
      burst = [];
      bursts.push(burst);
    }
    burst.push(event);
  }
  return bursts;
}

/** Takes events in time order, and returns up to three moments in time order. */
export function selectMoments(events: WarningEvent[]): Moment[] {
  return splitIntoBursts(events)
    .map(burst => ({
      event: burst.sort(compareSeverity)[0],
      eventCount: burst.length,
    }))
    .sort((first, second) => compareSeverity(first.event, second.event))
    .slice(0, MAX_MOMENT_COUNT)
    .sort((first, second) => first.event.t - second.event.t);
}

/** Formats as "Pedestrian ahead". */
export function describeRoadUser({ cls, position }: WarningEvent): string {
  const label = ROAD_USER_LABELS[cls as RoadUserClass] ?? 'Road user';
  return position ? `${label} ${POSITION_LABELS[position]}` : label;
}

/** Formats as "12:40, pedestrian ahead, 32 km/h". */
export function describeEvent(event: WarningEvent, unit: SpeedUnit): string {
  const text = `${formatTimer(event.t / 1000)}, ${describeRoadUser(event).toLowerCase()}`;
  return event.speedKmh === null
    ? text
    : `${text}, ${formatSpeed(event.speedKmh, unit)}`;
}
