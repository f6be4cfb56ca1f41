import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { NativeModules } from 'react-native';

import { installFakeTime } from './test/support/fakeTime';
import { flushUpdates } from './test/support/renderApp';

// Every adapter and its library run unchanged. Only native modules and `fetch` are replaced.
jest.mock('./src/theme/global.css', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: {
      extra: {
        FIREBASE_API_KEY: 'key',
        FIREBASE_PROJECT_ID: 'demo-app',
        FIREBASE_APP_ID: 'id',
        BUGSNAG_API_KEY: '0123456789abcdef0123456789abcdef',
        WEATHER_BASE_URL: 'https://weather.invalid',
      },
    },
  },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/New_York' }] }));
jest.mock('expo-secure-store', () => ({ getItem: () => 'cinstallation00000000000000' }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => true,
  hide: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const eventEmitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.BlePlx = { ...eventEmitterMethods, createClient: jest.fn() };
NativeModules.NotifeeApiModule = {
  ...eventEmitterMethods,
  getInitialNotification: async () => null,
};
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
globalThis.fetch = jest.fn();

installFakeTime();

beforeEach(async () => {
  jest.requireActual('./index');
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<RootComponent />);
  await flushUpdates();
});

test('a first launch opens Welcome', () => {
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a first launch hides the splash screen', () => {
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('a first launch starts Bugsnag', () => {
  expect(jest.requireActual('@bugsnag/expo').isStarted()).toBe(true);
});

test('a first launch sends no request', () => {
  expect(fetch).not.toHaveBeenCalled();
});

test('a first launch creates no Bluetooth client, which would prompt for permission on iOS', () => {
  expect(NativeModules.BlePlx.createClient).not.toHaveBeenCalled();
});
