import { buildCalibration, buildTherapySettings } from '../../../test/support/builders';
import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import {
  advanceMinutes,
  advanceSeconds,
  flushTasks,
  startRunningDevice,
} from '../../../test/support/startDevice';

installFakeTime();

function getStoredOffset(device) {
  return device.store.getState().paired.settings.intensityOffset;
}

async function changeThresholdFromAnotherPhone(simulator, thresholdLevel) {
  simulator.handleRequest({ name: 'writeSettings', settings: { thresholdLevel } });
  await flushTasks();
}

test('a confirmed change is stored', async () => {
  const { device } = await startRunningDevice();

  await device.intensity.setOffset(2);

  expect(getStoredOffset(device)).toBe(2);
});

test('a change never locks the slider on its way', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.replyDelayMs = 500;
  const lockStates = new Set();
  device.store.subscribe((state) => lockStates.add(state.isLevelUnexpected));

  void device.intensity.setOffset(2);
  await advanceSeconds(1);

  expect([...lockStates]).toEqual([false]);
});

test('a rejected change is not stored', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.injectFault('setOffset', 'reject');

  await device.intensity.setOffset(2);

  expect(getStoredOffset(device)).toBe(0);
});

test('a change while out of range is not sent after a reconnect', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.setInRange(false);

  await device.intensity.setOffset(2);
  simulator.setInRange(true);
  await advanceMinutes(1);

  expect(simulator.listRequests('setOffset')).toEqual([]);
});

test.each(['dropReply', 'dropReplyAndStatus'])(
  'after %s, the offset of the reported level is adopted',
  async (fault) => {
    const { device, simulator } = await startRunningDevice();
    simulator.injectFault('setOffset', fault);

    void device.intensity.setOffset(2);
    await advanceSeconds(5);

    expect(getStoredOffset(device)).toBe(2);
  },
);

test('an unconfirmed change that the device did not run is not adopted', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.injectFault('setOffset', 'ignore');

  void device.intensity.setOffset(2);
  await advanceSeconds(5);

  expect(getStoredOffset(device)).toBe(0);
});

test('a change that a status has refuted is not adopted from a later level', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.injectFault('setOffset', 'ignore');
  void device.intensity.setOffset(2);
  await advanceSeconds(6);

  await changeThresholdFromAnotherPhone(simulator, 43);

  expect(device.store.getState()).toMatchObject({ status: { level: 56 }, isLevelUnexpected: true });
});

test('minus after an increase that failed does not raise the level', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.injectFault('setOffset', 'ignore');
  void device.intensity.setOffset(3);
  await flushTasks();

  void device.intensity.setOffset(2);
  await advanceSeconds(10);

  expect(simulator.getStatus().level).toBe(52);
});

test('minus after a decrease that is still unconfirmed does not raise the level', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.replyDelayMs = 2000;
  simulator.injectFault('setOffset', 'dropReplyAndStatus');
  void device.intensity.setOffset(-8);
  await advanceSeconds(4);
  // This write delays the status request that follows the timeout.
  await device.settings.editSettings({ pattern: 'pulse' });
  await advanceSeconds(1);

  void device.intensity.setOffset(-1);
  await advanceSeconds(10);

  expect(simulator.getStatus().level).toBe(36);
});

test('minus while an unconfirmed decrease is being adopted does not raise the level', async () => {
  const { device, phone, simulator } = await startRunningDevice();
  const setItem = phone.storage.setItem.bind(phone.storage);
  phone.storage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    return setItem(key, value);
  };
  simulator.injectFault('setOffset', 'dropReplyAndStatus');
  void device.intensity.setOffset(-8);
  await advanceSeconds(5);

  void device.intensity.setOffset(-1);
  await advanceSeconds(5);

  expect(simulator.getStatus().level).toBe(36);
});

