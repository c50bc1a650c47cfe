// Runs the React Native CLI as Gradle and Xcode do.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { APP_DIRECTORY, resolveAppPath } from '../paths.mjs';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export function resolvePackagePath(...segments: string[]): string {
  return resolveAppPath(path.join('../../node_modules', ...segments));
}

/** Passes `options` as `--name value` pairs and returns the standard output. */
export function runReactNative(
  command: string,
  options: Record<string, string> = {}
): string {
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync(
    process.execPath,
    [resolvePackagePath('react-native/cli.js'), command, ...args],
    {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
    }
  );
}
