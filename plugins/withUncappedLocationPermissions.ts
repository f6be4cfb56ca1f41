import { type AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

type ManifestWithSdk23Permissions = AndroidConfig.Manifest.AndroidManifest['manifest'] & {
  'uses-permission-sdk-23'?: { $: { 'android:name': string; 'android:maxSdkVersion'?: string } }[];
};

/**
 * With `neverForLocation`, react-native-ble-plx caps the location permissions at API 30, while
 * expo-location declares them without a cap. Google Play rejects that mismatch.
 *
 * Apply this plugin before react-native-ble-plx's: manifest mods run in reverse order.
 */
export const withUncappedLocationPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest: ManifestWithSdk23Permissions = modConfig.modResults.manifest;
    for (const { $: attributes } of manifest['uses-permission-sdk-23'] ?? []) {
      if (attributes['android:name'].endsWith('_LOCATION')) {
        delete attributes['android:maxSdkVersion'];
      }
    }
    return modConfig;
  });
