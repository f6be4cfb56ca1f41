import { SyncService } from '../../src/services/sync/SyncService';
import type { FakeCloudBackend } from '../fakes/FakeCloudBackend';
import { FakePhone } from '../fakes/FakePhone';

import { openRepositories } from './openRepositories';

// These functions need fake timers: call installFakeTime() at the top of the test file.

export function flushSync() {
  return jest.advanceTimersByTimeAsync(0);
}

export function createPhoneOnBackend(backend: FakeCloudBackend) {
  const phone = new FakePhone();
  phone.cloudStore.backend = backend;
  return phone;
}

/** Starts the sync service alone, and runs its first push and pull. */
export async function startSync(phone = new FakePhone(), uid?: string) {
  const repositories = openRepositories(phone, uid);
  const sync = new SyncService(repositories);
  await sync.start();
  await flushSync();
  return { phone, sync, records: repositories.records, backend: phone.cloudStore.backend };
}

export type SyncClient = Awaited<ReturnType<typeof startSync>>;

export async function restartSync({ phone, sync }: SyncClient) {
  await sync.dispose();
  phone.storage.remainingWriteCount = Infinity;
  return startSync(phone);
}

/** Reports the network to each client in turn, which makes it push and pull. */
export async function reconnectInOrder(...clients: SyncClient[]) {
  for (const { phone } of clients) {
    phone.network.setOnline(true);
    await flushSync();
  }
}
