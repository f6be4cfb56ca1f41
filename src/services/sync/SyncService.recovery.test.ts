import { buildSeverityEntry, buildTherapySession, TEST_UID } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { corruptStoredValue, listStoredValues } from '../../../test/support/openRepositories';
import { buildTriggerTag } from '../../../test/support/sampleRecords';
import {
  flushSync,
  reconnectInOrder,
  restartSync,
  startSync,
  type SyncClient,
} from '../../../test/support/startSync';
import { MS_PER_HOUR } from '../../domain/timeUnits';

installFakeTime();

const OLD_ENTRY = buildSeverityEntry({ date: '2027-01-05' });
const NEW_ENTRY = buildSeverityEntry({ date: '2027-01-06' });
const PARTITION_KEY = 'records/severityEntries/2027-01';

/** `OLD_ENTRY` is backed up, and older than the cursor's overlap. */
async function startOfflineWithOldEntry() {
  const client = await startSync();
  await client.records.saveRecord('severityEntries', OLD_ENTRY);
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);
  await reconnectInOrder(client);
  client.phone.network.setOnline(false);
  return client;
}

async function expectDatesAfterRestart(client: SyncClient, expectedDates: string[]) {
  const restarted = await restartSync(client);
  await reconnectInOrder(restarted);
  const expectedEntries = expectedDates.map((date) => ({ date }));
  expect(await restarted.records.listAll('severityEntries')).toMatchObject(expectedEntries);
  expect(restarted.backend.listRecords(TEST_UID, 'severityEntries')).toMatchObject(expectedEntries);
  expect(listStoredValues(restarted.phone, 'queue')).toEqual([]);
}

describe('the app is killed', () => {
  test.each([0, 1, 2])(
    'after %i writes of a first save, which leaves nothing behind',
    async (writeCount) => {
      const client = await startOfflineWithOldEntry();
      client.phone.storage.remainingWriteCount = writeCount;

      await expect(client.records.saveRecord('severityEntries', NEW_ENTRY)).rejects.toThrow(
        'failed',
      );

      await expectDatesAfterRestart(client, ['2027-01-05']);
    },
  );

  test.each([
    [1, ['2027-01-05']],
    [2, ['2027-01-05']],
    [3, []],
  ])('after %i writes of a delete, which leaves %j', async (writeCount, expectedDates) => {
    const client = await startOfflineWithOldEntry();
    client.phone.storage.remainingWriteCount = writeCount;

    await expect(client.records.deleteRecord('severityEntries', OLD_ENTRY)).rejects.toThrow(
      'failed',
    );

    await expectDatesAfterRestart(client, expectedDates);
  });

  test('after a delete replaced the queue item of a save, which is still backed up', async () => {
    const client = await startOfflineWithOldEntry();
    await client.records.saveRecord('severityEntries', NEW_ENTRY);
    client.phone.storage.remainingWriteCount = 1;

    await expect(client.records.deleteRecord('severityEntries', NEW_ENTRY)).rejects.toThrow(
      'failed',
    );

    await expectDatesAfterRestart(client, ['2027-01-05', '2027-01-06']);
  });

  test('after a save replaced the queue item of a delete, which is still backed up', async () => {
    const client = await startOfflineWithOldEntry();
    await client.records.deleteRecord('severityEntries', OLD_ENTRY);
    client.phone.storage.remainingWriteCount = 1;

    await expect(client.records.saveRecord('severityEntries', OLD_ENTRY)).rejects.toThrow('failed');

    await expectDatesAfterRestart(client, []);
  });
});

describe('a corrupt partition', () => {
  async function restartWithCorruptPartition() {
    const client = await startOfflineWithOldEntry();
    const corruptText = corruptStoredValue(client.phone, PARTITION_KEY);
    return { ...(await restartSync(client)), corruptText };
  }

  test('is kept in quarantine and reported, and does not block a save', async () => {
    const { corruptText, phone, records } = await restartWithCorruptPartition();

    await records.saveRecord('severityEntries', NEW_ENTRY);

    expect(listStoredValues(phone, `quarantine/${PARTITION_KEY}/`)).toEqual([corruptText]);
    expect(phone.crashReporter.reports).toMatchObject([{ operation: 'storage.quarantine' }]);
  });

  test('is pulled again at once while online', async () => {
    const client = await restartWithCorruptPartition();
    await reconnectInOrder(client);
    expect(await client.records.listAll('severityEntries')).toEqual([]);

    await flushSync();

    expect(await client.records.listAll('severityEntries')).toHaveLength(1);
  });

  test('is pulled again when it is found during a pull', async () => {
    const client = await restartWithCorruptPartition();
    jest.spyOn(client.phone.cloudStore, 'readPage').mockImplementationOnce(async (...query) => {
      await client.records.listAll('severityEntries');
      return client.backend.readPage(...query);
    });

    await reconnectInOrder(client);

    expect(await client.records.listAll('severityEntries')).toHaveLength(1);
  });

  test.each([2, 3])(
    'is pulled again after a kill %i writes into its quarantine',
    async (writeCount) => {
      const client = await restartWithCorruptPartition();
      client.phone.storage.remainingWriteCount = writeCount;

      await Promise.allSettled([client.records.listAll('severityEntries')]);

      await expectDatesAfterRestart(client, ['2027-01-05']);
    },
  );
});

describe.each([
  [['queueIndex']],
  [['queue/severityEntries/2027-01']],
  [['queueIndex', 'queue/severityEntries/2027-01']],
])('with corrupt values at %j', (keys) => {
  test('a pending save and a pending delete are still counted and backed up', async () => {
    const client = await startOfflineWithOldEntry();
    await client.records.deleteRecord('severityEntries', OLD_ENTRY);
    await client.records.saveRecord('severityEntries', NEW_ENTRY);
    await client.records.deleteRecord('triggerTags', buildTriggerTag());
    for (const key of keys) corruptStoredValue(client.phone, key);

    const restarted = await restartSync(client);

    expect(await restarted.sync.backUpNow()).toBe(3);
    await expectDatesAfterRestart(restarted, ['2027-01-06']);
  });
});

test('a rebuilt queue leaves out the session that is running', async () => {
  const client = await startOfflineWithOldEntry();
  await client.records.insertMissingRecords('therapySessions', [buildTherapySession()]);
  await client.records.saveProvisionalSession(
    buildTherapySession({ source: 'app', endedAt: null, endReason: null }),
  );
  corruptStoredValue(client.phone, 'queue/therapySessions/2027-01');

  await reconnectInOrder(await restartSync(client));

  expect(client.backend.listRecords(TEST_UID, 'therapySessions')).toMatchObject([
    { source: 'device' },
  ]);
});

test('a pending delete whose deletion is corrupt brings the entry back from the cloud', async () => {
  const client = await startOfflineWithOldEntry();
  await client.records.deleteRecord('severityEntries', OLD_ENTRY);

  corruptStoredValue(client.phone, 'records/deletions/all');

  await expectDatesAfterRestart(client, ['2027-01-05']);
});
