// Assembles the detector's graph, from RGBA pixels to candidate boxes.
import { CANDIDATE_COUNT, type Size } from '@gapwise/shared/vision/modelLayout';
import {
  applyOperator,
  createFloatConstant,
  createInt32Constant,
  type Tensor,
} from '../tflite/graph';
import {
  concatenate,
  convertToFloat,
  findTopIndices,
  gather,
  padTopLeft,
  reshape,
  slice,
  sumLastAxis,
} from '../tflite/operations';
import { PADDING } from '../tflite/schema';
import { serializeModel } from '../tflite/serialize';
import type { ConvolutionLayer, Layer } from './network';
import { createWeightTensors } from './quantization';

const range = (length: number) => Array.from({ length }, (_, index) => index);
const HEAD_CHANNELS = [0, 1, 3, 2, 5, 7, ...range(44).map(bin => 80 + bin)];

export function convertModel(
  heads: ConvolutionLayer[],
  { width, height }: Size
): Uint8Array {
  const pixels: Tensor = {
    name: 'pixels',
    type: 'uint8',
    shape: [1, height, width, 4],
    quantization: { scales: [1], zeroPoint: 0 },
  };
  const image = applyOperator(
    'CONV_2D',
    [
      convertToFloat(pixels),
      createFloatConstant(
        [0, 0, 1 / 57.375, 0, 0, 1 / 57.12, 0, 0, 1 / 58.395, 0, 0, 0],
        [3, 1, 1, 4]
      ),
      createFloatConstant([
        -103.53 / 57.375,
        -116.28 / 57.12,
        -123.675 / 58.395,
      ]),
    ],
    { shape: [1, height, width, 3], options: { strideW: 1, strideH: 1 } }
  );
  const tensors = new Map<Layer, Tensor>();
  function getTensor(layer: Layer): Tensor {
    if (!tensors.has(layer)) tensors.set(layer, convertLayer(layer));
    return tensors.get(layer)!;
  }
  function convertLayer(layer: Layer): Tensor {
    const inputs = layer.inputs.map(getTensor);
    const [input = image] = inputs;
    const [, rows, columns, channels] = input.shape;
    switch (layer.kind) {
      case 'add':
        return applyOperator('ADD', inputs);
      case 'concatenation':
        return concatenate(inputs, 3);
      case 'leakyRelu':
        return applyOperator('LEAKY_RELU', inputs, { options: { alpha: 0.1 } });
      case 'resize': {
        const size = [height / layer.outputStride, width / layer.outputStride];
        return applyOperator(
          'RESIZE_BILINEAR',
          [input, createInt32Constant(size)],
          { shape: [1, ...size, channels], options: { halfPixelCenters: 1 } }
        );
      }
      case 'maxPool':
        return applyOperator('MAX_POOL_2D', [padTopLeft(input, 1)], {
          shape: [1, rows / 2, columns / 2, channels],
          options: {
            padding: PADDING.valid,
            strideW: 2,
            strideH: 2,
            filterWidth: 3,
            filterHeight: 3,
          },
        });
      case 'convolution': {
        const { stride } = layer;
        return applyOperator(
          'CONV_2D',
          [
            stride === 1 ? input : padTopLeft(input, 1),
            ...createWeightTensors(input, layer),
          ],
          {
            shape: [1, rows / stride, columns / stride, layer.filters.length],
            options: {
              padding: stride === 1 ? PADDING.same : PADDING.valid,
              strideW: stride,
              strideH: stride,
            },
          }
        );
      }
    }
  }
  const maps = heads.map(head =>
    getTensor({
      ...head,
      filters: HEAD_CHANNELS.map(c => head.filters[c]),
      biases: HEAD_CHANNELS.map(c => head.biases[c]),
    })
  );
  const cells = concatenate(
    maps.map(map => reshape(map, [map.shape[1] * map.shape[2], 50])),
    0
  );
  const centres = maps.flatMap(({ shape: [, rows, columns] }) =>
    range(rows * columns).flatMap(index => {
      const centre = [
        ((index % columns) + 0.5) / columns,
        (Math.floor(index / columns) + 0.5) / rows,
      ];
      return [...centre, ...centre];
    })
  );
  const steps = maps.flatMap(({ shape: [, rows, columns] }) =>
    range(rows * columns).flatMap(() => [
      -1 / columns,
      -1 / rows,
      1 / columns,
      1 / rows,
    ])
  );
  const scores = applyOperator('LOGISTIC', [slice(cells, 1, 0, 6)]);
  const top = findTopIndices(sumLastAxis(scores), CANDIDATE_COUNT);
  const bins = applyOperator(
    'SOFTMAX',
    [reshape(slice(gather(cells, 0, top), 1, 6, 50), [CANDIDATE_COUNT, 4, 11])],
    { options: { beta: 1 } }
  );
  const distances = sumLastAxis(
    applyOperator('MUL', [bins, createFloatConstant(range(11))])
  );
  const gatherCells = (values: number[]) =>
    gather(createFloatConstant(values, [cells.shape[0], 4]), 0, top);
  const boxes = applyOperator('ADD', [
    gatherCells(centres),
    applyOperator('MUL', [distances, gatherCells(steps)]),
  ]);
  return serializeModel(pixels, [
    concatenate([boxes, gather(scores, 0, top)], 1),
  ]);
}
