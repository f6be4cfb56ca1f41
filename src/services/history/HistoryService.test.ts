import { FakePhone } from '../../../test/fakes/FakePhone';
import {
  buildSeverityEntry,
  buildSleepNight,
  buildTherapySession,
  buildWeatherSnapshot,
  TEST_UID,
} from '../../../test/support/builders';
import { seedRecords } from '../../../test/support/seedPhone';
import type { MetricId } from '../../domain/metrics';
import { listDatesInRange } from '../../domain/trendSeries';
import type { DateRange } from '../../schemas/primitives';
import type { TherapySession } from '../../schemas/therapySession';
import { UserServices } from '../UserServices';

const RANGE = { startDate: '2027-01-03', endDate: '2027-01-07' };

let phone: FakePhone;
let services: UserServices;

beforeEach(() => {
  phone = new FakePhone();
  services = new UserServices(phone, TEST_UID);
});

function toInstant(date: string, time = '12:00') {
  return Date.parse(`${date}T${time}-05:00`);
}

function seedSessions(dates: string[], overrides: Partial<TherapySession> = {}) {
  const sessions = dates.map((date) =>
    buildTherapySession({ startedAt: toInstant(date), ...overrides }),
  );
  return seedRecords(phone, 'therapySessions', sessions);
}

function setLastDownload(date: string, time?: string) {
  services.device.store.setState({ lastDownloadAt: toInstant(date, time) });
}

async function getValues(metricId: MetricId, range?: DateRange) {
  return Object.fromEntries(await services.history.getDailyValues(metricId, range));
}

/** January 3 to 7, with null for a gap. */
async function listTherapyMinutes() {
  const values = await getValues('therapyMinutes', RANGE);
  return listDatesInRange(RANGE).map((date) => values[date] ?? null);
}

describe('therapy minutes', () => {
  test('are 0 from the first session to the last download, and gaps outside', async () => {
    await seedSessions(['2027-01-04']);
    setLastDownload('2027-01-06');

    expect(await listTherapyMinutes()).toEqual([null, 60, 0, 0, null]);
  });

  test('are all gaps without any session', async () => {
    setLastDownload('2027-01-07');

    expect(await getValues('therapyMinutes', RANGE)).toEqual({});
  });

  test('are 0 from the start of the range if the first session is years before it', async () => {
    await seedSessions(['2019-05-01', '2027-01-06']);
    setLastDownload('2027-01-07');

    expect(await listTherapyMinutes()).toEqual([0, 0, 0, 60, 0]);
  });

  test('find a first session that is stored under the next UTC month', async () => {
    await seedSessions(['2026-12-31'], { startedAt: toInstant('2026-12-31', '21:00') });
    setLastDownload('2027-01-04');

    expect(await listTherapyMinutes()).toEqual([0, 0, null, null, null]);
  });

  test('end at the last session on a phone that has never downloaded', async () => {
    await seedSessions(['2027-01-03', '2027-01-05']);

    expect(await listTherapyMinutes()).toEqual([60, 0, 60, null, null]);
  });

  test('are 0 up to a later session that another phone downloaded', async () => {
    await seedSessions(['2027-01-03', '2027-04-01']);
    setLastDownload('2027-01-04');

    expect(await listTherapyMinutes()).toEqual([60, 0, 0, 0, 0]);
  });

  test('leave gaps between the last download and a provisional session', async () => {
    await seedSessions(['2027-01-03']);
    await seedSessions(['2027-01-07'], { source: 'app' });
    setLastDownload('2027-01-04');

    expect(await listTherapyMinutes()).toEqual([60, 0, null, null, 60]);
  });

  test('count a provisional session and its log entry once', async () => {
    await seedSessions(['2027-01-05']);
    await seedSessions(['2027-01-05'], { source: 'app' });

    expect(await getValues('therapyMinutes', RANGE)).toEqual({ '2027-01-05': 60 });
  });

  test('include only the part of a session that is inside the range', async () => {
    await seedSessions(['2027-01-02'], { startedAt: toInstant('2027-01-02', '23:40') });

    expect(await getValues('therapyMinutes', RANGE)).toEqual({ '2027-01-03': 40 });
  });

  test('stay on their date after the phone changes time zone', async () => {
    await seedSessions(['2027-01-05']);
    phone.clock.timeZone = 'Asia/Tokyo';

    expect(await getValues('therapyMinutes', RANGE)).toEqual({ '2027-01-05': 60 });
  });

  test('cover everything stored if there is no range', async () => {
    await seedSessions(['2019-05-01', '2019-05-03']);

    expect(await getValues('therapyMinutes')).toEqual({
      '2019-05-01': 60,
      '2019-05-02': 0,
      '2019-05-03': 60,
    });
  });

  test('are read without the months between the first session and the range', async () => {
    await seedSessions(['2019-05-01', '2022-08-15', '2027-01-06']);
    const multiGet = jest.spyOn(phone.storage, 'multiGet');

    await listTherapyMinutes();

    const readKeys = multiGet.mock.calls.flat(2).join();
    expect(readKeys).toContain('2027-01');
    expect(readKeys).not.toContain('2022-08');
  });

  test('have gaps in place of 0 until a restore ends', async () => {
    await seedSessions(['2027-01-03']);
    setLastDownload('2027-01-07');
    services.sync.store.setState({ isHistoryPending: true });
    expect(await listTherapyMinutes()).toEqual([60, null, null, null, null]);

    services.sync.store.setState({ isHistoryPending: false });

    expect(await listTherapyMinutes()).toEqual([60, 0, 0, 0, 0]);
  });

  test('stay inside the range during a restore', async () => {
    await seedSessions(['2027-01-02'], { startedAt: toInstant('2027-01-02', '23:40') });
    services.sync.store.setState({ isHistoryPending: true });

    expect(await getValues('therapyMinutes', RANGE)).toEqual({ '2027-01-03': 40 });
  });

  test('are reported as changed when a restore ends', () => {
    services.sync.store.setState({ isHistoryPending: true });
    const listener = jest.fn();
    services.context.records.subscribeToChanges(listener);

    services.sync.store.setState({ isHistoryPending: false });

    expect(listener).toHaveBeenCalledWith('therapySessions');
  });

  test('are reported as changed only when the date of the last download changes', () => {
    setLastDownload('2027-01-06', '08:00');
    const listener = jest.fn();
    services.context.records.subscribeToChanges(listener);

    setLastDownload('2027-01-06', '23:00');
    setLastDownload('2027-01-07', '01:00');

    expect(listener.mock.calls).toEqual([['therapySessions']]);
  });
});

