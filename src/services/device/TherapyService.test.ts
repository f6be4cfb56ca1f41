import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import {
  advanceMinutes,
  advanceSeconds,
  flushTasks,
  startPairedDevice,
  startRunningDevice,
} from '../../../test/support/startDevice';
import { DEFAULT_THERAPY_PROGRAM } from '../../domain/therapyDefaults';

installFakeTime();

describe('Start', () => {
  test('writes the stored threshold and offset before it starts', async () => {
    const { simulator } = await startRunningDevice({ settings: { intensityOffset: 2 } });

    expect(simulator.receivedRequests.slice(-2)).toEqual([
      {
        name: 'writeSettings',
        settings: { ...DEFAULT_THERAPY_PROGRAM, thresholdLevel: 40, intensityOffset: 2 },
      },
      { name: 'start' },
    ]);
  });

  test('restores the sleep mode of a unit that was reset', async () => {
    const { device, simulator } = await startPairedDevice({
      settings: { sleepMode: 'none', syncedToDevice: false },
    });
    simulator.resetToFactoryState();

    await device.therapy.startTherapy();

    expect(simulator.getState().settings.sleepMode).toBe('none');
  });

  test('does not undo an edit that is being written', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.replyDelayMs = 1000;
    await device.settings.editSettings({ pattern: 'pulse' });

    void device.therapy.startTherapy();
    await advanceSeconds(10);

    expect(simulator.getState().settings.pattern).toBe('pulse');
  });

  test('is not sent if the level could not be written', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.injectFault('writeSettings', 'reject');

    await device.therapy.startTherapy();

    expect(simulator.listRequests('start')).toEqual([]);
  });

  test('is known to have failed if the level write is unconfirmed', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.isAnswering = false;

    void device.therapy.startTherapy();
    await advanceSeconds(5);

    expect(device.store.getState().commandFailure).toMatchObject({ isUnconfirmed: false });
  });

  test('does not overwrite a decrease that is made while it reads the settings', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.replyDelayMs = 100;

    void device.therapy.startTherapy();
    void device.intensity.setOffset(-5);
    await advanceSeconds(1);

    expect(simulator.getStatus().level).toBe(42);
  });

  test('is not reported as failed if its session ended before the next status', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.injectFault('start', 'dropReplyAndStatus');
    void device.therapy.startTherapy();
    await flushTasks();
    simulator.setInRange(false);
    await advanceMinutes(70);

    simulator.setInRange(true);
    await advanceMinutes(1);

    expect(device.store.getState().commandFailure).toBeNull();
  });

  test('is no longer reported as rejected when the app is opened an hour later', async () => {
    const { device, phone, simulator } = await startPairedDevice();
    simulator.injectFault('start', 'reject');
    await device.therapy.startTherapy();
    await advanceMinutes(60);

    phone.lifecycle.enterForeground();
    await flushTasks();

    expect(device.store.getState().commandFailure).toBeNull();
  });

  test('is sent once for two calls in a row', async () => {
    const { device, simulator } = await startPairedDevice();

    await Promise.all([device.therapy.startTherapy(), device.therapy.startTherapy()]);

    expect(simulator.listRequests('start')).toHaveLength(1);
  });

  test('is not retried after a timeout', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.injectFault('start', 'ignore');

    void device.therapy.startTherapy();
    await advanceMinutes(5);

    expect(simulator.listRequests('start')).toHaveLength(1);
  });

  test('is not sent after a reconnect', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.replyDelayMs = 1000;

    void device.therapy.startTherapy();
    await flushTasks();
    simulator.setInRange(false);
    simulator.setInRange(true);
    await advanceMinutes(1);

    expect(simulator.listRequests('start')).toEqual([]);
  });

  test('is not sent after a suspension that interrupted it', async () => {
    const { device, phone, simulator } = await startPairedDevice();
    simulator.replyDelayMs = 1000;
    void device.therapy.startTherapy();
    await flushTasks();

    phone.lifecycle.enterBackground();
    setTime('2027-01-07T12:00:00-05:00');
    phone.lifecycle.enterForeground();
    await advanceSeconds(10);

    expect(simulator.listRequests('start')).toEqual([]);
  });

  test('counts as failed with its code once a status shows that it did not run', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.injectFault('start', 'ignore');

    void device.therapy.startTherapy();
    await advanceSeconds(5);

    expect(device.store.getState().commandFailure).toEqual({
      commandName: 'start',
      code: 'TIMEOUT',
      isUnconfirmed: false,
    });
  });

  test('counts as done once a status shows that it ran', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.injectFault('start', 'dropReplyAndStatus');

    void device.therapy.startTherapy();
    await advanceSeconds(5);

    expect(device.store.getState()).toMatchObject({
      commandFailure: null,
      status: { state: 'running' },
    });
  });
});

describe('Stop', () => {
  test('discards a Start that has not been sent', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.replyDelayMs = 1000;
    void device.therapy.startTherapy();
    await flushTasks();

    void device.therapy.stopTherapy();
    await advanceSeconds(10);

    expect(simulator.listRequests('start')).toEqual([]);
  });

  test('discards an intensity change that has not been sent', async () => {
    const { device, simulator } = await startRunningDevice();
    simulator.replyDelayMs = 1000;
    void device.intensity.setOffset(1);
    await flushTasks();
    void device.intensity.setOffset(2);

    void device.therapy.stopTherapy();
    await advanceSeconds(10);

    expect(simulator.listRequests('setOffset')).toEqual([{ name: 'setOffset', offset: 1 }]);
  });

  test('does not wait for an unanswered command', async () => {
    const { device, simulator } = await startRunningDevice();
    simulator.injectFault('setOffset', 'ignore');
    void device.intensity.setOffset(1);
    await flushTasks();

    await expect(device.therapy.stopTherapy()).resolves.toBe(true);
  });

  test('is reported as failed if the idle status that followed it preceded a session', async () => {
    const { device, simulator } = await startPairedDevice();
    const idleStatus = simulator.getStatus();
    simulator.injectFault('start', 'dropReplyAndStatus');
    simulator.injectFault('stop', 'ignore');
    void device.therapy.startTherapy();
    await flushTasks();

    void device.therapy.stopTherapy();
    simulator.statusListeners.emit(idleStatus);
    simulator.statusListeners.emit(simulator.getStatus());
    await advanceSeconds(5);

    expect(device.store.getState().commandFailure).toMatchObject({ commandName: 'stop' });
  });

  test('works when storage is full', async () => {
    const { device, phone } = await startRunningDevice();
    phone.storage.remainingWriteCount = 0;

    await expect(device.therapy.stopTherapy()).resolves.toBe(true);
  });

  test('cancels the next automatic session', async () => {
    const { device, simulator } = await startRunningDevice();
    await advanceMinutes(70);

    await device.therapy.stopTherapy();
    await advanceMinutes(180);

    expect(simulator.listLoggedSessions()).toHaveLength(1);
  });

  test('is unconfirmed while out of range', async () => {
    const { device, simulator } = await startRunningDevice();
    simulator.setInRange(false);

    await expect(device.therapy.stopTherapy()).resolves.toBe(false);
  });
});
