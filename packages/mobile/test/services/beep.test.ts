import { installNativeSound } from './doubles/nativeSound';
import { flushNativeCalls, PLATFORMS } from './doubles/platform';

jest.mock('../../src/assets/sounds/beep.wav', () => 1);
jest.useFakeTimers();

describe.each(PLATFORMS)('beep on %s', platform => {
  function createFixture() {
    const phone = installNativeSound(platform);
    const { createBeepPlayer } = jest.requireActual<
      typeof import('../../src/services/beep')
    >('../../src/services/beep');
    const beep = createBeepPlayer();
    async function playToEnd(volume = 1) {
      beep.play(volume);
      await jest.runAllTimersAsync();
    }
    return { phone, beep, playToEnd };
  }

  it('plays the whole sound at the given volume', async () => {
    const { phone, playToEnd } = createFixture();
    await playToEnd(0.35);
    expect(phone.playbacks).toEqual([{ volume: 0.35, isComplete: true }]);
  });

  it('starts a preloaded sound without waiting for a load', async () => {
    const { phone, beep } = createFixture();
    beep.preload();
    await flushNativeCalls();
    beep.play(1);
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.playbacks).toHaveLength(1);
  });

  it('loads once however often it is preloaded', async () => {
    const { phone, beep } = createFixture();
    beep.preload();
    beep.preload();
    await flushNativeCalls();
    expect(phone.getPlayerCount()).toBe(1);
  });

  it('holds only the next player after several beeps', async () => {
    const { phone, playToEnd } = createFixture();
    for (let count = 0; count < 3; count++) await playToEnd();
    expect(phone.playbacks).toHaveLength(3);
    expect(phone.getPlayerCount()).toBe(1);
  });

  it('follows silent mode', async () => {
    const { phone, playToEnd } = createFixture();
    phone.isSilentMode = true;
    await playToEnd();
    expect(phone.playbacks).toEqual([]);
  });

  it('does not stop navigation audio', async () => {
    const { phone, playToEnd } = createFixture();
    await playToEnd();
    expect(phone.isOtherAudioPlaying).toBe(true);
  });

  it.each([
    ['before', false],
    ['during', true],
  ])('does not replay a beep from %s a phone call', async (_, isInCall) => {
    const { phone, playToEnd } = createFixture();
    phone.isInCall = isInCall;
    await playToEnd();
    phone.playbacks = [];
    phone.endCall();
    expect(phone.playbacks).toEqual([]);
  });

  it('loads again after a failed preload', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { phone, beep, playToEnd } = createFixture();
    phone.shouldFailToLoad = true;
    beep.preload();
    await flushNativeCalls();
    phone.shouldFailToLoad = false;
    await playToEnd();
    expect(phone.playbacks).toHaveLength(1);
    warn.mockRestore();
  });
});
