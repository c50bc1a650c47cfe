// The entry wrapper of every command: working directory, errors and exit code.
import { InputError } from './inputError';

/**
 * Runs `main` in the directory where the user ran npm, so relative path
 * arguments need no resolving. An `InputError` becomes one line on stderr and
 * exit code 1; any other error is a defect and keeps its stack.
 */
export async function runCommand(main: () => Promise<unknown>): Promise<void> {
  process.chdir(process.env.INIT_CWD ?? '.');
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` closed the pipe.
    if (error.code === 'EPIPE') process.exit(0);
    throw error;
  });
  try {
    await main();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
