// A camera whose picture is the practice street. Its script starts on mount.
import { useEffect, useEffectEvent, useRef } from 'react';
import { getViewOrientation } from '@gapwise/shared/vision/modelLayout';
import type { CameraProps } from '../../src/services/types';
import { simulatorStore } from '../simulatorStore';
import { drawStreet } from '../street/drawStreet';
import { STAGING } from '../street/layout';
import { getStreetState } from '../street/script';
import { captureFrame } from './captureFrame';
import { DELIVERY_RATE_HZ, startPacedLoop } from './pacedLoop';
import { PREVIEW_STYLE } from './previewStyle';

const PREVIEW_RATE_HZ = 30;
/**
 * Street time stops this far past the last delivered frame, so a slow machine
 * sees the same drive, only more slowly.
 */
const MAX_FRAME_STEP_SEC = 0.2;

function showStreet(canvas: HTMLCanvasElement, timeSec: number) {
  const width = Math.round(canvas.clientWidth * devicePixelRatio);
  const height = Math.round(canvas.clientHeight * devicePixelRatio);
  const isHidden = width === 0 || height === 0;
  if (!isHidden && (canvas.width !== width || canvas.height !== height)) {
    canvas.width = width;
    canvas.height = height;
  }
  const orientation = getViewOrientation(canvas.width / canvas.height);
  const street = getStreetState(timeSec, STAGING[orientation]);
  drawStreet(canvas.getContext('2d', { alpha: false })!, street);
  simulatorStore.setState({ street });
}

export default function StreetCamera({ isActive, onFrame }: CameraProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const timeSecRef = useRef(0);
  const emitFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!isActive) return;
    const canvas = canvasRef.current!;
    let timeLimitSec = timeSecRef.current;
    let previousMs = performance.now();
    showStreet(canvas, timeSecRef.current);

    const stopPreview = startPacedLoop(PREVIEW_RATE_HZ, () => {
      const nowMs = performance.now();
      const elapsedSec = (nowMs - previousMs) / 1000;
      previousMs = nowMs;
      if (timeSecRef.current === timeLimitSec) return;
      timeSecRef.current = Math.min(
        timeSecRef.current + elapsedSec,
        timeLimitSec
      );
      showStreet(canvas, timeSecRef.current);
    });
    const stopDelivery = startPacedLoop(DELIVERY_RATE_HZ, () => {
      // The app drops frames until its model has loaded.
      if (simulatorStore.getState().loadingModelCount === 0) {
        timeLimitSec = timeSecRef.current + MAX_FRAME_STEP_SEC;
      }
      return emitFrame(captureFrame(canvas, canvas.width, canvas.height));
    });

    return () => {
      stopPreview();
      stopDelivery();
      simulatorStore.setState({ street: null });
    };
  }, [isActive]);

  return <canvas ref={canvasRef} style={PREVIEW_STYLE} aria-hidden />;
}
