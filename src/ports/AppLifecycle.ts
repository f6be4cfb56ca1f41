import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isForeground(): boolean;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Also fires when iOS makes the app inactive, for example under a call or the app switcher. */
  subscribeToBackground(listener: () => void): Unsubscribe;
}
