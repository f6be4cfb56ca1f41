import { CoalescingTask } from '../CoalescingTask';

import { saveBackupTime } from './backupTime';
import { pushChanges, type PushResult } from './pushChanges';
import { RetryTimer } from './RetryTimer';
import type { SyncContext } from './syncContext';
import { handleSyncError } from './syncFailure';

/** Drains the queue, one pass at a time. A failure goes to the store: no method rejects. */
export class PushTask {
  private readonly task = new CoalescingTask(() => this.runPass());
  private readonly retryTimer = new RetryTimer(() => void this.pushAllChanges());
  private isRetryDue = false;

  constructor(private readonly context: SyncContext) {}

  /** Leaves the items that have failed to their backoff. */
  pushNewChanges(): Promise<void> {
    return this.task.requestRun();
  }

  pushAllChanges(): Promise<void> {
    this.isRetryDue = true;
    return this.task.requestRun();
  }

  /** Call with requests disabled. Waits for the running pass and cancels the retry. */
  async waitUntilStopped(): Promise<void> {
    await this.task.requestRun();
    this.retryTimer.resetBackoff();
  }

  private async runPass(): Promise<void> {
    const { requests, store } = this.context;
    if (!requests.isEnabled()) return;
    const isRetry = this.isRetryDue;
    this.isRetryDue = false;

    store.setState({ isPushing: true });
    const { successCount, failure } = await this.sendDueChanges(isRetry);
    const { pendingCount, pushFailure } = store.getState();
    const skippedItemFailure = !isRetry && pendingCount > 0 ? pushFailure : null;
    store.setState({ isPushing: false, pushFailure: failure ?? skippedItemFailure });

    const isFailedRetry = isRetry && successCount === 0 && pendingCount > 0;
    if (!isFailedRetry) this.retryTimer.resetBackoff();
    if (pendingCount > 0) this.retryTimer.scheduleRetry();
  }

  private async sendDueChanges(isRetry: boolean): Promise<PushResult> {
    const { syncRepository } = this.context;
    try {
      const changes = await syncRepository.listPendingChanges();
      const dueChanges = changes.filter(({ attempts }) => isRetry || attempts === 0);
      const result = await pushChanges(this.context, dueChanges);
      if (result.successCount > 0) await saveBackupTime(this.context);
      return result;
    } catch (error) {
      return { successCount: 0, failure: handleSyncError(this.context, error, 'sync.push') };
    }
  }
}
