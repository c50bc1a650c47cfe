import fc from 'fast-check';
import { createLogEntry } from '../../src/session/logEntry';
import {
  computeTagTotals,
  computeTotals,
  computeTrend,
} from '../../src/session/practiceLog';
import { createSession } from './createSession';

const createEntry = fields => ({
  ...createLogEntry(createSession()),
  ...fields,
});
const getLatestPoint = entries => computeTrend(entries, 20).at(-1);

test('totals treat unknown night time as none', () => {
  const entries = [
    createEntry({ nightSec: 300 }),
    createEntry({ nightSec: null }),
  ];
  expect(computeTotals(entries)).toEqual({
    durationSec: 2400,
    nightSec: 300,
    distanceKm: 20,
  });
});

test('a drive counts in full for each of its tags', () => {
  const totals = computeTagTotals([
    createEntry({ tags: ['town', 'rain'] }),
    createEntry({ tags: ['rain'] }),
  ]);
  expect(totals.slice(0, 3)).toEqual([
    { tag: 'rain', durationSec: 2400 },
    { tag: 'town', durationSec: 1200 },
    { tag: 'motorway', durationSec: 0 },
  ]);
});

test('the trend counts only reds in the path, over watched time', () => {
  const session = createSession({
    watchedSec: 600,
    redCount: 9,
    redBreakdown: { inPath: 2, roadside: 3, stopped: 4, person: 0 },
  });
  expect(
    getLatestPoint([createLogEntry(session)]).inPathRedsPerTenMinutes
  ).toBe(2);
});

test('the trend has no value for drives that measured nothing', () => {
  expect(getLatestPoint([createEntry({})])).toEqual({
    inPathRedsPerTenMinutes: null,
    goodGapFraction: null,
  });
});

test('splitting a drive in two does not change the trend', () => {
  const drive = fc.record({
    watchedSec: fc.integer({ min: 30, max: 5000 }),
    inPathRedCount: fc.nat(30),
  });
  fc.assert(
    fc.property(drive, drive, (first, second) => {
      const whole = createEntry({
        watchedSec: first.watchedSec + second.watchedSec,
        inPathRedCount: first.inPathRedCount + second.inPathRedCount,
      });
      expect(getLatestPoint([createEntry(first), createEntry(second)])).toEqual(
        getLatestPoint([whole])
      );
    }),
    { seed: 1 }
  );
});
