import fc from 'fast-check';
import {
  MASK_GRID_HEIGHT,
  MASK_GRID_WIDTH,
} from '../../../src/session/maskSchema';
import {
  ROAD_USER_CLASSES,
  type Box,
  type RawDetection,
} from '../../../src/types';
import {
  BLACK,
  createBonnet,
  createEllipse,
  createGrey,
  createRectangle,
  LANDSCAPE,
  paintShape,
  PORTRAIT,
  renderFrame,
  scaleExposure,
  street,
  type Color,
  type Scene,
  type Shape,
} from '../sceneFixtures';
import { getProposedCells, runScan } from './scanFixtures';

const WHITE = createGrey(225);
const NOTHING: Shape = () => 0;

const createCar = (box: Box): RawDetection => ({ cls: 'car', score: 0.7, box });

function scanScene(
  scene: Scene,
  detections: RawDetection[] = [],
  size = LANDSCAPE
) {
  const frame = renderFrame(scene, size);
  return getProposedCells(
    runScan(() => frame, { getDetections: () => detections })
  );
}

function isCellInShape(index: number, shape: Shape): boolean {
  const x = ((index % MASK_GRID_WIDTH) + 0.5) / MASK_GRID_WIDTH;
  const y = (Math.floor(index / MASK_GRID_WIDTH) + 0.5) / MASK_GRID_HEIGHT;
  return shape(x, y) >= 0.5;
}

/** Allows for cells on the outline: 20% of the shape's cell count may differ. */
function expectMaskToMatch(cells: boolean[], shape: Shape) {
  const shapeCellCount = cells.filter((_, index) =>
    isCellInShape(index, shape)
  ).length;
  const mismatchCount = cells.filter(
    (isMasked, index) => isMasked !== isCellInShape(index, shape)
  ).length;
  expect(mismatchCount).toBeLessThanOrEqual(0.2 * shapeCellCount);
}

describe.each([
  ['landscape', LANDSCAPE],
  ['portrait', PORTRAIT],
])('in %s', (_, size) => {
  test.each<[string, Shape, Color]>([
    ['a black bonnet', createBonnet(0.8, 0.06), BLACK],
    ['a white bonnet', createBonnet(0.78, 0.06), WHITE],
    ['a red bonnet', createBonnet(0.75, 0.05), [160, 25, 30]],
    [
      'a bonnet that leaves through the bottom edge',
      createBonnet(0.85, 0.2),
      [20, 40, 110],
    ],
    ['a dashboard over a third of the view', createBonnet(0.66, 0), BLACK],
    [
      'a dashboard seen from a tilted holder',
      (x, y) => (y > 0.78 + 0.06 * x ? 1 : 0),
      BLACK,
    ],
    ['a mirror', createEllipse(0.9, 0, 0.3), BLACK],
    ['a holder at the side', createEllipse(0, 0.5, 0.2), BLACK],
    [
      'a grey, out-of-focus holder',
      createEllipse(1, 0.7, 0.25, 0.25),
      createGrey(45),
    ],
  ])('masks %s', (_, shape, color) => {
    expectMaskToMatch(
      scanScene(paintShape(street, shape, color), [], size),
      shape
    );
  });

  test.each<[string, Shape, Color | Scene]>([
    ['an empty road', NOTHING, BLACK],
    ['a stop line', createRectangle({ x: 0, y: 0.78, w: 1, h: 0.04 }), WHITE],
    [
      'a shadow across the road',
      createBonnet(0.75, 0),
      scaleExposure(
        paintShape(
          street,
          createRectangle({ x: 0.2, y: 0.5, w: 0.1, h: 0.5 }),
          WHITE
        ),
        0.45
      ),
    ],
    [
      'a black car ahead that the detector misses',
      createRectangle({ x: 0.3, y: 0.4, w: 0.4, h: 0.6 }),
      BLACK,
    ],
    [
      'a grey wall in focus',
      createRectangle({ x: 0, y: 0.1, w: 0.2, h: 0.5 }),
      createGrey(45),
    ],
    [
      'a dark tree',
      createEllipse(0, 0.35, 0.15),
      (x, y) => scaleExposure(street, 0.13)(x * 2, y),
    ],
  ])('does not mask %s', (_, shape, fill) => {
    expect(scanScene(paintShape(street, shape, fill), [], size)).not.toContain(
      true
    );
  });
});

