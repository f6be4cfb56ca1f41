import type { CloudStore, PagePosition } from '../../src/ports/CloudStore';
import type { Deletion } from '../../src/schemas/deletion';
import { FakeCloudStore } from '../fakes/FakeCloudStore';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { buildSeverityEntry, buildTherapySession, TEST_UID } from '../support/builders';
import { createEmulatorAccount, disposeFirebaseClients } from '../support/emulatorAccounts';
import { buildDeletion, buildPastEntries, SAMPLE_RECORD_BY_TABLE } from '../support/sampleRecords';

const DENIED = { name: 'CloudStoreError', code: 'permission-denied' };

async function connectToFake() {
  return { cloudStore: new FakeCloudStore(new FakeNetworkMonitor()), uid: TEST_UID };
}

async function connectToEmulator() {
  const { client, uid } = await createEmulatorAccount();
  return { cloudStore: client.cloudStore, uid };
}

afterAll(disposeFirebaseClients);

describe.each([
  ['FakeCloudStore', connectToFake],
  ['FirestoreCloudStore', connectToEmulator],
])('%s', (_, connect) => {
  let cloudStore: CloudStore;
  let uid: string;

  beforeEach(async () => {
    ({ cloudStore, uid } = await connect());
  });

  describe.each<Deletion['table']>(['severityEntries', 'triggerTags'])('%s', (table) => {
    const record = SAMPLE_RECORD_BY_TABLE[table];
    const writeVersion = (updatedAt: number) =>
      cloudStore.writeRecord(uid, table, { ...record, updatedAt });
    const writeDeletion = (updatedAt: number) =>
      cloudStore.writeRecord(uid, 'deletions', buildDeletion(record, updatedAt));
    const deleteRecord = () => cloudStore.deleteRecord(uid, table, record.id);
    const readRecord = () => cloudStore.readRecord(uid, table, record.id);

    test('accepts a later or equal updatedAt and denies an earlier one', async () => {
      for (const updatedAt of [10, 20, 20]) await writeVersion(updatedAt);

      await expect(writeVersion(19)).rejects.toMatchObject(DENIED);
      expect(await readRecord()).toEqual({ ...record, updatedAt: 20 });
    });

    test('deletes a record that has a later deletion, and does so again', async () => {
      await writeVersion(10);
      await writeDeletion(11);

      await deleteRecord();
      await deleteRecord();

      expect(await readRecord()).toBeNull();
    });

    test.each([null, 9, 10])('denies deleting version 10 with deletion %s', async (deletedAt) => {
      await writeVersion(10);
      if (deletedAt !== null) await writeDeletion(deletedAt);

      await expect(deleteRecord()).rejects.toMatchObject(DENIED);
    });

    test('denies a record or deletion that is earlier than the stored deletion', async () => {
      await writeDeletion(10);

      await expect(writeVersion(9)).rejects.toMatchObject(DENIED);
      await expect(writeDeletion(9)).rejects.toMatchObject(DENIED);
    });

    test('accepts a record that ties with its deletion', async () => {
      await writeDeletion(10);

      await writeVersion(10);

      expect(await readRecord()).toMatchObject({ updatedAt: 10 });
    });
  });

  test('pages through a table without a gap or a repeat', async () => {
    const entries = buildPastEntries(5);
    await Promise.all(
      entries.map((entry) => cloudStore.writeRecord(uid, 'severityEntries', entry)),
    );
    const pages: unknown[][] = [];

    let after: PagePosition | null = null;
    do {
      const page = await cloudStore.readPage(uid, 'severityEntries', {
        sinceMs: 0,
        after,
        pageSize: 2,
      });
      pages.push(page.documents);
      after = page.nextPosition;
    } while (after);

    expect(pages.map((documents) => documents.length)).toEqual([2, 2, 1]);
    expect(pages.flat()).toEqual(expect.arrayContaining(entries));
    expect(await cloudStore.countRecords(uid, 'severityEntries')).toBe(5);
  });

  test.each([
    [-60_000, 1],
    [1, 0],
  ])(
    'from %i ms after the server time reads %i of an earlier write',
    async (offsetMs, expectedCount) => {
      await cloudStore.writeRecord(uid, 'severityEntries', buildSeverityEntry());
      const sinceMs = (await cloudStore.readServerTime(uid)) + offsetMs;

      const page = await cloudStore.readPage(uid, 'severityEntries', {
        sinceMs,
        after: null,
        pageSize: 9,
      });

      expect(page.documents).toHaveLength(expectedCount);
    },
  );

  test('returns a note of 500 characters with emoji unchanged', async () => {
    const entry = buildSeverityEntry({ note: `Tired\n${'😴'.repeat(494)}` });

    await cloudStore.writeRecord(uid, 'severityEntries', entry);

    expect(await cloudStore.readRecord(uid, 'severityEntries', entry.id)).toEqual(entry);
  });

  test('accepts -0 in an integer field, as the schemas do', async () => {
    await cloudStore.writeRecord(
      uid,
      'therapySessions',
      buildTherapySession({ utcOffsetMinutes: -0 }),
    );

    expect(await cloudStore.countRecords(uid, 'therapySessions')).toBe(1);
  });
});
