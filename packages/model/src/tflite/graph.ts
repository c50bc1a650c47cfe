// A TensorFlow Lite graph as immutable values: each tensor is a model input, a
// constant, or the result of the operator that it refers to.
import type { OperatorName, TensorType } from './schema';

/** real = scale * (stored - zeroPoint). Several scales apply along axis 0. */
export interface Quantization {
  scales: number[];
  zeroPoint: number;
}

export interface TensorFormat {
  type: TensorType;
  quantization?: Quantization;
}

export interface Tensor extends TensorFormat {
  shape: number[];
  data?: ArrayBufferView;
  producer?: Operator;
}

export interface Operator {
  name: OperatorName;
  inputs: Tensor[];
  outputs: Tensor[];
  options: Record<string, number>;
}

export const FLOAT32: TensorFormat = { type: 'float32' };

export function createInt32Constant(
  values: number[],
  shape = [values.length]
): Tensor {
  return { type: 'int32', shape, data: Int32Array.from(values) };
}

export function createFloatConstant(
  values: number[],
  shape = [values.length]
): Tensor {
  return { type: 'float32', shape, data: Float32Array.from(values) };
}

interface OperatorSettings {
  /** Output shape; by default that of the first input. */
  shape?: number[];
  /** Output format; by default that of the first input. */
  format?: TensorFormat;
  options?: Operator['options'];
}

/** Applies an operator that has one output, and returns that output. */
export function applyOperator(
  name: OperatorName,
  inputs: Tensor[],
  {
    shape = inputs[0].shape,
    format = inputs[0],
    options = {},
  }: OperatorSettings = {}
): Tensor {
  const output: Tensor = {
    type: format.type,
    quantization: format.quantization,
    shape,
  };
  output.producer = { name, inputs, outputs: [output], options };
  return output;
}

/** Lists the operators that `outputs` depend on, in execution order. */
export function sortOperators(outputs: Tensor[]): Operator[] {
  const operators = new Set<Operator>();
  function visitTensor({ producer }: Tensor): void {
    if (!producer || operators.has(producer)) return;
    producer.inputs.forEach(visitTensor);
    operators.add(producer);
  }
  outputs.forEach(visitTensor);
  return [...operators];
}
