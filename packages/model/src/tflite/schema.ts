// The part of TensorFlow Lite's schema.fbs that the converter uses.

export const TENSOR_TYPES = { float32: 0, int32: 2, uint8: 3, int8: 9 };
export type TensorType = keyof typeof TENSOR_TYPES;

export const PADDING = { same: 0, valid: 1 };

export type ScalarType = 'int8' | 'int32' | 'float32';

export interface OperatorSchema {
  /** Value in the BuiltinOperator enum. */
  code: number;
  /** Value in the BuiltinOptions union. */
  optionsType?: number;
  /** Fields of the options table, in slot order. */
  options?: Record<string, ScalarType>;
}

const WINDOW_OPTIONS = {
  padding: 'int8',
  strideW: 'int32',
  strideH: 'int32',
} as const;
const POOL_OPTIONS = {
  ...WINDOW_OPTIONS,
  filterWidth: 'int32',
  filterHeight: 'int32',
} as const;

export const OPERATORS = {
  ADD: { code: 0, optionsType: 11 },
  CONCATENATION: { code: 2, optionsType: 10, options: { axis: 'int32' } },
  CONV_2D: { code: 3, optionsType: 1, options: WINDOW_OPTIONS },
  DEPTHWISE_CONV_2D: {
    code: 4,
    optionsType: 2,
    options: { ...WINDOW_OPTIONS, depthMultiplier: 'int32' },
  },
  DEQUANTIZE: { code: 6 },
  DIV: { code: 42, optionsType: 29 },
  GATHER: { code: 36, optionsType: 23 },
  LEAKY_RELU: { code: 98, optionsType: 75, options: { alpha: 'float32' } },
  LOGISTIC: { code: 14 },
  MAX_POOL_2D: { code: 17, optionsType: 5, options: POOL_OPTIONS },
  MAXIMUM: { code: 55 },
  MINIMUM: { code: 57 },
  MUL: { code: 18, optionsType: 21 },
  PAD: { code: 34 },
  QUANTIZE: { code: 114 },
  REDUCE_MAX: { code: 82, optionsType: 27 },
  REDUCE_MIN: { code: 89, optionsType: 27 },
  RESHAPE: { code: 22 },
  RESIZE_BILINEAR: {
    code: 23,
    optionsType: 15,
    options: {
      newHeight: 'int32',
      newWidth: 'int32',
      alignCorners: 'int8',
      halfPixelCenters: 'int8',
    },
  },
  SLICE: { code: 65 },
  SOFTMAX: { code: 25, optionsType: 9, options: { beta: 'float32' } },
  SQRT: { code: 75 },
  SUB: { code: 41, optionsType: 28 },
  SUM: { code: 74, optionsType: 27 },
  TOPK_V2: { code: 48 },
} satisfies Record<string, OperatorSchema>;
export type OperatorName = keyof typeof OPERATORS;
