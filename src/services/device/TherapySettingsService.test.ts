import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildCalibration, buildDevice } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { readStoredRecords, seedRecords } from '../../../test/support/seedPhone';
import {
  advanceMinutes,
  advanceSeconds,
  flushTasks,
  startDeviceServices,
  startPairedDevice,
} from '../../../test/support/startDevice';
import { selectDeviceProgram, selectIsProgramPending } from '../../stores/deviceStore';

installFakeTime();

async function startWithoutRequests() {
  const setup = await startPairedDevice();
  setup.simulator.receivedRequests.length = 0;
  return { ...setup, isPending: () => selectIsProgramPending(setup.device.store.getState()) };
}

describe('while connected', () => {
  test('an edit reaches the device and is stored as synced', async () => {
    const { phone, device, simulator } = await startWithoutRequests();

    await device.settings.editSettings({ pattern: 'pulse' });
    await flushTasks();

    expect(simulator.getState().settings.pattern).toBe('pulse');
    expect(await readStoredRecords(phone, 'therapySettings')).toMatchObject([
      { pattern: 'pulse', syncedToDevice: true },
    ]);
  });

  test('a second edit during the first write stays pending until it is confirmed itself', async () => {
    const { device, simulator, isPending } = await startWithoutRequests();
    simulator.replyDelayMs = 2000;
    await device.settings.editSettings({ pattern: 'pulse' });
    await advanceSeconds(1);
    await device.settings.editSettings({ pattern: 'modulated' });

    await advanceSeconds(2);
    expect(selectDeviceProgram(device.store.getState()).pattern).toBe('pulse');
    expect(isPending()).toBe(true);

    await advanceSeconds(2);
    expect(isPending()).toBe(false);
  });

  test('the weather adjustment is not sent to the device', async () => {
    const { device, simulator } = await startWithoutRequests();

    await device.settings.editSettings({ weatherAdjust: false });
    await flushTasks();

    expect(simulator.listRequests('writeSettings')).toEqual([]);
  });

  test('a device that was restored without its settings can be edited', async () => {
    const phone = new FakePhone();
    await seedRecords(phone, 'devices', [buildDevice()]);
    await seedRecords(phone, 'calibrations', [buildCalibration()]);
    const device = await startDeviceServices(phone);

    await device.settings.editSettings({ pattern: 'pulse' });

    expect(await readStoredRecords(phone, 'therapySettings')).toMatchObject([{ pattern: 'pulse' }]);
  });
});

describe('while disconnected', () => {
  test('five edits produce one write on reconnect, without the offset or the threshold', async () => {
    const { device, simulator } = await startWithoutRequests();
    simulator.setInRange(false);
    await device.settings.editSettings({ pattern: 'pulse' });
    await device.settings.editSettings({ sleepMode: 'low' });
    await device.settings.editSettings({ sessionMinutes: 30 });
    await device.settings.editSettings({ gapMinutes: 90 });
    await device.settings.editSettings({ nightStart: '23:00' });

    simulator.setInRange(true);
    await advanceMinutes(2);

    expect(simulator.listRequests('writeSettings').map(({ settings }) => settings)).toEqual([
      {
        pattern: 'pulse',
        sleepMode: 'low',
        sessionMinutes: 30,
        gapMinutes: 90,
        nightStart: '23:00',
        nightEnd: '06:00',
        timeMs: expect.any(Number),
        utcOffsetMinutes: -300,
      },
    ]);
  });

  test('a pending edit survives a restart and is then written', async () => {
    const { phone, device, simulator } = await startWithoutRequests();
    simulator.setInRange(false);
    await device.settings.editSettings({ pattern: 'pulse' });
    await device.dispose();

    simulator.setInRange(true);
    await startDeviceServices(phone);

    expect(simulator.getState().settings.pattern).toBe('pulse');
  });
});

describe('after a failed write', () => {
  async function failWrite(fault: 'reject' | 'ignore' | 'dropReply') {
    const setup = await startWithoutRequests();
    setup.simulator.injectFault('writeSettings', fault);
    await setup.device.settings.editSettings({ pattern: 'pulse' });
    await advanceSeconds(5);
    return setup;
  }

  test('the same program is not sent again by itself', async () => {
    const { device, simulator } = await failWrite('reject');

    await device.settings.editSettings({ weatherAdjust: false });
    await advanceMinutes(5);

    expect(simulator.listRequests('writeSettings')).toHaveLength(1);
  });

  test('the next edit also carries the failed one', async () => {
    const { device, simulator } = await failWrite('reject');

    await device.settings.editSettings({ gapMinutes: 90 });
    await flushTasks();

    expect(simulator.getState().settings).toMatchObject({ pattern: 'pulse', gapMinutes: 90 });
  });

  test('a reconnect writes the program again', async () => {
    const { simulator, isPending } = await failWrite('ignore');

    simulator.setInRange(false);
    simulator.setInRange(true);
    await advanceSeconds(2);

    expect(isPending()).toBe(false);
  });

  test('reverting an edit whose reply was lost is written, because the device may have run it', async () => {
    const { device, simulator } = await failWrite('dropReply');

    await device.settings.editSettings({ pattern: 'standard' });
    await flushTasks();

    expect(simulator.getState().settings.pattern).toBe('standard');
  });
});

describe('validation', () => {
  test.each([{ gapMinutes: 29 }, { gapMinutes: 121 }, { nightEnd: '22:00' }])(
    '%j is refused and the stored value is unchanged',
    async (edit) => {
      const { phone, device } = await startWithoutRequests();

      await expect(device.settings.editSettings(edit)).rejects.toMatchObject({ name: 'ZodError' });

      expect(await readStoredRecords(phone, 'therapySettings')).toMatchObject([
        { gapMinutes: 60, nightEnd: '06:00', syncedToDevice: true },
      ]);
    },
  );

  test.each([
    { deltas: [5, 5, 5], expectedMinutes: 75 },
    { deltas: [50, 50, -5], expectedMinutes: 115 },
    { deltas: [-20, -20], expectedMinutes: 30 },
  ])('concurrent gap steps $deltas give $expectedMinutes', async ({ deltas, expectedMinutes }) => {
    const { device, simulator } = await startWithoutRequests();

    await Promise.all(deltas.map((deltaMinutes) => device.settings.adjustGap(deltaMinutes)));
    await flushTasks();

    expect(simulator.getState().settings.gapMinutes).toBe(expectedMinutes);
  });
});
