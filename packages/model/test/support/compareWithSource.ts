// Runs NanoDet's source graph in TensorFlow.js, and prints as JSON how far the
// converted models' candidates lie from its confident cells. LiteRT.js is an ES
// module, so Jest runs this file as a child process.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Orientation } from '@gapwise/shared/types';
import {
  CANDIDATE_ROW_LENGTH,
  FRAME_SIZES,
} from '@gapwise/shared/vision/modelLayout';
import '@tensorflow/tfjs-backend-cpu';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import sharp from 'sharp';
import {
  convertModel,
  createPixelsInput,
} from '../../src/converter/detectorGraph';
import { parseHeads } from '../../src/converter/heads';
import { createViews } from '../../src/converter/inputGraph';
import { readSourceGraph } from '../../src/converter/sourceGraph';
import { type Band, DETAIL_LAYOUTS } from '../../src/converter/viewLayout';
import { createNodeRuntime } from '../../src/nodeRuntime';
import { getModelPath, SOURCE_MODEL_DIRECTORY } from '../../src/paths';
import { serializeModel } from '../../src/tflite/serialize';

/** Person, bicycle, motorcycle, car, bus and truck. */
const COCO_CHANNELS = [0, 1, 3, 2, 5, 7];
const MIN_SCORE = 0.4;

const orientation = process.argv[2] as Orientation;
const layout = DETAIL_LAYOUTS[orientation];
const sourceGraph = readSourceGraph(SOURCE_MODEL_DIRECTORY);
const pixels = await sharp(
  fileURLToPath(new URL('crossing.jpg', import.meta.url))
)
  .resize(FRAME_SIZES[orientation])
  .ensureAlpha()
  .raw()
  .toBuffer();

async function runModel(modelBytes: Uint8Array): Promise<Float32Array> {
  const runtime = await createNodeRuntime(modelBytes);
  const [output] = await runtime.run(new Uint8Array(pixels));
  return new Float32Array(output);
}

/** Returns the detail view as the source graph expects it: planar BGR. */
async function computeSourceInput(): Promise<tf.Tensor> {
  const input = createPixelsInput(orientation);
  const { image } = createViews(input, layout).detail;
  const rgba = tf.tensor(
    await runModel(serializeModel(input, [image])),
    image.shape
  );
  return tf.transpose(tf.gather(rgba, [2, 1, 0], 3), [0, 3, 1, 2]);
}

/** Feeds the nodes that fix the graph at 416x416, so that any size runs. */
function runSourceGraph(image: tf.Tensor): tf.Tensor[] {
  const readFile = (name: string) =>
    readFileSync(join(SOURCE_MODEL_DIRECTORY, name));
  const model = loadGraphModelSync([
    JSON.parse(readFile('nanodet.json').toString()),
    new Uint8Array(readFile('nanodet.bin')).buffer,
  ]);
  const findNodes = (op: string) =>
    [...sourceGraph.nodes.values()].filter(node => node.op === op);
  const feeds: tf.NamedTensorMap = {
    'PartitionedCall/Pad': tf.pad(
      image,
      [0, 0, 1, 1].map(size => [size, size])
    ),
  };
  for (const { input } of findNodes('ResizeBilinear')) {
    const [side] = sourceGraph.constants.get(input[1])!.values;
    feeds[input[1]] = tf.tensor1d(
      image.shape.slice(2).map(length => (length * side) / 416),
      'int32'
    );
  }
  return model.execute(
    feeds,
    findNodes('SplitV').map(({ input }) => input[0])
  ) as tf.Tensor[];
}

function mapToFrame(viewPosition: number, bands: Band[]): number {
  let remaining = Math.max(0, viewPosition);
  let framePosition = 0;
  for (const [frameLength, viewLength] of bands) {
    framePosition += frameLength * Math.min(1, remaining / viewLength);
    remaining = Math.max(0, remaining - viewLength);
  }
  return framePosition / bands.reduce((sum, [length]) => sum + length, 0);
}

/** Decodes each cell of a head to a row in the converted model's layout. */
function decodeHead(head: tf.Tensor, stride: number): number[][] {
  const width = head.shape[3]!;
  const [logits, bins] = tf.split(
    tf.transpose(tf.reshape(head, [124, -1])),
    [80, 44],
    1
  );
  const distances = tf
    .sum(tf.mul(tf.softmax(tf.reshape(bins, [-1, 4, 11])), tf.range(0, 11)), 2)
    .arraySync() as number[][];
  return (tf.sigmoid(logits).arraySync() as number[][]).map((scores, cell) => {
    const [left, top, right, bottom] = distances[cell];
    const x = (cell % width) + 0.5;
    const y = Math.floor(cell / width) + 0.5;
    return [
      ...[x - left, x + right].map(edge =>
        mapToFrame(edge * stride, layout.columns)
      ),
      ...[y - top, y + bottom].map(edge =>
        mapToFrame(edge * stride, layout.rows)
      ),
      ...COCO_CHANNELS.map(channel => scores[channel]),
      Math.max(
        ...scores.filter((_, channel) => !COCO_CHANNELS.includes(channel))
      ),
    ];
  });
}

/** The largest difference between an expected row and its closest output row. */
async function measureMaxError(
  expectedRows: number[][],
  modelBytes: Uint8Array
): Promise<number> {
  const actualRows = tf.reshape(await runModel(modelBytes), [
    -1,
    1,
    CANDIDATE_ROW_LENGTH,
  ]);
  const errors = tf.max(tf.abs(tf.sub(actualRows, expectedRows)), 2);
  return tf.max(tf.min(errors, 0)).dataSync()[0];
}

const expectedRows = runSourceGraph(await computeSourceInput())
  .flatMap((head, index) => decodeHead(head, 8 << index))
  .filter(row => Math.max(...row.slice(4, 10)) >= MIN_SCORE);
console.log(
  JSON.stringify({
    cellCount: expectedRows.length,
    floatError: await measureMaxError(
      expectedRows,
      convertModel(parseHeads(sourceGraph), orientation)
    ),
    int8Error: await measureMaxError(
      expectedRows,
      readFileSync(getModelPath(orientation))
    ),
  })
);
