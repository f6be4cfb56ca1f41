import { screen } from '@testing-library/react-native';

import { createPhoneWithAccount, TEST_CREDENTIALS } from '../../../test/support/accountSetup';
import { installFakeTime } from '../../../test/support/fakeTime';
import { pressButton, renderPairedApp, typeText } from '../../../test/support/renderApp';
import { AuthError, type AuthFailureReason } from '../../ports/AuthClient';
import { LocalValueRepository } from '../../repositories/LocalValueRepository';
import { PHONE_KEY_PREFIX } from '../../repositories/storageKeys';
import { PENDING_DELETION_UID_VALUE } from '../../services/account/accountValues';

installFakeTime();

function renderWithDroppedSignIn() {
  const phone = createPhoneWithAccount();
  phone.authClient.setCurrentUser(null);
  return renderPairedApp({}, phone);
}

async function renderWithPendingDeletion(reason: AuthFailureReason) {
  const phone = createPhoneWithAccount();
  phone.authClient.deletionError = new AuthError(reason);
  const phoneValues = new LocalValueRepository(phone.storage, PHONE_KEY_PREFIX);
  await phoneValues.writeValue(PENDING_DELETION_UID_VALUE, 'test-uid');
  return renderPairedApp({}, phone);
}

test('no notice shows while Firebase is still checking the stored sign-in', async () => {
  await renderPairedApp();

  expect(screen.queryByText('Sign in to resume backup')).not.toBeOnTheScreen();
});

test('the password alone renews a dropped sign-in', async () => {
  const phone = await renderWithDroppedSignIn();

  await pressButton('Sign in again');
  await typeText('Password', TEST_CREDENTIALS.password);
  await pressButton('Sign in');

  expect(phone.authClient.currentUser.uid).toBe('test-uid');
  expect(screen.queryByText('Sign in to resume backup')).not.toBeOnTheScreen();
});

test('the password can be reset without signing out', async () => {
  const phone = await renderWithDroppedSignIn();

  await pressButton('Sign in again');
  await pressButton('Forgot your password?');

  expect(phone.authClient.passwordResetEmails).toEqual(['patient@example.com']);
});

test('an unconfirmed deletion can be finished from Home, but not cancelled', async () => {
  const phone = await renderWithPendingDeletion('timeout');
  expect(screen.queryByRole('button', { name: 'Keep my account' })).not.toBeOnTheScreen();
  phone.authClient.deletionError = null;

  await pressButton('Finish deleting');
  await typeText('Password', TEST_CREDENTIALS.password);
  await pressButton('Delete everything');

  expect(phone.authClient.hasAccount('test-uid')).toBe(false);
});

test('a deletion that the server never started can be cancelled', async () => {
  await renderWithPendingDeletion('recentSignInRequired');

  await pressButton('Keep my account');

  expect(screen.queryByText('Your account was not deleted')).not.toBeOnTheScreen();
});
