import type { SyncContext } from './syncContext';
import { LAST_BACKUP_VALUE } from './syncValues';

/** Call after the cloud has answered. It does nothing while changes are waiting. */
export async function saveBackupTime({ clock, localValues, store }: SyncContext): Promise<void> {
  if (store.getState().pendingCount > 0) return;
  const lastBackupAt = clock.getNowMs();
  await localValues.writeValue(LAST_BACKUP_VALUE, lastBackupAt);
  store.setState({ lastBackupAt });
}
