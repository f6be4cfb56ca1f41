import { type RecordByTable, SCHEMA_BY_TABLE, type TableName } from '../../schemas/tables';

import type { SyncContext } from './syncContext';

/** Merges the valid `documents` and resolves to them. The others are skipped and reported. */
export async function mergeDocuments<T extends TableName>(
  { crashReporter, syncRepository }: SyncContext,
  table: T,
  documents: readonly unknown[],
): Promise<RecordByTable[T][]> {
  const records = documents
    .map((document) => SCHEMA_BY_TABLE[table].safeParse(document).data)
    .filter((record) => record !== undefined);
  if (records.length < documents.length) {
    crashReporter.reportError(
      new Error(`Skipped ${documents.length - records.length} invalid documents of table ${table}`),
      'sync.invalidDocument',
    );
  }
  await syncRepository.mergeRecords(table, records);
  return records;
}
