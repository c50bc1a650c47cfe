// Runs the bundled model with react-native-fast-tflite.
import { loadTensorflowModel } from 'react-native-fast-tflite';
import type { Detector, Orientation } from '@gapwise/shared/types';
import { createDetector } from '@gapwise/shared/vision/detector';
import landscapeModel from '../assets/models/detector_landscape.tflite';
import portraitModel from '../assets/models/detector_portrait.tflite';

const MODEL_ASSETS = { landscape: landscapeModel, portrait: portraitModel };

export async function loadDetector(
  orientation: Orientation
): Promise<Detector> {
  // No delegates: the library does not fall back to the CPU when one fails.
  const model = await loadTensorflowModel(MODEL_ASSETS[orientation], []);
  return createDetector(
    {
      run: input => model.run([input.buffer]),
      dispose: () => model.dispose(),
    },
    orientation
  );
}
