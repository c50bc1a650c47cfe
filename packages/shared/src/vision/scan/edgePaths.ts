// Finds continuous edges that cross the lower picture from left to right, by
// dynamic programming outwards from the centre column.
import {
  HEIGHT,
  measureContrast,
  PIXEL_COUNT,
  WIDTH,
  type Thumbnail,
} from './thumbnail';

/** For each column, the first row below the edge; EXIT_ROW if out of frame. */
export type EdgePath = number[];

/** A curved bonnet leaves through the bottom of the frame at this row. */
export const EXIT_ROW = HEIGHT - 1;
const TOP_ROW = Math.round(0.54 * HEIGHT);
const CENTER_COLUMN = WIDTH / 2;

/** A higher contrast scores no more, so a long faint edge beats a short strong one. */
const SATURATION_CONTRAST = 0.2;
/** Breaks ties in favour of the middle of a soft edge. */
const LUMA_STEP_WEIGHT = 0.001;
const EXIT_SCORE = 0.35;
const ROW_CHANGE_PENALTY = 0.7;

export function measureEdgeContrast(
  image: Thumbnail,
  x: number,
  y: number
): number {
  return measureContrast(image, (y - 1) * WIDTH + x, (y + 1) * WIDTH + x);
}

function scoreEdges(image: Thumbnail): Float32Array {
  const scores = new Float32Array(PIXEL_COUNT).fill(
    EXIT_SCORE,
    EXIT_ROW * WIDTH
  );
  for (let y = TOP_ROW; y < EXIT_ROW; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const index = y * WIDTH + x;
      const lumaStep = image.luma[index - WIDTH] - image.luma[index + WIDTH];
      scores[index] =
        Math.min(1, measureEdgeContrast(image, x, y) / SATURATION_CONTRAST) +
        LUMA_STEP_WEIGHT * Math.abs(lumaStep);
    }
  }
  return scores;
}

interface HalfPaths {
  /** The best path's score from each row of the centre column to the border. */
  totals: Float32Array;
  /** Returns that path's rows, from the centre column to the border. */
  traceRows(centerRow: number): number[];
}

function findHalfPaths(scores: Float32Array, borderColumn: number): HalfPaths {
  const step = Math.sign(CENTER_COLUMN - borderColumn);
  const outwardRows = new Uint8Array(PIXEL_COUNT);
  let totals = new Float32Array(HEIGHT + 1);
  for (let x = borderColumn; x !== CENTER_COLUMN + step; x += step) {
    const previous = totals;
    totals = new Float32Array(HEIGHT + 1);
    for (let y = TOP_ROW; y < HEIGHT; y++) {
      const adjacentRow = previous[y - 1] > previous[y + 1] ? y - 1 : y + 1;
      const adjacentTotal = previous[adjacentRow] - ROW_CHANGE_PENALTY;
      const isLevel = previous[y] >= adjacentTotal;
      outwardRows[y * WIDTH + x] = isLevel ? y : adjacentRow;
      totals[y] =
        (isLevel ? previous[y] : adjacentTotal) + scores[y * WIDTH + x];
    }
  }
  return {
    totals,
    traceRows(centerRow) {
      const rows = [centerRow];
      for (let x = CENTER_COLUMN; x !== borderColumn; x -= step) {
        rows.push(outwardRows[rows[rows.length - 1] * WIDTH + x]);
      }
      return rows;
    },
  };
}

/** Returns the locally best paths, from top to bottom. */
export function findEdgePaths(image: Thumbnail): EdgePath[] {
  const scores = scoreEdges(image);
  const left = findHalfPaths(scores, 0);
  const right = findHalfPaths(scores, WIDTH - 1);
  const totals = left.totals.map((total, row) => total + right.totals[row]);
  const paths: EdgePath[] = [];
  for (let row = TOP_ROW + 1; row < EXIT_ROW; row++) {
    if (totals[row] >= totals[row - 1] && totals[row] > totals[row + 1]) {
      paths.push([
        ...left.traceRows(row).reverse(),
        ...right.traceRows(row).slice(1),
      ]);
    }
  }
  return paths;
}
