// Measures how much of the scene differs between two frames, ignoring exposure
// and passers-by.
import type { Box, Frame, RawDetection } from '../../types';
import { getArea, getIntersectionArea } from '../../warnings/boxGeometry';
import { VEHICLE_CLASSES } from './lastingDetections';
import { getMedian, getQuantile } from '../../math/statistics';

/** Below this the bonnet and the lane lines look still in a moving car. */
const COMPARED_HEIGHT = 0.7;
const BLOCKS_PER_SIDE = 12;
const SAMPLES_PER_BLOCK_SIDE = 5;
const SAMPLES_PER_BLOCK = SAMPLES_PER_BLOCK_SIDE ** 2;
const SAMPLES_PER_SIDE = BLOCKS_PER_SIDE * SAMPLES_PER_BLOCK_SIDE;
/** Sky and plain asphalt vary less than this, and look the same in motion. */
const MIN_TEXTURE_CONTRAST = 0.03;
/** The flattest blocks show the sensor's noise, which texture must exceed. */
const NOISE_QUANTILE = 0.15;
const NOISE_MULTIPLE = 4;
const CERTAIN_TEXTURE_DEVIATION = 10;
/** Keeps a handful of blocks from deciding for the whole frame. */
const MIN_COMPARED_BLOCK_COUNT = 10;
/** Parked cars show our own motion best. A larger vehicle could sway the median. */
const MAX_COMPARED_VEHICLE_AREA = 0.06;

const BLOCK_BOUNDS: Box[] = Array.from(
  { length: BLOCKS_PER_SIDE ** 2 },
  (_, index) => ({
    x: (index % BLOCKS_PER_SIDE) / BLOCKS_PER_SIDE,
    y:
      (COMPARED_HEIGHT * Math.floor(index / BLOCKS_PER_SIDE)) / BLOCKS_PER_SIDE,
    w: 1 / BLOCKS_PER_SIDE,
    h: COMPARED_HEIGHT / BLOCKS_PER_SIDE,
  })
);

interface Block {
  /** Samples with zero mean and unit variance, so exposure cancels out. */
  pattern: Float32Array;
  mean: number;
  deviation: number;
}

/** Each block's pattern; null where it has no texture or holds a passer-by. */
export type SceneSignature = readonly (Float32Array | null)[];

function sampleBlock(
  { pixels, width, height }: Frame,
  column: number,
  row: number
): Float32Array {
  const samples = new Float32Array(SAMPLES_PER_BLOCK);
  const stepX = width / SAMPLES_PER_SIDE;
  const stepY = (COMPARED_HEIGHT * height) / SAMPLES_PER_SIDE;
  const right = Math.floor(stepX / 2) * 4;
  const down = Math.floor(stepY / 2) * width * 4;
  for (let y = 0, sampleIndex = 0; y < SAMPLES_PER_BLOCK_SIDE; y++) {
    const rowStart =
      Math.floor((row * SAMPLES_PER_BLOCK_SIDE + y) * stepY) * width;
    for (let x = 0; x < SAMPLES_PER_BLOCK_SIDE; x++) {
      const green =
        (rowStart + Math.floor((column * SAMPLES_PER_BLOCK_SIDE + x) * stepX)) *
          4 +
        1;
      samples[sampleIndex++] =
        (pixels[green] +
          pixels[green + right] +
          pixels[green + down] +
          pixels[green + down + right]) /
        4;
    }
  }
  return samples;
}

function createBlock(frame: Frame, blockIndex: number): Block {
  const pattern = sampleBlock(
    frame,
    blockIndex % BLOCKS_PER_SIDE,
    Math.floor(blockIndex / BLOCKS_PER_SIDE)
  );
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < SAMPLES_PER_BLOCK; index++) {
    sum += pattern[index];
    squareSum += pattern[index] * pattern[index];
  }
  const mean = sum / SAMPLES_PER_BLOCK;
  const deviation = Math.sqrt(
    Math.max(1, squareSum / SAMPLES_PER_BLOCK - mean * mean)
  );
  for (let index = 0; index < SAMPLES_PER_BLOCK; index++) {
    pattern[index] = (pattern[index] - mean) / deviation;
  }
  return { pattern, mean, deviation };
}

export function createSceneSignature(
  frame: Frame,
  roadUsers: readonly RawDetection[]
): SceneSignature {
  const ignoredBoxes = roadUsers
    .filter(
      ({ cls, box }) =>
        !VEHICLE_CLASSES.includes(cls) ||
        getArea(box) > MAX_COMPARED_VEHICLE_AREA
    )
    .map(({ box }) => box);
  const blocks = BLOCK_BOUNDS.map((_, index) => createBlock(frame, index));
  const noiseDeviation = getQuantile(
    blocks.map(block => block.deviation),
    NOISE_QUANTILE
  );
  const minDeviation = Math.min(
    NOISE_MULTIPLE * noiseDeviation,
    CERTAIN_TEXTURE_DEVIATION
  );
  return blocks.map(({ pattern, mean, deviation }, index) => {
    const hasTexture =
      deviation >= Math.max(minDeviation, MIN_TEXTURE_CONTRAST * mean);
    const isComparable =
      hasTexture &&
      ignoredBoxes.every(
        box => getIntersectionArea(box, BLOCK_BOUNDS[index]) === 0
      );
    return isComparable ? pattern : null;
  });
}

function measureMeanDifference(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < SAMPLES_PER_BLOCK; index++) {
    sum += Math.abs(a[index] - b[index]);
  }
  return sum / SAMPLES_PER_BLOCK;
}

/**
 * Returns the mean difference in the median block, in standard deviations: 0
 * for the same scene and about 1 for unrelated ones. The median ignores a
 * change in a minority of blocks, such as a passer-by or a wiper.
 */
export function measureSceneDifference(
  a: SceneSignature,
  b: SceneSignature
): number {
  const differences = a.flatMap((pattern, index) => {
    const otherPattern = b[index];
    return pattern && otherPattern
      ? [measureMeanDifference(pattern, otherPattern)]
      : [];
  });
  return differences.length < MIN_COMPARED_BLOCK_COUNT
    ? 0
    : getMedian(differences);
}
