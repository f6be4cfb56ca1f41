import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../test/fakes/FakePhone';
import { buildSleepNight, buildTherapySession } from '../../test/support/builders';
import { expectTexts } from '../../test/support/expectTexts';
import { installFakeTime } from '../../test/support/fakeTime';
import { pressButton, pressControl, renderPairedApp } from '../../test/support/renderApp';
import { seedRecords } from '../../test/support/seedPhone';
import type { SleepNight } from '../schemas/sleepNight';
import type { TherapySession } from '../schemas/therapySession';

installFakeTime();

const PREVIOUS_NIGHTS = ['2027-01-03', '2027-01-04', '2027-01-05'].map((nightOf) =>
  buildSleepNight({
    nightOf,
    totalSleepMin: 386,
    efficiencyPct: 83,
    latencyMin: 31,
    wasoMin: 48,
    awakenings: 4,
    legMovements: 41,
    positionChanges: 17,
    outOfBedMin: 12,
  }),
);

async function openLastNight(nights: SleepNight[], sessions: TherapySession[] = []) {
  const phone = new FakePhone();
  await seedRecords(phone, 'sleepNights', nights);
  await seedRecords(phone, 'therapySessions', sessions);
  await renderPairedApp({}, phone);
  await pressButton(/^Last night/);
}

test('a night shows its eight dimensions', async () => {
  await openLastNight([buildSleepNight()]);

  expectTexts('Night of Wed, Jan 6');
  expectTexts('6 h 48 min', '86%', '24 min', '42 min', '3', '37', '18', '9 min');
});

test('each dimension has its usual value', async () => {
  await openLastNight([...PREVIOUS_NIGHTS, buildSleepNight()]);

  const usualValues = ['6 h 26 min, 83%', '31 min', '48 min', '4', '41', '17', '12 min'];
  expectTexts('22 min more than usual', ...usualValues.map((value) => `Usually ${value}`));
});

test('the dimensions are explained', async () => {
  await openLastNight([buildSleepNight()]);

  expectTexts('From lying down to falling asleep.', 'How many times you turned over.');
});

test('a first night says when usual values will appear', async () => {
  await openLastNight([buildSleepNight()]);

  expect(screen.queryByText(/^Usually/)).toBeNull();
  expectTexts(/usual values appear once 3 of the 30 nights/);
});

test('of two records for a night, the longer is shown', async () => {
  await openLastNight([buildSleepNight({ totalSleepMin: 95 }), buildSleepNight()]);

  expectTexts('6 h 48 min');
});

test('the previous and next buttons step through the nights', async () => {
  await openLastNight([...PREVIOUS_NIGHTS, buildSleepNight()]);

  await pressButton('Previous night, Jan 5');
  expectTexts('Night of Tue, Jan 5', '6 h 26 min');

  await pressButton('Next night, Jan 6');
  expectTexts('Night of Wed, Jan 6', '6 h 48 min');
});

test('tonight cannot be opened', async () => {
  await openLastNight([buildSleepNight()]);

  expect(screen.getByRole('button', { name: 'Next night, Jan 7' })).toBeDisabled();
});

test('the calendar opens a night of another year', async () => {
  await openLastNight([buildSleepNight({ nightOf: '2026-12-15', totalSleepMin: 301 })]);

  await pressButton('Choose a night');
  await pressButton('Previous month');
  await pressControl('radio', 'Tuesday, December 15, 2026');

  expectTexts('Night of Tue, Dec 15, 2026', '5 h 1 min');
});

test('the therapy of the night opens its day', async () => {
  const sessions = ['2027-01-06T22:30-05:00', '2027-01-07T00:30-05:00'].map((time) =>
    buildTherapySession({ startedAt: Date.parse(time) }),
  );
  await openLastNight([buildSleepNight()], sessions);

  await pressButton('Therapy that night, 2 sessions · 2 h');

  expect(screen.getByRole('heading', { name: 'Wed, Jan 6' })).toBeOnTheScreen();
});

test('a night without a record says how to record one', async () => {
  await openLastNight([]);

  expectTexts('No sleep recorded', /Wear your device to bed/, 'No sessions overnight');
});
