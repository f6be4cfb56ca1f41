import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { LocalValueRepository } from '../../src/repositories/LocalValueRepository';
import { PHONE_KEY_PREFIX } from '../../src/repositories/storageKeys';
import { SIGNED_IN_USER_VALUE } from '../../src/services/account/accountValues';
import { DEMO_ACCOUNT } from '../demo/demoAccount';
import type { DevEnvironment, DevModule } from '../DevEnvironment';
import { createEmulatorAdapters } from '../emulatorAdapters';

export function createFirebaseModule({
  emulators,
  host,
  storage,
}: DevEnvironment): DevModule<'authClient' | 'cloudStore'> {
  const adapters = createEmulatorAdapters(
    emulators,
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(storage),
  );

  async function signInAsDemoPatient(): Promise<void> {
    const user = await adapters.authClient.signIn(DEMO_ACCOUNT.email, DEMO_ACCOUNT.password);
    const phoneValues = new LocalValueRepository(storage, PHONE_KEY_PREFIX);
    await phoneValues.writeValue(SIGNED_IN_USER_VALUE, user);
  }

  return {
    adapters,
    controlGroups: [
      {
        title: 'Account',
        controls: [
          { label: 'Sign in as demo patient', run: () => host.restartApp(signInAsDemoPatient) },
        ],
      },
    ],
  };
}
