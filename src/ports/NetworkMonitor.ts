import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** True until the platform reports that there is no connection. */
  isOnline(): boolean;
  /** Fires on changes only. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
