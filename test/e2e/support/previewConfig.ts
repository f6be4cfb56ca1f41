import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { requireCommand } from '../../../scripts/prerequisites';

/** Serves the dev entry with `command` on `port`, and opens it in Chromium at phone size. */
export function createPreviewConfig({
  port,
  command,
}: {
  port: number;
  command: string;
}): PlaywrightTestConfig {
  return {
    testMatch: '*.spec.ts',
    globalSetup: require.resolve('./buildPreview'),
    timeout: 240_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
      baseURL: `http://localhost:${port}`,
      actionTimeout: 30_000,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/Chicago',
      launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? requireCommand('chromium') },
    },
    webServer: {
      command: `${command} --port ${port}`,
      cwd: path.resolve(__dirname, '../../..'),
      url: `http://localhost:${port}`,
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
      env: { EXPO_UNSTABLE_HEADLESS: '1' },
    },
  };
}
