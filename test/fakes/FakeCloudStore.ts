import {
  type CloudPage,
  type CloudStore,
  CloudStoreError,
  type PageQuery,
} from '../../src/ports/CloudStore';
import type { NetworkMonitor } from '../../src/ports/NetworkMonitor';
import type { Deletion } from '../../src/schemas/deletion';
import type { RecordByTable, TableName } from '../../src/schemas/tables';

import { FakeCloudBackend } from './FakeCloudBackend';

/**
 * `stalled` never runs or answers a request. `lostAcknowledgement` runs it and never answers.
 * `delayed` never answers, and runs it at `deliverDelayedRequests`. `slow` runs it and answers
 * after `SLOW_RESPONSE_MS`.
 */
export type CloudFault =
  'unavailable' | 'signedOut' | 'stalled' | 'lostAcknowledgement' | 'delayed' | 'slow';

const SLOW_RESPONSE_MS = 3000;

/** One phone's connection to a `FakeCloudBackend`. Phones share data by sharing `backend`. */
export class FakeCloudStore implements CloudStore {
  backend = new FakeCloudBackend();
  fault: CloudFault | null = null;
  /** Limits `fault` to the requests that read or write the documents of one table. */
  faultTable: TableName | null = null;
  private readonly delayedOperations: (() => unknown)[] = [];

  constructor(private readonly network: NetworkMonitor) {}

  writeRecord<T extends TableName>(uid: string, table: T, record: RecordByTable[T]): Promise<void> {
    return this.sendRequest(table, () => this.backend.writeRecord(uid, table, record));
  }

  deleteRecord(uid: string, table: Deletion['table'], id: string): Promise<void> {
    return this.sendRequest(table, () => this.backend.deleteRecord(uid, table, id));
  }

  readRecord(uid: string, table: TableName, id: string): Promise<unknown> {
    return this.sendRequest(table, () => this.backend.readRecord(uid, table, id));
  }

  readPage(uid: string, table: TableName, query: PageQuery): Promise<CloudPage> {
    return this.sendRequest(table, () => this.backend.readPage(uid, table, query));
  }

  countRecords(uid: string, table: TableName): Promise<number> {
    return this.sendRequest(null, () => this.backend.listRecords(uid, table).length);
  }

  readServerTime(): Promise<number> {
    return this.sendRequest(null, () => Date.now());
  }

  async deliverDelayedRequests(): Promise<void> {
    await Promise.allSettled(this.delayedOperations.splice(0).map(async (run) => run()));
  }

  private async sendRequest<Result>(table: TableName | null, run: () => Result): Promise<Result> {
    const fault = this.faultTable === null || this.faultTable === table ? this.fault : null;
    if (!this.network.isOnline() || fault === 'unavailable') {
      throw new CloudStoreError('unavailable');
    }
    if (fault === 'signedOut') throw new CloudStoreError('permission-denied');
    if (fault === null) return run();
    if (fault === 'slow') {
      const result = run();
      return new Promise((resolve) => setTimeout(() => resolve(result), SLOW_RESPONSE_MS));
    }
    if (fault === 'lostAcknowledgement') run();
    if (fault === 'delayed') this.delayedOperations.push(run);
    return new Promise<never>(() => undefined);
  }
}
