// Reads the app's files for the tests of the native projects.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readProjectFile(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Returns the absolute path of each file under `directory`. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(resolveProjectPath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => file.endsWith(extension))
    .map(file => resolveProjectPath(directory, file));
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
