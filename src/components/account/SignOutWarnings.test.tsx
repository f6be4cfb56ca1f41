import { screen } from '@testing-library/react-native';

import { createPhoneWithAccount, TEST_CREDENTIALS } from '../../../test/support/accountSetup';
import { installFakeTime } from '../../../test/support/fakeTime';
import {
  closeApp,
  openTab,
  pressButton,
  renderApp,
  renderPairedApp,
  runAndFlush,
  typeText,
} from '../../../test/support/renderApp';
import { AuthError } from '../../ports/AuthClient';

installFakeTime();

async function renderWithTypedNote() {
  const phone = await renderPairedApp();
  await openTab('Check-in');
  await typeText('Note', 'Stiff morning');
  await openTab('Settings');
  return phone;
}

test('there is no warning when a sign-out gives up nothing', async () => {
  await renderPairedApp();
  await openTab('Settings');

  await pressButton('Sign out');

  expect(screen.queryByText(/not saved|has expired|has not finished/)).not.toBeOnTheScreen();
});

test('warns about a note that is typed and not saved', async () => {
  await renderWithTypedNote();

  await pressButton('Sign out');

  expect(screen.getByText('1 check-in is not saved')).toBeOnTheScreen();
});

test('warns about a stored draft that no screen has loaded since the start', async () => {
  const phone = await renderWithTypedNote();
  await pressButton('Unpair device');
  await pressButton('Unpair');
  await closeApp();
  await renderApp(phone);
  await pressButton(/^Account/);

  await pressButton('Sign out');

  expect(screen.getByText('1 check-in is not saved')).toBeOnTheScreen();
});

test('warns that the data may not come back after a dropped sign-in', async () => {
  const phone = await renderPairedApp();
  await runAndFlush(() => phone.authClient.setCurrentUser(null));
  await openTab('Settings');

  await pressButton('Sign out');

  expect(screen.getByText(/comes back only if you can sign in again/)).toBeOnTheScreen();
});

test('warns that an unconfirmed deletion is no longer retried', async () => {
  const phone = await renderPairedApp({}, createPhoneWithAccount());
  phone.authClient.deletionError = new AuthError('timeout');
  await openTab('Settings');
  await pressButton('Delete account');
  await typeText('Password', TEST_CREDENTIALS.password);
  await pressButton('Delete everything');
  await pressButton('Hide');

  await pressButton('Sign out');

  expect(screen.getByText(/stops trying to delete your account/)).toBeOnTheScreen();
});
