// Runs the model on each frame of a video. The frame is the whole picture.
import { loadNodeDetector } from '@gapwise/model/nodeDetector';
import type { Detector } from '@gapwise/shared/types';
import { getViewOrientation } from '@gapwise/shared/vision/modelLayout';
import { sampleFrame } from '@gapwise/shared/vision/sampler';
import { measureViewQuality } from '@gapwise/shared/vision/viewQuality';
import { readVideoFrames } from '../media/video';
import type { DriveInput } from './driveInput';

export async function* detectVideo(path: string): AsyncGenerator<DriveInput> {
  let detector: Detector | undefined;
  try {
    for await (const { t, image } of readVideoFrames(path)) {
      const aspect = image.width / image.height;
      detector ??= await loadNodeDetector(getViewOrientation(aspect));
      const frame = sampleFrame(image, aspect);
      const view = measureViewQuality(frame);
      const detections = await detector.detect(frame);
      yield { t, inference: { detections, camera: frame.camera, view } };
    }
  } finally {
    detector?.dispose();
  }
}
