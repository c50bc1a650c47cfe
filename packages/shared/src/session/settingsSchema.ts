// The stored shape of the settings. Each field has its own fallback, so an
// invalid value resets only itself.
import * as v from 'valibot';
import { SENSITIVITIES, SPEED_UNITS, WARNING_STYLES } from '../types';

export const MAX_VOLUME = 100;
export const MAX_GOAL_HOURS = 999;

/** For a phone on its side, the name says where its top edge points. */
export const PHONE_MOUNTS = [
  'auto',
  'upright',
  'top-left',
  'top-right',
] as const;
export type PhoneMount = (typeof PHONE_MOUNTS)[number];

const createIntegerSchema = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const goalHours = v.nullable(createIntegerSchema(1, MAX_GOAL_HOURS));

export const settingsSchema = v.object({
  soundOn: v.fallback(v.boolean(), true),
  volume: v.fallback(createIntegerSchema(0, MAX_VOLUME), 80),
  vibrationOn: v.fallback(v.boolean(), true),
  speedUnit: v.fallback(v.picklist(SPEED_UNITS), 'kmh'),
  sensitivity: v.fallback(v.picklist(SENSITIVITIES), 'normal'),
  warningStyle: v.fallback(v.picklist(WARNING_STYLES), 'standard'),
  phoneMount: v.fallback(v.picklist(PHONE_MOUNTS), 'auto'),
  totalGoalHours: v.fallback(goalHours, null),
  nightGoalHours: v.fallback(goalHours, null),
  disclaimerAcceptedAt: v.fallback(
    v.nullable(v.pipe(v.string(), v.isoTimestamp())),
    null
  ),
  disclaimerVersion: v.fallback(
    createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
    0
  ),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});

/** Parses a typed goal. Blank text means no goal. */
export function parseGoalHours(text: string) {
  return v.safeParse(goalHours, text.trim() === '' ? null : Number(text));
}
