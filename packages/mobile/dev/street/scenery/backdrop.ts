// What does not move with the car: sky, skyline, asphalt, haze and our bonnet.
import { HAZE_COLOR } from '../rendering/color';
import { drawSprite, loadBitmap, loadSprite } from '../rendering/sprite';
import { projectY, type View } from '../rendering/view';
import bonnetUrl from '../sprites/bonnet.svg';
import skylineUrl from '../sprites/skyline.svg';

const SKYLINE_SPRITE = await loadSprite(skylineUrl, 900);
const SKYLINE_DEPTH_M = 1000;
/** Warm, because the model takes a smooth blue-grey road for a windscreen. */
const ASPHALT_COLORS = ['#96908a', '#89837c', '#847e77'];
const GROUND_HAZE_START_DEPTH_M = 30;
const BONNET_BITMAP = await loadBitmap(bonnetUrl);
/** The share of the picture's height that the bonnet and dashboard cover. */
const BONNET_HEIGHT_FRACTION = 0.16;

/** Fills the rows from `top` to `bottom` with evenly spaced `colors`. */
function fillGradient(
  { context, width }: View,
  top: number,
  bottom: number,
  colors: string[]
) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color)
  );
  context.fillStyle = gradient;
  context.fillRect(0, top, width, bottom - top);
}

export function drawBackdrop(view: View): void {
  fillGradient(view, 0, view.horizonY + 1, [
    '#5b9fe0',
    '#8fc0ea',
    '#c9def0',
    '#fbe9d5',
  ]);
  drawSprite(view, SKYLINE_SPRITE, [0, 0, view.cameraZ + SKYLINE_DEPTH_M]);
  fillGradient(view, view.horizonY, view.height, ASPHALT_COLORS);
}

export function drawGroundHaze(view: View): void {
  const bottom = projectY(view, [
    0,
    0,
    view.cameraZ + GROUND_HAZE_START_DEPTH_M,
  ]);
  fillGradient(
    view,
    view.horizonY,
    bottom,
    ['ff', '66', '22', '00'].map(alpha => HAZE_COLOR + alpha)
  );
}

export function drawBonnet({ context, width, height }: View): void {
  const bonnetHeight = height * BONNET_HEIGHT_FRACTION;
  // In portrait the sides of the bonnet are outside the picture.
  const bonnetWidth = Math.max(width, height);
  context.drawImage(
    BONNET_BITMAP,
    (width - bonnetWidth) / 2,
    height - bonnetHeight,
    bonnetWidth,
    bonnetHeight
  );
}
