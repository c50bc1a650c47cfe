// The app's detector and model files, under Node.
import { readFile } from 'node:fs/promises';
import type { Detector, Orientation } from '@gapwise/shared/types';
import { createDetector } from '@gapwise/shared/vision/detector';
import { createNodeRuntime } from './nodeRuntime';
import { getModelPath } from './paths';

export async function loadNodeDetector(
  orientation: Orientation
): Promise<Detector> {
  const modelBytes = await readFile(getModelPath(orientation));
  return createDetector(await createNodeRuntime(modelBytes), orientation);
}
