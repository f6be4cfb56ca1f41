import { randomUUID } from 'node:crypto';

import {
  createEmulatorAccount,
  createFirebaseClient,
  disposeFirebaseClients,
} from '../support/emulatorAccounts';

afterAll(disposeFirebaseClients);

const UNKNOWN_EMAIL = `${randomUUID()}@example.com`;

test('an account created on one phone signs in on another', async () => {
  const { uid, email, password } = await createEmulatorAccount();

  expect(await createFirebaseClient().authClient.signIn(email, password)).toEqual({ uid, email });
});

test('a wrong password and an unknown email give the same reason', async () => {
  const { email, client } = await createEmulatorAccount();

  for (const typedEmail of [email, UNKNOWN_EMAIL]) {
    await expect(client.authClient.signIn(typedEmail, 'wrong-password')).rejects.toMatchObject({
      reason: 'invalidCredentials',
    });
  }
});

test('a second sign-up with the same email gives emailInUse', async () => {
  const { email, password, client } = await createEmulatorAccount();

  await expect(client.authClient.signUp(email, password)).rejects.toMatchObject({
    reason: 'emailInUse',
  });
});

test.each([
  ['weakPassword', UNKNOWN_EMAIL, '123'],
  ['invalidEmail', 'patient', 'long-password'],
])('a refused sign-up gives %s', async (reason, email, password) => {
  const { authClient } = createFirebaseClient();

  await expect(authClient.signUp(email, password)).rejects.toMatchObject({ reason });
});

test('a password reset does not reveal that an email is unknown', async () => {
  const { authClient } = createFirebaseClient();

  await expect(authClient.sendPasswordReset(UNKNOWN_EMAIL)).resolves.toBeUndefined();
});

test('a listener receives the user, and null after a sign-out', async () => {
  const { uid, email, client } = await createEmulatorAccount();
  const readUser = () => new Promise((resolve) => client.authClient.subscribeToUser(resolve));

  const userBefore = await readUser();
  await client.authClient.signOut();

  expect([userBefore, await readUser()]).toEqual([{ uid, email }, null]);
});
