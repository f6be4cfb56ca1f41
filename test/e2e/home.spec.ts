import { expect } from '@playwright/test';

import { COMMAND_TIMEOUT_MS } from '../../src/ports/DeviceLink';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';
import { runWithDoubledType, setPhoneSize } from './support/screenChecks';

/** Waits until the press can no longer be taken for the second tap of a double tap. */
async function pressSessionButton(app: AppDriver, name: string) {
  await app.page.waitForTimeout(600);
  await app.pressButton(name);
}

/** Keeps an unanswered request pending until the link is lost, so that its state can be inspected. */
function disableCommandTimeout(app: AppDriver) {
  return app.page.evaluate((timeoutMs) => {
    const setNativeTimeout = window.setTimeout;
    window.setTimeout = (handler, delayMs, ...handlerArguments) =>
      delayMs === timeoutMs ? 0 : setNativeTimeout(handler, delayMs, ...handlerArguments);
  }, COMMAND_TIMEOUT_MS);
}

test('a session by day', async ({ app, page }) => {
  await app.openWithHistory(30);
  await app.expectText(/^Connected$/);
  await app.inspectScreen('home-ready');

  await pressSessionButton(app, 'Start');
  await app.expectText('Therapy on');
  await app.pressButton('Increase intensity');
  await app.pressButton('Increase intensity');
  await app.expectText('Level 56');
  await app.runDevControl('Skip 10 minutes');
  await app.inspectScreen('home-running');

  const slider = app.getControl('slider', 'Intensity');
  await slider.click({ position: { x: (await slider.boundingBox()).width - 10, y: 24 } });
  await app.expectText('Raise to +10?');
  await app.inspectScreen('home-large-increase');
  await app.pressButton('Cancel');

  await setPhoneSize(page, 'small');
  await page.getByRole('heading', { name: 'Good morning' }).scrollIntoViewIfNeeded();
  await runWithDoubledType(page, () =>
    expect(app.getControl('button', 'Stop')).toBeInViewport({ ratio: 1 }),
  );
  await setPhoneSize(page, 'large');

  await app.runDevControl('Change level from another phone');
  await app.expectText(/Tap Stop, then Start/);
  await app.inspectScreen('home-unexpected-level');

  await app.runDevControl('Out of range');
  await app.expectText(/^Estimate$/);
  await app.inspectScreen('home-estimate');
  await pressSessionButton(app, 'Stop');
  await app.expectText('Stop was not confirmed');
  await app.inspectScreen('home-stop-unconfirmed');

  await app.runDevControl('Back in range');
  await app.expectText('Therapy did not stop');
  await pressSessionButton(app, 'Stop');
  await app.expectText('No session starts until you tap Start');
  await app.inspectScreen('home-stopped');
});

test('the states that wait for the device', async ({ app }) => {
  await app.openWithHistory(0);
  await app.expectText(/^Connected$/);
  await disableCommandTimeout(app);

  await app.runDevControl('Stop answering');
  await pressSessionButton(app, 'Start');
  await app.expectText(/^Starting$/);
  await app.inspectScreen('home-starting');
  await app.runDevControl('Out of range');
  await app.expectText('Therapy did not start');

  await app.runDevControl('Answer again');
  await app.runDevControl('Back in range');
  await app.expectText(/^Connected$/);
  await app.runDevControl('Lose the reply to the next Start');
  await pressSessionButton(app, 'Start');
  await app.runDevControl('Out of range');
  await app.expectText('Start not confirmed');
  await app.inspectScreen('home-start-unconfirmed');

  await app.runDevControl('Fill the log with 60 days');
  await app.page.getByText(/^\d+ of \d+ records$/).scrollIntoViewIfNeeded();
  await app.runDevControl('Stop answering');
  await app.inspectScreen('home-download');

  await pressSessionButton(app, 'Stop');
  await app.expectText(/^Stopping$/);
  await app.inspectScreen('home-stopping');

  await app.runDevControl('Device off');
  await app.runDevControl('Bluetooth off');
  await app.expectText('Turn on Bluetooth');
  await app.inspectScreen('home-bluetooth-off');

  await app.runDevControl('Bluetooth on');
  await app.expectText(/^Connecting$/);
  await app.inspectScreen('home-connecting');
});

test('the night modes', async ({ app }) => {
  async function chooseSleepMode(name: string) {
    await app.pressButton('Therapy settings');
    await app.getControl('radio', name).click();
    await app.pressButton('Back');
  }

  await app.openWithHistory(30, '2027-01-07T21:42:00-06:00');
  await app.expectText(/^Connected$/);
  await chooseSleepMode('Low-intensity night');
  await pressSessionButton(app, 'Start');
  await app.expectText('Therapy on');
  await app.runDevControl('Skip 1 hour');
  await app.runDevControl('Skip 10 minutes');
  await app.expectText('Low-intensity night until 6:00 AM');
  await app.inspectScreen('home-waiting');

  await chooseSleepMode('No therapy at night');
  await app.expectText('Night pause');
  await app.inspectScreen('home-night-pause');
  await pressSessionButton(app, 'Start');
  await app.expectText(/available again at 6:00 AM/);
  await app.inspectScreen('home-start-blocked');
});

test('the battery, the electrode and a device that is not ready', async ({ app }) => {
  await app.openWithHistory(0, '2027-01-07T15:10:00-06:00');
  await app.runDevControl('Battery 8%');
  await app.expectText('Battery low');
  await app.inspectScreen('home-low-battery');
  await app.pressButton('Battery 8%');
  await app.inspectScreen('home-battery-sheet');
  await app.pressButton('Close');
  await app.runDevControl('Battery 80%');

  for (const [control, text, name] of [
    ['Electrode off', 'No contact', 'home-no-contact'],
    ['Device off', 'Switch it on with its own button', 'home-device-off'],
    ['Out of range', 'Your device is out of range', 'home-out-of-range'],
    ['Deny Bluetooth permission', 'Allow Bluetooth', 'home-bluetooth-denied'],
  ]) {
    await app.runDevControl(control);
    await app.expectText(text);
    await app.inspectScreen(name);
  }

  await app.runDevControl('Electrode worn');
  await app.pressButton(/^Electrode,/);
  await app.inspectScreen('home-electrode-sheet');
  await app.pressButton('Replaced electrode');
  await app.expectText('Counter reset');
  await app.inspectScreen('home-electrode-replaced');
});
