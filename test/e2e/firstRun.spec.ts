import { expect } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function signUpAndAcceptDisclaimer(app: AppDriver) {
  await app.openApp();
  await app.getControl('radio', 'Create account').click();
  await app.enterCredentials();
  await app.pressButton('Create account');
  await app.pressButton('I understand and accept');
  await app.expectText('Let’s find your device');
}

test('a new user pairs, calibrates and runs a session that survives a reload', async ({
  app,
  page,
}) => {
  await signUpAndAcceptDisclaimer(app);
  await app.inspectScreen('pairing-intro');

  await app.pressButton('Scan for devices');
  await app.expectText('Weak signal');
  await app.inspectScreen('pairing-devices');
  await app.pressButton(/^Stillmere 4817/);

  await expect(app.getControl('button', 'Begin calibration')).toBeEnabled();
  await app.inspectScreen('calibration-guidance');
  await app.pressButton('Begin calibration');
  await app.expectText(/^Level \d\d$/);
  await app.inspectScreen('calibration-pulses');
  await app.pressButton('I feel it');

  await app.pressButton('Start');
  await expect(page.getByRole('timer')).toContainText(/59:[0-5]\d/);
  await app.pressButton('Increase intensity');
  await app.expectText(/^\+1$/);
  await app.expectText(/^Level \d+$/);

  await page.reload();
  await expect(page.getByRole('timer')).toContainText('Therapy on');
  await app.expectText(/^\+1$/);
  await app.pressButton('Stop');
  await app.expectText('No session starts until you tap Start');
});

test('Pairing explains each problem and recovers from it', async ({ app }) => {
  await signUpAndAcceptDisclaimer(app);

  await app.runDevControl('Deny Bluetooth permission');
  await app.pressButton('Scan for devices');
  await app.expectText('Bluetooth is not allowed');
  await app.inspectScreen('pairing-denied');

  await app.runDevControl('Bluetooth off');
  await app.runDevControl('Allow Bluetooth permission');
  await app.expectText('Bluetooth is off');
  await app.inspectScreen('pairing-bluetooth-off');

  await app.runDevControl('Out of range');
  await app.runDevControl('Bluetooth on');
  await app.expectText('Looking for your device');
  await app.inspectScreen('pairing-scanning');
  await app.expectText('No device found');
  await app.inspectScreen('pairing-no-device');

  await app.runDevControl('Back in range');
  await app.runDevControl('Fail next connection');
  await app.pressButton('Scan again');
  await app.pressButton(/^Stillmere 4817/);
  await app.expectText('Code CONNECT_FAILED');
  await app.inspectScreen('pairing-connect-failed');

  await app.pressButton(/^Stillmere 4817/);
  await app.expectText('Put your device on');
});

test('Calibration explains each abort, and can be repeated from Settings', async ({ app }) => {
  await signUpAndAcceptDisclaimer(app);
  await app.pressButton('Scan for devices');
  await app.pressButton(/^Stillmere 4817/);

  await app.pressButton('Begin calibration');
  await app.expectText(/^Level \d+$/);
  await app.runDevControl('Out of range');
  await app.expectText('Stop was not confirmed');
  await app.inspectScreen('calibration-link-lost');

  await app.pressButton('Review the steps');
  await app.expectText('Your device is not connected');
  await app.inspectScreen('calibration-not-connected');

  await app.runDevControl('Back in range');
  // Reconnects at once instead of after the backoff.
  await app.runDevControl('Bluetooth on');
  await app.pressButton('Begin calibration');
  await app.runDevControl('Electrode off');
  await app.expectText('Code ELECTRODE_OFF');
  await app.inspectScreen('calibration-rejected');

  await app.runDevControl('Electrode on');
  await app.pressButton('Try again');
  await app.pressButton('I feel it');

  await app.openTab('Settings');
  await app.pressButton(/Recalibrate/);
  await app.expectText(/stops any running or scheduled session/);
  await app.inspectScreen('calibration-repeat');
  await app.pressButton('Begin calibration');
  await app.pressButton('Stop');
  await app.expectText('Calibration stopped');
  await app.inspectScreen('calibration-stopped');

  await app.pressButton('Try again');
  await app.pressButton('I feel it');
  await app.expectText('Calibration saved');
  await expect(app.getControl('button', 'Start')).toBeVisible();
});
