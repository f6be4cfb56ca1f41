import { execFileSync } from 'node:child_process';
import path from 'node:path';

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: path.join(__dirname, '..'),
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

/** The attributes of every declaration of the permission. */
function listDeclarations(permissionName: string) {
  return [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .map((element) => element.$)
    .filter((attributes) => attributes['android:name'] === `android.permission.${permissionName}`);
}

function getGradleProperty(name: string) {
  return android.gradleProperties.find(({ key }: { key?: string }) => key === name).value;
}

describe('the Android project', () => {
  test('declares the Bluetooth permissions of API 31, with scanning not used for location', () => {
    expect(listDeclarations('BLUETOOTH_CONNECT')).toHaveLength(1);
    expect(listDeclarations('BLUETOOTH_SCAN')).toMatchObject([
      { 'android:usesPermissionFlags': 'neverForLocation' },
    ]);
  });

  test.each(['BLUETOOTH', 'BLUETOOTH_ADMIN'])('declares %s for API 30 and lower', (name) => {
    expect(listDeclarations(name)).toHaveLength(1);
  });

  test.each(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
    'declares %s without maxSdkVersion',
    (name) => {
      const declaration = { 'android:name': `android.permission.${name}` };

      expect(listDeclarations(name)).toEqual([declaration, declaration]);
    },
  );

  test('declares no background location', () => {
    expect(listDeclarations('ACCESS_BACKGROUND_LOCATION')).toEqual([]);
  });

  test.each([
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
  ])('removes %s from the merged manifest', (name) => {
    expect(listDeclarations(name)).toMatchObject([{ 'tools:node': 'remove' }]);
  });

  test('is excluded from device backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the AsyncStorage limit', () => {
    expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('200');
  });

  test('declares the Maven repository that Notifee ships', () => {
    expect(JSON.parse(getGradleProperty('android.extraMavenRepos'))).toEqual([
      { url: '../../node_modules/@notifee/react-native/android/libs' },
    ]);
  });
});

describe('Info.plist', () => {
  test('explains the use of Bluetooth', () => {
    expect(ios.infoPlist.NSBluetoothAlwaysUsageDescription).toBe(
      'Stillmere uses Bluetooth to connect to your device and control your therapy.',
    );
  });

  test('asks for location only while the app is in use, and not for motion', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
      /^NS(Location|Motion).*UsageDescription$/.test(key),
    );

    expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('declares no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });
});
