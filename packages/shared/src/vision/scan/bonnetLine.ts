// Selects the edge where the car's own bonnet or dashboard begins. The higher
// an edge lies, the more road it would hide, so the more evidence it needs.
import type { Box, RawDetection } from '../../types';
import { getBottom, getCenterX } from '../../warnings/boxGeometry';
import { SCORE_THRESHOLDS } from '../../warnings/sensitivity';
import { measureEdgeFeatures, type EdgeFeatures } from './edgeFeatures';
import { findEdgePaths, type EdgePath } from './edgePaths';
import type { LastingDetections } from './lastingDetections';
import { HEIGHT, WIDTH, type Thumbnail } from './thumbnail';

/** Limits on `EdgeFeatures`. An edge takes the first entry with top >= minTop. */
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
    maxRoughness: 1.1,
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
const MAX_PAINTED_SHARE = 0.48;
/** About 8°. */
const MAX_TILT = 0.14;
/** A bonnet is level or arched; a wide lens makes road markings sag. */
const MIN_ARCH = -2;
/** An outline this clean is bodywork, even with no dark dashboard below it. */
const CLEAN_ARCH = { minArch: 2, minArchOverRoughness: 6.5, maxTilt: 0.08 };
/** Asphalt, even in shade, has markings and wear, and a rougher outline. */
const PLAIN_PANEL = { minUniformShare: 0.93, maxRoughness: 0.35 };
/** How far a detection's top may lie from the edge that it confirms. */
const MAX_DETECTION_OFFSET = 0.05;
const MIN_ROAD_SHARE_ABOVE_DETECTION = 0.5;
/** The largest share of a road user's height that may lie below the line. */
const MAX_HIDDEN_SHARE = 0.2;

function hasBonnetShape({ support, tilt, arch }: EdgeFeatures): boolean {
  return support >= MIN_SUPPORT && tilt <= MAX_TILT && arch >= MIN_ARCH;
}

function isCleanArch(edge: EdgeFeatures): boolean {
  return (
    edge.tilt <= CLEAN_ARCH.maxTilt &&
    edge.arch >= CLEAN_ARCH.minArch &&
    edge.arch >= CLEAN_ARCH.minArchOverRoughness * edge.roughness
  );
}

function isPlainPanel(edge: EdgeFeatures): boolean {
  return (
    edge.uniformShareBelow >= PLAIN_PANEL.minUniformShare &&
    edge.roughness <= PLAIN_PANEL.maxRoughness
  );
}

function isBonnetEdge(
  edge: EdgeFeatures,
  bonnet: RawDetection | null
): boolean {
  const limits = LIMITS_BY_HEIGHT.find(({ minTop }) => edge.top >= minTop);
  if (!limits || !hasBonnetShape(edge)) return false;

  // The road continues below a marking, and is absent above a kerb or skyline.
  const endsRoad =
    edge.roughness <= limits.maxRoughness &&
    edge.roadShareAbove >= limits.minRoadShareAbove &&
    edge.roadShareBelow <= limits.maxRoadShareBelow;
  const hasDarkInterior = edge.darkestRatio <= limits.maxDarkestRatio;
  if (hasDarkInterior) return endsRoad || isPlainPanel(edge);

  // A shadow or a stop line can also end the road's colour.
  const isDetected =
    bonnet !== null &&
    edge.roadShareAbove >= MIN_ROAD_SHARE_ABOVE_DETECTION &&
    Math.abs(edge.top - bonnet.box.y) <= MAX_DETECTION_OFFSET;
  return (
    endsRoad &&
    edge.paintedShare <= MAX_PAINTED_SHARE &&
    (isDetected || isCleanArch(edge) || isPlainPanel(edge))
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
  // A weaker detection never starts a track, so it needs no mask of its own.
  if (!bonnet || bonnet.score < SCORE_THRESHOLDS.high) return line;

  const isBonnetCovered =
    line !== null &&
    Math.min(...line) / HEIGHT <= bonnet.box.y + MAX_DETECTION_OFFSET;
  const boxPath = createBoxPath(bonnet.box);
  return !isBonnetCovered && isClearOfRoadUsers(boxPath) ? boxPath : line;
}
