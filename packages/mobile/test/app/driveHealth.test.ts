import { createCenteredCar } from '../support/scriptedDetector';
import { startTestDrive } from './startTestDrive';

const HEALTHY_SCRIPT = {
  cameraState: 'clear',
  inferenceMs: 0,
  isInferenceFailing: false,
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe.each([
  ['frames stop', { cameraState: 'frozen' }, 'framesStopped'],
  ['the camera fails', { cameraState: 'failed' }, 'cameraError'],
  ['an inference hangs', { inferenceMs: Infinity }, 'inferenceHung'],
  ['inferences fail', { isInferenceFailing: true }, 'inferenceHung'],
])('when %s', (_, fault, bannerId) => {
  async function startFaultyDrive() {
    const drive = await startTestDrive({
      detections: [createCenteredCar(0.1)],
    });
    await drive.clock.advance(1000);
    Object.assign(drive.script, fault);
    await drive.clock.advance(2000);
    return drive;
  }

  test('within 2 s the boxes clear and the banner says why', async () => {
    const drive = await startFaultyDrive();
    expect(drive.getState()).toMatchObject({
      detections: [],
      banner: { id: bannerId },
    });
  });

  test('the drive recovers by itself', async () => {
    const drive = await startFaultyDrive();
    Object.assign(drive.script, HEALTHY_SCRIPT);
    await drive.clock.advance(6000);

    expect(drive.getState()).toMatchObject({
      detections: [{ cls: 'car' }],
      banner: { id: 'green' },
    });
  });
});

describe('at 500 ms an inference', () => {
  async function runSlowDrive(carHeight) {
    const drive = await startTestDrive({
      inferenceMs: 499,
      detections: [createCenteredCar(carHeight)],
    });
    await drive.clock.advance(10_000);
    return drive;
  }

  test('frames that arrive during an inference are dropped', async () => {
    expect((await runSlowDrive(0.1)).record.inferenceCount).toBe(20);
  });

  test('the banner says that detection is slow', async () => {
    expect((await runSlowDrive(0.1)).getState().banner.id).toBe('slow');
  });

  test('a track survives, so one car gives one beep', async () => {
    expect((await runSlowDrive(0.4)).record.beepVolumes).toHaveLength(1);
  });
});

test('a dark view says "Camera view unclear"', async () => {
  const drive = await startTestDrive({ cameraState: 'dark' });
  await drive.clock.advance(3000);
  expect(drive.getState().banner.title).toBe('Camera view unclear');
});
