import type { StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../ports/Adapters';
import type { AuthUser } from '../../ports/AuthClient';
import type { LocalValueRepository } from '../../repositories/LocalValueRepository';
import type { UserServices } from '../UserServices';

/** `notStarted`: the server answered that it has deleted nothing. */
export type PendingDeletion = 'running' | 'unconfirmed' | 'notStarted';

export interface AccountState {
  user: AuthUser | null;
  userServices: UserServices | null;
  /** Firebase no longer holds the sign-in of `user`. Everything but backup still works. */
  isSignInDropped: boolean;
  pendingDeletion: PendingDeletion | null;
  /** Set from the wipe until the next sign-in. */
  completedDeletion: { isStopConfirmed: boolean } | null;
}

export const SIGNED_OUT_STATE: AccountState = {
  user: null,
  userServices: null,
  isSignInDropped: false,
  pendingDeletion: null,
  completedDeletion: null,
};

/** What every account service is constructed with. */
export interface AccountContext {
  adapters: Adapters;
  phoneValues: LocalValueRepository;
  store: StoreApi<AccountState>;
}
