import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { MS_PER_DAY } from '../../src/domain/timeUnits';
import { FakePhone } from '../fakes/FakePhone';
import { buildTherapySession } from '../support/builders';
import { installFakeTime } from '../support/fakeTime';
import { openTab, pressControl, renderPairedApp } from '../support/renderApp';
import { readStoredRecords, seedRecords } from '../support/seedPhone';
import { expectVisibleRange, tapChart } from '../support/trendChart';

installFakeTime();

test('with 800 days of sessions, the 3-month chart covers only the last 730', async () => {
  const phone = new FakePhone();
  // The 70 oldest sessions are shorter, so a mean that included one would be under 1 hour.
  const sessions = range(800).map((ageInDays) =>
    buildTherapySession({
      startedAt: Date.parse('2027-01-07T07:00:00-05:00') - ageInDays * MS_PER_DAY,
      actualMinutes: ageInDays < 730 ? 60 : 5,
    }),
  );
  await seedRecords(phone, 'therapySessions', sessions);
  await renderPairedApp({}, phone);

  await openTab('Trends');
  await pressControl('radio', '3 months');
  await tapChart('trend-plot', 0);

  expectVisibleRange('Jan 8, 2025 – Jan 7, 2027');
  expect(screen.getByText('Jan 8 – Mar 31, 2025 · 83 days')).toBeOnTheScreen();
  expect(screen.getByText('83 h in total')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lowest: 1 h')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Earlier dates' })).toBeDisabled();
  expect(await readStoredRecords(phone, 'therapySessions')).toHaveLength(800);
});
