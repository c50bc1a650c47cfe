// A camera whose picture is the practice street. Its script starts on mount.
import { useEffect, useEffectEvent, useRef } from 'react';
import type { CameraProps } from '../../src/services/types';
import { simulatorStore } from '../simulatorStore';
import { drawStreet } from '../street/drawStreet';
import { STAGING } from '../street/layout';
import { getStreetState } from '../street/script';
import { captureFrame } from './captureFrame';
import { startFrameLoop } from './frameLoop';
import { PREVIEW_STYLE } from './previewStyle';

/**
 * Street time stops this far past the last delivered frame, so a slow machine
 * sees the same drive, only more slowly.
 */
const MAX_FRAME_STEP_SEC = 0.2;

function showStreet(canvas: HTMLCanvasElement, timeSec: number) {
  const width = Math.round(canvas.clientWidth * devicePixelRatio);
  const height = Math.round(canvas.clientHeight * devicePixelRatio);
  if (canvas.width !== width || canvas.height !== height) {
    canvas.width = width;
    canvas.height = height;
  }
  const state = getStreetState(
    timeSec,
    width >= height ? STAGING.landscape : STAGING.portrait
  );
  drawStreet(canvas.getContext('2d', { alpha: false })!, state);

  const { speedMps, timeToContactSec } = state;
  simulatorStore.setState({ street: { timeSec, speedMps, timeToContactSec } });
}

export default function StreetCamera({ isActive, onFrame }: CameraProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const timeSecRef = useRef(0);
  const emitFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!isActive) return;
    const canvas = canvasRef.current!;
    let timeLimitSec = timeSecRef.current;

    return startFrameLoop({
      drawPreview(elapsedMs) {
        timeSecRef.current = Math.min(
          timeSecRef.current + elapsedMs / 1000,
          timeLimitSec
        );
        showStreet(canvas, timeSecRef.current);
      },
      deliverFrame() {
        // The app drops frames until its model has loaded.
        if (simulatorStore.getState().loadingModelCount === 0) {
          timeLimitSec = timeSecRef.current + MAX_FRAME_STEP_SEC;
        }
        return emitFrame(captureFrame(canvas, canvas.width, canvas.height));
      },
    });
  }, [isActive]);

  useEffect(() => () => simulatorStore.setState({ street: null }), []);

  return <canvas ref={canvasRef} style={PREVIEW_STYLE} aria-hidden />;
}
