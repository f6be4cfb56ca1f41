import type { Deletion } from '../schemas/deletion';
import type { RecordByTable, TableName } from '../schemas/tables';

/** Fields that a phone changes without advancing `updatedAt`. */
const READING_FIELDS_BY_TABLE: { [T in TableName]?: readonly (keyof RecordByTable[T])[] } = {
  devices: ['batteryPct', 'batteryUpdatedAt', 'firmware', 'electrodeUsedMinutes'],
  therapySettings: ['syncedToDevice'],
};

interface LocalVersion<T extends TableName> {
  record: RecordByTable[T] | undefined;
  deletion: Deletion | undefined;
  isQueued: boolean;
}

/** A record wins a tie with its deletion, as in firestore.rules. */
export function isDeleted(record: { updatedAt: number }, deletion: Deletion | undefined): boolean {
  return deletion !== undefined && deletion.updatedAt > record.updatedAt;
}

/**
 * Last write wins. A tie goes to the cloud, unless the local record is queued or differs only in
 * its device readings.
 */
export function shouldAdoptCloudRecord<T extends TableName>(
  table: T,
  cloudRecord: RecordByTable[T],
  { record, deletion, isQueued }: LocalVersion<T>,
): boolean {
  if (isDeleted(cloudRecord, deletion)) return false;
  if (!record) return true;
  if (cloudRecord.updatedAt !== record.updatedAt) return cloudRecord.updatedAt > record.updatedAt;
  return !isQueued && !isSameEdit(table, cloudRecord, record);
}

function isSameEdit<T extends TableName>(
  table: T,
  first: RecordByTable[T],
  second: RecordByTable[T],
): boolean {
  return (Object.keys(first) as (keyof RecordByTable[T])[]).every(
    (field) =>
      READING_FIELDS_BY_TABLE[table]?.includes(field) ||
      JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}
