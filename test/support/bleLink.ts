import { BleDeviceLink } from '../../src/adapters/ble/BleDeviceLink';
import { createBluetoothPermissions } from '../../src/adapters/ble/bluetoothPermissions';
import { DeviceSimulator } from '../fakes/DeviceSimulator';
import { FakeBleManager } from '../fakes/FakeBleManager';
import { FakeClock } from '../fakes/FakeClock';
import { DEFAULT_UNIT } from '../fakes/simulatedUnit';

/** What a simulated unit in its factory state reports. */
export const IDLE_STATUS = {
  state: 'idle',
  remainingSec: 0,
  nextStartSec: null,
  level: 0,
  batteryPct: 80,
  electrodeOk: true,
  firmware: '2.4.1',
};

/** A `BleDeviceLink` over a fake manager with one simulated unit. */
export function createBleFixture({
  mtu = 23,
  unit = DEFAULT_UNIT,
  platform = { OS: 'ios', Version: '18.0' } as { OS: string; Version: number | string },
  permissionsAndroid = { check: jest.fn(), requestMultiple: jest.fn() },
} = {}) {
  const simulator = new DeviceSimulator(new FakeClock(), unit);
  const manager = new FakeBleManager(simulator, mtu);
  const createManager = jest.fn().mockReturnValue(manager);
  const permissions = createBluetoothPermissions(platform, permissionsAndroid);
  return { link: new BleDeviceLink(createManager, permissions), manager, createManager, simulator };
}

export async function connectBleFixture(options?: Parameters<typeof createBleFixture>[0]) {
  const fixture = createBleFixture(options);
  await fixture.link.connect(DEFAULT_UNIT.bluetoothId);
  return fixture;
}
