// Starts LiteRT.js under Node. The library targets browsers, so this module
// provides the globals through which a web worker would load it.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { createLiteRtRuntime, type LiteRtRuntime } from './liteRtRuntime';
import { LITERT_WASM_DIRECTORY } from './paths';

/** Evaluates Emscripten's loader, a classic script that defines a global. */
function importScripts(path: string): void {
  const evaluateScript = new Function(
    'require',
    '__dirname',
    `${readFileSync(path, 'utf8')}\nself.ModuleFactory = ModuleFactory;`
  );
  evaluateScript(createRequire(path), dirname(path));
}

function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

async function startLiteRt(): Promise<void> {
  Object.assign(globalThis, {
    self: globalThis,
    importScripts,
    Module: { printErr: printRuntimeError },
  });
  // loadLiteRt always probes for WebGPU and warns, with a stack, without it.
  const { warn } = console;
  console.warn = () => {};
  await loadLiteRt(LITERT_WASM_DIRECTORY).finally(() => {
    console.warn = warn;
  });
}

export async function createNodeRuntime(
  modelBytes: Uint8Array
): Promise<LiteRtRuntime> {
  await (getGlobalLiteRtPromise() ?? startLiteRt());
  return createLiteRtRuntime(modelBytes);
}
