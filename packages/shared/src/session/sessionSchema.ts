// The stored shape of a session. Fields with a default are optional in storage,
// so a session that lacks them still opens; null means "not measured".
import * as v from 'valibot';
import { WARNING_STYLES } from '../types';

export const MAX_STORED_EVENTS = 2000;
export const MAX_NOTE_LENGTH = 500;
export const MIN_SAVED_DURATION_SEC = 30;

export const CONDITION_TAGS = [
  'town',
  'motorway',
  'rural',
  'rain',
  'traffic',
  'parking',
] as const;
export type ConditionTag = (typeof CONDITION_TAGS)[number];

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const warningEventSchema = v.object({
  /** Milliseconds from the start of the drive. */
  t: count,
  level: v.picklist(['yellow', 'red']),
  cls: v.string(),
  speedKmh: v.nullable(amount),
  /** 'ahead' means in or entering the car's path. */
  position: v.nullish(v.picklist(['ahead', 'left', 'right']), null),
  /** Estimated distance from the bumper. */
  rangeM: v.nullish(amount, null),
});
export type WarningEvent = v.InferOutput<typeof warningEventSchema>;

export const sessionSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  startedAt: timestamp,
  endedAt: timestamp,
  durationSec: count,
  distanceKm: amount,
  maxSpeedKmh: v.nullable(amount),
  avgSpeedKmh: v.nullable(amount),
  greenCount: count,
  yellowCount: count,
  redCount: count,
  events: v.array(warningEventSchema),
  tips: v.array(v.string()),
  note: v.string(),
  maskUsed: v.boolean(),

  warningStyle: v.optional(v.picklist(WARNING_STYLES), 'standard'),
  /** Time with inferences running on a clear view. */
  watchedSec: v.nullish(count, null),
  unwatchedSpans: v.optional(
    v.array(v.object({ startMs: count, endMs: count })),
    () => []
  ),
  /**
   * Red events by cause, including those past MAX_STORED_EVENTS. `inPath`,
   * `roadside` and `stopped` add up to `redCount`; `person` overlaps them.
   */
  redBreakdown: v.nullish(
    v.object({ inPath: count, roadside: count, stopped: count, person: count }),
    null
  ),
  /** Time with a measured following gap, and the parts under 2 s and 1 s. */
  followingSec: v.optional(amount, 0),
  gapUnderTwoSec: v.optional(amount, 0),
  gapUnderOneSec: v.optional(amount, 0),
  hardStopCount: v.optional(count, 0),
  /** Mean speed in consecutive intervals from the start; null with no fix. */
  speedTrace: v.nullish(
    v.object({ intervalSec: amount, speedsKmh: v.array(v.nullable(amount)) }),
    null
  ),
  /** Time driven at night, from the sun's position or the user's correction. */
  nightSec: v.nullish(count, null),
  tags: v.optional(v.array(v.picklist(CONDITION_TAGS)), () => []),
  learnerName: v.optional(v.string(), ''),
});
export type Session = v.InferOutput<typeof sessionSchema>;
