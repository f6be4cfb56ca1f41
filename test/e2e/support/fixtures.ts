import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** The browser logs each failed request itself, such as the 400 for a wrong password. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Every test fails if the app logs an error or throws. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest, testInfo) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_PREFIX))
        errors.push(message.text());
    });
    // Without Metro's sockets, a file saved during the run cannot reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    await runTest(new AppDriver(page, testInfo.project.name === 'screenshots'));
    expect(errors).toEqual([]);
  },
});
