import { TABLE_NAMES } from '../../src/schemas/tables';
import { SyncService } from '../../src/services/sync/SyncService';
import { createUserContext } from '../../src/services/userContext';
import { FakePhone } from '../fakes/FakePhone';
import { buildDevice, buildSeverityEntry, TEST_DEVICE_ID } from '../support/builders';
import {
  createEmulatorAccount,
  createFirebaseClient,
  disposeFirebaseClients,
  listUserCollectionIds,
} from '../support/emulatorAccounts';
import { listFormat1Records } from '../support/format1Records';
import { buildPastEntries, SAMPLE_RECORD_BY_TABLE } from '../support/sampleRecords';
import { waitForPull } from '../support/waitForPull';

const JANUARY_5_ENTRY = buildSeverityEntry({ date: '2027-01-05' });

let account: Awaited<ReturnType<typeof createEmulatorAccount>>;
const syncServices: SyncService[] = [];

beforeEach(async () => {
  account = await createEmulatorAccount();
});
afterEach(() => Promise.all(syncServices.splice(0).map((sync) => sync.dispose())));
afterAll(disposeFirebaseClients);

async function startOfflinePhone() {
  const phone = Object.assign(new FakePhone(), createFirebaseClient());
  await phone.authClient.signIn(account.email, account.password);
  phone.network.setOnline(false);
  const context = createUserContext(phone, account.uid);
  const sync = new SyncService(context);
  syncServices.push(sync);
  await sync.start();
  return { phone, sync, records: context.records };
}

/** Takes each phone online in turn, for one push and one pull. */
async function syncInOrder(...clients: Awaited<ReturnType<typeof startOfflinePhone>>[]) {
  for (const { phone, sync } of clients) {
    phone.network.setOnline(true);
    await Promise.all([waitForPull(sync), sync.backUpNow()]);
    phone.network.setOnline(false);
    expect(phone.crashReporter.reports).toEqual([]);
  }
}

function countCloudEntries() {
  return account.client.cloudStore.countRecords(account.uid, 'severityEntries');
}

test('a new phone restores every table', async () => {
  const [first, second] = [await startOfflinePhone(), await startOfflinePhone()];
  for (const table of TABLE_NAMES) {
    await first.records.insertMissingRecords(table, [SAMPLE_RECORD_BY_TABLE[table]]);
  }

  await syncInOrder(first, second);

  for (const table of TABLE_NAMES) {
    expect(await second.records.listAll(table)).toEqual([SAMPLE_RECORD_BY_TABLE[table]]);
  }
});

test('the records of format 1 pass the rules and are restored whole', async () => {
  for (const table of TABLE_NAMES) {
    for (const record of listFormat1Records(table)) {
      await account.client.cloudStore.writeRecord(account.uid, table, record);
    }
  }
  const client = await startOfflinePhone();

  await syncInOrder(client);

  for (const table of TABLE_NAMES) {
    expect(new Set(await client.records.listAll(table))).toEqual(
      new Set(listFormat1Records(table)),
    );
  }
});

test('90 entries in the cloud and 1 new one on the phone give 91 on both', async () => {
  const [first, second] = [await startOfflinePhone(), await startOfflinePhone()];
  await first.records.insertMissingRecords('severityEntries', buildPastEntries(90));
  await second.records.saveRecord('severityEntries', buildSeverityEntry());

  await syncInOrder(first, second);

  expect(await second.records.listAll('severityEntries')).toHaveLength(91);
  expect(await countCloudEntries()).toBe(91);
});

describe.each(['earlier', 'later'])('when the phone with the %s edit connects first', (order) => {
  test.each(['save', 'delete'])(
    'an offline %s of January 5 yields to a later save on another phone',
    async (action) => {
      const [first, second] = [await startOfflinePhone(), await startOfflinePhone()];
      await first.records.saveRecord('severityEntries', JANUARY_5_ENTRY);
      if (action === 'delete') {
        await syncInOrder(first, second);
        await first.records.deleteRecord('severityEntries', JANUARY_5_ENTRY);
      }
      second.phone.clock.skewMs = 1000;
      await second.records.saveRecord('severityEntries', { ...JANUARY_5_ENTRY, pain: 8 });

      await syncInOrder(order === 'earlier' ? first : second, second, first, second);

      for (const { records, sync } of [first, second]) {
        expect(await records.listAll('severityEntries')).toMatchObject([
          { date: '2027-01-05', pain: 8 },
        ]);
        expect(sync.store.getState().pendingCount).toBe(0);
      }
      expect(await countCloudEntries()).toBe(1);
    },
  );
});

test('a delete reaches the other phone, whose earlier edit cannot bring the entry back', async () => {
  const [first, second] = [await startOfflinePhone(), await startOfflinePhone()];
  await first.records.saveRecord('severityEntries', JANUARY_5_ENTRY);
  await syncInOrder(first, second);
  await second.records.saveRecord('severityEntries', { ...JANUARY_5_ENTRY, pain: 8 });
  first.phone.clock.skewMs = 1000;
  await first.records.deleteRecord('severityEntries', JANUARY_5_ENTRY);

  await syncInOrder(first, second);

  expect(await second.records.listAll('severityEntries')).toEqual([]);
  expect(await countCloudEntries()).toBe(0);
});

test('a battery reading on one phone does not undo "Replaced electrode" on the other', async () => {
  const [first, second] = [await startOfflinePhone(), await startOfflinePhone()];
  await first.records.saveRecord(
    'devices',
    buildDevice({ electrodeInstalledAt: 1, electrodeUsedMinutes: 1150 }),
  );
  await syncInOrder(first, second);
  const replacement = { electrodeInstalledAt: 2, electrodeUsedMinutes: 0 };
  await first.records.updateRecord('devices', TEST_DEVICE_ID, () => replacement);
  await second.records.updateReadings('devices', TEST_DEVICE_ID, () => ({ batteryPct: 41 }));

  await syncInOrder(second, first, second);

  expect(await first.records.listAll('devices')).toMatchObject([replacement]);
  expect(await second.records.listAll('devices')).toMatchObject([replacement]);
});

test('a change waits while the phone is signed out and is sent after the next sign-in', async () => {
  const client = await startOfflinePhone();
  await client.phone.authClient.signOut();
  await client.records.saveRecord('severityEntries', JANUARY_5_ENTRY);
  await syncInOrder(client);
  expect(client.sync.store.getState()).toMatchObject({
    pendingCount: 1,
    pushFailure: 'unauthorized',
  });

  await client.phone.authClient.signIn(account.email, account.password);
  await syncInOrder(client);

  expect(await countCloudEntries()).toBe(1);
});

test('a phone that is still signed in re-creates no document of a deleted account', async () => {
  const client = await startOfflinePhone();
  await client.records.saveRecord('severityEntries', JANUARY_5_ENTRY);
  await account.client.authClient.deleteAccount(account.uid);

  await syncInOrder(client);

  expect(client.sync.store.getState().pushFailure).toBe('unauthorized');
  expect(await listUserCollectionIds(account.uid)).toEqual([]);
});
