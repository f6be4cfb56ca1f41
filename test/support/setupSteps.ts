import { FakePhone } from '../fakes/FakePhone';

import { advanceTime, pressButton, renderApp } from './renderApp';
import { seedSignedInUser } from './seedPhone';

/** Opens the app on Pairing, for a signed-in user without a device. */
export async function renderUnpairedApp(phone = new FakePhone()) {
  await seedSignedInUser(phone);
  await renderApp(phone);
  return phone;
}

/** Begins a calibration and waits until one second after the pulse at `level`. */
export async function raisePulsesToLevel(level: number) {
  await pressButton('Begin calibration');
  await advanceTime((level - 1) * 1000);
}
