import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildSleepNight, buildTherapySession } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { openTab, renderPairedApp } from '../../../test/support/renderApp';
import { seedRecords } from '../../../test/support/seedPhone';

installFakeTime();

type MinutesByDate = Record<string, number>;

async function openTrends(history: { therapy?: MinutesByDate; sleep?: MinutesByDate }) {
  const phone = new FakePhone();
  const sessions = Object.entries(history.therapy ?? {}).map(([date, actualMinutes]) =>
    buildTherapySession({ startedAt: Date.parse(`${date}T07:00-05:00`), actualMinutes }),
  );
  const nights = Object.entries(history.sleep ?? {}).map(([nightOf, totalSleepMin]) =>
    buildSleepNight({ nightOf, totalSleepMin }),
  );
  await seedRecords(phone, 'therapySessions', sessions);
  await seedRecords(phone, 'sleepNights', nights);
  await renderPairedApp({}, phone);
  await openTab('Trends');
}

function expectChart(name: string) {
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
}

test('the therapy card counts a day without sessions as 0 minutes', async () => {
  await openTrends({ therapy: { '2026-11-08': 60, '2026-12-20': 60, '2027-01-06': 30 } });

  expect(screen.getByText('1 min more than the 30 days before')).toBeOnTheScreen();
  expectChart('Nov 8 – Dec 7: 2 min on average over 30 days');
  expectChart('Dec 8 – Jan 6: 3 min on average over 30 days');
});

test('the sleep card averages only the recorded nights', async () => {
  await openTrends({ sleep: { '2026-11-20': 420, '2026-12-20': 380, '2027-01-06': 400 } });

  expect(screen.getByText('30 min less than the 30 days before')).toBeOnTheScreen();
  expectChart('Nov 8 – Dec 7: 7 h on average over 1 night');
  expectChart('Dec 8 – Jan 6: 6 h 30 min on average over 2 nights');
});

test('a first month claims no change', async () => {
  await openTrends({ sleep: { '2027-01-06': 400 } });

  expect(screen.getByText('No earlier month to compare with')).toBeOnTheScreen();
  expectChart('Nov 8 – Dec 7: nothing recorded');
});

test('a month without records is not shown as a decrease', async () => {
  await openTrends({ sleep: { '2026-11-20': 400 } });

  expect(screen.getByText('Nothing recorded in the last 30 days')).toBeOnTheScreen();
  expect(screen.queryByText(/less than/)).toBeNull();
});

test('without history, both cards say how to get one', async () => {
  await openTrends({});

  expect(screen.getByText(/follow your daily average here/)).toBeOnTheScreen();
  expect(screen.getByText(/follow your nightly average here/)).toBeOnTheScreen();
});
