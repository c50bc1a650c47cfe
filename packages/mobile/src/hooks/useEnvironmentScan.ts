// Feeds camera frames to one environment scan until it has proposed a mask.
import { useCallback, useState } from 'react';
import type { Frame, Orientation } from '@gapwise/shared/types';
import {
  createEnvironmentScan,
  type ScanState,
} from '@gapwise/shared/vision/scan/environmentScan';
import { useServices } from '../context/AppContext';
import { useDetectionPipeline } from './useDetectionPipeline';

export function useEnvironmentScan(orientation: Orientation) {
  const { clock } = useServices();
  const { pipeline, hasFailed } = useDetectionPipeline(orientation);
  const [scan] = useState(createEnvironmentScan);
  const [state, setState] = useState<ScanState>({
    status: 'scanning',
    progress: 0,
  });
  const [hasCameraError, setHasCameraError] = useState(false);

  const isDone = state.status === 'done';

  const handleFrame = useCallback(
    async (frame: Frame) => {
      if (isDone) {
        return;
      }
      setHasCameraError(false);
      const t = clock.getMonotonicTimeMs();
      const detections = await pipeline?.detect(frame);
      if (detections) {
        setState(scan.addFrame(t, frame, detections));
      }
    },
    [clock, isDone, pipeline, scan]
  );
  const handleCameraError = useCallback(() => setHasCameraError(true), []);

  return {
    state,
    hasCameraError,
    isDetectionUnavailable: hasFailed,
    handleFrame,
    handleCameraError,
  };
}
