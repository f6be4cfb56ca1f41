import type { Deletion } from '../schemas/deletion';
import type { RecordByTable, TableName } from '../schemas/tables';

/** `permission-denied` is a refusal by the security rules; `unavailable` is any other failure. */
type CloudErrorCode = 'permission-denied' | 'unavailable';

export class CloudStoreError extends Error {
  override readonly name = 'CloudStoreError';

  constructor(
    readonly code: CloudErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Cloud request failed with code ${code}`, options);
  }
}

/** A document's position in the order of `syncedAt` and then id. */
export interface PagePosition {
  seconds: number;
  nanoseconds: number;
  id: string;
}

export interface PageQuery {
  /** The earliest `syncedAt` to include, in server time. */
  sinceMs: number;
  after: PagePosition | null;
  pageSize: number;
}

export interface CloudPage {
  /** Not validated, and without `syncedAt`. */
  documents: unknown[];
  /** Null if the page is shorter than `pageSize`. */
  nextPosition: PagePosition | null;
}

/** The documents under `users/{uid}`. A request rejects with `CloudStoreError` and has no timeout. */
export interface CloudStore {
  /** Denied if the stored document, or the record's deletion, has a later `updatedAt`. */
  writeRecord<T extends TableName>(uid: string, table: T, record: RecordByTable[T]): Promise<void>;
  /** Denied unless the document is absent or its deletion has a later `updatedAt`. */
  deleteRecord(uid: string, table: Deletion['table'], id: string): Promise<void>;
  /** Resolves to the unvalidated document, or to null if it is absent. */
  readRecord(uid: string, table: TableName, id: string): Promise<unknown>;
  readPage(uid: string, table: TableName, query: PageQuery): Promise<CloudPage>;
  countRecords(uid: string, table: TableName): Promise<number>;
  /** Epoch milliseconds on the clock that sets `syncedAt`. */
  readServerTime(uid: string): Promise<number>;
}
