import { screen } from '@testing-library/react-native';

import type { CloudFault } from '../../test/fakes/FakeCloudStore';
import { createPhoneWithAccount, TEST_CREDENTIALS } from '../../test/support/accountSetup';
import { TEST_UID } from '../../test/support/builders';
import { installFakeTime } from '../../test/support/fakeTime';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../test/support/renderApp';
import { SAMPLE_RECORD_BY_TABLE } from '../../test/support/sampleRecords';
import { submitCredentials } from '../../test/support/welcomeForm';
import { TABLE_NAMES, type TableName } from '../schemas/tables';
import { UserServices } from '../services/UserServices';

installFakeTime();

function createPhoneWithBackup() {
  const phone = createPhoneWithAccount();
  for (const table of TABLE_NAMES) {
    phone.cloudStore.backend.writeRecord(TEST_UID, table, SAMPLE_RECORD_BY_TABLE[table]);
  }
  return phone;
}

async function signInOnNewPhone(
  fault: CloudFault | null = null,
  faultTable: TableName = 'devices',
) {
  const phone = createPhoneWithBackup();
  Object.assign(phone.cloudStore, { fault, faultTable });
  await renderApp(phone);
  await submitCredentials('Sign in', TEST_CREDENTIALS.email, TEST_CREDENTIALS.password);
  return phone;
}

test('a new phone finds the unit by its serial and treats with the restored calibration', async () => {
  const phone = await signInOnNewPhone();
  await advanceTime(15_000);

  await pressButton('Start');

  expect(screen.getByText(/Level 52/)).toBeOnTheScreen();
  expect(phone.crashReporter.reports).toEqual([]);
});

test.each([0, 500])(
  'the calibrated device is loaded before routing leaves Restore, with reads delayed by %i ms',
  async (readDelayMs) => {
    const phone = createPhoneWithBackup();
    jest.spyOn(phone.storage, 'getItem').mockImplementation(async (key) => {
      if (readDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, readDelayMs));
      return phone.storage.valuesByKey.get(key) ?? null;
    });
    const services = new UserServices(phone, TEST_UID);
    const thresholdLevels = new Set<number | undefined>();
    services.sync.store.subscribe(({ isCoreRestored }) => {
      const { paired } = services.device.store.getState();
      if (isCoreRestored) thresholdLevels.add(paired?.calibration?.thresholdLevel);
    });

    await Promise.all([services.start(), jest.advanceTimersByTimeAsync(30_000)]);

    expect([...thresholdLevels]).toEqual([40]);
  },
);

test('a stalled restore shows its progress, then the reason, and completes on a retry', async () => {
  const phone = await signInOnNewPhone('stalled');
  expect(
    screen.getByRole('progressbar', { name: 'Restoring your backup' }),
  ).toHaveAccessibilityValue({ now: 83 });

  await advanceTime(60_000);
  expect(screen.getByText(/took too long to answer/)).toBeOnTheScreen();
  phone.cloudStore.fault = null;
  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a restore that loses the network continues when it returns', async () => {
  const phone = await signInOnNewPhone('stalled');
  await runAndFlush(() => phone.network.setOnline(false));
  expect(screen.getByText(/This phone is offline/)).toBeOnTheScreen();

  phone.cloudStore.fault = null;
  await runAndFlush(() => phone.network.setOnline(true));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('sign-out is reachable while the restore fails', async () => {
  await signInOnNewPhone('unavailable');

  await pressButton('Account');

  expect(screen.getByRole('button', { name: /Sign out/ })).toBeOnTheScreen();
});

test('Home shows the progress of the history, and a retry when it fails', async () => {
  const phone = await signInOnNewPhone('stalled', 'sleepNights');
  expect(
    screen.getByRole('progressbar', { name: 'Restoring your history' }),
  ).toHaveAccessibilityValue({ now: 75 });

  await advanceTime(60_000);
  expect(screen.getByText('Some history is still to come')).toBeOnTheScreen();
  phone.cloudStore.fault = null;
  await pressButton('Try again');

  expect(screen.queryByText(/Restoring your history|Some history/)).not.toBeOnTheScreen();
});
