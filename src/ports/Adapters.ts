import type { AppLifecycle } from './AppLifecycle';
import type { AuthClient } from './AuthClient';
import type { Clock } from './Clock';
import type { CloudStore } from './CloudStore';
import type { CrashReporter } from './CrashReporter';
import type { DeviceLink } from './DeviceLink';
import type { DocumentSharer } from './DocumentSharer';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationProvider } from './LocationProvider';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { WeatherSource } from './WeatherSource';

/** Everything outside the JavaScript runtime. An entry point creates these and passes them in. */
export interface Adapters {
  clock: Clock;
  storage: KeyValueStorage;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  crashReporter: CrashReporter;
  authClient: AuthClient;
  cloudStore: CloudStore;
  deviceLink: DeviceLink;
  /** Null when no weather server address is configured. */
  weatherSource: WeatherSource | null;
  locationProvider: LocationProvider;
  notifier: Notifier;
  documentSharer: DocumentSharer;
  createUuid: () => string;
  openSystemSettings: () => Promise<void>;
}
