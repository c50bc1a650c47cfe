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
  if (inputs.length === 1) return inputs[0];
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
  if (end - start === input.shape[axis]) return input;
  const begin = input.shape.map((_, index) => (index === axis ? start : 0));
  const shape = replaceAt(input.shape, axis, end - start);
  return applyOperator(
    'SLICE',
    [input, createInt32Constant(begin), createInt32Constant(shape)],
    { shape }
  );
}

/** Pads the rows and columns of an NHWC tensor with zeros. */
export function padImage(input: Tensor, before: number, after: number): Tensor {
  const [batch, height, width, channels] = input.shape;
  const shape = [
    batch,
    before + height + after,
    before + width + after,
    channels,
  ];
  const paddings = createInt32Constant(
    [0, 0, before, after, before, after, 0, 0],
    [4, 2]
  );
  return applyOperator('PAD', [input, paddings], { shape });
}

export function resize(input: Tensor, height: number, width: number): Tensor {
  if (height === input.shape[1] && width === input.shape[2]) return input;
  const size = createInt32Constant([height, width]);
  return applyOperator('RESIZE_BILINEAR', [input, size], {
    shape: [1, height, width, input.shape[3]],
    options: { halfPixelCenters: 1 },
  });
}

/** Returns the rows of `input` at `indices`. */
export function gather(input: Tensor, indices: Tensor): Tensor {
  return applyOperator('GATHER', [input, indices], {
    shape: replaceAt(input.shape, 0, indices.shape[0]),
  });
}

/** Removes `axes` from `input` by reducing over them. */
export function reduce(
  name: 'SUM' | 'REDUCE_MIN' | 'REDUCE_MAX',
  input: Tensor,
  axes: number[]
): Tensor {
  return applyOperator(name, [input, createInt32Constant(axes)], {
    shape: input.shape.filter((_, axis) => !axes.includes(axis)),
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
