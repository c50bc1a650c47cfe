// The `Detector`, over whichever runtime executes the model.
import type { Detector, Orientation } from '../types';
import { scoreCandidates } from './candidateScoring';
import { mergeDuplicates } from './duplicateMerging';
import { FRAME_SIZES } from './modelLayout';

export interface ModelRuntime {
  /** Resolves to the model's outputs, which stay valid until the next run. */
  run(input: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer[]>;
  dispose(): void;
}

/** The detector owns `runtime`, which must hold the model for `orientation`. */
export function createDetector(
  runtime: ModelRuntime,
  orientation: Orientation
): Detector {
  const { width, height } = FRAME_SIZES[orientation];
  let isRunning = false;
  let isDisposed = false;

  return {
    async detect(frame) {
      // The native runtime checks none of these, and would return stale output.
      if (isDisposed) throw new Error('detect() was called after dispose()');
      if (isRunning) throw new Error('detect() calls must not overlap');
      if (frame.width !== width || frame.pixels.length !== width * height * 4) {
        throw new Error(
          `Expected a ${width}x${height} RGBA frame, received ${frame.width}x${frame.height} in ${frame.pixels.length} bytes`
        );
      }

      isRunning = true;
      try {
        const [rows] = await runtime.run(frame.pixels);
        return mergeDuplicates(scoreCandidates(new Float32Array(rows)));
      } finally {
        isRunning = false;
        if (isDisposed) runtime.dispose();
      }
    },
    dispose() {
      if (!isDisposed && !isRunning) runtime.dispose();
      isDisposed = true;
    },
  };
}
