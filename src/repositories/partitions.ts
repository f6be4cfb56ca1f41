import type { Partition } from './storageKeys';
import { addDays, getLocalDate, getMonthStart } from '../domain/localDate';
import type { DateRange, LocalDate } from '../schemas/primitives';
import type { HistoryTableName, RecordByTable, TableName } from '../schemas/tables';

export type RecordDraft<T extends TableName> = Omit<RecordByTable[T], 'updatedAt'> & { id: string };

export const SMALL_TABLE_PARTITION_NAME = 'all';

// Instants are partitioned by their UTC date, so that a record's partition does not depend on
// its utcOffsetMinutes.
const PARTITION_DATE_GETTERS: { [T in TableName]?: (record: RecordDraft<T>) => LocalDate } = {
  severityEntries: (entry) => entry.date,
  sleepNights: (night) => night.nightOf,
  therapySessions: (session) => getLocalDate(session.startedAt, 0),
  weatherSnapshots: (snapshot) => getLocalDate(snapshot.observedAt, 0),
};

export function isHistoryTable(table: TableName): table is HistoryTableName {
  return table in PARTITION_DATE_GETTERS;
}

export function getPartitionName(date: LocalDate | null): string {
  return date === null ? SMALL_TABLE_PARTITION_NAME : date.slice(0, 7);
}

export function getPartitionDate<T extends TableName>(
  table: T,
  record: RecordDraft<T>,
): LocalDate | null {
  return PARTITION_DATE_GETTERS[table]?.(record) ?? null;
}

/** The margins cover UTC offsets and a session that began on the day before `range`. */
export function listPartitionsInRange(table: HistoryTableName, range: DateRange): Partition[] {
  const lastDate = addDays(range.endDate, 1);
  const partitions: Partition[] = [];
  let monthStart = getMonthStart(addDays(range.startDate, -2));
  while (monthStart <= lastDate) {
    partitions.push({ table, name: getPartitionName(monthStart) });
    monthStart = getMonthStart(monthStart, 1);
  }
  return partitions;
}
