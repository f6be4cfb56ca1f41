import { randomUUID } from 'node:crypto';

import { FakeNotifier } from '../../dev/FakeNotifier';
import type { Adapters } from '../../src/ports/Adapters';

import { DeviceSimulator } from './DeviceSimulator';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAuthClient } from './FakeAuthClient';
import { FakeClock } from './FakeClock';
import { FakeCloudStore } from './FakeCloudStore';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDeviceLink } from './FakeDeviceLink';
import { FakeDocumentSharer } from './FakeDocumentSharer';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeWeatherSource } from './FakeWeatherSource';
import { MemoryStorage } from './MemoryStorage';

/** Every adapter as a fake, with one simulated unit in range. */
export class FakePhone implements Adapters {
  readonly clock = new FakeClock();
  readonly storage = new MemoryStorage();
  readonly lifecycle = new FakeAppLifecycle();
  readonly network = new FakeNetworkMonitor();
  readonly crashReporter = new FakeCrashReporter();
  readonly authClient = new FakeAuthClient(this.network);
  readonly cloudStore = new FakeCloudStore(this.network);
  readonly simulator = new DeviceSimulator(this.clock);
  readonly deviceLink = new FakeDeviceLink([this.simulator]);
  readonly weatherSource = new FakeWeatherSource();
  readonly locationProvider = new FakeLocationProvider();
  readonly notifier = new FakeNotifier(this.clock);
  readonly documentSharer = new FakeDocumentSharer();
  systemSettingsOpenCount = 0;

  readonly createUuid = (): string => randomUUID();

  readonly openSystemSettings = async (): Promise<void> => {
    this.systemSettingsOpenCount += 1;
  };
}
