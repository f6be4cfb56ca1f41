import { Mutex } from 'async-mutex';

import { JsonStore } from './JsonStore';
import { getRecordsKey, getUserKeyPrefix, type Partition } from './storageKeys';
import { SyncQueue } from './SyncQueue';
import type { Adapters } from '../ports/Adapters';
import { ListenerSet } from '../ports/subscription';
import type { RecordByTable, TableName } from '../schemas/tables';

/** One user's partitions and queue, with the lock that the repositories share. */
export class UserDatabase {
  readonly store: JsonStore;
  readonly queue: SyncQueue;
  readonly changeListeners = new ListenerSet<TableName>();
  private readonly mutex = new Mutex();

  constructor({ storage, createUuid }: Pick<Adapters, 'storage' | 'createUuid'>, uid: string) {
    this.store = new JsonStore(storage, getUserKeyPrefix(uid), createUuid);
    this.queue = new SyncQueue(this.store);
  }

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(operation);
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
}
