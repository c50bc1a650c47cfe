// NanoDet's detection heads, each with a cheap approximation that ranks its cells
// so that the head itself runs only on the best ones.
import type { RoadUserClass } from '@gapwise/shared/types';
import {
  type ConvolutionLayer,
  type ConvolutionWeights,
  LEAKY_RELU_SLOPE,
  parseOutputLayers,
} from './network';
import type { SourceGraph } from './sourceGraph';

/** A head outputs the COCO class logits, then four sides of distance bins. */
export const COCO_CLASS_COUNT = 80;
export const COCO_CHANNELS: Record<RoadUserClass, number> = {
  person: 0,
  bicycle: 1,
  car: 2,
  motorcycle: 3,
  bus: 5,
  truck: 7,
};

/** Motorcycles and buses also score highly as bicycles and trucks. */
const PROPOSAL_CLASSES = ['person', 'bicycle', 'car', 'truck'] as const;

/** The source computes `output(leakyRelu(hidden(features)))` for every cell. */
export interface Head {
  hidden: ConvolutionLayer;
  output: ConvolutionWeights;
  proposal: ConvolutionLayer;
}

export function selectChannels(
  { kernelSize, filters, biases }: ConvolutionWeights,
  channels: number[]
): ConvolutionWeights {
  return {
    kernelSize,
    filters: channels.map(channel => filters[channel]),
    biases: channels.map(channel => biases[channel]),
  };
}

/** Folds a head into one convolution by replacing its ReLU with the mean slope. */
function linearizeHead(
  hidden: ConvolutionLayer,
  output: ConvolutionWeights
): ConvolutionLayer {
  const meanSlope = (1 + LEAKY_RELU_SLOPE) / 2;
  const combineChannels = (
    weights: Float32Array,
    getValue: (channel: number) => number
  ) =>
    meanSlope *
    weights.reduce(
      (sum, weight, channel) => sum + weight * getValue(channel),
      0
    );
  return {
    ...hidden,
    name: `${hidden.name}_proposal`,
    filters: output.filters.map(weights =>
      hidden.filters[0].map((_, index) =>
        combineChannels(weights, channel => hidden.filters[channel][index])
      )
    ),
    biases: output.filters.map(
      (weights, index) =>
        output.biases[index] +
        combineChannels(weights, channel => hidden.biases[channel])
    ),
  };
}

/** Returns the heads for strides 8, 16 and 32. */
export function parseHeads(graph: SourceGraph): Head[] {
  return parseOutputLayers(graph).map(output => {
    const hidden = output.inputs[0].inputs[0] as ConvolutionLayer;
    const channels = PROPOSAL_CLASSES.map(cls => COCO_CHANNELS[cls]);
    return {
      hidden,
      output,
      proposal: linearizeHead(hidden, selectChannels(output, channels)),
    };
  });
}
