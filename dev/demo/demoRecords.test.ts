import { extent, mean, pairs, rollup, sort } from 'd3-array';

import { estimateElectrodeLife, sumElectrodeMinutes } from '../../src/domain/electrodeLife';
import { computeInsights } from '../../src/domain/insights';
import { getLocalDate } from '../../src/domain/localDate';
import { getProfileId, getSeverityEntryId } from '../../src/domain/recordIds';
import { sumTherapyMinutesByDate } from '../../src/domain/therapyMinutes';
import { MS_PER_DAY } from '../../src/domain/timeUnits';
import { SCHEMA_BY_TABLE, TABLE_NAMES } from '../../src/schemas/tables';
import type { TherapySession } from '../../src/schemas/therapySession';

import { type DemoOptions, generateDemoRecords } from './demoRecords';

const NOW_MS = Date.parse('2027-01-07T09:41:00-06:00');
const OPTIONS: DemoOptions = {
  uid: 'demo-uid',
  timeZone: 'America/Chicago',
  dayCount: 800,
  anchorMs: NOW_MS,
  nowMs: NOW_MS,
};

const records = generateDemoRecords(OPTIONS);
const { severityEntries, sleepNights, therapySessions, weatherSnapshots } = records;

function getStartDate(session: TherapySession) {
  return getLocalDate(session.startedAt, session.utcOffsetMinutes);
}

function getMeanTemperature(month: string) {
  return mean(
    weatherSnapshots.filter(({ observedAt }) => getLocalDate(observedAt, 0).startsWith(month)),
    ({ tempC }) => tempC,
  );
}

test.each(TABLE_NAMES)('the %s table is valid and has unique ids', (table) => {
  const ids = records[table].map(({ id }) => id);

  expect(SCHEMA_BY_TABLE[table].array().parse(records[table])).toEqual(records[table]);
  expect(new Set(ids).size).toBe(ids.length);
});

test('800 days fit the browser’s local storage', () => {
  expect(JSON.stringify(records).length).toBeLessThan(3_000_000);
});

