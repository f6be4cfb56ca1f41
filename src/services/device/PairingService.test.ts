import { DeviceSimulator } from '../../../test/fakes/DeviceSimulator';
import { DEFAULT_UNIT } from '../../../test/fakes/simulatedUnit';
import { installFakeTime } from '../../../test/support/fakeTime';
import { readStoredRecords } from '../../../test/support/seedPhone';
import {
  flushTasks,
  startPairedDevice,
  startRunningDevice,
} from '../../../test/support/startDevice';

installFakeTime();

async function startUnpairedDevice() {
  const setup = await startPairedDevice({ device: { electrodeUsedMinutes: 300 } });
  await setup.device.pairing.unpairDevice({ isStopRequired: true });
  await flushTasks();
  return setup;
}

test('unpairing stops a running session', async () => {
  const { device, simulator } = await startRunningDevice();

  await device.pairing.unpairDevice({ isStopRequired: true });

  expect(simulator.getStatus().state).toBe('idle');
});

test('the device stays paired if a required Stop is unconfirmed', async () => {
  const { device, phone, simulator } = await startRunningDevice();
  simulator.setInRange(false);

  await device.pairing.unpairDevice({ isStopRequired: true });

  expect(await readStoredRecords(phone, 'devices')).toMatchObject([{ status: 'paired' }]);
});

test('pairing the same serial again reuses its record', async () => {
  const { device, phone } = await startUnpairedDevice();

  await device.pairing.pairDevice(DEFAULT_UNIT.bluetoothId);

  expect(await readStoredRecords(phone, 'devices')).toMatchObject([
    { status: 'paired', electrodeUsedMinutes: 300 },
  ]);
});

test('pairing a unit again after its reset writes the stored program', async () => {
  const { device, simulator } = await startPairedDevice();
  await device.settings.editSettings({ sleepMode: 'none' });
  await flushTasks();
  await device.pairing.unpairDevice({ isStopRequired: true });
  simulator.resetToFactoryState();

  await device.pairing.pairDevice(DEFAULT_UNIT.bluetoothId);
  await flushTasks();

  expect(simulator.getState().settings.sleepMode).toBe('none');
});

test('another unit needs its own calibration', async () => {
  const { device, phone } = await startUnpairedDevice();
  phone.deviceLink.simulators.push(
    new DeviceSimulator(phone.clock, { ...DEFAULT_UNIT, bluetoothId: 'second', serial: 'SM-2' }),
  );

  await device.pairing.pairDevice('second');

  expect(device.store.getState().paired).toMatchObject({
    device: { serial: 'SM-2' },
    calibration: null,
  });
});
