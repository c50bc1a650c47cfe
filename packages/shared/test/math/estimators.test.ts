import fc from 'fast-check';
import { addToMean, fitLine, interpolate } from '../../src/math/estimators';

it('interpolates inside a table and is constant beyond it', () => {
  const table = [
    [1, 10],
    [3, 20],
  ] as const;
  expect([0, 1, 2, 3, 4].map(input => interpolate(table, input))).toEqual([
    10, 10, 15, 20, 20,
  ]);
});

it('lets a running mean forget old samples', () => {
  const mean = { value: 100, weight: 5, maxWeight: 5 };
  for (let index = 0; index < 50; index++) addToMean(mean, 1);
  expect(mean.value).toBeCloseTo(1);
});

it('recovers any line from unevenly spaced samples, hours into a drive', () => {
  const coefficient = fc.integer({ min: -50, max: 50 });
  const agesMs = [700, 400, 300, 0];
  fc.assert(
    fc.property(
      coefficient,
      coefficient,
      fc.nat(30_000_000),
      (value, slopePerSec, endT) => {
        const fit = fitLine(
          agesMs.map(ageMs => endT - ageMs),
          agesMs.map(ageMs => value - (slopePerSec * ageMs) / 1000)
        );
        expect(fit.value).toBeCloseTo(value);
        expect(fit.slopePerSec).toBeCloseTo(slopePerSec);
      }
    ),
    { seed: 1 }
  );
});

it('gives the standard error of a slope', () => {
  const { slopeError } = fitLine([0, 1000, 2000], [0, 3, 0]);
  expect(slopeError).toBeCloseTo(Math.sqrt(3));
});
