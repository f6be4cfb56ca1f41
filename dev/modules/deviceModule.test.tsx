import { FakePhone } from '../../test/fakes/FakePhone';
import { DEFAULT_UNIT } from '../../test/fakes/simulatedUnit';
import { TEST_NOW_MS } from '../../test/support/builders';
import { installFakeTime, setTime } from '../../test/support/fakeTime';
import { readStoredRecords, seedPairedUser } from '../../test/support/seedPhone';
import { AppHost } from '../AppHost';

import { createDeviceModule } from './deviceModule';

installFakeTime();

/** Like the dev entry, it restores the clock's offset only after the module has been created. */
async function loadModule(phone: FakePhone, clockOffsetMs = 0) {
  const { adapters, controlGroups, restoreState } = createDeviceModule({
    ...phone,
    host: new AppHost(),
  });
  phone.clock.skewMs = clockOffsetMs;
  await restoreState();
  const controls = controlGroups.flatMap((group) => group.controls);
  return {
    link: adapters.deviceLink,
    simulator: adapters.deviceLink.simulators[0],
    runControl: (label: string) => controls.find((control) => control.label === label).run(),
  };
}

test('a session continues across a reload', async () => {
  const phone = new FakePhone();
  const { link } = await loadModule(phone);
  await link.connect(DEFAULT_UNIT.bluetoothId);
  await link.sendCommand({ name: 'writeSettings', settings: { thresholdLevel: 40 } });
  await link.sendCommand({ name: 'start' });
  setTime('2027-01-07T09:10:00-05:00');

  const { simulator } = await loadModule(phone);

  expect(simulator.getStatus()).toMatchObject({ state: 'running', remainingSec: 3000 });
});

test('a unit without stored state follows a clock that was set back', async () => {
  const { simulator } = await loadModule(new FakePhone(), -3_600_000);

  expect(simulator.getState().nowMs).toBe(Date.parse('2027-01-07T08:00:00-05:00'));
});

test('filling the log adds 60 completed sessions, all in the past', async () => {
  const { runControl, simulator } = await loadModule(new FakePhone());

  await runControl('Fill the log with 60 days');

  const pastSessions = simulator
    .listLoggedSessions()
    .filter(({ endedAt, endReason }) => endedAt <= TEST_NOW_MS && endReason === 'completed');
  expect(pastSessions).toHaveLength(60);
});

test('the worn electrode control stores 1,150 used minutes', async () => {
  const phone = new FakePhone();
  await seedPairedUser(phone);
  const { runControl } = await loadModule(phone);

  await Promise.all([runControl('Electrode worn'), jest.advanceTimersByTimeAsync(1000)]);

  expect(await readStoredRecords(phone, 'devices')).toMatchObject([{ electrodeUsedMinutes: 1150 }]);
});
