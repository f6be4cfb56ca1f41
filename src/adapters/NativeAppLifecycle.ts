import { AppState } from 'react-native';

import type { AppLifecycle } from '../ports/AppLifecycle';
import type { Unsubscribe } from '../ports/subscription';

export class NativeAppLifecycle implements AppLifecycle {
  isForeground(): boolean {
    return AppState.currentState === 'active';
  }

  subscribeToForeground(listener: () => void): Unsubscribe {
    return subscribeToAppState(true, listener);
  }

  subscribeToBackground(listener: () => void): Unsubscribe {
    return subscribeToAppState(false, listener);
  }
}

function subscribeToAppState(isActive: boolean, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === isActive) listener();
  });
  return () => subscription.remove();
}
