import Papa from 'papaparse';

import { FakePhone } from '../../../test/fakes/FakePhone';
import {
  buildSeverityEntry,
  buildSleepNight,
  buildTherapySession,
  buildWeatherSnapshot,
  TEST_UID,
} from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { seedRecords } from '../../../test/support/seedPhone';
import { UserServices } from '../UserServices';

installFakeTime();

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

async function exportCsv() {
  await new UserServices(phone, TEST_UID).dataExport.shareExport();
  return phone.documentSharer.sharedDocuments[0]?.content ?? '';
}

async function exportRows() {
  return Papa.parse<Record<string, string>>(await exportCsv(), { header: true }).data;
}

test('a day has a column per metric, its tags and its note', async () => {
  await seedRecords(phone, 'therapySessions', [buildTherapySession()]);
  await seedRecords(phone, 'sleepNights', [buildSleepNight({ nightOf: '2027-01-07' })]);
  await seedRecords(phone, 'weatherSnapshots', [buildWeatherSnapshot()]);
  await seedRecords(phone, 'severityEntries', [
    buildSeverityEntry({ pain: 6, triggerTags: ['Stress', 'Cold'], note: 'Stiff' }),
  ]);

  expect(await exportRows()).toEqual([
    {
      Date: '2027-01-07',
      'Therapy time (min)': '60',
      'Overall severity (0-10)': '5',
      'Pain (0-10)': '6',
      'Fatigue (0-10)': '5',
      'Sleep quality (0-10)': '5',
      'Activity (0-10)': '5',
      'Mood (0-10)': '5',
      'Total sleep time (min)': '408',
      'Sleep efficiency (%)': '86',
      'Time to fall asleep (min)': '24',
      'Awake at night (min)': '42',
      'Awakenings (count)': '3',
      'Leg movements (count)': '37',
      'Position changes (count)': '18',
      'Time out of bed (min)': '9',
      'Temperature (°C)': '-2',
      'Humidity (%)': '84',
      'Pressure (hPa)': '1016',
      '24-hour change (hPa)': '0',
      Tags: 'Stress, Cold',
      Note: 'Stiff',
    },
  ]);
});

test('every stored day has one row, oldest first, also beyond 730 days', async () => {
  await seedRecords(phone, 'severityEntries', [
    buildSeverityEntry(),
    buildSeverityEntry({ date: '2020-03-01' }),
  ]);
  await seedRecords(phone, 'sleepNights', [buildSleepNight({ nightOf: '2023-05-05' })]);
  await seedRecords(phone, 'weatherSnapshots', [buildWeatherSnapshot()]);

  expect((await exportRows()).map((row) => row.Date)).toEqual([
    '2020-03-01',
    '2023-05-05',
    '2027-01-07',
  ]);
});

test('a missing value is an empty cell, and 0 is not missing', async () => {
  await seedRecords(phone, 'severityEntries', [buildSeverityEntry({ total: 0 })]);

  expect((await exportCsv()).split('\r\n')[1]).toBe('2027-01-07,,0,0,0,0,0,0,,,,,,,,,,,,,,');
});

test('a note with a comma, a quote and a line break stays one cell', async () => {
  const note = 'Sore, then "fine"\nby evening';
  await seedRecords(phone, 'severityEntries', [buildSeverityEntry({ note })]);

  expect(await exportRows()).toMatchObject([{ Note: note }]);
});

test.each(['=1+1', '+2 today', '-8', '@home', '=SUM(A1)\nsecond line'])(
  'a note or tag %j stays text',
  async (text) => {
    await seedRecords(phone, 'severityEntries', [
      buildSeverityEntry({ note: text, triggerTags: [text] }),
    ]);

    expect(await exportRows()).toMatchObject([{ Note: `'${text}`, Tags: `'${text}` }]);
  },
);

test('a pressure change of −8 hPa stays a number', async () => {
  await seedRecords(phone, 'weatherSnapshots', [buildWeatherSnapshot({ pressureChange24h: -8 })]);

  expect(await exportCsv()).toMatch(/,1016,-8,,$/);
});

test('the file starts with a byte order mark', async () => {
  await seedRecords(phone, 'severityEntries', [buildSeverityEntry()]);

  expect(await exportCsv()).toMatch(/^\uFEFFDate,/);
});
