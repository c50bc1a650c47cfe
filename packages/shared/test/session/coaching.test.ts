import fc from 'fast-check';
import { describeTipEvidence, selectTips } from '../../src/session/coaching';
import { createSession } from './createSession';

const DISTANCE_TIP = 'Increase following distance.';
const PEDESTRIAN_TIP = 'Scan for pedestrians earlier.';
const PRAISE_TIP = 'Good spacing throughout.';
const GAP_TIP = 'Leave two seconds to the vehicle ahead.';

const getTips = fields => selectTips(createSession(fields));
const createReds = (redCount, person = 0) => ({
  redCount,
  redBreakdown: { inPath: redCount, roadside: 0, stopped: 0, person },
});

test('the distance tip needs more than 3 reds per 10 minutes', () => {
  expect(getTips(createReds(6))).not.toContain(DISTANCE_TIP);
  expect(getTips(createReds(7))).toEqual([DISTANCE_TIP]);
});

test('the pedestrian tip needs persons in more than 40% of reds', () => {
  expect(getTips(createReds(5, 2))).not.toContain(PEDESTRIAN_TIP);
  expect(getTips(createReds(5, 3))).toEqual([PEDESTRIAN_TIP]);
});

test('praise needs more than 10 watched minutes', () => {
  expect(getTips({ watchedSec: 600 })).not.toContain(PRAISE_TIP);
  expect(getTips({ watchedSec: 601 })).toEqual([PRAISE_TIP]);
});

test('praise is withheld when over a quarter of following was under two seconds', () => {
  expect(getTips({ followingSec: 400, gapUnderTwoSec: 100 })).toEqual([
    PRAISE_TIP,
  ]);
  expect(getTips({ followingSec: 400, gapUnderTwoSec: 101 })).toEqual([
    GAP_TIP,
  ]);
});

test('the red-warning tips come before the gap and braking tips', () => {
  const tips = getTips({
    ...createReds(10, 10),
    followingSec: 100,
    gapUnderTwoSec: 90,
    hardStopCount: 2,
  });
  expect(tips).toEqual([DISTANCE_TIP, PEDESTRIAN_TIP, GAP_TIP]);
});

test('an unwatched drive gets a tip about the camera', () => {
  expect(getTips({ watchedSec: 0 })).toEqual([
    expect.stringContaining('camera'),
  ]);
});

test('the evidence says when no red was in the path', () => {
  const session = createSession({
    redCount: 8,
    redBreakdown: { inPath: 0, roadside: 3, stopped: 5, person: 0 },
  });
  expect(describeTipEvidence(DISTANCE_TIP, session)).toBe(
    '8 red warnings in 20 min, with none in your path while moving.'
  );
});

test('an unknown stored tip has no evidence', () => {
  expect(describeTipEvidence('Use the mirrors.', createSession())).toBeNull();
});

test('any drive gets one to three tips, each with readable evidence', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.nat(4000),
      fraction,
      fraction,
      fc.nat(12),
      fc.nat(2),
      (
        durationSec,
        watchedFraction,
        shortGapFraction,
        redCount,
        hardStopCount
      ) => {
        const watchedSec = Math.floor(durationSec * watchedFraction);
        const session = createSession({
          durationSec,
          watchedSec,
          redCount,
          hardStopCount,
          followingSec: watchedSec,
          gapUnderTwoSec: watchedSec * shortGapFraction,
        });
        const tips = selectTips(session);
        expect([1, 2, 3]).toContain(tips.length);
        for (const tip of tips) {
          expect(describeTipEvidence(tip, session)).not.toMatch(
            /NaN|Infinity|undefined/
          );
        }
      }
    ),
    { seed: 1 }
  );
});
