import { createStore, type StoreApi } from 'zustand/vanilla';

interface ReminderState {
  /** Null until the first check. */
  hasPermission: boolean | null;
  permissionRequest: 'none' | 'pending' | 'answered';
}

export function createReminderStore(): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({ hasPermission: null, permissionRequest: 'none' }));
}

/** Android reports "never asked" as denied, so only the answer to a request tells them apart. */
export function selectPermissionProblem(state: ReminderState): 'missing' | 'denied' | null {
  if (state.hasPermission !== false || state.permissionRequest === 'pending') return null;
  return state.permissionRequest === 'answered' ? 'denied' : 'missing';
}
