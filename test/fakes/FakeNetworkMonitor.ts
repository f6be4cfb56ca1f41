import type { NetworkMonitor } from '../../src/ports/NetworkMonitor';
import { ListenerSet, type Unsubscribe } from '../../src/ports/subscription';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.emit(isOnline);
  }

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.subscribe(listener);
  }
}
