// Starting, interrupting, ending and recovering a drive.
import { createCenteredCar } from '../support/scriptedDetector';
import { expect, test } from './appDriver';

test('Start drive asks for the camera and then for location', async ({
  app,
}) => {
  await app.launchToHome();
  await app.startDriveWithoutScan();

  expect((await app.getRecord()).permissionRequests).toEqual([
    'camera',
    'location',
  ]);
});

test('the drive starts on return from the system settings with the camera granted', async ({
  app,
  page,
}) => {
  await app.launchToHome({ hasCameraPermission: false });
  await app.tapButton('Start drive');
  await app.tapButton('Skip');
  await app.tapButton('Open settings');

  await app.setForeground(false);
  await app.setScript({ hasCameraPermission: true });
  await app.setForeground(true);
  await app.waitForDrive();
  await app.advanceClock(2000);

  await expect(page.getByTestId('banner-green')).toBeVisible();
  await expect(page.getByTestId('speedometer')).toContainText('36');
});

test('a model that fails to load records nothing', async ({ app }) => {
  await app.launchToHome({ isModelLoadFailing: true });
  await app.tapButton('Start drive');
  await app.tapButton('Skip');

  await expect(app.getText('Detection unavailable')).toBeVisible();
  await app.advanceClock(40_000);
  expect(Object.keys(await app.readStorage())).toEqual(['settings']);
});

test('Try again loads the model after a failure', async ({ app, page }) => {
  await app.launchToHome({ isModelLoadFailing: true });
  await app.tapButton('Start drive');
  await app.tapButton('Skip');
  await app.getText('Detection unavailable').waitFor();

  await app.setScript({ isModelLoadFailing: false });
  await app.tapButton('Try again');
  await app.waitForDrive();
  await app.showDetections([createCenteredCar(0.2)], 1000);

  await expect(page.getByLabel('Car, yellow')).toBeVisible();
});

test('approximate location explains the missing speed', async ({ app }) => {
  await app.launchToHome({ locationPermission: 'approximate' });
  await app.startDriveWithoutScan();

  await expect(app.getText('No speed: allow precise location')).toBeVisible();
});

test('Keep driving leaves the drive running', async ({ app, page }) => {
  await app.launchToHome();
  await app.startDriveWithoutScan();

  await app.tapButton('End');
  await app.tapButton('Keep driving');
  await app.advanceClock(65_000);

  await expect(page.getByRole('timer')).toHaveText('1:05');
});

test('a double tap on Save saves once', async ({ app }) => {
  await app.launchToHome();
  await app.driveToSummary(40_000);

  await app.getButton('Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(app.getText('1 saved session')).toBeVisible();
});

test('a discarded drive leaves nothing in storage', async ({ app }) => {
  await app.launchToHome();
  await app.driveToSummary(40_000);

  await app.tapButton('Discard');
  await app.tapButton('Discard drive');

  await expect(app.getButton('Start drive')).toBeVisible();
  expect(Object.keys(await app.readStorage())).toEqual(['settings']);
});

test('the next launch offers a drive that was cut off', async ({
  app,
  page,
}) => {
  await app.launchToHome();
  await app.startDriveWithoutScan();
  await app.advanceClock(125_000);
  await app.waitForStoredText('"durationSec":120');

  await page.reload();
  await app.tapButton('Review');

  await expect(app.getTile('Duration: 2 min')).toBeVisible();
  await app.tapButton('Save');
  await expect(app.getText('1 saved session')).toBeVisible();
  await expect(app.getButton('Review')).toBeHidden();
});

test('the next launch offers an unsaved summary with its note', async ({
  app,
  page,
}) => {
  await app.launchToHome();
  await app.driveToSummary(40_000);
  await page.getByLabel('Note').fill('Roundabouts next week');
  await app.waitForStoredText('Roundabouts next week');

  await page.reload();
  await app.tapButton('Review');

  await expect(page.getByLabel('Note')).toHaveValue('Roundabouts next week');
});

test('after 11 minutes in the background the summary opens and reports the watched share', async ({
  app,
}) => {
  await app.launchToHome();
  await app.startDriveWithoutScan();
  await app.advanceClock(60_000);

  await app.setForeground(false);
  await app.advanceClock(660_000);
  await app.setForeground(true);

  await expect(app.getText('ended by itself')).toBeVisible();
  await expect(app.getText(/watched [89]% of this drive/)).toBeVisible();
});

test('the note stays in view when the keyboard takes the lower screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await app.launchToHome();
  await app.driveToSummary(40_000);

  await page.getByLabel('Note').click();
  await page.setViewportSize({ width: 390, height: 480 });

  await expect(page.getByLabel('Note')).toBeInViewport({ ratio: 1 });
});
