import { screen } from '@testing-library/react-native';

import type { CloudFault } from '../../../test/fakes/FakeCloudStore';
import { FakePhone } from '../../../test/fakes/FakePhone';
import { installFakeTime } from '../../../test/support/fakeTime';
import {
  advanceTime,
  closeApp,
  openTab,
  pressButton,
  renderApp,
  renderPairedApp,
  runAndFlush,
} from '../../../test/support/renderApp';

installFakeTime();

/** The seeded profile, device, settings and calibration are the 4 waiting changes. */
async function openSettingsWithFault(fault: CloudFault) {
  const phone = new FakePhone();
  phone.cloudStore.fault = fault;
  await renderPairedApp({}, phone);
  await openTab('Settings');
  return phone;
}

test('the time of the last backup survives a restart without a network', async () => {
  const phone = await renderPairedApp();
  await closeApp();
  phone.network.setOnline(false);
  phone.clock.skewMs = 86_400_000;

  await renderApp(phone);
  await openTab('Settings');

  expect(screen.getByText('Jan 7 at 9:00 AM')).toBeOnTheScreen();
});

test('the app opens while the cloud is stalled', async () => {
  await openSettingsWithFault('stalled');

  expect(screen.getByText('Backing up')).toBeOnTheScreen();
  expect(screen.getByText('Not yet')).toBeOnTheScreen();
});

test.each<[CloudFault, string]>([
  ['unavailable', 'Your backup could not be reached. Check your internet connection.'],
  ['stalled', 'Your backup took too long to answer. Try a stronger connection.'],
  ['signedOut', 'Your sign-in is no longer valid. Please sign in again.'],
])('a cloud that is %s gives the count and a plain reason', async (fault, expectedReason) => {
  await openSettingsWithFault(fault);

  await advanceTime(15_000);

  expect(screen.getByText('4')).toBeOnTheScreen();
  expect(
    screen.getByText(`${expectedReason} Your changes are safe on this phone.`),
  ).toBeOnTheScreen();
});

test('"Back up now" empties the queue without waiting for the backoff', async () => {
  const phone = await openSettingsWithFault('unavailable');
  phone.cloudStore.fault = null;

  await pressButton('Back up now');

  expect(screen.getByText('Everything is backed up.')).toBeOnTheScreen();
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(screen.queryByText(/could not be reached/)).not.toBeOnTheScreen();
});

test('"Back up now" says how many changes are still waiting', async () => {
  await openSettingsWithFault('unavailable');

  await pressButton('Back up now');

  expect(
    screen.getByText('4 changes are still waiting. They are safe on this phone.'),
  ).toBeOnTheScreen();
});

test('Home says that changes are safe, only while the phone is offline', async () => {
  const phone = await renderPairedApp();

  await runAndFlush(() => phone.network.setOnline(false));
  expect(
    screen.getByText(/You are offline. Your changes are safe on this phone/),
  ).toBeOnTheScreen();

  await runAndFlush(() => phone.network.setOnline(true));
  expect(screen.queryByText(/You are offline/)).not.toBeOnTheScreen();
});
