// Paces a camera: calls back on each animation frame, and delivers up to 10
// frames a second to the app, never two at once.
import type { Unsubscribe } from '../../src/services/types';

const FRAME_INTERVAL_MS = 100;

interface FrameLoopCallbacks {
  /** Receives the time since the previous animation frame. */
  drawPreview?(elapsedMs: number): void;
  deliverFrame(): Promise<void>;
}

export function startFrameLoop({
  drawPreview,
  deliverFrame,
}: FrameLoopCallbacks): Unsubscribe {
  let previousTimeMs: number | undefined;
  let nextDeliveryMs = 0;
  let isDeliveryPending = false;

  function handleAnimationFrame(timeMs: number) {
    requestId = requestAnimationFrame(handleAnimationFrame);
    drawPreview?.(timeMs - (previousTimeMs ?? timeMs));
    previousTimeMs = timeMs;
    if (isDeliveryPending || timeMs < nextDeliveryMs) return;

    // Scheduling from the due time keeps late deliveries from lowering the rate.
    nextDeliveryMs = Math.max(nextDeliveryMs + FRAME_INTERVAL_MS, timeMs);
    isDeliveryPending = true;
    deliverFrame().finally(() => {
      isDeliveryPending = false;
    });
  }

  let requestId = requestAnimationFrame(handleAnimationFrame);
  return () => cancelAnimationFrame(requestId);
}
