import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('after a failed fetch, a pressure drop is applied and then reverted', async ({ app }) => {
  await app.openWithHistory(14, '2027-01-14T09:41:00-06:00');
  await app.runDevControl('Weather failure');
  await app.openTab('Weather');
  await app.expectText(/Showing the reading from/);
  await app.inspectScreen('weather-failure');

  await app.runDevControl('Skip 1 day');
  await app.runDevControl('Pressure drop');
  await app.openTab('Weather');
  await app.expectText('−8 hPa');
  await expect(app.getControl('button', 'Apply +2')).toBeVisible();
  await app.inspectScreen('weather-drop');

  await app.pressButton('Not now');
  await app.pressButton(/Show the details/);
  await app.pressButton('Apply +2');
  await app.expectText('Intensity raised to +2');
  await app.inspectScreen('weather-applied');

  await app.runDevControl('Steady pressure');
  await app.getControl('button', 'Go back to 0').scrollIntoViewIfNeeded();
  await app.inspectScreen('weather-home-return');
  await app.pressButton('Go back to 0');
  await expect(app.page.getByText('Pressure has steadied')).toBeHidden();
});

test('a user who refuses the location permission enters a ZIP code', async ({ app }) => {
  await app.openWithHistory(0);
  await app.openTab('Weather');
  await app.expectText('Follow your local weather');
  await app.inspectScreen('weather-no-location');

  const zipCodeField = app.getControl('textbox', 'ZIP code');
  await app.runDevControl('Deny location');
  await app.pressButton('Use my location');
  await zipCodeField.fill('10008');
  await app.pressButton('Use this ZIP code');
  await app.expectText(/Try a nearby one/);
  await app.inspectScreen('weather-location-errors');

  await zipCodeField.fill('02134');
  await zipCodeField.press('Enter');
  await app.expectText(/ZIP 02134 · Updated/);
  await app.inspectScreen('weather-first-reading');

  await app.runDevControl('Allow location');
  await app.pressButton('Change location');
  await app.inspectScreen('weather-location-sheet');
  await app.pressButton('Use my location');
  await app.expectText(/Near you · Updated/);
});
