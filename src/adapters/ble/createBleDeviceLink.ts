import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import type { DeviceLink } from '../../ports/DeviceLink';

import { BleDeviceLink } from './BleDeviceLink';
import { createBluetoothPermissions } from './bluetoothPermissions';

export function createBleDeviceLink(): DeviceLink {
  return new BleDeviceLink(
    () => new BleManager(),
    createBluetoothPermissions(Platform, PermissionsAndroid),
  );
}
