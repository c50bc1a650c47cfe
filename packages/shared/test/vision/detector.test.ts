// The detector's guards around a runtime that has none of its own.
import { createDetector } from '../../src/vision/detector';
import { sampleFrame } from '../../src/vision/sampler';
import { createCandidateRow } from './candidateRow';

const BOX = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };
const SOURCE = {
  pixels: new Uint8Array(4),
  width: 1,
  height: 1,
  bytesPerRow: 4,
  layout: 'rgba',
} as const;
const FRAME = sampleFrame(SOURCE, 2);

function setUpDetector() {
  const runtime = {
    run: jest.fn(async () => [createCandidateRow(BOX, { car: 0.8 }).buffer]),
    dispose: jest.fn(),
  };
  return { runtime, detector: createDetector(runtime, 'landscape') };
}

it("decodes the runtime's output", async () => {
  expect(await setUpDetector().detector.detect(FRAME)).toMatchObject([
    { cls: 'car', box: BOX },
  ]);
});

it.each([
  ['of the other orientation', sampleFrame(SOURCE, 0.5)],
  ['with too few bytes', { ...FRAME, pixels: new Uint8Array(16) }],
])('rejects a frame %s', async (_, frame) => {
  await expect(setUpDetector().detector.detect(frame)).rejects.toThrow(
    'Expected a 512x256 RGBA frame'
  );
});

it('rejects an overlapping call', async () => {
  const { detector } = setUpDetector();
  await expect(
    Promise.all([detector.detect(FRAME), detector.detect(FRAME)])
  ).rejects.toThrow('must not overlap');
});

it('works again after a failed run', async () => {
  const { detector, runtime } = setUpDetector();
  runtime.run.mockRejectedValueOnce(new Error('run failed'));
  await expect(detector.detect(FRAME)).rejects.toThrow('run failed');
  expect(await detector.detect(FRAME)).toHaveLength(1);
});

it('frees the runtime only after the run in progress', async () => {
  const { detector, runtime } = setUpDetector();
  const pending = detector.detect(FRAME);
  detector.dispose();
  expect(runtime.dispose).not.toHaveBeenCalled();
  await pending;
  expect(runtime.dispose).toHaveBeenCalledTimes(1);
});

it('frees the runtime once', () => {
  const { detector, runtime } = setUpDetector();
  detector.dispose();
  detector.dispose();
  expect(runtime.dispose).toHaveBeenCalledTimes(1);
});

it('rejects a call after dispose', async () => {
  const { detector } = setUpDetector();
  detector.dispose();
  await expect(detector.detect(FRAME)).rejects.toThrow('after dispose()');
});
