// Reads NanoDet-g, a TensorFlow.js graph model, from its npm package.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const SHA256_BY_FILE = {
  'nanodet.json':
    '4495eb0ec74bd33ee40a79aa06ebc1ccd7e28be1bf7355d93ffb570b8d77f45d',
  'nanodet.bin':
    '5d0e4f8c4eded666287330be03017d494787d35f523fd77ca23f59db984a4ad9',
};

export interface SourceNode {
  name: string;
  op: string;
  input: string[];
  attr: { strides?: { list: { i: string[] } } };
}

export interface SourceConstant {
  shape: number[];
  values: Float32Array;
}

export interface SourceGraph {
  nodes: Map<string, SourceNode>;
  constants: Map<string, SourceConstant>;
}

interface ModelJson {
  modelTopology: { node: SourceNode[] };
  weightsManifest: {
    weights: { name: string; shape: number[]; dtype: 'float32' | 'int32' }[];
  }[];
}

function readVerifiedFile(
  directory: string,
  fileName: keyof typeof SHA256_BY_FILE
): Buffer {
  const path = join(directory, fileName);
  const bytes = readFileSync(path);
  const actual = createHash('sha256').update(bytes).digest('hex');
  const expected = SHA256_BY_FILE[fileName];
  if (actual !== expected) {
    throw new Error(`${path}: SHA-256 is ${actual}, expected ${expected}`);
  }
  return bytes;
}

function decodeFloat16(bits: number): number {
  const exponent = (bits >> 10) & 0x1f;
  const fraction = (bits & 0x3ff) / 0x400;
  const magnitude =
    exponent === 0
      ? fraction * 2 ** -14
      : (1 + fraction) * 2 ** (exponent - 15);
  return bits & 0x8000 ? -magnitude : magnitude;
}

/** Throws unless both files in `directory` match their checksums. */
export function readSourceGraph(directory: string): SourceGraph {
  const { modelTopology, weightsManifest }: ModelJson = JSON.parse(
    readVerifiedFile(directory, 'nanodet.json').toString()
  );
  const bytes = readVerifiedFile(directory, 'nanodet.bin');

  const constants = new Map<string, SourceConstant>();
  let offset = 0;
  for (const { name, shape, dtype } of weightsManifest[0].weights) {
    const values = new Float32Array(shape.reduce((a, b) => a * b, 1));
    for (let index = 0; index < values.length; index++) {
      // The package stores every float32 constant as float16.
      values[index] =
        dtype === 'int32'
          ? bytes.readInt32LE(offset)
          : decodeFloat16(bytes.readUInt16LE(offset));
      offset += dtype === 'int32' ? 4 : 2;
    }
    constants.set(name, { shape, values });
  }
  const nodes = new Map(modelTopology.node.map(node => [node.name, node]));
  return { nodes, constants };
}
