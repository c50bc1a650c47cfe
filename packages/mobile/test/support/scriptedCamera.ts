// A camera that delivers one synthetic picture ten times a second.
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Frame } from '@gapwise/shared/types';
import {
  FRAME_SIZES,
  getViewOrientation,
} from '@gapwise/shared/vision/modelLayout';
import type { CameraProps, Clock } from '../../src/services/types';

export interface CameraScript {
  cameraState: 'clear' | 'dark' | 'frozen' | 'failed';
}

const SQUARE_SIZE = 7;

/** A checkerboard of black and `brightness`, which has sharp edges everywhere. */
function createFrame(aspect: number, brightness: number): Frame {
  const { width, height } = FRAME_SIZES[getViewOrientation(aspect)];
  const pixels = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const squareSum =
      Math.floor((index % width) / SQUARE_SIZE) +
      Math.floor(index / width / SQUARE_SIZE);
    pixels.fill((squareSum % 2) * brightness, index * 4, index * 4 + 3);
  }
  return { pixels, width, height, camera: { aspect, fovDeg: 67 } };
}

export function createScriptedCamera(script: CameraScript, clock: Clock) {
  return function ScriptedCamera({ isActive, onFrame, onError }: CameraProps) {
    const { width, height } = useWindowDimensions();

    useEffect(() => {
      if (!isActive) {
        return;
      }
      const frames = {
        clear: createFrame(width / height, 220),
        dark: createFrame(width / height, 2),
      };
      // It does not wait for `onFrame`, so the app's own dropping is tested.
      return clock.startInterval(() => {
        if (script.cameraState === 'failed') {
          onError(new Error('Scripted camera failure.'));
        } else if (script.cameraState !== 'frozen') {
          void onFrame(frames[script.cameraState]);
        }
      }, 100);
    }, [isActive, onFrame, onError, width, height]);

    return null;
  };
}
