// Which overlapping candidates are one road user.
import fc from 'fast-check';
import {
  type RawDetection,
  ROAD_USER_CLASSES,
  type RoadUserClass,
} from '../../src/types';
import { mergeDuplicates } from '../../src/vision/duplicateMerging';

function createCandidate(
  cls: RoadUserClass,
  score: number,
  x: number,
  size = 0.2
): RawDetection {
  return { cls, score, box: { x, y: 0.4, w: size, h: size } };
}

it('merges a car and a truck on one box into the stronger', () => {
  expect(
    mergeDuplicates([
      createCandidate('car', 0.6, 0.4),
      createCandidate('truck', 0.7, 0.41),
    ])
  ).toMatchObject([{ cls: 'truck', score: 0.7 }]);
});

it('averages duplicate boxes by squared score', () => {
  const [{ box }] = mergeDuplicates([
    createCandidate('car', 0.8, 0.4),
    createCandidate('car', 0.4, 0.45),
  ]);
  expect(box.x).toBeCloseTo(0.41, 5);
});

it('keeps a rider apart from their bicycle', () => {
  expect(
    mergeDuplicates([
      createCandidate('person', 0.8, 0.4),
      createCandidate('bicycle', 0.6, 0.4),
    ])
  ).toHaveLength(2);
});

it('drops a weaker part of a vehicle', () => {
  const vehicle = createCandidate('car', 0.8, 0.3, 0.4);
  expect(
    mergeDuplicates([vehicle, createCandidate('car', 0.6, 0.4, 0.1)])
  ).toEqual([vehicle]);
});

it('keeps a child in front of an adult', () => {
  expect(
    mergeDuplicates([
      createCandidate('person', 0.8, 0.3, 0.4),
      createCandidate('person', 0.6, 0.4, 0.2),
    ])
  ).toHaveLength(2);
});

it('weakens a vehicle box around a stronger vehicle', () => {
  const [, enclosing] = mergeDuplicates([
    createCandidate('truck', 0.6, 0.3, 0.4),
    createCandidate('car', 0.8, 0.4, 0.1),
  ]);
  expect(enclosing.score).toBeCloseTo(0.45);
});

it('gives the same result for any order of candidates', () => {
  const fraction = fc.double({ min: 0.05, max: 0.5, noNaN: true });
  const candidateArbitrary = fc
    .tuple(fc.constantFrom(...ROAD_USER_CLASSES), fraction, fraction, fraction)
    .map(values => createCandidate(...values));
  fc.assert(
    fc.property(
      fc.uniqueArray(candidateArbitrary, { selector: ({ score }) => score }),
      candidates => {
        expect(mergeDuplicates([...candidates].reverse())).toEqual(
          mergeDuplicates(candidates)
        );
      }
    ),
    { seed: 1 }
  );
});
