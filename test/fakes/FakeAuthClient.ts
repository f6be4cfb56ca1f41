import { type AuthClient, AuthError, type AuthUser } from '../../src/ports/AuthClient';
import type { NetworkMonitor } from '../../src/ports/NetworkMonitor';
import { ListenerSet, type Unsubscribe } from '../../src/ports/subscription';

export class FakeAuthClient implements AuthClient {
  /** Undefined until it is first set, as while Firebase is still checking a stored sign-in. */
  currentUser: AuthUser | null | undefined;
  responseDelayMs = 0;
  /** `deleteAccount` rejects with this error and deletes nothing. */
  deletionError: AuthError | null = null;
  /** `deleteAccount` deletes the account and then rejects. */
  isDeletionResponseLost = false;
  readonly passwordResetEmails: string[] = [];
  private readonly accountsByUid = new Map<string, { user: AuthUser; password: string }>();
  private readonly listeners = new ListenerSet<AuthUser | null>();
  private signUpCount = 0;

  constructor(private readonly network: NetworkMonitor) {}

  addAccount(user: AuthUser, password: string): void {
    this.accountsByUid.set(user.uid, { user, password });
  }

  removeAccount(uid: string): void {
    this.accountsByUid.delete(uid);
  }

  hasAccount(uid: string): boolean {
    return this.accountsByUid.has(uid);
  }

  /** Null drops the sign-in, as Firebase does after a password change on another phone. */
  setCurrentUser(user: AuthUser | null): void {
    this.currentUser = user;
    this.listeners.emit(user);
  }

  async signIn(email: string, password: string): Promise<AuthUser> {
    await this.waitForResponse();
    const account = this.findAccount(email);
    if (account?.password !== password) throw new AuthError('invalidCredentials');
    this.setCurrentUser(account.user);
    return account.user;
  }

  async signUp(email: string, password: string): Promise<AuthUser> {
    await this.waitForResponse();
    if (this.findAccount(email)) throw new AuthError('emailInUse');
    this.signUpCount += 1;
    const user = { uid: `uid-${this.signUpCount}`, email };
    this.addAccount(user, password);
    this.setCurrentUser(user);
    return user;
  }

  async sendPasswordReset(email: string): Promise<void> {
    await this.waitForResponse();
    this.passwordResetEmails.push(email);
  }

  async signOut(): Promise<void> {
    this.setCurrentUser(null);
  }

  async deleteAccount(uid: string): Promise<void> {
    await this.waitForResponse();
    if (this.deletionError) throw this.deletionError;
    if (this.hasAccount(uid) && this.currentUser?.uid !== uid)
      throw new AuthError('unauthenticated');
    this.removeAccount(uid);
    if (this.isDeletionResponseLost) throw new AuthError('timeout');
  }

  subscribeToUser(listener: (user: AuthUser | null) => void): Unsubscribe {
    if (this.currentUser !== undefined) listener(this.currentUser);
    return this.listeners.subscribe(listener);
  }

  private findAccount(email: string): { user: AuthUser; password: string } | undefined {
    return [...this.accountsByUid.values()].find(({ user }) => user.email === email);
  }

  private async waitForResponse(): Promise<void> {
    if (!this.network.isOnline()) throw new AuthError('network');
    if (this.responseDelayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.responseDelayMs));
  }
}
