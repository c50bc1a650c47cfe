// Operates the dev page from Playwright, for the browser tests and the
// benchmark, and records what the app shows after each inference.
import type { FrameLocator, Page } from '@playwright/test';
import type { Box, Orientation } from '@gapwise/shared/types';
import type { SimulatorState } from './simulatorStore';

/** Fits the phone unscaled, because Playwright misclicks in a scaled iframe. */
const VIEWPORT = { width: 1300, height: 920 };

export interface DrawnBox extends Box {
  /** For example "Car, red". */
  label: string;
}

export interface InferenceSnapshot {
  timeMs: number;
  boxes: DrawnBox[];
  /** The following gap as displayed, such as "≈ 1.9 s". */
  gapText: string | null;
}

/** Times are on the page's monotonic clock. */
export interface DriveRecording {
  /** The latest tap in the app, which is the one that started the drive. */
  startTimeMs: number;
  snapshots: InferenceSnapshot[];
  previewTimesMs: number[];
  /** The street's ground truth at each beep. */
  beeps: SimulatorState['street'][];
}

declare global {
  interface Window {
    driveRecording: DriveRecording;
  }
}

/** Runs in the page, so it cannot use anything else in this module. */
function installRecorder() {
  const app = document.querySelector('iframe')!.contentDocument!;
  const recording: DriveRecording = {
    startTimeMs: 0,
    snapshots: [],
    previewTimesMs: [],
    beeps: [],
  };
  window.driveRecording = recording;
  app.addEventListener('pointerup', () => {
    recording.startTimeMs = performance.now();
  });

  window.simulatorStore.subscribe((state, previous) => {
    if (state.street !== previous.street) {
      recording.previewTimesMs.push(performance.now());
    }
    if (state.beepCount > previous.beepCount) {
      recording.beeps.push(state.street);
    }
    if (state.inferenceCount === previous.inferenceCount) return;

    // By the next task, the app has drawn the result of this inference.
    setTimeout(() => {
      const { clientWidth, clientHeight } = app.documentElement;
      const elements = app.querySelectorAll('[data-testid=road-user-box]');
      const gap = app.querySelector('[data-testid=following-gap]');
      recording.snapshots.push({
        timeMs: performance.now(),
        gapText: gap?.firstChild?.textContent ?? null,
        boxes: Array.from(elements, element => {
          const bounds = element.getBoundingClientRect();
          return {
            label: element.ariaLabel!,
            x: bounds.x / clientWidth,
            y: bounds.y / clientHeight,
            w: bounds.width / clientWidth,
            h: bounds.height / clientHeight,
          };
        }),
      });
    });
  });
}

export class DevPageDriver {
  readonly app: FrameLocator;

  constructor(readonly page: Page) {
    this.app = page.getByTitle('Gapwise app').contentFrame();
  }

  async launchToHome(orientation: Orientation = 'landscape') {
    await this.page.setViewportSize(VIEWPORT);
    await this.page.goto('/');
    await this.selectPanelOption('Rotation', orientation);
    await this.tapButton('I understand');
  }

  selectPanelOption(groupName: string, optionName: string) {
    return this.page
      .getByRole('group', { name: groupName, exact: true })
      .getByRole('radio', { name: optionName })
      .check();
  }

  tapButton(name: string | RegExp) {
    return this.app.getByRole('button', { name, exact: true }).click();
  }

  getCounter(name: 'Beeps' | 'Vibrations') {
    return this.page.getByRole('status', { name });
  }

  async startDriveWithoutScan() {
    await this.tapButton('Start drive');
    await this.page.evaluate(installRecorder);
    await this.tapButton('Skip');
  }

  /** Runs the scan up to its shaded result. */
  async runScan() {
    await this.tapButton('Start drive');
    await this.tapButton('Scan now');
    await this.app.getByRole('button', { name: 'Redo' }).waitFor();
  }

  /** `point` is in fractions of the picture. */
  isShadedAt(point: { x: number; y: number }) {
    return this.app
      .getByRole('img', { name: 'cells shaded' })
      .locator('path')
      .evaluate(
        (path: SVGPathElement, { x, y }) =>
          path.isPointInFill(new DOMPoint(x * innerWidth, y * innerHeight)),
        point
      );
  }

  async saveScanAndStartDrive() {
    await this.page.evaluate(installRecorder);
    await this.tapButton('Save');
  }

  /** Street time waits for the model, so it does not depend on the machine. */
  async recordUntil(streetTimeSec: number): Promise<DriveRecording> {
    await this.page.waitForFunction(
      timeSec =>
        (window.simulatorStore.getState().street?.timeSec ?? 0) >= timeSec,
      streetTimeSec,
      { polling: 100, timeout: 600_000 }
    );
    return this.page.evaluate(() => window.driveRecording);
  }
}
