import { screen } from '@testing-library/react-native';

import { createPhoneWithAccount } from '../support/accountSetup';
import { buildSeverityEntry } from '../support/builders';
import { getScoreText } from '../support/checkInForm';
import { installFakeTime } from '../support/fakeTime';
import { openTab, pressButton, renderPairedApp, runAndFlush } from '../support/renderApp';
import { readStoredRecords, seedPairedUser, seedRecords } from '../support/seedPhone';
import { createAccount, submitCredentials } from '../support/welcomeForm';

installFakeTime();

/** The first user views a check-in and signs out offline, so that it stays on the phone. */
async function signOutFirstUser() {
  const phone = createPhoneWithAccount();
  phone.network.setOnline(false);
  await seedRecords(phone, 'severityEntries', [buildSeverityEntry({ total: 8 })]);
  await renderPairedApp({}, phone);
  await openTab('Check-in');
  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Back up and sign out');
  await pressButton('Sign out anyway');
  await runAndFlush(() => phone.network.setOnline(true));
  return phone;
}

test('a new account on the same phone inherits neither the disclaimer nor the device', async () => {
  await signOutFirstUser();

  await createAccount('second@example.com', 'second-password');
  await pressButton('I understand and accept');

  expect(screen.getByRole('heading', { name: /^Pair/ })).toBeOnTheScreen();
});

test('a second account does not see the check-in that the first left on the phone', async () => {
  const phone = await signOutFirstUser();
  const secondUser = { uid: 'second-uid', email: 'second@example.com' };
  phone.authClient.addAccount(secondUser, 'second-password');
  await seedPairedUser(phone, secondUser);

  await submitCredentials('Sign in', secondUser.email, 'second-password');
  await openTab('Check-in');

  expect(getScoreText('Pain')).toBe('Not chosen');
  expect(await readStoredRecords(phone, 'severityEntries', 'second-uid')).toEqual([]);
  expect(await readStoredRecords(phone, 'severityEntries', 'test-uid')).toHaveLength(1);
});
