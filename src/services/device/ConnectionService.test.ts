import { DeviceSimulator } from '../../../test/fakes/DeviceSimulator';
import { FakePhone } from '../../../test/fakes/FakePhone';
import { DEFAULT_UNIT } from '../../../test/fakes/simulatedUnit';
import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import { seedPairedUser } from '../../../test/support/seedPhone';
import {
  advanceMinutes,
  advanceSeconds,
  flushTasks,
  startDeviceServices,
  startPairedDevice,
} from '../../../test/support/startDevice';

installFakeTime();

test('retries back off from 1 to 30 seconds', async () => {
  const { phone, simulator } = await startPairedDevice();
  // An empty scan takes 8 seconds, and is part of every third attempt.
  const startMs = Date.now();
  const attemptSeconds = [];
  const connect = phone.deviceLink.connect.bind(phone.deviceLink);
  phone.deviceLink.connect = (bluetoothId) => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    return connect(bluetoothId);
  };

  simulator.setInRange(false);
  await advanceSeconds(140);

  expect(attemptSeconds).toEqual([1, 3, 7, 23, 39, 69, 107, 137]);
});

test('the foreground reconnects without waiting for the backoff', async () => {
  const { device, phone, simulator } = await startPairedDevice();
  simulator.setInRange(false);
  await advanceSeconds(110);
  simulator.setInRange(true);

  phone.lifecycle.enterForeground();
  await flushTasks();

  expect(device.store.getState().connection).toBe('connected');
});

test('switching Bluetooth on reconnects at once', async () => {
  const { device, phone } = await startPairedDevice();
  phone.deviceLink.setBluetoothState('off');
  await advanceMinutes(5);

  phone.deviceLink.setBluetoothState('ready');
  await flushTasks();

  expect(device.store.getState().connection).toBe('connected');
});

test('a link that does not answer a status request counts as lost', async () => {
  const { device, phone, simulator } = await startPairedDevice();
  simulator.injectFault('getStatus', 'ignore');

  phone.lifecycle.enterForeground();
  await advanceSeconds(5);

  expect(device.store.getState().connection).toBe('outOfRange');
});

test('a link that counts as lost is closed', async () => {
  const { phone, simulator } = await startPairedDevice();
  simulator.injectFault('getStatus', 'ignore');

  phone.lifecycle.enterForeground();
  await advanceSeconds(5);

  expect(await phone.deviceLink.requestStatus()).toMatchObject({ code: 'NOT_CONNECTED' });
});

test('a link loss after a suspension does not make the battery reading recent', async () => {
  const { device, phone, simulator } = await startPairedDevice();
  phone.lifecycle.enterBackground();
  setTime('2027-01-07T17:00:00-05:00');

  simulator.setInRange(false);
  await flushTasks();

  expect(device.store.getState().paired.device.batteryUpdatedAt).toBe(
    Date.parse('2027-01-07T09:00:00-05:00'),
  );
});

test('a missed end-of-session notification is recovered by a status request', async () => {
  const { device, simulator } = await startPairedDevice();
  await device.therapy.startTherapy();
  jest.setSystemTime(Date.now() + 60 * 60_000);
  simulator.advanceToNow({ isStatusDropped: true });

  await advanceMinutes(1);

  expect(device.store.getState().status.state).toBe('idle');
});

test('a notification that was queued during a suspension does not move the deadline', async () => {
  const { device, phone, simulator } = await startPairedDevice();
  await device.therapy.startTherapy();
  const queuedStatus = simulator.getStatus();
  const deadlines = new Set();
  device.store.subscribe((state) => deadlines.add(state.status.endsAt));
  phone.lifecycle.enterBackground();
  jest.setSystemTime(Date.now() + 17 * 60_000);

  simulator.statusListeners.emit(queuedStatus);
  phone.lifecycle.enterForeground();
  await flushTasks();

  expect([...deadlines]).toEqual([Date.parse('2027-01-07T10:00:00-05:00')]);
});

test('a status request that spans a suspension does not move the deadline', async () => {
  const { device, phone, simulator } = await startPairedDevice();
  await device.therapy.startTherapy();
  const deadlines = new Set();
  device.store.subscribe((state) => deadlines.add(state.status.endsAt));
  simulator.replyDelayMs = 100;
  phone.lifecycle.enterBackground();
  phone.lifecycle.enterForeground();
  await flushTasks();

  phone.lifecycle.enterBackground();
  setTime('2027-01-07T09:10:00-05:00');
  await advanceSeconds(1);
  phone.lifecycle.enterForeground();
  await advanceSeconds(1);

  expect([...deadlines]).toEqual([Date.parse('2027-01-07T10:00:00-05:00')]);
});

describe('when the stored Bluetooth id belongs to another unit', () => {
  async function startBesideOtherUnit() {
    const phone = new FakePhone();
    const otherUnit = new DeviceSimulator(phone.clock, { ...DEFAULT_UNIT, serial: 'SM-000001' });
    const pairedUnit = new DeviceSimulator(phone.clock, { ...DEFAULT_UNIT, bluetoothId: 'new-id' });
    phone.deviceLink.simulators.splice(0, 1, otherUnit, pairedUnit);
    await seedPairedUser(phone);
    const device = await startDeviceServices(phone);
    await advanceSeconds(10);
    return { device, otherUnit };
  }

  test('the paired unit is found by its serial', async () => {
    const { device } = await startBesideOtherUnit();

    expect(device.store.getState().connection).toBe('connected');
  });

  test('the other unit receives no request', async () => {
    const { otherUnit } = await startBesideOtherUnit();

    expect(otherUnit.receivedRequests).toEqual([]);
  });
});

test('disposing leaves no timer', async () => {
  const { device, simulator } = await startPairedDevice();
  simulator.setInRange(false);

  await device.dispose();

  expect(jest.getTimerCount()).toBe(0);
});

test('unpairing ends the scan of a connection attempt', async () => {
  const { device, phone, simulator } = await startPairedDevice();
  simulator.setInRange(false);
  await advanceSeconds(8);
  expect(phone.deviceLink.activeScanCount).toBe(1);

  await device.pairing.unpairDevice({ isStopRequired: false });
  await flushTasks();

  expect(phone.deviceLink.activeScanCount).toBe(0);
});
