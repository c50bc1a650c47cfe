// The camera output that samples ten frames a second on the camera thread and
// passes them to the JavaScript thread, one at a time.
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame as CameraFrame,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { Frame } from '@gapwise/shared/types';
import type { CameraProps } from '../types';
import { sampleCameraFrame } from './sampleCameraFrame';

// One frame is taken from each period of this length. A minimum gap between
// frames would instead round the rate down to a divisor of the camera's.
const SAMPLE_PERIOD_MS = 100;

// Without a handler the library logs a warning for each dropped frame.
const ignoreDroppedFrame = () => {};

/**
 * `viewAspect` is null until the preview has a size. `onFrame` and `onError`
 * should be stable, because a change reinstalls the worklet.
 */
export function useSampledFrameOutput(
  viewAspect: number | null,
  onFrame: CameraProps['onFrame'],
  onError: CameraProps['onError']
): CameraFrameOutput {
  const [isBusy] = useState(() => createSynchronizable(false));
  const [lastPeriodIndex] = useState(() => createSynchronizable(-1));

  const deliverFrame = useCallback(
    (frame: Frame) => {
      onFrame(frame)
        .catch(onError)
        .finally(() => isBusy.setBlocking(false));
    },
    [isBusy, onFrame, onError]
  );

  const processCameraFrame = useCallback(
    (cameraFrame: CameraFrame) => {
      'worklet';
      try {
        // A frame captured during a rotation is not upright yet.
        if (viewAspect === null || cameraFrame.orientation !== 'up') return;
        // cameraFrame.timestamp has a different unit on each platform.
        const periodIndex = Math.floor(Date.now() / SAMPLE_PERIOD_MS);
        if (periodIndex === lastPeriodIndex.getBlocking()) return;
        if (isBusy.getBlocking()) return;

        lastPeriodIndex.setBlocking(periodIndex);
        const frame = sampleCameraFrame(cameraFrame, viewAspect);
        isBusy.setBlocking(true);
        scheduleOnRN(deliverFrame, frame);
      } catch (error) {
        scheduleOnRN(onError, error as Error);
      } finally {
        // The camera stalls once its few buffers are all held.
        cameraFrame.dispose();
      }
    },
    [viewAspect, isBusy, lastPeriodIndex, deliverFrame, onError]
  );

  return useFrameOutput({
    // 4:3 is the shape of the preview stream, so one centre crop fits both. On
    // iOS the preview shares this resolution, and VGA would look blurred.
    targetResolution:
      Platform.OS === 'ios'
        ? CommonResolutions.HD_4_3
        : CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    enableCameraMatrixDelivery: true,
    onFrame: processCameraFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
