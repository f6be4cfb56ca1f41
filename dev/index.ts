import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { EMULATOR_SUITES } from '../scripts/emulatorSuites';
import { NetInfoNetworkMonitor } from '../src/adapters/NetInfoNetworkMonitor';
import { showToast } from '../src/components/ui/toast';
import { registerApp } from '../src/registerApp';

import { AppHost } from './AppHost';
import { createDeviceModule } from './modules/deviceModule';
import { createFirebaseModule } from './modules/firebaseModule';
import { createPhoneModule } from './modules/phoneModule';
import { createReminderModule } from './modules/reminderModule';
import { createSharingModule } from './modules/sharingModule';
import { createWeatherModule } from './modules/weatherModule';
import { createDevPanel } from './panel/DevPanel';

const host = new AppHost();
const phone = createPhoneModule(AsyncStorage);
// Not in the app config, which Metro caches for the browser across runs.
const emulators =
  EMULATOR_SUITES[process.env.EXPO_PUBLIC_EMULATOR_SUITE === 'test' ? 'test' : 'dev'];
const environment = { ...phone.adapters, storage: AsyncStorage, host, emulators };

const firebase = createFirebaseModule(environment);
const device = createDeviceModule(environment);
const weather = createWeatherModule(environment);
const reminder = createReminderModule(environment);
const sharing = createSharingModule();
const modules = [firebase, phone, device, weather, reminder, sharing];

async function restoreStateAndMount(): Promise<void> {
  for (const { restoreState } of modules) await restoreState?.();
  host.mountApp();
}

registerApp(
  {
    ...phone.adapters,
    ...firebase.adapters,
    ...device.adapters,
    ...weather.adapters,
    ...reminder.adapters,
    ...sharing.adapters,
    storage: AsyncStorage,
    network: new NetInfoNetworkMonitor(),
    crashReporter: { reportError: (error, operation) => console.error(operation, error) },
    createUuid: randomUUID,
    openSystemSettings: () =>
      Promise.resolve(
        showToast('Permissions are simulated. Change them in the simulator controls.'),
      ),
  },
  createDevPanel(
    host,
    modules.flatMap(({ controlGroups }) => controlGroups),
  ),
);
restoreStateAndMount().catch(console.error);
