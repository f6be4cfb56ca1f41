import { isDeleted } from '../domain/conflictResolution';
import type { Clock } from '../ports/Clock';
import type { Unsubscribe } from '../ports/subscription';
import type { Deletion } from '../schemas/deletion';
import type { DateRange } from '../schemas/primitives';
import {
  type HistoryTableName,
  type RecordByTable,
  SCHEMA_BY_TABLE,
  type SmallTableName,
  type TableName,
} from '../schemas/tables';
import type { TherapySession } from '../schemas/therapySession';

import { createDateRangeFilters } from './dateRangeFilters';
import {
  DELETIONS_PARTITION,
  getPartition,
  getPartitionDate,
  groupByPartition,
  isHistoryTable,
  listPartitionsInRange,
  type RecordDraft,
  SMALL_TABLE_PARTITION_NAME,
} from './partitions';
import { getRecordsKey } from './storageKeys';
import type { UserDatabase } from './UserDatabase';

/** Returns the fields to change, given the stored record. It runs under the lock. */
type RecordUpdater<T extends TableName> = (record: RecordByTable[T]) => Partial<RecordByTable[T]>;

/**
 * Reads and writes one user's records. A write rejects if validation or storage fails; a read
 * does not validate. A queue item is always written before its record.
 */
export class RecordRepository {
  constructor(
    private readonly database: UserDatabase,
    private readonly clock: Clock,
  ) {}

  /** Fires for local writes and for records merged from the cloud. */
  subscribeToChanges(listener: (table: TableName) => void): Unsubscribe {
    return this.database.changeListeners.subscribe(listener);
  }

  /** Unordered. For a history table this reads every stored month. */
  listAll<T extends TableName>(table: T): Promise<RecordByTable[T][]> {
    const { store } = this.database;
    return this.database.runExclusive(async () =>
      store.readArrays<RecordByTable[T]>(
        isHistoryTable(table)
          ? await store.listKeys(getRecordsKey({ table, name: '' }))
          : [getRecordsKey({ table, name: SMALL_TABLE_PARTITION_NAME })],
      ),
    );
  }

  /** Unordered. */
  async listInRange<T extends HistoryTableName>(
    table: T,
    range: DateRange,
  ): Promise<RecordByTable[T][]> {
    const keys = listPartitionsInRange(table, range).map(getRecordsKey);
    const records = await this.database.runExclusive(() =>
      this.database.store.readArrays<RecordByTable[T]>(keys),
    );
    return records.filter(createDateRangeFilters(range)[table]);
  }

  /** Creates or replaces a record, advances its `updatedAt` and queues it for backup. */
  saveRecord<T extends TableName>(table: T, draft: RecordDraft<T>): Promise<RecordByTable[T]> {
    return this.database.runExclusive(() => this.writeDraft(table, draft, { isQueued: true }));
  }

  /** Changes fields of a stored record as one read-modify-write; otherwise like `saveRecord`. */
  updateRecord<T extends SmallTableName>(
    table: T,
    id: string,
    getChanges: RecordUpdater<T>,
  ): Promise<RecordByTable[T]> {
    return this.database.runExclusive(async () => {
      const stored = await this.getRequiredRecord(table, id);
      return this.writeDraft(table, { ...stored, ...getChanges(stored) }, { isQueued: true });
    });
  }

  /**
   * Stores device readings. `updatedAt` stays and nothing is queued, so that a reading cannot
   * override an edit made on another phone.
   */
  updateReadings<T extends 'devices' | 'therapySettings'>(
    table: T,
    id: string,
    getChanges: RecordUpdater<T>,
  ): Promise<RecordByTable[T]> {
    return this.database.runExclusive(async () => {
      const stored = await this.getRequiredRecord(table, id);
      const record = SCHEMA_BY_TABLE[table].parse({ ...stored, ...getChanges(stored) });
      const partition = { table, name: SMALL_TABLE_PARTITION_NAME };
      const recordsById = await this.database.readPartition(partition);
      await this.database.writePartition(partition, recordsById.set(id, record));
      return record;
    });
  }

