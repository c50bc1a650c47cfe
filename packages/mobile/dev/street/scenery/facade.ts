// One wall of a town house: a shop front under storeys of windows.
import type { Interval } from '../layout';
import { darkenColor, lightenColor } from '../rendering/color';
import type { Polygon, Shape } from '../rendering/shapes';
import type { Point } from '../rendering/view';

export const SHOP_HEIGHT_M = 3.7;
export const STOREY_HEIGHT_M = 2.8;
const BAY_WIDTH_M = 2.5;
const AWNING_STRIPE_WIDTH_M = 0.42;
const PLINTH_COLOR = '#cfc2b2';
const TRIM_COLOR = '#fbf3e4';
const GLASS_COLOR = '#3c5068';
const REFLECTION_COLOR = '#7f9fba';

export interface HouseStyle {
  wallColor: string;
  shopColor: string;
  storeyCount: number;
  hasAwning: boolean;
}

export interface Wall {
  widthM: number;
  /** Maps metres along, up and out from the wall to the street. */
  toPoint(along: number, up: number, out: number): Point;
}

export function getEavesHeight({ storeyCount }: HouseStyle): number {
  return SHOP_HEIGHT_M + storeyCount * STOREY_HEIGHT_M + 0.4;
}

/** `out` gives the distance from the wall at the bottom and at the top. */
function createPanel(
  wall: Wall,
  [start, end]: Interval,
  [bottom, top]: Interval,
  out: Interval = [0, 0]
): Polygon {
  return [
    wall.toPoint(start, bottom, out[0]),
    wall.toPoint(end, bottom, out[0]),
    wall.toPoint(end, top, out[1]),
    wall.toPoint(start, top, out[1]),
  ];
}

/** Repeats a panel about the centre of each bay, at each of `floorHeights`. */
function repeatInBays(
  wall: Wall,
  floorHeights: number[],
  [start, end]: Interval,
  [bottom, top]: Interval
): Polygon[] {
  const bayCount = Math.floor(wall.widthM / BAY_WIDTH_M);
  return floorHeights.flatMap(floor =>
    Array.from({ length: bayCount }, (_, index) => {
      const center = ((index + 0.5) * wall.widthM) / bayCount;
      return createPanel(
        wall,
        [center + start, center + end],
        [floor + bottom, floor + top]
      );
    })
  );
}

function createMasonry(wall: Wall, style: HouseStyle): Shape[] {
  const eaves = getEavesHeight(style);
  const createBand = (up: Interval, out?: Interval) =>
    createPanel(wall, [0, wall.widthM], up, out);
  return [
    { color: style.wallColor, polygons: [createBand([SHOP_HEIGHT_M, eaves])] },
    {
      color: lightenColor(style.wallColor, 0.5),
      polygons: [createBand([0, SHOP_HEIGHT_M])],
    },
    { color: PLINTH_COLOR, polygons: [createBand([0, 0.45])] },
    {
      color: darkenColor(style.wallColor, 0.25),
      polygons: [createBand([eaves - 0.6, eaves])],
    },
    {
      color: TRIM_COLOR,
      polygons: [
        createBand([eaves - 0.3, eaves + 0.05], [0, 0.3]),
        createBand([SHOP_HEIGHT_M - 0.1, SHOP_HEIGHT_M + 0.1], [0, 0.1]),
      ],
    },
  ];
}

