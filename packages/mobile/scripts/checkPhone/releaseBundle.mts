// Builds a release bundle, checks its contents and compiles it with hermesc.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { resolveAppPath } from '../paths.mjs';
import {
  resolvePackagePath,
  runReactNative,
  type Platform,
} from './reactNativeCli.mjs';

const REQUIRED_ASSETS = [
  'src/assets/models/detector_landscape.tflite',
  'src/assets/models/detector_portrait.tflite',
  'src/assets/sounds/beep.wav',
];
const SHIPPED_PATHS = [
  'index.js',
  'app.json',
  'package.json',
  'App.tsx',
  'src/',
  '../shared/src/',
].map(resolveAppPath);
const HERMESC_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function checkAssets(platform: Platform, outputDirectory: string) {
  for (const asset of REQUIRED_ASSETS) {
    const packagedPath =
      platform === 'android'
        ? `raw/${asset.replaceAll('/', '_')}`
        : `assets/${asset}`;
    assert(
      existsSync(path.join(outputDirectory, packagedPath)),
      `The ${platform} bundle lacks ${asset}`
    );
  }
}

function checkSources(sourceMapFile: string) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapFile, 'utf8')
  );
  assert(
    sources.includes(resolveAppPath('App.tsx')),
    `${sourceMapFile} does not list App.tsx`
  );
  const unexpectedSources = sources
    .filter(
      source => path.isAbsolute(source) && !source.includes('node_modules')
    )
    .filter(source => !SHIPPED_PATHS.some(prefix => source.startsWith(prefix)));
  assert(
    unexpectedSources.length === 0,
    `The bundle contains files that must not ship: ${unexpectedSources.join(', ')}`
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundleFile: string): number {
  const hermesc = resolvePackagePath(
    'hermes-compiler/hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc'
  );
  const bytecodeFile = `${bundleFile}.hbc`;
  execFileSync(hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  return statSync(bytecodeFile).size;
}

export function checkReleaseBundle(
  platform: Platform,
  outputDirectory: string
): void {
  const bundleFile = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapFile = `${bundleFile}.map`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // Both native builds leave minification to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundleFile,
    'sourcemap-output': sourceMapFile,
    'assets-dest': outputDirectory,
  });
  checkAssets(platform, outputDirectory);
  checkSources(sourceMapFile);
  const bytecodeMb = (compileBytecode(bundleFile) / 1e6).toFixed(2);
  console.log(
    `${platform}: release bundle checked, ${bytecodeMb} MB of bytecode`
  );
}
