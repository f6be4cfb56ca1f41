import { screen } from '@testing-library/react-native';

import { createPhoneWithAccount, TEST_CREDENTIALS } from '../../test/support/accountSetup';
import { TEST_NOW_MS } from '../../test/support/builders';
import { installFakeTime } from '../../test/support/fakeTime';
import {
  advanceTime,
  closeApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../test/support/renderApp';
import { readStoredRecords } from '../../test/support/seedPhone';
import { createAccount, submitCredentials } from '../../test/support/welcomeForm';

installFakeTime();

const { email, password } = TEST_CREDENTIALS;

async function renderWelcome() {
  const phone = createPhoneWithAccount();
  await renderApp(phone);
  return phone;
}

test('the prescription notice opens the disclaimer while signed out', async () => {
  await renderWelcome();

  await pressButton(/prescription-only device.*Read the disclaimer/);

  expect(screen.getByRole('heading', { name: 'Not medical advice' })).toBeOnTheScreen();
});

test('an email with spaces and capitals signs in', async () => {
  const phone = await renderWelcome();

  await submitCredentials('Sign in', ' Patient@Example.com ', password);

  expect(phone.authClient.currentUser.uid).toBe('test-uid');
  expect(screen.queryByLabelText('Email')).not.toBeOnTheScreen();
});

test.each([
  ['', password, 'Enter your email address.'],
  ['patient@example', password, 'Enter an email address like name@example.com.'],
  [email, '', 'Enter your password.'],
])('email %p with password %p shows %p', async (typedEmail, typedPassword, message) => {
  await renderWelcome();

  await submitCredentials('Sign in', typedEmail, typedPassword);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a wrong password shows the error and keeps the form', async () => {
  await renderWelcome();

  await submitCredentials('Sign in', email, 'wrong-password');

  expect(screen.getByText(/That email and password do not match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('patient@example.com');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong-password');
});

test('an unreachable server is named as the cause', async () => {
  const phone = await renderWelcome();
  phone.network.setOnline(false);

  await submitCredentials('Sign in', email, password);

  expect(screen.getByText(/We could not reach the server/)).toBeOnTheScreen();
});

test('a slow sign-in shows progress for 15 seconds and then times out', async () => {
  const phone = await renderWelcome();
  phone.authClient.responseDelayMs = 60_000;
  await submitCredentials('Sign in', email, password);

  await advanceTime(14_999);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  await advanceTime(1);

  expect(screen.getByRole('button', { name: 'Sign in' })).not.toBeBusy();
  expect(screen.getByText(/The server is taking too long/)).toBeOnTheScreen();
});

test('a new password needs 8 characters', async () => {
  await renderWelcome();

  await createAccount('new@example.com', '1234567');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('an email that has an account can sign in without being typed again', async () => {
  const phone = await renderWelcome();
  await createAccount(email, password);
  expect(screen.getByText(/That email already has an account/)).toBeOnTheScreen();

  await pressControl('radio', 'Sign in');
  await pressButton('Sign in');

  expect(phone.authClient.currentUser.uid).toBe('test-uid');
});

test('the password can be shown', async () => {
  await renderWelcome();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a password reset needs only the email', async () => {
  const phone = await renderWelcome();
  await typeText('Email', 'Patient@example.com');

  await pressButton('Forgot your password?');
  await pressButton('Send reset link');

  expect(phone.authClient.passwordResetEmails).toEqual(['patient@example.com']);
  expect(screen.getByText(/If patient@example.com has an account/)).toBeOnTheScreen();
});

test('accepting the disclaimer creates the profile', async () => {
  const phone = await renderWelcome();
  await createAccount('new@example.com', '12345678');

  await pressButton('I understand and accept');

  expect(await readStoredRecords(phone, 'profiles', 'uid-1')).toMatchObject([
    { authSubject: 'uid-1', disclaimerAcceptedAt: TEST_NOW_MS },
  ]);
});

test('the disclaimer is accepted only once', async () => {
  const phone = await renderWelcome();
  await createAccount('new@example.com', '12345678');
  await pressButton('I understand and accept');
  await closeApp();

  await renderApp(phone);

  expect(screen.getByRole('heading', { name: /^Pair/ })).toBeOnTheScreen();
});
