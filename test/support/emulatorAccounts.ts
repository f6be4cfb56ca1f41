import './nodeFetch';

import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createEmulatorAdapters } from '../../dev/emulatorAdapters';
import { EMULATOR_SUITES } from '../../scripts/emulatorSuites';

const { host, ports, projectId } = EMULATOR_SUITES.test;
const DOCUMENTS_URL = `http://${host}:${ports.firestore}/v1/projects/${projectId}/databases/(default)/documents`;
const ACCOUNTS_URL = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts`;

/** The real Firebase adapters of one phone, signed out. */
export function createFirebaseClient() {
  return createEmulatorAdapters(EMULATOR_SUITES.test, inMemoryPersistence, randomUUID());
}

export async function disposeFirebaseClients() {
  await Promise.all(getApps().map(deleteApp));
}

/** Signs up a new account. The returned `client` is signed in to it. */
export async function createEmulatorAccount() {
  const client = createFirebaseClient();
  const password = randomUUID();
  const user = await client.authClient.signUp(`${randomUUID()}@example.com`, password);
  return { ...user, password, client };
}

/** The emulators let the token `owner` bypass the security rules. */
async function sendAdminRequest(url: string, body?: object) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`Request to ${url} failed with status ${response.status}`);
  return response.json();
}

export async function listUserCollectionIds(uid: string): Promise<string[]> {
  const url = `${DOCUMENTS_URL}/users/${uid}:listCollectionIds`;
  return (await sendAdminRequest(url, {})).collectionIds ?? [];
}

export async function readDeletionMarkerFields(uid: string) {
  return (await sendAdminRequest(`${DOCUMENTS_URL}/deletedAccounts/${uid}`)).fields;
}

export async function hasAuthUser(uid: string): Promise<boolean> {
  return 'users' in (await sendAdminRequest(`${ACCOUNTS_URL}:lookup`, { localId: [uid] }));
}

/** Leaves the user's documents, as the Firebase console does. */
export async function removeAuthUser(uid: string) {
  await sendAdminRequest(`${ACCOUNTS_URL}:delete`, { localId: uid });
}
