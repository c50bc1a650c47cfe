// Formats a session's figures as users read them.
import type { SpeedUnit } from '../types';

const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;

export const MISSING_VALUE = '—';
export const SPEED_UNIT_LABELS = { kmh: 'km/h', mph: 'mph' } as const;

/** Converts kilometres or km/h to the system that `unit` belongs to. */
export function convertKilometres(value: number, unit: SpeedUnit): number {
  return unit === 'mph' ? value / KM_PER_MILE : value;
}

export function formatSpeedValue(
  speedKmh: number | null,
  unit: SpeedUnit
): string {
  return speedKmh === null
    ? MISSING_VALUE
    : String(Math.round(convertKilometres(speedKmh, unit)));
}

export function formatSpeed(speedKmh: number | null, unit: SpeedUnit): string {
  return speedKmh === null
    ? MISSING_VALUE
    : `${formatSpeedValue(speedKmh, unit)} ${SPEED_UNIT_LABELS[unit]}`;
}

/** One decimal below 100, and a whole number with separators from there. */
function formatAmount(value: number): string {
  return value < 99.95 ? value.toFixed(1) : formatInteger(Math.round(value));
}

export function formatInteger(value: number): string {
  return value.toLocaleString('en');
}

export function formatDistance(distanceKm: number, unit: SpeedUnit): string {
  const amount = formatAmount(convertKilometres(distanceKm, unit));
  return `${amount} ${unit === 'mph' ? 'mi' : 'km'}`;
}

export function formatRange(rangeM: number, unit: SpeedUnit): string {
  const range = unit === 'mph' ? rangeM / METRES_PER_FOOT : rangeM;
  return `${Math.max(1, Math.round(range))} ${unit === 'mph' ? 'ft' : 'm'}`;
}

function splitDuration(totalSec: number) {
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: Math.floor(totalSec) % 60,
  };
}

/** Formats as "2:05" or "1:02:05". */
export function formatTimer(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  const padDigits = (value: number) => String(value).padStart(2, '0');
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}

/** Formats as "45 s", "2 min 5 s", "12 min" or "1 h 2 min", rounding down. */
export function formatDuration(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return minutes < 10 && seconds > 0
    ? `${minutes} min ${seconds} s`
    : `${minutes} min`;
}

/** Formats as "45 min" or "12.4 h", rounding down so a log never overstates. */
export function formatHours(totalSec: number): string {
  if (totalSec < 3600) {
    return `${Math.floor(totalSec / 60)} min`;
  }
  return `${(Math.floor(totalSec / 360) / 10).toFixed(1)} h`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
