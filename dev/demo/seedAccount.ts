import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import {
  type CollectionReference,
  FieldValue,
  type Firestore,
  getFirestore,
} from 'firebase-admin/firestore';

import type { EmulatorSuite } from '../../scripts/emulatorSuites';
import { localDateSchema, timestampSchema } from '../../src/schemas/primitives';
import { TABLE_NAMES } from '../../src/schemas/tables';

import type { RecordsByTable } from './demoHistory';
import { type DemoOptions, generateDemoRecords } from './demoRecords';

const BATCH_SIZE = 500;

interface SeedOptions extends Pick<DemoOptions, 'dayCount' | 'nowMs' | 'timeZone'> {
  email: string;
  password: string;
}

/**
 * Creates the account in the emulators of `suite`, with `dayCount` days of history. A later call
 * for the same `email` only appends check-ins and weather.
 */
export async function seedAccount(suite: EmulatorSuite, options: SeedOptions): Promise<void> {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${suite.host}:${suite.ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${suite.host}:${suite.ports.firestore}`;
  const app = initializeApp({ projectId: suite.projectId }, randomUUID());
  try {
    const uid = await findOrCreateUser(getAuth(app), options);
    await seedRecords(getFirestore(app), { ...options, uid });
  } finally {
    await deleteApp(app);
  }
}

async function findOrCreateUser(auth: Auth, { email, password }: SeedOptions): Promise<string> {
  const { users } = await auth.getUsers([{ email }]);
  return (users[0] ?? (await auth.createUser({ email, password }))).uid;
}

async function seedRecords(
  firestore: Firestore,
  options: Omit<DemoOptions, 'anchorMs'>,
): Promise<void> {
  const marker = await firestore.doc(`demoSeeds/${options.uid}`).get();
  if (marker.exists) {
    const anchorMs = timestampSchema.parse(marker.get('anchorMs'));
    await appendRecords(firestore, { ...options, anchorMs });
  } else {
    const anchorMs = options.nowMs;
    await writeRecords(firestore, options.uid, generateDemoRecords({ ...options, anchorMs }));
    // Written last, so that an interrupted seeding starts again.
    await marker.ref.set({ anchorMs });
  }
}

/** Appends no session or night: the device simulator logs those, also for time that it missed. */
async function appendRecords(firestore: Firestore, options: DemoOptions): Promise<void> {
  const user = firestore.doc(`users/${options.uid}`);
  const [maxDate, maxObservedAt, deletions] = await Promise.all([
    readMaxValue(user.collection('severityEntries'), 'date'),
    readMaxValue(user.collection('weatherSnapshots'), 'observedAt'),
    user.collection('deletions').get(),
  ]);
  const lastEntryDate = localDateSchema.default('').parse(maxDate);
  const lastObservedAt = timestampSchema.default(0).parse(maxObservedAt);
  const deletedIds = new Set(deletions.docs.map(({ id }) => id));
  const { severityEntries, weatherSnapshots } = generateDemoRecords(options);
  await writeRecords(firestore, options.uid, {
    severityEntries: severityEntries.filter(
      ({ date, id }) => date > lastEntryDate && !deletedIds.has(id),
    ),
    weatherSnapshots: weatherSnapshots.filter(({ observedAt }) => observedAt > lastObservedAt),
  });
}

/** Resolves to undefined if `collection` is empty. */
async function readMaxValue(collection: CollectionReference, fieldName: string): Promise<unknown> {
  const { docs } = await collection.orderBy(fieldName, 'desc').limit(1).get();
  return docs[0]?.get(fieldName);
}

async function writeRecords(
  firestore: Firestore,
  uid: string,
  records: Partial<RecordsByTable>,
): Promise<void> {
  const writes = TABLE_NAMES.flatMap((table) =>
    (records[table] ?? []).map((record) => ({ table, record })),
  );
  for (let startIndex = 0; startIndex < writes.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { table, record } of writes.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(firestore.doc(`users/${uid}/${table}/${record.id}`), {
        ...record,
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  }
}
