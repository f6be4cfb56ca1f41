import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import { type Functions, httpsCallable } from 'firebase/functions';

import {
  type AuthClient,
  AuthError,
  type AuthFailureReason,
  type AuthUser,
} from '../../ports/AuthClient';
import type { Unsubscribe } from '../../ports/subscription';

/** Equals `timeoutSeconds` of the function. */
const DELETE_ACCOUNT_TIMEOUT_MS = 300_000;

const REASON_BY_CODE: Record<string, AuthFailureReason> = {
  'auth/invalid-credential': 'invalidCredentials',
  // These two replace the code above in a project without email enumeration protection.
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'accountDisabled',
  'auth/network-request-failed': 'network',
  // The SDK gives this code both for a failed request and for an error that the function logged.
  'functions/internal': 'network',
  'functions/unauthenticated': 'unauthenticated',
  'functions/permission-denied': 'unauthenticated',
  'functions/failed-precondition': 'recentSignInRequired',
  'functions/deadline-exceeded': 'timeout',
};

export class FirebaseAuthClient implements AuthClient {
  constructor(
    private readonly auth: Auth,
    private readonly functions: Functions,
  ) {}

  async signIn(email: string, password: string): Promise<AuthUser> {
    const request = signInWithEmailAndPassword(this.auth, email, password);
    return toAuthUser((await request.catch(throwAuthError)).user);
  }

  async signUp(email: string, password: string): Promise<AuthUser> {
    const request = createUserWithEmailAndPassword(this.auth, email, password);
    return toAuthUser((await request.catch(throwAuthError)).user);
  }

  async sendPasswordReset(email: string): Promise<void> {
    await sendPasswordResetEmail(this.auth, email).catch((error: unknown) => {
      if (getErrorCode(error) !== 'auth/user-not-found') throwAuthError(error);
    });
  }

  signOut(): Promise<void> {
    return signOut(this.auth).catch(throwAuthError);
  }

  async deleteAccount(uid: string): Promise<void> {
    const options = { timeout: DELETE_ACCOUNT_TIMEOUT_MS };
    await httpsCallable(this.functions, 'deleteAccount', options)({ uid }).catch(throwAuthError);
  }

  subscribeToUser(listener: (user: AuthUser | null) => void): Unsubscribe {
    return onAuthStateChanged(this.auth, (user) => listener(user && toAuthUser(user)));
  }
}

function toAuthUser({ uid, email }: User): AuthUser {
  return { uid, email: email ?? '' };
}

function getErrorCode(error: unknown): string | null {
  return error instanceof FirebaseError ? error.code : null;
}

function throwAuthError(error: unknown): never {
  const code = getErrorCode(error);
  throw new AuthError(REASON_BY_CODE[code ?? ''] ?? 'unknown', code);
}
