// The environment scan and the mask that it saves.
import { expect, test, type AppDriver } from './appDriver';

async function saveScanFromSettings(app: AppDriver) {
  await app.tapButton(/^Settings/);
  await app.tapButton(/^Redo environment scan/);
  await app.getText('Mount the phone and keep the car still').waitFor();
  await app.advanceClock(6000);
  await app.tapButton('Save');
}

test.beforeEach(({ app }) => app.launchToHome());

test('a covered lens is reported and gives no result', async ({ app }) => {
  await app.setScript({ cameraState: 'dark' });
  await app.openScan();
  await app.advanceClock(8000);

  await expect(app.getText('The lens is covered')).toBeVisible();
  await expect(app.getButton('Save')).toBeHidden();
});

test('dragging shades a row of cells, and dragging again clears part of it', async ({
  app,
  page,
}) => {
  async function dragTo(endX: number) {
    await page.mouse.move(5, 380);
    await page.mouse.down();
    await page.mouse.move(endX, 380);
    await page.mouse.up();
  }
  await app.openScan();
  await app.advanceClock(6000);
  // The drawing has a size once the editor has been laid out.
  await page
    .getByLabel(/^0 of 768 cells shaded/)
    .locator('svg')
    .waitFor();

  await dragTo(840);
  await expect(page.getByLabel('32 of 768 cells shaded')).toBeVisible();
  await dragTo(415);
  await expect(page.getByLabel('16 of 768 cells shaded')).toBeVisible();
});

test('Home shows the age of the scan', async ({ app, page }) => {
  await saveScanFromSettings(app);
  await app.tapButton('Back');
  await expect(app.getText('Environment scan: done today')).toBeVisible();

  await app.setForeground(false);
  await page.evaluate(() => window.device.clock.shiftWallTime(3 * 86_400_000));
  await app.setForeground(true);

  await expect(app.getText('Environment scan: done 3 days ago')).toBeVisible();
});

test('a scan from the other orientation is offered again', async ({
  app,
  page,
}) => {
  await saveScanFromSettings(app);
  await page.setViewportSize({ width: 390, height: 844 });
  await app.tapButton('Back');

  await app.tapButton('Start drive');

  await expect(app.getText('Your scan was made in landscape')).toBeVisible();
});

test('Delete scan removes the mask', async ({ app }) => {
  await saveScanFromSettings(app);

  await app.tapButton('Delete scan');
  await app.tapButton('Delete');

  await expect(app.getText('Environment scan: not done')).toBeVisible();
  await expect.poll(() => app.readStorage()).not.toHaveProperty('mask');
});
