import { useStore } from 'zustand';

import { useAppServices } from '../contexts/ServicesContext';
import type { AccountState } from '../services/account/accountContext';

export function useAccountState<Selection>(
  selector: (state: AccountState) => Selection,
): Selection {
  return useStore(useAppServices().account.store, selector);
}

export function useAccountEmail(): string {
  return useAccountState((state) => state.user?.email ?? '');
}
