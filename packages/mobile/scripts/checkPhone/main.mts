// Runs the steps of both release builds that need no Android or Apple SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { resolveAppPath } from '../paths.mjs';
import { checkNativeLibraries } from './nativeLibraries.mjs';
import { PLATFORMS } from './reactNativeCli.mjs';
import { checkReleaseBundle } from './releaseBundle.mjs';

for (const platform of PLATFORMS) {
  const outputDirectory = resolveAppPath(`build/${platform}`);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  checkNativeLibraries(platform, outputDirectory);
  checkReleaseBundle(platform, outputDirectory);
}
