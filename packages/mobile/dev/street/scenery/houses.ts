// The terraces on both sides of one block, and their shadows.
import {
  CROSSING_Z,
  FACADE_X,
  SIDES,
  SIDE_STREET_Z,
  type Interval,
  type Side,
} from '../layout';
import { darkenColor } from '../rendering/color';
import type { SceneObject } from '../rendering/sceneObject';
import {
  castShadow,
  createFrontRectangle,
  createSideRectangle,
  fillShapes,
  type Polygon,
  type Shape,
} from '../rendering/shapes';
import { BLOCK_LENGTH_M } from '../script';
import { createFacade, getEavesHeight, type HouseStyle } from './facade';

const STYLES: HouseStyle[] = [
  {
    wallColor: '#e9a583',
    shopColor: '#2f6468',
    storeyCount: 2,
    hasAwning: true,
  },
  {
    wallColor: '#f6e3bf',
    shopColor: '#44587c',
    storeyCount: 1,
    hasAwning: false,
  },
  {
    wallColor: '#a9c6cf',
    shopColor: '#b4553f',
    storeyCount: 2,
    hasAwning: true,
  },
  {
    wallColor: '#c9765c',
    shopColor: '#39454f',
    storeyCount: 3,
    hasAwning: false,
  },
  {
    wallColor: '#f0cf8e',
    shopColor: '#8a4549',
    storeyCount: 1,
    hasAwning: false,
  },
  {
    wallColor: '#f1e6d8',
    shopColor: '#4f7560',
    storeyCount: 2,
    hasAwning: true,
  },
  {
    wallColor: '#e5b5ac',
    shopColor: '#3d5a86',
    storeyCount: 1,
    hasAwning: true,
  },
];
const FIRST_STYLE_INDEX = { left: 4, right: 0 };
/** The sun is behind us on the left. */
const FACADE_SHADE = { left: 0.34, right: 0 };
const END_WALL_SHADE = 0.1;
const ROOF_COLOR = '#6b6f80';
const CHIMNEY_COLOR = '#b9785f';

/** Beyond this, the windows of a street facade are about a pixel wide. */
const MAX_DETAIL_DEPTH_M = 65;
const HOUSES_PER_SIDE = 11;
const HOUSE_DEPTH_M = 10;
const ROOF_HEIGHT_M = 2;
const ROOF_INSET_M = 1;
export const TERRACE_Z: Interval = [
  CROSSING_Z[1] + 1.2,
  BLOCK_LENGTH_M + SIDE_STREET_Z[0] - 3,
];
const HOUSE_WIDTH_M = (TERRACE_Z[1] - TERRACE_Z[0]) / HOUSES_PER_SIDE;

interface House {
  side: Side;
  nearZ: number;
  farZ: number;
  style: HouseStyle;
  isCorner: boolean;
}

const HOUSES: House[] = SIDES.flatMap(side =>
  Array.from({ length: HOUSES_PER_SIDE }, (_, index) => ({
    side,
    nearZ: TERRACE_Z[0] + index * HOUSE_WIDTH_M,
    farZ: TERRACE_Z[0] + (index + 1) * HOUSE_WIDTH_M,
    style: STYLES[(FIRST_STYLE_INDEX[side] + index) % STYLES.length],
    isCorner: index === 0,
  }))
);

/** The x coordinate `insetM` behind the street facade. */
export function getInsetX(side: Side, insetM: number): number {
  return FACADE_X[side] + Math.sign(FACADE_X[side]) * insetM;
}

function createRoof({ side, nearZ, farZ, style }: House): Shape[] {
  const eaves = getEavesHeight(style);
  const ridge = eaves + ROOF_HEIGHT_M;
  const ridgeX = getInsetX(side, ROOF_INSET_M);
  const chimneyY: Interval = [ridge - 0.5, ridge + 1.2];
  return [
    {
      color: darkenColor(CHIMNEY_COLOR, 0.25),
      polygons: [createSideRectangle([nearZ, nearZ + 0.8], chimneyY, ridgeX)],
    },
    {
      color: CHIMNEY_COLOR,
      polygons: [
        createFrontRectangle(
          [ridgeX, getInsetX(side, ROOF_INSET_M + 1.1)],
          chimneyY,
          nearZ
        ),
      ],
    },
    {
      color: darkenColor(ROOF_COLOR, FACADE_SHADE[side]),
      polygons: [
        [
          [FACADE_X[side], eaves, nearZ],
          [FACADE_X[side], eaves, farZ],
          [ridgeX, ridge, farZ],
          [ridgeX, ridge, nearZ],
        ],
      ],
    },
  ];
}

function createEndWall({ side, nearZ, style, isCorner }: House): Shape[] {
  const eaves = getEavesHeight(style);
  const ridge = eaves + ROOF_HEIGHT_M;
  const toPoint = (along: number, up: number, out = 0) =>
    [getInsetX(side, along), up, nearZ - out] as const;
  const gable: Shape = {
    color: darkenColor(style.wallColor, 2 * END_WALL_SHADE),
    polygons: [
      [
        toPoint(0, 0),
        toPoint(0, eaves),
        toPoint(ROOF_INSET_M, ridge),
        toPoint(HOUSE_DEPTH_M, ridge),
        toPoint(HOUSE_DEPTH_M, 0),
      ],
    ],
  };
  if (!isCorner) return [gable];

  // The terrace continues along the side street.
  const sideStreetFacades = [style, STYLES[5], STYLES[2]].map(
    (facadeStyle, index) =>
      createFacade(
        {
          widthM: HOUSE_DEPTH_M,
          toPoint: (along, up, out) =>
            toPoint(index * HOUSE_DEPTH_M + along, up, out),
        },
        facadeStyle,
        END_WALL_SHADE
      )
  );
  return [gable, ...sideStreetFacades.toReversed().flat()];
}

function createHouseObject(house: House): SceneObject {
  const { side, nearZ, farZ, style } = house;
  const streetFacade = createFacade(
    {
      widthM: HOUSE_WIDTH_M,
      toPoint: (along, up, out) => [getInsetX(side, -out), up, nearZ + along],
    },
    style,
    FACADE_SHADE[side]
  );
  const addRoofAndEndWall = (facade: Shape[]) => [
    ...createRoof(house),
    ...facade,
    ...createEndWall(house),
  ];
  const nearShapes = addRoofAndEndWall(streetFacade);
  // Walls and bands are single polygons; windows and stripes are repeated.
  const farShapes = addRoofAndEndWall(
    streetFacade.filter(shape => shape.polygons.length === 1)
  );

  return {
    z: farZ,
    draw(view) {
      const isNear = nearZ - view.cameraZ < MAX_DETAIL_DEPTH_M;
      fillShapes(view, isNear ? nearShapes : farShapes, nearZ);
    },
  };
}

function createShadow({ side, nearZ, farZ, style }: House): Polygon {
  const x = FACADE_X[side];
  const eaves = getEavesHeight(style);
  return [
    [x, 0, nearZ],
    castShadow([x, eaves, nearZ]),
    castShadow([x, eaves, farZ]),
    [x, 0, farZ],
  ];
}

export const HOUSE_OBJECTS = HOUSES.map(createHouseObject);

export const HOUSE_SHADOWS = HOUSES.filter(house => house.side === 'left').map(
  createShadow
);
