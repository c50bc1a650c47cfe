import { clock } from '../../src/services/clock';

jest.useFakeTimers();

it('keeps monotonic time steady when the wall clock is set', () => {
  const startMs = clock.getMonotonicTimeMs();
  jest.setSystemTime(5000);
  jest.advanceTimersByTime(250);
  expect(clock.getWallTimeMs()).toBe(5250);
  expect(clock.getMonotonicTimeMs() - startMs).toBe(250);
});

it('runs an interval until it is stopped', () => {
  const callback = jest.fn();
  const stopInterval = clock.startInterval(callback, 250);
  jest.advanceTimersByTime(1000);
  stopInterval();
  jest.advanceTimersByTime(1000);
  expect(callback).toHaveBeenCalledTimes(4);
});
