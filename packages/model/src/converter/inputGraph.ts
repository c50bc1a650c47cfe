// Turns the frame into the network's two inputs: a detail view, and a quarter-size
// overview in which close vehicles are found through noise and raindrops.
import {
  add,
  clampMin,
  divide,
  multiply,
  subtract,
} from '../tflite/arithmetic';
import {
  applyOperator,
  createFloatConstant,
  type Tensor,
} from '../tflite/graph';
import {
  concatenate,
  convertToFloat,
  reduce,
  resize,
  slice,
} from '../tflite/operations';
import { PADDING } from '../tflite/schema';
import type { Band, ViewLayout } from './viewLayout';

export interface View {
  /** Normalized float RGB, and a fourth channel of zeros. */
  image: Tensor;
  layout: ViewLayout;
}

/** NanoDet's input statistics, in RGBA order. Alpha normalizes to zero. */
const CHANNEL_MEANS = [123.675, 116.28, 103.53, 0];
const CHANNEL_DEVIATIONS = [58.395, 57.12, 57.375, Infinity];

/** Limits the contrast gain to 4, so that a blank view does not become noise. */
const MIN_LEVEL_RANGE = 64;
/** The darkest part of the road scene maps to this share of white. */
const BLACK_LEVEL = 0.02;
/** Separable kernels. Smoothing damps sensor noise and the sampler's aliasing. */
const SMOOTHING_KERNEL = [1 / 8, 6 / 8, 1 / 8];
const IDENTITY_KERNEL = [1];

interface Levels {
  min: Tensor;
  range: Tensor;
}

function resizeBands(image: Tensor, axis: number, bands: Band[]): Tensor {
  let end = 0;
  const parts = bands.map(([frameLength, viewLength]) => {
    end += frameLength;
    const shape = [...image.shape];
    shape[axis] = viewLength;
    return resize(
      slice(image, axis, end - frameLength, end),
      shape[1],
      shape[2]
    );
  });
  return concatenate(parts, axis);
}

/** A bilinear resize by exactly 2 averages each 2x2 block. */
function halveImage(image: Tensor): Tensor {
  return resize(image, image.shape[1] / 2, image.shape[2] / 2);
}

/** Measures each channel's extremes, away from the sky and the dashboard. */
function measureLevels(image: Tensor): Levels {
  const [, height, width] = image.shape;
  const rows = slice(image, 1, height / 4, (height * 3) / 4);
  const roadScene = slice(rows, 2, width / 8, (width * 7) / 8);
  const min = reduce('REDUCE_MIN', roadScene, [1, 2]);
  const max = reduce('REDUCE_MAX', roadScene, [1, 2]);
  return { min, range: clampMin(subtract(max, min), MIN_LEVEL_RANGE) };
}

/**
 * Stretches each channel to full range, which removes haze and colour casts,
 * then lifts the shadows with x + sqrt(x). White becomes 2.
 */
function correctTones(image: Tensor, { min, range }: Levels): Tensor {
  // Broadcasting a whole row is much faster than broadcasting one pixel.
  const [, , width, channels] = image.shape;
  const ones = createFloatConstant(Array(width * channels).fill(1), [
    width,
    channels,
  ]);
  const gains = divide(ones, range);
  const offsets = subtract(multiply(gains, min), BLACK_LEVEL);
  const stretched = clampMin(subtract(multiply(image, gains), offsets), 0);
  return add(stretched, applyOperator('SQRT', [stretched]));
}

/** Applies `kernel` and NanoDet's normalization to the output of `correctTones`. */
function normalizeImage(image: Tensor, kernel: number[]): Tensor {
  const weights = kernel
    .flatMap(rowWeight => kernel.map(weight => weight * rowWeight))
    .flatMap(weight =>
      CHANNEL_DEVIATIONS.map(deviation => (weight * 255) / 2 / deviation)
    );
  const biases = CHANNEL_MEANS.map(
    (mean, channel) => -mean / CHANNEL_DEVIATIONS[channel]
  );
  return applyOperator(
    'DEPTHWISE_CONV_2D',
    [
      image,
      createFloatConstant(weights, [1, kernel.length, kernel.length, 4]),
      createFloatConstant(biases),
    ],
    {
      options: {
        padding: PADDING.same,
        strideW: 1,
        strideH: 1,
        depthMultiplier: 1,
      },
    }
  );
}

export function createViews(
  pixels: Tensor,
  detailLayout: ViewLayout
): { detail: View; overview: View } {
  const detail = convertToFloat(
    resizeBands(
      resizeBands(pixels, 1, detailLayout.rows),
      2,
      detailLayout.columns
    )
  );
  const overview = convertToFloat(halveImage(halveImage(pixels)));
  const levels = measureLevels(overview);
  return {
    detail: {
      image: normalizeImage(correctTones(detail, levels), SMOOTHING_KERNEL),
      layout: detailLayout,
    },
    overview: {
      image: normalizeImage(correctTones(overview, levels), IDENTITY_KERNEL),
      layout: {
        rows: [[pixels.shape[1], overview.shape[1]]],
        columns: [[pixels.shape[2], overview.shape[2]]],
      },
    },
  };
}
