import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openWithHistory(3);
  await app.expectText('Connected');
  await app.pressButton('Therapy settings');
  await app.expectText('Confirmed by your device');
});

test('the preview follows the settings', async ({ app }) => {
  await app.getControl('radio', 'Low-intensity night').click();
  await app.expectText('Gentler');
  await app.inspectScreen('therapy-settings');

  await app.pressButton(/^Night starts at/);
  await app.pressButton('Increase hour');
  await app.inspectScreen('therapy-settings-night-time');
  await app.pressButton('Set time');

  await app.getControl('radio', '30 minutes').click();
  await app.expectText(/sessions of 30 minutes/);
  await app.page.getByText('An electrode lasts').scrollIntoViewIfNeeded();
  await app.inspectScreen('therapy-settings-preview');
});

test('an offline edit waits for the device without moving the controls', async ({ app }) => {
  await app.getControl('radio', 'Standard').click();
  await app.getControl('radio', 'No therapy at night').click();
  await app.expectText('Confirmed by your device');
  await app.runDevControl('Out of range');
  const unpressedRadio = app.getControl('radio', 'Modulated');
  const boxBefore = await unpressedRadio.boundingBox();

  await app.getControl('radio', 'Pulse').click();
  await app.expectText('Not on device yet');
  expect(await unpressedRadio.boundingBox()).toEqual(boxBefore);
  await app.inspectScreen('therapy-settings-offline');

  await app.runDevControl('Back in range');
  await app.expectText('Confirmed by your device');
});

test('a rejected or unanswered edit can be sent again', async ({ app }) => {
  await app.runDevControl('Reject next command');
  await app.getControl('radio', 'Modulated').click();
  await app.expectText('Code DEVICE_BUSY');
  await app.inspectScreen('therapy-settings-rejected');

  await app.runDevControl('Leave next command unanswered');
  await app.pressButton('Try again');
  await app.expectText('Saving to your device');
  await app.expectText('Code TIMEOUT');

  await app.pressButton('Try again');
  await app.expectText('Confirmed by your device');
});
