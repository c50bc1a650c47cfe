// Runs a service as Android or iOS. Services and their libraries read
// Platform.OS on import, so each test imports them afresh.
import type * as ReactNative from 'react-native';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** Clears the module cache and returns a new react-native for `platform`. */
export function loadReactNative(platform: PlatformName): typeof ReactNative {
  jest.resetModules();
  const reactNative = jest.requireActual<typeof ReactNative>('react-native');
  jest.replaceProperty(reactNative.Platform, 'OS', platform);
  return reactNative;
}

/** Native modules answer on a later turn of the event loop. */
export function respondLater(callback: () => void): void {
  setTimeout(callback, 1);
}

/** Runs the fake timers for long enough that native modules can answer. */
export async function flushNativeCalls(): Promise<void> {
  await jest.advanceTimersByTimeAsync(10);
}
