// Drives the app in the browser as a user would, and scripts its device.
import { test as baseTest, expect, type Page } from '@playwright/test';
import type { DeviceScript } from '../support/testDevice';

export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens a fresh install, at the safety notice. */
  async launch(script: Partial<DeviceScript> = {}) {
    await this.page.addInitScript(
      value => void (window.initialScript = value),
      script
    );
    await this.page.goto('/');
  }

  async launchToHome(script: Partial<DeviceScript> = {}) {
    await this.launch(script);
    await this.tapButton('I understand');
    await this.waitForStoredText('disclaimerAcceptedAt');
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens under the top one stay in the DOM, so only visible text counts. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getTile(name: string | RegExp) {
    return this.page.getByRole('group', { name, exact: true });
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  setScript(changes: Partial<DeviceScript>) {
    return this.page.evaluate(
      value => void Object.assign(window.device.script, value),
      changes
    );
  }

  advanceClock(durationMs: number) {
    return this.page.evaluate(
      value => window.device.clock.advance(value),
      durationMs
    );
  }

  setForeground(isForeground: boolean) {
    return this.page.evaluate(
      value => window.device.setForeground(value),
      isForeground
    );
  }

  getRecord() {
    return this.page.evaluate(() => window.device.record);
  }

  readStorage() {
    return this.page.evaluate(async () => {
      const { storage } = window.device.services;
      const keys = await storage.getAllKeys();
      return Object.fromEntries(
        await Promise.all(
          keys.map(async key => [key, await storage.getItem(key)])
        )
      );
    });
  }

  waitForStoredText(text: string) {
    return expect
      .poll(async () => Object.values(await this.readStorage()).join())
      .toContain(text);
  }

  waitForDrive() {
    return this.page.waitForFunction(() => window.device.record.isKeptAwake);
  }

  async startDriveWithoutScan() {
    await this.tapButton('Start drive');
    await this.tapButton('Skip');
    await this.waitForDrive();
  }

  async openScan() {
    await this.tapButton('Start drive');
    await this.tapButton('Scan now');
    await this.getText('Mount the phone and keep the car still').waitFor();
  }

  /** Shows `detections` to the app for `durationMs`. */
  async showDetections(
    detections: DeviceScript['detections'],
    durationMs: number
  ) {
    await this.setScript({ detections });
    await this.advanceClock(durationMs);
  }

  async endDrive() {
    await this.tapButton('End');
    await this.tapButton('End drive');
    await this.getText('Session summary').waitFor();
  }

  async driveToSummary(durationMs: number) {
    await this.startDriveWithoutScan();
    await this.advanceClock(durationMs);
    await this.endDrive();
  }

  async loadSampleHistory(sessionCount: number) {
    await this.page.evaluate(
      value => window.loadSampleHistory(value),
      sessionCount
    );
    await this.page.reload();
  }
}

export const test = baseTest.extend<{ app: AppDriver }>({
  // Every journey also fails on an uncaught error or a request to another origin.
  app: async ({ page, baseURL }, use) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        faults.push(`Request to ${request.url()}`);
      }
    });
    await use(new AppDriver(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
