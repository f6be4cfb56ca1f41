import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import { advanceMinutes, flushTasks, startPairedDevice } from '../../../test/support/startDevice';
import type { SettingsEdit } from '../../stores/settingsEditStore';

installFakeTime();

async function startWithEdit(isoTime: string, edit: SettingsEdit) {
  setTime(isoTime);
  const setup = await startPairedDevice();
  await setup.device.settings.editSettings(edit);
  await flushTasks();
  return setup;
}

describe('in sleep mode none', () => {
  test.each([
    ['22:00', '06:00', '21:59', null, 'running'],
    ['22:00', '06:00', '22:00', 'night', 'idle'],
    ['22:00', '06:00', '05:59', 'night', 'idle'],
    ['22:00', '06:00', '06:00', null, 'running'],
    ['08:00', '16:00', '07:59', null, 'running'],
    ['08:00', '16:00', '08:00', 'night', 'idle'],
    ['08:00', '16:00', '15:59', 'night', 'idle'],
    ['08:00', '16:00', '16:00', null, 'running'],
    ['08:00', '16:00', '23:00', null, 'running'],
  ])(
    'with a night from %s to %s, Start at %s has block %s and leaves the device %s',
    async (nightStart, nightEnd, time, expectedBlock, expectedState) => {
      const { device, simulator } = await startWithEdit(`2027-01-07T${time}:00-05:00`, {
        sleepMode: 'none',
        nightStart,
        nightEnd,
      });

      expect(await device.therapy.startTherapy()).toBe(expectedBlock);
      expect(simulator.getStatus().state).toBe(expectedState);
    },
  );

  test('Stop ends a session that has run into the night', async () => {
    const { device, simulator } = await startWithEdit('2027-01-07T21:59:00-05:00', {
      sleepMode: 'none',
    });
    await device.therapy.startTherapy();
    await advanceMinutes(30);

    await device.therapy.stopTherapy();

    expect(simulator.listLoggedSessions()).toMatchObject([
      { endReason: 'user_stop', actualMinutes: 30 },
    ]);
  });
});

describe('the low-intensity night begins at 22:00 local time', () => {
  /** Call at 21:59 local time. */
  async function listLevelsAcrossNextMinute({
    device,
    simulator,
  }: Awaited<ReturnType<typeof startWithEdit>>) {
    await device.therapy.startTherapy();
    const levelBefore = simulator.getStatus().level;
    await advanceMinutes(1);
    return [levelBefore, simulator.getStatus().level];
  }

  test.each([
    { change: 'begins', startTime: '2027-03-14T00:59:00-05:00', hourCount: 20 },
    { change: 'ends', startTime: '2027-11-07T00:59:00-04:00', hourCount: 22 },
  ])('after daylight saving $change while connected', async ({ startTime, hourCount }) => {
    const setup = await startWithEdit(startTime, { sleepMode: 'low' });

    await advanceMinutes(hourCount * 60);

    expect(await listLevelsAcrossNextMinute(setup)).toEqual([52, 36]);
  });

  test('after a flight from New York to Los Angeles', async () => {
    const setup = await startWithEdit('2027-01-07T18:59:00-05:00', { sleepMode: 'low' });

    setup.phone.clock.timeZone = 'America/Los_Angeles';
    await advanceMinutes(6 * 60);

    expect(await listLevelsAcrossNextMinute(setup)).toEqual([52, 36]);
  });
});
