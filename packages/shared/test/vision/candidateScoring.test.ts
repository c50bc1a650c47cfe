// Which raw model scores become detections strong enough to start a track.
import fc from 'fast-check';
import { type Box, ROAD_USER_CLASSES } from '../../src/types';
import { scoreCandidates } from '../../src/vision/candidateScoring';
import { SCORE_THRESHOLDS } from '../../src/warnings/sensitivity';
import { createCandidateRow, type RawScores } from './candidateRow';

const CLOSE_AHEAD = { x: 0.375, y: 0.25, w: 0.25, h: 0.5 };
const TALL_AT_ROADSIDE = { x: 0, y: 0.4, w: 0.25, h: 0.5 };
const SPLIT_SCORES = { car: 0.27, bus: 0.17, truck: 0.48, other: 0.12 };

function getStrength(box: Box, scores: RawScores) {
  const [candidate] = scoreCandidates(createCandidateRow(box, scores));
  if (!candidate) return 'none';
  return candidate.score >= SCORE_THRESHOLDS.normal ? 'strong' : 'weak';
}

it.each(ROAD_USER_CLASSES)('decodes a %s', cls => {
  expect(
    scoreCandidates(createCandidateRow(CLOSE_AHEAD, { [cls]: 0.8 }))
  ).toMatchObject([{ cls, box: CLOSE_AHEAD }]);
});

it('pools the split scores of a vehicle ahead', () => {
  expect(getStrength(CLOSE_AHEAD, { car: 0.3, bus: 0.15, truck: 0.3 })).toBe(
    'strong'
  );
});

it('doubts at the roadside the scores that it trusts ahead', () => {
  expect(
    [CLOSE_AHEAD, TALL_AT_ROADSIDE].map(box => getStrength(box, SPLIT_SCORES))
  ).toEqual(['strong', 'weak']);
});

it('keeps a confident truck at the roadside', () => {
  expect(getStrength(TALL_AT_ROADSIDE, { truck: 0.7, other: 0.05 })).toBe(
    'strong'
  );
});

it('weakens a vehicle that also scores as another class', () => {
  expect(
    [0, 0.3].map(other => getStrength(CLOSE_AHEAD, { bus: 0.5, other }))
  ).toEqual(['strong', 'weak']);
});

it.each([
  ['dashboard', { x: 0, y: 0.4, w: 1, h: 0.6 }],
  ['empty road', { x: 0.2, y: 0.62, w: 0.5, h: 0.37 }],
])('weakens a car box that is shaped like the %s', (_, box) => {
  expect(getStrength(box, { car: 0.6 })).toBe('weak');
});

it('keeps a close car whose roof is above the middle of the frame', () => {
  expect(getStrength({ x: 0.2, y: 0.4, w: 0.6, h: 0.6 }, { car: 0.5 })).toBe(
    'strong'
  );
});

it('keeps a confident car that fills the width of the frame', () => {
  expect(getStrength({ x: 0, y: 0.4, w: 1, h: 0.6 }, { car: 0.7 })).toBe(
    'strong'
  );
});

it('weakens a person box that hangs from a top corner', () => {
  expect(getStrength({ x: 0.78, y: 0, w: 0.22, h: 0.9 }, { person: 0.6 })).toBe(
    'weak'
  );
});

it('keeps a person ahead whose head is above the frame', () => {
  expect(getStrength({ x: 0.4, y: 0, w: 0.22, h: 0.9 }, { person: 0.6 })).toBe(
    'strong'
  );
});

it('keeps a very weak person only when close', () => {
  expect(
    [0.4, 0.1].map(h => getStrength({ ...CLOSE_AHEAD, h }, { person: 0.18 }))
  ).toEqual(['weak', 'none']);
});

it('keeps every score between 0 and 1', () => {
  const score = fc.float({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({
        person: score,
        car: score,
        bus: score,
        truck: score,
        other: score,
      }),
      scores => {
        const [candidate] = scoreCandidates(
          createCandidateRow(CLOSE_AHEAD, { ...scores, bicycle: 0.3 })
        );
        expect(candidate.score).toBeGreaterThan(0);
        expect(candidate.score).toBeLessThanOrEqual(1);
      }
    ),
    { seed: 1 }
  );
});
