import { AuthError, toAuthError } from '../../ports/AuthClient';
import type { UserServices } from '../UserServices';

import type { AccountContext, PendingDeletion } from './accountContext';
import { PENDING_DELETION_UID_VALUE } from './accountValues';
import type { ActiveUserManager } from './ActiveUserManager';
import type { SignInService } from './SignInService';
import { stopPairedDevice } from './stopPairedDevice';

/** Deletes the account. Local data is removed only after the server confirms that it is gone. */
export class DeletionService {
  private readonly requestsByServices = new Map<UserServices, Promise<void>>();

  constructor(
    private readonly context: AccountContext,
    private readonly activeUser: ActiveUserManager,
    private readonly authentication: SignInService,
  ) {}

  /**
   * Rejects with `AuthError` for a wrong `password` or a failed request. `signal` has no effect
   * once the request is sent.
   */
  async deleteAccount(
    password: string,
    { isStopRequired, signal }: { isStopRequired: boolean; signal?: AbortSignal },
  ): Promise<'deleted' | 'stopUnconfirmed' | 'cancelled'> {
    const { user, userServices } = this.activeUser.requireActiveUser();
    await this.verifyPassword(password, user.uid);
    if (signal?.aborted) return 'cancelled';
    const isStopConfirmed = await stopPairedDevice(userServices);
    if (!isStopConfirmed && isStopRequired) return 'stopUnconfirmed';
    if (signal?.aborted) return 'cancelled';

    await this.context.phoneValues.writeValue(PENDING_DELETION_UID_VALUE, user.uid);
    await this.requestDeletion(userServices);
    return 'deleted';
  }

  /** Repeats a request that did not succeed. Its failure appears as `pendingDeletion`. */
  async retryPendingDeletion(): Promise<void> {
    const uid = await this.context.phoneValues.readValue(PENDING_DELETION_UID_VALUE);
    const { userServices } = this.context.store.getState();
    if (userServices?.context.uid !== uid) return;
    await this.requestDeletion(userServices).catch((error: unknown) => {
      if (!(error instanceof AuthError)) throw error;
    });
  }

  /** Clears `pendingDeletion` `notStarted`, which is never retried automatically. */
  dismissFailedDeletion(): void {
    this.context.store.setState({ pendingDeletion: null });
  }

  /** An account that was deleted from another phone has no password left to verify. */
  private async verifyPassword(password: string, uid: string): Promise<void> {
    const { adapters, store } = this.context;
    try {
      await this.authentication.renewSignIn(password);
    } catch (error) {
      const isRefused = toAuthError(error).reason === 'invalidCredentials';
      if (!isRefused || !store.getState().isSignInDropped) throw error;
      // Without a sign-in this call deletes nothing, and succeeds only if the account is gone.
      await adapters.authClient.deleteAccount(uid).catch(() => {
        throw error;
      });
    }
  }

  /** Joins the request that is already running, if there is one. */
  private requestDeletion(userServices: UserServices): Promise<void> {
    const request =
      this.requestsByServices.get(userServices) ??
      this.deleteAndWipe(userServices).finally(() => this.requestsByServices.delete(userServices));
    this.requestsByServices.set(userServices, request);
    return request;
  }

  private async deleteAndWipe(userServices: UserServices): Promise<void> {
    this.setPendingDeletion(userServices, 'running');
    try {
      await userServices.sync.pause();
      await this.context.adapters.authClient.deleteAccount(userServices.context.uid);
      // Therapy may have been started again while the deletion was pending.
      const isStopConfirmed = await stopPairedDevice(userServices);
      await this.activeUser.deactivateUser(userServices, {
        completedDeletion: { isStopConfirmed },
      });
    } catch (error) {
      // Once the server has begun to delete, the security rules refuse every write.
      userServices.sync.resume();
      const isNotStarted = toAuthError(error).reason === 'recentSignInRequired';
      this.setPendingDeletion(userServices, isNotStarted ? 'notStarted' : 'unconfirmed');
      if (isNotStarted) await this.context.phoneValues.writeValue(PENDING_DELETION_UID_VALUE, null);
      throw error;
    }
  }

  private setPendingDeletion(
    userServices: UserServices,
    pendingDeletion: PendingDeletion | null,
  ): void {
    const { store } = this.context;
    if (store.getState().userServices === userServices) store.setState({ pendingDeletion });
  }
}
