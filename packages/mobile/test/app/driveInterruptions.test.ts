import { START_TIME_MS } from '../support/manualClock';
import { createCenteredCar } from '../support/scriptedDetector';
import { startTestDrive } from './startTestDrive';

const MINUTE_MS = 60_000;

async function driveThenSleep(sleepMs) {
  const drive = await startTestDrive();
  await drive.clock.advance(MINUTE_MS);
  drive.setForeground(false);
  drive.clock.shiftWallTime(sleepMs);
  drive.setForeground(true);
  return drive;
}

test('a crash at minute 40 loses less than 15 seconds', async () => {
  const drive = await startTestDrive({
    detections: [createCenteredCar(0.4)],
    inferenceMs: 900,
  });
  await drive.clock.advance(40 * MINUTE_MS + 14_000);

  expect(await drive.findDraft()).toMatchObject({
    durationSec: 2410,
    redCount: 1,
  });
});

test('leaving the foreground writes a checkpoint', async () => {
  const drive = await startTestDrive();
  await drive.clock.advance(37_000);
  drive.setForeground(false);

  expect((await drive.findDraft()).durationSec).toBe(37);
});

test('a failed checkpoint is shown until one succeeds', async () => {
  const drive = await startTestDrive();
  drive.storage.faults.isWriteFailing = index => index === 0;

  await drive.clock.advance(10_000);
  expect(drive.getState().hasCheckpointFailed).toBe(true);
  await drive.clock.advance(10_000);
  expect(drive.getState().hasCheckpointFailed).toBe(false);
});

test('detection and location pause in the background', async () => {
  const drive = await startTestDrive();
  drive.setForeground(false);
  await drive.clock.advance(5000);

  expect(drive.record).toMatchObject({
    inferenceCount: 0,
    isWatchingLocation: false,
  });
});

test('after 9 minutes away the drive continues, and its timer has run', async () => {
  const drive = await driveThenSleep(9 * MINUTE_MS);
  await drive.clock.advance(1000);

  expect(drive.onEnd).not.toHaveBeenCalled();
  expect(drive.getState()).toMatchObject({
    elapsedSec: 601,
    banner: { id: 'green' },
  });
});

test.each([11, 600])(
  'after %d minutes away the drive has ended at the tenth',
  async minutes => {
    const drive = await driveThenSleep(minutes * MINUTE_MS);

    expect(drive.onEnd).toHaveBeenCalledWith(
      expect.objectContaining({
        durationSec: 660,
        endedAt: new Date(START_TIME_MS + 11 * MINUTE_MS).toISOString(),
      }),
      'backgroundTimeout'
    );
  }
);

test('a clock set back in the background does not shorten the drive', async () => {
  const drive = await driveThenSleep(-60 * MINUTE_MS);
  expect(drive.getState().elapsedSec).toBe(60);
});

test.each([60, -60])(
  'a clock change of %d minutes in mid-drive does not alter the duration',
  async minutes => {
    const drive = await startTestDrive();
    await drive.clock.advance(20_000);
    drive.clock.shiftWallTime(minutes * MINUTE_MS);
    await drive.clock.advance(20_000);
    drive.setForeground(false);
    drive.setForeground(true);
    drive.controller.endDrive();

    expect(drive.onEnd).toHaveBeenCalledWith(
      expect.objectContaining({ durationSec: 40 }),
      'user'
    );
  }
);

test('ending releases location and keep-awake', async () => {
  const drive = await startTestDrive();
  expect(drive.record).toMatchObject({
    isKeptAwake: true,
    isWatchingLocation: true,
  });
  drive.controller.endDrive();
  expect(drive.record).toMatchObject({
    isKeptAwake: false,
    isWatchingLocation: false,
  });
});

test('an inference that finishes after the end gives no alert', async () => {
  const drive = await startTestDrive({
    detections: [createCenteredCar(0.4)],
    inferenceMs: 50,
  });
  await drive.clock.advance(320);
  drive.controller.endDrive();
  await drive.clock.advance(1000);

  expect(drive.record).toMatchObject({ inferenceCount: 3, beepVolumes: [] });
});
