// `npm run replay`: runs a video or a trace through the drive engine.
import { formatTimer } from '@gapwise/shared/session/format';
import {
  SENSITIVITIES,
  WARNING_STYLES,
  type Sensitivity,
  type WarningStyle,
} from '@gapwise/shared/types';
import { InvalidArgumentError, Option, program } from 'commander';
import { runCommand } from '../cli/runCommand';
import { detectVideo } from './detectVideo';
import { readTrace, validateTrace } from './readTrace';
import { replayDrive } from './replayDrive';
import { createJsonReporter, createSummaryReporter } from './reporters';

const TRACE_EXTENSION = /\.(jsonl|ndjson|json|txt)$/i;
const PROGRESS_INTERVAL_MS = 2000;

interface ReplayOptions {
  json?: true;
  sensitivity: Sensitivity;
  warnings: WarningStyle;
}

/** An option whose value is one of `choices`, in any letter case. */
function createChoiceOption(
  flags: string,
  description: string,
  choices: readonly string[]
): Option {
  return new Option(flags, description).choices(choices).argParser(text => {
    const choice = text.trim().toLowerCase();
    if (choices.includes(choice)) return choice;
    throw new InvalidArgumentError(`Use one of: ${choices.join(', ')}.`);
  });
}

async function replayFile(path: string, options: ReplayOptions): Promise<void> {
  const isTrace = TRACE_EXTENSION.test(path);
  // Output is streamed, so a bad line must be found before any is written.
  const ignoredClasses = isTrace ? await validateTrace(path) : [];
  if (ignoredClasses.length > 0) {
    console.error(
      `${path}: ignoring classes that are not road users: ${JSON.stringify(ignoredClasses)}`
    );
  }

  const reporter = options.json
    ? createJsonReporter(process.stdout)
    : createSummaryReporter(process.stdout);
  let lastProgressMs = performance.now();
  const result = await replayDrive(
    isTrace ? readTrace(path) : detectVideo(path),
    { sensitivity: options.sensitivity, warningStyle: options.warnings },
    frame => {
      if (performance.now() - lastProgressMs >= PROGRESS_INTERVAL_MS) {
        lastProgressMs = performance.now();
        console.error(`Replayed ${formatTimer(frame.t / 1000)}...`);
      }
      return reporter.addFrame(frame);
    }
  );
  reporter.finish(result);
  console.error(
    `Replayed ${formatTimer(result.session.durationSec)} of ${path}`
  );
}

program
  .name('replay')
  .description('Run a video or a trace through the drive engine.')
  .argument('<file>', 'a video, or a trace in JSON Lines (.jsonl)')
  .option('--json', 'print every frame, the alerts and the session as JSON')
  .addOption(
    createChoiceOption(
      '--sensitivity <level>',
      'detection sensitivity',
      SENSITIVITIES
    ).default('normal')
  )
  .addOption(
    createChoiceOption(
      '--warnings <style>',
      'warning style',
      WARNING_STYLES
    ).default('standard')
  )
  .action(replayFile);

await runCommand(() => program.parseAsync());
