// The ground of one block: markings, cycle lane, median, pavements and shadows.
import {
  CROSSING_Z,
  FACADE_X,
  KERB_X,
  LANE_HALF_WIDTH_M,
  MEDIAN_X,
  ONCOMING_LANE_X,
  SIDES,
  SIDE_STREET_Z,
  type Interval,
} from '../layout';
import {
  createFrontRectangle,
  createLevelRectangle,
  createSideRectangle,
  SHADOW_COLOR,
  type Polygon,
  type Shape,
} from '../rendering/shapes';
import { BLOCK_LENGTH_M } from '../script';
import { HOUSE_SHADOWS } from './houses';
import { TREE_SHADOWS } from './trees';

const KERB_HEIGHT_M = 0.12;
const KERB_WIDTH_M = 0.2;
const PAVEMENT_Z: Interval = [
  SIDE_STREET_Z[1],
  BLOCK_LENGTH_M + SIDE_STREET_Z[0],
];
const LANE_Z: Interval = [CROSSING_Z[1] + 0.7, PAVEMENT_Z[1]];

const RAISED_AREAS: { x: Interval; z: Interval; color: string }[] = [
  { x: [-60, KERB_X.left], z: PAVEMENT_Z, color: '#d3c7b8' },
  { x: [KERB_X.right, 60], z: PAVEMENT_Z, color: '#d9ccba' },
  { x: MEDIAN_X, z: LANE_Z, color: '#8aa85f' },
];

/** Intervals of `length` that start every `period` within the given one. */
function createDashes(
  [start, end]: Interval,
  length: number,
  period: number
): Interval[] {
  const count = Math.floor((end - start - length) / period) + 1;
  return Array.from({ length: count }, (_, index) => [
    start + index * period,
    start + index * period + length,
  ]);
}

function insetInterval([start, end]: Interval, inset: number): Interval {
  return [start + inset, end - inset];
}

function createArrow(z: number): Polygon {
  return [
    [-0.08, 0, z],
    [0.08, 0, z],
    [0.08, 0, z + 2.4],
    [0.34, 0, z + 2.4],
    [0, 0, z + 4.4],
    [-0.34, 0, z + 2.4],
    [-0.08, 0, z + 2.4],
  ];
}

function createMarkings(): Polygon[] {
  const roadX = insetInterval([KERB_X.left, KERB_X.right], 0.35);
  return [
    ...createDashes(roadX, 0.55, 1).map(x =>
      createLevelRectangle(x, CROSSING_Z)
    ),
    ...createDashes(LANE_Z, 2, 4.4).map(z =>
      createLevelRectangle([LANE_HALF_WIDTH_M, LANE_HALF_WIDTH_M + 0.13], z)
    ),
    ...[MEDIAN_X[0] - 0.3, MEDIAN_X[1] + 0.2].map(x =>
      createLevelRectangle([x, x + 0.1], LANE_Z)
    ),
    ...[12, 56, 92].map(createArrow),
  ];
}

function createRaisedArea({
  x,
  z,
  color,
}: (typeof RAISED_AREAS)[number]): Shape[] {
  const kerbY: Interval = [0, KERB_HEIGHT_M];
  const visibleEdgeX = x[0] > 0 ? x[0] : x[1];
  return [
    {
      color: '#a39c96',
      polygons: [createSideRectangle(z, kerbY, visibleEdgeX)],
    },
    { color: '#bcb3a8', polygons: [createFrontRectangle(x, kerbY, z[0])] },
    { color: '#e8e0d3', polygons: [createLevelRectangle(x, z, KERB_HEIGHT_M)] },
    {
      color,
      polygons: [
        createLevelRectangle(
          insetInterval(x, KERB_WIDTH_M),
          insetInterval(z, KERB_WIDTH_M),
          KERB_HEIGHT_M
        ),
      ],
    },
  ];
}

const TRAM_RAILS = [0, ONCOMING_LANE_X].flatMap(laneX =>
  [laneX - 0.53, laneX + 0.5].map(x =>
    createLevelRectangle([x, x + 0.03], [0, BLOCK_LENGTH_M])
  )
);

const PAVING_JOINTS = SIDES.flatMap(side =>
  createDashes(PAVEMENT_Z, 0.06, 2).map(z =>
    createLevelRectangle([KERB_X[side], FACADE_X[side]], z, KERB_HEIGHT_M)
  )
);

export const ROAD_SHAPES: Shape[] = [
  { color: '#00000038', polygons: TRAM_RAILS },
  {
    color: '#b87f6c',
    polygons: [
      createLevelRectangle(
        [LANE_HALF_WIDTH_M + 0.2, KERB_X.right - 0.15],
        LANE_Z
      ),
    ],
  },
  { color: '#f2eee4', polygons: createMarkings() },
  ...RAISED_AREAS.flatMap(createRaisedArea),
  { color: '#6b5d5030', polygons: PAVING_JOINTS },
  { color: SHADOW_COLOR, polygons: [...HOUSE_SHADOWS, ...TREE_SHADOWS] },
];
