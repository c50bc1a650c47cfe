// Builds and serves the scripted entry with the browser preview's settings.
import { mergeConfig } from 'vite';
import devConfig from '../../../dev/vite.config.mts';

export default mergeConfig(devConfig, {
  root: import.meta.dirname,
  publicDir: false,
  logLevel: 'error',
  build: { outDir: 'build' },
});
