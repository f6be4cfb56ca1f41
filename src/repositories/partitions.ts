import { groups } from 'd3-array';

import { addDays, getLocalDate, getMonthStart } from '../domain/localDate';
import type { Deletion } from '../schemas/deletion';
import type { DateRange, LocalDate } from '../schemas/primitives';
import type { HistoryTableName, RecordByTable, TableName } from '../schemas/tables';

import { getRecordsKey, parsePartitionKey, type Partition } from './storageKeys';

export type RecordDraft<T extends TableName> = Omit<RecordByTable[T], 'updatedAt'> & { id: string };

export const SMALL_TABLE_PARTITION_NAME = 'all';

export const DELETIONS_PARTITION: Partition<'deletions'> = {
  table: 'deletions',
  name: SMALL_TABLE_PARTITION_NAME,
};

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

function getPartitionName(date: LocalDate | null): string {
  return date === null ? SMALL_TABLE_PARTITION_NAME : date.slice(0, 7);
}

export function getPartitionDate<T extends TableName>(
  table: T,
  record: RecordDraft<T>,
): LocalDate | null {
  return PARTITION_DATE_GETTERS[table]?.(record) ?? null;
}

export function getPartition<T extends TableName>(table: T, record: RecordDraft<T>): Partition<T> {
  return { table, name: getPartitionName(getPartitionDate(table, record)) };
}

export function getDeletedRecordPartition({ table, date }: Deletion): Partition {
  return { table, name: getPartitionName(date) };
}

export function groupByPartition<Item, T extends TableName>(
  items: readonly Item[],
  getItemPartition: (item: Item) => Partition<T>,
): [Partition<T>, Item[]][] {
  return groups(items, (item) => getRecordsKey(getItemPartition(item))).map(([key, members]) => [
    parsePartitionKey(key) as Partition<T>,
    members,
  ]);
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
