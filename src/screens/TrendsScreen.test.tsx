import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../test/fakes/FakePhone';
import {
  buildSeverityEntry,
  buildSleepNight,
  buildTherapySession,
} from '../../test/support/builders';
import { installFakeTime, setTime } from '../../test/support/fakeTime';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderPairedApp,
  runAndFlush,
} from '../../test/support/renderApp';
import { seedRecords } from '../../test/support/seedPhone';
import { expectVisibleRange, tapChart } from '../../test/support/trendChart';

const TOTALS_BY_DATE = { '2026-03-10': 9, '2027-01-03': 8, '2027-01-05': 6 };

installFakeTime();

async function openTrends() {
  const phone = new FakePhone();
  const entries = Object.entries(TOTALS_BY_DATE).map(([date, total]) =>
    buildSeverityEntry({ date, total, pain: 2 }),
  );
  await seedRecords(phone, 'severityEntries', entries);
  await seedRecords(phone, 'sleepNights', [buildSleepNight({ nightOf: '2027-01-04' })]);
  await seedRecords(phone, 'therapySessions', [
    buildTherapySession({ startedAt: Date.parse('2027-01-05T07:00-05:00') }),
  ]);
  await renderPairedApp({}, phone);
  await openTab('Trends');
  return phone;
}

async function chooseOptions(...names: string[]) {
  for (const name of names) await pressControl('radio', name);
}

test.each([
  ['Therapy', 'No treatment recorded yet', 'Go to Home', 'Home'],
  ['Severity', 'No check-ins yet', 'Check in now', 'Check-in'],
  ['Sleep', 'No sleep recorded yet', 'Go to Home', 'Home'],
  ['Weather', 'No weather recorded yet', 'Go to Weather', 'Weather'],
])('%s without data says "%s" and leads to its source', async (group, title, action, tab) => {
  await renderPairedApp();
  await openTab('Trends');
  await chooseOptions(group);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

  await pressButton(action);

  expect(screen.getByRole('tab', { name: tab })).toBeSelected();
});

test('a week of therapy counts untreated days and shows its total', async () => {
  await openTrends();

  await chooseOptions('1 week');

  expect(screen.getByText('Jan 3 – 7 · 3 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average: 20 min')).toBeOnTheScreen();
  expect(screen.getByText('1 h in total')).toBeOnTheScreen();
});

test('a week of severity averages only its check-ins', async () => {
  await openTrends();

  await chooseOptions('Severity', '1 week');

  expect(screen.getByText('Jan 3 – 7 · 2 check-ins')).toBeOnTheScreen();
  expect(screen.getByText('7')).toBeOnTheScreen();
  expect(screen.getByText('of 10 on average')).toBeOnTheScreen();
});

test('the tiles summarize only the visible points', async () => {
  await openTrends();

  await chooseOptions('Severity');

  expect(screen.getByLabelText('Lowest: 6 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average: 7 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Highest: 8 of 10')).toBeOnTheScreen();
});

test("the chart's title offers the other metrics of its group", async () => {
  await openTrends();
  await chooseOptions('Severity');

  await pressButton('Overall severity. Change what is shown');
  await chooseOptions('Pain');

  expect(screen.getByLabelText('Average: 2 of 10')).toBeOnTheScreen();
  expect(screen.getByText('0 is no problem and 10 is the worst.')).toBeOnTheScreen();
});

test('a quarter zooms down to one day, which opens Day detail', async () => {
  await openTrends();
  await chooseOptions('Severity', '3 months');
  await tapChart('trend-plot', 0.5);

  await pressButton('Show these months');
  expect(screen.getByText('March 2026 · 1 check-in')).toBeOnTheScreen();
  await pressButton('Show these weeks');
  expect(screen.getByText('Mar 8 – 14, 2026 · 1 check-in')).toBeOnTheScreen();
  await pressButton('Show these days');
  await pressButton('Open this day');

  expect(screen.getByRole('heading', { name: 'Tue, Mar 10' })).toBeOnTheScreen();
});

test('a day of a sleep metric opens that night', async () => {
  await openTrends();
  await chooseOptions('Sleep');

  await pressButton('Open this night');

  expect(screen.getByText(/^Night of Mon, Jan 4/)).toBeOnTheScreen();
});

test('changing the metric or the interval keeps the date in view', async () => {
  await openTrends();
  await tapChart('trend-overview', 0.5);
  expectVisibleRange('Jan 1 – 14, 2026');

  await chooseOptions('Severity');
  expectVisibleRange('Jan 1 – 14, 2026');
  await chooseOptions('1 week');
  expectVisibleRange('Nov 23, 2025 – Feb 14, 2026');
});

test('at midnight the chart gains the new day, which is a gap until the next download', async () => {
  setTime('2027-01-07T23:59:30-05:00');
  const phone = await openTrends();

  await advanceTime(30_000);
  expectVisibleRange('Dec 26 – Jan 8');
  expect(screen.getByLabelText('Average: 20 min')).toBeOnTheScreen();

  await runAndFlush(() => phone.lifecycle.enterForeground());
  expect(screen.getByLabelText('Average: 15 min')).toBeOnTheScreen();
});

test('a metric that cannot be read can be tried again', async () => {
  const phone = await openTrends();
  jest.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('Read failed'));
  await chooseOptions('Sleep');

  await pressButton('Try again');

  expect(screen.getByLabelText('Average: 6 h 48 min')).toBeOnTheScreen();
});

test('the header opens the report', async () => {
  await openTrends();

  await pressButton('Report for your physician');

  expect(screen.getByRole('heading', { name: 'Physician report' })).toBeOnTheScreen();
});

describe('with severity compared with therapy time', () => {
  beforeEach(async () => {
    await openTrends();
    await chooseOptions('Severity');
    await pressButton('Compare with');
    await chooseOptions('Therapy time');
  });

  test('the legend gives the second value of the selected point', () => {
    expect(screen.getByLabelText('Therapy time: 1 h')).toBeOnTheScreen();
  });

  test('choosing the second metric as the first swaps them', async () => {
    await chooseOptions('Therapy');

    expect(screen.getByText('Overall severity, right scale')).toBeOnTheScreen();
  });

  test('the comparison can be removed', async () => {
    await pressButton('Stop comparing');

    expect(screen.queryByText(/right scale/)).toBeNull();
  });

  test('the list gives both values', async () => {
    await pressButton('List view');

    expect(
      screen.getByRole('button', { name: 'Tue, Jan 5, 6 of 10, Therapy time: 1 h' }),
    ).toBeOnTheScreen();
  });
});

test('a week in the list opens its days, gaps included, under their month', async () => {
  await openTrends();
  await chooseOptions('Severity', '1 week');
  await pressButton('List view');

  await pressButton('Jan 3 – 7, 7 of 10 on average, 2 check-ins');

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mon, Jan 4, Nothing recorded' })).toBeOnTheScreen();
});

test('the chart returns with the choices made in the list', async () => {
  await openTrends();
  await pressButton('List view');
  await chooseOptions('Sleep', '1 month');

  await pressButton('Back to the chart');

  expect(screen.getByText('Jan 1 – 7 · 1 night')).toBeOnTheScreen();
});
