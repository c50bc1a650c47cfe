// Runs `npm run detect` as a user would, with the real model.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RawDetection } from '@gapwise/shared/types';
import sharp from 'sharp';

const PROJECT_ROOT = join(__dirname, '../../../..');
/** The practice street, with four people on the crossing. */
const CROSSING_PATH = join(
  PROJECT_ROOT,
  'packages/model/test/support/crossing.jpg'
);
const PICTURES = {
  'landscape.jpg': sharp(CROSSING_PATH),
  'portrait.png': sharp(CROSSING_PATH).resize(260, 390),
  'square.webp': sharp(CROSSING_PATH).resize(2000, 2000),
  'grey.png': sharp(CROSSING_PATH).toColourspace('grey16'),
  'rotated.jpg': sharp(CROSSING_PATH)
    .rotate(270)
    .withMetadata({ orientation: 6 }),
  'blue haze.png': sharp(CROSSING_PATH).linear(
    [0.2, 0.25, 0.3],
    [60, 100, 160]
  ),
};
const directory = mkdtempSync(join(tmpdir(), 'gapwise-'));
let results: { file: string; detections: RawDetection[] }[];

function runDetect(...args: string[]) {
  return spawnSync(
    'npm',
    ['--prefix', PROJECT_ROOT, 'run', '-s', 'detect', '--', ...args],
    { cwd: directory, encoding: 'utf8' }
  );
}

beforeAll(async () => {
  const pictures = {
    ...PICTURES,
    'black.png': sharp(CROSSING_PATH).linear(0, 0),
  };
  for (const [name, picture] of Object.entries(pictures)) {
    await picture.toFile(join(directory, name));
  }
  writeFileSync(join(directory, 'notes.jpg'), 'not a picture');
  results = runDetect(...Object.keys(pictures))
    .stdout.trim()
    .split('\n')
    .map(line => JSON.parse(line));
});

afterAll(() => rmSync(directory, { recursive: true }));

it.each(Object.keys(PICTURES))('finds the four people in %s', name => {
  const { detections } = results.find(({ file }) => file === name)!;
  const person = {
    cls: 'person',
    box: { y: expect.closeTo(0.41, 1), h: expect.closeTo(0.18, 1) },
  };
  expect(detections.filter(({ score }) => score >= 0.6)).toMatchObject(
    Array(4).fill(person)
  );
});

it('finds nothing in a black picture', () => {
  expect(results.at(-1)).toEqual({ file: 'black.png', detections: [] });
});

it.each([
  ['missing.jpg', /^missing.jpg: no such file or directory\n$/],
  ['notes.jpg', /^notes.jpg: not a readable image \(.+\)\n$/],
  ['.', /^\.: is a directory\n$/],
])('fails with one message for %s', (path, message) => {
  expect(runDetect(path)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
