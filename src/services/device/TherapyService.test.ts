import { installFakeTime } from '../../../test/support/fakeTime';
import {
  advanceMinutes,
  advanceSeconds,
  flushTasks,
  startPairedDevice,
  startRunningDevice,
} from '../../../test/support/startDevice';

installFakeTime();

describe('Start', () => {
  test('writes the stored threshold and offset before it starts', async () => {
    const { simulator } = await startRunningDevice({ settings: { intensityOffset: 2 } });

    expect(simulator.receivedRequests.slice(-2)).toEqual([
      { name: 'writeSettings', settings: { thresholdLevel: 40, intensityOffset: 2 } },
      { name: 'start' },
    ]);
  });

  test('is not sent if the level could not be written', async () => {
    const { device, simulator } = await startPairedDevice();
    simulator.injectFault('writeSettings', 'reject');

    await device.therapy.startTherapy();

    expect(simulator.listRequests('start')).toEqual([]);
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
