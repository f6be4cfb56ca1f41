import { test } from './support/fixtures';

test('a patient reviews last night, its day and the last 30 days', async ({ app }) => {
  await app.openWithHistory(120);
  await app.expectText(/(than|as) usual/);
  await app.page.getByText(/(than|as) usual/).scrollIntoViewIfNeeded();
  await app.inspectScreen('details-last-night');

  await app.pressButton(/^Last night/i);
  await app.expectText('Night of Wed, Jan 6');
  await app.inspectScreen('details-sleep');

  await app.pressButton('Previous night, Jan 5');
  await app.expectText('Night of Tue, Jan 5');
  await app.pressButton(/^Therapy that night/);
  await app.pressButton('Choose a day');
  await app.pressButton('Previous month');
  await app.inspectScreen('details-calendar');

  await app.getControl('radio', 'Friday, December 4, 2026').click();
  await app.expectText('Edit check-in');
  await app.inspectScreen('details-day');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('Trends');
  await app.getControl('img', /^Dec 8 – Jan 6: .* nights$/).scrollIntoViewIfNeeded();
  await app.inspectScreen('details-trend-cards');
});

test('a new patient sees what each empty card will hold', async ({ app }) => {
  await app.openWithHistory(0);

  await app.pressButton(/^Today/i);
  await app.expectText('No treatment recorded yet today');
  await app.inspectScreen('details-day-empty');

  await app.pressButton('Back');
  await app.pressButton(/^Last night/);
  await app.expectText('Wear your device to bed');
  await app.inspectScreen('details-sleep-empty');
});
