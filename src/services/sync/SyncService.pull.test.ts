import { range } from 'd3-array';

import { FakeCloudBackend } from '../../../test/fakes/FakeCloudBackend';
import {
  buildDevice,
  buildSeverityEntry,
  buildTherapySettings,
  TEST_DEVICE_ID,
  TEST_NOW_MS,
  TEST_UID,
} from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { TEST_KEY_PREFIX } from '../../../test/support/openRepositories';
import { buildPastEntries, SAMPLE_RECORD_BY_TABLE } from '../../../test/support/sampleRecords';
import {
  createPhoneOnBackend,
  flushSync,
  reconnectInOrder,
  restartSync,
  startSync,
} from '../../../test/support/startSync';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/timeUnits';
import { TABLE_NAMES } from '../../schemas/tables';

installFakeTime();

function createPhoneWithCloudEntries(entryCount: number) {
  const backend = new FakeCloudBackend();
  for (const entry of buildPastEntries(entryCount)) {
    backend.writeRecord(TEST_UID, 'severityEntries', entry, TEST_NOW_MS - MS_PER_DAY);
  }
  return createPhoneOnBackend(backend);
}

test('a restore reads pages of 1,000 and reports the progress of the history', async () => {
  const phone = createPhoneWithCloudEntries(2500);
  phone.network.setOnline(false);
  const client = await startSync(phone);
  const fractions = new Set<number>();
  client.sync.store.subscribe(({ isHistoryPending, restoreProgress }) => {
    if (isHistoryPending) fractions.add(restoreProgress);
  });

  await reconnectInOrder(client);

  expect([...fractions]).toEqual([0, 0.4, 0.8, 1]);
  expect(await client.records.listAll('severityEntries')).toHaveLength(2500);
  expect(client.sync.store.getState()).toMatchObject({
    isCoreRestored: true,
    isHistoryPending: false,
    pendingCount: 0,
  });
});

test('a device is not restored without its settings', async () => {
  const phone = createPhoneWithCloudEntries(0);
  phone.cloudStore.backend.writeRecord(TEST_UID, 'devices', buildDevice());
  phone.cloudStore.fault = 'unavailable';
  phone.cloudStore.faultTable = 'therapySettings';

  const { records, sync } = await startSync(phone);

  expect(await records.listAll('devices')).toEqual([]);
  expect(sync.store.getState()).toMatchObject({
    isCoreRestored: false,
    pullFailure: 'unavailable',
  });
});

test('an incomplete history stays pending across a restart, and is retried after a minute', async () => {
  const phone = createPhoneWithCloudEntries(10);
  phone.cloudStore.fault = 'unavailable';
  phone.cloudStore.faultTable = 'severityEntries';
  const { records, sync } = await restartSync(await startSync(phone));
  expect(sync.store.getState()).toMatchObject({ isCoreRestored: true, isHistoryPending: true });

  phone.cloudStore.fault = null;
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect(await records.listAll('severityEntries')).toHaveLength(10);
  expect(sync.store.getState()).toMatchObject({ isHistoryPending: false, pullFailure: null });
});

test.each(range(24))(
  'a restore killed after %i writes completes at the next start',
  async (writeCount) => {
    const backend = new FakeCloudBackend();
    for (const table of TABLE_NAMES) {
      backend.writeRecord(TEST_UID, table, SAMPLE_RECORD_BY_TABLE[table], TEST_NOW_MS - MS_PER_DAY);
    }
    const phone = createPhoneOnBackend(backend);
    phone.storage.remainingWriteCount = writeCount;
    const killedClient = await startSync(phone);
    expect(killedClient.sync.store.getState().pullFailure).toBe('internal');

    const { records, sync } = await restartSync(killedClient);

    const restoredRecords = await Promise.all(TABLE_NAMES.map((table) => records.listAll(table)));
    expect(restoredRecords.flat()).toEqual(Object.values(SAMPLE_RECORD_BY_TABLE));
    expect(sync.store.getState()).toMatchObject({ isCoreRestored: true, isHistoryPending: false });
  },
);

test('a pull with nothing new downloads no document, also after a restart', async () => {
  const client = await startSync(createPhoneWithCloudEntries(90));
  const readSpy = jest.spyOn(client.backend, 'readPage');

  await restartSync(client);

  expect(readSpy).toHaveBeenCalledTimes(10);
  expect(readSpy.mock.results.flatMap(({ value }) => value.documents)).toEqual([]);
});

test('a document committed late with an earlier server time is pulled, whatever the phone clock', async () => {
  const phone = createPhoneWithCloudEntries(0);
  phone.clock.skewMs = MS_PER_DAY;
  const { backend, records } = await startSync(phone);
  backend.writeRecord(
    TEST_UID,
    'severityEntries',
    buildSeverityEntry(),
    TEST_NOW_MS - 2 * MS_PER_MINUTE,
  );

  phone.lifecycle.enterForeground();
  await flushSync();

  expect(await records.listAll('severityEntries')).toHaveLength(1);
});

test('a version that is delivered again keeps the readings and writes no partition', async () => {
  const client = await startSync();
  const { phone, records } = client;
  await records.saveRecord('devices', buildDevice());
  await records.saveRecord('therapySettings', buildTherapySettings({ syncedToDevice: false }));
  await records.saveRecord('severityEntries', buildSeverityEntry({ triggerTags: ['Stress'] }));
  await flushSync();
  const readings = {
    batteryPct: 12,
    batteryUpdatedAt: 5,
    firmware: '9.0',
    electrodeUsedMinutes: 60,
  };
  await records.updateReadings('devices', TEST_DEVICE_ID, () => readings);
  await records.updateReadings('therapySettings', TEST_DEVICE_ID, () => ({ syncedToDevice: true }));
  const changeListener = jest.fn();
  records.subscribeToChanges(changeListener);
  const writeSpy = jest.spyOn(phone.storage, 'setItem');

  await reconnectInOrder(client);

  expect(await records.listAll('devices')).toMatchObject([readings]);
  expect(changeListener).not.toHaveBeenCalled();
  expect(new Set(writeSpy.mock.calls.map(([key]) => key.replace(TEST_KEY_PREFIX, '')))).toEqual(
    new Set(['pullCursors', 'values/sync/lastBackupAt']),
  );
});

test('an invalid document is skipped and reported, and its neighbours are kept', async () => {
  const phone = createPhoneWithCloudEntries(2);
  phone.cloudStore.backend.writeRecord(
    TEST_UID,
    'severityEntries',
    buildSeverityEntry({ pain: 99 }),
  );

  const { records } = await startSync(phone);

  expect(await records.listAll('severityEntries')).toHaveLength(2);
  expect(phone.crashReporter.reports).toEqual([
    {
      operation: 'sync.invalidDocument',
      error: new Error('Skipped 1 invalid documents of table severityEntries'),
    },
  ]);
});

test('a second account on the phone neither sees nor uploads the records of the first', async () => {
  const { backend, phone, records, sync } = await startSync(createPhoneWithCloudEntries(3));
  await sync.dispose();
  await records.saveRecord('severityEntries', buildSeverityEntry());

  const secondAccount = await startSync(phone, 'second-uid');

  expect(await secondAccount.records.listAll('severityEntries')).toEqual([]);
  expect(backend.listRecords('second-uid', 'severityEntries')).toEqual([]);
  expect(backend.listRecords(TEST_UID, 'severityEntries')).toHaveLength(3);
});
