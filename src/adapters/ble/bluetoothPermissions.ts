import type { Permission, PermissionsAndroid } from 'react-native';

/** Android 12, which gave Bluetooth its own permissions. */
const NEARBY_DEVICES_API_LEVEL = 31;

export interface BluetoothPermissions {
  checkPermissions(): Promise<boolean>;
  requestPermissions(): Promise<void>;
}

/** iOS prompts when the manager is created, and reports a denial through the manager's state. */
const IOS_PERMISSIONS: BluetoothPermissions = {
  checkPermissions: () => Promise.resolve(true),
  requestPermissions: () => Promise.resolve(),
};

export function createBluetoothPermissions(
  platform: { OS: string; Version: number | string },
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>,
): BluetoothPermissions {
  if (platform.OS !== 'android') return IOS_PERMISSIONS;

  const permissions: Permission[] =
    Number(platform.Version) >= NEARBY_DEVICES_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  return {
    async checkPermissions() {
      const grants = await Promise.all(permissions.map((name) => permissionsAndroid.check(name)));
      return grants.every(Boolean);
    },
    async requestPermissions() {
      await permissionsAndroid.requestMultiple(permissions);
    },
  };
}
