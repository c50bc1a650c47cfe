// Writes a graph as a .tflite FlatBuffer. Fields are listed in the slot order of
// TensorFlow Lite's schema.fbs.
import { Builder } from 'flatbuffers';
import {
  type Operator,
  type Quantization,
  sortOperators,
  type Tensor,
} from './graph';
import {
  type OperatorName,
  OPERATORS,
  type OperatorSchema,
  type ScalarType,
  TENSOR_TYPES,
} from './schema';

const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';
const VECTOR_ALIGNMENT = 16;

/** A field with an undefined value is omitted. */
type Field = [type: ScalarType | 'offset', value: number | undefined];
const OMITTED: Field = ['offset', undefined];

function writeTable(builder: Builder, fields: Field[]): number {
  builder.startObject(fields.length);
  fields.forEach(([type, value], slot) => {
    if (value === undefined) return;
    if (type === 'offset') builder.addFieldOffset(slot, value, 0);
    else if (type === 'int8') builder.addFieldInt8(slot, value, null);
    else if (type === 'int32') builder.addFieldInt32(slot, value, null);
    else builder.addFieldFloat32(slot, value, null);
  });
  return builder.endObject();
}

function writeVector(
  builder: Builder,
  data: ArrayBufferView,
  elementSize: number
): number {
  const bytes = new Int8Array(data.buffer, data.byteOffset, data.byteLength);
  builder.startVector(
    elementSize,
    bytes.length / elementSize,
    VECTOR_ALIGNMENT
  );
  for (let index = bytes.length - 1; index >= 0; index--) {
    builder.writeInt8(bytes[index]);
  }
  return builder.endVector();
}

function writeInt32Vector(builder: Builder, values: number[]): number {
  return writeVector(builder, Int32Array.from(values), 4);
}

function writeOffsetVector(builder: Builder, offsets: number[]): number {
  builder.startVector(4, offsets.length, 4);
  [...offsets].reverse().forEach(offset => builder.addOffset(offset));
  return builder.endVector();
}

function writeQuantization(
  builder: Builder,
  { scales, zeroPoint }: Quantization
): number {
  const zeroPoints = new BigInt64Array(scales.length).fill(BigInt(zeroPoint));
  return writeTable(builder, [
    OMITTED, // min
    OMITTED, // max
    ['offset', writeVector(builder, Float32Array.from(scales), 4)],
    ['offset', writeVector(builder, zeroPoints, 8)],
  ]);
}

function writeTensor(
  builder: Builder,
  { shape, type, quantization }: Tensor,
  index: number
): number {
  return writeTable(builder, [
    ['offset', writeInt32Vector(builder, shape)],
    ['int8', TENSOR_TYPES[type]],
    ['int32', index + 1], // Buffer 0 is reserved.
    ['offset', builder.createString(`tensor_${index}`)],
    ['offset', quantization && writeQuantization(builder, quantization)],
  ]);
}

function writeBuffer(builder: Builder, data?: ArrayBufferView): number {
  return writeTable(builder, [
    ['offset', data && writeVector(builder, data, 1)],
  ]);
}

function writeOperatorCode(builder: Builder, name: OperatorName): number {
  const { code } = OPERATORS[name];
  return writeTable(builder, [
    ['int8', code],
    OMITTED, // custom_code
    OMITTED, // version
    ['int32', code],
  ]);
}

export function serializeModel(input: Tensor, outputs: Tensor[]): Uint8Array {
  const builder = new Builder();
  const operators = sortOperators(outputs);
  const operatorNames = [...new Set(operators.map(({ name }) => name))];
  const tensors = [
    ...new Set(
      operators.flatMap(operator => [...operator.inputs, ...operator.outputs])
    ),
  ];

  function writeTensorIndices(selection: Tensor[]): number {
    return writeInt32Vector(
      builder,
      selection.map(tensor => tensors.indexOf(tensor))
    );
  }

  function writeOperator(operator: Operator): number {
    const { optionsType, options = {} }: OperatorSchema =
      OPERATORS[operator.name];
    const optionFields = Object.entries(options).map(([key, type]): Field => [
      type,
      operator.options[key],
    ]);
    return writeTable(builder, [
      ['int32', operatorNames.indexOf(operator.name)],
      ['offset', writeTensorIndices(operator.inputs)],
      ['offset', writeTensorIndices(operator.outputs)],
      ['int8', optionsType],
      ['offset', optionsType && writeTable(builder, optionFields)],
    ]);
  }

  const tensorOffsets = tensors.map((tensor, index) =>
    writeTensor(builder, tensor, index)
  );
  const subgraph = writeTable(builder, [
    ['offset', writeOffsetVector(builder, tensorOffsets)],
    ['offset', writeTensorIndices([input])],
    ['offset', writeTensorIndices(outputs)],
    ['offset', writeOffsetVector(builder, operators.map(writeOperator))],
  ]);
  const codeOffsets = operatorNames.map(name =>
    writeOperatorCode(builder, name)
  );
  const bufferOffsets = [
    writeBuffer(builder),
    ...tensors.map(({ data }) => writeBuffer(builder, data)),
  ];
  const model = writeTable(builder, [
    ['int32', SCHEMA_VERSION],
    ['offset', writeOffsetVector(builder, codeOffsets)],
    ['offset', writeOffsetVector(builder, [subgraph])],
    OMITTED, // description
    ['offset', writeOffsetVector(builder, bufferOffsets)],
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
