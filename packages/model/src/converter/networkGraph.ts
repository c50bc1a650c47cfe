// Converts the network's layers to TensorFlow Lite operators.
import { applyOperator, type Tensor, type TensorFormat } from '../tflite/graph';
import { concatenate, padImage, resize } from '../tflite/operations';
import { PADDING } from '../tflite/schema';
import {
  type ConvolutionWeights,
  type Layer,
  LEAKY_RELU_SLOPE,
} from './network';
import {
  type ActivationRanges,
  createWeightTensors,
  getActivationFormat,
} from './quantization';

export function applyLeakyRelu(input: Tensor, format: TensorFormat): Tensor {
  return applyOperator('LEAKY_RELU', [input], {
    format,
    options: { alpha: LEAKY_RELU_SLOPE },
  });
}

export function convolve(
  input: Tensor,
  { stride = 1, ...weights }: ConvolutionWeights & { stride?: number },
  format: TensorFormat
): Tensor {
  const [, height, width] = input.shape;
  // With a stride of 2, SAME pads the bottom right and PyTorch the top left.
  const [paddedInput, padding] =
    stride === 1
      ? [input, PADDING.same]
      : [padImage(input, 1, 0), PADDING.valid];
  return applyOperator(
    'CONV_2D',
    [paddedInput, ...createWeightTensors(input, weights)],
    {
      shape: [1, height / stride, width / stride, weights.filters.length],
      format,
      options: { padding, strideW: stride, strideH: stride },
    }
  );
}

/** Prepends a row or column of the lowest value; PADV2 does this more slowly. */
function prependLowest(input: Tensor, axis: number): Tensor {
  const { type, quantization } = input;
  const shape = input.shape.map((length, index) =>
    index === axis ? 1 : length
  );
  const size = shape.reduce((a, b) => a * b);
  const data = quantization
    ? new Int8Array(size).fill(-128)
    : new Float32Array(size).fill(-Infinity);
  return concatenate([{ type, quantization, shape, data }, input], axis);
}

function applyMaxPool(input: Tensor): Tensor {
  const { shape } = input;
  const paddedInput = prependLowest(prependLowest(input, 1), 2);
  return applyOperator('MAX_POOL_2D', [paddedInput], {
    shape: [1, shape[1] / 2, shape[2] / 2, shape[3]],
    options: {
      padding: PADDING.valid,
      strideW: 2,
      strideH: 2,
      filterWidth: 3,
      filterHeight: 3,
    },
  });
}

/**
 * Applies `outputLayers`, and the layers that they depend on, to a normalized
 * RGBA `image`. The result is int8 with `ranges` and float32 without.
 */
export function convertLayers(
  image: Tensor,
  outputLayers: Layer[],
  ranges?: ActivationRanges
): Map<Layer, Tensor> {
  const [, height, width] = image.shape;
  const tensors = new Map<Layer, Tensor>();

  function getTensor(layer: Layer): Tensor {
    if (!tensors.has(layer)) tensors.set(layer, convertLayer(layer));
    return tensors.get(layer)!;
  }

  function convertLayer(layer: Layer): Tensor {
    const inputs = layer.inputs.map(getTensor);
    const format = getActivationFormat(ranges?.[layer.name]);
    switch (layer.kind) {
      case 'convolution':
        return convolve(inputs[0] ?? image, layer, format);
      case 'leakyRelu':
        return applyLeakyRelu(inputs[0], format);
      case 'add':
        return applyOperator('ADD', inputs, { format });
      case 'concatenation':
        return concatenate(inputs, 3);
      case 'maxPool':
        return applyMaxPool(inputs[0]);
      case 'resize':
        return resize(
          inputs[0],
          height / layer.outputStride,
          width / layer.outputStride
        );
    }
  }

  outputLayers.forEach(getTensor);
  return tensors;
}
