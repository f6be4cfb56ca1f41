import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withNotificationIcon } from './plugins/withNotificationIcon';
import { withUncappedLocationPermissions } from './plugins/withUncappedLocationPermissions';
import { COLORS_BY_THEME } from './src/theme/tokens';

const APPLICATION_ID = 'com.stillmere.companion';
/** Two years of history can reach 5.8 MB, and older records are kept. */
const ASYNC_STORAGE_SIZE_MB = 200;

const UNUSED_ANDROID_PERMISSIONS = [
  // From Expo's project template and expo-file-system.
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  // From Notifee. The reminder is an ordinary notification on an inexact alarm.
  'SCHEDULE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
];

const config: ExpoConfig = {
  name: 'Stillmere',
  slug: 'stillmere',
  scheme: 'stillmere',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    // Health records and the sign-in token must not reach Google's device backup.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS_BY_THEME.light.primary,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: COLORS_BY_THEME.light.background,
        dark: { backgroundColor: COLORS_BY_THEME.dark.background },
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Stillmere uses Bluetooth to connect to your device and control your therapy.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Stillmere uses your approximate location to show the local weather.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-build-properties',
      // Notifee ships its core library as a local Maven repository. The path is from android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    BUGSNAG_API_KEY: process.env.BUGSNAG_API_KEY,
    WEATHER_BASE_URL: process.env.WEATHER_BASE_URL,
  },
};

export default withAsyncStorageSize(withUncappedLocationPermissions(withNotificationIcon(config)), {
  sizeMb: ASYNC_STORAGE_SIZE_MB,
});
