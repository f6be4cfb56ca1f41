import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../test/fakes/FakePhone';
import { setAllScores } from '../../test/support/checkInForm';
import { installFakeTime, setTime } from '../../test/support/fakeTime';
import { pressButton, renderPairedApp, runAndFlush } from '../../test/support/renderApp';
import { readStoredRecords } from '../../test/support/seedPhone';

installFakeTime();

test('the reminder of January 5, pressed at 00:20 on January 6, opens January 5', async () => {
  setTime('2027-01-06T00:20:00-05:00');
  const phone = await renderPairedApp();

  await runAndFlush(() => phone.notifier.pressReminder('2027-01-05'));
  await setAllScores(1);
  await pressButton('Save check-in');

  expect(screen.getByText('Yesterday, Tuesday, January 5')).toBeOnTheScreen();
  expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([{ date: '2027-01-05' }]);
});

test('a press that launches the app opens the due day above Home', async () => {
  const phone = new FakePhone();
  phone.notifier.pressReminder('2027-01-05');

  await renderPairedApp({}, phone);
  expect(screen.getByText('Tuesday, January 5, 2027')).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
