// The twelve acceptance checks.
import {
  createCenteredCar,
  createPedestrians,
} from '../support/scriptedDetector';
import { expect, test } from './appDriver';

test('check 1: a fresh install shows the safety notice, then Home', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(app.getText('assistance aid only')).toBeVisible();
  await expect(
    app.getText('Do not handle the phone while driving')
  ).toBeVisible();

  await app.tapButton('I understand');

  await expect(app.getButton('Start drive')).toBeVisible();
  await expect(app.getText('Environment scan: not done')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('check 2: Statistics is empty on a fresh install', async ({
  app,
  page,
}) => {
  await app.launchToHome();
  await app.tapButton(/^Statistics/);

  await expect(page.getByTestId('session-count')).toHaveText('0');
  await expect(
    app.getText('No sessions yet — start your first drive.')
  ).toBeVisible();
});

test('check 3: without camera permission no session starts', async ({
  app,
}) => {
  await app.launchToHome({ hasCameraPermission: false });
  await app.tapButton('Start drive');
  await app.tapButton('Skip');

  await expect(app.getText('Gapwise needs the camera')).toBeVisible();
  await app.tapButton('Open settings');
  await app.advanceClock(40_000);
  expect(await app.getRecord()).toMatchObject({
    systemSettingsCount: 1,
    inferenceCount: 0,
    isWatchingLocation: false,
    isKeptAwake: false,
  });
  expect(Object.keys(await app.readStorage())).toEqual(['settings']);
});

test('check 4: a near car turns red after 3 frames, with one beep and a vibration', async ({
  app,
  page,
}) => {
  await app.launchToHome();
  await app.startDriveWithoutScan();

  await app.showDetections([createCenteredCar(0.4)], 200);
  await expect(page.getByLabel('Car, green')).toBeVisible();
  await app.advanceClock(100);
  await expect(page.getByLabel('Car, red')).toBeVisible();
  await expect(page.getByTestId('banner-red')).toBeVisible();

  await app.advanceClock(5000);
  expect(await app.getRecord()).toMatchObject({
    beepVolumes: [0.8],
    vibrationCount: 1,
  });
});

test('check 5: with sound off, red vibrates and does not beep', async ({
  app,
  page,
}) => {
  await app.launchToHome();
  await app.tapButton(/^Settings/);
  await page.getByRole('switch', { name: 'Warning sound' }).uncheck();
  await app.tapButton('Back');
  await app.startDriveWithoutScan();

  await app.showDetections([createCenteredCar(0.4)], 1000);

  await expect(app.getText('Sound off')).toBeVisible();
  expect(await app.getRecord()).toMatchObject({
    beepVolumes: [],
    vibrationCount: 1,
  });
});

test('check 6: yellow is silent', async ({ app, page }) => {
  await app.launchToHome();
  await app.startDriveWithoutScan();

  await app.showDetections([createCenteredCar(0.2)], 3000);

  await expect(page.getByLabel('Car, yellow')).toBeVisible();
  expect(await app.getRecord()).toMatchObject({
    beepVolumes: [],
    vibrationCount: 0,
  });
});

test('check 7: four pedestrians close together are one group', async ({
  app,
  page,
}) => {
  await app.launchToHome();
  await app.startDriveWithoutScan();

  await app.showDetections(createPedestrians(4, 0.15), 500);

  await expect(page.getByTestId('road-user-box')).toHaveText(['Group ×4']);
});

test('check 8: no box appears over the scanned dashboard', async ({
  app,
  page,
}) => {
  const dashboard = {
    cls: 'car' as const,
    score: 0.9,
    box: { x: 0, y: 0.75, w: 1, h: 0.25 },
  };
  await app.launchToHome({ detections: [dashboard] });
  await app.openScan();
  await app.advanceClock(6000);
  await app.tapButton('Save');
  await app.waitForDrive();

  await app.showDetections([dashboard, ...createPedestrians(1, 0.08)], 1000);

  await expect(page.getByLabel('Pedestrian, green')).toBeVisible();
  await expect(page.getByTestId('road-user-box')).toHaveCount(1);
});

test('check 9: a two-minute drive is summarised and saved', async ({
  app,
  page,
}) => {
  await app.launchToHome();
  await app.startDriveWithoutScan();
  await app.showDetections([createCenteredCar(0.15)], 1000);
  await app.showDetections([createCenteredCar(0.2)], 1000);
  await app.showDetections([], 118_000);
  await app.endDrive();

  for (const name of ['Duration: 2 min', 'Green: 1', 'Yellow: 1', 'Red: 0']) {
    await expect(app.getTile(name)).toBeVisible();
  }
  await expect(page.getByTestId('tip').first()).toBeVisible();
  await app.tapButton('Save');
  await app.tapButton(/^Statistics/);
  await expect(page.getByTestId('session-count')).toHaveText('1');
});

test('check 10: a 20-second drive cannot be saved', async ({ app }) => {
  await app.launchToHome();
  await app.driveToSummary(20_000);

  await expect(app.getButton('Save')).toBeDisabled();
  await expect(
    app.getText('Drives shorter than 30 seconds can’t be saved.')
  ).toBeVisible();
});

test('check 11: a deleted session leaves the list and the counter', async ({
  app,
  page,
}) => {
  await app.launchToHome();
  await app.loadSampleHistory(3);
  await app.tapButton(/^Statistics/);
  const rows = page.getByTestId('session-row');
  await expect(rows).toHaveCount(3);
  const rowTexts = await rows.allTextContents();

  await rows.first().click();
  await app.tapButton('Delete session');
  await app.tapButton('Delete');

  await expect(page.getByTestId('session-count')).toHaveText('2');
  await expect(rows).toHaveText(rowTexts.slice(1));
});

test('check 12: without location the speed is a dash and detection works', async ({
  app,
  page,
}) => {
  await app.launchToHome({ locationPermission: 'denied' });
  await app.startDriveWithoutScan();

  await app.showDetections([createCenteredCar(0.4)], 3000);

  await expect(page.getByTestId('speedometer')).toContainText('—');
  await expect(page.getByLabel('Car, red')).toBeVisible();
});
