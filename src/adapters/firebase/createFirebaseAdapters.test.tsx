import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFirebaseAdapters } from './createFirebaseAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Firebase leaves its 60-second timer running after a failed request.
jest.useFakeTimers();
const sendRequest = jest.fn();
globalThis.fetch = sendRequest;
const { authClient } = createFirebaseAdapters({
  apiKey: 'key',
  projectId: 'demo-app',
  appId: 'id',
});

test('a sign-in is persisted in AsyncStorage', async () => {
  const body = { idToken: 'id', refreshToken: 'refresh', expiresIn: '3600', localId: 'uid-1' };
  sendRequest.mockResolvedValue({ ok: true, json: async () => ({ ...body, users: [body] }) });

  await authClient.signIn('patient@example.com', 'calm-water-42');

  expect(await AsyncStorage.getAllKeys()).toEqual(['firebase:authUser:key:[DEFAULT]']);
});

test('a failed request gives the reason network', async () => {
  sendRequest.mockRejectedValue(new TypeError('Network request failed'));

  await expect(authClient.signIn('patient@example.com', 'calm-water-42')).rejects.toMatchObject({
    reason: 'network',
  });
});
