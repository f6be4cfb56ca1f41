import type { SyncService } from '../../src/services/sync/SyncService';

/** Resolves when the running or the next pull ends. */
export function waitForPull({ store }: SyncService) {
  return new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.isPulling || !previousState.isPulling) return;
      unsubscribe();
      resolve();
    });
  });
}
