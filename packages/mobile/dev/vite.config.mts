// Serves the browser preview: the dev page and the app in its iframe.
import { createRequire } from 'node:module';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
];
const liteRtDirectory = path.dirname(
  createRequire(import.meta.url).resolve('@litertjs/core/package.json')
);

export default defineConfig({
  root: import.meta.dirname,
  // Relative to `root`, so a config that overrides `root` has its own cache.
  cacheDir: 'node_modules/.vite',
  // A missing file gets a 404 response instead of index.html.
  appType: 'mpa',
  publicDir: path.join(liteRtDirectory, 'wasm'),
  plugins: [react()],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    // The dependency scan skips workers, and a late discovery reloads the page.
    include: ['@litertjs/core'],
    rolldownOptions: { resolve: { extensions } },
  },
});
