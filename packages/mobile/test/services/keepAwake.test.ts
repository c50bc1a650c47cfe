import { keepAwake } from '../../src/services/keepAwake';

// One flag on both platforms, with no count of callers.
let mockIsScreenKeptOn = false;
jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: () => (mockIsScreenKeptOn = true),
  deactivate: () => (mockIsScreenKeptOn = false),
}));

it('keeps the screen on', () => {
  keepAwake.activate();
  expect(mockIsScreenKeptOn).toBe(true);
});

it('releases the screen with one call after several activations', () => {
  keepAwake.activate();
  keepAwake.activate();
  keepAwake.deactivate();
  expect(mockIsScreenKeptOn).toBe(false);
});
