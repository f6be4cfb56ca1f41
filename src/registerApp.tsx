import './theme/global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type ReactNode } from 'react';

import { App } from './App';
import type { Adapters } from './ports/Adapters';
import { runInBackground } from './services/backgroundTask';

/** `Wrapper` lets an entry point draw around the app. */
export function registerApp(
  adapters: Adapters,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  runInBackground(adapters, 'splash.preventAutoHide', preventAutoHideAsync());
  registerRootComponent(() => (
    <Wrapper>
      <App adapters={adapters} />
    </Wrapper>
  ));
}
