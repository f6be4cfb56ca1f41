import type { AppLifecycle } from '../../src/ports/AppLifecycle';
import { ListenerSet, type Unsubscribe } from '../../src/ports/subscription';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly foregroundListeners = new ListenerSet();
  private readonly backgroundListeners = new ListenerSet();

  enterForeground(): void {
    this.isActive = true;
    this.foregroundListeners.emit();
  }

  enterBackground(): void {
    this.isActive = false;
    this.backgroundListeners.emit();
  }

  isForeground(): boolean {
    return this.isActive;
  }

  subscribeToForeground(listener: () => void): Unsubscribe {
    return this.foregroundListeners.subscribe(listener);
  }

  subscribeToBackground(listener: () => void): Unsubscribe {
    return this.backgroundListeners.subscribe(listener);
  }
}
