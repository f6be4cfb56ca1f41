import { Mutex } from 'async-mutex';

import type { AuthUser } from '../../ports/AuthClient';
import { hasQueuedChanges, removeUserData } from '../../repositories/userData';
import { runInBackground } from '../backgroundTask';
import { IS_CORE_RESTORED_VALUE } from '../sync/syncValues';
import { UserServices } from '../UserServices';

import { type AccountContext, type AccountState, SIGNED_OUT_STATE } from './accountContext';
import {
  PENDING_CLEANUP_VALUE,
  PENDING_DELETION_UID_VALUE,
  SIGNED_IN_USER_VALUE,
} from './accountValues';

/** Starts and ends the services and local data of the one user who is signed in on this phone. */
export class ActiveUserManager {
  private readonly mutex = new Mutex();
  private isDisposed = false;

  constructor(private readonly context: AccountContext) {}

  requireActiveUser(): { user: AuthUser; userServices: UserServices } {
    const { user, userServices } = this.context.store.getState();
    if (!user || !userServices) throw new Error('No user is signed in');
    return { user, userServices };
  }

  restoreStoredUser(): Promise<void> {
    const { phoneValues } = this.context;
    return this.mutex.runExclusive(async () => {
      if (await phoneValues.readValue(PENDING_CLEANUP_VALUE)) {
        await this.finishSignOut();
        return;
      }
      const user = await phoneValues.readValue(SIGNED_IN_USER_VALUE);
      if (user) await this.startServices(user, { isNewAccount: false });
    });
  }

  /** Does nothing while a user is active. */
  activateUser(user: AuthUser, options: { isNewAccount: boolean }): Promise<void> {
    const { phoneValues, store } = this.context;
    return this.mutex.runExclusive(async () => {
      if (this.isDisposed || store.getState().user) return;
      await this.finishPendingCleanup();
      await phoneValues.writeValue(SIGNED_IN_USER_VALUE, user);
      await this.startServices(user, options);
    });
  }

  /**
   * Removes the local data if the queue is empty or `completedDeletion` is set. Does nothing unless
   * `userServices` are the active ones. If it rejects, nothing has changed.
   */
  deactivateUser(
    userServices: UserServices,
    { completedDeletion }: Pick<AccountState, 'completedDeletion'>,
  ): Promise<void> {
    const { phoneValues, store } = this.context;
    return this.mutex.runExclusive(async () => {
      if (this.isDisposed || store.getState().userServices !== userServices) return;
      await phoneValues.writeValue(PENDING_CLEANUP_VALUE, {
        uid: userServices.context.uid,
        isAccountDeleted: completedDeletion !== null,
      });
      store.setState({ ...SIGNED_OUT_STATE, completedDeletion });
      await userServices.dispose().catch(this.reportCleanupError);
      await this.finishSignOut();
    });
  }

  dispose(): Promise<void> {
    this.isDisposed = true;
    return this.mutex.runExclusive(() => this.context.store.getState().userServices?.dispose());
  }

  private async startServices(
    user: AuthUser,
    { isNewAccount }: { isNewAccount: boolean },
  ): Promise<void> {
    const userServices = new UserServices(this.context.adapters, user.uid);
    try {
      if (isNewAccount)
        await userServices.context.localValues.writeValue(IS_CORE_RESTORED_VALUE, true);
      await userServices.start();
    } catch (error) {
      await userServices.dispose();
      throw error;
    }
    this.context.store.setState({ ...SIGNED_OUT_STATE, user, userServices });
  }

  private async finishSignOut(): Promise<void> {
    const { adapters } = this.context;
    // Firebase queues a sign-out behind its startup request, which can stall for a minute.
    runInBackground(adapters, 'account.signOut', adapters.authClient.signOut());
    await this.finishPendingCleanup().catch(this.reportCleanupError);
  }

  private async finishPendingCleanup(): Promise<void> {
    const { adapters, phoneValues } = this.context;
    const cleanup = await phoneValues.readValue(PENDING_CLEANUP_VALUE);
    if (!cleanup) return;
    await adapters.notifier.cancel().catch(this.reportCleanupError);
    await adapters.documentSharer.removeTemporaryFiles().catch(this.reportCleanupError);
    if (cleanup.isAccountDeleted || !(await hasQueuedChanges(adapters.storage, cleanup.uid))) {
      await removeUserData(adapters.storage, cleanup.uid);
    }
    await phoneValues.writeValue(PENDING_DELETION_UID_VALUE, null);
    await phoneValues.writeValue(SIGNED_IN_USER_VALUE, null);
    await phoneValues.writeValue(PENDING_CLEANUP_VALUE, null);
  }

  private readonly reportCleanupError = (error: unknown): void => {
    this.context.adapters.crashReporter.reportError(error, 'account.cleanUp');
  };
}
