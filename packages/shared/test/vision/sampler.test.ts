// The sampler's crop, channel order and field of view.
import fc from 'fast-check';
import type { Frame } from '../../src/types';
import { FRAME_SIZES } from '../../src/vision/modelLayout';
import { sampleFrame, type SourceImage } from '../../src/vision/sampler';

interface MemoryLayout {
  layout?: SourceImage['layout'];
  paddingPixels?: number;
  offsetPixels?: number;
  alpha?: number;
}

/** Each pixel's red is its column and its green is its row. */
function createGradient(
  width: number,
  height: number,
  {
    layout = 'rgba',
    paddingPixels = 0,
    offsetPixels = 0,
    alpha = 255,
  }: MemoryLayout = {}
): SourceImage {
  const bytesPerRow = (width + paddingPixels) * 4;
  // Android omits the padding of the last row.
  const byteLength = bytesPerRow * (height - 1) + width * 4;
  const pixels = new Uint8Array(offsetPixels * 4 + byteLength)
    .fill(255)
    .subarray(offsetPixels * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const channels =
        layout === 'rgba' ? [x, y, 222, alpha] : [222, y, x, alpha];
      pixels.set(channels, y * bytesPerRow + x * 4);
    }
  }
  return { pixels, width, height, bytesPerRow, layout };
}

function getCorners({ pixels }: Frame) {
  return {
    topLeft: [...pixels.slice(0, 3)],
    bottomRight: [...pixels.slice(-4, -1)],
  };
}

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };
const sideArbitrary = fc.integer({ min: 1, max: 60 });
const aspectArbitrary = fc.double({ min: 0.3, max: 3, noNaN: true });

it.each([
  [1, FRAME_SIZES.landscape],
  [0.99, FRAME_SIZES.portrait],
])('returns the model input size for a view aspect of %d', (aspect, size) => {
  expect(sampleFrame(createGradient(8, 6), aspect)).toMatchObject(size);
});

it('crops the top and bottom for a wider view', () => {
  expect(getCorners(sampleFrame(createGradient(80, 60), 2))).toEqual({
    topLeft: [0, 10, 222],
    bottomRight: [79, 49, 222],
  });
});

it('crops the sides for a narrower view', () => {
  expect(getCorners(sampleFrame(createGradient(60, 80), 0.5))).toEqual({
    topLeft: [10, 0, 222],
    bottomRight: [49, 79, 222],
  });
});

it('assumes 67 degrees across an uncropped long side', () => {
  expect(sampleFrame(createGradient(80, 60), 2).camera.fovDeg).toBeCloseTo(67);
});

it('narrows the field of view to the cropped width', () => {
  // The crop is half as wide as the long side, and 2 * atan(1/2) is 53.13 degrees.
  expect(
    sampleFrame(createGradient(60, 80), 0.5, 90).camera.fovDeg
  ).toBeCloseTo(53.13);
});

it('gives one frame for one picture in every memory layout', () => {
  const layoutArbitrary = fc.record({
    layout: fc.constantFrom('rgba', 'bgra'),
    paddingPixels: fc.nat(16),
    offsetPixels: fc.nat(16),
    alpha: fc.nat(255),
  });
  fc.assert(
    fc.property(
      sideArbitrary,
      sideArbitrary,
      aspectArbitrary,
      layoutArbitrary,
      (width, height, aspect, layout) => {
        const expected = sampleFrame(createGradient(width, height), aspect);
        const actual = sampleFrame(
          createGradient(width, height, layout),
          aspect
        );
        expect(Buffer.compare(actual.pixels, expected.pixels)).toBe(0);
      }
    ),
    PROPERTY_OPTIONS
  );
});

it('never reads outside the picture', () => {
  fc.assert(
    fc.property(
      sideArbitrary,
      sideArbitrary,
      aspectArbitrary,
      (width, height, aspect) => {
        const { topLeft, bottomRight } = getCorners(
          sampleFrame(
            createGradient(width, height, { paddingPixels: 1 }),
            aspect
          )
        );
        expect([topLeft[2], bottomRight[2]]).toEqual([222, 222]);
      }
    ),
    PROPERTY_OPTIONS
  );
});
