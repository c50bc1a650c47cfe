// Renders the phone's Camera over the native doubles, with fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { CameraOrientation } from 'react-native-vision-camera';
import type { Frame } from '@gapwise/shared/types';
import Camera from '../../src/services/camera/Camera';
import {
  captureFrame,
  resetNativeCamera,
  rotateInterface,
} from './doubles/nativeCamera';
import type { PlatformName } from './doubles/platform';

jest.mock('react-native-nitro-modules', () =>
  jest.requireActual('./doubles/nativeCamera')
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('./doubles/worklets')
);
jest.useFakeTimers();

export const PORTRAIT_LAYOUT = { width: 390, height: 844 };
export const LANDSCAPE_LAYOUT = { width: 844, height: 390 };

export function setLayout(layout: { width: number; height: number }): void {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });
}

export function rotateScreen(orientation: CameraOrientation): void {
  act(() => rotateInterface(orientation));
  setLayout(orientation === 'up' ? PORTRAIT_LAYOUT : LANDSCAPE_LAYOUT);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function streamFrames(
  durationMs: number,
  fps = 30
): Promise<void> {
  for (let index = 0; index < (durationMs * fps) / 1000; index++) {
    captureFrame();
    await advanceTime(1000 / fps);
  }
}

export async function renderCamera(platform: PlatformName) {
  jest.setSystemTime(0);
  jest.replaceProperty(Platform, 'OS', platform);
  resetNativeCamera(platform);
  const onFrame = jest.fn<Promise<void>, [Frame]>(async () => {});
  const onError = jest.fn<void, [Error]>();
  // New callbacks on each render, as a screen with inline handlers passes them.
  const createCamera = (isActive: boolean) => (
    <Camera
      isActive={isActive}
      onFrame={frame => onFrame(frame)}
      onError={error => onError(error)}
    />
  );

  async function setActive(isActive: boolean) {
    screen.rerender(createCamera(isActive));
    await advanceTime(0);
  }

  function getLastFrame(): Frame {
    const frame = onFrame.mock.lastCall?.[0];
    if (!frame)
      throw new Error('onFrame was not called', {
        cause: onError.mock.lastCall?.[0],
      });
    return frame;
  }

  render(createCamera(true));
  rotateScreen('left');
  await advanceTime(0);
  return { onFrame, onError, setActive, getLastFrame };
}
