import { TimeoutError } from 'p-timeout';

import { CloudStoreError } from '../../ports/CloudStore';
import type { SyncFailure } from '../../schemas/syncQueueItem';

import { RequestCancelledError } from './RequestRunner';
import type { SyncContext } from './syncContext';

export function isPermissionDenied(error: unknown): boolean {
  return error instanceof CloudStoreError && error.code === 'permission-denied';
}

/** Classifies `error`, and reports it unless the network explains it. Null for a cancellation. */
export function handleSyncError(
  { crashReporter }: SyncContext,
  error: unknown,
  operation: string,
): SyncFailure | null {
  if (error instanceof RequestCancelledError) return null;
  if (error instanceof TimeoutError) return 'timeout';
  if (isPermissionDenied(error)) return 'unauthorized';
  if (error instanceof CloudStoreError) return 'unavailable';
  crashReporter.reportError(error, operation);
  return 'internal';
}
