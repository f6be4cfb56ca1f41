import {
  buildDevice,
  buildSeverityEntry,
  buildTherapySession,
  buildWeatherSnapshot,
  TEST_DEVICE_ID,
  TEST_NOW_MS,
} from '../../test/support/builders';
import { installFakeTime } from '../../test/support/fakeTime';
import {
  listStoredQueueItems,
  listStoredValues,
  openRepositories,
} from '../../test/support/openRepositories';
import { buildPastEntries, buildTriggerTag } from '../../test/support/sampleRecords';

installFakeTime();

const ENTRY = buildSeverityEntry();

describe('saving', () => {
  test('stores the record under its user, table and month, after its queue item', async () => {
    const { phone, records } = openRepositories();

    await records.saveRecord('severityEntries', ENTRY);

    expect([...phone.storage.valuesByKey.keys()]).toEqual([
      'stillmere/users/test-uid/queueIndex',
      'stillmere/users/test-uid/queue/severityEntries/2027-01',
      'stillmere/users/test-uid/records/severityEntries/2027-01',
    ]);
    expect(await openRepositories(phone).records.listAll('severityEntries')).toEqual([
      { ...ENTRY, updatedAt: TEST_NOW_MS },
    ]);
  });

  test('twice keeps one record and one queue item', async () => {
    const { phone, records } = openRepositories();

    await records.saveRecord('severityEntries', ENTRY);
    await records.saveRecord('severityEntries', { ...ENTRY, pain: 9 });

    expect(await records.listAll('severityEntries')).toMatchObject([{ pain: 9 }]);
    expect(listStoredQueueItems(phone)).toEqual([
      {
        id: `severityEntries/${ENTRY.id}`,
        table: 'severityEntries',
        recordId: ENTRY.id,
        op: 'upsert',
        attempts: 0,
        lastError: null,
      },
    ]);
  });

  test('advances updatedAt past the record and its deletion when the clock is set back', async () => {
    const { phone, records } = openRepositories();
    await records.saveRecord('severityEntries', ENTRY);
    phone.clock.skewMs = -60_000;

    const edited = await records.saveRecord('severityEntries', ENTRY);
    await records.deleteRecord('severityEntries', ENTRY);
    const recreated = await records.saveRecord('severityEntries', ENTRY);

    expect([edited.updatedAt, recreated.updatedAt]).toEqual([TEST_NOW_MS + 1, TEST_NOW_MS + 3]);
  });

  test('an invalid record rejects and writes nothing', async () => {
    const { phone, records } = openRepositories();

    await expect(records.saveRecord('severityEntries', { ...ENTRY, pain: 11 })).rejects.toThrow(
      'pain',
    );

    expect(phone.storage.valuesByKey.size).toBe(0);
  });

  test('rejects when storage fails, and later reads return the previous record', async () => {
    const { phone, records } = openRepositories();
    await records.saveRecord('severityEntries', ENTRY);
    phone.storage.remainingWriteCount = 1;

    await expect(records.saveRecord('severityEntries', { ...ENTRY, pain: 9 })).rejects.toThrow(
      'failed',
    );

    expect(await records.listAll('severityEntries')).toMatchObject([{ pain: 5 }]);
  });

  test('concurrently into one partition loses no record', async () => {
    const { phone, records } = openRepositories();

    await Promise.all(
      buildPastEntries(6).map((entry) => records.saveRecord('severityEntries', entry)),
    );

    expect(await openRepositories(phone).records.listAll('severityEntries')).toHaveLength(6);
    expect(listStoredQueueItems(phone)).toHaveLength(6);
  });

  test('a month of the largest check-ins takes under a quarter of the 2 MB that Android can read', async () => {
    const { phone, records } = openRepositories();
    const text = { note: '😴'.repeat(500), triggerTags: Array(50).fill('😴'.repeat(30)) };

    for (const entry of buildPastEntries(37)) {
      await records.saveRecord('severityEntries', { ...entry, ...text });
    }

    const [storedText] = listStoredValues(phone, 'records/severityEntries/2026-12');
    expect(Buffer.byteLength(storedText)).toBeLessThan(500_000);
  });

  test.each([3, 800])('reads 4 keys and writes 3 with %i days stored', async (dayCount) => {
    const { phone, records } = openRepositories();
    await records.insertMissingRecords('severityEntries', buildPastEntries(dayCount));
    phone.storage.resetCounters();

    await openRepositories(phone).records.saveRecord('severityEntries', ENTRY);

    expect(phone.storage.counters).toMatchObject({ readCount: 4, writeCount: 3 });
  });
});

