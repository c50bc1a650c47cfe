// `npm run calibrate`: regenerates the model's table of activation ranges.
import { writeFile } from 'node:fs/promises';
import { measureActivationRanges } from '@gapwise/model/calibration';
import { ACTIVATION_RANGES_PATH } from '@gapwise/model/paths';
import { sampleFrame } from '@gapwise/shared/vision/sampler';
import { program } from 'commander';
import { runCommand } from '../cli/runCommand';
import { readImage } from '../media/image';

async function writeActivationRanges(files: string[]): Promise<void> {
  const frames = [];
  for (const file of files)
    frames.push(sampleFrame(await readImage(file), 16 / 9));
  const lines = Object.entries(await measureActivationRanges(frames)).map(
    ([name, [min, max]]) => `  "${name}": [${min}, ${max}]`
  );
  await writeFile(ACTIVATION_RANGES_PATH, `{\n${lines.join(',\n')}\n}\n`);
  console.log(`Wrote ${ACTIVATION_RANGES_PATH}. Now run npm run build:model.`);
}

program
  .name('calibrate')
  .description("Regenerate the model's table of activation ranges.")
  .argument('<image...>', 'about 50 pictures of the road ahead')
  .action(writeActivationRanges);

await runCommand(() => program.parseAsync());
