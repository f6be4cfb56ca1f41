import {
  buildSeverityEntry,
  buildTherapySession,
  TEST_NOW_MS,
  TEST_UID,
} from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { listStoredQueueItems } from '../../../test/support/openRepositories';
import { buildPastEntries, buildTriggerTag } from '../../../test/support/sampleRecords';
import {
  flushSync,
  reconnectInOrder,
  restartSync,
  startSync,
  type SyncClient,
} from '../../../test/support/startSync';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/timeUnits';
import { CloudStoreError } from '../../ports/CloudStore';

installFakeTime();

const ENTRY = buildSeverityEntry();

async function startOfflineWithBacklog(entryCount: number) {
  const client = await startSync();
  client.phone.network.setOnline(false);
  await client.records.insertMissingRecords('severityEntries', buildPastEntries(entryCount));
  client.phone.storage.resetCounters();
  return { ...client, writeSpy: jest.spyOn(client.phone.cloudStore, 'writeRecord') };
}

async function startWithFailedChange() {
  const client = await startOfflineWithBacklog(1);
  client.phone.cloudStore.fault = 'unavailable';
  await reconnectInOrder(client);
  client.phone.cloudStore.fault = null;
  return client;
}

test('a save is backed up at once and leaves the queue', async () => {
  const { backend, phone, records, sync } = await startSync();
  await jest.advanceTimersByTimeAsync(5000);

  const entry = await records.saveRecord('severityEntries', ENTRY);
  await flushSync();

  expect(backend.listRecords(TEST_UID, 'severityEntries')).toEqual([entry]);
  expect(listStoredQueueItems(phone)).toEqual([]);
  expect(sync.store.getState()).toMatchObject({
    pendingCount: 0,
    lastBackupAt: TEST_NOW_MS + 5000,
  });
  expect(jest.getTimerCount()).toBe(0);
});

test('a provisional session is not backed up', async () => {
  const { backend, records, sync } = await startSync();

  await records.saveProvisionalSession(buildTherapySession({ source: 'app' }));

  expect(await sync.backUpNow()).toBe(0);
  expect(backend.listRecords(TEST_UID, 'therapySessions')).toEqual([]);
});

test('an edit made while the previous version is in flight is sent too', async () => {
  const client = await startSync();
  client.phone.cloudStore.fault = 'slow';
  await client.records.saveRecord('severityEntries', ENTRY);
  await flushSync();

  await client.records.saveRecord('severityEntries', { ...ENTRY, pain: 9 });
  await jest.advanceTimersByTimeAsync(6000);

  expect(client.backend.listRecords(TEST_UID, 'severityEntries')).toMatchObject([{ pain: 9 }]);
});

describe('a failed change', () => {
  test('is retried after 1, 2, 4, 8, 16, 32, 60 and 60 minutes', async () => {
    const client = await startOfflineWithBacklog(1);
    const attemptMinutes: number[] = [];
    client.writeSpy.mockImplementation(async () => {
      attemptMinutes.push((Date.now() - TEST_NOW_MS) / MS_PER_MINUTE);
      throw new CloudStoreError('unavailable');
    });

    await reconnectInOrder(client);
    await jest.advanceTimersByTimeAsync(4 * MS_PER_HOUR);

    expect(attemptMinutes).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
    expect(listStoredQueueItems(client.phone)).toMatchObject([
      { attempts: 9, lastError: 'unavailable' },
    ]);
    expect(client.phone.crashReporter.reports).toEqual([]);
  });

  test.each<[string, (client: SyncClient) => unknown]>([
    ['the network returns', ({ phone }) => phone.network.setOnline(true)],
    ['the app enters the foreground', ({ phone }) => phone.lifecycle.enterForeground()],
    ['the app restarts', restartSync],
    ['backUpNow is called', ({ sync }) => sync.backUpNow()],
  ])('is retried at once when %s', async (_, triggerRetry) => {
    const client = await startWithFailedChange();

    await triggerRetry(client);
    await flushSync();

    expect(client.backend.listRecords(TEST_UID, 'severityEntries')).toHaveLength(1);
  });

  test('keeps waiting while a new save is sent', async () => {
    const { phone, records, sync } = await startWithFailedChange();

    await records.saveRecord('triggerTags', buildTriggerTag());
    await flushSync();

    expect(listStoredQueueItems(phone)).toMatchObject([{ table: 'severityEntries', attempts: 1 }]);
    expect(sync.store.getState().pushFailure).toBe('unavailable');
  });

  test('that the rules reject stays queued, is reported, and blocks no other', async () => {
    const client = await startOfflineWithBacklog(40);
    await client.records.saveRecord('triggerTags', buildTriggerTag());
    client.writeSpy.mockImplementation(async (uid, table, record) => {
      if (record.id !== buildTriggerTag().id) throw new CloudStoreError('permission-denied');
      client.backend.writeRecord(uid, table, record);
    });

    await reconnectInOrder(client);

    expect(client.backend.listRecords(TEST_UID, 'triggerTags')).toHaveLength(1);
    expect(client.sync.store.getState()).toMatchObject({
      pendingCount: 40,
      pushFailure: 'rejected',
    });
    expect(client.phone.crashReporter.reports).toMatchObject([
      { operation: 'sync.rejectedRecord' },
    ]);
  });

  test('goes behind the untried changes at the next retry', async () => {
    const client = await startOfflineWithBacklog(20);
    await client.records.saveRecord('triggerTags', buildTriggerTag());
    client.phone.cloudStore.fault = 'unavailable';
    client.phone.cloudStore.faultTable = 'severityEntries';

    await reconnectInOrder(client);
    await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

    expect(client.backend.listRecords(TEST_UID, 'triggerTags')).toHaveLength(1);
  });
});