test('concurrent updates each see the previous one', async () => {
  const { records } = openRepositories();
  await records.saveRecord('devices', buildDevice());

  await Promise.all(
    [30, 60].map((minutes) =>
      records.updateRecord('devices', TEST_DEVICE_ID, (device) => ({
        electrodeUsedMinutes: device.electrodeUsedMinutes + minutes,
      })),
    ),
  );

  expect(await records.listAll('devices')).toMatchObject([{ electrodeUsedMinutes: 90 }]);
});

test('an update of a missing record rejects', async () => {
  const { records } = openRepositories();

  await expect(records.updateRecord('devices', TEST_DEVICE_ID, () => ({}))).rejects.toThrow(
    'Table devices has no record',
  );
});

test('readings keep updatedAt and are not queued', async () => {
  const { phone, records, syncRepository } = openRepositories();
  await syncRepository.mergeRecords('devices', [buildDevice({ updatedAt: 5 })]);

  await records.updateReadings('devices', TEST_DEVICE_ID, () => ({ batteryPct: 41 }));

  expect(await records.listAll('devices')).toMatchObject([{ batteryPct: 41, updatedAt: 5 }]);
  expect(listStoredQueueItems(phone)).toEqual([]);
});

test('inserting keeps updatedAt, and skips stored and deleted records', async () => {
  const { records } = openRepositories();
  await records.saveRecord('triggerTags', buildTriggerTag('Stored'));
  await records.deleteRecord('triggerTags', buildTriggerTag('Deleted'));

  await records.insertMissingRecords(
    'triggerTags',
    ['Stored', 'Deleted', 'New'].map((label) => buildTriggerTag(label)),
  );

  expect(await records.listAll('triggerTags')).toMatchObject([
    { label: 'Stored', updatedAt: TEST_NOW_MS },
    { label: 'New', updatedAt: 1 },
  ]);
});

test('a provisional session is stored and discarded without a queue item', async () => {
  const { phone, records } = openRepositories();

  const session = await records.saveProvisionalSession(buildTherapySession({ source: 'app' }));
  expect(await records.listAll('therapySessions')).toEqual([session]);
  await records.discardProvisionalSession(session);

  expect(phone.storage.valuesByKey.size).toBe(0);
});

test('deleting replaces the record with a deletion and queues it', async () => {
  const { phone, records } = openRepositories();
  await records.saveRecord('severityEntries', ENTRY);

  await records.deleteRecord('severityEntries', ENTRY);

  expect(await records.listAll('severityEntries')).toEqual([]);
  expect(await records.listAll('deletions')).toEqual([
    { id: ENTRY.id, table: 'severityEntries', date: '2027-01-07', updatedAt: TEST_NOW_MS + 1 },
  ]);
  expect(listStoredQueueItems(phone)).toMatchObject([{ op: 'delete' }]);
});

describe('listInRange', () => {
  test('includes both ends and reads only the months around the range', async () => {
    const { phone, records } = openRepositories();
    await records.insertMissingRecords('severityEntries', buildPastEntries(800));
    phone.storage.resetCounters();

    const entries = await openRepositories(phone).records.listInRange('severityEntries', {
      startDate: '2026-12-31',
      endDate: '2027-01-01',
    });

    expect(entries.map(({ date }) => date)).toEqual(['2026-12-31', '2027-01-01']);
    expect(phone.storage.counters.readCount).toBe(2);
  });

  test.each([
    ['2026-12-30', 0],
    ['2026-12-31', 1],
    ['2027-01-01', 1],
    ['2027-01-02', 0],
  ])('on %s finds %i of a session that spans the turn of the year', async (date, expectedCount) => {
    const { records } = openRepositories();
    const startedAt = Date.parse('2026-12-31T23:30:00+14:00');
    await records.saveRecord(
      'therapySessions',
      buildTherapySession({ startedAt, utcOffsetMinutes: 840 }),
    );

    const sessions = await records.listInRange('therapySessions', {
      startDate: date,
      endDate: date,
    });

    expect(sessions).toHaveLength(expectedCount);
  });

  test('finds a snapshot by its local date when its UTC date is in the next month', async () => {
    const { records } = openRepositories();
    const observedAt = Date.parse('2026-12-31T23:30:00-05:00');
    await records.saveRecord('weatherSnapshots', buildWeatherSnapshot({ observedAt }));
    const range = { startDate: '2026-12-31', endDate: '2026-12-31' };

    expect(await records.listInRange('weatherSnapshots', range)).toMatchObject([{ observedAt }]);
  });
});
