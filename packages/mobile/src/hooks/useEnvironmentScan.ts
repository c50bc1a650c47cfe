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

  const handleFrame = useCallback(
    async (frame: Frame) => {
      setHasCameraError(false);
      const t = clock.getMonotonicTimeMs();
      const detections = await pipeline?.detect(frame);
      if (detections) {
        const nextState = scan.addFrame(t, frame, detections);
        setState(current => (current.status === 'done' ? current : nextState));
      }
    },
    [clock, pipeline, scan]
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
