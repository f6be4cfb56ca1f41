import { expect } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function openTrends(app: AppDriver, dayCount: number) {
  await app.openWithHistory(dayCount);
  await app.openTab('Trends');
  await expect(app.page.getByText('Restoring your history')).toHaveCount(0);
}

function chooseOption(app: AppDriver, name: string) {
  return app.getControl('radio', name).click();
}

/** `xFraction` runs from 0 at the plot's left edge to 1 at its right edge. */
async function moveToPlot(app: AppDriver, xFraction: number) {
  const plot = app.page.getByTestId('trend-plot');
  const width = await plot.evaluate((element) => element.clientWidth);
  await plot.hover({ position: { x: width * xFraction, y: 80 } });
}

async function tapPlot(app: AppDriver, xFraction: number) {
  await moveToPlot(app, xFraction);
  await app.page.mouse.down();
  await app.page.mouse.up();
}

test('a patient goes from two years at a glance to one day', async ({ app, page }) => {
  await openTrends(app, 800);
  await app.inspectScreen('trends-therapy-days');

  await chooseOption(app, 'Severity');
  await chooseOption(app, '1 week');
  await tapPlot(app, 8.5 / 12);
  await app.expectText(/^Dec 13 – 19 · \d check-ins/);
  await app.inspectScreen('trends-severity-weeks');

  await moveToPlot(app, 0.1);
  await page.mouse.down();
  for (const xFraction of [0.3, 0.6, 0.9]) await moveToPlot(app, xFraction);
  await page.mouse.up();
  await app.pressButton('Back to today');
  await app.expectText('Oct 18 – Jan 7');

  await chooseOption(app, '3 months');
  await app.expectText('Jan 8, 2025 – Jan 7, 2027');
  await tapPlot(app, 4.5 / 9);
  await app.expectText(/^Jan – Mar 2026/);
  await app.inspectScreen('trends-severity-quarters');

  await app.pressButton('Show these months');
  await app.pressButton('Show these weeks');
  await app.pressButton('Show these days');
  await app.expectText('Feb 4 – 17, 2026');
  await app.pressButton('List view');
  await app.pressButton(/^Wed, Feb 11, 2026/);
  await expect(app.getControl('heading', 'Wed, Feb 11')).toBeVisible();

  await app.pressButton('Back');
  await app.inspectScreen('trends-list-days');
});

test('a patient compares metrics and reads them as a list', async ({ app }) => {
  await openTrends(app, 200);
  await chooseOption(app, '1 week');
  await app.pressButton('Earlier dates');
  await app.pressButton('Compare with');
  await app.inspectScreen('trends-comparison-sheet');
  await chooseOption(app, 'Overall severity');
  await app.expectText('Overall severity, right scale');
  await app.getControl('radio', 'Therapy').scrollIntoViewIfNeeded();
  await app.inspectScreen('trends-comparison');

  await app.pressButton('Back to today');
  await app.pressButton('List view');
  await app.inspectScreen('trends-list-weeks');
  await app.pressButton('Back to the chart');
  await app.pressButton('Stop comparing');

  await chooseOption(app, 'Weather');
  await app.pressButton(/Change what is shown/);
  await app.inspectScreen('trends-metric-sheet');
  await chooseOption(app, 'Temperature');
  await chooseOption(app, '1 month');
  await app.inspectScreen('trends-temperature-months');

  await app.pressButton(/Change what is shown/);
  await chooseOption(app, '24-hour change');
  await chooseOption(app, '1 day');
  await app.inspectScreen('trends-pressure-change');

  await chooseOption(app, 'Severity');
  await app.pressButton(/Change what is shown/);
  await chooseOption(app, 'Mood');
  await app.inspectScreen('trends-mood-days');
});

test('a new patient is told how to fill the chart', async ({ app }) => {
  await openTrends(app, 0);
  await app.expectText('No treatment recorded yet');
  await app.inspectScreen('trends-empty');
});
