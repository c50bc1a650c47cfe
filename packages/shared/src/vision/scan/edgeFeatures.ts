// Describes an edge path by its shape and by what lies on either side of it.
import { EXIT_ROW, measureEdgeContrast, type EdgePath } from './edgePaths';
import { evaluateParabola, fitParabola, type Point } from './parabola';
import { getMean, getMedian, getShare } from '../../math/statistics';
import { HEIGHT, measureContrast, WIDTH, type Thumbnail } from './thumbnail';

const MIN_VISIBLE_WIDTH = 0.5 * WIDTH;
const ROAD_BAND_HEIGHT = 12;
/** Two pixels with less contrast count as one surface. */
const SAME_SURFACE_CONTRAST = 0.12;
const MAX_PAINT_HEIGHT = 5;
const MIN_PAINT_LUMA_RATIO = 1.25;

export interface EdgeFeatures {
  /** The highest point, as a fraction of the frame's height from the top. */
  top: number;
  /** Mean distance from the fitted parabola, in rows. */
  roughness: number;
  /** The parabola's rise from its ends to its middle, in rows. */
  arch: number;
  /** The parabola's absolute slope in the middle. */
  tilt: number;
  /** Share of the path that lies on a visible edge. */
  support: number;
  /** Share of the path that runs along a thin, bright line. */
  paintedShare: number;
  /** Share of the pixels above the path that match the road. */
  roadShareAbove: number;
  /** Share of the pixels below the path that match the road. */
  roadShareBelow: number;
  /** Luma of the darkest pixel below the path, relative to the road's. */
  darkestRatio: number;
  /** Share of the pixels below the path that match their own median. */
  uniformShareBelow: number;
}

function listColumnPixels(x: number, startY: number, endY: number): number[] {
  const indices: number[] = [];
  for (let y = startY; y < endY; y++) indices.push(y * WIDTH + x);
  return indices;
}

function findMedianPixel({ luma }: Thumbnail, indices: number[]): number {
  const medianLuma = getMedian(indices.map(index => luma[index]));
  return indices.filter(index => luma[index] === medianLuma)[0];
}

function measureMatchingShare(
  image: Thumbnail,
  indices: number[],
  reference: number
): number {
  return getShare(
    indices,
    index => measureContrast(image, index, reference) < SAME_SURFACE_CONTRAST
  );
}

function isOnPaintedLine({ luma }: Thumbnail, { x, y }: Point): boolean {
  const lumas = listColumnPixels(
    x,
    y - MAX_PAINT_HEIGHT,
    Math.min(HEIGHT, y + MAX_PAINT_HEIGHT + 1)
  ).map(index => luma[index]);
  const surroundLuma = Math.max(lumas[0], lumas[lumas.length - 1]);
  return Math.max(...lumas) > MIN_PAINT_LUMA_RATIO * surroundLuma;
}

/** Takes the median pixel above the edge as the road, which skips markings. */
function compareWithRoad(image: Thumbnail, { x, y }: Point) {
  const { luma } = image;
  const above = listColumnPixels(x, y - 1 - ROAD_BAND_HEIGHT, y - 1);
  const below = listColumnPixels(x, y + 1, HEIGHT);
  const road = findMedianPixel(image, above);
  return {
    below,
    shareAbove: measureMatchingShare(image, above, road),
    shareBelow: measureMatchingShare(image, below, road),
    darkestRatio:
      Math.min(...below.map(index => luma[index])) / Math.max(1, luma[road]),
  };
}

/** Returns null when most of `path` is out of the frame. */
export function measureEdgeFeatures(
  image: Thumbnail,
  path: EdgePath,
  aspect: number
): EdgeFeatures | null {
  const visiblePoints = path
    .map((y, x) => ({ x, y }))
    .filter(({ y }) => y < EXIT_ROW);
  if (visiblePoints.length < MIN_VISIBLE_WIDTH) return null;

  const centeredPoints = visiblePoints.map(({ x, y }) => ({
    x: (2 * x) / WIDTH - 1,
    y,
  }));
  const parabola = fitParabola(centeredPoints);
  const halfWidthInRows = (aspect * HEIGHT) / 2;
  const columns = visiblePoints
    .filter(({ x }) => x % 2 === 0)
    .map(point => compareWithRoad(image, point));
  const below = columns.flatMap(column => column.below);
  return {
    top: Math.min(...path) / HEIGHT,
    roughness: getMean(
      centeredPoints.map(({ x, y }) =>
        Math.abs(y - evaluateParabola(parabola, x))
      )
    ),
    arch: parabola.curvature,
    tilt: Math.abs(parabola.slope) / halfWidthInRows,
    support: getShare(
      visiblePoints,
      ({ x, y }) => measureEdgeContrast(image, x, y) >= SAME_SURFACE_CONTRAST
    ),
    paintedShare: getShare(visiblePoints, point =>
      isOnPaintedLine(image, point)
    ),
    roadShareAbove: getMean(columns.map(column => column.shareAbove)),
    roadShareBelow: getMean(columns.map(column => column.shareBelow)),
    darkestRatio: getMedian(columns.map(column => column.darkestRatio)),
    uniformShareBelow: measureMatchingShare(
      image,
      below,
      findMedianPixel(image, below)
    ),
  };
}
