import type { Unsubscribe } from './subscription';

export interface AuthUser {
  uid: string;
  email: string;
}

export type AuthFailureReason =
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyRequests'
  | 'accountDisabled'
  | 'unauthenticated'
  | 'recentSignInRequired'
  | 'network'
  | 'timeout'
  | 'unknown';

export class AuthError extends Error {
  override readonly name = 'AuthError';

  /** `code` is the service's own error code, such as `auth/invalid-credential`. */
  constructor(
    readonly reason: AuthFailureReason,
    readonly code: string | null = null,
  ) {
    super(`Account request failed with reason ${reason} and code ${code}`);
  }
}

export function toAuthError(error: unknown): AuthError {
  return error instanceof AuthError ? error : new AuthError('unknown');
}

/** Every method rejects with `AuthError`. A request cannot be cancelled. */
export interface AuthClient {
  signIn(email: string, password: string): Promise<AuthUser>;
  signUp(email: string, password: string): Promise<AuthUser>;
  /** Also resolves if no account has this `email`. */
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  /**
   * Resolves once account `uid` and its cloud data are gone. If they already are, it needs no
   * sign-in. Reason `recentSignInRequired` means that nothing has been deleted.
   */
  deleteAccount(uid: string): Promise<void>;
  /** Fires once the stored sign-in has been checked, which can take a minute, then on changes. */
  subscribeToUser(listener: (user: AuthUser | null) => void): Unsubscribe;
}
