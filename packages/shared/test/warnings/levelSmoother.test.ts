import type { WarningLevel } from '../../src/types';
import { createLevelSmoother } from '../../src/warnings/levelSmoother';

const LEVELS: Record<string, WarningLevel> = {
  g: 'green',
  y: 'yellow',
  r: 'red',
};

// Each letter is the level of one inference.
it.each([
  ['rises on the third inference', 'yyy', 'ggy'],
  ['rises from green straight to red', 'rrr', 'ggr'],
  ['counts red inferences towards yellow', 'yrrr', 'ggyr'],
  ['restarts a rise after a lower inference', 'yygyyy', 'gggggy'],
  ['falls on the fifth inference', 'rrryyyyy', 'ggrrrrry'],
  ['falls from red straight to green', 'rrrggggg', 'ggrrrrrg'],
  ['falls to each level in its own time', 'rrryyggggg', 'ggrrrrryyg'],
  ['restarts a fall after a higher inference', 'yyyggggyg', 'ggyyyyyyy'],
])('%s', (_, measured, expected) => {
  const smoother = createLevelSmoother();
  const shown = [...measured].map(letter => smoother.update(LEVELS[letter])[0]);
  expect(shown.join('')).toBe(expected);
});