test('does not mask an unlit area at night', () => {
  const scene = paintShape(street, createEllipse(0, 0.5, 0.2), BLACK);
  expect(scanScene(scaleExposure(scene, 0.25))).not.toContain(true);
});

describe('with a bonnet in view', () => {
  const bonnet = createBonnet(0.82, 0.04);
  const withBonnet = (scene: Scene) =>
    paintShape(paintShape(scene, bonnet, WHITE), createBonnet(0.92, 0), BLACK);

  test('masks from the bonnet line, not from the dashboard below it', () => {
    expectMaskToMatch(scanScene(withBonnet(street)), bonnet);
  });

  test('does not mask the road between a stop line and the bonnet', () => {
    const stopLine = createRectangle({ x: 0, y: 0.71, w: 1, h: 0.03 });
    expectMaskToMatch(
      scanScene(withBonnet(paintShape(street, stopLine, WHITE))),
      bonnet
    );
  });

  test('masks it despite a weak detection of the bonnet and road together', () => {
    const weakCar = {
      ...createCar({ x: 0, y: 0.45, w: 1, h: 0.52 }),
      score: 0.5,
    };
    expectMaskToMatch(scanScene(withBonnet(street), [weakCar]), bonnet);
  });

  test('masks a holder that stands on the dashboard', () => {
    const holder = createRectangle({ x: 0.125, y: 0.5, w: 0.125, h: 0.5 });
    const cells = scanScene(paintShape(withBonnet(street), holder, BLACK));
    expect(
      cells.filter((_, index) => isCellInShape(index, holder))
    ).not.toContain(false);
  });
});

describe('detections', () => {
  const frame = renderFrame(street);
  const bonnetBox = { x: 0, y: 0.75, w: 1, h: 0.25 };

  test('a lasting wide detection along the bottom is masked without an edge', () => {
    expectMaskToMatch(
      scanScene(street, [createCar(bonnetBox)]),
      createRectangle(bonnetBox)
    );
  });

  test('a brief wide detection is not masked', () => {
    const states = runScan(() => frame, {
      getDetections: t => (t < 1000 ? [createCar(bonnetBox)] : []),
    });
    expect(getProposedCells(states)).not.toContain(true);
  });

  test('the black bumper of a car parked close ahead is not masked', () => {
    const scene = paintShape(street, createBonnet(0.75, 0), BLACK);
    expect(
      scanScene(scene, [createCar({ x: 0, y: 0.2, w: 1, h: 0.8 })])
    ).not.toContain(true);
  });

  test('the black tyre of a car parked alongside is not masked', () => {
    const scene = paintShape(street, createEllipse(0, 0.7, 0.12), BLACK);
    expect(
      scanScene(scene, [createCar({ x: 0, y: 0.35, w: 0.3, h: 0.5 })])
    ).not.toContain(true);
  });

  test('no detection, however malformed, masks the upper two thirds', () => {
    const fraction = fc.oneof(
      {
        arbitrary: fc.integer({ min: -2, max: 12 }).map(tenths => tenths / 10),
        weight: 9,
      },
      { arbitrary: fc.double(), weight: 1 }
    );
    const detection = fc.record({
      cls: fc.constantFrom(...ROAD_USER_CLASSES),
      score: fraction,
      box: fc.record({ x: fraction, y: fraction, w: fraction, h: fraction }),
    });
    const property = fc.property(
      fc.array(detection, { minLength: 20 }),
      detections => {
        const cells = scanScene(street, detections);
        expect(cells.slice(0, (cells.length * 2) / 3)).not.toContain(true);
      }
    );
    fc.assert(property, { seed: 3, numRuns: 10 });
  });
});
