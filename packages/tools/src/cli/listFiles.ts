// Lists the files of one type in a directory argument.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { InputError } from './inputError';

/** Returns sorted paths. Throws an `InputError` if there are none. */
export async function listFiles(
  directory: string,
  extension: string
): Promise<string[]> {
  const names = await readdir(directory).catch(() => {
    throw new InputError(`${directory}: not a readable directory`);
  });
  const paths = names
    .filter(name => name.endsWith(extension))
    .map(name => join(directory, name));
  if (paths.length === 0) {
    throw new InputError(`${directory}: has no ${extension} files`);
  }
  return paths.sort();
}
