import type { JsonStore } from './JsonStore';
import { getQueueKey, type Partition } from './storageKeys';
import type { SyncQueueItem } from '../schemas/syncQueueItem';

/** Lists the partitions that have items, so that reading the queue never scans the keys. */
const INDEX_KEY = 'queueIndex';

/** Storage of the backup queue. Callers hold the database lock. */
export class SyncQueue {
  constructor(private readonly store: JsonStore) {}

  async enqueueRecords(
    partition: Partition,
    recordIds: readonly string[],
    op: SyncQueueItem['op'],
  ): Promise<void> {
    const { table } = partition;
    const key = getQueueKey(partition);
    const index = await this.store.readArrays<Partition>([INDEX_KEY]);
    if (!index.some((indexed) => getQueueKey(indexed) === key)) {
      await this.store.writeArray(INDEX_KEY, [...index, partition]);
    }
    const items = await this.store.readArrays<SyncQueueItem>([key]);
    const itemsById = new Map(items.map((item) => [item.id, item]));
    for (const recordId of recordIds) {
      const id = `${table}/${recordId}`;
      itemsById.set(id, { id, table, recordId, op, attempts: 0, lastError: null });
    }
    await this.store.writeArray(key, [...itemsById.values()]);
  }
}
