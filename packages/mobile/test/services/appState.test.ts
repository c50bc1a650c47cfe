import { DeviceEventEmitter } from 'react-native';
import { appState } from '../../src/services/appState';

// React Native's real AppState, over a double of its native module.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
}));

function emitStates(states: string[]) {
  for (const state of states) {
    DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
  }
}

afterEach(() => emitStates(['active']));

it.each([
  ['leaving and returning on android', ['background', 'active'], [false, true]],
  [
    'leaving and returning on ios',
    ['inactive', 'background', 'active'],
    [false, true],
  ],
  ['Control Centre on ios', ['inactive', 'active'], []],
])('reports each change once for %s', (_, states, expected) => {
  const listener = jest.fn();
  const unsubscribe = appState.subscribe(listener);
  emitStates(states);
  unsubscribe();
  expect(listener.mock.calls.flat()).toEqual(expected);
});

it('reads the current state', () => {
  expect(appState.isForeground()).toBe(true);
  emitStates(['background']);
  expect(appState.isForeground()).toBe(false);
});

it('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = appState.subscribe(listener);
  unsubscribe();
  emitStates(['background']);
  expect(listener).not.toHaveBeenCalled();
});
