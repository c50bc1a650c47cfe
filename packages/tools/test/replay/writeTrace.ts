// Writes traces into a temporary directory that is removed after the tests.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const traceDirectory = mkdtempSync(join(tmpdir(), 'gapwise-'));
afterAll(() => rmSync(traceDirectory, { recursive: true }));

export const FIX_LINE =
  '{"t":0,"fix":{"latitude":49,"longitude":8.4,"accuracy":5,"speed":10}}';

export function createCarLine(t: number): string {
  return `{"t":${t},"detections":[{"cls":"car","score":0.55,"box":{"x":0.35,"y":0.4,"w":0.3,"h":0.4}}]}`;
}

export const RED_CAR_TRACE = [
  FIX_LINE,
  ...[0, 100, 200].map(createCarLine),
].join('\n');

export function writeTrace(text: string, name = 'drive.jsonl'): string {
  const path = join(traceDirectory, name);
  writeFileSync(path, text);
  return path;
}
