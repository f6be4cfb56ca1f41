import {
  listUserKeys,
  startAccount,
  startSignedInAccount,
  TEST_CREDENTIALS,
} from '../../../test/support/accountSetup';
import { buildSeverityEntry, buildWeatherSnapshot } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { readStoredRecords } from '../../../test/support/seedPhone';

installFakeTime();

const STRICT = { isStopRequired: true, isBackupRequired: true };

async function startWithOfflineChange() {
  const started = await startSignedInAccount();
  started.phone.network.setOnline(false);
  await started.userServices.context.records.saveRecord('severityEntries', buildSeverityEntry());
  return started;
}

test('sign-out stops a running session', async () => {
  const { phone, account, userServices } = await startSignedInAccount();
  await userServices.device.therapy.startTherapy();

  await account.signOut.signOutUser(STRICT);

  expect(phone.simulator.getStatus().state).toBe('idle');
});

test('sign-out removes the local data, the reminder, shared files and the sign-in', async () => {
  const { phone, account } = await startSignedInAccount();
  await phone.notifier.schedule('20:00');
  await phone.documentSharer.shareCsv('export.csv', '');

  await account.signOut.signOutUser(STRICT);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(listUserKeys(phone)).toEqual([]);
  expect(phone.notifier.occurrences).toEqual([]);
  expect(phone.documentSharer.temporaryFileNames).toEqual([]);
  expect(phone.authClient.currentUser).toBeNull();
  expect(phone.crashReporter.reports).toEqual([]);
});

test('an unconfirmed stop leaves the user signed in', async () => {
  const { phone, account } = await startSignedInAccount();
  phone.simulator.setInRange(false);

  const result = await account.signOut.signOutUser(STRICT);

  expect(result).toEqual({ kind: 'stopUnconfirmed' });
  expect(account.store.getState().user.uid).toBe('test-uid');
});

test('a session that the device never logged is restored at the next sign-in', async () => {
  const { phone, account, userServices } = await startSignedInAccount();
  await userServices.device.therapy.startTherapy();
  await jest.advanceTimersByTimeAsync(600_000);
  phone.simulator.setInRange(false);

  await account.signOut.signOutUser({ ...STRICT, isStopRequired: false });
  await account.authentication.signIn(TEST_CREDENTIALS);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readStoredRecords(phone, 'therapySessions')).toMatchObject([{ source: 'app' }]);
});

test('sign-out counts the changes that cannot be backed up, and waits', async () => {
  const { account } = await startWithOfflineChange();

  const result = await account.signOut.signOutUser(STRICT);

  expect(result).toEqual({ kind: 'backupIncomplete', pendingChangeCount: 1 });
  expect(account.store.getState().user.uid).toBe('test-uid');
});

test('a sign-out without a backup keeps the changes on the phone', async () => {
  const { phone, account } = await startWithOfflineChange();

  await account.signOut.signOutUser({ ...STRICT, isBackupRequired: false });

  expect(account.store.getState().user).toBeNull();
  expect(await readStoredRecords(phone, 'severityEntries')).toHaveLength(1);
});

describe('a record that is queued after the backup', () => {
  async function startWithLateChange() {
    const started = await startSignedInAccount();
    const { records } = started.userServices.context;
    started.phone.cloudStore.fault = 'stalled';
    const unsubscribe = started.account.store.subscribe(() => {
      unsubscribe();
      void records.saveRecord('weatherSnapshots', buildWeatherSnapshot());
    });
    return started;
  }

  test('is backed up at the next sign-in', async () => {
    const { phone, account } = await startWithLateChange();
    await account.signOut.signOutUser(STRICT);
    phone.cloudStore.fault = null;

    await account.authentication.signIn(TEST_CREDENTIALS);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.cloudStore.backend.listRecords('test-uid', 'weatherSnapshots')).toHaveLength(1);
  });

  test('is kept when the next start finishes the sign-out', async () => {
    const { phone, account } = await startWithLateChange();
    // The cleanup never passes this call, as if the process had been killed.
    jest
      .spyOn(phone.documentSharer, 'removeTemporaryFiles')
      .mockReturnValueOnce(new Promise(() => undefined));
    void account.signOut.signOutUser(STRICT);
    await jest.advanceTimersByTimeAsync(0);

    const restarted = await startAccount(phone);

    expect(restarted.store.getState().user).toBeNull();
    expect(await readStoredRecords(phone, 'weatherSnapshots')).toHaveLength(1);
  });
});

test('sign-out also backs up a record that is queued during the backup', async () => {
  const { phone, account, userServices } = await startWithOfflineChange();
  phone.cloudStore.fault = 'unavailable';
  phone.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  phone.cloudStore.fault = 'slow';

  const result = account.signOut.signOutUser(STRICT);
  await jest.advanceTimersByTimeAsync(1000);
  await userServices.context.records.saveRecord('weatherSnapshots', buildWeatherSnapshot());
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ kind: 'signedOut' });
  expect(listUserKeys(phone)).toEqual([]);
});

test('a sign-out that is cancelled during the backup leaves the user signed in', async () => {
  const { account } = await startSignedInAccount();
  const abortController = new AbortController();

  const result = account.signOut.signOutUser({ ...STRICT, signal: abortController.signal });
  abortController.abort();

  expect(await result).toEqual({ kind: 'cancelled' });
  expect(account.store.getState().user.uid).toBe('test-uid');
});

test.each([0, 1, 3])(
  'the next start finishes a wipe killed after %i writes',
  async (writeCount) => {
    const { phone, account } = await startSignedInAccount();
    account.store.subscribe(() => (phone.storage.remainingWriteCount = writeCount));
    await account.signOut.signOutUser(STRICT);
    expect(listUserKeys(phone)).not.toEqual([]);
    phone.storage.remainingWriteCount = Infinity;

    const restarted = await startAccount(phone);

    expect(restarted.store.getState().user).toBeNull();
    expect(listUserKeys(phone)).toEqual([]);
  },
);

describe('a sign-in after a wipe that failed', () => {
  async function signInAfterFailedWipe() {
    const { phone, account } = await startSignedInAccount();
    const unsubscribe = account.store.subscribe(() => (phone.storage.remainingWriteCount = 0));
    await account.signOut.signOutUser(STRICT);
    unsubscribe();
    phone.storage.remainingWriteCount = Infinity;
    await account.authentication.signIn(TEST_CREDENTIALS);
    return { phone, account };
  }

  test('stays signed in to Firebase', async () => {
    const { phone } = await signInAfterFailedWipe();

    expect(phone.authClient.currentUser).toMatchObject({ uid: 'test-uid' });
  });

  test('keeps what the user saves afterwards', async () => {
    const { phone, account } = await signInAfterFailedWipe();
    phone.network.setOnline(false);
    const { records } = account.store.getState().userServices.context;
    await records.saveRecord('severityEntries', buildSeverityEntry());
    await account.dispose();

    await startAccount(phone);

    expect(await readStoredRecords(phone, 'severityEntries')).toHaveLength(1);
  });
});
