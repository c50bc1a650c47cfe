// int8 quantization of activations and convolution weights.
import {
  createFloatConstant,
  FLOAT32,
  type Tensor,
  type TensorFormat,
} from '../tflite/graph';
import type { ConvolutionWeights } from './network';

/** The `[min, max]` of each activation, by layer name. Each range spans zero. */
export type ActivationRanges = Record<string, number[]>;

/** Returns the int8 format that covers `range`, or float32 without a range. */
export function getActivationFormat(range?: number[]): TensorFormat {
  if (!range) return FLOAT32;
  const [min, max] = range;
  const scale = (max - min) / 255;
  const zeroPoint = Math.round(-128 - min / scale);
  return { type: 'int8', quantization: { scales: [scale], zeroPoint } };
}

/** Both views run the same layers, and the file holds each filter once. */
const quantizedFilters = new WeakMap<Float32Array[], Tensor>();

/** Quantizes symmetrically, with one scale for each output channel. */
function quantizeFilters(filters: Float32Array[], shape: number[]): Tensor {
  const scales = filters.map(
    filter =>
      filter.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0) / 127
  );
  const data = new Int8Array(filters.length * filters[0].length);
  filters.forEach((filter, index) =>
    data.set(
      filter.map(weight => Math.round(weight / scales[index])),
      index * filter.length
    )
  );
  return { type: 'int8', shape, data, quantization: { scales, zeroPoint: 0 } };
}

/** Returns the filter and bias of a convolution, in the precision of `input`. */
export function createWeightTensors(
  input: Tensor,
  { kernelSize, filters, biases }: ConvolutionWeights
): [filter: Tensor, bias: Tensor] {
  const shape = [filters.length, kernelSize, kernelSize, input.shape[3]];
  if (!input.quantization) {
    const weights = filters.flatMap(filter => [...filter]);
    return [createFloatConstant(weights, shape), createFloatConstant(biases)];
  }

  const filter =
    quantizedFilters.get(filters) ?? quantizeFilters(filters, shape);
  quantizedFilters.set(filters, filter);
  const [inputScale] = input.quantization.scales;
  const scales = filter.quantization!.scales.map(scale => scale * inputScale);
  const bias: Tensor = {
    type: 'int32',
    shape: [biases.length],
    data: Int32Array.from(biases, (value, index) =>
      Math.round(value / scales[index])
    ),
    quantization: { scales, zeroPoint: 0 },
  };
  return [filter, bias];
}
