import { Mutex } from 'async-mutex';

import { type AccountContext, type AccountState, SIGNED_OUT_STATE } from './accountContext';
import { PENDING_CLEANUP_VALUE, SIGNED_IN_USER_VALUE } from './accountValues';
import type { AuthUser } from '../../ports/AuthClient';
import { ListenerSet } from '../../ports/subscription';
import { removeUserData } from '../../repositories/removeUserData';
import { runInBackground } from '../backgroundTask';
import { IS_CORE_RESTORED_VALUE } from '../sync/syncValues';
import { UserServices } from '../UserServices';

/** Starts and ends the services and local data of the one user who is signed in on this phone. */
export class ActiveUserManager {
  readonly activationListeners = new ListenerSet();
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
        await this.finishPendingCleanup().catch(this.reportCleanupError);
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

  /** Does nothing unless `userServices` are the active ones. If it rejects, nothing has changed. */
  deactivateUser(
    userServices: UserServices,
    options: { shouldRemoveData: boolean } & Pick<AccountState, 'completedDeletion'>,
  ): Promise<void> {
    const { phoneValues, store } = this.context;
    const { shouldRemoveData, completedDeletion } = options;
    return this.mutex.runExclusive(async () => {
      if (this.isDisposed || store.getState().userServices !== userServices) return;
      const { uid } = userServices.context;
      await phoneValues.writeValue(PENDING_CLEANUP_VALUE, { uid, shouldRemoveData });
      store.setState({ ...SIGNED_OUT_STATE, completedDeletion });
      await userServices.dispose().catch(this.reportCleanupError);
      await this.finishPendingCleanup().catch(this.reportCleanupError);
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
    this.activationListeners.emit();
  }

  private async finishPendingCleanup(): Promise<void> {
    const { adapters, phoneValues } = this.context;
    const cleanup = await phoneValues.readValue(PENDING_CLEANUP_VALUE);
    if (!cleanup) return;
    // Firebase queues a sign-out behind its startup request, which can stall for a minute.
    runInBackground(adapters, 'account.signOut', adapters.authClient.signOut());
    await adapters.notifier.cancel().catch(this.reportCleanupError);
    await adapters.documentSharer.removeTemporaryFiles().catch(this.reportCleanupError);
    if (cleanup.shouldRemoveData) await removeUserData(adapters.storage, cleanup.uid);
    await phoneValues.writeValue(SIGNED_IN_USER_VALUE, null);
    await phoneValues.writeValue(PENDING_CLEANUP_VALUE, null);
  }

  private readonly reportCleanupError = (error: unknown): void => {
    this.context.adapters.crashReporter.reportError(error, 'account.cleanUp');
  };
}
