// Measures the range of each activation on sample frames, for int8 quantization.
import type { Frame } from '@gapwise/shared/types';
import { getMedian } from '@gapwise/shared/math/statistics';
import { createPixelsInput } from './converter/detectorGraph';
import { parseHeads } from './converter/heads';
import { createViews } from './converter/inputGraph';
import { convertLayers } from './converter/networkGraph';
import type { ActivationRanges } from './converter/quantization';
import { readSourceGraph } from './converter/sourceGraph';
import { DETAIL_LAYOUTS } from './converter/viewLayout';
import { createNodeRuntime } from './nodeRuntime';
import { SOURCE_MODEL_DIRECTORY } from './paths';
import { serializeModel } from './tflite/serialize';

/** Margin over the median frame's extremes. Rarer values saturate. */
const RANGE_MARGIN = 1.1;

/** `frames` must be landscape; both orientations share the result. */
export async function measureActivationRanges(
  frames: Frame[]
): Promise<ActivationRanges> {
  const heads = parseHeads(readSourceGraph(SOURCE_MODEL_DIRECTORY));
  const pixels = createPixelsInput('landscape');
  const tensors = convertLayers(
    createViews(pixels, DETAIL_LAYOUTS.landscape).detail.image,
    heads.flatMap(({ hidden, proposal }) => [hidden, proposal])
  );
  const runtime = await createNodeRuntime(
    serializeModel(pixels, [...tensors.values()])
  );

  const extremesByFrame: number[][][] = [];
  for (const frame of frames) {
    const outputs = await runtime.run(frame.pixels);
    extremesByFrame.push(
      outputs.map(output =>
        [Math.min, Math.max].map(select =>
          new Float32Array(output).reduce((a, b) => select(a, b), 0)
        )
      )
    );
  }
  runtime.dispose();

  const ranges: ActivationRanges = {};
  [...tensors.keys()].forEach((layer, index) => {
    // These keep the format of their input.
    if (layer.kind === 'maxPool' || layer.kind === 'resize') return;
    const range = [0, 1]
      .map(bound =>
        getMedian(extremesByFrame.map(extremes => extremes[index][bound]))
      )
      .map(value => Number((value * RANGE_MARGIN).toFixed(2)));
    // TensorFlow Lite concatenates int8 tensors only if they share one format.
    const targets = layer.kind === 'concatenation' ? layer.inputs : [layer];
    for (const { name } of targets) ranges[name] = range;
  });
  return ranges;
}
