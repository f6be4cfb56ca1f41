import { isDeleted, shouldAdoptCloudRecord } from '../domain/conflictResolution';
import type { Deletion } from '../schemas/deletion';
import type { SyncFailure } from '../schemas/syncQueueItem';
import type { RecordByTable, TableName } from '../schemas/tables';

import {
  DELETIONS_PARTITION,
  getDeletedRecordPartition,
  getPartition,
  groupByPartition,
} from './partitions';
import type { CursorByTable } from './PullCursors';
import type { Partition } from './storageKeys';
import type { UserDatabase } from './UserDatabase';

/** The later of a stored record and its stored deletion. */
type StoredVersion =
  { op: 'upsert'; record: RecordByTable[TableName] } | { op: 'delete'; record: Deletion };

export type PendingChange = StoredVersion & { partition: Partition; attempts: number };

export interface PushOutcome {
  change: PendingChange;
  /** Null if the cloud holds this version or a later one. */
  failure: SyncFailure | null;
}

/** The sync service's access to one user's queue, cursors and records. */
export class SyncRepository {
  constructor(private readonly database: UserDatabase) {}

  countPendingChanges(): Promise<number> {
    return this.database.runExclusive(() => this.database.queue.countItems());
  }

  /** Takes the lock once per partition, so that a long backlog does not delay the screens. */
  async listPendingChanges(): Promise<PendingChange[]> {
    const { database } = this;
    const changes: PendingChange[] = [];
    for (const partition of await database.runExclusive(() => database.queue.listPartitions())) {
      changes.push(...(await database.runExclusive(() => this.resolveItems(partition))));
    }
    return changes;
  }

  /** Dequeues each success and counts each failure, unless the record changed after it was sent. */
  async saveOutcomes(outcomes: readonly PushOutcome[]): Promise<void> {
    const { queue } = this.database;
    for (const [partition, group] of groupByPartition(outcomes, ({ change }) => change.partition)) {
      await this.database.runExclusive(async () => {
        const items = await queue.readItems(partition);
        const versionsById = await this.readVersions(partition, [...items.keys()]);
        for (const { change, failure } of group) {
          const { id, updatedAt } = change.record;
          const item = items.get(id);
          if (!item || versionsById.get(id)?.record.updatedAt !== updatedAt) continue;
          if (failure) items.set(id, { ...item, attempts: item.attempts + 1, lastError: failure });
          else items.delete(id);
        }
        await queue.writeItems(partition, items);
      });
    }
  }

  /** Stores the validated `cloudRecords` that win. A partition without a winner is not written. */
  async mergeRecords<T extends TableName>(
    table: T,
    cloudRecords: readonly RecordByTable[T][],
  ): Promise<void> {
    const groups = groupByPartition(cloudRecords, (record) => getPartition(table, record));
    for (const [partition, group] of groups) {
      await this.database.runExclusive(async () => {
        const adoptedIds = await this.adoptRecords(partition, group);
        if (table === 'deletions') await this.applyDeletions(group as Deletion[], adoptedIds);
      });
    }
  }

  readCursors(): Promise<CursorByTable> {
    return this.database.runExclusive(() => this.database.cursors.readCursors());
  }

  advanceCursor(
    table: TableName,
    previousCursorMs: number | undefined,
    cursorMs: number,
  ): Promise<void> {
    return this.database.runExclusive(() =>
      this.database.cursors.advanceCursor(table, previousCursorMs, cursorMs),
    );
  }

  /** Also completes an interrupted delete, and discards the item of an interrupted first save. */
  private async resolveItems(partition: Partition): Promise<PendingChange[]> {
    const { queue } = this.database;
    await this.removeDeletedRecords(partition);
    const items = await queue.readItems(partition);
    const versionsById = await this.readVersions(partition, [...items.keys()]);
    // An index entry without items remains after an interruption between the two writes.
    if (versionsById.size < items.size || items.size === 0) {
      await queue.writeItems(partition, new Map([...items].filter(([id]) => versionsById.has(id))));
    }
    return [...items.values()].flatMap(({ recordId, attempts }) => {
      const version = versionsById.get(recordId);
      return version ? [{ ...version, partition, attempts }] : [];
    });
  }

  private async readVersions(
    partition: Partition,
    ids: readonly string[],
  ): Promise<Map<string, StoredVersion>> {
    const recordsById = await this.database.readPartition(partition);
    const deletionsById = await this.database.readPartition(DELETIONS_PARTITION);
    const versionsById = new Map<string, StoredVersion>();
    for (const id of ids) {
      const record = recordsById.get(id);
      const deletion = deletionsById.get(id);
      if (record && !isDeleted(record, deletion)) versionsById.set(id, { op: 'upsert', record });
      else if (deletion) versionsById.set(id, { op: 'delete', record: deletion });
    }
    return versionsById;
  }

  private async adoptRecords<T extends TableName>(
    partition: Partition<T>,
    cloudRecords: readonly RecordByTable[T][],
  ): Promise<string[]> {
    const recordsById = await this.database.readPartition(partition);
    const deletionsById = await this.database.readPartition(DELETIONS_PARTITION);
    const items = await this.database.queue.readItems(partition);
    const adoptedRecords = cloudRecords.filter((cloudRecord) =>
      shouldAdoptCloudRecord(partition.table, cloudRecord, {
        record: recordsById.get(cloudRecord.id),
        deletion: deletionsById.get(cloudRecord.id),
        isQueued: items.has(cloudRecord.id),
      }),
    );
    if (adoptedRecords.length === 0) return [];

    for (const record of adoptedRecords) recordsById.set(record.id, record);
    const adoptedIds = adoptedRecords.map(({ id }) => id);
    await this.database.writePartition(partition, recordsById);
    await this.database.queue.dequeueRecords(partition, adoptedIds);
    return adoptedIds;
  }

  /** Covers deletions that were stored before, because that merge may have been interrupted. */
  private async applyDeletions(
    deletions: readonly Deletion[],
    adoptedIds: readonly string[],
  ): Promise<void> {
    for (const [partition] of groupByPartition(deletions, getDeletedRecordPartition)) {
      await this.removeDeletedRecords(partition);
      const recordsById = await this.database.readPartition(partition);
      const supersededIds = adoptedIds.filter((id) => !recordsById.has(id));
      await this.database.queue.dequeueRecords(partition, supersededIds);
    }
  }

  private async removeDeletedRecords(partition: Partition): Promise<void> {
    const recordsById = await this.database.readPartition(partition);
    const deletionsById = await this.database.readPartition(DELETIONS_PARTITION);
    const remainingRecords = new Map(
      [...recordsById].filter(([id, record]) => !isDeleted(record, deletionsById.get(id))),
    );
    if (remainingRecords.size < recordsById.size) {
      await this.database.writePartition(partition, remainingRecords);
    }
  }
}
