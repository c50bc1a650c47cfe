// int8 quantization of activations and convolution weights.
import type { Tensor, TensorFormat } from '../tflite/graph';
import type { ConvolutionWeights } from './network';

/** Returns the int8 format that covers `min` to `max`, which must span zero. */
export function createInt8Format(min: number, max: number): TensorFormat {
  const scale = (max - min) / 255;
  const zeroPoint = Math.round(-128 - min / scale);
  return { type: 'int8', quantization: { scales: [scale], zeroPoint } };
}

/** Returns the filter and bias of a convolution, in the precision of `input`. */
export function createWeightTensors(
  input: Tensor,
  { kernelSize, filters, biases }: ConvolutionWeights
): [filter: Tensor, bias: Tensor] {
  const shape = [filters.length, kernelSize, kernelSize, input.shape[3]];
  const filterLength = filters[0].length;
  const scales = filters.map(
    filter => Math.max(1e-6, ...filter.map(Math.abs)) / 127
  );
  const data = new Int8Array(filters.length * filterLength);
  filters.forEach((filter, index) =>
    data.set(
      filter.map(weight => Math.round(weight / scales[index])),
      index * filterLength
    )
  );
  return [
    { type: 'int8', shape, data, quantization: { scales, zeroPoint: 0 } },
    {
      type: 'float32',
      shape: [biases.length],
      data: Float32Array.from(biases),
    },
  ];
}
