import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/tools/chromium';

/** Not Metro's usual port, so that the tests can run beside `npm run dev`. */
const PORT = 8197;

export default defineConfig({
  testDir: 'dev/browserTests',
  // The first visit to the preview waits for Metro to bundle the app.
  timeout: 240_000,
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions,
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    // On two cores, Metro's default would leave one idle.
    command: `npm run dev -- --port ${PORT} --max-workers ${availableParallelism()}`,
    port: PORT,
    timeout: 120_000,
    env: { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
