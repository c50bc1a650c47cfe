// Browser journeys: most on a scripted device, some with the real model.
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '../../dev/chromium';

const SCRIPTED_PORT = 5191;
const REAL_MODEL_PORT = 5192;
const SCRIPTED_CONFIG = '--config test/browser/entry/vite.config.mts';
const packageDirectory = path.resolve(__dirname, '../..');

export const SCRIPTED_SERVER = {
  command: `vite build ${SCRIPTED_CONFIG} && vite preview ${SCRIPTED_CONFIG} --port ${SCRIPTED_PORT} --strictPort`,
  cwd: packageDirectory,
  port: SCRIPTED_PORT,
};

export default defineConfig({
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  // The real model needs both cores of a small machine.
  workers: 1,
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  projects: [
    {
      name: 'scripted',
      testMatch: '*.spec.ts',
      testIgnore: 'practiceStreet.spec.ts',
      use: {
        baseURL: `http://localhost:${SCRIPTED_PORT}`,
        viewport: { width: 844, height: 390 },
      },
    },
    {
      name: 'real-model',
      // These run in real time, where a stall of the machine restarts tracks.
      retries: process.env.CI ? 2 : 0,
      testMatch: 'practiceStreet.spec.ts',
      use: { baseURL: `http://localhost:${REAL_MODEL_PORT}` },
    },
  ],
  webServer: [
    SCRIPTED_SERVER,
    {
      command: `npm run dev -- --port ${REAL_MODEL_PORT} --strictPort`,
      cwd: packageDirectory,
      port: REAL_MODEL_PORT,
    },
  ],
});
