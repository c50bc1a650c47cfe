import { createNightMeter } from '../../src/session/nightTime';
import type { LocationFix } from '../../src/types';

const HOUR_MS = 3_600_000;
const LONDON = { latitude: 51.51, longitude: -0.13, accuracy: 5, speed: 10 };
const SYDNEY = { ...LONDON, latitude: -33.87, longitude: 151.21 };
const TROMSO = { ...LONDON, latitude: 69.65, longitude: 18.96 };

function measureOneHour(startedAt: string, fix: LocationFix, fixTimes = [0]) {
  const meter = createNightMeter(Date.parse(startedAt));
  for (const t of fixTimes) meter.addFix(t, fix);
  return meter.getNightSec(HOUR_MS);
}

test.each([
  ['midday in London', '2025-12-21T12:00Z', LONDON, 0],
  ['the same instant in Sydney', '2025-12-21T12:00Z', SYDNEY, 3600],
  ['the midnight sun', '2025-06-21T22:30Z', TROMSO, 0],
  ['midday in the polar night', '2025-12-21T10:30Z', TROMSO, 3600],
])('measures %s', (_, startedAt, fix, expectedSec) => {
  expect(measureOneHour(startedAt, fix)).toBe(expectedSec);
});

test.each([
  [
    'a fix each second',
    Array.from({ length: 3600 }, (_, second) => second * 1000),
  ],
  ['one fix at the start', [0]],
  ['one fix at the end', [HOUR_MS]],
])("splits a drive at London's 15:53 sunset, given %s", (_, fixTimes) => {
  const nightSec = measureOneHour('2025-12-21T15:30Z', LONDON, fixTimes);
  expect(nightSec).toBeGreaterThan(36 * 60);
  expect(nightSec).toBeLessThan(38 * 60);
});

test('accepts an approximate location', () => {
  expect(
    measureOneHour('2025-12-21T20:00Z', { ...LONDON, accuracy: 3000 })
  ).toBe(3600);
});

test('counts no time twice when fixes are out of order', () => {
  expect(
    measureOneHour('2025-12-21T15:30Z', LONDON, [3_000_000, 60_000, 3_000_000])
  ).toBe(measureOneHour('2025-12-21T15:30Z', LONDON));
});

test('is unknown without a fix', () => {
  expect(measureOneHour('2025-12-21T20:00Z', LONDON, [])).toBeNull();
});

test.each([{ latitude: NaN }, { accuracy: -1 }])(
  'ignores a fix with %p',
  override => {
    expect(
      measureOneHour('2025-12-21T20:00Z', { ...LONDON, ...override })
    ).toBeNull();
  }
);
