// Runs a detection head on its most promising cells, and decodes their boxes.
import { ROAD_USER_CLASSES } from '@gapwise/shared/types';
import { add, applyRamp, multiply } from '../tflite/arithmetic';
import {
  applyOperator,
  createFloatConstant,
  createInt32Constant,
  FLOAT32,
  type Tensor,
  type TensorFormat,
} from '../tflite/graph';
import {
  concatenate,
  convertToFloat,
  findTopIndices,
  gather,
  padImage,
  reduce,
  reshape,
} from '../tflite/operations';
import {
  COCO_CHANNELS,
  COCO_CLASS_COUNT,
  type Head,
  selectChannels,
} from './heads';
import type { ConvolutionWeights } from './network';
import { applyLeakyRelu, convolve } from './networkGraph';
import type { Band, ViewLayout } from './viewLayout';

/** The distance to each side of a box is a distribution over 0 to 10 cells. */
const BIN_COUNT = 11;
const SIDES = { left: 0, top: 1, right: 2, bottom: 3 };

const createRange = (length: number) => [...Array(length).keys()];
const getSum = (values: number[]) => values.reduce((a, b) => a + b, 0);

const ROAD_USER_CHANNELS = ROAD_USER_CLASSES.map(cls => COCO_CHANNELS[cls]);
const OTHER_CHANNELS = createRange(COCO_CLASS_COUNT).filter(
  channel => !ROAD_USER_CHANNELS.includes(channel)
);

/** Each tensor has one row for each candidate. */
export interface Candidates {
  /** Left and right, in fractions of the frame. */
  xEdges: Tensor;
  /** Top and bottom, in fractions of the frame. */
  yEdges: Tensor;
  /** A score for each road user class, then the best of the other classes. */
  scores: Tensor;
}

interface HeadInput {
  features: Tensor;
  proposalLogits: Tensor;
  hiddenFormat: TensorFormat;
  layout: ViewLayout;
  candidateCount: number;
}

/** Returns the 3x3 neighbourhood of each of `cells` as one pixel of a row. */
function gatherPatches(features: Tensor, cells: Tensor): Tensor {
  const [, height, width, channels] = features.shape;
  const [count] = cells.shape;
  const paddedWidth = width + 2;
  const offsets = createRange(3).flatMap(y =>
    createRange(3).map(x => y * paddedWidth + x)
  );
  const neighbours = createInt32Constant(
    createRange(height).flatMap(y =>
      createRange(width).flatMap(x =>
        offsets.map(offset => y * paddedWidth + x + offset)
      )
    ),
    [height * width, offsets.length]
  );
  const pixels = reshape(padImage(features, 1, 1), [
    (height + 2) * paddedWidth,
    channels,
  ]);
  const indices = reshape(gather(neighbours, cells), [count * offsets.length]);
  return reshape(gather(pixels, indices), [
    1,
    1,
    count,
    offsets.length * channels,
  ]);
}

function computeLogits(
  hidden: Tensor,
  output: ConvolutionWeights,
  channels: number[]
): Tensor {
  const logits = convolve(hidden, selectChannels(output, channels), FLOAT32);
  return reshape(logits, logits.shape.slice(2));
}

function getBinChannels(...sides: number[]): number[] {
  return sides.flatMap(side =>
    createRange(BIN_COUNT).map(bin => COCO_CLASS_COUNT + side * BIN_COUNT + bin)
  );
}

/** Returns two opposite edges of each box, in cells from the view's origin. */
function decodeEdges(binLogits: Tensor, cellIndices: Tensor): Tensor {
  const probabilities = applyOperator(
    'SOFTMAX',
    [reshape(binLogits, [binLogits.shape[0], 2, BIN_COUNT])],
    { options: { beta: 1 } }
  );
  const binPositions = createFloatConstant(
    [-1, 1].flatMap(direction =>
      createRange(BIN_COUNT).map(bin => 0.5 + direction * bin)
    ),
    [2, BIN_COUNT]
  );
  return add(
    reduce('SUM', multiply(probabilities, binPositions), [2]),
    cellIndices
  );
}

/** Maps positions in cells to the frame: the sum of the bands before each. */
function mapToFrame(
  positions: Tensor,
  cellCount: number,
  bands: Band[]
): Tensor {
  const frameLength = getSum(bands.map(([length]) => length));
  const viewLength = getSum(bands.map(([, length]) => length));
  const lengths = bands.map(([, length]) => (length * cellCount) / viewLength);
  const coverage = applyRamp(
    reshape(positions, [...positions.shape, 1]),
    lengths.map((_, index) => getSum(lengths.slice(0, index))),
    lengths.map((_, index) => getSum(lengths.slice(0, index + 1)))
  );
  const frameShares = createFloatConstant(
    bands.map(([length]) => length / frameLength)
  );
  return reduce('SUM', multiply(coverage, frameShares), [2]);
}

export function findCandidates(
  head: Head,
  { features, proposalLogits, hiddenFormat, layout, candidateCount }: HeadInput
): Candidates {
  const [, height, width] = features.shape;
  const ranks = reduce('REDUCE_MAX', convertToFloat(proposalLogits), [3]);
  const cells = findTopIndices(
    reshape(ranks, [height * width]),
    candidateCount
  );
  // On flattened patches, the 3x3 convolution is a 1x1 one.
  const hidden = applyLeakyRelu(
    convertToFloat(
      convolve(
        gatherPatches(features, cells),
        { ...head.hidden, kernelSize: 1 },
        hiddenFormat
      )
    ),
    FLOAT32
  );

  const getLogits = (channels: number[]) =>
    computeLogits(hidden, head.output, channels);
  const mapCells = (getValue: (cell: number) => number) =>
    gather(
      createFloatConstant(createRange(height * width).map(getValue), [
        height * width,
        1,
      ]),
      cells
    );
  const xEdges = decodeEdges(
    getLogits(getBinChannels(SIDES.left, SIDES.right)),
    mapCells(cell => cell % width)
  );
  const yEdges = decodeEdges(
    getLogits(getBinChannels(SIDES.top, SIDES.bottom)),
    mapCells(cell => Math.floor(cell / width))
  );
  const otherLogits = reshape(
    reduce('REDUCE_MAX', getLogits(OTHER_CHANNELS), [1]),
    [candidateCount, 1]
  );
  return {
    xEdges: mapToFrame(xEdges, width, layout.columns),
    yEdges: mapToFrame(yEdges, height, layout.rows),
    scores: applyOperator('LOGISTIC', [
      concatenate([getLogits(ROAD_USER_CHANNELS), otherLogits], 1),
    ]),
  };
}
