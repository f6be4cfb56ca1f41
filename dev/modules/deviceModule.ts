import { DeviceSimulator } from '../../test/fakes/DeviceSimulator';
import { FakeDeviceLink } from '../../test/fakes/FakeDeviceLink';
import { DEFAULT_UNIT, OTHER_UNITS } from '../../test/fakes/simulatedUnit';
import type { DevEnvironment, DevModule } from '../DevEnvironment';
import { createDeviceControls } from '../device/deviceControls';
import { attachSimulatorStorage } from '../device/simulatorStorage';

export function createDeviceModule(environment: DevEnvironment): DevModule<'deviceLink'> {
  const { clock, storage } = environment;
  const simulators = [DEFAULT_UNIT, ...OTHER_UNITS].map((unit) => new DeviceSimulator(clock, unit));
  const deviceLink = new FakeDeviceLink(simulators);
  return {
    adapters: { deviceLink },
    controlGroups: createDeviceControls(deviceLink, environment),
    async restoreState() {
      await Promise.all(simulators.map((simulator) => attachSimulatorStorage(simulator, storage)));
    },
  };
}
