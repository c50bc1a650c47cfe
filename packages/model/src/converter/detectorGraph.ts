// Assembles the detector's graph, from a frame's pixels to candidate boxes.
import type { Orientation } from '@gapwise/shared/types';
import { FRAME_SIZES } from '@gapwise/shared/vision/modelLayout';
import { add, applyRamp, multiply, subtract } from '../tflite/arithmetic';
import { applyOperator, type Tensor } from '../tflite/graph';
import { concatenate, slice } from '../tflite/operations';
import { serializeModel } from '../tflite/serialize';
import { type Candidates, findCandidates } from './candidateGraph';
import type { Head } from './heads';
import { createViews, type View } from './inputGraph';
import { convertLayers } from './networkGraph';
import { type ActivationRanges, getActivationFormat } from './quantization';
import { DETAIL_LAYOUTS } from './viewLayout';

/** Number of cells evaluated at strides 8, 16 and 32. */
const DETAIL_CANDIDATE_COUNTS = [208, 40, 12];
const OVERVIEW_CANDIDATE_COUNTS = [24, 8, 2];
/**
 * The overview confuses rows of parked cars with one vehicle, so its scores count
 * only for tall boxes ahead. Each ramp is `[ignored at, fully weighted at]`.
 */
const OVERVIEW_WEIGHT = 0.85;
const OVERVIEW_HEIGHT_RAMP = [0.25, 0.4] as const;
const OVERVIEW_LEFT_RAMP = [0.15, 0.35] as const;
const OVERVIEW_RIGHT_RAMP = [0.85, 0.65] as const;
/** Black to white after normalization. */
const IMAGE_RANGE = [-2.2, 2.7];

export function createPixelsInput(orientation: Orientation): Tensor {
  const { width, height } = FRAME_SIZES[orientation];
  return {
    type: 'uint8',
    shape: [1, height, width, 4],
    quantization: { scales: [1], zeroPoint: 0 },
  };
}

function detectInView(
  { image, layout }: View,
  heads: Head[],
  candidateCounts: number[],
  ranges?: ActivationRanges
): Candidates[] {
  const input = ranges
    ? applyOperator('QUANTIZE', [image], {
        format: getActivationFormat(IMAGE_RANGE),
      })
    : image;
  const tensors = convertLayers(
    input,
    heads.map(head => head.proposal),
    ranges
  );
  return heads.map((head, index) =>
    findCandidates(head, {
      features: tensors.get(head.hidden.inputs[0])!,
      proposalLogits: tensors.get(head.proposal)!,
      hiddenFormat: getActivationFormat(ranges?.[head.hidden.name]),
      layout,
      candidateCount: candidateCounts[index],
    })
  );
}

function weightOverviewScores({
  xEdges,
  yEdges,
  scores,
}: Candidates): Candidates {
  const heights = subtract(slice(yEdges, 1, 1, 2), slice(yEdges, 1, 0, 1));
  const centersX = multiply(
    add(slice(xEdges, 1, 0, 1), slice(xEdges, 1, 1, 2)),
    0.5
  );
  const weights = [
    OVERVIEW_WEIGHT,
    applyRamp(heights, ...OVERVIEW_HEIGHT_RAMP),
    applyRamp(centersX, ...OVERVIEW_LEFT_RAMP),
    applyRamp(centersX, ...OVERVIEW_RIGHT_RAMP),
  ];
  return { xEdges, yEdges, scores: weights.reduce<Tensor>(multiply, scores) };
}

/**
 * Returns a .tflite file whose output has a row for each candidate, laid out as
 * `CANDIDATE_COLUMNS`. The network is int8 with `ranges` and float32 without.
 */
export function convertModel(
  heads: Head[],
  orientation: Orientation,
  ranges?: ActivationRanges
): Uint8Array {
  const pixels = createPixelsInput(orientation);
  const { detail, overview } = createViews(pixels, DETAIL_LAYOUTS[orientation]);
  const rows = [
    ...detectInView(detail, heads, DETAIL_CANDIDATE_COUNTS, ranges),
    ...detectInView(overview, heads, OVERVIEW_CANDIDATE_COUNTS, ranges).map(
      weightOverviewScores
    ),
  ].map(({ xEdges, yEdges, scores }) =>
    concatenate([xEdges, yEdges, scores], 1)
  );
  return serializeModel(pixels, [concatenate(rows, 0)]);
}
