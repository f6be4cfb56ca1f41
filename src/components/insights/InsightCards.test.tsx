import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildSeverityEntry, buildTherapySession } from '../../../test/support/builders';
import { setAllScores } from '../../../test/support/checkInForm';
import { installFakeTime } from '../../../test/support/fakeTime';
import { openTab, pressButton, renderPairedApp } from '../../../test/support/renderApp';
import { seedRecords } from '../../../test/support/seedPhone';
import { addDays } from '../../domain/localDate';

installFakeTime();

const MILD_DAY = { total: 4, actualMinutes: 60, triggerTags: [] };
const HARD_DAY = { total: 7, actualMinutes: 30, triggerTags: ['Stress'] };

/** Mild and hard days alternate backwards from `lastDate`. */
async function renderInsights(dayCount: number, lastDate = '2027-01-06') {
  const phone = new FakePhone();
  for (let index = 0; index < dayCount; index += 1) {
    const date = addDays(lastDate, -index);
    const { actualMinutes, ...entry } = index % 2 === 0 ? MILD_DAY : HARD_DAY;
    const startedAt = Date.parse(`${date}T10:00:00-05:00`);
    await seedRecords(phone, 'severityEntries', [buildSeverityEntry({ ...entry, date })]);
    await seedRecords(phone, 'therapySessions', [
      buildTherapySession({ startedAt, actualMinutes }),
    ]);
  }
  await renderPairedApp({}, phone);
  await openTab('Trends');
}

test('with 4 entries each card asks for 3 more', async () => {
  await renderInsights(4);

  expect(screen.getAllByText('More data needed')).toHaveLength(3);
  expect(screen.getAllByText(/^3 more check-ins/)).toHaveLength(3);
});

test('entries before the 730-day range are not counted', async () => {
  await renderInsights(10, '2025-01-13');

  expect(screen.getAllByText(/^1 more check-in /)).toHaveLength(3);
});

test('the seventh check-in shows both groups without claiming a difference', async () => {
  await renderInsights(6);

  await openTab('Check-in');
  await setAllScores(1);
  await pressButton('Save check-in');
  await openTab('Trends');

  expect(screen.getAllByText('No clear difference yet')).toHaveLength(2);
  expect(screen.getByText('More · 3 days')).toBeOnTheScreen();
  expect(screen.getByText('Less · 4 days')).toBeOnTheScreen();
});

test('a clear difference is described as a pattern, not a cause', async () => {
  await renderInsights(10);

  expect(screen.getByText('Lower on days with more therapy')).toBeOnTheScreen();
  expect(screen.getByText(/^A pattern, not a cause/)).toBeOnTheScreen();
});

test('a tag of hard days is shown beside its share of other days', async () => {
  await renderInsights(10);

  expect(screen.getByText('Stress')).toBeOnTheScreen();
  expect(screen.getByText('Hard · 5 of 5')).toBeOnTheScreen();
  expect(screen.getByText('Other · 0 of 5')).toBeOnTheScreen();
});

test('a card explains how it is worked out', async () => {
  await renderInsights(10);

  await pressButton('How this is worked out: Pressure and severity');

  expect(screen.getByText(/fell by more than 6 hPa in 24 hours/)).toBeOnTheScreen();
});
