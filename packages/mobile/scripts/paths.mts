// Resolves paths inside packages/mobile, whatever the working directory is.
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');

export function resolveAppPath(relativePath: string): string {
  return path.join(APP_DIRECTORY, relativePath);
}
