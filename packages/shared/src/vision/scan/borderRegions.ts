// Grows regions of one colour inwards from the borders of a thumbnail.
import {
  CELL_SIZE_PX,
  HEIGHT,
  measureContrast,
  PIXEL_COUNT,
  WIDTH,
  type Thumbnail,
} from './thumbnail';

/**
 * A pixel joins a region while its contrast with the seed is below
 * `maxContrast`. The wider passes include the sheen on a black part. A seed
 * lighter than any `maxSeedLuma` is sky or glare.
 */
const PASSES = [
  { maxSeedLuma: 150, maxContrast: 0.25 },
  { maxSeedLuma: 30, maxContrast: 0.45 },
  { maxSeedLuma: 15, maxContrast: 0.6 },
  { maxSeedLuma: 15, maxContrast: 0.7 },
];
const MIN_PIXEL_COUNT = 6 * CELL_SIZE_PX ** 2;
const MAX_PIXEL_COUNT = 0.25 * PIXEL_COUNT;
const INNER_MARGIN_PX = 2;
const DIRECTIONS = [
  { dx: 1, dy: 0 },
  { dx: -1, dy: 0 },
  { dx: 0, dy: 1 },
  { dx: 0, dy: -1 },
];

/** A region's pixel whose neighbour at (dx, dy) is in the frame but outside it. */
export interface OutlinePoint {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

export interface Region {
  /** Indices of the pixels that match the seed. */
  seedPixels: number[];
  /** `seedPixels` and the pixels between them, such as a highlight; ascending. */
  pixels: number[];
  /** The `pixels` that are clear of the outline on their left and right. */
  innerPixels: number[];
  outline: OutlinePoint[];
}

function isInFrame(x: number, y: number): boolean {
  return x >= 0 && x < WIDTH && y >= 0 && y < HEIGHT;
}

function listBorderPixels(isExcluded: Uint8Array): number[] {
  const indices: number[] = [];
  for (let x = 0; x < WIDTH; x++) {
    let lowest = (HEIGHT - 1) * WIDTH + x;
    while (isExcluded[lowest]) lowest -= WIDTH;
    indices.push(x, lowest);
  }
  for (let y = 0; y < HEIGHT; y++)
    indices.push(y * WIDTH, y * WIDTH + WIDTH - 1);
  return indices;
}

function floodFill(
  image: Thumbnail,
  seed: number,
  maxContrast: number,
  isVisited: Uint8Array
): number[] {
  const pixels: number[] = [];
  const visit = (index: number) => {
    if (isVisited[index] || measureContrast(image, seed, index) >= maxContrast)
      return;
    isVisited[index] = 1;
    pixels.push(index);
  };
  visit(seed);
  for (let next = 0; next < pixels.length; next++) {
    const index = pixels[next];
    if (index % WIDTH > 0) visit(index - 1);
    if (index % WIDTH < WIDTH - 1) visit(index + 1);
    if (index >= WIDTH) visit(index - WIDTH);
    if (index < PIXEL_COUNT - WIDTH) visit(index + WIDTH);
  }
  return pixels;
}

/** Marks every pixel that lies between two of `pixels` in a row or a column. */
function fillGaps(pixels: number[]): Uint8Array {
  const rowStarts = new Int32Array(HEIGHT).fill(PIXEL_COUNT);
  const rowEnds = new Int32Array(HEIGHT);
  const columnStarts = new Int32Array(WIDTH).fill(PIXEL_COUNT);
  const columnEnds = new Int32Array(WIDTH);
  for (const index of pixels) {
    const x = index % WIDTH;
    const y = (index - x) / WIDTH;
    rowStarts[y] = Math.min(rowStarts[y], index);
    rowEnds[y] = Math.max(rowEnds[y], index + 1);
    columnStarts[x] = Math.min(columnStarts[x], index);
    columnEnds[x] = Math.max(columnEnds[x], index + 1);
  }
  const isInside = new Uint8Array(PIXEL_COUNT);
  rowStarts.forEach((start, y) => isInside.fill(1, start, rowEnds[y]));
  columnStarts.forEach((start, x) => {
    for (let index = start; index < columnEnds[x]; index += WIDTH) {
      isInside[index] = 1;
    }
  });
  return isInside;
}

function createRegion(seedPixels: number[], isExcluded: Uint8Array): Region {
  const isInside = fillGaps(seedPixels);
  const pixels: number[] = [];
  const innerPixels: number[] = [];
  const outline: OutlinePoint[] = [];
  for (
    let index = isInside.indexOf(1);
    index >= 0;
    index = isInside.indexOf(1, index + 1)
  ) {
    pixels.push(index);
    const x = index % WIDTH;
    const y = (index - x) / WIDTH;
    if (isInside[index - INNER_MARGIN_PX] && isInside[index + INNER_MARGIN_PX])
      innerPixels.push(index);
    for (const { dx, dy } of DIRECTIONS) {
      const neighbor = index + dy * WIDTH + dx;
      if (
        !isInside[neighbor] &&
        !isExcluded[neighbor] &&
        isInFrame(x + dx, y + dy)
      ) {
        outline.push({ x, y, dx, dy });
      }
    }
  }
  return { seedPixels, pixels, innerPixels, outline };
}

/**
 * Regions may overlap. Pixels marked in `isExcluded` count as outside the
 * frame: no region grows into them or has an outline along them.
 */
export function findBorderRegions(
  image: Thumbnail,
  isExcluded: Uint8Array
): Region[] {
  const seeds = listBorderPixels(isExcluded).sort(
    (a, b) => image.luma[a] - image.luma[b]
  );
  return PASSES.flatMap(({ maxSeedLuma, maxContrast }) => {
    const isVisited = isExcluded.slice();
    return seeds
      .filter(seed => image.luma[seed] <= maxSeedLuma)
      .map(seed => floodFill(image, seed, maxContrast, isVisited))
      .filter(
        ({ length }) => length >= MIN_PIXEL_COUNT && length <= MAX_PIXEL_COUNT
      )
      .map(pixels => createRegion(pixels, isExcluded));
  });
}