function createWindows(wall: Wall, style: HouseStyle): Shape[] {
  const floorHeights = Array.from(
    { length: style.storeyCount },
    (_, index) => SHOP_HEIGHT_M + index * STOREY_HEIGHT_M
  );
  const repeatUpstairs = (along: Interval, up: Interval) =>
    repeatInBays(wall, floorHeights, along, up);
  const shutters = style.hasAwning
    ? []
    : repeatUpstairs([-0.98, 0.98], [0.68, 2.24]);

  return [
    {
      color: lightenColor(style.shopColor, 0.25),
      polygons: shutters,
    },
    { color: TRIM_COLOR, polygons: repeatUpstairs([-0.6, 0.6], [0.55, 2.36]) },
    {
      color: GLASS_COLOR,
      polygons: repeatUpstairs([-0.48, 0.48], [0.72, 2.22]),
    },
    {
      color: REFLECTION_COLOR,
      polygons: repeatUpstairs([-0.4, 0.48], [1.5, 2.12]),
    },

    {
      color: TRIM_COLOR,
      polygons: repeatUpstairs([-0.035, 0.035], [0.7, 2.25]),
    },
  ];
}

/** A door in the middle of the wall, between two display windows. */
function createShopFront(wall: Wall, style: HouseStyle): Shape[] {
  const center = wall.widthM / 2;
  const createDoorPanel = (halfWidth: number, up: Interval) =>
    createPanel(wall, [center - halfWidth, center + halfWidth], up);
  const createDisplayPanels = (inset: number, up: Interval) => [
    createPanel(wall, [0.4 + inset, center - 1.2 - inset], up),
    createPanel(wall, [center + 1.2 + inset, wall.widthM - 0.4 - inset], up),
  ];

  return [
    {
      color: lightenColor(style.shopColor, 0.15),
      polygons: [
        createDoorPanel(0.55, [0.1, 2.6]),
        ...createDisplayPanels(0, [0.7, 3.3]),
      ],
    },
    {
      color: '#a9c3cf',
      polygons: [
        createDoorPanel(0.36, [1.1, 2.35]),
        ...createDisplayPanels(0.08, [0.8, 2.7]),
      ],
    },
    { color: '#cfdfe2', polygons: createDisplayPanels(0.08, [1.75, 2.7]) },
    { color: TRIM_COLOR, polygons: createDisplayPanels(0.55, [2.93, 3.07]) },
  ];
}

function createAwning(wall: Wall, style: HouseStyle): Shape[] {
  const stripeCount = Math.floor(wall.widthM / AWNING_STRIPE_WIDTH_M) - 1;
  const margin = (wall.widthM - stripeCount * AWNING_STRIPE_WIDTH_M) / 2;
  const createStrip = (along: Interval) => [
    createPanel(wall, along, [2.65, 3.45], [1, 0]),
    createPanel(wall, along, [2.42, 2.65], [1, 1]),
  ];
  const coloredStripes = Array.from(
    { length: Math.ceil(stripeCount / 2) },
    (_, index) => {
      const start = margin + 2 * index * AWNING_STRIPE_WIDTH_M;
      return createStrip([start, start + AWNING_STRIPE_WIDTH_M]);
    }
  );
  const sidePanel = [
    wall.toPoint(margin, 3.45, 0),
    wall.toPoint(margin, 2.65, 1),
    wall.toPoint(margin, 2.42, 1),
    wall.toPoint(margin, 2.42, 0),
  ];
  const fullWidth: Interval = [margin, wall.widthM - margin];

  return [
    {
      color: darkenColor(style.shopColor, 0.6),
      polygons: [createPanel(wall, fullWidth, [2.42, 2.42], [0, 1])],
    },
    { color: TRIM_COLOR, polygons: createStrip(fullWidth) },
    {
      color: lightenColor(style.shopColor, 0.12),
      polygons: coloredStripes.flat(),
    },
    { color: lightenColor(style.shopColor, 0.3), polygons: [sidePanel] },
  ];
}

/** `shade` runs from 0 for a wall in full sun to 1. */
export function createFacade(
  wall: Wall,
  style: HouseStyle,
  shade: number
): Shape[] {
  return [
    ...createMasonry(wall, style),
    ...createWindows(wall, style),
    ...createShopFront(wall, style),
    ...(style.hasAwning ? createAwning(wall, style) : []),
  ].map(shape => ({ ...shape, color: darkenColor(shape.color, shade) }));
}
