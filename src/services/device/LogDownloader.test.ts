import { installFakeTime } from '../../../test/support/fakeTime';
import { readStoredRecords } from '../../../test/support/seedPhone';
import {
  advanceMinutes,
  advanceSeconds,
  flushTasks,
  startDeviceServices,
  startPairedDevice,
  startRunningDevice,
} from '../../../test/support/startDevice';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/timeUnits';

installFakeTime();

/** The unit has logged 120 sessions and 10 nights, and takes a second per reply. */
async function startLongDownload() {
  const { device: closedDevice, phone, simulator } = await startRunningDevice();
  await closedDevice.dispose();
  for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
    jest.setSystemTime(Date.now() + MS_PER_DAY - MS_PER_MINUTE);
    simulator.setBatteryPct(100);
  }
  simulator.replyDelayMs = 1000;
  const device = await startDeviceServices(phone);
  await advanceSeconds(5);
  return { device, phone, simulator };
}

function getUsedMinutes(device) {
  return device.store.getState().paired.device.electrodeUsedMinutes;
}

test('a download stores every session and night', async () => {
  const { phone } = await startLongDownload();

  await advanceSeconds(20);

  expect(await readStoredRecords(phone, 'therapySessions')).toHaveLength(120);
  expect(await readStoredRecords(phone, 'sleepNights')).toHaveLength(10);
});

test('a long download reports its progress', async () => {
  const { device } = await startLongDownload();

  expect(device.store.getState().downloadProgress).toEqual({
    downloadedCount: 30,
    totalCount: 130,
  });
});

test('Stop is confirmed before a long download ends', async () => {
  const { device } = await startLongDownload();

  const stopping = device.therapy.stopTherapy();
  await advanceSeconds(1);

  await expect(stopping).resolves.toBe(true);
  expect(device.store.getState().downloadProgress).toEqual({
    downloadedCount: 40,
    totalCount: 130,
  });
});

test('a download resumes after a lost link', async () => {
  const { simulator } = await startLongDownload();
  const interruptedRequest = simulator.listRequests('readLog').at(-1);
  simulator.setInRange(false);
  simulator.receivedRequests.length = 0;

  simulator.setInRange(true);
  await advanceSeconds(5);

  expect(simulator.listRequests('readLog')[0]).toEqual(interruptedRequest);
});

test('a download resumes by itself after a timeout', async () => {
  const { phone, simulator } = await startLongDownload();
  simulator.injectFault('readLog', 'ignore');
  simulator.injectFault('readLog', 'ignore');

  await advanceMinutes(3);

  expect(await readStoredRecords(phone, 'sleepNights')).toHaveLength(10);
});

test('a session that is stopped before any status reports it is downloaded', async () => {
  const { device, phone, simulator } = await startPairedDevice();
  simulator.injectFault('start', 'dropReplyAndStatus');
  void device.therapy.startTherapy();
  await advanceSeconds(1);

  await device.therapy.stopTherapy();
  await advanceSeconds(5);

  expect(await readStoredRecords(phone, 'therapySessions')).toMatchObject([{ source: 'device' }]);
});

test('a completed session adds its minutes to the electrode', async () => {
  const { device } = await startRunningDevice();

  await advanceMinutes(61);

  expect(getUsedMinutes(device)).toBe(60);
});

test('downloading the whole log again counts nothing twice', async () => {
  const { device, phone, simulator } = await startRunningDevice();
  await advanceMinutes(61);

  simulator.updateState({ logId: 'unknown-to-the-cursor' });
  phone.lifecycle.enterForeground();
  await flushTasks();

  expect(getUsedMinutes(device)).toBe(60);
});

test('a late download does not count toward a replaced electrode', async () => {
  const { device, simulator } = await startRunningDevice();
  simulator.setInRange(false);
  await advanceMinutes(70);
  await device.electrode.markReplaced();

  simulator.setInRange(true);
  await advanceMinutes(1);

  expect(getUsedMinutes(device)).toBe(0);
});
