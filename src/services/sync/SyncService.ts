import pTimeout from 'p-timeout';

import type { Unsubscribe } from '../../ports/subscription';
import { SyncRepository } from '../../repositories/SyncRepository';
import { createSyncStore } from '../../stores/syncStore';
import type { UserContext } from '../userContext';

import { PullTask } from './PullTask';
import { PushTask } from './PushTask';
import { RequestRunner } from './RequestRunner';
import type { SyncContext } from './syncContext';
import { IS_CORE_RESTORED_VALUE, IS_HISTORY_PENDING_VALUE, LAST_BACKUP_VALUE } from './syncValues';

/** `backUpNow` stops waiting after an interval of this length without a response. */
const IDLE_TIMEOUT_MS = 8000;

/** Backs up one user's records and merges those of the user's other phones. */
export class SyncService {
  readonly store = createSyncStore();
  private readonly context: SyncContext;
  private readonly pushTask: PushTask;
  private readonly pullTask: PullTask;
  private subscriptions: Unsubscribe[] = [];
  private isLoaded = false;
  private isPaused = false;
  private isDisposed = false;

  constructor(userContext: UserContext) {
    this.context = {
      ...userContext,
      store: this.store,
      syncRepository: new SyncRepository(userContext.database),
      requests: new RequestRunner(),
    };
    this.pushTask = new PushTask(this.context);
    this.pullTask = new PullTask(this.context);
  }

  /** Resolves once the stored state is loaded. The first sync continues in the background. */
  async start(): Promise<void> {
    const { database, lifecycle, localValues, network, syncRepository } = this.context;
    this.subscriptions = [
      database.queue.itemCountListeners.subscribe((pendingCount) =>
        this.store.setState({ pendingCount }),
      ),
      database.queue.enqueueListeners.subscribe(() => void this.pushTask.pushNewChanges()),
      database.store.quarantineListeners.subscribe(() => this.handleQuarantine()),
      lifecycle.subscribeToForeground(() => this.syncNow()),
      network.subscribeToConnectivity(() => this.syncNow()),
    ];
    const [isCoreRestored, isHistoryPending, lastBackupAt] = await Promise.all([
      localValues.readValue(IS_CORE_RESTORED_VALUE),
      localValues.readValue(IS_HISTORY_PENDING_VALUE),
      localValues.readValue(LAST_BACKUP_VALUE),
    ]);
    const pendingCount = await syncRepository.countPendingChanges();
    this.store.setState({ isCoreRestored, isHistoryPending, lastBackupAt, pendingCount });
    this.isLoaded = true;
    this.syncNow();
  }

  async dispose(): Promise<void> {
    this.isDisposed = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await this.pause();
  }

  /** Starts a push that ignores the backoff, and a pull. Neither runs while offline or paused. */
  syncNow(): void {
    const { network, requests } = this.context;
    const isOnline = network.isOnline();
    this.store.setState({ isOnline });
    requests.setEnabled(isOnline && this.isLoaded && !this.isPaused && !this.isDisposed);
    void this.pushTask.pushAllChanges();
    void this.pullTask.requestPull();
  }

  /**
   * Pushes the whole queue, ignoring the backoff, and resolves to the count of changes still
   * waiting. It waits only while the cloud responds. Offline, paused or disposed, it only counts.
   */
  async backUpNow(): Promise<number> {
    const { requests, syncRepository } = this.context;
    const push = this.pushTask
      .pushAllChanges()
      // Covers the changes that were queued during the first pass.
      .then(() => this.pushTask.pushNewChanges())
      .then(() => true);
    for (;;) {
      const { responseCount } = requests;
      const isComplete = await pTimeout(push, { milliseconds: IDLE_TIMEOUT_MS, message: false });
      if (isComplete || requests.responseCount === responseCount) {
        return syncRepository.countPendingChanges();
      }
    }
  }

  /** Resolves once sync has stopped using storage and the cloud. It awaits no response. */
  async pause(): Promise<void> {
    this.isPaused = true;
    this.context.requests.setEnabled(false);
    await Promise.all([this.pushTask.waitUntilStopped(), this.pullTask.waitUntilStopped()]);
  }

  resume(): void {
    this.isPaused = false;
    this.syncNow();
  }

  private handleQuarantine(): void {
    this.context.crashReporter.reportError(
      new Error('A stored value is not a JSON array and was quarantined'),
      'storage.quarantine',
    );
    this.syncNow();
  }
}
