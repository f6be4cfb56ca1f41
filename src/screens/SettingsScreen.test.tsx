import { screen } from '@testing-library/react-native';

import { DEFAULT_UNIT } from '../../test/fakes/simulatedUnit';
import { createPhoneWithAccount, TEST_CREDENTIALS } from '../../test/support/accountSetup';
import { installFakeTime } from '../../test/support/fakeTime';
import {
  advanceTime,
  closeApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderPairedApp,
  runAndFlush,
  typeText,
} from '../../test/support/renderApp';
import { readStoredRecords } from '../../test/support/seedPhone';
import { AuthError } from '../ports/AuthClient';

installFakeTime();

async function renderSettings(phone = createPhoneWithAccount()) {
  await renderPairedApp({}, phone);
  await openTab('Settings');
  return phone;
}

async function renderSettingsOutOfRange() {
  const phone = await renderSettings();
  await runAndFlush(() => phone.simulator.setInRange(false));
  return phone;
}

async function submitDeletion(password = TEST_CREDENTIALS.password) {
  await pressButton('Delete account');
  await typeText('Password', password);
  await pressButton('Delete everything');
}

test('shows the device details and the signed-in email', async () => {
  await renderSettings();

  for (const text of [DEFAULT_UNIT.serial, DEFAULT_UNIT.firmware, 'patient@example.com']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['Therapy settings', 'Therapy settings'],
  ['Recalibrate', /calibrat/i],
  ['Report for your physician', /report/i],
  ['Disclaimer', 'Not medical advice'],
])('the row %p opens its screen', async (rowName, headingName) => {
  await renderSettings();

  await pressButton(rowName);

  expect(screen.getAllByRole('heading', { name: headingName })[0]).toBeOnTheScreen();
});

test('the chosen theme survives a restart', async () => {
  const phone = await renderSettings();
  await pressControl('radio', 'Dark');
  await closeApp();

  await renderApp(phone);
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

describe('unpairing', () => {
  test('marks the device as unpaired and shows Pairing', async () => {
    const phone = await renderSettings();

    await pressButton('Unpair device');
    await pressButton('Unpair');

    expect(await readStoredRecords(phone, 'devices')).toMatchObject([{ status: 'unpaired' }]);
    expect(screen.getByRole('heading', { name: /^Pair/ })).toBeOnTheScreen();
  });

  test('warns about an unconfirmed stop before it goes on', async () => {
    const phone = await renderSettingsOutOfRange();

    await pressButton('Unpair device');
    await pressButton('Unpair');
    expect(screen.getByText('Stop was not confirmed')).toBeOnTheScreen();
    await pressButton('Unpair anyway');

    expect(await readStoredRecords(phone, 'devices')).toMatchObject([{ status: 'unpaired' }]);
  });
});

describe('sign-out', () => {
  test('returns to Welcome', async () => {
    const phone = await renderSettings();

    await pressButton('Sign out');
    await pressButton('Back up and sign out');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
    expect(phone.crashReporter.reports).toEqual([]);
  });

  test('warns about an unconfirmed stop, and then about changes that are not backed up', async () => {
    const phone = createPhoneWithAccount();
    phone.network.setOnline(false);
    phone.simulator.setInRange(false);
    await renderSettings(phone);

    await pressButton('Sign out');
    await pressButton('Back up and sign out');
    expect(screen.getByText('Stop was not confirmed')).toBeOnTheScreen();
    await pressButton('Sign out anyway');
    expect(screen.getByText('4 changes are not backed up')).toBeOnTheScreen();
    await pressButton('Sign out anyway');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('refuses a wrong password', async () => {
    const phone = await renderSettings();

    await submitDeletion('wrong-password');

    expect(screen.getByText(/That password is not correct/)).toBeOnTheScreen();
    expect(phone.authClient.hasAccount('test-uid')).toBe(true);
  });

  test('offers a retry after a failure', async () => {
    const phone = await renderSettings();
    phone.authClient.deletionError = new AuthError('timeout');
    await submitDeletion();
    phone.authClient.deletionError = null;

    await pressButton('Try again');

    expect(screen.getByText(/Your account .* deleted/)).toBeOnTheScreen();
  });

  test('warns about an unconfirmed stop before and after it goes on', async () => {
    const phone = await renderSettingsOutOfRange();

    await submitDeletion();
    expect(screen.getByText('Stop was not confirmed')).toBeOnTheScreen();
    await pressButton('Delete anyway');

    expect(phone.authClient.hasAccount('test-uid')).toBe(false);
    expect(screen.getByText('Stop was not confirmed')).toBeOnTheScreen();
  });

  test('can be cancelled while the password is being checked', async () => {
    const phone = await renderSettings();
    phone.authClient.responseDelayMs = 3000;
    await submitDeletion();

    await pressButton('Cancel');
    await advanceTime(10_000);

    expect(phone.authClient.hasAccount('test-uid')).toBe(true);
  });
});