describe('a backlog of 2,000 changes', () => {
  test.each([
    ['stalled', 'timeout'],
    ['signedOut', 'unauthorized'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'costs 20 requests and 2 storage writes while the cloud is %s',
    async (fault, pushFailure) => {
      const client = await startOfflineWithBacklog(2000);
      client.phone.cloudStore.fault = fault;

      await reconnectInOrder(client);
      await jest.advanceTimersByTimeAsync(15_000);

      expect(client.writeSpy).toHaveBeenCalledTimes(20);
      expect(client.phone.storage.counters.writeCount).toBe(2);
      expect(client.sync.store.getState()).toMatchObject({
        isPushing: false,
        pendingCount: 2000,
        pushFailure,
      });
    },
  );

  test('is dequeued in batches', async () => {
    const client = await startOfflineWithBacklog(2000);

    await reconnectInOrder(client);

    expect(client.backend.listRecords(TEST_UID, 'severityEntries')).toHaveLength(2000);
    expect(client.phone.storage.counters.writeCount).toBeLessThan(200);
  });

  test('is counted at startup from 4 keys', async () => {
    const { phone, sync } = await restartSync(await startOfflineWithBacklog(2000));

    expect(sync.store.getState().pendingCount).toBe(2000);
    expect(phone.storage.counters.readCount).toBe(4);
  });
});

describe('backUpNow', () => {
  test('resolves to the pending count without a request while offline', async () => {
    const { sync, writeSpy } = await startOfflineWithBacklog(3);

    expect(await sync.backUpNow()).toBe(3);
    expect(writeSpy).not.toHaveBeenCalled();
  });

  test('stops waiting for a stalled cloud after 8 seconds', async () => {
    const { phone, sync } = await startWithFailedChange();
    phone.cloudStore.fault = 'stalled';

    const backup = sync.backUpNow();
    await jest.advanceTimersByTimeAsync(8000);

    expect(await backup).toBe(1);
  });

  test('keeps waiting while a slow cloud responds', async () => {
    const client = await startOfflineWithBacklog(200);
    client.phone.cloudStore.fault = 'slow';
    await reconnectInOrder(client);

    const backup = client.sync.backUpNow();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await backup).toBe(0);
  });
});

test('nothing is sent between pause and resume', async () => {
  const { backend, phone, records, sync } = await startSync();
  await sync.pause();
  await records.saveRecord('severityEntries', ENTRY);
  phone.lifecycle.enterForeground();
  expect(await sync.backUpNow()).toBe(1);

  sync.resume();
  await flushSync();

  expect(backend.listRecords(TEST_UID, 'severityEntries')).toHaveLength(1);
});

test('dispose ends stalled requests and timers, and keeps the queue', async () => {
  const client = await startOfflineWithBacklog(1);
  client.phone.cloudStore.fault = 'stalled';
  await reconnectInOrder(client);

  await client.sync.dispose();

  expect(jest.getTimerCount()).toBe(0);
  expect(listStoredQueueItems(client.phone)).toMatchObject([{ attempts: 0 }]);
  expect(client.phone.crashReporter.reports).toEqual([]);
});
