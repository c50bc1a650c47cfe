import type { LocationPermission } from '../../src/services/types';
import { installNativeGeolocation } from './doubles/nativeGeolocation';
import {
  flushNativeCalls,
  PLATFORMS,
  type PlatformName,
} from './doubles/platform';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createFixture(
  platform: PlatformName,
  permission: LocationPermission = 'granted'
) {
  const phone = installNativeGeolocation(platform);
  phone.permission = permission;
  const { location } = jest.requireActual<
    typeof import('../../src/services/location')
  >('../../src/services/location');
  const listener = { onFix: jest.fn(), onProblem: jest.fn() };

  async function startWatch() {
    const stopWatch = location.watch(listener);
    await flushNativeCalls();
    return stopWatch;
  }

  const sendFix = async (...args: Parameters<typeof phone.measurePosition>) => {
    phone.measurePosition(...args);
    await jest.advanceTimersByTimeAsync(1000);
  };

  return { phone, location, listener, startWatch, sendFix };
}

describe.each(PLATFORMS)('location on %s', platform => {
  it('delivers an accurate fix after a move of one metre', async () => {
    const { listener, startWatch, sendFix } = createFixture(platform);
    await startWatch();
    await sendFix({ distanceM: 1, speed: 1 });
    expect(listener.onFix).toHaveBeenCalledWith(
      { latitude: 51, longitude: -1, accuracy: 5, speed: 1 },
      expect.any(Number)
    );
  });

  it("passes on the platform's value for an unknown speed", async () => {
    const { listener, startWatch, sendFix } = createFixture(platform);
    await startWatch();
    await sendFix({ speed: undefined });
    const [fix] = listener.onFix.mock.lastCall;
    expect(fix.speed).toBe(platform === 'ios' ? -1 : 0);
  });

  it.each(['denied', 'approximate'] as const)(
    'reports a permission that is %s, with no dialog',
    async permission => {
      const { phone, listener, startWatch, sendFix } = createFixture(
        platform,
        permission
      );
      await startWatch();
      await sendFix();
      await jest.advanceTimersByTimeAsync(20_000);
      expect(new Set(listener.onProblem.mock.calls.flat())).toEqual(
        new Set([permission])
      );
      expect(listener.onFix).not.toHaveBeenCalled();
      expect(phone.dialogCount).toBe(0);
    }
  );

  it('delivers fixes once the permission is granted in Settings', async () => {
    const { phone, listener, startWatch, sendFix } = createFixture(
      platform,
      'denied'
    );
    await startWatch();
    phone.changePermission('granted');
    await jest.advanceTimersByTimeAsync(5000);
    await sendFix();
    expect(listener.onFix).toHaveBeenCalledTimes(1);
  });

  it('releases the receiver when stopped', async () => {
    const { phone, startWatch } = createFixture(platform);
    const stopWatch = await startWatch();
    stopWatch();
    expect(phone.watchOptions).toBeNull();
  });

  it('never starts a watch that was stopped at once', async () => {
    const { phone, location, listener } = createFixture(platform);
    const stopWatch = location.watch(listener);
    stopWatch();
    await flushNativeCalls();
    expect(phone.watchOptions).toBeNull();
  });

  it('does not restart a failed watch after it is stopped', async () => {
    const { phone, startWatch } = createFixture(platform);
    const stopWatch = await startWatch();
    phone.loseSignal();
    await flushNativeCalls();
    stopWatch();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(phone.watchOptions).toBeNull();
  });

  it("keeps the second drive's watch when the first is stopped twice", async () => {
    const { listener, startWatch, sendFix } = createFixture(platform);
    const stopFirstWatch = await startWatch();
    stopFirstWatch();
    await startWatch();
    stopFirstWatch();
    await sendFix();
    expect(listener.onFix).toHaveBeenCalledTimes(1);
  });
});

describe('location on android only', () => {
  it('recovers when location is switched on after the start', async () => {
    const { phone, listener, startWatch, sendFix } = createFixture('android');
    phone.isLocationOn = false;
    await startWatch();
    expect(listener.onProblem).toHaveBeenLastCalledWith('unavailable');
    phone.isLocationOn = true;
    await jest.advanceTimersByTimeAsync(5000);
    await sendFix();
    expect(listener.onFix).toHaveBeenCalledTimes(1);
  });

  it("treats a fix as new when the phone's clock is five minutes fast", async () => {
    const { listener, startWatch, sendFix } = createFixture('android');
    await startWatch();
    await sendFix({ timestamp: Date.now() - 300_000 });
    expect(listener.onFix).toHaveBeenCalledWith(expect.anything(), 0);
  });
});

describe('location on ios only', () => {
  it('reports the age of a cached fix', async () => {
    const { listener, startWatch, sendFix } = createFixture('ios');
    await startWatch();
    await sendFix({ timestamp: Date.now() - 60_000 });
    const [, ageMs] = listener.onFix.mock.lastCall;
    expect(ageMs).toBeCloseTo(60_000, -2);
  });

  it('does not mistake a first fix from a cell tower for an approximate grant', async () => {
    const { listener, startWatch, sendFix } = createFixture('ios');
    await startWatch();
    await sendFix({ accuracy: 1414 });
    await sendFix({ accuracy: 10 });
    await jest.advanceTimersByTimeAsync(20_000);
    expect(listener.onProblem).not.toHaveBeenCalled();
  });

  it('reports a permission that is revoked during a drive', async () => {
    const { phone, listener, startWatch } = createFixture('ios');
    await startWatch();
    phone.changePermission('denied');
    await flushNativeCalls();
    expect(listener.onProblem).toHaveBeenLastCalledWith('denied');
  });
});
