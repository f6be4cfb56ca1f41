import { EMULATOR_SUITES } from '../../scripts/emulatorSuites';
import { buildSeverityEntry, buildSleepNight } from '../support/builders';
import {
  createEmulatorAccount,
  createFirebaseClient,
  disposeFirebaseClients,
  hasAuthUser,
  listUserCollectionIds,
  readDeletionMarkerFields,
  removeAuthUser,
} from '../support/emulatorAccounts';

afterAll(disposeFirebaseClients);

async function createAccountWithData() {
  const account = await createEmulatorAccount();
  await account.client.cloudStore.writeRecord(account.uid, 'severityEntries', buildSeverityEntry());
  await account.client.cloudStore.writeRecord(account.uid, 'sleepNights', buildSleepNight());
  return account;
}

async function readAccountState(uid: string) {
  return { hasAuthUser: await hasAuthUser(uid), collectionIds: await listUserCollectionIds(uid) };
}

const INTACT = { hasAuthUser: true, collectionIds: ['severityEntries', 'sleepNights'] };
const DELETED = { hasAuthUser: false, collectionIds: [] };

/** Emulator ID tokens are unsigned, so a test can build one with an earlier `auth_time`. */
async function callAfterSignIn(uid: string, signInAgeMinutes: number) {
  const { host, ports, projectId } = EMULATOR_SUITES.test;
  const claims = { sub: uid, auth_time: Date.now() / 1000 - signInAgeMinutes * 60 };
  const [header, payload] = [{ alg: 'none' }, claims].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  const url = `http://${host}:${ports.functions}/${projectId}/us-central1/deleteAccount`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: `Bearer ${header}.${payload}.`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
  });
  return response.json();
}

test('deletes the documents and the auth user of the caller, and of no one else', async () => {
  const [caller, other] = await Promise.all([createAccountWithData(), createAccountWithData()]);

  await caller.client.authClient.deleteAccount(caller.uid);

  expect(await readAccountState(caller.uid)).toEqual(DELETED);
  expect(await readAccountState(other.uid)).toEqual(INTACT);
});

test('refuses the uid of another account, and deletes neither', async () => {
  const [caller, other] = await Promise.all([createAccountWithData(), createAccountWithData()]);

  await expect(caller.client.authClient.deleteAccount(other.uid)).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });

  expect(await readAccountState(caller.uid)).toEqual(INTACT);
  expect(await readAccountState(other.uid)).toEqual(INTACT);
});

test('refuses a signed-out caller', async () => {
  const { uid } = await createAccountWithData();

  await expect(createFirebaseClient().authClient.deleteAccount(uid)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });

  expect(await readAccountState(uid)).toEqual(INTACT);
});

test('accepts a sign-in of 4 minutes ago', async () => {
  const { uid } = await createAccountWithData();

  await callAfterSignIn(uid, 4);

  expect(await readAccountState(uid)).toEqual(DELETED);
});

test('refuses a sign-in of 6 minutes ago', async () => {
  const { uid } = await createAccountWithData();

  const response = await callAfterSignIn(uid, 6);

  expect(response.error.status).toBe('FAILED_PRECONDITION');
  expect(await readAccountState(uid)).toEqual(INTACT);
});

test('a repeated call succeeds without a recent sign-in', async () => {
  const { uid, client } = await createAccountWithData();
  await client.authClient.deleteAccount(uid);

  expect(await callAfterSignIn(uid, 30)).toEqual({ result: null });
});

test('a phone that has lost its sign-in can confirm that its account is gone', async () => {
  const { uid, client } = await createAccountWithData();
  await client.authClient.deleteAccount(uid);
  await client.authClient.signOut();

  await expect(client.authClient.deleteAccount(uid)).resolves.toBeUndefined();
});

test('a missing auth user whose documents remain is not confirmed as deleted', async () => {
  const { uid } = await createAccountWithData();
  await removeAuthUser(uid);

  await expect(createFirebaseClient().authClient.deleteAccount(uid)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('the marker holds only an expiry time, which outlasts an ID token', async () => {
  const { uid, client } = await createAccountWithData();

  await client.authClient.deleteAccount(uid);

  const fields = await readDeletionMarkerFields(uid);
  expect(Object.keys(fields)).toEqual(['expiresAt']);
  expect(Date.parse(fields.expiresAt.timestampValue)).toBeGreaterThan(Date.now() + 3_600_000);
});

test('a second phone that is still signed in cannot re-create a document', async () => {
  const { uid, email, password, client } = await createAccountWithData();
  const secondPhone = createFirebaseClient();
  await secondPhone.authClient.signIn(email, password);
  await secondPhone.cloudStore.writeRecord(uid, 'sleepNights', buildSleepNight());

  await client.authClient.deleteAccount(uid);

  await expect(
    secondPhone.cloudStore.writeRecord(uid, 'sleepNights', buildSleepNight()),
  ).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await readAccountState(uid)).toEqual(DELETED);
});
