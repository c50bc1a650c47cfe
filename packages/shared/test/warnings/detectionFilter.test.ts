import type { EnvironmentMask } from '../../src/session/maskSchema';
import type { Box } from '../../src/types';
import { filterDetections } from '../../src/warnings/detectionFilter';
import {
  BONNET_MASK,
  createDetection,
  PORTRAIT_CAMERA,
  startTestDrive,
} from '../engine/testDrive';

const createCar = (box: Partial<Box>) =>
  createDetection('car', { x: 0.41, y: 0.4, w: 0.2, h: 0.2, ...box });
const isKept = (box: Partial<Box>, mask: EnvironmentMask | null) =>
  filterDetections([createCar(box)], mask).length === 1;

describe('with a mask', () => {
  it('keeps a box that is exactly 60% masked', () => {
    expect(isKept({ y: 0.67, h: 0.2 }, BONNET_MASK)).toBe(true);
  });

  it('drops a box that is more than 60% masked', () => {
    expect(isKept({ y: 0.671, h: 0.2 }, BONNET_MASK)).toBe(false);
  });

  it('does not apply the bottom strip', () => {
    const cornerMask = {
      ...BONNET_MASK,
      cells: BONNET_MASK.cells.map((_, index) => index === 0),
    };
    expect(isKept({ y: 0.93, h: 0.06 }, cornerMask)).toBe(true);
  });

  it('leaves the bottom strip in force when it has no masked cell', () => {
    const emptyMask = {
      ...BONNET_MASK,
      cells: BONNET_MASK.cells.map(() => false),
    };
    const drive = startTestDrive({ mask: emptyMask });
    const result = drive.runInference([createCar({ y: 0.93, h: 0.06 })]);
    expect(result.detections).toEqual([]);
  });

  it('is used in the orientation that it was scanned in', () => {
    const drive = startTestDrive({ mask: BONNET_MASK });
    expect(drive.runInference([createCar({ y: 0.78 })]).detections).toEqual([]);
    expect(drive.buildSession().maskUsed).toBe(true);
  });

  it('is not used in the other orientation', () => {
    const drive = startTestDrive({ mask: BONNET_MASK });
    const result = drive.runInference([createCar({ y: 0.78 })], {
      camera: PORTRAIT_CAMERA,
    });
    expect(result.detections).toHaveLength(1);
    expect(drive.buildSession().maskUsed).toBe(false);
  });
});

describe('with no mask', () => {
  it('drops a box wholly inside the bottom 8%', () => {
    expect(isKept({ y: 0.92, h: 0.08 }, null)).toBe(false);
  });

  it('keeps a box that reaches above the bottom 8%', () => {
    expect(isKept({ y: 0.919, h: 0.08 }, null)).toBe(true);
  });
});

it.each([
  { x: NaN },
  { h: Infinity },
  { w: 0 },
  { h: -0.4 },
  { x: 1.2 },
  { y: -3 },
])('drops a box with %p', box => {
  expect(isKept(box, null)).toBe(false);
});

it('clips a box that overhangs the frame', () => {
  const [{ box }] = filterDetections([createCar({ x: -0.25, w: 0.5 })], null);
  expect(box).toMatchObject({ x: 0, w: 0.25 });
});
