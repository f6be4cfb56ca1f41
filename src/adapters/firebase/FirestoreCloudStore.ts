import {
  collection,
  type CollectionReference,
  deleteDoc,
  doc,
  type DocumentData,
  documentId,
  type Firestore,
  type FirestoreError,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  serverTimestamp,
  setDoc,
  setLogLevel,
  startAfter,
  startAt,
  Timestamp,
} from 'firebase/firestore/lite';

import {
  type CloudPage,
  type CloudStore,
  CloudStoreError,
  type PagePosition,
  type PageQuery,
} from '../../ports/CloudStore';
import type { Deletion } from '../../schemas/deletion';
import type { RecordByTable, TableName } from '../../schemas/tables';

/** Uses the Lite SDK, which has no offline queue or cache: each result is the server's answer. */
export class FirestoreCloudStore implements CloudStore {
  constructor(private readonly firestore: Firestore) {
    // The SDK would write each failed request, including its record, to the system log.
    setLogLevel('silent');
  }

  async writeRecord<T extends TableName>(
    uid: string,
    table: T,
    record: RecordByTable[T],
  ): Promise<void> {
    const reference = doc(this.getCollection(uid, table), record.id);
    // JSON turns -0 into 0. The SDK sends -0 as a double, which the rules deny for an integer.
    const fields = JSON.parse(JSON.stringify(record)) as DocumentData;
    await setDoc(reference, { ...fields, syncedAt: serverTimestamp() }).catch(throwCloudError);
  }

  async deleteRecord(uid: string, table: Deletion['table'], id: string): Promise<void> {
    await deleteDoc(doc(this.getCollection(uid, table), id)).catch(throwCloudError);
  }

  async readRecord(uid: string, table: TableName, id: string): Promise<unknown> {
    const snapshot = await getDoc(doc(this.getCollection(uid, table), id)).catch(throwCloudError);
    return snapshot.exists() ? getRecordFields(snapshot) : null;
  }

  async readPage(
    uid: string,
    table: TableName,
    { sinceMs, after, pageSize }: PageQuery,
  ): Promise<CloudPage> {
    const { docs } = await getDocs(
      query(
        this.getCollection(uid, table),
        orderBy('syncedAt'),
        orderBy(documentId()),
        after
          ? startAfter(new Timestamp(after.seconds, after.nanoseconds), after.id)
          : startAt(Timestamp.fromMillis(sinceMs)),
        limit(pageSize),
      ),
    ).catch(throwCloudError);
    const lastSnapshot = docs[pageSize - 1];
    return {
      documents: docs.map(getRecordFields),
      nextPosition: lastSnapshot ? getPosition(lastSnapshot) : null,
    };
  }

  async countRecords(uid: string, table: TableName): Promise<number> {
    const snapshot = await getCount(this.getCollection(uid, table)).catch(throwCloudError);
    return snapshot.data().count;
  }

  async readServerTime(uid: string): Promise<number> {
    const reference = doc(this.getCollection(uid, 'sync'), 'clock');
    await setDoc(reference, { syncedAt: serverTimestamp() }).catch(throwCloudError);
    const snapshot = await getDoc(reference).catch(throwCloudError);
    // Only the deletion of the account removes the clock document.
    if (!snapshot.exists()) throw new CloudStoreError('permission-denied');
    return getSyncedAt(snapshot).toMillis();
  }

  private getCollection(uid: string, name: TableName | 'sync'): CollectionReference {
    return collection(this.firestore, 'users', uid, name);
  }
}

function getRecordFields(snapshot: QueryDocumentSnapshot): DocumentData {
  const fields = snapshot.data();
  delete fields.syncedAt;
  return fields;
}

function getSyncedAt(snapshot: QueryDocumentSnapshot): Timestamp {
  return snapshot.get('syncedAt') as Timestamp;
}

function getPosition(snapshot: QueryDocumentSnapshot): PagePosition {
  const { seconds, nanoseconds } = getSyncedAt(snapshot);
  return { seconds, nanoseconds, id: snapshot.id };
}

function throwCloudError(error: FirestoreError): never {
  const isDenied = error.code === 'permission-denied' || error.code === 'unauthenticated';
  throw new CloudStoreError(isDenied ? 'permission-denied' : 'unavailable', { cause: error });
}
