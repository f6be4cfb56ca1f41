import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncFailure } from '../schemas/syncQueueItem';

export interface SyncState {
  /** The profile, devices, calibrations and settings of the cloud are on this phone. */
  isCoreRestored: boolean;
  /** A restore has begun and its history is incomplete. */
  isHistoryPending: boolean;
  /** From 0 to 1, for the part of the restore in progress: the core, then the history. */
  restoreProgress: number;
  isOnline: boolean;
  isPushing: boolean;
  isPulling: boolean;
  pendingCount: number;
  /** When the cloud was last known to hold every change of this phone. */
  lastBackupAt: number | null;
  pushFailure: SyncFailure | null;
  pullFailure: SyncFailure | null;
}

export type SyncProblem = SyncFailure | 'offline';

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    isCoreRestored: false,
    isHistoryPending: false,
    restoreProgress: 0,
    isOnline: true,
    isPushing: false,
    isPulling: false,
    pendingCount: 0,
    lastBackupAt: null,
    pushFailure: null,
    pullFailure: null,
  }));
}

export function selectRestoreProblem(state: SyncState): SyncProblem | null {
  if (!state.isOnline) return 'offline';
  return state.isPulling ? null : state.pullFailure;
}

export function selectBackupProblem(state: SyncState): SyncProblem | null {
  if (!state.isOnline) return 'offline';
  return state.pendingCount > 0 ? state.pushFailure : selectRestoreProblem(state);
}

export function selectBackupStatus(state: SyncState): 'upToDate' | 'running' | 'waiting' {
  if (state.pendingCount === 0) return 'upToDate';
  return state.isPushing ? 'running' : 'waiting';
}