  /**
   * Stores and queues the `records` that are neither stored nor deleted, keeping their
   * `updatedAt`. The caller validates them.
   */
  insertMissingRecords<T extends TableName>(
    table: T,
    records: readonly RecordByTable[T][],
  ): Promise<void> {
    const recordsByPartition = groupByPartition(records, (record) => getPartition(table, record));
    return this.database.runExclusive(async () => {
      const deletionsById = await this.database.readPartition(DELETIONS_PARTITION);
      for (const [partition, candidates] of recordsByPartition) {
        const recordsById = await this.database.readPartition(partition);
        const missingRecords = candidates.filter(
          (record) =>
            !recordsById.has(record.id) && !isDeleted(record, deletionsById.get(record.id)),
        );
        if (missingRecords.length === 0) continue;
        for (const record of missingRecords) recordsById.set(record.id, record);
        const missingIds = missingRecords.map((record) => record.id);
        await this.database.queue.enqueueRecords(partition, missingIds, 'upsert');
        await this.database.writePartition(partition, recordsById);
      }
    });
  }

  /** Stores a session without queueing it for backup. */
  saveProvisionalSession(draft: RecordDraft<'therapySessions'>): Promise<TherapySession> {
    return this.database.runExclusive(() =>
      this.writeDraft('therapySessions', draft, { isQueued: false }),
    );
  }

  /** Removes a session from this phone only. */
  discardProvisionalSession(session: TherapySession): Promise<void> {
    return this.database.runExclusive(async () => {
      const partition = getPartition('therapySessions', session);
      const recordsById = await this.database.readPartition(partition);
      if (recordsById.delete(session.id))
        await this.database.writePartition(partition, recordsById);
    });
  }

  /** Removes a check-in or a tag on this phone and, through the queue, on every other. */
  deleteRecord<T extends Deletion['table']>(table: T, record: RecordByTable[T]): Promise<void> {
    return this.database.runExclusive(async () => {
      const partition = getPartition(table, record);
      const recordsById = await this.database.readPartition(partition);
      const updatedAt = await this.getNextUpdatedAt(record.id, recordsById.get(record.id));
      const deletion = { id: record.id, table, date: getPartitionDate(table, record), updatedAt };
      const deletionsById = await this.database.readPartition(DELETIONS_PARTITION);
      await this.database.queue.enqueueRecords(partition, [record.id], 'delete');
      await this.database.writePartition(
        DELETIONS_PARTITION,
        deletionsById.set(record.id, deletion),
      );
      recordsById.delete(record.id);
      await this.database.writePartition(partition, recordsById);
    });
  }

  private async getRequiredRecord<T extends SmallTableName>(
    table: T,
    id: string,
  ): Promise<RecordByTable[T]> {
    const partition = { table, name: SMALL_TABLE_PARTITION_NAME };
    const record = (await this.database.readPartition(partition)).get(id);
    if (!record) throw new Error(`Table ${table} has no record with id ${id}`);
    return record;
  }

  private async writeDraft<T extends TableName>(
    table: T,
    draft: RecordDraft<T>,
    { isQueued }: { isQueued: boolean },
  ): Promise<RecordByTable[T]> {
    const partition = getPartition(table, draft);
    const recordsById = await this.database.readPartition(partition);
    const updatedAt = await this.getNextUpdatedAt(draft.id, recordsById.get(draft.id));
    const record = SCHEMA_BY_TABLE[table].parse({ ...draft, updatedAt });
    if (isQueued) await this.database.queue.enqueueRecords(partition, [record.id], 'upsert');
    await this.database.writePartition(partition, recordsById.set(record.id, record));
    return record;
  }

  /** Later than the stored record and than its deletion, even if the clock was set back. */
  private async getNextUpdatedAt(id: string, stored?: { updatedAt: number }): Promise<number> {
    const deletion = (await this.database.readPartition(DELETIONS_PARTITION)).get(id);
    const previousUpdatedAt = Math.max(stored?.updatedAt ?? 0, deletion?.updatedAt ?? 0);
    return Math.max(this.clock.getNowMs(), previousUpdatedAt + 1);
  }
}
