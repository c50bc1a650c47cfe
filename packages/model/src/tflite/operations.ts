// Operators that change a tensor's shape, with their shape inference.
import {
  applyOperator,
  createInt32Constant,
  FLOAT32,
  type Tensor,
} from './graph';

function replaceAt(values: number[], index: number, value: number): number[] {
  return values.map((current, i) => (i === index ? value : current));
}

export function reshape(input: Tensor, shape: number[]): Tensor {
  return applyOperator('RESHAPE', [input, createInt32Constant(shape)], {
    shape,
  });
}

export function concatenate(inputs: Tensor[], axis: number): Tensor {
  const length = inputs.reduce((total, { shape }) => total + shape[axis], 0);
  return applyOperator('CONCATENATION', inputs, {
    shape: replaceAt(inputs[0].shape, axis, length),
    options: { axis },
  });
}

export function slice(
  input: Tensor,
  axis: number,
  start: number,
  end: number
): Tensor {
  const begin = input.shape.map((_, index) => (index === axis ? start : 0));
  const shape = replaceAt(input.shape, axis, end - start);
  return applyOperator(
    'SLICE',
    [input, createInt32Constant(begin), createInt32Constant(shape)],
    { shape }
  );
}

/** Adds `size` rows of zeros above an NHWC tensor and `size` columns left. */
export function padTopLeft(input: Tensor, size: number): Tensor {
  const [batch, height, width, channels] = input.shape;
  const paddings = createInt32Constant([0, 0, size, 0, size, 0, 0, 0], [4, 2]);
  return applyOperator('PAD', [input, paddings], {
    shape: [batch, height + size, width + size, channels],
  });
}

export function gather(input: Tensor, axis: number, indices: Tensor): Tensor {
  return applyOperator('GATHER', [input, indices], {
    shape: replaceAt(input.shape, axis, indices.shape[0]),
    options: { axis },
  });
}

export function sumLastAxis(input: Tensor): Tensor {
  const axis = createInt32Constant([input.shape.length - 1]);
  return applyOperator('SUM', [input, axis], {
    shape: input.shape.slice(0, -1),
  });
}

/** Returns the indices of the `count` largest values of a vector. */
export function findTopIndices(input: Tensor, count: number): Tensor {
  const shape = [count];
  const { producer } = applyOperator(
    'TOPK_V2',
    [input, createInt32Constant([count], [])],
    { shape }
  );
  const indices: Tensor = { type: 'int32', shape, producer };
  producer!.outputs.push(indices);
  return indices;
}

export function convertToFloat(input: Tensor): Tensor {
  return input.quantization
    ? applyOperator('DEQUANTIZE', [input], { format: FLOAT32 })
    : input;
}
