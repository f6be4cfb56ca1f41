import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../ports/NetworkMonitor';
import { ListenerSet, type Unsubscribe } from '../ports/subscription';

/** Construct before Bugsnag starts: `configure` removes every existing NetInfo listener. */
export class NetInfoNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  constructor() {
    // By default, iOS sends a request to a Google host every minute.
    configure({ reachabilityShouldRun: () => false });
    addEventListener((state) => {
      const isConnected = state.isConnected !== false;
      if (isConnected === this.isConnected) return;
      this.isConnected = isConnected;
      this.listeners.emit(isConnected);
    });
  }

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.subscribe(listener);
  }
}
