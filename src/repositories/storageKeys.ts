import type { TableName } from '../schemas/tables';

/** One month of a history table (`YYYY-MM`), or the whole of a small table. */
export interface Partition<T extends TableName = TableName> {
  table: T;
  name: string;
}

/** Prefix of the values that belong to the phone and outlive a sign-out. */
export const PHONE_KEY_PREFIX = 'stillmere/phone/';

export function getUserKeyPrefix(uid: string): string {
  return `stillmere/users/${uid}/`;
}

export function getRecordsKey({ table, name }: Partition): string {
  return `records/${table}/${name}`;
}

export function getQueueKey({ table, name }: Partition): string {
  return `queue/${table}/${name}`;
}
