// Runs `npm run replay` as a user would, from a directory outside the project.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import {
  FIX_LINE,
  RED_CAR_TRACE,
  traceDirectory,
  writeTrace,
} from './writeTrace';

const PROJECT_ROOT = join(__dirname, '../../../..');

function runReplay(...args: string[]) {
  return spawnSync(
    'npm',
    ['--prefix', PROJECT_ROOT, 'run', '-s', 'replay', '--', ...args],
    {
      cwd: traceDirectory,
      encoding: 'utf8',
    }
  );
}

it('prints frames, alerts and the session as JSON', () => {
  writeTrace(RED_CAR_TRACE);
  const output = JSON.parse(runReplay('drive.jsonl', '--json').stdout);
  expect(Object.keys(output)).toEqual(['frames', 'alerts', 'session']);
  expect(output).toMatchObject({
    frames: [
      { t: 0, banner: 'green' },
      { t: 100, banner: 'green' },
      {
        t: 200,
        banner: 'red',
        speedKmh: 36,
        gapSec: null,
        detections: [{ trackId: 1, cls: 'car', level: 'red', groupSize: 1 }],
      },
    ],
    alerts: [200],
    session: { redCount: 1, warningStyle: 'standard' },
  });
});

it('prints a readable summary', () => {
  const { stdout } = runReplay(writeTrace(RED_CAR_TRACE));
  expect(stdout).toMatch(/Events +0 green, 0 yellow, 1 red/);
});

it('replays a trace that holds only fixes', () => {
  const { stdout } = runReplay(writeTrace(FIX_LINE), '--json');
  expect(JSON.parse(stdout)).toMatchObject({ frames: [], alerts: [] });
});

it('takes options and extensions in any letter case', () => {
  const path = writeTrace(RED_CAR_TRACE, 'DRIVE.JSONL');
  const { stdout } = runReplay(
    path,
    '--json',
    '--sensitivity=LOW',
    '--warnings=Speed-Aware'
  );
  expect(JSON.parse(stdout)).toMatchObject({
    frames: Array(3).fill({ detections: [] }),
    session: { warningStyle: 'speed-aware' },
  });
});

it('prints one message and no output for a bad last line', () => {
  writeTrace(`${RED_CAR_TRACE}\n{"t":300}`);
  expect(runReplay('drive.jsonl', '--json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^drive\.jsonl, line 5: .*\n$/),
  });
});
