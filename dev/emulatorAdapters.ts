import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { EmulatorSuite } from '../scripts/emulatorSuites';
import { FirebaseAuthClient } from '../src/adapters/firebase/FirebaseAuthClient';
import { FirestoreCloudStore } from '../src/adapters/firebase/FirestoreCloudStore';
import type { Adapters } from '../src/ports/Adapters';

/** The real Firebase adapters, pointed at the emulators. Each `appName` has its own sign-in. */
export function createEmulatorAdapters(
  { projectId, host, ports }: EmulatorSuite,
  persistence: Persistence,
  appName = 'stillmere',
): Pick<Adapters, 'authClient' | 'cloudStore'> {
  const app = initializeApp({ projectId, apiKey: 'emulator-api-key' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);
  return {
    authClient: new FirebaseAuthClient(auth, functions),
    cloudStore: new FirestoreCloudStore(firestore),
  };
}
