import type { Unsubscribe } from './subscription';

export interface AuthUser {
  uid: string;
  email: string;
}

export interface AuthClient {
  signIn(email: string, password: string): Promise<AuthUser>;
  signUp(email: string, password: string): Promise<AuthUser>;
  signOut(): Promise<void>;
  subscribeToUser(listener: (user: AuthUser | null) => void): Unsubscribe;
}
