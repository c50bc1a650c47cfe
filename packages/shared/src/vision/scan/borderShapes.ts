// Selects the border regions that are parts of the car, such as a mirror, a
// pillar or the phone holder: solid, clearly outlined, and dark or out of focus.
import { clamp } from '../../math/estimators';
import type { Box } from '../../types';
import { getArea } from '../../warnings/boxGeometry';
import {
  findBorderRegions,
  type OutlinePoint,
  type Region,
} from './borderRegions';
import { getMean, getMedian, getShare } from '../../math/statistics';
import {
  HEIGHT,
  isPixelInBox,
  measureContrast,
  PIXEL_COUNT,
  WIDTH,
  type Thumbnail,
} from './thumbnail';

/**
 * Foliage fills less of its own outline than a part of the car does, and has
 * more texture. The limits are loosest for a dark shape overhead, which rarely
 * hides a road user, and strictest where blur is the only evidence.
 */
const LIMITS = {
  darkOverhead: {
    minSolidity: 0.8,
    maxTexturedShare: 0.3,
    minOutlinedShare: 0.75,
  },
  dark: { minSolidity: 0.93, maxTexturedShare: 0.08, minOutlinedShare: 0.85 },
  outOfFocus: {
    minSolidity: 0.97,
    maxTexturedShare: 0.05,
    minOutlinedShare: 0.85,
  },
};
const MAX_OVERHEAD_BOTTOM = 0.65;
/** At night every unlit area is a dark shape, so none is proposed. */
const MIN_MEAN_LUMA = 55;
const MAX_SMOOTH_SECOND_DIFFERENCE = 5;
const MIN_OUTLINE_CONTRAST = 0.25;
/** Luma inside relative to outside. Shade outdoors is lighter than this. */
const MAX_DARK_RATIO = 0.15;
/** An out-of-focus outline makes at most this share of its step in 2 px. */
const MAX_BLURRED_STEP_SHARE = 0.55;

const OUTLINE_RADIUS_PX = 4;

/** No shape that reaches into this area is proposed. */
const ROAD_AHEAD: Box = { x: 0.35, y: 0.45, w: 0.3, h: 0.45 };
/** A shape that fills less of a detection is a part of that road user. */
const MIN_DETECTION_FILL = 0.6;

/** Returns the pixel `distance` outwards from `point`, clamped to the frame. */
function getPixelAcross(
  { x, y, dx, dy }: OutlinePoint,
  distance: number
): number {
  const column = clamp(x + dx * distance, 0, WIDTH - 1);
  const row = clamp(y + dy * distance, 0, HEIGHT - 1);
  return row * WIDTH + column;
}

function isOverhead({ pixels }: Region): boolean {
  return (
    pixels[0] < WIDTH &&
    pixels[pixels.length - 1] < MAX_OVERHEAD_BOTTOM * PIXEL_COUNT
  );
}

function isSolidObject(
  image: Thumbnail,
  region: Region,
  limits: typeof LIMITS.dark
): boolean {
  const { luma } = image;
  const hasContrast = (point: OutlinePoint) =>
    measureContrast(
      image,
      getPixelAcross(point, -OUTLINE_RADIUS_PX),
      getPixelAcross(point, OUTLINE_RADIUS_PX)
    ) >= MIN_OUTLINE_CONTRAST;
  const hasTexture = (index: number) =>
    Math.abs(2 * luma[index] - luma[index - 1] - luma[index + 1]) >
    MAX_SMOOTH_SECOND_DIFFERENCE;
  return (
    region.seedPixels.length >= limits.minSolidity * region.pixels.length &&
    getShare(region.outline, hasContrast) >= limits.minOutlinedShare &&
    getShare(region.innerPixels, hasTexture) <= limits.maxTexturedShare
  );
}

/** Averages the luma profile along the outline, which cancels the background. */
function isOutOfFocus({ luma }: Thumbnail, { outline }: Region): boolean {
  const profile = Array.from(
    { length: 2 * OUTLINE_RADIUS_PX + 1 },
    (_, offset) =>
      getMean(
        outline.map(point =>
          Math.abs(
            luma[getPixelAcross(point, offset - OUTLINE_RADIUS_PX)] -
              luma[getPixelAcross(point, -OUTLINE_RADIUS_PX)]
          )
        )
      )
  );
  const steps = profile.slice(2).map((value, index) => value - profile[index]);
  return Math.max(...steps) <= MAX_BLURRED_STEP_SHARE * Math.max(...profile);
}

function isOwnPart(image: Thumbnail, region: Region): boolean {
  const { luma } = image;
  const insideLuma = getMedian(region.seedPixels.map(index => luma[index]));
  const surroundLuma = getMedian(
    region.outline.map(point => luma[getPixelAcross(point, OUTLINE_RADIUS_PX)])
  );
  if (insideLuma <= MAX_DARK_RATIO * surroundLuma) {
    const limits = isOverhead(region) ? LIMITS.darkOverhead : LIMITS.dark;
    return isSolidObject(image, region, limits);
  }
  return (
    isSolidObject(image, region, LIMITS.outOfFocus) &&
    isOutOfFocus(image, region)
  );
}

function isPartOfRoadUser(region: Region, box: Box): boolean {
  if (isOverhead(region)) return false;
  const { pixels } = region;
  const insideCount = pixels.filter(index => isPixelInBox(index, box)).length;
  return (
    insideCount > pixels.length / 2 &&
    insideCount < MIN_DETECTION_FILL * getArea(box) * PIXEL_COUNT
  );
}

/** Returns the pixel indices of all such shapes. */
export function findBorderShapes(
  image: Thumbnail,
  isBonnet: Uint8Array,
  roadUsers: readonly Box[]
): number[] {
  if (getMean(Array.from(image.luma)) < MIN_MEAN_LUMA) return [];
  return findBorderRegions(image, isBonnet)
    .filter(
      region =>
        isOwnPart(image, region) &&
        !region.pixels.some(index => isPixelInBox(index, ROAD_AHEAD)) &&
        !roadUsers.some(box => isPartOfRoadUser(region, box))
    )
    .flatMap(region => region.pixels);
}
