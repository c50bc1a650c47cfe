// Settings and their effects.
import { expect, test } from './appDriver';

test.beforeEach(async ({ app }) => {
  await app.launchToHome();
  await app.tapButton(/^Settings/);
});

test('Test warning plays at the chosen volume', async ({ app }) => {
  await app.tapButton('Decrease volume');
  await app.tapButton(/^Test warning/);

  expect(await app.getRecord()).toMatchObject({
    beepVolumes: [0.7],
    vibrationCount: 1,
  });
});

test('Live Drive shows when the volume is at 0', async ({ app, page }) => {
  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(0, 200, { steps: 5 });
  await page.mouse.up();
  await app.tapButton('Back');
  await app.startDriveWithoutScan();

  await expect(app.getText('Volume at 0')).toBeVisible();
});

test('mph applies to the speedometer, speeds and distances', async ({
  app,
  page,
}) => {
  await page.getByRole('radio', { name: 'mph' }).click();
  await app.tapButton('Back');
  await app.setScript({ speedKmh: 96.6 });
  await app.startDriveWithoutScan();
  await app.advanceClock(61_000);

  await expect(page.getByTestId('speedometer')).toHaveText('60mph');
  await app.endDrive();
  await expect(app.getTile('Maximum speed: 60 mph')).toBeVisible();
  await expect(app.getTile('Distance: 1.0 mi')).toBeVisible();
});

test('a setting survives a relaunch', async ({ app, page }) => {
  const speedAware = page.getByRole('radio', { name: 'Speed-aware' });
  await speedAware.click();
  await app.waitForStoredText('speed-aware');

  await page.reload();
  await app.tapButton(/^Settings/);

  await expect(speedAware).toBeChecked();
});

test('an invalid goal gets a message that names the range', async ({
  app,
  page,
}) => {
  await page.getByLabel('Goal for total hours').fill('1000');

  await expect(app.getText('Enter whole hours from 1 to 999')).toBeVisible();
});

test('About has the disclaimer, the version and the licences', async ({
  app,
}) => {
  await app.tapButton(/^About/);
  await app.tapButton(/^NanoDet-g/);

  await expect(app.getText('assistance aid only')).toBeVisible();
  await expect(app.getText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(app.getText('END OF TERMS AND CONDITIONS')).toBeVisible();
});

test('Delete all sessions leaves only the settings', async ({ app }) => {
  await app.loadSampleHistory(5);
  await app.tapButton(/^Settings/);

  await app.tapButton(/^Delete all sessions/);
  await app.tapButton('Delete');

  await expect
    .poll(async () => Object.keys(await app.readStorage()))
    .toEqual(['settings']);
});
