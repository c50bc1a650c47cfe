// Checks that autolinking and codegen cover every dependency with native code.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appPackage from '../../package.json';
import {
  resolvePackagePath,
  runReactNative,
  type Platform,
} from './reactNativeCli.mjs';

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<Platform, object | null> }>
  >;
}

function readCodegenName(library: string): string | undefined {
  const manifest = readFileSync(
    resolvePackagePath(library, 'package.json'),
    'utf8'
  );
  return JSON.parse(manifest).codegenConfig?.name;
}

export function checkNativeLibraries(
  platform: Platform,
  outputDirectory: string
): void {
  const libraries = Object.keys(appPackage.dependencies).filter(name =>
    existsSync(resolvePackagePath(name, 'android'))
  );
  assert(libraries.length > 0, 'No native library is installed');

  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  const outputPath = path.join(outputDirectory, 'codegen');
  runReactNative('codegen', { platform, outputPath });
  const generatedNames = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  }).map(file => path.parse(file).name);

  for (const library of libraries) {
    assert(
      config.dependencies[library]?.platforms[platform],
      `${library} is not autolinked on ${platform}`
    );
    // Nitro libraries ship their generated code and have no codegen name.
    const codegenName = readCodegenName(library);
    assert(
      !codegenName || generatedNames.includes(codegenName),
      `Codegen did not write ${codegenName} for ${library} on ${platform}`
    );
  }
  console.log(
    `${platform}: ${libraries.length} libraries autolinked, codegen complete`
  );
}
