// A detector that returns what a test scripts, as slowly as the test asks.
import type { Detector, RawDetection } from '@gapwise/shared/types';
import type { Clock } from '../../src/services/types';

export interface DetectorScript {
  detections: RawDetection[];
  /** Infinity makes an inference hang. */
  inferenceMs: number;
  isInferenceFailing: boolean;
}

export function createScriptedDetector(
  script: DetectorScript,
  clock: Clock,
  onInference: () => void
): Detector {
  return {
    async detect() {
      onInference();
      const { detections, inferenceMs, isInferenceFailing } = script;
      if (isInferenceFailing) {
        throw new Error('Scripted inference failure.');
      }
      if (inferenceMs > 0) {
        await new Promise<void>(resolve => {
          const cancel = clock.startInterval(() => {
            cancel();
            resolve();
          }, inferenceMs);
        });
      }
      return detections;
    },
    dispose() {},
  };
}

export function createCenteredCar(height: number): RawDetection {
  const width = height * 0.6;
  return {
    cls: 'car',
    score: 0.9,
    box: { x: 0.5 - width / 2, y: 0.45, w: width, h: height },
  };
}

export function createPedestrians(
  count: number,
  height: number
): RawDetection[] {
  return Array.from({ length: count }, (_, index) => ({
    cls: 'person',
    score: 0.8,
    box: { x: 0.42 + index * 0.04, y: 0.48, w: 0.02, h: height },
  }));
}
