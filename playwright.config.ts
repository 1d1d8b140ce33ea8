import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium';

const PORT = 8081;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'flows', testDir: 'tests/browser/flows' },
    {
      name: 'screenshots',
      testDir: 'tests/browser/screenshots',
      use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT}`,
    port: PORT,
    reuseExistingServer: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
