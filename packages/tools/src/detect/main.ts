// `npm run detect`: prints the road users in each image as a line of JSON.
import { loadNodeDetector } from '@gapwise/model/nodeDetector';
import type { Detector, Orientation } from '@gapwise/shared/types';
import { getViewOrientation } from '@gapwise/shared/vision/modelLayout';
import { sampleFrame } from '@gapwise/shared/vision/sampler';
import { SCORE_THRESHOLDS } from '@gapwise/shared/warnings/sensitivity';
import { program } from 'commander';
import { runCommand } from '../cli/runCommand';
import { readImage } from '../media/image';

async function printDetections(
  files: string[],
  { weak }: { weak?: boolean }
): Promise<void> {
  const detectors: Partial<Record<Orientation, Detector>> = {};
  const minScore = weak ? 0 : SCORE_THRESHOLDS.high;
  for (const file of files) {
    const image = await readImage(file);
    const aspect = image.width / image.height;
    const orientation = getViewOrientation(aspect);
    const detector = (detectors[orientation] ??=
      await loadNodeDetector(orientation));
    const candidates = await detector.detect(sampleFrame(image, aspect));
    const detections = candidates.filter(({ score }) => score >= minScore);
    console.log(JSON.stringify({ file, detections }));
  }
}

program
  .name('detect')
  .description('Print the road users in each image as a line of JSON.')
  .argument('<image...>', 'JPEG, PNG or WebP files')
  .option('--weak', 'include detections too weak to start a track')
  .action(printDetections);

await runCommand(() => program.parseAsync());
