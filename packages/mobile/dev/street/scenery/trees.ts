// The trees along both pavements of one block, and their shadows.
import { clamp } from '@gapwise/shared/math/estimators';
import { KERB_X } from '../layout';
import { mixColors } from '../rendering/color';
import { createRandomGenerator } from '@gapwise/shared/math/random';
import type { SceneObject } from '../rendering/sceneObject';
import { castShadow, createCircle } from '../rendering/shapes';
import { createSprite, drawSprite, type Sprite } from '../rendering/sprite';
import type { Point } from '../rendering/view';

const WIDTH_M = 5;
const HEIGHT_M = 7.2;
const CROWN_CENTER_HEIGHT_M = 4.7;
const CROWN_RADIUS_M = 1.6;
const PIXELS_PER_METRE = 110;
const CLUSTER_COUNT = 46;
const CLUSTER_RADIUS_M = 0.62;
const LEAVES_PER_CLUSTER = 60;
const LEAF_SHADE_COLOR = '#27503f';
const SUNLIT_LEAF_COLORS = ['#b9cf6a', '#9cc572', '#d6cc68'];
const TRUNK_PATH =
  'M-.17 0Q-.09-.4-.1-2.4L-.8-4-.7-4.05-.03-2.8.05-4.4.15-4.4.13-2.9.8-3.9.88-3.85.11-2.4Q.09-.4.17 0Z';

// The right side starts far from the crossing, because the model takes a crown
// directly above a pedestrian for part of one much taller person.
const POSITIONS: Point[] = [
  ...[48, 61, 74, 87, 99].map((z): Point => [KERB_X.right + 1, 0, z]),
  ...[6, 20, 34, 47, 61, 75, 89, 103].map((z): Point => [
    KERB_X.left - 1,
    0,
    z,
  ]),
];

const getRandom = createRandomGenerator(7);

function getRandomOffset(maxRadius: number): [x: number, y: number] {
  const angle = getRandom(0, 2 * Math.PI);
  const radius = maxRadius * Math.sqrt(getRandom(0, 1));
  return [radius * Math.cos(angle), radius * Math.sin(angle)];
}

function paintLeafCluster(
  context: OffscreenCanvasRenderingContext2D,
  sunlitColor: string
) {
  const [clusterX, clusterY] = getRandomOffset(CROWN_RADIUS_M);
  for (let index = 0; index < LEAVES_PER_CLUSTER; index++) {
    const [leafX, leafY] = getRandomOffset(CLUSTER_RADIUS_M);
    // The upper left of the crown, and of each cluster, faces the sun.
    const light =
      0.5 - 0.13 * (clusterX + clusterY) - 0.25 * leafX - 0.4 * leafY;
    context.fillStyle = mixColors(
      LEAF_SHADE_COLOR,
      sunlitColor,
      clamp(light, 0, 1)
    );
    context.beginPath();
    context.ellipse(
      clusterX + leafX,
      clusterY + leafY - CROWN_CENTER_HEIGHT_M,
      0.16,
      0.09,
      getRandom(0, Math.PI),
      0,
      2 * Math.PI
    );
    context.fill();
  }
}

function createTreeSprite(sunlitColor: string): Promise<Sprite> {
  const canvas = new OffscreenCanvas(
    WIDTH_M * PIXELS_PER_METRE,
    HEIGHT_M * PIXELS_PER_METRE
  );
  const context = canvas.getContext('2d')!;
  context.translate(canvas.width / 2, canvas.height);
  context.scale(PIXELS_PER_METRE, PIXELS_PER_METRE);
  context.fillStyle = '#93806f';
  context.fill(new Path2D(TRUNK_PATH));
  for (let index = 0; index < CLUSTER_COUNT; index++) {
    paintLeafCluster(context, sunlitColor);
  }
  return createSprite(canvas.transferToImageBitmap(), WIDTH_M);
}

const SPRITES = await Promise.all(SUNLIT_LEAF_COLORS.map(createTreeSprite));

export const TREE_OBJECTS = POSITIONS.map((base, index): SceneObject => ({
  z: base[2],
  draw: view => drawSprite(view, SPRITES[index % SPRITES.length], base),
}));

export const TREE_SHADOWS = POSITIONS.map(([x, , z]) =>
  createCircle(CROWN_RADIUS_M + CLUSTER_RADIUS_M, (u, v) =>
    castShadow([x + u, CROWN_CENTER_HEIGHT_M, z + v])
  )
);
