import { isDeleted } from '../../domain/conflictResolution';
import type { PendingChange } from '../../repositories/SyncRepository';
import { DELETABLE_TABLE_NAMES } from '../../schemas/deletion';
import type { RecordByTable, TableName } from '../../schemas/tables';

import { mergeDocuments } from './mergeDocuments';
import type { SyncContext } from './syncContext';
import { isPermissionDenied } from './syncFailure';

/**
 * `superseded`: the cloud has a later version, which is now stored on the phone. `rejected`: the
 * rules deny the change for another reason. Rejects if a request fails or reading is denied too.
 */
export async function sendChange(
  context: SyncContext,
  change: PendingChange,
): Promise<'accepted' | 'superseded' | 'rejected'> {
  try {
    await writeChange(context, change);
    return 'accepted';
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    return (await adoptLaterVersion(context, change)) ? 'superseded' : 'rejected';
  }
}

async function writeChange(
  { cloudStore, requests, uid }: SyncContext,
  { op, record, partition }: PendingChange,
): Promise<void> {
  if (op === 'upsert') {
    await requests.runRequest(() => cloudStore.writeRecord(uid, partition.table, record));
  } else {
    await requests.runRequest(() => cloudStore.writeRecord(uid, 'deletions', record));
    await requests.runRequest(() => cloudStore.deleteRecord(uid, record.table, record.id));
  }
}

/** Resolves to true if the cloud's record or deletion wins against `change`. */
async function adoptLaterVersion(context: SyncContext, change: PendingChange): Promise<boolean> {
  const { table } = change.partition;
  const { id, updatedAt } = change.record;
  const isDeletable = DELETABLE_TABLE_NAMES.some((name) => name === table);
  const deletion = isDeletable ? await pullRecord(context, 'deletions', id) : undefined;
  const record = await pullRecord(context, table, id);

  if (deletion && deletion.updatedAt > updatedAt) return true;
  if (!record) return false;
  return change.op === 'delete' ? !isDeleted(record, change.record) : record.updatedAt > updatedAt;
}

async function pullRecord<T extends TableName>(
  context: SyncContext,
  table: T,
  id: string,
): Promise<RecordByTable[T] | undefined> {
  const { cloudStore, requests, uid } = context;
  const document = await requests.runRequest(() => cloudStore.readRecord(uid, table, id));
  const [record] = await mergeDocuments(context, table, document === null ? [] : [document]);
  return record;
}
