import {
  type CloudPage,
  CloudStoreError,
  type PagePosition,
  type PageQuery,
} from '../../src/ports/CloudStore';
import type { Deletion } from '../../src/schemas/deletion';
import type { RecordByTable, TableName } from '../../src/schemas/tables';

interface StoredDocument<T extends TableName> {
  record: RecordByTable[T];
  syncedAtMs: number;
}

/** The server's documents, under the conflict rule of firestore.rules. Its clock is `Date.now()`. */
export class FakeCloudBackend {
  private readonly collectionsByPath = new Map<string, Map<string, StoredDocument<TableName>>>();

  listRecords<T extends TableName>(uid: string, table: T): RecordByTable[T][] {
    return [...this.getCollection(uid, table).values()].map(({ record }) => record);
  }

  readRecord<T extends TableName>(uid: string, table: T, id: string): RecordByTable[T] | null {
    return this.getCollection(uid, table).get(id)?.record ?? null;
  }

  writeRecord<T extends TableName>(
    uid: string,
    table: T,
    record: RecordByTable[T],
    syncedAtMs = Date.now(),
  ): void {
    const storedVersions = [table, 'deletions' as const].map((name) =>
      this.readRecord(uid, name, record.id),
    );
    if (storedVersions.some((stored) => stored && stored.updatedAt > record.updatedAt)) {
      throw new CloudStoreError('permission-denied');
    }
    this.getCollection(uid, table).set(record.id, { record, syncedAtMs });
  }

  deleteRecord(uid: string, table: Deletion['table'], id: string): void {
    const record = this.readRecord(uid, table, id);
    const deletion = this.readRecord(uid, 'deletions', id);
    if (record && !(deletion && deletion.updatedAt > record.updatedAt)) {
      throw new CloudStoreError('permission-denied');
    }
    this.getCollection(uid, table).delete(id);
  }

  readPage(uid: string, table: TableName, { sinceMs, after, pageSize }: PageQuery): CloudPage {
    const entries = [...this.getCollection(uid, table).values()]
      .filter(({ syncedAtMs }) => syncedAtMs >= sinceMs)
      .map((document) => ({ record: document.record, position: getPosition(document) }))
      .filter(({ position }) => !after || comparePositions(position, after) > 0)
      .sort((first, second) => comparePositions(first.position, second.position))
      .slice(0, pageSize);
    return {
      documents: entries.map(({ record }) => record),
      nextPosition: entries[pageSize - 1]?.position ?? null,
    };
  }

  private getCollection<T extends TableName>(
    uid: string,
    table: T,
  ): Map<string, StoredDocument<T>> {
    const path = `${uid}/${table}`;
    if (!this.collectionsByPath.has(path)) this.collectionsByPath.set(path, new Map());
    return this.collectionsByPath.get(path) as Map<string, StoredDocument<T>>;
  }
}

function getPosition({ record, syncedAtMs }: StoredDocument<TableName>): PagePosition {
  return {
    seconds: Math.floor(syncedAtMs / 1000),
    nanoseconds: (syncedAtMs % 1000) * 1_000_000,
    id: record.id,
  };
}

function comparePositions(first: PagePosition, second: PagePosition): number {
  return (
    first.seconds - second.seconds ||
    first.nanoseconds - second.nanoseconds ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}
