import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { FieldValue, type Firestore, getFirestore } from 'firebase-admin/firestore';

import { type DemoOptions, generateDemoRecords } from './demoRecords';
import type { EmulatorSuite } from '../../scripts/emulatorSuites';
import { type RecordByTable, TABLE_NAMES, type TableName } from '../../src/schemas/tables';

const BATCH_SIZE = 500;

interface SeedOptions extends Pick<DemoOptions, 'dayCount' | 'nowMs' | 'timeZone'> {
  email: string;
  password: string;
}

interface TableRecord {
  table: TableName;
  record: RecordByTable[TableName];
}

/** Creates the account in the emulators of `suite`, with `dayCount` days of history. */
export async function seedAccount(suite: EmulatorSuite, options: SeedOptions): Promise<void> {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${suite.host}:${suite.ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${suite.host}:${suite.ports.firestore}`;
  const app = initializeApp({ projectId: suite.projectId }, randomUUID());
  try {
    const uid = await findOrCreateUser(getAuth(app), options);
    const records = generateDemoRecords({ ...options, uid, anchorMs: options.nowMs });
    await writeRecords(
      getFirestore(app),
      uid,
      TABLE_NAMES.flatMap((table) => records[table].map((record) => ({ table, record }))),
    );
  } finally {
    await deleteApp(app);
  }
}

async function findOrCreateUser(auth: Auth, { email, password }: SeedOptions): Promise<string> {
  const { users } = await auth.getUsers([{ email }]);
  return (users[0] ?? (await auth.createUser({ email, password }))).uid;
}

async function writeRecords(
  firestore: Firestore,
  uid: string,
  records: readonly TableRecord[],
): Promise<void> {
  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { table, record } of records.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(firestore.doc(`users/${uid}/${table}/${record.id}`), {
        ...record,
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  }
}
