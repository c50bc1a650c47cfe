// Runs a benchmark without a JIT, as JavaScript runs on a phone.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

/**
 * Runs the module at `entryUrl` under `node --jitless` and parses its stdout as
 * JSON. The module is bundled first, because tsx needs WebAssembly and
 * `--jitless` disables it.
 */
export function runJitless<Result>(entryUrl: URL): Result {
  const { outputFiles } = buildSync({
    entryPoints: [fileURLToPath(entryUrl)],
    bundle: true,
    format: 'esm',
    platform: 'node',
    write: false,
  });
  const stdout = execFileSync(
    process.execPath,
    ['--jitless', '--no-expose-wasm', '--input-type=module'],
    { input: outputFiles[0].text, encoding: 'utf8' }
  );
  return JSON.parse(stdout) as Result;
}
