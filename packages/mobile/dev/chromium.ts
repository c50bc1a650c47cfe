// How the browser tests and benchmarks start the installed Chromium.
import { getChromePath } from 'chrome-launcher';

export const CHROMIUM_LAUNCH_OPTIONS = {
  // Honours CHROME_PATH, and otherwise searches the usual install locations.
  executablePath: getChromePath(),
};
