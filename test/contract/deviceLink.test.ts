import { type DeviceLink, DeviceLinkError } from '../../src/ports/DeviceLink';
import { DeviceSimulator } from '../fakes/DeviceSimulator';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDeviceLink } from '../fakes/FakeDeviceLink';
import { DEFAULT_UNIT } from '../fakes/simulatedUnit';
import { createBleFixture, IDLE_STATUS } from '../support/bleLink';
import { installFakeTime, setTime } from '../support/fakeTime';

installFakeTime();

function createFakeSubject() {
  const simulator = new DeviceSimulator(new FakeClock());
  const link = new FakeDeviceLink([simulator]);
  return { link, simulator, turnBluetoothOff: () => link.setBluetoothState('off') };
}

function createBleSubject(mtu: number) {
  const { link, simulator, manager } = createBleFixture({ mtu });
  return { link, simulator, turnBluetoothOff: () => manager.setState('PoweredOff') };
}

describe.each([
  ['FakeDeviceLink', createFakeSubject],
  ['BleDeviceLink at MTU 23', () => createBleSubject(23)],
  ['BleDeviceLink at MTU 185', () => createBleSubject(185)],
])('%s', (_name, createSubject) => {
  let link: DeviceLink;
  let simulator: DeviceSimulator;
  let turnBluetoothOff: () => void;
  const onStatus = jest.fn();
  const onLinkLoss = jest.fn();

  beforeEach(() => {
    jest.clearAllMocks();
    ({ link, simulator, turnBluetoothOff } = createSubject());
    link.subscribeToStatus(onStatus);
    link.subscribeToLinkLoss(onLinkLoss);
  });

  test('a scan reports the id, name and signal strength of a unit', async () => {
    const onDevice = jest.fn();

    link.startScan(onDevice, jest.fn());
    await jest.advanceTimersByTimeAsync(1000);

    expect(onDevice).toHaveBeenCalledWith({
      bluetoothId: 'C4:7F:51:20:48:17',
      name: 'Stillmere 4817',
      rssi: -52,
    });
  });

  test('overlapping scans are stopped separately', async () => {
    const onFirstScanDevice = jest.fn();
    const onSecondScanDevice = jest.fn();
    const stopFirstScan = link.startScan(onFirstScanDevice, jest.fn());
    link.startScan(onSecondScanDevice, jest.fn());

    stopFirstScan();
    jest.clearAllMocks();
    await jest.advanceTimersByTimeAsync(1000);

    expect(onFirstScanDevice).not.toHaveBeenCalled();
    expect(onSecondScanDevice).toHaveBeenCalledTimes(1);
  });

  test('connect resolves to the serial and firmware', async () => {
    expect(await link.connect(DEFAULT_UNIT.bluetoothId)).toEqual({
      serial: 'SM-204817',
      firmware: '2.4.1',
    });
  });

  test('connect rejects for a unit out of range, without a link loss', async () => {
    simulator.setInRange(false);

    await expect(link.connect(DEFAULT_UNIT.bluetoothId)).rejects.toThrow(DeviceLinkError);
    expect(onLinkLoss).not.toHaveBeenCalled();
  });

  test('a command without a connection is unconfirmed and is not sent later', async () => {
    const outcome = await link.sendCommand({ name: 'start' });
    await link.connect(DEFAULT_UNIT.bluetoothId);

    expect(outcome).toEqual({ kind: 'unconfirmed', code: 'NOT_CONNECTED' });
    expect(simulator.receivedRequests).toEqual([]);
  });

  describe('while connected', () => {
    beforeEach(async () => {
      await link.connect(DEFAULT_UNIT.bluetoothId);
      await link.sendCommand({ name: 'writeSettings', settings: { thresholdLevel: 40 } });
    });

    test('a requested status is delivered before the outcome', async () => {
      expect(await link.requestStatus()).toEqual({ kind: 'confirmed' });
      expect(onStatus).toHaveBeenLastCalledWith(IDLE_STATUS);
    });

    test('the status that a command causes is delivered before its outcome', async () => {
      expect(await link.sendCommand({ name: 'start' })).toEqual({ kind: 'confirmed' });
      expect(onStatus).toHaveBeenLastCalledWith(
        expect.objectContaining({ state: 'running', remainingSec: 3600, level: 52 }),
      );
    });

    test('a change on the device is notified without a request', () => {
      simulator.updateState({ electrodeOk: false });

      expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ electrodeOk: false }));
    });

    test('a rejected command carries the code of the device', async () => {
      simulator.setBatteryPct(8);

      expect(await link.sendCommand({ name: 'start' })).toEqual({
        kind: 'rejected',
        code: 'LOW_BATTERY',
      });
    });

    test('an argument outside its range is rejected', async () => {
      expect(await link.sendCommand({ name: 'setOffset', offset: 11 })).toEqual({
        kind: 'rejected',
        code: 'INVALID_COMMAND',
      });
      expect(simulator.getState().settings.intensityOffset).toBe(0);
    });

    test('an unanswered command times out after 5 seconds and is not retried', async () => {
      simulator.injectFault('start', 'ignore');
      const onOutcome = jest.fn();
      void link.sendCommand({ name: 'start' }).then(onOutcome);

      await jest.advanceTimersByTimeAsync(4999);
      expect(onOutcome).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(onOutcome).toHaveBeenCalledWith({ kind: 'unconfirmed', code: 'TIMEOUT' });
      await jest.advanceTimersByTimeAsync(60_000);
      expect(simulator.listRequests('start')).toHaveLength(1);
    });

    test('a late reply does not confirm a later command', async () => {
      simulator.replyDelayMs = 6000;
      void link.sendCommand({ name: 'start' });
      await jest.advanceTimersByTimeAsync(5000);

      simulator.injectFault('stop', 'ignore');
      const stopOutcome = link.sendCommand({ name: 'stop' });
      await jest.advanceTimersByTimeAsync(5000);

      expect(await stopOutcome).toEqual({ kind: 'unconfirmed', code: 'TIMEOUT' });
    });

    test('stop runs after an earlier start without waiting for its lost reply', async () => {
      simulator.injectFault('start', 'dropReply');
      void link.sendCommand({ name: 'start' });

      expect(await link.sendCommand({ name: 'stop' })).toEqual({ kind: 'confirmed' });
      expect(simulator.listLoggedSessions()).toMatchObject([{ endReason: 'user_stop' }]);
    });

    test('a link loss is notified once and ends a pending command', async () => {
      simulator.injectFault('start', 'ignore');
      const outcome = link.sendCommand({ name: 'start' });
      await jest.advanceTimersByTimeAsync(0);

      simulator.setInRange(false);

      expect(await outcome).toEqual({ kind: 'unconfirmed', code: 'LINK_LOST' });
      expect(onLinkLoss).toHaveBeenCalledTimes(1);
    });

    test('turning Bluetooth off is notified as a state and as a link loss', async () => {
      const onBluetoothState = jest.fn();
      link.subscribeToBluetoothState(onBluetoothState);

      turnBluetoothOff();

      expect(onBluetoothState.mock.calls).toEqual([['off']]);
      expect(onLinkLoss).toHaveBeenCalledTimes(1);
      expect(await link.getBluetoothState()).toBe('off');
    });

    test('disconnect can be repeated, and notifies no listener', async () => {
      await link.disconnect();
      await link.disconnect();
      simulator.setBatteryPct(50);

      expect(onLinkLoss).not.toHaveBeenCalled();
      expect(onStatus).not.toHaveBeenCalled();
    });

    test('a second connect replaces the connection', async () => {
      await link.connect(DEFAULT_UNIT.bluetoothId);
      await link.requestStatus();

      expect(onStatus).toHaveBeenCalledTimes(1);
      expect(onLinkLoss).not.toHaveBeenCalled();
    });

    test('the link works again after a link loss and a new connect', async () => {
      simulator.setInRange(false);
      simulator.setInRange(true);

      await link.connect(DEFAULT_UNIT.bluetoothId);

      expect(await link.sendCommand({ name: 'start' })).toEqual({ kind: 'confirmed' });
    });

    test('the log is read in pages that continue from the cursor', async () => {
      await link.sendCommand({ name: 'start' });
      await jest.advanceTimersByTimeAsync(600_000);
      await link.sendCommand({ name: 'stop' });
      setTime('2027-01-19T09:00:00-05:00');

      const firstPage = await link.readLogPage(null);
      const secondPage = await link.readLogPage(firstPage.nextCursor);

      expect(firstPage).toMatchObject({
        sessions: [{ actualMinutes: 10, meanLevel: 52, endReason: 'user_stop' }],
        invalidCount: 0,
        remainingCount: 3,
      });
      expect(secondPage.sleepNights.map(({ nightOf }) => nightOf)).toEqual([
        '2027-01-16',
        '2027-01-17',
        '2027-01-18',
      ]);
      expect(secondPage.remainingCount).toBe(0);
    });

    test('an unknown cursor reads from the start of the log', async () => {
      setTime('2027-01-08T09:00:00-05:00');

      const page = await link.readLogPage('another-log:7');

      expect(page.sleepNights).toMatchObject([{ nightOf: '2027-01-07' }]);
    });

    test('a rejected log request rejects with the code of the device', async () => {
      simulator.injectFault('readLog', 'reject');

      await expect(link.readLogPage(null)).rejects.toMatchObject({
        name: 'DeviceLinkError',
        code: 'DEVICE_BUSY',
      });
    });
  });
});
