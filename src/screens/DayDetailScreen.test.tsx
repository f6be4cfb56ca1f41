import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../test/fakes/FakePhone';
import {
  buildSeverityEntry,
  buildSleepNight,
  buildTherapySession,
  buildWeatherSnapshot,
} from '../../test/support/builders';
import { setScore } from '../../test/support/checkInForm';
import { expectTexts } from '../../test/support/expectTexts';
import { installFakeTime, setTime } from '../../test/support/fakeTime';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderPairedApp,
} from '../../test/support/renderApp';
import { seedRecords } from '../../test/support/seedPhone';
import type { HistoryTableName, RecordByTable } from '../schemas/tables';
import type { TherapySession } from '../schemas/therapySession';

installFakeTime();

const TODAY_CARD_NAME = /^Today/;

async function openToday<T extends HistoryTableName>(table?: T, records: RecordByTable[T][] = []) {
  const phone = new FakePhone();
  if (table) await seedRecords(phone, table, records);
  await renderPairedApp({}, phone);
  await pressButton(TODAY_CARD_NAME);
}

function buildSessionAt(isoTime: string, overrides: Partial<TherapySession> = {}) {
  return buildTherapySession({ startedAt: Date.parse(isoTime), ...overrides });
}

describe('therapy', () => {
  test('each session has its times, minutes and level', async () => {
    await openToday('therapySessions', [
      buildSessionAt('2027-01-07T05:00-05:00'),
      buildSessionAt('2027-01-07T07:10-05:00', { actualMinutes: 25, meanLevel: 56 }),
    ]);

    expectTexts('5:00 AM – 6:00 AM', '60 min · Level 52', '7:10 AM – 7:35 AM', '25 min · Level 56');
    expect(
      screen.getByRole('img', { name: 'Therapy across the day: 2 sessions, 1 h 25 min' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['completed', 'Completed'],
    ['user_stop', 'You stopped it'],
    ['low_battery', 'Battery ran low'],
    ['electrode_off', 'Electrode lost contact'],
    ['disconnected', 'Connection lost, end not confirmed'],
  ] as const)('end reason %s reads "%s"', async (endReason, expectedText) => {
    await openToday('therapySessions', [buildTherapySession({ endReason })]);

    expectTexts(expectedText);
  });

  test('a session across midnight is split between its two days', async () => {
    await openToday('therapySessions', [buildSessionAt('2027-01-06T23:40-05:00')]);
    expectTexts('11:40 PM – 12:40 AM', '40 min', 'Began the day before; 40 min on this day');

    await pressButton('Previous day, Jan 6');
    expectTexts('11:40 PM – 12:40 AM', '20 min', 'Ran past midnight; 20 min on this day');
  });

  test('a session keeps the time of the zone in which it ran', async () => {
    await openToday('therapySessions', [
      buildSessionAt('2027-01-07T08:00+01:00', { utcOffsetMinutes: 60 }),
    ]);

    expectTexts('8:00 AM – 9:00 AM', 'Times are local to where you were that day.');
  });

  test('a running session counts its minutes', async () => {
    await renderPairedApp();
    await pressButton(/^Start/);
    await pressButton(TODAY_CARD_NAME);

    await advanceTime(3 * 60_000);

    expectTexts('Since 9:00 AM', '3 min · Level 52', 'Running now');
  });
});

describe('check-in', () => {
  test('the entry shows its scores, tags and note', async () => {
    await openToday('severityEntries', [
      buildSeverityEntry({ pain: 8, mood: 2, triggerTags: ['Stress'], note: 'A long day.' }),
    ]);

    expectTexts('8 of 10', '2 of 10', 'Stress', 'A long day.');
  });

  test('an edit is shown after going back', async () => {
    await openToday('severityEntries', [buildSeverityEntry({ date: '2027-01-06', pain: 7 })]);
    await pressButton('Previous day, Jan 6');

    await pressButton('Edit check-in');
    await setScore('Pain', 8);
    await pressButton('Save check-in');
    await pressButton('Done');

    expectTexts('Wed, Jan 6', '8 of 10');
  });

  test('a day without an entry offers to add one for that day', async () => {
    await openToday();
    await pressButton('Previous day, Jan 6');

    await pressButton(/^Add a check-in/);

    expectTexts(/Wednesday, January 6/, 'Save check-in');
  });
});

describe('weather', () => {
  test('each reading is the mean of the snapshots that have it', async () => {
    await openToday('weatherSnapshots', [
      buildWeatherSnapshot({ tempC: -4, humidityPct: null, pressureHpa: 1012 }),
      buildWeatherSnapshot({ tempC: 0, humidityPct: null, pressureHpa: null }),
    ]);

    expectTexts('28 °F (−2 °C)', 'No reading', '1012 hPa');
  });

  test('a pressure drop is named even if the mean hides it', async () => {
    await openToday('weatherSnapshots', [
      buildWeatherSnapshot({ pressureChange24h: -6.1 }),
      buildWeatherSnapshot({ pressureChange24h: 0 }),
    ]);

    expectTexts('Pressure fell 6.1 hPa in 24 hours.');
  });
});

describe('navigation', () => {
  test('the night opens its details', async () => {
    await openToday('sleepNights', [buildSleepNight()]);
    await pressButton('Previous day, Jan 6');

    await pressButton('Sleep that night, 6 h 48 min · 86% efficiency');

    expectTexts('Night of Wed, Jan 6');
  });

  test('tomorrow opens only once the date has changed', async () => {
    setTime('2027-01-07T23:59-05:00');
    await openToday();
    expect(screen.getByRole('button', { name: 'Next day, Jan 8' })).toBeDisabled();

    await advanceTime(60_000);
    await pressButton('Next day, Jan 8');

    expectTexts('Fri, Jan 8', 'Today');
  });

  test('day 730 is the first that opens', async () => {
    await openToday();

    await pressButton('Choose a day');
    for (let count = 0; count < 24; count += 1) await pressButton('Previous month');
    await pressControl('radio', 'Wednesday, January 8, 2025');

    expectTexts('Wed, Jan 8', '2025 · 729 days ago');
    expect(screen.getByRole('button', { name: 'Previous day, Jan 7' })).toBeDisabled();
  });
});

test('a day without records has an empty state in each card', async () => {
  await openToday();

  await pressButton('Previous day, Jan 6');

  expectTexts(/^No treatment recorded/, /^No check-in/, /^No sleep recorded/, /^No weather saved/);
});
