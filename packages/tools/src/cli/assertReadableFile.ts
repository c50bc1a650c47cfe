// Validates a file path argument.
import { access, constants, stat } from 'node:fs/promises';
import { getSystemErrorMap } from 'node:util';
import { InputError } from './inputError';

/** Throws an `InputError` that names `path` unless it is a readable file. */
export async function assertReadableFile(path: string): Promise<void> {
  await access(path, constants.R_OK).catch(({ errno }: { errno: number }) => {
    throw new InputError(`${path}: ${getSystemErrorMap().get(errno)?.[1]}`);
  });
  if ((await stat(path)).isDirectory()) {
    throw new InputError(`${path}: is a directory`);
  }
}
