import type { LocalDate } from '../schemas/primitives';
import type { HistoryTableName } from '../schemas/tables';

import { getRecordsKey } from './storageKeys';
import type { UserDatabase } from './UserDatabase';

/** The first day of each month in which `table` has a partition, oldest first. Reads keys only. */
export async function listStoredMonths(
  database: UserDatabase,
  table: HistoryTableName,
): Promise<LocalDate[]> {
  const keyPrefix = getRecordsKey({ table, name: '' });
  const keys = await database.runExclusive(() => database.store.listKeys(keyPrefix));
  return keys.map((key) => `${key.slice(keyPrefix.length)}-01`);
}
