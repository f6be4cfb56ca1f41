import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS_BY_THEME } from './src/theme/tokens';

const APPLICATION_ID = 'com.stillmere.companion';

const config: ExpoConfig = {
  name: 'Stillmere',
  slug: 'stillmere',
  scheme: 'stillmere',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // Health records and the sign-in token must not reach Google's device backup.
    allowBackup: false,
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
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    BUGSNAG_API_KEY: process.env.BUGSNAG_API_KEY,
    WEATHER_BASE_URL: process.env.WEATHER_BASE_URL,
  },
};

export default config;
