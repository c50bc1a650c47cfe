// Selects the edge where the car's own bonnet or dashboard begins. The higher
// an edge lies, the more road it would hide, so the more evidence it needs.
import type { Box } from '../../types';
import { getBottom, getCenterX } from '../../warnings/boxGeometry';
import { measureEdgeFeatures, type EdgeFeatures } from './edgeFeatures';
import { findEdgePaths, type EdgePath } from './edgePaths';
import type { LastingDetections } from './lastingDetections';
import { HEIGHT, WIDTH, type Thumbnail } from './thumbnail';

/** An edge takes the first row whose `minTop` it reaches. */
const LIMITS_BY_HEIGHT = [
  {
    minTop: 0.85,
    maxRoughness: 1.2,
    minRoadShareAbove: 0,
    maxRoadShareBelow: 0.2,
    maxDarkestRatio: Infinity,
  },
  {
    minTop: 0.7,
    maxRoughness: 1,
    minRoadShareAbove: 0.3,
    maxRoadShareBelow: 0.1,
    maxDarkestRatio: 0.28,
  },
  {
    minTop: 0.56,
    maxRoughness: 0.7,
    minRoadShareAbove: 0.5,
    maxRoadShareBelow: 0.04,
    maxDarkestRatio: 0.25,
  },
];
const MIN_SUPPORT = 0.75;
/** About 8°. */
const MAX_TILT = 0.14;
/** A bonnet is level or arched. Lens distortion bends road markings the other way. */
const MIN_ARCH = -0.03;
/** An outline this clean is bodywork, even with no dark dashboard below it. */
const CLEAN_ARCH = {
  minArch: 0.025,
  maxRoughness: 0.45,
  maxRoadShareBelow: 0.05,
};
/** How far a detection's top may lie from the edge that it confirms. */
const MAX_DETECTION_OFFSET = 0.05;
/** The largest share of a road user's height that may lie below the line. */
const MAX_HIDDEN_SHARE = 0.2;

function hasBonnetShape({ support, tilt, arch }: EdgeFeatures): boolean {
  return support >= MIN_SUPPORT && tilt <= MAX_TILT && arch >= MIN_ARCH;
}

function isCleanArch(edge: EdgeFeatures): boolean {
  return (
    edge.arch >= CLEAN_ARCH.minArch &&
    edge.roughness <= CLEAN_ARCH.maxRoughness &&
    edge.roadShareBelow <= CLEAN_ARCH.maxRoadShareBelow
  );
}

function isBonnetEdge(edge: EdgeFeatures, bonnet: Box | null): boolean {
  const limits = LIMITS_BY_HEIGHT.find(({ minTop }) => edge.top >= minTop);
  if (
    !limits ||
    !hasBonnetShape(edge) ||
    edge.roughness > limits.maxRoughness
  ) {
    return false;
  }
  if (bonnet && Math.abs(edge.top - bonnet.y) <= MAX_DETECTION_OFFSET) {
    return true;
  }
  // The road continues below a marking, and shade is lighter than a dashboard.
  return (
    edge.roadShareAbove >= limits.minRoadShareAbove &&
    edge.roadShareBelow <= limits.maxRoadShareBelow &&
    (edge.darkestRatio <= limits.maxDarkestRatio || isCleanArch(edge))
  );
}

function hidesRoadUser(path: EdgePath, box: Box): boolean {
  const lineY = path[Math.floor(getCenterX(box) * WIDTH)] / HEIGHT;
  return getBottom(box) - lineY > MAX_HIDDEN_SHARE * box.h;
}

/** Lies inside the box, whose top usually includes a strip of road. */
function createBoxPath(box: Box): EdgePath {
  const row = Math.round((box.y + MAX_DETECTION_OFFSET / 2) * HEIGHT);
  return Array.from({ length: WIDTH }, (_, x) =>
    x >= box.x * WIDTH && x < (box.x + box.w) * WIDTH ? row : HEIGHT
  );
}

/** Returns the highest acceptable line, or null when no bonnet is in view. */
export function findBonnetLine(
  image: Thumbnail,
  aspect: number,
  { bonnet, roadUsers }: LastingDetections
): EdgePath | null {
  const isClearOfRoadUsers = (path: EdgePath) =>
    !roadUsers.some(box => hidesRoadUser(path, box));
  const line =
    findEdgePaths(image)
      .filter(isClearOfRoadUsers)
      .find(path => {
        const edge = measureEdgeFeatures(image, path, aspect);
        return edge !== null && isBonnetEdge(edge, bonnet);
      }) ?? null;
  if (!bonnet) return line;

  const isBonnetCovered =
    line !== null &&
    Math.min(...line) / HEIGHT <= bonnet.y + MAX_DETECTION_OFFSET;
  const boxPath = createBoxPath(bonnet);
  return !isBonnetCovered && isClearOfRoadUsers(boxPath) ? boxPath : line;
}
