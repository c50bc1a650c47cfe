// Selects the border regions that are parts of the car, such as a mirror, a
// pillar or the phone holder: solid, clearly outlined, and dark or out of focus.
import type { Box } from '../../types';
import { getArea } from '../../warnings/boxGeometry';
import {
  findBorderRegions,
  type OutlinePoint,
  type Region,
} from './borderRegions';
import { getMedian, getShare } from './statistics';
import {
  HEIGHT,
  isPixelInBox,
  measureContrast,
  PIXEL_COUNT,
  WIDTH,
  type Thumbnail,
} from './thumbnail';

/** A lighter region is sky or glare. */
const MAX_LUMA = 150;
const MAX_AREA = 0.3;
/** Foliage fills less of its own outline. */
const MIN_SOLIDITY = 0.7;
const MIN_OUTLINE_CONTRAST = 0.3;
const MIN_OUTLINED_SHARE = 0.75;
/** Luma inside relative to outside. Shade outdoors is lighter than this. */
const MAX_DARK_RATIO = 0.2;
/** An out-of-focus outline makes at most this share of its step at once. */
const MAX_BLURRED_STEP_SHARE = 0.55;
const MIN_BLURRED_OUTLINE_SHARE = 0.6;
const OUTLINE_RADIUS_PX = 4;

/** No shape that reaches into this area is proposed. */
const ROAD_AHEAD: Box = { x: 0.35, y: 0.45, w: 0.3, h: 0.3 };
/** A shape that fills less of a detection is a part of that road user. */
const MIN_DETECTION_FILL = 0.5;

/** Returns the pixel `distance` outwards from `point`, clamped to the frame. */
function getPixelAcross(
  { x, y, dx, dy }: OutlinePoint,
  distance: number
): number {
  const column = Math.min(WIDTH - 1, Math.max(0, x + dx * distance));
  const row = Math.min(HEIGHT - 1, Math.max(0, y + dy * distance));
  return row * WIDTH + column;
}

function isBlurredAt({ luma }: Thumbnail, point: OutlinePoint): boolean {
  const getLuma = (distance: number) => luma[getPixelAcross(point, distance)];
  const totalStep = Math.abs(
    getLuma(OUTLINE_RADIUS_PX) - getLuma(-OUTLINE_RADIUS_PX)
  );
  for (
    let distance = -OUTLINE_RADIUS_PX;
    distance < OUTLINE_RADIUS_PX - 1;
    distance++
  ) {
    if (
      Math.abs(getLuma(distance + 2) - getLuma(distance)) >
      MAX_BLURRED_STEP_SHARE * totalStep
    )
      return false;
  }
  return true;
}

export function measureShape(
  image: Thumbnail,
  { seedPixels, pixels, outline }: Region
) {
  const { luma } = image;
  const insideLuma = getMedian(seedPixels.map(index => luma[index]));
  const outsideLuma = getMedian(
    outline.map(point => luma[getPixelAcross(point, OUTLINE_RADIUS_PX)])
  );
  return {
    insideLuma,
    area: pixels.length / PIXEL_COUNT,
    solidity: seedPixels.length / pixels.length,
    outlinedShare: getShare(
      outline,
      point =>
        measureContrast(
          image,
          getPixelAcross(point, -OUTLINE_RADIUS_PX),
          getPixelAcross(point, OUTLINE_RADIUS_PX)
        ) >= MIN_OUTLINE_CONTRAST
    ),
    darkRatio: insideLuma / Math.max(1, outsideLuma),
    blurredShare: getShare(outline, point => isBlurredAt(image, point)),
    texturedShare: getShare(
      pixels,
      index => Math.abs(2 * luma[index] - luma[index - 1] - luma[index + 1]) > 4
    ),
  };
}

function isOwnPart(image: Thumbnail, region: Region): boolean {
  const shape = measureShape(image, region);
  return (
    shape.area <= MAX_AREA &&
    shape.solidity >= MIN_SOLIDITY &&
    shape.outlinedShare >= MIN_OUTLINED_SHARE &&
    (shape.darkRatio <= MAX_DARK_RATIO ||
      shape.blurredShare >= MIN_BLURRED_OUTLINE_SHARE)
  );
}

function isPartOfRoadUser({ pixels }: Region, box: Box): boolean {
  const insideCount = pixels.filter(index => isPixelInBox(index, box)).length;
  return (
    insideCount > pixels.length / 2 &&
    insideCount < MIN_DETECTION_FILL * getArea(box) * PIXEL_COUNT
  );
}

/** Returns the pixel indices of all such shapes. */
export function findBorderShapes(
  image: Thumbnail,
  roadUsers: readonly Box[]
): number[] {
  return findBorderRegions(image, MAX_LUMA)
    .filter(
      region =>
        isOwnPart(image, region) &&
        !region.pixels.some(index => isPixelInBox(index, ROAD_AHEAD)) &&
        !roadUsers.some(box => isPartOfRoadUser(region, box))
    )
    .flatMap(region => region.pixels);
}
