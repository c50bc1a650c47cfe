// Feeds frames to the detector one at a time, and replaces a detector that has
// hung, has failed or does not match the frames' orientation.
import type {
  Detector,
  Frame,
  Orientation,
  RawDetection,
} from '@gapwise/shared/types';
import { getViewOrientation } from '@gapwise/shared/vision/modelLayout';
import type { Clock, Services } from '../services/types';

export interface DetectionPipeline {
  /** Resolves with null when the frame is dropped or its inference fails. */
  detect(frame: Frame): Promise<RawDetection[] | null>;
  /** True while a result is outstanding or the detector is being replaced. */
  isInferencePending(): boolean;
  close(): void;
}

const INFERENCE_TIMEOUT_MS = 5000;
/** Limits how often a model that keeps failing is loaded again. */
const RELOAD_INTERVAL_MS = 3000;

async function awaitWithTimeout<Result>(
  promise: Promise<Result>,
  clock: Clock
): Promise<Result> {
  let cancelTimeout = () => {};
  const timeout = new Promise<never>((_, reject) => {
    cancelTimeout = clock.startInterval(
      () => reject(new Error(`Inference exceeded ${INFERENCE_TIMEOUT_MS} ms.`)),
      INFERENCE_TIMEOUT_MS
    );
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    cancelTimeout();
  }
}

/** Rejects when the model cannot be loaded. */
export async function openDetectionPipeline(
  { loadDetector, clock }: Services,
  initialOrientation: Orientation
): Promise<DetectionPipeline> {
  let orientation = initialOrientation;
  let detector: Detector | null = await loadDetector(orientation);
  let nextReloadMs = 0;
  let isBusy = false;
  let isClosed = false;

  function disposeDetector() {
    detector?.dispose();
    detector = null;
  }

  async function runInference(frame: Frame): Promise<RawDetection[] | null> {
    const frameOrientation = getViewOrientation(frame.camera.aspect);
    if (frameOrientation !== orientation) {
      orientation = frameOrientation;
      nextReloadMs = 0;
      disposeDetector();
    }
    if (detector === null) {
      if (clock.getMonotonicTimeMs() >= nextReloadMs) {
        nextReloadMs = clock.getMonotonicTimeMs() + RELOAD_INTERVAL_MS;
        detector = await loadDetector(orientation);
      }
      return null;
    }
    return awaitWithTimeout(detector.detect(frame), clock);
  }

  return {
    async detect(frame) {
      if (isBusy || isClosed) {
        return null;
      }
      isBusy = true;
      try {
        return await runInference(frame);
      } catch (error) {
        console.warn('Inference failed; the detector will be reloaded.', error);
        disposeDetector();
        return null;
      } finally {
        isBusy = false;
        if (isClosed) {
          disposeDetector();
        }
      }
    },

    isInferencePending: () => isBusy || detector === null,

    close() {
      isClosed = true;
      disposeDetector();
    },
  };
}
