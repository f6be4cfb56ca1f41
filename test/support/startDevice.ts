import { DeviceServices } from '../../src/services/device/DeviceServices';
import { createUserContext } from '../../src/services/userContext';
import { FakePhone } from '../fakes/FakePhone';

import { TEST_UID } from './builders';
import { type SeedOptions, seedPairedUser } from './seedPhone';

// For tests of the device services without React. They need installFakeTime().

export function advanceSeconds(secondCount: number) {
  return jest.advanceTimersByTimeAsync(secondCount * 1000);
}

export function advanceMinutes(minuteCount: number) {
  return advanceSeconds(minuteCount * 60);
}

export function flushTasks() {
  return advanceSeconds(0);
}

export async function startDeviceServices(
  phone: FakePhone,
  context = createUserContext(phone, TEST_UID),
) {
  const device = new DeviceServices(context);
  await device.start();
  await flushTasks();
  return device;
}

/** Connected to an idle unit that is calibrated at threshold 40. */
export async function startPairedDevice(options: SeedOptions = {}) {
  const phone = new FakePhone();
  await seedPairedUser(phone, options);
  const context = createUserContext(phone, TEST_UID);
  const device = await startDeviceServices(phone, context);
  return { phone, context, device, simulator: phone.simulator };
}

/** A 60-minute session has just started at level 52. */
export async function startRunningDevice(options: SeedOptions = {}) {
  const setup = await startPairedDevice(options);
  await setup.device.therapy.startTherapy();
  await flushTasks();
  return setup;
}
