// Visits every screen in both themes and at three sizes. Each must pass axe,
// and leaves a screenshot in test-results/.
import AxeBuilder from '@axe-core/playwright';
import {
  createCenteredCar,
  createPedestrians,
} from '../support/scriptedDetector';
import { expect, test } from './appDriver';

const VIEWPORTS = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  narrow: { width: 320, height: 568 },
};

for (const colorScheme of ['light', 'dark'] as const) {
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    test.describe(`${colorScheme} ${sizeName}`, () => {
      test.use({ colorScheme, viewport });
      test.slow();

      test('no screen has a serious accessibility fault', async ({
        app,
        page,
      }, testInfo) => {
        async function auditScreen(name: string) {
          await page.screenshot({
            path: testInfo.outputPath(`${name}.png`),
            animations: 'disabled',
          });
          const { violations } = await new AxeBuilder({ page }).analyze();
          const faults = violations
            .filter(
              ({ impact }) => impact === 'serious' || impact === 'critical'
            )
            .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
          expect.soft(faults, name).toEqual([]);
        }

        await app.launch({ hasCameraPermission: false });
        await app.getButton('I understand').waitFor();
        await auditScreen('safety-notice');
        await app.tapButton('I understand');
        await auditScreen('home');
        await app.tapButton('Phone mount');
        await auditScreen('phone-mount');
        await page.getByRole('radio', { name: 'Follow the screen' }).click();
        await app.tapButton(/^Statistics/);
        await auditScreen('statistics-empty');
        await app.tapButton('Back');

        await app.tapButton('Start drive');
        await auditScreen('scan-offer');
        await app.tapButton('Skip');
        await auditScreen('camera-denied');
        await app.tapButton('Back');
        await app.setScript({ hasCameraPermission: true });
        await app.openScan();
        await app.advanceClock(2000);
        await auditScreen('scan');
        await app.advanceClock(4000);
        await auditScreen('scan-review');
        await app.tapButton('Save');

        await app.waitForDrive();
        await app.showDetections([createCenteredCar(0.2)], 40_000);
        await auditScreen('drive-yellow');
        await app.showDetections(createPedestrians(4, 0.3), 1000);
        await auditScreen('drive-red');
        await app.endDrive();
        await auditScreen('summary');

        await app.loadSampleHistory(20);
        await app.getButton('Review').waitFor();
        await auditScreen('recovery-offer');
        await app.tapButton(/^Settings/);
        await auditScreen('settings');
        await app.tapButton(/^About/);
        await auditScreen('about');
        await app.tapButton('Back');
        await app.tapButton('Back');
        await app.tapButton(/^Statistics/);
        await auditScreen('statistics');
        await page.getByTestId('session-row').first().click();
        await app.getText('Coaching tips').waitFor();
        await auditScreen('session-detail');
      });
    });
  }
}
