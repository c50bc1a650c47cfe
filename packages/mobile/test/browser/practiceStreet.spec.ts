// The real model on the practice street, through the dev page.
import { test as baseTest, expect } from '@playwright/test';
import { ORIENTATIONS } from '@gapwise/shared/types';
import {
  DevPageDriver,
  type DrawnBox,
  type InferenceSnapshot,
} from '../../dev/devPageDriver';

const RED_CAR_HEIGHT = 0.35;
/** The bonnet's highest point, as a fraction of the picture's height. */
const BONNET_TOP = 0.84;
const BONNET_POINT = { x: 0.51, y: 0.9 };
const ROAD_POINT = { x: 0.51, y: 0.7 };

const test = baseTest.extend<{ devPage: DevPageDriver }>({
  // Every journey also fails on an uncaught error or a request to another origin.
  devPage: async ({ page, context, baseURL }, use) => {
    const origins = new Set<string>();
    context.on('request', request =>
      origins.add(new URL(request.url()).origin)
    );
    await use(new DevPageDriver(page));
    expect([...origins]).toEqual([baseURL]);
    expect(await page.pageErrors()).toEqual([]);
  },
});

// A loaded machine runs the street several times slower than real time.
test.describe.configure({ timeout: 400_000 });

function getBoxes(snapshots: InferenceSnapshot[]): DrawnBox[] {
  return snapshots.flatMap(snapshot => snapshot.boxes);
}

function getLevel(box: DrawnBox): string {
  return box.label.split(', ')[1];
}

function isRed(box: DrawnBox): boolean {
  return getLevel(box) === 'red';
}

for (const orientation of ORIENTATIONS) {
  test(`the first 30 s in ${orientation} give every level, a group, the gap and one beep, with no outside request`, async ({
    devPage,
  }) => {
    await devPage.launchToHome(orientation);
    await devPage.startDriveWithoutScan();

    const { snapshots, beeps } = await devPage.recordUntil(30);

    const boxes = getBoxes(snapshots);
    expect(new Set(boxes.map(getLevel))).toEqual(
      new Set(['green', 'yellow', 'red'])
    );
    expect(boxes.map(box => box.label)).toContain('Group ×4, yellow');
    expect(snapshots.map(snapshot => snapshot.gapText)).toContainEqual(
      expect.stringMatching(/^≈ [12]\.\d s$/)
    );
    expect(beeps).toHaveLength(1);
  });
}

test('check 4: a car that fills 40% of the height turns red after 3 frames, with one beep and a vibration', async ({
  devPage,
}) => {
  await devPage.launchToHome();
  await devPage.startDriveWithoutScan();

  const { snapshots } = await devPage.recordUntil(25);

  const redSizedBoxes = getBoxes(snapshots).filter(
    box => box.h >= RED_CAR_HEIGHT && Math.abs(box.x + box.w / 2 - 0.5) < 0.1
  );
  // An inference that misses the car keeps its box and delays the red.
  expect(redSizedBoxes.findIndex(isRed) + 1).toBeGreaterThanOrEqual(3);
  expect(redSizedBoxes.some(box => box.h >= 0.4 && isRed(box))).toBe(true);
  await expect(devPage.getCounter('Beeps')).toHaveText('1');
  await expect(devPage.getCounter('Vibrations')).toHaveText('1');
});

test('check 7: four pedestrians close together get one "Group ×4" box', async ({
  devPage,
}) => {
  await devPage.launchToHome();
  await devPage.startDriveWithoutScan();

  const { snapshots } = await devPage.recordUntil(8);

  const pedestrianLabels = snapshots.map(({ boxes }) =>
    boxes
      .map(box => box.label)
      .filter(label => /^(Group|Pedestrian)/.test(label))
  );
  expect(pedestrianLabels).toContainEqual(['Group ×4, yellow']);
});

for (const orientation of ORIENTATIONS) {
  test(`check 8: after a scan in ${orientation}, no box appears over the masked bonnet`, async ({
    devPage,
  }) => {
    await devPage.launchToHome(orientation);
    await devPage.runScan();
    await expect.poll(() => devPage.isShadedAt(BONNET_POINT)).toBe(true);
    expect(await devPage.isShadedAt(ROAD_POINT)).toBe(false);
    await devPage.saveScanAndStartDrive();

    const boxes = getBoxes((await devPage.recordUntil(12)).snapshots);

    expect(boxes).not.toEqual([]);
    expect(boxes.filter(box => box.y + box.h / 2 > BONNET_TOP)).toEqual([]);
  });
}

test('the panel names a video file that cannot be played', async ({
  devPage,
  page,
}) => {
  await devPage.launchToHome();
  await devPage.selectPanelOption('Camera', 'Video file');
  await page.getByLabel('Video to play').setInputFiles({
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('not a video'),
  });

  await devPage.startDriveWithoutScan();

  await expect(page.getByRole('alert')).toContainText('cannot play notes.mp4');
  await expect(devPage.app.getByText('Camera unavailable')).toBeVisible();
});

test('the panel explains a missing or refused webcam', async ({
  devPage,
  page,
}) => {
  await devPage.launchToHome();
  await devPage.selectPanelOption('Camera', 'Webcam');

  await devPage.startDriveWithoutScan();

  await expect(page.getByRole('alert')).toContainText('webcam did not start');
});
