import { buildSeverityEntry, buildTherapySettings, TEST_UID } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import {
  createPhoneOnBackend,
  flushSync,
  reconnectInOrder,
  startSync,
  type SyncClient,
} from '../../../test/support/startSync';

installFakeTime();

const ENTRY = buildSeverityEntry({ date: '2027-01-05' });

/** A pain score to save, or a delete. */
type Edit = number | 'delete';

async function startTwoPhonesWithEntry() {
  const first = await startSync();
  await first.records.saveRecord('severityEntries', ENTRY);
  await jest.advanceTimersByTimeAsync(1000);
  return [first, await startSync(createPhoneOnBackend(first.backend))] as const;
}

async function applyEdit({ records }: SyncClient, edit: Edit) {
  if (edit === 'delete') await records.deleteRecord('severityEntries', ENTRY);
  else await records.saveRecord('severityEntries', { ...ENTRY, pain: edit });
  await flushSync();
}

async function expectConvergence(clients: readonly SyncClient[], expectedScores: number[]) {
  const expectedEntries = expectedScores.map((pain) => ({ pain }));
  for (const { backend, phone, records, sync } of clients) {
    expect(await records.listAll('severityEntries')).toMatchObject(expectedEntries);
    expect(backend.listRecords(TEST_UID, 'severityEntries')).toMatchObject(expectedEntries);
    expect(sync.store.getState()).toMatchObject({ pendingCount: 0, pushFailure: null });
    expect(phone.crashReporter.reports).toEqual([]);
  }
}

describe.each<[Edit, Edit, number, number[]]>([
  [2, 8, 1000, [8]],
  ['delete', 8, 1000, [8]],
  [2, 'delete', 1000, []],
  ['delete', 'delete', 1000, []],
  ['delete', 8, 0, [8]],
])(
  'edit %s, then edit %s on another phone %i ms later',
  (firstEdit, secondEdit, delayMs, expectedScores) => {
    async function applyEdits(first: SyncClient, second: SyncClient) {
      await applyEdit(first, firstEdit);
      await jest.advanceTimersByTimeAsync(delayMs);
      await applyEdit(second, secondEdit);
    }

    test.each([0, 1] as const)(
      'ends as the second edit if phone %i reconnects first',
      async (index) => {
        const clients = await startTwoPhonesWithEntry();
        for (const { phone } of clients) phone.network.setOnline(false);
        await applyEdits(...clients);

        await reconnectInOrder(clients[index], ...clients, ...clients);

        await expectConvergence(clients, expectedScores);
      },
    );

    test('makes the first phone adopt the second edit from a denied push, without a pull', async () => {
      const [first, second] = await startTwoPhonesWithEntry();
      first.phone.cloudStore.fault = 'unavailable';
      await applyEdits(first, second);
      first.phone.cloudStore.fault = null;

      await first.sync.backUpNow();

      await expectConvergence([first, second], expectedScores);
    });
  },
);

test('of two saves with one updatedAt, the one that reaches the cloud last wins', async () => {
  const [first, second] = await startTwoPhonesWithEntry();
  second.phone.network.setOnline(false);
  await applyEdit(second, 8);
  await applyEdit(first, 2);
  jest
    .spyOn(second.phone.cloudStore, 'writeRecord')
    .mockReturnValueOnce(new Promise(() => undefined));

  await reconnectInOrder(second);
  await jest.advanceTimersByTimeAsync(15_000);
  await reconnectInOrder(second, first);

  await expectConvergence([first, second], [8]);
});

test('a timed-out write that arrives late does not replace a later save', async () => {
  const client = await startSync();
  client.phone.cloudStore.fault = 'delayed';
  await applyEdit(client, 2);
  await jest.advanceTimersByTimeAsync(15_000);
  client.phone.cloudStore.fault = null;
  await applyEdit(client, 8);

  await client.phone.cloudStore.deliverDelayedRequests();

  await expectConvergence([client], [8]);
});

test('a phone with a slow clock can edit what a phone with a fast clock saved', async () => {
  const [first, second] = await startTwoPhonesWithEntry();
  first.phone.clock.skewMs = 86_400_000;
  await applyEdit(first, 2);
  await reconnectInOrder(second);

  await applyEdit(second, 8);
  await reconnectInOrder(first);

  await expectConvergence([first, second], [8]);
});

test('default settings do not overwrite the settings in the cloud', async () => {
  const [first, second] = await startTwoPhonesWithEntry();
  await first.records.saveRecord('therapySettings', buildTherapySettings({ pattern: 'pulse' }));
  await flushSync();

  await second.records.insertMissingRecords('therapySettings', [
    buildTherapySettings({ updatedAt: 0 }),
  ]);
  await flushSync();

  expect(first.backend.listRecords(TEST_UID, 'therapySettings')).toMatchObject([
    { pattern: 'pulse' },
  ]);
  expect(await second.records.listAll('therapySettings')).toMatchObject([{ pattern: 'pulse' }]);
});
