// Smooths one track's level: it rises on the third consecutive inference at or
// above a level, and falls on the fifth below it.
import type { WarningLevel } from '../types';

export const RAISE_INFERENCE_COUNT = 3;
const LOWER_INFERENCE_COUNT = 5;

export interface LevelSmoother {
  /** Takes the level measured in one inference and returns the level to show. */
  update(measuredLevel: WarningLevel): WarningLevel;
}

/** A boolean that changes only after its input has disagreed for long enough. */
function createDebouncer(): (input: boolean) => boolean {
  let output = false;
  let disagreementCount = 0;
  return input => {
    disagreementCount = input === output ? 0 : disagreementCount + 1;
    const requiredCount = input ? RAISE_INFERENCE_COUNT : LOWER_INFERENCE_COUNT;
    if (disagreementCount >= requiredCount) {
      output = input;
      disagreementCount = 0;
    }
    return output;
  };
}

export function createLevelSmoother(): LevelSmoother {
  const debounceRed = createDebouncer();
  const debounceAtLeastYellow = createDebouncer();
  return {
    update(measuredLevel) {
      const isRed = debounceRed(measuredLevel === 'red');
      const isAtLeastYellow = debounceAtLeastYellow(measuredLevel !== 'green');
      if (isRed) return 'red';
      return isAtLeastYellow ? 'yellow' : 'green';
    },
  };
}
