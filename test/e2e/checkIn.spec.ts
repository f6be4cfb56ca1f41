import { expect } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

const SCORES = { Pain: 6, Fatigue: 7, 'Sleep quality': 4, Activity: 5, Mood: 3 };
const THUMB_SIZE = 30;

async function tapScore(app: AppDriver, label: string, score: number) {
  const slider = app.getControl('slider', label);
  const width = await slider.evaluate((element) => element.clientWidth);
  await slider.click({
    position: { x: THUMB_SIZE / 2 + ((width - THUMB_SIZE) * score) / 10, y: 24 },
  });
  await expect(slider).toHaveAttribute('aria-valuetext', String(score));
}

function scrollToHeading(app: AppDriver, name: string) {
  return app.getControl('heading', name).evaluate((element) => {
    element.style.scrollMarginTop = '72px';
    element.scrollIntoView();
  });
}

test('a check-in is filled in, saved, reopened and deleted', async ({ app }) => {
  await app.openWithHistory(0);
  await app.openTab('Check-in');
  await app.inspectScreen('check-in-empty');

  for (const [label, score] of Object.entries(SCORES)) await tapScore(app, label, score);
  await scrollToHeading(app, 'Pain');
  await app.inspectScreen('check-in-scores');

  await app.getControl('checkbox', 'Poor sleep').click();
  await app.getControl('textbox', 'Add your own').fill(' stress ');
  await app.pressButton('Add trigger');
  await app.getControl('textbox', 'Note').pressSequentially('Stiff until noon.');
  await scrollToHeading(app, 'Possible triggers');
  await app.inspectScreen('check-in-triggers');

  await app.pressButton('Save check-in');
  await app.expectText('Check-in saved');
  await app.inspectScreen('check-in-saved');

  await app.pressButton('Done');
  await app.inspectScreen('check-in-home-card');
  await app.pressButton('Checked in today, Severity 5 of 10');
  await expect(app.getControl('textbox', 'Note')).toHaveValue('Stiff until noon.');
  await app.inspectScreen('check-in-reopened');

  await app.pressButton('Delete check-in');
  await expect(app.getControl('textbox', 'Note')).toHaveValue('');
  await app.pressButton('Undo');
  await expect(app.getControl('textbox', 'Note')).toHaveValue('Stiff until noon.');
});

test('an invalid draft survives a reload and scrolls to its first error', async ({ app }) => {
  await app.openWithHistory(0, '2027-01-07T00:20:00-06:00');
  await app.openTab('Check-in');
  await app.getControl('radio', 'Yesterday').click();
  await tapScore(app, 'Pain', 8);
  await app.getControl('textbox', 'Note').fill('A long day. '.repeat(42));

  await app.page.reload();
  await app.openTab('Check-in');
  await app.inspectScreen('check-in-after-midnight');

  await app.pressButton('Finish Jan 6');
  await app.pressButton('Edit list');
  await app.pressButton('Save check-in');
  await expect(app.getControl('slider', 'Fatigue')).toBeInViewport();
  await app.inspectScreen('check-in-errors');
});

test('insights ask for more check-ins in a new account', async ({ app }) => {
  await app.openWithHistory(5);
  await app.openTab('Trends');
  await scrollToHeading(app, 'Therapy and severity');
  await app.expectText('More data needed');
  await app.inspectScreen('insights-insufficient');
});

test('insights compare groups and explain their method', async ({ app }) => {
  await app.openWithHistory(150);
  await app.openTab('Trends');
  await app.expectText(/More · \d\d days/);
  await app.expectText(/Drop · \d\d days/);
  await scrollToHeading(app, 'Therapy and severity');
  await app.inspectScreen('insights-cards');

  await scrollToHeading(app, 'Triggers on hard days');
  await app.inspectScreen('insights-triggers');

  await app.pressButton('How this is worked out: Therapy and severity');
  await app.expectText('split in two');
  await app.inspectScreen('insights-method');
});

test('the reminder explains a denied permission, and opens the check-in', async ({ app }) => {
  await app.openWithHistory(0);
  await app.runDevControl('Deny notifications');
  await app.openTab('Settings');
  await app.getControl('switch', /Remind me daily/).click();
  await app.expectText('Notifications are off');
  await scrollToHeading(app, 'Check-in reminder');
  await app.inspectScreen('reminder-denied');

  await app.runDevControl('Allow notifications');
  await app.runDevControl('Fire the reminder');
  await app.pressButton('Open');
  await app.expectText('Today, Thursday, January 7');
});
