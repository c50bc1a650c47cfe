import { loadReactNative, PLATFORMS } from './doubles/platform';

// React Native's real Vibration, over a double of its native module.
jest.unmock('react-native/Libraries/Vibration/Vibration');

it.each(PLATFORMS)('vibrates once on %s', platform => {
  loadReactNative(platform);
  const vibrate = jest.fn();
  jest.doMock('react-native/Libraries/Vibration/NativeVibration', () => ({
    vibrate,
  }));
  const { vibration } = jest.requireActual<
    typeof import('../../src/services/vibration')
  >('../../src/services/vibration');
  vibration.vibrate();
  expect(vibrate.mock.calls).toEqual([[400]]);
});
