import { createStore } from 'zustand/vanilla';

/** Time for the unmounted app to dispose of its services. */
const DISPOSE_DELAY_MS = 200;

/** Mounts and unmounts the app, so that a control can change stored data from outside it. */
export class AppHost {
  readonly store = createStore(() => ({ isAppMounted: false }));

  mountApp(): void {
    this.store.setState({ isAppMounted: true });
  }

  async restartApp(runWhileStopped?: () => Promise<void>): Promise<void> {
    this.store.setState({ isAppMounted: false });
    await new Promise((resolve) => setTimeout(resolve, DISPOSE_DELAY_MS));
    try {
      await runWhileStopped?.();
    } finally {
      this.mountApp();
    }
  }
}
