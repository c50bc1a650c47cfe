// `npm run build:model`: writes the app's .tflite file for each orientation.
import { mkdirSync, writeFileSync } from 'node:fs';
import { ORIENTATIONS } from '@gapwise/shared/types';
import activationRanges from './activationRanges.json';
import { convertModel } from './converter/detectorGraph';
import { parseHeads } from './converter/heads';
import { readSourceGraph } from './converter/sourceGraph';
import { getModelPath, MODEL_DIRECTORY, SOURCE_MODEL_DIRECTORY } from './paths';

const heads = parseHeads(readSourceGraph(SOURCE_MODEL_DIRECTORY));
mkdirSync(MODEL_DIRECTORY, { recursive: true });
for (const orientation of ORIENTATIONS) {
  const path = getModelPath(orientation);
  writeFileSync(path, convertModel(heads, orientation, activationRanges));
  console.log(`Wrote ${path}`);
}
