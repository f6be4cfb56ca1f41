import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { readAppConfig } from './src/adapters/appConfig';
import { createBleDeviceLink } from './src/adapters/ble/createBleDeviceLink';
import { createCrashReporter } from './src/adapters/bugsnag/createCrashReporter';
import { ExpoDocumentSharer } from './src/adapters/ExpoDocumentSharer';
import { ExpoLocationProvider } from './src/adapters/ExpoLocationProvider';
import { createFirebaseAdapters } from './src/adapters/firebase/createFirebaseAdapters';
import { NativeAppLifecycle } from './src/adapters/NativeAppLifecycle';
import { NetInfoNetworkMonitor } from './src/adapters/NetInfoNetworkMonitor';
import { createNotifier } from './src/adapters/notifee/createNotifier';
import { SystemClock } from './src/adapters/SystemClock';
import { OpenMeteoWeatherSource } from './src/adapters/weather/OpenMeteoWeatherSource';
import { registerApp } from './src/registerApp';

const config = readAppConfig();
const clock = new SystemClock();
// NetInfo is configured before Bugsnag subscribes to it.
const network = new NetInfoNetworkMonitor();
const crashReporter = createCrashReporter(config.bugsnagApiKey);

registerApp({
  ...createFirebaseAdapters(config.firebase),
  clock,
  network,
  crashReporter,
  storage: AsyncStorage,
  lifecycle: new NativeAppLifecycle(),
  deviceLink: createBleDeviceLink(),
  weatherSource: config.weatherBaseUrl ? new OpenMeteoWeatherSource(config.weatherBaseUrl) : null,
  locationProvider: new ExpoLocationProvider(),
  notifier: createNotifier(clock),
  documentSharer: new ExpoDocumentSharer(),
  createUuid: randomUUID,
  openSystemSettings: openSettings,
});
