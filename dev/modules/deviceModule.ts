import { DeviceSimulator } from '../../test/fakes/DeviceSimulator';
import { FakeDeviceLink } from '../../test/fakes/FakeDeviceLink';
import type { DevEnvironment, DevModule } from '../DevEnvironment';

export function createDeviceModule({ clock }: DevEnvironment): DevModule<'deviceLink'> {
  return {
    adapters: { deviceLink: new FakeDeviceLink([new DeviceSimulator(clock)]) },
    controlGroups: [],
  };
}
