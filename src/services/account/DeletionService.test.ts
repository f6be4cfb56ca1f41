import {
  listUserKeys,
  startAccount,
  startSignedInAccount,
  TEST_CREDENTIALS,
} from '../../../test/support/accountSetup';
import { buildSeverityEntry } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { readStoredRecords } from '../../../test/support/seedPhone';
import { AuthError } from '../../ports/AuthClient';

installFakeTime();

const { password } = TEST_CREDENTIALS;
const STRICT = { isStopRequired: true };

async function startWithFailedDeletion(faults: object) {
  const started = await startSignedInAccount();
  const { authClient } = started.phone;
  Object.assign(authClient, faults);
  await started.account.deletion.deleteAccount(password, STRICT).catch(() => undefined);
  Object.assign(authClient, { deletionError: null, isDeletionResponseLost: false });
  return started;
}

const SERVER_FAILURE = { deletionError: new AuthError('unknown') };

test('deletion stops therapy and removes the account, the local data and the reminder', async () => {
  const { phone, account, userServices } = await startSignedInAccount();
  await userServices.device.therapy.startTherapy();
  await phone.notifier.schedule('20:00');

  await account.deletion.deleteAccount(password, STRICT);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(phone.simulator.getStatus().state).toBe('idle');
  expect(phone.authClient.hasAccount('test-uid')).toBe(false);
  expect(listUserKeys(phone)).toEqual([]);
  expect(phone.notifier.occurrences).toEqual([]);
});

test('a wrong password deletes nothing and leaves therapy running', async () => {
  const { phone, account, userServices } = await startSignedInAccount();
  await userServices.device.therapy.startTherapy();

  await expect(account.deletion.deleteAccount('wrong', STRICT)).rejects.toMatchObject({
    reason: 'invalidCredentials',
  });

  expect(phone.authClient.hasAccount('test-uid')).toBe(true);
  expect(phone.simulator.getStatus().state).toBe('running');
});

test('an attempt without a network is not repeated later', async () => {
  const { phone, account } = await startSignedInAccount();
  phone.network.setOnline(false);
  await account.deletion.deleteAccount(password, STRICT).catch(() => undefined);

  phone.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.authClient.hasAccount('test-uid')).toBe(true);
});

test('an unconfirmed stop deletes nothing', async () => {
  const { phone, account } = await startSignedInAccount();
  phone.simulator.setInRange(false);

  expect(await account.deletion.deleteAccount(password, STRICT)).toBe('stopUnconfirmed');
  expect(phone.authClient.hasAccount('test-uid')).toBe(true);
});

test('the queue is paused while the function runs, and resumes if it fails', async () => {
  const { phone, account, userServices } = await startSignedInAccount();
  Object.assign(phone.authClient, { ...SERVER_FAILURE, responseDelayMs: 10_000 });
  const deletion = account.deletion.deleteAccount(password, STRICT).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(10_000);
  await userServices.context.records.saveRecord('severityEntries', buildSeverityEntry());

  const countWhileRunning = await userServices.sync.backUpNow();
  await jest.advanceTimersByTimeAsync(10_000);
  await deletion;

  expect([countWhileRunning, await userServices.sync.backUpNow()]).toEqual([1, 0]);
});

test('a failed function keeps the local data and the pairing', async () => {
  const { phone, account } = await startWithFailedDeletion(SERVER_FAILURE);

  expect(account.store.getState().pendingDeletion).toBe('unconfirmed');
  expect(await readStoredRecords(phone, 'devices')).toMatchObject([{ status: 'paired' }]);
});

test('a failed deletion is retried when the network returns', async () => {
  const { phone } = await startWithFailedDeletion(SERVER_FAILURE);

  phone.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.authClient.hasAccount('test-uid')).toBe(false);
  expect(listUserKeys(phone)).toEqual([]);
});

test('after a lost response, the next start confirms the deletion without a sign-in', async () => {
  const { phone, account } = await startWithFailedDeletion({ isDeletionResponseLost: true });
  await account.dispose();
  phone.authClient.setCurrentUser(null);

  const restarted = await startAccount(phone);

  expect(restarted.store.getState().user).toBeNull();
  expect(listUserKeys(phone)).toEqual([]);
});

test('a dropped sign-in is no proof that a pending deletion succeeded', async () => {
  const { phone, account } = await startWithFailedDeletion(SERVER_FAILURE);
  await account.dispose();
  phone.authClient.setCurrentUser(null);

  const restarted = await startAccount(phone);

  expect(restarted.store.getState().pendingDeletion).toBe('unconfirmed');
  expect(await readStoredRecords(phone, 'devices')).toHaveLength(1);
});

test('a deletion that the server refused to start is not retried', async () => {
  const { phone, account } = await startWithFailedDeletion({
    deletionError: new AuthError('recentSignInRequired'),
  });
  await account.dispose();

  await startAccount(phone);

  expect(phone.authClient.hasAccount('test-uid')).toBe(true);
});

test('a sign-in does not resume a deletion that was pending at the sign-out', async () => {
  const { phone, account, userServices } = await startWithFailedDeletion(SERVER_FAILURE);
  phone.cloudStore.fault = 'unavailable';
  await userServices.context.records.saveRecord('severityEntries', buildSeverityEntry());
  await account.signOut.signOutUser({ isStopRequired: true, isBackupRequired: false });

  await account.authentication.signIn(TEST_CREDENTIALS);
  phone.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.authClient.hasAccount('test-uid')).toBe(true);
});

test('deletion also removes changes that are not backed up', async () => {
  const { phone, account, userServices } = await startSignedInAccount();
  phone.cloudStore.fault = 'unavailable';
  await userServices.context.records.saveRecord('severityEntries', buildSeverityEntry());

  await account.deletion.deleteAccount(password, STRICT);

  expect(listUserKeys(phone)).toEqual([]);
});

test('a second phone can remove its copy of an account that is already deleted', async () => {
  const { phone, account } = await startSignedInAccount();
  phone.authClient.removeAccount('test-uid');
  phone.authClient.setCurrentUser(null);

  await account.deletion.deleteAccount(password, STRICT);

  expect(listUserKeys(phone)).toEqual([]);
});

test('with a dropped sign-in, a wrong password still deletes nothing', async () => {
  const { phone, account } = await startSignedInAccount();
  phone.authClient.setCurrentUser(null);

  await expect(account.deletion.deleteAccount('wrong', STRICT)).rejects.toMatchObject({
    reason: 'invalidCredentials',
  });

  expect(await readStoredRecords(phone, 'devices')).toHaveLength(1);
});
