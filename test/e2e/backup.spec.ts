import { expect, type Page } from '@playwright/test';

import { seedAccount } from '../../dev/demo/seedAccount';
import { EMULATOR_SUITES } from '../../scripts/emulatorSuites';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

const QUERY_URL = /documents\/users\/.*:runQuery/;
const COMMIT_URL = /documents:commit/;

/** Holds the queries of `table`. Resolves to a function that fails those and lets later ones pass. */
async function holdQueries(page: Page, table: string) {
  const abortCallbacks: (() => Promise<void>)[] = [];
  let isHolding = true;
  await page.route(QUERY_URL, async (route) => {
    if (isHolding && route.request().postData()?.includes(`"${table}"`)) {
      abortCallbacks.push(() => route.abort());
    } else {
      await route.fallback();
    }
  });
  return async () => {
    isHolding = false;
    await Promise.all(abortCallbacks.map((abort) => abort()));
  };
}

/** In Chromium, NetInfo listens to `navigator.connection` and not to the `offline` event. */
async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await page.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
}

async function inspectAtText(app: AppDriver, text: string, name: string) {
  await app.page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.inspectScreen(name);
}

test('a new phone restores the backup through failed requests', async ({ app, page }) => {
  await seedAccount(EMULATOR_SUITES.test, {
    ...app.credentials,
    dayCount: 20,
    nowMs: Date.parse('2027-01-07T09:00:00-06:00'),
    timeZone: 'America/Chicago',
  });
  const failDeviceQueries = await holdQueries(page, 'devices');
  const failSessionQueries = await holdQueries(page, 'therapySessions');
  await app.openApp();
  await app.enterCredentials();
  await app.pressButton('Sign in');
  await app.expectText('83%');
  await app.inspectScreen('restore-running');

  await failDeviceQueries();
  await app.expectText('Restore paused');
  await app.inspectScreen('restore-failed');

  await app.pressButton('Try again');
  await inspectAtText(app, 'Restoring your history', 'backup-history-running');

  await failSessionQueries();
  await inspectAtText(app, 'Some history is still to come', 'backup-history-failed');

  await app.pressButton('Try again');
  await expect(page.getByText(/Some history is still to come|Restoring your history/)).toBeHidden();
});

test('a change made offline waits on the phone and is backed up later', async ({ app, page }) => {
  await app.openWithHistory(3);
  await app.openTab('Settings');
  await app.expectText('Up to date');
  await inspectAtText(app, 'Changes waiting', 'backup-up-to-date');

  await app.openTab('Home');
  await setOffline(page, true);
  await app.pressButton(/^Decrease intensity$/i);
  await inspectAtText(app, 'You are offline.', 'backup-offline-notice');

  await app.openTab('Settings');
  await page.route(COMMIT_URL, (route) => route.abort());
  await setOffline(page, false);
  await inspectAtText(app, 'Your backup could not be reached.', 'backup-failed');

  await page.unroute(COMMIT_URL);
  await app.pressButton('Back up now');
  await app.expectText('Everything is backed up.');
});
