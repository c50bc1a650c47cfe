// Picks the vehicle that the car is following, and gives a steady gap to it.
import { KMH_PER_MPS } from '../speed/limits';
import { isVulnerable } from '../warnings/classes';
import type { RoadUser } from '../warnings/roadUser';
import { isAtMost } from '../warnings/tolerance';
import { getSmoothingWeight, roundToTenth } from '../math/estimators';
import { hasEnteredLane, isStillInLane } from './lane';
import { PATH_HALF_WIDTH_M } from './path';

export const MIN_GAP_SPEED_MPS = 20 / KMH_PER_MPS;
/** Further away, a box is only a few pixels high. */
const MAX_RANGE_M = 80;
/** Roofs are level with the horizon. A box that starts lower is our bonnet. */
const MAX_ROOF_Y = 0.72;
/** A vehicle must be the lead for this long before its gap is shown. */
const LEAD_CONFIRMATION_MS = 500;
const GAP_SMOOTHING_MS = 400;
/** The shown gap changes only when the smoothed one is this far from it. */
const DISPLAY_HYSTERESIS_SEC = 0.08;
const SHORT_GAP_SEC = 1.5;
const SHORT_GAP_DURATION_MS = 3000;

export interface FollowingGap {
  leadId: number;
  /** Rounded to a tenth. */
  gapSec: number;
  /** Whether the gap has stayed under 1.5 s for 3 s. */
  isPersistentlyShort: boolean;
}

export interface GapMeter {
  /** Returns null when no vehicle is being followed, or when unsure. */
  update(
    t: number,
    roadUsers: readonly RoadUser[],
    speedMps: number | null
  ): FollowingGap | null;
}

interface Lead {
  id: number;
  firstT: number;
  lastT: number;
  smoothedGapSec: number;
  shownGapSec: number;
  /** The latest time at which the gap was not short. */
  lastLongGapT: number;
}

export function isShortGap(gapSec: number): boolean {
  return gapSec < SHORT_GAP_SEC;
}

function canBeLead(
  { track, spacing, visibleBox }: RoadUser,
  lead: Lead | null
): boolean {
  if (!visibleBox || isVulnerable(track.cls)) return false;
  if (spacing.rangeM > MAX_RANGE_M || visibleBox.y > MAX_ROOF_Y) return false;
  const isCurrentLead = track.id === lead?.id;
  if (spacing.direction === 'same') {
    return isCurrentLead ? isStillInLane(spacing) : hasEnteredLane(spacing);
  }
  // A stationary vehicle that the car will not reach is parked, not followed.
  return (
    spacing.direction === 'none' &&
    (spacing.isOnCollisionCourse ||
      (isCurrentLead && Math.abs(spacing.offsetM) < PATH_HALF_WIDTH_M))
  );
}

function updateLead(
  lead: Lead | null,
  t: number,
  id: number,
  gapSec: number
): Lead {
  if (lead?.id !== id) {
    return {
      id,
      firstT: t,
      lastT: t,
      smoothedGapSec: gapSec,
      shownGapSec: roundToTenth(gapSec),
      lastLongGapT: t,
    };
  }
  const weight = getSmoothingWeight(t - lead.lastT, GAP_SMOOTHING_MS);
  const smoothedGapSec =
    lead.smoothedGapSec + weight * (gapSec - lead.smoothedGapSec);
  const hasChanged =
    Math.abs(smoothedGapSec - lead.shownGapSec) > DISPLAY_HYSTERESIS_SEC;
  return {
    ...lead,
    lastT: t,
    smoothedGapSec,
    shownGapSec: hasChanged ? roundToTenth(smoothedGapSec) : lead.shownGapSec,
    lastLongGapT: isShortGap(smoothedGapSec) ? lead.lastLongGapT : t,
  };
}

export function createGapMeter(): GapMeter {
  let lead: Lead | null = null;
  return {
    update(t, roadUsers, speedMps) {
      const [nearest] = roadUsers
        .filter(roadUser => canBeLead(roadUser, lead))
        .sort((a, b) => a.spacing.rangeM - b.spacing.rangeM);
      if (
        !nearest ||
        speedMps === null ||
        isAtMost(speedMps, MIN_GAP_SPEED_MPS)
      ) {
        lead = null;
        return null;
      }
      lead = updateLead(
        lead,
        t,
        nearest.track.id,
        nearest.spacing.rangeM / speedMps
      );
      if (t - lead.firstT < LEAD_CONFIRMATION_MS) return null;
      return {
        leadId: lead.id,
        gapSec: lead.shownGapSec,
        isPersistentlyShort: t - lead.lastLongGapT >= SHORT_GAP_DURATION_MS,
      };
    },
  };
}
