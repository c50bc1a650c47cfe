// From a drive's debrief to the totals of the practice log.
import { createPedestrians } from '../support/scriptedDetector';
import { expect, test, type AppDriver } from './appDriver';

async function saveDriveAs(app: AppDriver, learnerName: string) {
  await app.driveToSummary(31_000);
  await app.page.getByLabel('Learner').fill(learnerName);
  await app.tapButton('Save');
}

test.beforeEach(({ app }) => app.launchToHome());

test('a drive moves the totals when it is saved, edited and deleted', async ({
  app,
  page,
}) => {
  const getBar = (name: string) => page.getByRole('progressbar', { name });
  await app.tapButton(/^Settings/);
  await page.getByLabel('Goal for total hours').fill(' 50 ');
  await app.tapButton('Back');
  await app.driveToSummary(60_000);
  await app.tapButton('Save');

  await test.step('drive and read the debrief', async () => {
    await app.startDriveWithoutScan();
    await app.advanceClock(100_000);
    await app.showDetections(createPedestrians(1, 0.45), 1000);
    await app.showDetections([], 79_000);
    await app.endDrive();
    await expect(app.getText('Scan for pedestrians earlier.')).toBeVisible();
    await expect(page.getByTestId('moment')).toContainText('Pedestrian ahead');
    await page.getByRole('img', { name: 'Timeline' }).click();
    await expect(app.getText('1:40, pedestrian ahead, 36 km/h')).toBeVisible();
  });

  await test.step('tag, name and save', async () => {
    await page.getByRole('checkbox', { name: 'Rain' }).click();
    await page.getByLabel('Learner').fill('Sam');
    await app.tapButton('Save');
    await app.tapButton(/^Statistics/);
    await expect(getBar('Total goal')).toContainText('4 min of 50 h');
    await expect(getBar('Rain')).toContainText('3 min');
    await expect(app.getTile('Night hours: 0 min')).toBeVisible();
  });

  await test.step('edit', async () => {
    await app.tapButton(/Sam/);
    await page.getByRole('radio', { name: 'Night', exact: true }).click();
    await app.tapButton('Save changes');
    await expect(app.getButton('Save changes')).toBeHidden();
    await app.tapButton('Back');
    await expect(app.getTile('Night hours: 3 min')).toBeVisible();
  });

  await test.step('delete', async () => {
    await app.tapButton(/Sam/);
    await app.tapButton('Delete session');
    await app.tapButton('Delete');
    await expect(app.getTile('Total hours: 1 min')).toBeVisible();
    await expect(app.getTile('Night hours: 0 min')).toBeVisible();
  });
});

test('the learner filter appears only with a second learner', async ({
  app,
  page,
}) => {
  const filter = page.getByRole('radiogroup', { name: 'Learner' });
  await saveDriveAs(app, 'Sam');
  await saveDriveAs(app, ' sam ');
  await app.tapButton(/^Statistics/);
  await expect(page.getByTestId('session-count')).toHaveText('2');
  await expect(filter).toBeHidden();

  await app.tapButton('Back');
  await saveDriveAs(app, 'Alex');
  await app.tapButton(/^Statistics/);
  await filter.getByRole('radio', { name: 'Sam', exact: true }).click();

  await expect(page.getByTestId('session-row')).toHaveCount(2);
});

test('a recent name takes one tap', async ({ app, page }) => {
  await saveDriveAs(app, 'Sam');
  await app.driveToSummary(31_000);

  await page.getByRole('checkbox', { name: 'Sam' }).click();

  await expect(page.getByLabel('Learner')).toHaveValue('Sam');
});

test.describe('Session Detail', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.loadSampleHistory(1);
    await app.tapButton(/^Statistics/);
    await page.getByTestId('session-row').click();
  });

  test('an edited note is stored exactly as typed', async ({ app, page }) => {
    const note = ' <b>Mirrors</b> & "signals" 🚗\n\nnull ';
    await page.getByLabel('Note').fill(note);
    await app.tapButton('Save changes');
    await expect(app.getButton('Save changes')).toBeHidden();

    await app.tapButton('Back');
    await page.getByTestId('session-row').click();

    await expect(page.getByLabel('Note')).toHaveValue(note);
  });

  test('going back with an unsaved edit asks first', async ({ app, page }) => {
    await page.getByLabel('Note').fill('Hill starts');

    await app.tapButton('Back');
    await app.tapButton('Keep editing');

    await expect(page.getByLabel('Note')).toHaveValue('Hill starts');
  });
});
