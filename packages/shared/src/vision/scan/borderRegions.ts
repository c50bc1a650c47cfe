// Grows regions of one colour inwards from the borders of a thumbnail.
import {
  CELL_SIZE_PX,
  HEIGHT,
  measureContrast,
  PIXEL_COUNT,
  WIDTH,
  type Thumbnail,
} from './thumbnail';

/** A pixel joins a region while its contrast with the seed is below this. */
const MAX_SEED_CONTRAST = 0.3;
const MIN_PIXEL_COUNT = 6 * CELL_SIZE_PX ** 2;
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
  /** `seedPixels` and the pixels between them, such as a highlight. */
  pixels: number[];
  outline: OutlinePoint[];
}

function isInFrame(x: number, y: number): boolean {
  return x >= 0 && x < WIDTH && y >= 0 && y < HEIGHT;
}

function listBorderPixels(): number[] {
  const indices: number[] = [];
  for (let x = 0; x < WIDTH; x++) indices.push(x, PIXEL_COUNT - 1 - x);
  for (let y = 0; y < HEIGHT; y++)
    indices.push(y * WIDTH, y * WIDTH + WIDTH - 1);
  return indices;
}

function floodFill(
  image: Thumbnail,
  seed: number,
  isVisited: Uint8Array
): number[] {
  const pixels: number[] = [];
  const visit = (index: number) => {
    if (
      isVisited[index] ||
      measureContrast(image, seed, index) >= MAX_SEED_CONTRAST
    )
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

function createRegion(seedPixels: number[]): Region {
  const isInside = fillGaps(seedPixels);
  const pixels: number[] = [];
  const outline: OutlinePoint[] = [];
  for (
    let index = isInside.indexOf(1);
    index >= 0;
    index = isInside.indexOf(1, index + 1)
  ) {
    pixels.push(index);
    const x = index % WIDTH;
    const y = (index - x) / WIDTH;
    for (const { dx, dy } of DIRECTIONS) {
      if (!isInside[index + dy * WIDTH + dx] && isInFrame(x + dx, y + dy)) {
        outline.push({ x, y, dx, dy });
      }
    }
  }
  return { seedPixels, pixels, outline };
}

/** Seeds are tried from dark to light, up to a luma of `maxSeedLuma`. */
export function findBorderRegions(
  image: Thumbnail,
  maxSeedLuma: number
): Region[] {
  const isVisited = new Uint8Array(PIXEL_COUNT);
  return listBorderPixels()
    .filter(index => image.luma[index] <= maxSeedLuma)
    .sort((a, b) => image.luma[a] - image.luma[b])
    .map(seed => floodFill(image, seed, isVisited))
    .filter(pixels => pixels.length >= MIN_PIXEL_COUNT)
    .map(createRegion);
}