test.each(['America/Chicago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'no record is later than nowMs in %s',
  (timeZone) => {
    const zoneRecords = Object.values(generateDemoRecords({ ...OPTIONS, timeZone, dayCount: 5 }));

    expect(zoneRecords.flat().filter(({ updatedAt }) => updatedAt > NOW_MS)).toEqual([]);
  },
);

test('the sessions span 800 dates', () => {
  expect(extent(therapySessions, getStartDate)).toEqual(['2024-10-30', '2027-01-07']);
});

test('the last check-in and the last night are yesterday’s', () => {
  expect(severityEntries.at(-1)?.date).toBe('2027-01-06');
  expect(sleepNights.at(-1)?.nightOf).toBe('2027-01-06');
});

test.each(['severityEntries', 'therapySessions', 'sleepNights', 'weatherSnapshots'] as const)(
  'a later nowMs only adds %s',
  (table) => {
    const options = { ...OPTIONS, dayCount: 20 };
    const earlier = generateDemoRecords(options)[table];
    const later = generateDemoRecords({ ...options, nowMs: NOW_MS + 10 * MS_PER_DAY })[table];

    expect(later).toEqual(expect.arrayContaining<unknown>(earlier));
    expect(later.length).toBeGreaterThan(earlier.length);
  },
);

test('a whole day of therapy has 2 to 5 sessions', () => {
  const countsByDate = rollup(therapySessions, (sessions) => sessions.length, getStartDate);
  countsByDate.delete('2027-01-07');

  expect(extent(countsByDate.values())).toEqual([2, 5]);
});

test('sessions never overlap', () => {
  const neighbors = pairs(sort(therapySessions, ({ startedAt }) => startedAt));

  expect(neighbors.filter(([first, next]) => Number(first.endedAt) > next.startedAt)).toEqual([]);
});

test('sessions have every end reason', () => {
  expect(new Set(therapySessions.map(({ endReason }) => endReason))).toEqual(
    new Set(['completed', 'user_stop', 'low_battery', 'electrode_off', 'disconnected']),
  );
});

test('some sessions cross midnight', () => {
  const crossingSessions = therapySessions.filter(
    (session) => sumTherapyMinutesByDate([session]).size === 2,
  );

  expect(crossingSessions.length).toBeGreaterThan(50);
});

test('some days have no check-in and some no night', () => {
  expect(severityEntries.length).toBeLessThan(760);
  expect(sleepNights.length).toBeLessThan(780);
});

test('the holiday has another UTC offset and a gap of a week', () => {
  const holidayDays = weatherSnapshots
    .filter(({ utcOffsetMinutes }) => utcOffsetMinutes === -600)
    .map(({ observedAt }) => getLocalDate(observedAt, -600).slice(5));

  expect([...new Set(holidayDays)].join(' ')).toBe('07-10 07-11 07-12 07-13 07-21 07-22 07-23');
});

test('some flares keep the total at 7 or more for four check-ins', () => {
  const highSeverityFlags = severityEntries.map(({ total }) => Number(total >= 7));

  expect(highSeverityFlags.join('')).toContain('1111');
});

test('severity improves by more than 1 over two years', () => {
  const totals = severityEntries.map(({ total }) => total);

  expect(Number(mean(totals.slice(0, 120))) - Number(mean(totals.slice(-120)))).toBeGreaterThan(1);
});

test('the pressure insight finds a difference', () => {
  const insights = computeInsights({
    entries: severityEntries,
    therapyMinutesByDate: sumTherapyMinutesByDate(therapySessions),
    snapshots: weatherSnapshots,
  });

  expect(insights).toMatchObject({ pressure: { outcome: 'higher' } });
});

test('January is freezing and July is warm', () => {
  expect(getMeanTemperature('2026-01')).toBeLessThan(-5);
  expect(getMeanTemperature('2026-07')).toBeGreaterThan(20);
});

test('pressure is steady in the last day', () => {
  const changes = weatherSnapshots
    .filter(({ observedAt }) => observedAt > NOW_MS - MS_PER_DAY)
    .map(({ pressureChange24h }) => Math.abs(Number(pressureChange24h)));

  expect(changes).toHaveLength(3);
  expect(Math.max(...changes)).toBeLessThan(1);
});

test('the simulated unit replaced an earlier device', () => {
  expect(records.devices).toMatchObject([
    { serial: 'SM-118342', status: 'unpaired' },
    { serial: 'SM-204817', status: 'paired' },
  ]);
  expect([...new Set(therapySessions.map(({ deviceId }) => deviceId))]).toEqual(
    records.devices.map(({ id }) => id),
  );
});

test('the electrode has 9 days left, in agreement with the sessions', () => {
  const device = records.devices[1];
  const life = estimateElectrodeLife({
    installedAt: device.electrodeInstalledAt,
    usedMinutes: device.electrodeUsedMinutes,
    sessionMinutes: 60,
    nowMs: NOW_MS,
  });

  expect(life.remainingDays).toBe(9);
  expect(sumElectrodeMinutes(therapySessions, device)).toBe(device.electrodeUsedMinutes);
});

test('a check-in has the id that the app gives its date', () => {
  expect(severityEntries.at(-1)?.id).toBe(
    getSeverityEntryId(getProfileId('demo-uid'), '2027-01-06'),
  );
});

test('dayCount 0 gives a calibrated device with a new electrode and nothing else', () => {
  expect(generateDemoRecords({ ...OPTIONS, dayCount: 0 })).toMatchObject({
    profiles: [{ zipCode: null }],
    devices: [{ status: 'paired', electrodeInstalledAt: NOW_MS, electrodeUsedMinutes: 0 }],
    calibrations: [{ thresholdLevel: 40, result: 'success' }],
    therapySettings: [{ intensityOffset: 0, syncedToDevice: true }],
    triggerTags: [],
    severityEntries: [],
    therapySessions: [],
    sleepNights: [],
    weatherSnapshots: [],
  });
});
