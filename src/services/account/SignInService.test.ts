import {
  createPhoneWithAccount,
  startAccount,
  startSignedInAccount,
  TEST_CREDENTIALS,
} from '../../../test/support/accountSetup';
import { installFakeTime } from '../../../test/support/fakeTime';
import { readStoredRecords } from '../../../test/support/seedPhone';

installFakeTime();

const OTHER_CREDENTIALS = { email: 'other@example.com', password: 'other-password' };

async function startSignedOut() {
  const phone = createPhoneWithAccount();
  return { phone, account: await startAccount(phone) };
}

/** Leaves a sign-in that has just timed out and succeeds 5 seconds later. */
async function startTimedOutSignIn() {
  const { phone, account } = await startSignedOut();
  phone.authClient.responseDelayMs = 20_000;
  const failure = account.authentication.signIn(TEST_CREDENTIALS).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  phone.authClient.responseDelayMs = 0;
  return { phone, account, error: await failure };
}

test('a signed-in user is restored after a restart without a network', async () => {
  const { phone, account } = await startSignedOut();
  await account.authentication.signIn(TEST_CREDENTIALS);
  await account.dispose();
  phone.network.setOnline(false);
  phone.authClient.currentUser = undefined;

  const restarted = await startAccount(phone);

  expect(restarted.store.getState().userServices.context.uid).toBe('test-uid');
});

test('a new account does not wait for a restore', async () => {
  const { phone, account } = await startSignedOut();
  phone.authClient.subscribeToUser(() => phone.network.setOnline(false));

  await account.authentication.signUp(OTHER_CREDENTIALS);

  expect(account.store.getState().userServices.sync.store.getState().isCoreRestored).toBe(true);
});

test('a sign-in times out after 15 seconds', async () => {
  const { error } = await startTimedOutSignIn();

  expect(error).toMatchObject({ reason: 'timeout' });
});

test('a sign-in that succeeds after the timeout signs the user in', async () => {
  const { account } = await startTimedOutSignIn();

  await jest.advanceTimersByTimeAsync(5000);

  expect(account.store.getState().user.uid).toBe('test-uid');
});

test('a late success does not restart the services of the same user', async () => {
  const { account } = await startTimedOutSignIn();
  await account.authentication.signIn(TEST_CREDENTIALS);
  const { userServices } = account.store.getState();

  await jest.advanceTimersByTimeAsync(5000);

  expect(account.store.getState().userServices).toBe(userServices);
  expect(account.store.getState().isSignInDropped).toBe(false);
});

test('a late success does not replace another user who has signed in since', async () => {
  const { phone, account } = await startTimedOutSignIn();
  await account.authentication.signUp(OTHER_CREDENTIALS);

  await jest.advanceTimersByTimeAsync(5000);

  expect(account.store.getState().user.email).toBe('other@example.com');
  expect(phone.authClient.currentUser).toBeNull();
});

test('a late success starts nothing after dispose', async () => {
  const { account } = await startTimedOutSignIn();
  await account.dispose();

  await jest.advanceTimersByTimeAsync(5000);

  expect(account.store.getState().userServices).toBeNull();
});

test('a dropped sign-in keeps the local data and the control of therapy', async () => {
  const { phone, account } = await startSignedInAccount();

  phone.authClient.setCurrentUser(null);
  await account.store.getState().userServices.device.therapy.startTherapy();

  expect(account.store.getState().isSignInDropped).toBe(true);
  expect(phone.simulator.getStatus().state).toBe('running');
  expect(await readStoredRecords(phone, 'devices')).toHaveLength(1);
});

test('a renewal refuses a new account that has the same email', async () => {
  const { phone, account } = await startSignedInAccount();
  phone.authClient.removeAccount('test-uid');
  phone.authClient.addAccount({ uid: 'new-uid', email: TEST_CREDENTIALS.email }, 'new-password');

  await expect(account.authentication.renewSignIn('new-password')).rejects.toMatchObject({
    reason: 'invalidCredentials',
  });

  expect(phone.authClient.currentUser).toBeNull();
});
