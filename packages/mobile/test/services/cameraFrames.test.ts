import type { Frame } from '@gapwise/shared/types';
import { QUADRANT_COLORS } from './doubles/cameraFrame';
import {
  captureFrame,
  LENS_FOV_DEG,
  nativeCamera,
} from './doubles/nativeCamera';
import { PLATFORMS } from './doubles/platform';
import {
  advanceTime,
  LANDSCAPE_LAYOUT,
  PORTRAIT_LAYOUT,
  renderCamera,
  rotateScreen,
  setLayout,
  streamFrames,
} from './renderCamera';

function getCornerColors({ pixels, width, height }: Frame): number[][] {
  const cornerIndices = [
    0,
    width - 1,
    width * (height - 1),
    width * height - 1,
  ];
  return cornerIndices.map(index => [
    ...pixels.subarray(index * 4, index * 4 + 3),
  ]);
}

describe.each(PLATFORMS)('camera frames on %s', platform => {
  it.each([
    ['no', 'left', LANDSCAPE_LAYOUT],
    ['a quarter', 'up', PORTRAIT_LAYOUT],
    ['a half', 'right', LANDSCAPE_LAYOUT],
  ] as const)(
    'match the preview after %s turn',
    async (_, orientation, layout) => {
      const { getLastFrame } = await renderCamera(platform);
      await streamFrames(100);
      rotateScreen(orientation);
      await streamFrames(200);
      expect(getCornerColors(getLastFrame())).toEqual(QUADRANT_COLORS);
      expect(getLastFrame().camera.aspect).toBe(layout.width / layout.height);
    }
  );

  it.each([15, 24, 30, 60])(
    'arrive ten times a second from a %i fps camera',
    async fps => {
      const { onFrame } = await renderCamera(platform);
      await streamFrames(1000, fps);
      expect(onFrame).toHaveBeenCalledTimes(10);
    }
  );

  it('are dropped until the previous one is processed', async () => {
    const { onFrame } = await renderCamera(platform);
    onFrame.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 480))
    );
    await streamFrames(1000);
    expect(onFrame).toHaveBeenCalledTimes(2);
  });

  it('continue after onFrame rejects', async () => {
    const { onFrame, onError } = await renderCamera(platform);
    const error = new Error('Handler failed');
    onFrame.mockRejectedValueOnce(error);
    await streamFrames(300);
    expect(onError.mock.calls).toEqual([[error]]);
    expect(onFrame).toHaveBeenCalledTimes(3);
  });

  it('continue after one that cannot be read', async () => {
    const { onFrame, onError } = await renderCamera(platform);
    captureFrame({ pixelFormat: 'unknown' });
    await streamFrames(200);
    expect(onError.mock.calls).toEqual([
      [new Error('Unsupported camera pixelFormat: unknown')],
    ]);
    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  it('are skipped while a rotation is in progress', async () => {
    const { onFrame } = await renderCamera(platform);
    captureFrame({ orientation: 'down' });
    await advanceTime(100);
    expect(onFrame).not.toHaveBeenCalled();
  });

  it('are skipped while the preview has no size', async () => {
    const { onFrame } = await renderCamera(platform);
    setLayout({ width: 390, height: 0 });
    await streamFrames(200);
    expect(onFrame).not.toHaveBeenCalled();
  });

  it('are all released, whether sampled, skipped or unreadable', async () => {
    await renderCamera(platform);
    captureFrame({ pixelFormat: 'unknown' });
    captureFrame({ orientation: 'down' });
    await streamFrames(300);
    const releasedFrames = nativeCamera.frames.filter(
      frame => frame.isDisposed && !frame.isHardwareBufferLocked
    );
    expect(releasedFrames).toHaveLength(11);
  });

  it('come from a 4:3 stream of under a megapixel', async () => {
    await renderCamera(platform);
    await streamFrames(100);
    const [{ width, height }] = nativeCamera.frames;
    expect(width / height).toBeCloseTo(4 / 3);
    expect(width * height).toBeLessThan(1e6);
  });
});

it('gives the same pixels for one picture on both platforms', async () => {
  const pixelsByPlatform = [];
  for (const platform of PLATFORMS) {
    const { getLastFrame } = await renderCamera(platform);
    await streamFrames(100);
    pixelsByPlatform.push(getLastFrame().pixels);
  }
  const [androidPixels, iosPixels] = pixelsByPlatform;
  expect(Buffer.compare(androidPixels, iosPixels)).toBe(0);
});

it("reports the lens's field of view on ios", async () => {
  const { getLastFrame } = await renderCamera('ios');
  await streamFrames(100);
  expect(getLastFrame().camera.fovDeg).toBeCloseTo(LENS_FOV_DEG);
});

it('logs nothing when ios drops a late frame', async () => {
  await renderCamera('ios');
  const warn = jest.spyOn(console, 'warn');
  nativeCamera.frameOutputs[0].onFrameDropped!('frame-was-late');
  expect(warn).not.toHaveBeenCalled();
});
