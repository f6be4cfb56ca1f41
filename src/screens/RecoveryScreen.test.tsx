import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../test/fakes/FakePhone';
import { installFakeTime } from '../../test/support/fakeTime';
import { pressButton, renderApp } from '../../test/support/renderApp';
import { seedPairedUser } from '../../test/support/seedPhone';

installFakeTime();

async function renderAfterFailedStart() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const phone = new FakePhone();
  await seedPairedUser(phone);
  phone.storage.remainingWriteCount = 0;
  await renderApp(phone);
  return phone;
}

test('an error is reported, and the user is told how to stop the device', async () => {
  const phone = await renderAfterFailedStart();

  expect(screen.getByText(/use the button on your device/)).toBeOnTheScreen();
  expect(phone.crashReporter.reports).toMatchObject([{ operation: 'render' }]);
});

test('a restart returns to Home', async () => {
  const phone = await renderAfterFailedStart();
  phone.storage.remainingWriteCount = Infinity;

  await pressButton('Restart Stillmere');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
