// Reduces the source graph to its layers, in NHWC order. The graph was exported
// from PyTorch, so Transpose and Pad nodes wrap most of its operations.
import type { SourceConstant, SourceGraph } from './sourceGraph';

export interface ConvolutionWeights {
  kernelSize: number;
  /** One filter for each output channel, in height, width, input order. */
  filters: Float32Array[];
  biases: number[];
}

export type Layer = { name: string; inputs: Layer[] } & (
  | ({ kind: 'convolution'; stride: number } & ConvolutionWeights)
  | { kind: 'resize'; outputStride: number }
  | { kind: 'leakyRelu' | 'maxPool' | 'concatenation' | 'add' }
);

export type ConvolutionLayer = Extract<Layer, { kind: 'convolution' }>;

export const LEAKY_RELU_SLOPE = 0.1;
const SOURCE_INPUT_SIZE = 416;
const WRAPPER_OPS = ['Transpose', 'Pad', 'PadV2'];

/** Splits a TensorFlow HWIO kernel into one HWI filter for each output. */
function splitFilters({ shape, values }: SourceConstant): Float32Array[] {
  const outputCount = shape[3];
  return Array.from({ length: outputCount }, (_, output) =>
    new Float32Array(values.length / outputCount).map(
      (_, index) => values[index * outputCount + output]
    )
  );
}

function convertBgrFilterToRgba(filter: Float32Array): Float32Array {
  const converted = new Float32Array((filter.length / 3) * 4);
  for (let tap = 0; tap < filter.length / 3; tap++) {
    converted.set(filter.slice(tap * 3, tap * 3 + 3).reverse(), tap * 4);
  }
  return converted;
}

/**
 * Returns the last convolution of each detection head, finest stride first.
 * The layer that reads the image has no `inputs`, and expects RGBA.
 */
export function parseOutputLayers({
  nodes,
  constants,
}: SourceGraph): ConvolutionLayer[] {
  const layers = new Map<string, Layer>();

  function parseInputs(nodeNames: string[]): Layer[] {
    return nodeNames.flatMap(nodeName => {
      const { op, input } = nodes.get(nodeName)!;
      if (op === 'Const' || op === 'Placeholder') return [];
      if (WRAPPER_OPS.includes(op)) return parseInputs(input);
      if (!layers.has(nodeName)) layers.set(nodeName, parseLayer(nodeName));
      return [layers.get(nodeName)!];
    });
  }

  function parseLayer(nodeName: string): Layer {
    const { op, input } = nodes.get(nodeName)!;
    const name = nodeName.replace(/^PartitionedCall\/(onnx_tf_prefix_)?/, '');
    const producer = nodes.get(input[0])!;
    if (op === 'Add' && producer.op === 'Conv2D') {
      const kernel = constants.get(producer.input[1])!;
      const inputs = parseInputs(producer.input);
      const filters = splitFilters(kernel);
      return {
        kind: 'convolution',
        name,
        inputs,
        stride: Number(producer.attr.strides!.list.i[1]),
        kernelSize: kernel.shape[0],
        filters:
          inputs.length > 0 ? filters : filters.map(convertBgrFilterToRgba),
        biases: [...constants.get(input[1])!.values],
      };
    }

    const inputs = parseInputs(input);
    switch (op) {
      case 'Add':
        return { kind: 'add', name, inputs };
      case 'ConcatV2':
        return { kind: 'concatenation', name, inputs };
      case 'LeakyRelu':
        return { kind: 'leakyRelu', name, inputs };
      case 'MaxPool': {
        // Pooling first gives the same values from a quarter of the activations.
        const [activation] = inputs;
        return {
          ...activation,
          inputs: [{ kind: 'maxPool', name, inputs: activation.inputs }],
        };
      }
      case 'ResizeBilinear': {
        const [outputSize] = constants.get(input[1])!.values;
        const outputStride = SOURCE_INPUT_SIZE / outputSize;
        return { kind: 'resize', name, inputs, outputStride };
      }
      default:
        throw new Error(`${nodeName}: unsupported op ${op}`);
    }
  }

  return [...nodes.values()]
    .filter(node => node.op === 'SplitV')
    .flatMap(node => parseInputs(node.input))
    .filter(layer => layer.kind === 'convolution');
}
