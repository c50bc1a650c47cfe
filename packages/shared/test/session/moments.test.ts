import fc from 'fast-check';
import { describeEvent, selectMoments } from '../../src/session/moments';
import { createEvent } from './createSession';

test('a burst of events is one moment, shown by its most severe event', () => {
  const red = createEvent({ t: 2000 });
  const events = [
    createEvent({ level: 'yellow' }),
    red,
    createEvent({ t: 5000, level: 'yellow' }),
  ];
  expect(selectMoments(events)).toEqual([{ event: red, eventCount: 3 }]);
});

test('fast, close events in the path outrank a queue and the roadside', () => {
  const events = [
    createEvent({ t: 0, speedKmh: 0, rangeM: 1 }),
    createEvent({ t: 20_000, speedKmh: 50 }),
    createEvent({ t: 40_000, position: 'left' }),
    createEvent({ t: 60_000, rangeM: 3 }),
    createEvent({ t: 80_000, level: 'yellow', speedKmh: 70, rangeM: 12 }),
  ];
  expect(selectMoments(events).map(({ event }) => event.t)).toEqual([
    20_000, 60_000, 80_000,
  ]);
});

test('moments are distinct events of the drive, in time order', () => {
  const event = fc
    .record({
      t: fc.nat(600_000),
      speedKmh: fc.option(fc.nat(120)),
      rangeM: fc.option(fc.nat(40)),
    })
    .map(createEvent);
  fc.assert(
    fc.property(fc.array(event, { minLength: 1, maxLength: 60 }), events => {
      events.sort((first, second) => first.t - second.t);
      const moments = selectMoments(events);
      expect([1, 2, 3]).toContain(moments.length);
      const chosenEvents = moments.map(moment => moment.event);
      expect(chosenEvents).toEqual(
        events.filter(candidate => chosenEvents.includes(candidate))
      );
    }),
    { seed: 1 }
  );
});

test.each([
  [{ cls: 'person', speedKmh: 32 }, 'kmh', '12:40, pedestrian ahead, 32 km/h'],
  [
    { cls: 'bicycle', position: 'left', speedKmh: 32 },
    'mph',
    '12:40, cyclist on the left, 20 mph',
  ],
  [{ position: null, speedKmh: null }, 'kmh', '12:40, car'],
])('describes the event %j in %s', (fields, unit, expected) => {
  expect(describeEvent(createEvent({ t: 760_000, ...fields }), unit)).toBe(
    expected
  );
});
