import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { Adapters } from '../../ports/Adapters';
import type { FirebaseConfig } from '../appConfig';

import { FirebaseAuthClient } from './FirebaseAuthClient';
import { FirestoreCloudStore } from './FirestoreCloudStore';

/** Call once: Firebase Authentication can be initialized only once. */
export function createFirebaseAdapters(
  config: FirebaseConfig,
): Pick<Adapters, 'authClient' | 'cloudStore'> {
  const app = initializeApp(config);
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return {
    authClient: new FirebaseAuthClient(auth, getFunctions(app)),
    cloudStore: new FirestoreCloudStore(getFirestore(app)),
  };
}
