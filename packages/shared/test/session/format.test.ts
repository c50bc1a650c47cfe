import {
  formatDistance,
  formatDuration,
  formatHours,
  formatTimer,
} from '../../src/session/format';

test.each([
  [0, '0:00'],
  [125.9, '2:05'],
  [3725, '1:02:05'],
])('formatTimer(%d) is %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [125, '2 min 5 s'],
  [3599, '59 min'],
  [3600, '1 h'],
  [3725, '1 h 2 min'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('logged hours are never rounded up', () => {
  expect(formatHours(50 * 3600 - 1)).toBe('49.9 h');
});

test.each([
  [16.09, 'mph', '10.0 mi'],
  [12345.6, 'kmh', '12,346 km'],
])('formatDistance(%d, %s) is %s', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});
