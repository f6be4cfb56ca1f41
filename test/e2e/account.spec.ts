import { expect } from '@playwright/test';

import { DEMO_ACCOUNT } from '../../dev/demo/demoAccount';
import { seedAccount } from '../../dev/demo/seedAccount';
import { EMULATOR_SUITES } from '../../scripts/emulatorSuites';

import { test } from './support/fixtures';

const AUTH_REQUESTS = '**/identitytoolkit.googleapis.com/**';

test('a new user reads the disclaimer, creates an account and signs out', async ({ app, page }) => {
  await app.openApp();
  await app.expectText('Your therapy, day and night');
  await app.inspectScreen('account-welcome');

  await app.pressButton(/Read the disclaimer/);
  await app.expectText('Not medical advice');
  await app.inspectScreen('account-disclaimer');
  await app.pressButton('Back');

  await app.enterCredentials();
  await page.route(AUTH_REQUESTS, (route) => route.abort());
  await app.pressButton('Sign in');
  await app.expectText(/could not reach the server/);
  await page.unroute(AUTH_REQUESTS);
  await app.pressButton('Sign in');
  await app.expectText(/do not match/);
  await app.inspectScreen('account-sign-in-refused');

  await app.pressButton('Forgot your password?');
  await app.inspectScreen('account-password-reset');
  await app.pressButton('Send reset link');
  await app.expectText(/a reset link is on its way/);

  await app.getControl('radio', 'Create account').click();
  await page.getByLabel('Password', { exact: true }).fill('short');
  await app.pressButton('Create account');
  await app.expectText('Use at least 8 characters.');
  await app.inspectScreen('account-sign-up-invalid');

  await app.enterCredentials();
  await app.pressButton('Create account');
  await app.expectText('Before you begin');
  await app.inspectScreen('account-accept-disclaimer');
  await app.pressButton('I understand and accept');
  await expect(app.getControl('heading', 'Before you begin')).toBeHidden();

  await app.pressButton(/^Account/);
  await app.expectText(app.credentials.email);
  await app.inspectScreen('account-without-device');

  await app.pressButton('Sign out');
  await app.pressButton('Back up and sign out');
  await app.expectText('Your therapy, day and night');
});

test('a user reviews Settings and deletes the account after one failure', async ({ app, page }) => {
  await app.openWithHistory(3);
  await app.openTab('Settings');
  await app.expectText('Serial number');
  await app.inspectScreen('account-settings');

  await app.pressButton('Unpair device');
  await app.inspectScreen('account-unpair');
  await app.pressButton('Cancel');

  await page.route('**/deleteAccount', (route) => route.abort());
  await app.pressButton('Delete account');
  await page.getByLabel('Password', { exact: true }).fill(app.credentials.password);
  await app.pressButton('Delete everything');
  await expect(app.getControl('button', 'Try again')).toBeVisible();
  await app.inspectScreen('account-deletion-failed');

  await app.pressButton('Hide');
  await app.getControl('button', 'Finish deleting').scrollIntoViewIfNeeded();
  await app.inspectScreen('account-deletion-pending');

  await page.unroute('**/deleteAccount');
  await app.pressButton('Finish deleting');
  await page.getByLabel('Password', { exact: true }).fill(app.credentials.password);
  await app.pressButton('Delete everything');
  await app.expectText(/have been deleted/);
  await app.inspectScreen('account-deleted');
});

test('a user whose sign-in was dropped cancels a sign-out and signs in again', async ({
  app,
  page,
}) => {
  await app.openWithHistory(1);
  await page.evaluate(() => {
    const authKeys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser'));
    for (const key of authKeys) localStorage.removeItem(key);
  });
  await page.reload();

  await app.openTab('Check-in');
  await page.getByLabel('Note', { exact: true }).fill('Stiff morning');
  await app.openTab('Settings');
  await app.pressButton('Sign out');
  await app.expectText('1 check-in is not saved');
  await app.inspectScreen('account-sign-out-warnings');
  await app.pressButton('Cancel');

  await app.openTab('Home');
  await app.pressButton('Sign in again');
  await app.inspectScreen('account-sign-in-again');
  await page.getByLabel('Password', { exact: true }).fill(app.credentials.password);
  await app.pressButton('Sign in');
  await app.expectText(/Backup has resumed/);
});

test('the demo patient signs in with one tap, and Home opens while Firebase stalls', async ({
  app,
  page,
}) => {
  const history = { dayCount: 1, nowMs: Date.now(), timeZone: 'America/Chicago' };
  await seedAccount(EMULATOR_SUITES.test, { ...DEMO_ACCOUNT, ...history });
  await app.openApp(new Date().toISOString());
  await app.runDevControl('Sign in as demo patient');
  await expect(app.getControl('tab', 'Home')).toBeVisible();

  await page.route(AUTH_REQUESTS, () => undefined);
  await page.reload();

  await expect(app.getControl('tab', 'Home')).toBeVisible({ timeout: 20_000 });
});
