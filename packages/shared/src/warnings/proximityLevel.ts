// The standard warning rule: a level from the height and position of a box.
import type { Box, RoadUserClass, WarningLevel } from '../types';
import { getCenterX } from './boxGeometry';
import { isVulnerable } from './classes';
import { isAtLeast, isAtMost } from './tolerance';

const CORRIDOR_LEFT = 0.3;
const CORRIDOR_RIGHT = 0.7;
const MIN_HEIGHT_IN_CORRIDOR = { red: 0.35, yellow: 0.18 };
const MIN_HEIGHT_ANYWHERE = { red: 0.5, yellow: 0.3 };
const VULNERABLE_THRESHOLD_FACTOR = 0.6;

export const LEVEL_RANK: Record<WarningLevel, number> = {
  green: 0,
  yellow: 1,
  red: 2,
};

export function getHigherLevel(a: WarningLevel, b: WarningLevel): WarningLevel {
  return LEVEL_RANK[a] >= LEVEL_RANK[b] ? a : b;
}

export function getProximityLevel(cls: RoadUserClass, box: Box): WarningLevel {
  const centerX = getCenterX(box);
  const isInCorridor =
    isAtLeast(centerX, CORRIDOR_LEFT) && isAtMost(centerX, CORRIDOR_RIGHT);
  const minHeight = isInCorridor ? MIN_HEIGHT_IN_CORRIDOR : MIN_HEIGHT_ANYWHERE;
  const factor = isVulnerable(cls) ? VULNERABLE_THRESHOLD_FACTOR : 1;

  if (isAtLeast(box.h, minHeight.red * factor)) return 'red';
  if (isAtLeast(box.h, minHeight.yellow * factor)) return 'yellow';
  return 'green';
}
