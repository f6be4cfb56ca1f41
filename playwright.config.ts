import { defineConfig } from '@playwright/test';

import { requireCommand } from './scripts/prerequisites';

const PREVIEW_PORT = 18081;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/buildPreview.ts',
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? requireCommand('chromium') },
  },
  // Both projects run the same journeys. They differ in what `app.inspectScreen` does.
  projects: [{ name: 'audit' }, { name: 'screenshots', use: { deviceScaleFactor: 2 } }],
  webServer: {
    command: `expo start dev --localhost --port ${PREVIEW_PORT}`,
    url: `http://localhost:${PREVIEW_PORT}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
