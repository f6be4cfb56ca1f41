import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Only the package's React Native build exports this function, and its typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
