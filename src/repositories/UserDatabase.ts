import { Mutex } from 'async-mutex';

import type { Adapters } from '../ports/Adapters';
import { ListenerSet } from '../ports/subscription';
import { DELETABLE_TABLE_NAMES } from '../schemas/deletion';
import type { SyncQueueItem } from '../schemas/syncQueueItem';
import type { RecordByTable, TableName } from '../schemas/tables';

import { JsonStore } from './JsonStore';
import { DELETIONS_PARTITION, getDeletedRecordPartition } from './partitions';
import { PullCursors } from './PullCursors';
import { SerializedStorage } from './SerializedStorage';
import {
  getRecordsKey,
  getUserKeyPrefix,
  parsePartitionKey,
  type Partition,
  QUEUE_INDEX_KEY,
  QUEUE_KEY_PREFIX,
  RECORDS_KEY_PREFIX,
} from './storageKeys';
import { createQueueItem, SyncQueue } from './SyncQueue';

/** One user's partitions, queue and cursors, with the lock that the repositories share. */
export class UserDatabase {
  /** Every write of this user goes through it, so that `close` can end them all. */
  readonly storage: SerializedStorage;
  readonly store: JsonStore;
  readonly queue: SyncQueue;
  readonly cursors: PullCursors;
  readonly changeListeners = new ListenerSet<TableName>();
  private readonly mutex = new Mutex();

  constructor({ storage, createUuid }: Pick<Adapters, 'storage' | 'createUuid'>, uid: string) {
    this.storage = new SerializedStorage(storage);
    this.store = new JsonStore(this.storage, {
      keyPrefix: getUserKeyPrefix(uid),
      createUuid,
      recoverValue: (key) => this.recoverValue(key),
    });
    this.queue = new SyncQueue(this.store);
    this.cursors = new PullCursors(this.store);
  }

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(operation);
  }

  /**
   * Waits for the operations already requested. A later write resolves without reaching storage,
   * so a background task can neither undo a wipe nor fail because of it.
   */
  close(): Promise<void> {
    return this.runExclusive(() => this.storage.close());
  }

  async readPartition<T extends TableName>(
    partition: Partition<T>,
  ): Promise<Map<string, RecordByTable[T]>> {
    const records = await this.store.readArrays<RecordByTable[T]>([getRecordsKey(partition)]);
    return new Map(records.map((record) => [record.id, record]));
  }

  async writePartition<T extends TableName>(
    partition: Partition<T>,
    recordsById: ReadonlyMap<string, RecordByTable[T]>,
  ): Promise<void> {
    await this.store.writeArray(getRecordsKey(partition), [...recordsById.values()]);
    this.changeListeners.emit(partition.table);
  }

  private async recoverValue(key: string): Promise<readonly unknown[]> {
    if (key === QUEUE_INDEX_KEY) return this.queue.buildIndex();
    if (key.startsWith(QUEUE_KEY_PREFIX)) return this.buildQueueItems(parsePartitionKey(key));
    if (key.startsWith(RECORDS_KEY_PREFIX)) {
      const { table } = parsePartitionKey(key);
      // A lost deletion that was never pushed leaves its record in the cloud only.
      const dependentTables = table === 'deletions' ? DELETABLE_TABLE_NAMES : [];
      await this.cursors.removeCursors([table, ...dependentTables]);
    }
    return [];
  }

  /** An item for each record and deletion of `partition`, except a running session. */
  private async buildQueueItems(partition: Partition): Promise<SyncQueueItem[]> {
    const recordsById = await this.readPartition(partition);
    const deletionsById = await this.readPartition(DELETIONS_PARTITION);
    const records = [...recordsById.values()].filter(
      (record) => !('endReason' in record && record.endReason === null),
    );
    const deletions = [...deletionsById.values()].filter(
      (deletion) =>
        !recordsById.has(deletion.id) &&
        getRecordsKey(getDeletedRecordPartition(deletion)) === getRecordsKey(partition),
    );
    return [
      ...records.map(({ id }) => createQueueItem(partition.table, id, 'upsert')),
      ...deletions.map(({ id }) => createQueueItem(partition.table, id, 'delete')),
    ];
  }
}