test('after an unconfirmed change in a gap, the next session runs at the offset that minus set', async () => {
  const { device, simulator } = await startRunningDevice();
  await advanceMinutes(70);
  simulator.injectFault('setOffset', 'dropReply');
  void device.intensity.setOffset(3);
  await advanceSeconds(6);

  await device.intensity.setOffset(-1);
  await advanceMinutes(55);

  expect(device.store.getState()).toMatchObject({
    status: { level: 50 },
    isLevelUnexpected: false,
  });
});

describe('when storage is full', () => {
  test('minus after an adopted decrease does not raise the level', async () => {
    const { device, phone, simulator } = await startRunningDevice();
    phone.storage.remainingWriteCount = 0;
    simulator.injectFault('setOffset', 'dropReplyAndStatus');
    void device.intensity.setOffset(-8);
    await advanceSeconds(6);

    await Promise.allSettled([device.intensity.setOffset(-1)]);

    expect(simulator.getStatus().level).toBe(36);
  });

  test.each([
    ['a session', 10],
    ['a gap', 70],
  ])('a confirmed change during %s locks intensity', async (_name, minuteCount) => {
    const { device, phone } = await startRunningDevice();
    await advanceMinutes(minuteCount);
    phone.storage.remainingWriteCount = 0;

    await Promise.allSettled([device.intensity.setOffset(3)]);
    await flushTasks();

    expect(device.store.getState().isLevelUnexpected).toBe(true);
  });
});

describe.each([
  ['a session', 10],
  ['a gap', 70],
])('during %s', (_name, minuteCount) => {
  test.each([
    ['an offset', 'therapySettings', () => buildTherapySettings({ intensityOffset: 8 })],
    [
      'a calibration',
      'calibrations',
      () => buildCalibration({ thresholdLevel: 60, createdAt: Date.now() }),
    ],
  ])('%s from another phone locks intensity', async (_recordName, table, buildRecord) => {
    const { context, device } = await startRunningDevice();
    await advanceMinutes(minuteCount);

    await context.records.saveRecord(table, buildRecord());
    await flushTasks();

    expect(device.store.getState().isLevelUnexpected).toBe(true);
  });
});

test('a decrease replaces an increase that is still waiting', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.replyDelayMs = 500;
  void device.intensity.setOffset(1);
  await flushTasks();

  void device.intensity.setOffset(2);
  void device.intensity.setOffset(-1);
  await advanceSeconds(5);

  expect(simulator.listRequests('setOffset').map(({ offset }) => offset)).toEqual([1, -1]);
});

test('an unexpected level locks intensity', async () => {
  const { device, simulator } = await startRunningDevice();
  await changeThresholdFromAnotherPhone(simulator, 20);

  await device.intensity.setOffset(-1);

  expect(simulator.listRequests('setOffset')).toEqual([]);
});

test('Stop and Start restore the level and unlock intensity', async () => {
  const { device, simulator } = await startRunningDevice();
  await changeThresholdFromAnotherPhone(simulator, 20);

  await device.therapy.stopTherapy();
  await device.therapy.startTherapy();
  await flushTasks();

  expect(device.store.getState()).toMatchObject({
    status: { level: 52 },
    isLevelUnexpected: false,
  });
});

test('intensity stays locked in the gap after a session at an unexpected level', async () => {
  const { device, simulator } = await startRunningDevice();
  await changeThresholdFromAnotherPhone(simulator, 20);

  await advanceMinutes(70);

  expect(device.store.getState().isLevelUnexpected).toBe(true);
});

test('the low night level does not lock intensity', async () => {
  setTime('2027-01-07T21:30:00-05:00');
  const { device } = await startRunningDevice({
    settings: { sleepMode: 'low', syncedToDevice: false },
  });

  await advanceMinutes(31);

  expect(device.store.getState()).toMatchObject({
    status: { level: 36 },
    isLevelUnexpected: false,
  });
});

test('an offset outside the range is refused', async () => {
  const { device } = await startRunningDevice();

  await expect(device.intensity.setOffset(11)).rejects.toThrow('<=10');
});
