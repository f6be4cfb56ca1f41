import type { TableName } from '../schemas/tables';

/** One month of a history table (`YYYY-MM`), or the whole of a small table. */
export interface Partition<T extends TableName = TableName> {
  table: T;
  name: string;
}

/** Prefix of the values that belong to the phone and outlive a sign-out. */
export const PHONE_KEY_PREFIX = 'stillmere/phone/';

// These keys and prefixes follow the prefix of their user.
export const RECORDS_KEY_PREFIX = 'records/';
export const QUEUE_KEY_PREFIX = 'queue/';
export const VALUES_KEY_PREFIX = 'values/';
export const QUARANTINE_KEY_PREFIX = 'quarantine/';
export const QUEUE_INDEX_KEY = 'queueIndex';
export const PULL_CURSORS_KEY = 'pullCursors';

export function getUserKeyPrefix(uid: string): string {
  return `stillmere/users/${uid}/`;
}

export function getRecordsKey({ table, name }: Partition): string {
  return `${RECORDS_KEY_PREFIX}${table}/${name}`;
}

export function getQueueKey({ table, name }: Partition): string {
  return `${QUEUE_KEY_PREFIX}${table}/${name}`;
}

/** The inverse of `getRecordsKey` and `getQueueKey`. */
export function parsePartitionKey(key: string): Partition {
  const [, table, name] = key.split('/') as [string, TableName, string];
  return { table, name };
}