test('a severity metric is its own field of each entry in the range', async () => {
  await seedRecords(phone, 'severityEntries', [
    buildSeverityEntry({ date: '2027-01-02' }),
    buildSeverityEntry({ date: '2027-01-05', total: 5, pain: 8 }),
  ]);

  expect(await getValues('pain', RANGE)).toEqual({ '2027-01-05': 8 });
});

test('of two records for a night, the longer supplies every dimension', async () => {
  await seedRecords(phone, 'sleepNights', [
    buildSleepNight({ totalSleepMin: 90, awakenings: 9 }),
    buildSleepNight({ totalSleepMin: 400, awakenings: 2 }),
  ]);

  expect(await getValues('awakenings', RANGE)).toEqual({ '2027-01-06': 2 });
  expect(await services.history.listSleepNights()).toMatchObject([{ totalSleepMin: 400 }]);
});

test("a day's weather is the mean of its snapshots that have the reading", async () => {
  await seedRecords(phone, 'weatherSnapshots', [
    buildWeatherSnapshot({ observedAt: toInstant('2027-01-05', '00:10'), pressureHpa: 1010 }),
    buildWeatherSnapshot({ observedAt: toInstant('2027-01-05'), pressureHpa: null }),
    buildWeatherSnapshot({ observedAt: toInstant('2027-01-05', '23:50'), pressureHpa: 1020 }),
    buildWeatherSnapshot({ observedAt: toInstant('2027-01-06'), pressureHpa: null }),
  ]);

  expect(await getValues('pressureHpa', RANGE)).toEqual({ '2027-01-05': 1015 });
});

test('every list is oldest first', async () => {
  const dates = ['2027-01-06', '2027-01-04'];
  await seedSessions(dates);
  for (const date of dates) {
    await seedRecords(phone, 'severityEntries', [buildSeverityEntry({ date })]);
    await seedRecords(phone, 'sleepNights', [buildSleepNight({ nightOf: date })]);
    await seedRecords(phone, 'weatherSnapshots', [
      buildWeatherSnapshot({ observedAt: toInstant(date) }),
    ]);
  }
  const { history } = services;

  expect((await history.listSessions())[0]?.startedAt).toBe(toInstant('2027-01-04'));
  expect((await history.listSeverityEntries())[0]?.date).toBe('2027-01-04');
  expect((await history.listSleepNights())[0]?.nightOf).toBe('2027-01-04');
  expect((await history.listWeatherSnapshots())[0]?.observedAt).toBe(toInstant('2027-01-04'));
});
