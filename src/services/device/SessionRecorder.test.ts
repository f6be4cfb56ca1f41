import { installFakeTime } from '../../../test/support/fakeTime';
import { readStoredRecords } from '../../../test/support/seedPhone';
import {
  advanceMinutes,
  flushTasks,
  startDeviceServices,
  startPairedDevice,
  startRunningDevice,
} from '../../../test/support/startDevice';

installFakeTime();

function readSessions(phone) {
  return readStoredRecords(phone, 'therapySessions');
}

function isSessionQueued(phone) {
  return [...phone.storage.valuesByKey.keys()].some((key) => key.includes('queue/therapySessions'));
}

test('a running status opens a provisional record', async () => {
  const { phone } = await startRunningDevice();

  expect(await readSessions(phone)).toMatchObject([
    { source: 'app', endReason: null, plannedMinutes: 60 },
  ]);
});

test('a provisional record is not queued for backup', async () => {
  const { phone } = await startRunningDevice();

  expect(isSessionQueued(phone)).toBe(false);
});

test('a rejected Start records no session and no electrode minutes', async () => {
  const { device, phone, simulator } = await startPairedDevice();
  simulator.injectFault('start', 'reject');

  await device.therapy.startTherapy();
  await advanceMinutes(90);

  expect(await readSessions(phone)).toEqual([]);
  expect(await readStoredRecords(phone, 'devices')).toMatchObject([{ electrodeUsedMinutes: 0 }]);
});

test('a lost link marks the record as disconnected', async () => {
  const { phone, simulator } = await startRunningDevice();
  await advanceMinutes(10);

  simulator.setInRange(false);
  await flushTasks();

  expect(await readSessions(phone)).toMatchObject([
    { endReason: 'disconnected', actualMinutes: 10 },
  ]);
});

test('a reconnect reopens the same record', async () => {
  const { phone, simulator } = await startRunningDevice();
  const [{ id }] = await readSessions(phone);
  simulator.setInRange(false);
  await advanceMinutes(10);

  simulator.setInRange(true);
  await advanceMinutes(1);

  expect(await readSessions(phone)).toMatchObject([{ id, endReason: null }]);
});

test('a restart mid-session continues the same record', async () => {
  const { device, phone } = await startRunningDevice();
  const [{ id }] = await readSessions(phone);
  await device.dispose();
  await advanceMinutes(10);

  await startDeviceServices(phone);

  expect(await readSessions(phone)).toMatchObject([{ id, endReason: null }]);
});

test('after a kill mid-session and 5 hours, each session appears once', async () => {
  const { device, phone } = await startRunningDevice();
  await advanceMinutes(10);
  await device.dispose();
  await advanceMinutes(300);

  await startDeviceServices(phone);

  const completed = { source: 'device', endReason: 'completed', actualMinutes: 60 };
  expect(await readSessions(phone)).toMatchObject([completed, completed, completed]);
});

test('an automatic session is recorded like a manual one', async () => {
  const { phone } = await startRunningDevice();

  await advanceMinutes(130);

  expect(await readSessions(phone)).toMatchObject([
    { endReason: 'completed' },
    { endReason: null },
  ]);
});

test('a session started right after a Stop is listed beside the stopped one', async () => {
  const { device } = await startRunningDevice();
  await advanceMinutes(10);
  await device.therapy.stopTherapy();

  await device.therapy.startTherapy();
  await flushTasks();

  expect(await device.sessions.listSessions()).toHaveLength(2);
});

test('a record that the log lacks is queued for backup', async () => {
  const { phone, simulator } = await startRunningDevice();
  await advanceMinutes(10);
  simulator.setInRange(false);
  simulator.resetToFactoryState();

  simulator.setInRange(true);
  await advanceMinutes(1);

  expect(isSessionQueued(phone)).toBe(true);
});

test('unpairing out of range queues the provisional record for backup', async () => {
  const { device, phone, simulator } = await startRunningDevice();
  simulator.setInRange(false);

  await device.pairing.unpairDevice({ isStopRequired: false });

  expect(isSessionQueued(phone)).toBe(true);
});

test('a session is listed once after a sign-out that is cancelled out of range', async () => {
  const { device, simulator } = await startRunningDevice();
  await advanceMinutes(10);
  simulator.setInRange(false);
  await device.recorder.settleAllSessions();

  simulator.setInRange(true);
  await advanceMinutes(1);

  expect(await device.sessions.listSessions()).toMatchObject([{ actualMinutes: 11 }]);
});

test.each([
  ['electrode_off', (simulator) => simulator.updateState({ electrodeOk: false })],
  ['low_battery', (simulator) => simulator.setBatteryPct(4)],
])('a session ended by %s has that reason before the download', async (endReason, endSession) => {
  const { phone, simulator } = await startRunningDevice();
  await advanceMinutes(10);
  simulator.injectFault('readLog', 'ignore');

  endSession(simulator);
  await flushTasks();

  expect(await readSessions(phone)).toMatchObject([{ source: 'app', endReason }]);
});
