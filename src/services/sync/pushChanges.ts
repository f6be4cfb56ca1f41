import type { PendingChange, PushOutcome } from '../../repositories/SyncRepository';
import type { SyncFailure } from '../../schemas/syncQueueItem';

import { sendChange } from './sendChange';
import type { SyncContext } from './syncContext';
import { handleSyncError } from './syncFailure';
import { waitForAll } from './waitForAll';

const WORKER_COUNT = 20;
const OUTCOME_BATCH_SIZE = 200;

export interface PushResult {
  successCount: number;
  failure: SyncFailure | null;
}

/**
 * Sends `changes` through a pool of workers, fewest attempts first. A worker exits when a request
 * fails, so a failing backend costs one request per worker while a failing item blocks no other.
 */
export async function pushChanges(
  context: SyncContext,
  changes: readonly PendingChange[],
): Promise<PushResult> {
  const { crashReporter, syncRepository } = context;
  const stack = [...changes].sort((first, second) => first.attempts - second.attempts).reverse();
  const result: PushResult = { successCount: 0, failure: null };
  const unsavedOutcomes: PushOutcome[] = [];

  async function recordOutcome(change: PendingChange, failure: SyncFailure | null): Promise<void> {
    if (failure) result.failure = failure;
    else result.successCount += 1;
    unsavedOutcomes.push({ change, failure });
    if (unsavedOutcomes.length >= OUTCOME_BATCH_SIZE) {
      await syncRepository.saveOutcomes(unsavedOutcomes.splice(0));
    }
  }

  async function runWorker(): Promise<void> {
    for (let change = stack.pop(); change; change = stack.pop()) {
      let isRejected: boolean;
      try {
        isRejected = (await sendChange(context, change)) === 'rejected';
      } catch (error) {
        const failure = handleSyncError(context, error, 'sync.push');
        if (failure) await recordOutcome(change, failure);
        return;
      }
      await recordOutcome(change, isRejected ? 'rejected' : null);
    }
  }

  await waitForAll(Array.from({ length: WORKER_COUNT }, runWorker));
  await syncRepository.saveOutcomes(unsavedOutcomes);
  if (result.failure === 'rejected') {
    crashReporter.reportError(
      new Error('The rules denied a record that has no later version in the cloud'),
      'sync.rejectedRecord',
    );
  }
  return result;
}
