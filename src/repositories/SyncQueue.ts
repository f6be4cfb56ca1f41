import { sum } from 'd3-array';

import { ListenerSet } from '../ports/subscription';
import type { SyncQueueItem } from '../schemas/syncQueueItem';
import type { TableName } from '../schemas/tables';

import type { JsonStore } from './JsonStore';
import {
  getQueueKey,
  parsePartitionKey,
  type Partition,
  QUEUE_INDEX_KEY,
  QUEUE_KEY_PREFIX,
} from './storageKeys';

type IndexEntry = [queueKey: string, itemCount: number];

/**
 * Storage of the backup queue. An index holds each partition's item count, so that listing and
 * counting read one key. Callers hold the database lock.
 */
export class SyncQueue {
  readonly enqueueListeners = new ListenerSet();
  readonly itemCountListeners = new ListenerSet<number>();

  constructor(private readonly store: JsonStore) {}

  async countItems(): Promise<number> {
    return sum((await this.readIndex()).values());
  }

  async listPartitions(): Promise<Partition[]> {
    return [...(await this.readIndex()).keys()].map(parsePartitionKey);
  }

  /** Keyed by `recordId`. */
  async readItems(partition: Partition): Promise<Map<string, SyncQueueItem>> {
    const items = await this.store.readArrays<SyncQueueItem>([getQueueKey(partition)]);
    return new Map(items.map((item) => [item.recordId, item]));
  }

  /** The index grows before the items and shrinks after them, so it never omits an item. */
  async writeItems(partition: Partition, items: ReadonlyMap<string, SyncQueueItem>): Promise<void> {
    const key = getQueueKey(partition);
    const indexedCount = (await this.readIndex()).get(key) ?? 0;
    if (items.size > indexedCount) await this.writeItemCount(key, items.size);
    await this.store.writeArray(key, [...items.values()]);
    if (items.size < indexedCount) await this.writeItemCount(key, items.size);
  }

  async enqueueRecords(
    partition: Partition,
    recordIds: readonly string[],
    op: SyncQueueItem['op'],
  ): Promise<void> {
    const items = await this.readItems(partition);
    for (const id of recordIds) items.set(id, createQueueItem(partition.table, id, op));
    await this.writeItems(partition, items);
    this.enqueueListeners.emit();
  }

  async dequeueRecords(partition: Partition, recordIds: readonly string[]): Promise<void> {
    const items = await this.readItems(partition);
    const previousCount = items.size;
    for (const id of recordIds) items.delete(id);
    if (items.size < previousCount) await this.writeItems(partition, items);
  }

  /** Computes the index from the stored items, by scanning the keys. */
  async buildIndex(): Promise<IndexEntry[]> {
    const entries: IndexEntry[] = [];
    for (const key of await this.store.listKeys(QUEUE_KEY_PREFIX)) {
      entries.push([key, (await this.store.readArrays([key])).length]);
    }
    return entries.filter(([, itemCount]) => itemCount > 0);
  }

  private async readIndex(): Promise<Map<string, number>> {
    return new Map(await this.store.readArrays<IndexEntry>([QUEUE_INDEX_KEY]));
  }

  private async writeItemCount(queueKey: string, itemCount: number): Promise<void> {
    const index = await this.readIndex();
    if (itemCount === 0) index.delete(queueKey);
    else index.set(queueKey, itemCount);
    await this.store.writeArray(QUEUE_INDEX_KEY, [...index]);
    this.itemCountListeners.emit(sum(index.values()));
  }
}

export function createQueueItem(
  table: TableName,
  recordId: string,
  op: SyncQueueItem['op'],
): SyncQueueItem {
  return { id: `${table}/${recordId}`, table, recordId, op, attempts: 0, lastError: null };
}
