import { useStore } from 'zustand';

import { useUserServices } from '../contexts/ServicesContext';
import type { SyncState } from '../stores/syncStore';

export function useSyncState<Selection>(selector: (state: SyncState) => Selection): Selection {
  return useStore(useUserServices().sync.store, selector);
}
