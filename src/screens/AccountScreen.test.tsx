import { screen } from '@testing-library/react-native';

import { createPhoneWithAccount } from '../../test/support/accountSetup';
import { installFakeTime } from '../../test/support/fakeTime';
import { pressButton, renderApp, renderPairedApp } from '../../test/support/renderApp';
import { readStoredRecords, seedSignedInUser } from '../../test/support/seedPhone';

installFakeTime();

test('without a device, the disclaimer, export, sign-out and deletion are reachable', async () => {
  const phone = createPhoneWithAccount();
  await seedSignedInUser(phone);
  await renderApp(phone);

  await pressButton(/^Account/);

  for (const name of ['Disclaimer', /^Export/, 'Sign out', 'Delete account']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.queryByRole('button', { name: 'Unpair device' })).not.toBeOnTheScreen();
});

test('a device can be unpaired before its first calibration', async () => {
  const phone = await renderPairedApp({ calibration: null });

  await pressButton(/^Account/);
  await pressButton('Unpair device');
  await pressButton('Unpair');

  expect(await readStoredRecords(phone, 'devices')).toMatchObject([{ status: 'unpaired' }]);
});
