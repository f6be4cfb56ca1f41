import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from './test/e2e/support/previewConfig';

export default defineConfig({
  ...createPreviewConfig({ command: 'expo start dev --localhost', port: 18081 }),
  testDir: 'test/e2e',
  workers: 2,
  maxFailures: 4,
  // Both projects run the same journeys. They differ in what `app.inspectScreen` does.
  projects: [{ name: 'audit' }, { name: 'screenshots', use: { deviceScaleFactor: 2 } }],
});
