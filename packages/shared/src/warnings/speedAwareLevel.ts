// The speed-aware warning rule: red for what the car is about to reach, and no
// more than yellow for what is only near.
import { isShortGap } from '../spacing/followingGap';
import { hasEnteredLane } from '../spacing/lane';
import type { Spacing } from '../spacing/spacing';
import { STANDSTILL_SPEED_MPS } from '../speed/limits';
import type { WarningLevel } from '../types';
import { isVulnerable } from './classes';
import { isAtLeast } from './tolerance';
import type { Track } from './track';

const RED_TIME_TO_CONTACT_SEC = 2.7;
/** Smoothing takes three inferences to show a level. */
const SMOOTHING_DELAY_SEC = 0.3;
/** Longer than the entry limit, so that noise does not cause a second beep. */
const RED_RELEASE_TIME_TO_CONTACT_SEC = 4;
/** Weak boxes wander in size, so a track made mostly of them has no true growth. */
const MIN_STRONG_SHARE = 0.4;
const MIN_PULLING_AWAY_MPS = 0.3;
/** A box this wide may overflow the frame, so that its growth is never known. */
const FRAME_FILLING_WIDTH = 0.5;

export interface SpeedAwareInput {
  track: Track;
  /** The level that the standard rule gives. */
  proximityLevel: WarningLevel;
  /** The level shown so far. */
  previousLevel: WarningLevel;
  spacing: Spacing;
  speedMps: number | null;
  /** Whether this is the lead vehicle, and its gap has stayed short. */
  hasShortGap: boolean;
}

function isContactImminent({
  track,
  spacing,
  previousLevel,
}: SpeedAwareInput): boolean {
  if (previousLevel !== 'red' && track.strongShare < MIN_STRONG_SHARE)
    return false;
  const limitSec =
    previousLevel === 'red'
      ? RED_RELEASE_TIME_TO_CONTACT_SEC
      : RED_TIME_TO_CONTACT_SEC + SMOOTHING_DELAY_SEC;
  return spacing.isOnCollisionCourse && spacing.timeToContactSec <= limitSec;
}

function isCloseAhead(
  { track, proximityLevel, previousLevel, spacing }: SpeedAwareInput,
  speedMps: number
): boolean {
  if (proximityLevel !== 'red' || !spacing.isInPath) return false;
  if (isVulnerable(track.cls)) return true;

  const { closingSpeedMps, rangeM } = spacing;
  if (!hasEnteredLane(spacing) || !isShortGap(rangeM / speedMps)) return false;
  return closingSpeedMps === null
    ? previousLevel === 'red' || track.box.w >= FRAME_FILLING_WIDTH
    : closingSpeedMps > -MIN_PULLING_AWAY_MPS;
}

export function getSpeedAwareLevel(input: SpeedAwareInput): WarningLevel {
  const { proximityLevel, speedMps, hasShortGap } = input;
  if (speedMps === null) return proximityLevel;
  const isMoving = isAtLeast(speedMps, STANDSTILL_SPEED_MPS);
  if (isMoving && (isContactImminent(input) || isCloseAhead(input, speedMps)))
    return 'red';
  return proximityLevel !== 'green' || hasShortGap ? 'yellow' : 'green';
}
