import { CoalescingTask } from '../CoalescingTask';

import { saveBackupTime } from './backupTime';
import { pullChanges } from './pullChanges';
import { RetryTimer } from './RetryTimer';
import type { SyncContext } from './syncContext';
import { handleSyncError } from './syncFailure';

/** Runs one pull at a time. A failure goes to the store: no method rejects. */
export class PullTask {
  private readonly task = new CoalescingTask(() => this.runPull());
  private readonly retryTimer = new RetryTimer(() => void this.requestPull());

  constructor(private readonly context: SyncContext) {}

  requestPull(): Promise<void> {
    return this.task.requestRun();
  }

  /** Call with requests disabled. Waits for the running pull and cancels the retry. */
  async waitUntilStopped(): Promise<void> {
    await this.task.requestRun();
    this.retryTimer.resetBackoff();
  }

  private async runPull(): Promise<void> {
    const { requests, store } = this.context;
    if (!requests.isEnabled()) return;
    store.setState({ isPulling: true, restoreProgress: 0 });
    try {
      await pullChanges(this.context);
      await saveBackupTime(this.context);
      store.setState({ isPulling: false, pullFailure: null });
      this.retryTimer.resetBackoff();
    } catch (error) {
      const pullFailure = handleSyncError(this.context, error, 'sync.pull');
      store.setState({ isPulling: false, pullFailure });
      this.retryTimer.scheduleRetry();
    }
  }
}
