import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../ports/Adapters';
import type { Unsubscribe } from '../../ports/subscription';
import type { LocalValueRepository } from '../../repositories/LocalValueRepository';
import { runInBackground } from '../backgroundTask';

import { SIGNED_OUT_STATE } from './accountContext';
import { ActiveUserManager } from './ActiveUserManager';
import { DeletionService } from './DeletionService';
import { SignInService } from './SignInService';
import { SignOutService } from './SignOutService';

/** Creates the account's services and routes sign-in, network and lifecycle events to them. */
export class AccountService {
  readonly store = createStore(() => SIGNED_OUT_STATE);
  readonly authentication: SignInService;
  readonly signOut: SignOutService;
  readonly deletion: DeletionService;
  private readonly activeUser: ActiveUserManager;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly adapters: Adapters,
    phoneValues: LocalValueRepository,
  ) {
    const context = { adapters, phoneValues, store: this.store };
    this.activeUser = new ActiveUserManager(context);
    this.authentication = new SignInService(context, this.activeUser);
    this.signOut = new SignOutService(this.activeUser);
    this.deletion = new DeletionService(context, this.activeUser, this.authentication);
  }

  /** Opens the stored user's data without waiting for Firebase. */
  async start(): Promise<void> {
    const { authClient, lifecycle, network } = this.adapters;
    await this.activeUser.restoreStoredUser();
    this.subscriptions = [
      authClient.subscribeToUser((authUser) => this.authentication.handleAuthUser(authUser)),
      lifecycle.subscribeToForeground(() => this.retryDeletion()),
      network.subscribeToConnectivity((isOnline) => {
        if (isOnline) this.retryDeletion();
      }),
    ];
    this.retryDeletion();
  }

  async dispose(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await this.activeUser.dispose();
  }

  private retryDeletion(): void {
    runInBackground(this.adapters, 'account.retryDeletion', this.deletion.retryPendingDeletion());
  }
}
