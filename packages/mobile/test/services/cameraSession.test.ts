import { screen } from '@testing-library/react-native';
import { captureFrame, nativeCamera } from './doubles/nativeCamera';
import { PLATFORMS } from './doubles/platform';
import { advanceTime, renderCamera, streamFrames } from './renderCamera';

async function startPreview() {
  const preview = screen.root.findByType('PreviewView');
  preview.props.onPreviewStarted.f();
  await advanceTime(0);
}

describe.each(PLATFORMS)('camera session on %s', platform => {
  it('runs only while active', async () => {
    const { setActive } = await renderCamera(platform);
    const [session] = nativeCamera.sessions;
    await setActive(false);
    expect(session.isRunning).toBe(false);
    await setActive(true);
    expect(session.isRunning).toBe(true);
  });

  it('drops a frame that is in transit when it pauses', async () => {
    const { onFrame, setActive } = await renderCamera(platform);
    captureFrame();
    await setActive(false);
    expect(onFrame).not.toHaveBeenCalled();
  });

  it('releases the camera on unmount', async () => {
    await renderCamera(platform);
    screen.unmount();
    expect(nativeCamera.sessions).toMatchObject([
      { isRunning: false, connection: undefined },
    ]);
  });

  it('is not reconfigured when the screen renders', async () => {
    const { setActive } = await renderCamera(platform);
    const configure = jest.spyOn(nativeCamera.sessions[0], 'configure');
    await setActive(true);
    expect(configure).not.toHaveBeenCalled();
  });

  it('reports an error at once', async () => {
    const { onError } = await renderCamera(platform);
    const error = new Error('Media services were reset');
    nativeCamera.sessions[0].emitError(error);
    expect(onError).toHaveBeenCalledWith(error);
  });

  it('reports an interruption at once', async () => {
    const { onError } = await renderCamera(platform);
    nativeCamera.sessions[0].emitInterruption('unknown');
    expect(onError).toHaveBeenCalledWith(
      new Error('Camera session interrupted: unknown')
    );
  });

  it('reports frames that stop with no error', async () => {
    const { onError } = await renderCamera(platform);
    await advanceTime(4000);
    expect(onError).toHaveBeenCalledWith(
      new Error('No camera frame for 4000 ms')
    );
  });

  it('delivers frames again after an error, on the same camera thread', async () => {
    const { onFrame } = await renderCamera(platform);
    nativeCamera.sessions[0].emitError(new Error('Fatal camera error'));
    await advanceTime(4000);
    await streamFrames(100);
    expect(onFrame).toHaveBeenCalledTimes(1);
    expect(nativeCamera.frameOutputs).toHaveLength(1);
  });

  it('does not restart while frames arrive', async () => {
    await renderCamera(platform);
    await streamFrames(10_000, 1);
    expect(nativeCamera.sessions).toHaveLength(1);
  });

  it('does not restart during a slow inference', async () => {
    const { onFrame } = await renderCamera(platform);
    onFrame.mockReturnValue(new Promise(() => {}));
    await streamFrames(10_000, 1);
    expect(nativeCamera.sessions).toHaveLength(1);
  });

  it('does not restart while paused', async () => {
    const { setActive } = await renderCamera(platform);
    await setActive(false);
    await advanceTime(10_000);
    expect(nativeCamera.sessions).toHaveLength(1);
  });

  it('keeps autofocus on the centre once the preview starts', async () => {
    await renderCamera(platform);
    await startPreview();
    expect(nativeCamera.sessions[0].controller.focusTo).toHaveBeenCalledWith(
      { x: 0.5, y: 0.5 },
      expect.objectContaining({
        adaptiveness: 'continuous',
        autoResetAfter: null,
      })
    );
  });

  it('does not try to focus a fixed-focus lens', async () => {
    await renderCamera(platform);
    const { controller } = nativeCamera.sessions[0];
    controller.device.supportsFocusMetering = false;
    await startPreview();
    expect(controller.focusTo).not.toHaveBeenCalled();
  });

  it('does not report a focus timeout as a camera error', async () => {
    const { onError } = await renderCamera(platform);
    const { controller } = nativeCamera.sessions[0];
    controller.focusTo.mockRejectedValue(new Error('Metering timed out'));
    await startPreview();
    expect(onError).not.toHaveBeenCalled();
  });
});
