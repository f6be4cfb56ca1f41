import { NativeModules, PermissionsAndroid } from 'react-native';

// The library reads NativeModules.BlePlx when it is imported.
NativeModules.BlePlx = {
  createClient: jest.fn(),
  state: async () => 'PoweredOff',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  StateChangeEvent: 'StateChangeEvent',
};
const { createBleDeviceLink } = jest.requireActual('./createBleDeviceLink');

test('the real BleManager creates its native client only once the state is read', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  const link = createBleDeviceLink();

  link.subscribeToBluetoothState(jest.fn());
  expect(NativeModules.BlePlx.createClient).not.toHaveBeenCalled();

  expect(await link.getBluetoothState()).toBe('off');
  expect(NativeModules.BlePlx.createClient).toHaveBeenCalledTimes(1);
});
