import pTimeout from 'p-timeout';

import { AuthError, type AuthUser } from '../../ports/AuthClient';
import type { Credentials } from '../../schemas/credentials';

import type { AccountContext } from './accountContext';
import type { ActiveUserManager } from './ActiveUserManager';

const AUTH_TIMEOUT_MS = 15_000;

/** Every request rejects with `AuthError`, after 15 seconds at the latest. */
export class SignInService {
  private latestEmail: string | null = null;

  constructor(
    private readonly context: AccountContext,
    private readonly activeUser: ActiveUserManager,
  ) {}

  signIn({ email, password }: Credentials): Promise<void> {
    const request = this.context.adapters.authClient.signIn(email, password);
    return applyTimeout(this.activateOnSuccess(request, email, { isNewAccount: false }));
  }

  signUp({ email, password }: Credentials): Promise<void> {
    const request = this.context.adapters.authClient.signUp(email, password);
    return applyTimeout(this.activateOnSuccess(request, email, { isNewAccount: true }));
  }

  sendPasswordReset(email: string): Promise<void> {
    return applyTimeout(this.context.adapters.authClient.sendPasswordReset(email));
  }

  /** Signs the active user in to Firebase again. Their services and local data stay as they are. */
  renewSignIn(password: string): Promise<void> {
    const { user } = this.activeUser.requireActiveUser();
    const request = this.context.adapters.authClient.signIn(user.email, password);
    return applyTimeout(
      request.then(async ({ uid }) => {
        if (uid === this.context.store.getState().user?.uid) return;
        // The email now belongs to a new account, or the user has signed out meanwhile.
        await this.context.adapters.authClient.signOut();
        throw new AuthError('invalidCredentials');
      }),
    );
  }

  handleAuthUser(authUser: AuthUser | null): void {
    const { store } = this.context;
    const { user } = store.getState();
    if (user) store.setState({ isSignInDropped: authUser?.uid !== user.uid });
  }

  /** A success after the timeout still counts, unless another `email` was submitted since. */
  private async activateOnSuccess(
    request: Promise<AuthUser>,
    email: string,
    options: { isNewAccount: boolean },
  ): Promise<void> {
    this.latestEmail = email;
    const user = await request;
    if (this.latestEmail === email) {
      await this.activeUser.activateUser(user, options);
      this.latestEmail = null;
    } else if (this.context.store.getState().user?.uid !== user.uid) {
      await this.context.adapters.authClient.signOut();
    }
  }
}

function applyTimeout(request: Promise<void>): Promise<void> {
  return pTimeout(request, { milliseconds: AUTH_TIMEOUT_MS, message: new AuthError('timeout') });
}
