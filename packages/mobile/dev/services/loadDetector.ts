// Detector stand-in: the real detector and model file, run in a worker.
import { releaseProxy, wrap } from 'comlink';
import type { Detector, Orientation } from '@gapwise/shared/types';
import type { DetectorHost } from '../detectorHost';
import { addToCounter } from '../simulatorStore';

const worker = new Worker(new URL('../detectorWorker.ts', import.meta.url));
const workerFailure = new Promise<never>((_resolve, reject) => {
  worker.onerror = ({ message }) =>
    reject(new Error(`The detector worker failed: ${message}`));
});

// A port queues calls until the worker has imported its modules.
const channel = new MessageChannel();
worker.postMessage(null, [channel.port2]);
const host = wrap<DetectorHost>(channel.port1);

export async function loadDetector(
  orientation: Orientation
): Promise<Detector> {
  addToCounter('loadingModelCount');
  const remoteDetector = await Promise.race([
    host.loadDetector(orientation),
    workerFailure,
  ]).finally(() => addToCounter('loadingModelCount', -1));

  return {
    async detect(frame) {
      const detections = await remoteDetector.detect(frame);
      addToCounter('inferenceCount');
      return detections;
    },
    async dispose() {
      await remoteDetector.dispose();
      remoteDetector[releaseProxy]();
    },
  };
}
