import { installFakeTime } from '../../../test/support/fakeTime';
import { readStoredRecords } from '../../../test/support/seedPhone';
import {
  advanceSeconds,
  flushTasks,
  startPairedDevice,
  startRunningDevice,
} from '../../../test/support/startDevice';

installFakeTime();

/** Pulses have reached level 10. The earlier threshold is 40. */
async function startPulses(intensityOffset = 3) {
  const setup = await startPairedDevice({ settings: { intensityOffset } });
  await setup.device.calibration.startCalibration();
  await advanceSeconds(8);
  return setup;
}

function listPulseLevels(simulator) {
  return simulator.listRequests('calibrateStep').map(({ level }) => level);
}

test('calibration first stops a running session', async () => {
  const { device, simulator } = await startRunningDevice();

  await device.calibration.startCalibration();

  expect(simulator.listLoggedSessions()).toMatchObject([{ endReason: 'user_stop' }]);
});

test('no pulse is sent if that Stop is unconfirmed', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.injectFault('stop', 'ignore');

  void device.calibration.startCalibration();
  await advanceSeconds(20);

  expect(listPulseLevels(simulator)).toEqual([]);
});

test('pulses start at 2 and rise by 2 every 2 seconds', async () => {
  const { simulator } = await startPulses();

  expect(listPulseLevels(simulator)).toEqual([2, 4, 6, 8, 10]);
});

test('success writes the threshold and offset 0 to the device', async () => {
  const { device, simulator } = await startPulses();

  await device.calibration.confirmSensation();

  expect(simulator.listRequests('writeSettings').at(-1).settings).toEqual({
    thresholdLevel: 10,
    intensityOffset: 0,
  });
});

test('success stores the threshold and offset 0', async () => {
  const { device } = await startPulses();

  await device.calibration.confirmSensation();

  expect(device.store.getState().paired).toMatchObject({
    calibration: { thresholdLevel: 10 },
    settings: { intensityOffset: 0 },
  });
});

test('the threshold is the last level that the device confirmed', async () => {
  const { device, simulator } = await startPulses();
  simulator.replyDelayMs = 500;
  await advanceSeconds(2);

  void device.calibration.confirmSensation();
  await advanceSeconds(5);

  expect(device.calibration.store.getState()).toEqual({ phase: 'succeeded', thresholdLevel: 10 });
});

test('a threshold that the device rejects does not count', async () => {
  const { device, simulator } = await startPulses();
  simulator.injectFault('writeSettings', 'reject');

  await device.calibration.confirmSensation();
  await flushTasks();

  expect(device.store.getState().paired.calibration.thresholdLevel).toBe(40);
});

test('after an unconfirmed threshold, Start restores the earlier level', async () => {
  const { device, simulator } = await startPulses();
  simulator.injectFault('writeSettings', 'dropReply');
  void device.calibration.confirmSensation();
  await advanceSeconds(5);

  await device.therapy.startTherapy();

  expect(simulator.getStatus().level).toBe(58);
});

test.each([
  { intensityOffset: 3, table: 'therapySettings', expectedLevel: 58 },
  { intensityOffset: -3, table: 'calibrations', expectedLevel: 46 },
])(
  'a failed write to $table keeps the earlier level at offset $intensityOffset',
  async ({ intensityOffset, table, expectedLevel }) => {
    const { device, phone, simulator } = await startPulses(intensityOffset);
    const setItem = phone.storage.setItem.bind(phone.storage);
    phone.storage.setItem = (key, value) =>
      key.includes(table)
        ? Promise.reject(new Error(`Write to key ${key} failed`))
        : setItem(key, value);
    await device.calibration.confirmSensation();

    await device.therapy.startTherapy();

    expect(simulator.getStatus().level).toBe(expectedLevel);
  },
);

describe.each([
  ['userStop', ({ device }) => device.calibration.abortCalibration('userStop')],
  ['background', ({ phone }) => phone.lifecycle.enterBackground()],
  ['rejected', ({ simulator }) => simulator.injectFault('calibrateStep', 'reject')],
  ['linkLost', ({ simulator }) => simulator.injectFault('calibrateStep', 'ignore')],
  ['noSensation', () => undefined],
])('an abort with reason %s', (reason, causeAbort) => {
  async function runAbort() {
    const setup = await startPulses();
    await causeAbort(setup);
    await advanceSeconds(110);
    return setup;
  }

  test('ends with Stop', async () => {
    const { simulator } = await runAbort();

    const names = simulator.receivedRequests.map(({ name }) => name);
    expect(names.filter((name) => name === 'stop' || name === 'calibrateStep').at(-1)).toBe('stop');
  });

  test('names its reason', async () => {
    const { device } = await runAbort();

    expect(device.calibration.store.getState()).toMatchObject({ phase: 'aborted', reason });
  });

  test('is stored beside the earlier threshold', async () => {
    const { phone } = await runAbort();

    expect(await readStoredRecords(phone, 'calibrations')).toMatchObject([
      { result: 'success', thresholdLevel: 40 },
      { result: 'aborted' },
    ]);
  });
});

test('pulses do not continue after a reconnect', async () => {
  const { simulator } = await startPulses();

  simulator.setInRange(false);
  simulator.setInRange(true);
  await advanceSeconds(30);

  expect(listPulseLevels(simulator).at(-1)).toBe(10);
});

test('an idle status does not confirm that pulses stopped', async () => {
  const { device, simulator } = await startPulses();
  simulator.injectFault('stop', 'ignore');

  void device.calibration.abortCalibration('userStop');
  simulator.setBatteryPct(79);
  await advanceSeconds(5);

  expect(device.calibration.store.getState()).toMatchObject({ isStopConfirmed: false });
});

test('a retry starts from level 2', async () => {
  const { device, simulator } = await startPulses();
  await device.calibration.abortCalibration('userStop');

  await device.calibration.startCalibration();

  expect(listPulseLevels(simulator).at(-1)).toBe(2);
});
