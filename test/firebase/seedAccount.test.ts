import { randomUUID } from 'node:crypto';

import { seedAccount } from '../../dev/demo/seedAccount';
import { EMULATOR_SUITES } from '../../scripts/emulatorSuites';
import { getProfileId, getSeverityEntryId } from '../../src/domain/recordIds';
import type { TableName } from '../../src/schemas/tables';
import { buildSeverityEntry, buildUserProfile } from '../support/builders';
import { createFirebaseClient, disposeFirebaseClients } from '../support/emulatorAccounts';

const FIRST_RUN_MS = Date.parse('2025-03-20T09:41:00-05:00');
const LATER_RUN_MS = Date.parse('2025-03-22T09:41:00-05:00');
const COUNTED_TABLES: TableName[] = [
  'severityEntries',
  'weatherSnapshots',
  'sleepNights',
  'therapySessions',
];

afterAll(disposeFirebaseClients);

async function createSeededAccount() {
  const email = `${randomUUID()}@example.com`;
  const password = randomUUID();
  const options = { email, password, dayCount: 3, timeZone: 'America/Chicago' };
  await seedAccount(EMULATOR_SUITES.test, { ...options, nowMs: FIRST_RUN_MS });
  const { authClient, cloudStore } = createFirebaseClient();
  const { uid } = await authClient.signIn(email, password);

  async function countRecords() {
    const counts = COUNTED_TABLES.map(async (table) => [
      table,
      await cloudStore.countRecords(uid, table),
    ]);
    return Object.fromEntries(await Promise.all(counts));
  }
  function seedTwoDaysLater() {
    return seedAccount(EMULATOR_SUITES.test, { ...options, nowMs: LATER_RUN_MS });
  }
  return { uid, userId: getProfileId(uid), cloudStore, countRecords, seedTwoDaysLater };
}

test('the seeded user can sign in and read the history', async () => {
  const { countRecords } = await createSeededAccount();

  expect(await countRecords()).toMatchObject({
    severityEntries: 2,
    weatherSnapshots: 7,
    sleepNights: 2,
  });
});

test('a later run appends check-ins and weather, and leaves the device log alone', async () => {
  const { countRecords, seedTwoDaysLater } = await createSeededAccount();
  const firstCounts = await countRecords();

  await seedTwoDaysLater();

  expect(await countRecords()).toEqual({
    ...firstCounts,
    severityEntries: 4,
    weatherSnapshots: 13,
  });
});

test('a later run keeps the records that the app wrote', async () => {
  const { uid, userId, cloudStore, seedTwoDaysLater } = await createSeededAccount();
  const updatedAt = FIRST_RUN_MS;
  const profile = buildUserProfile({ id: userId, authSubject: uid, zipCode: '02134', updatedAt });
  const entry = buildSeverityEntry({ userId, date: '2025-03-20', total: 10, updatedAt });
  await cloudStore.writeRecord(uid, 'profiles', profile);
  await cloudStore.writeRecord(uid, 'severityEntries', entry);

  await seedTwoDaysLater();

  expect(await cloudStore.readRecord(uid, 'profiles', profile.id)).toEqual(profile);
  expect(await cloudStore.readRecord(uid, 'severityEntries', entry.id)).toEqual(entry);
});

test('a later run does not restore a deleted check-in', async () => {
  const { uid, userId, cloudStore, seedTwoDaysLater } = await createSeededAccount();
  const id = getSeverityEntryId(userId, '2025-03-19');
  await cloudStore.writeRecord(uid, 'deletions', {
    id,
    table: 'severityEntries',
    date: '2025-03-19',
    updatedAt: FIRST_RUN_MS,
  });
  await cloudStore.deleteRecord(uid, 'severityEntries', id);

  await seedTwoDaysLater();

  expect(await cloudStore.readRecord(uid, 'severityEntries', id)).toBeNull();
});
