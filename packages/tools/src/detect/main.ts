// `npm run detect`: prints the road users in each image as a line of JSON.
import { loadNodeDetector } from '@gapwise/model/nodeDetector';
import type { Detector, Orientation } from '@gapwise/shared/types';
import { getViewOrientation } from '@gapwise/shared/vision/modelLayout';
import { sampleFrame } from '@gapwise/shared/vision/sampler';
import { program } from 'commander';
import { runCommand } from '../cli/runCommand';
import { readImage } from '../media/image';

async function printDetections(files: string[]): Promise<void> {
  const detectors: Partial<Record<Orientation, Detector>> = {};
  for (const file of files) {
    const image = await readImage(file);
    const aspect = image.width / image.height;
    const orientation = getViewOrientation(aspect);
    const detector = (detectors[orientation] ??=
      await loadNodeDetector(orientation));
    const detections = await detector.detect(sampleFrame(image, aspect));
    console.log(JSON.stringify({ file, detections }));
  }
}

program
  .name('detect')
  .description('Print the road users in each image as a line of JSON.')
  .argument('<image...>', 'JPEG, PNG or WebP files')
  .action(printDetections);

await runCommand(() => program.parseAsync());
