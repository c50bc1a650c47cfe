// An oncoming hatchback: a polygon body behind a sprite of its front.
import { ONCOMING_LANE_X } from '../layout';
import { darkenColor, lightenColor } from '../rendering/color';
import { translateObject, type SceneObject } from '../rendering/sceneObject';
import {
  createCircle,
  createLevelRectangle,
  fillPolygons,
  fillShapes,
  type Polygon,
  type Shape,
} from '../rendering/shapes';
import { drawSprite, loadSprite } from '../rendering/sprite';
import type { Point } from '../rendering/view';
import carFrontUrl from '../sprites/carFront.svg';

const FRONT_SPRITE = await loadSprite(carFrontUrl, 1.8);
const PAINT_COLORS = ['#e9ebee', '#b5382f', '#aeb7c0', '#d99a3d'];
const GLASS_COLOR = '#222e3c';
const LENGTH_M = 4.2;

// Points are relative to the middle of the front bumper, on the ground.
const BODY_SIDE: Polygon = [
  [0.8, 0.2, 0],
  [0.84, 0.62, 0],
  [0.8, 0.78, 0.1],
  [0.86, 0.98, 1.15],
  [0.87, 1.04, 4.1],
  [0.88, 0.6, 4.2],
  [0.86, 0.28, 4.15],
  [0.88, 0.2, 0.4],
];
const CABIN_SIDE: Polygon = [
  [0.86, 0.97, 1.1],
  [0.64, 1.44, 1.85],
  [0.62, 1.5, 2.5],
  [0.63, 1.45, 3.65],
  [0.87, 1.02, 4.1],
];
const SIDE_WINDOWS: Polygon[] = [
  [
    [0.85, 1.01, 1.35],
    [0.67, 1.39, 1.95],
    [0.66, 1.42, 2.55],
    [0.85, 1.02, 2.55],
  ],
  [
    [0.85, 1.02, 2.68],
    [0.66, 1.42, 2.68],
    [0.67, 1.38, 3.45],
    [0.83, 1.08, 3.7],
  ],
];
const FRONT = mirrorOutline([
  [0.76, 0.18, 0],
  [0.84, 0.3, 0],
  [0.85, 0.62, 0],
  [0.78, 0.78, 0.05],
]);
const BONNET = mirrorOutline([
  [0.4, 0.75, 0],
  [0.79, 0.77, 0.06],
  [0.84, 0.92, 0.6],
  [0.86, 0.99, 1.15],
]);
const WINDSCREEN_FRAME = mirrorOutline([
  [0.86, 0.97, 1.1],
  [0.65, 1.44, 1.85],
  [0.5, 1.5, 2],
]);
const WINDSCREEN = mirrorOutline([
  [0.78, 1.01, 1.14],
  [0.59, 1.4, 1.8],
  [0.4, 1.43, 1.8],
]);
const WINDSCREEN_REFLECTION: Polygon = [
  [-0.7, 1.03, 1.16],
  [-0.25, 1.03, 1.16],
  [0.15, 1.41, 1.8],
  [-0.55, 1.39, 1.8],
];
const MIRRORS = [-0.96, 0.96].map(x =>
  createCircle(0.1, (u, v) => [x + u, 1.06 + 0.65 * v, 1.35])
);
const SHADOW = createLevelRectangle([-0.92, 1.05], [-0.1, LENGTH_M + 0.2]);

/** Completes a symmetric polygon from its right half. */
function mirrorOutline(rightHalf: Point[]): Polygon {
  return [
    ...rightHalf,
    ...rightHalf.toReversed().map(([x, y, z]): Point => [-x, y, z]),
  ];
}

function createWheelDiscs(radiusM: number): Polygon[] {
  return [0.8, 3.4].map(axleZ =>
    createCircle(radiusM, (u, v) => [0.89, 0.34 + v, axleZ + u])
  );
}

function moveToLane(polygon: Polygon): Polygon {
  return polygon.map(([x, y, z]) => [x + ONCOMING_LANE_X, y, z]);
}

function createCarObject(paintColor: string): SceneObject {
  const shapes: Shape[] = [
    { color: darkenColor(paintColor, 0.3), polygons: [BODY_SIDE] },
    { color: darkenColor(paintColor, 0.15), polygons: [CABIN_SIDE] },
    { color: paintColor, polygons: [WINDSCREEN_FRAME, FRONT] },
    { color: GLASS_COLOR, polygons: [WINDSCREEN, ...SIDE_WINDOWS] },
    { color: '#46596d', polygons: [WINDSCREEN_REFLECTION] },
    { color: lightenColor(paintColor, 0.22), polygons: [BONNET, ...MIRRORS] },
    { color: '#14161b', polygons: createWheelDiscs(0.36) },
    { color: '#aab0b8', polygons: createWheelDiscs(0.21) },
    { color: '#4b5058', polygons: createWheelDiscs(0.08) },
  ].map(({ color, polygons }) => ({
    color,
    polygons: polygons.map(moveToLane),
  }));

  return {
    z: LENGTH_M,
    draw(view) {
      fillPolygons(view, [moveToLane(SHADOW)], '#0d1018a0');
      fillShapes(view, shapes, 0);
      drawSprite(view, FRONT_SPRITE, [ONCOMING_LANE_X, 0, 0]);
    },
  };
}

const CAR_OBJECTS = PAINT_COLORS.map(createCarObject);

export function createOncomingCarObject(
  { z }: { z: number },
  index: number
): SceneObject {
  return translateObject(CAR_OBJECTS[index % CAR_OBJECTS.length], z);
}
