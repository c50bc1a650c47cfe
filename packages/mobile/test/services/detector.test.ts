import {
  ORIENTATIONS,
  type Frame,
  type Orientation,
} from '@gapwise/shared/types';
import { FRAME_SIZES } from '@gapwise/shared/vision/modelLayout';
import { loadReactNative } from './doubles/platform';

jest.mock('../../src/assets/models/detector_landscape.tflite', () => 1);
jest.mock('../../src/assets/models/detector_portrait.tflite', () => 2);
const ASSET_NAMES: Record<number, Orientation> = {
  1: 'landscape',
  2: 'portrait',
};

// Left, right, top and bottom, then a score for each class, with 'person' first.
const PERSON_ROW = [0.25, 0.5, 0.25, 0.75, 0.9, 0, 0, 0, 0, 0, 0];

// The library logs each load.
beforeAll(() => void jest.spyOn(console, 'log').mockImplementation());

function createFrame(orientation: Orientation): Frame {
  const { width, height } = FRAME_SIZES[orientation];
  const pixels = new Uint8Array(width * height * 4);
  return {
    pixels,
    width,
    height,
    camera: { aspect: width / height, fovDeg: 67 },
  };
}

/** Doubles the library's C++ core, which both platforms share. */
function createFixture() {
  const { Image } = loadReactNative('android');
  Object.assign(Image, {
    resolveAssetSource: (assetId: number) => ({ uri: ASSET_NAMES[assetId] }),
  });
  // The core reuses its output buffer and does not check the input's size.
  const output = Float32Array.from(PERSON_ROW);
  const model = {
    async run([input]: unknown[]) {
      if (ArrayBuffer.isView(input)) throw new Error('Expected an ArrayBuffer');
      return [output.buffer];
    },
    dispose: jest.fn(),
  };
  const loadAsset = jest.fn(async () => new ArrayBuffer(0));
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: {
      createHybridObject: () => ({ loadAsset, createModel: () => model }),
    },
  }));
  const { loadDetector } = jest.requireActual<
    typeof import('../../src/services/detector')
  >('../../src/services/detector');
  return { loadDetector, loadAsset, model, output };
}

it.each(ORIENTATIONS)('detects with the %s model', async orientation => {
  const { loadDetector, loadAsset } = createFixture();
  const detector = await loadDetector(orientation);
  const detections = await detector.detect(createFrame(orientation));
  expect(loadAsset).toHaveBeenCalledWith(orientation);
  expect(detections).toMatchObject([{ cls: 'person' }]);
});

it('returns detections that outlive the output buffer', async () => {
  const { loadDetector, output } = createFixture();
  const detector = await loadDetector('landscape');
  const [detection] = await detector.detect(createFrame('landscape'));
  output.fill(0);
  expect(detection.box.h).toBeCloseTo(0.5);
});

it('rejects a frame from the other orientation', async () => {
  const detector = await createFixture().loadDetector('landscape');
  await expect(detector.detect(createFrame('portrait'))).rejects.toThrow();
});

it('rejects when the model cannot be read', async () => {
  const { loadDetector, loadAsset } = createFixture();
  loadAsset.mockRejectedValue(new Error('Resource not found'));
  await expect(loadDetector('landscape')).rejects.toThrow('Resource not found');
});

it('frees the native model on dispose', async () => {
  const { loadDetector, model } = createFixture();
  const detector = await loadDetector('landscape');
  detector.dispose();
  expect(model.dispose).toHaveBeenCalledTimes(1);
});
