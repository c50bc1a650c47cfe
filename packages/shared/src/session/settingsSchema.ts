// The stored shape of the settings. Each field has its own fallback, so an
// invalid value resets only itself.
import * as v from 'valibot';
import { SENSITIVITIES, SPEED_UNITS, WARNING_STYLES } from '../types';

export const MAX_VOLUME = 100;
export const MAX_GOAL_HOURS = 999;

const createIntegerSchema = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const goalHours = v.fallback(
  v.nullable(createIntegerSchema(1, MAX_GOAL_HOURS)),
  null
);

export const settingsSchema = v.object({
  soundOn: v.fallback(v.boolean(), true),
  volume: v.fallback(createIntegerSchema(0, MAX_VOLUME), 80),
  vibrationOn: v.fallback(v.boolean(), true),
  speedUnit: v.fallback(v.picklist(SPEED_UNITS), 'kmh'),
  sensitivity: v.fallback(v.picklist(SENSITIVITIES), 'normal'),
  warningStyle: v.fallback(v.picklist(WARNING_STYLES), 'standard'),
  totalGoalHours: goalHours,
  nightGoalHours: goalHours,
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
