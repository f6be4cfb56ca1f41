import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildSeverityEntry, TEST_UID } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import {
  openTab,
  pressButton,
  pressControl,
  renderPairedApp,
  runAndFlush,
} from '../../../test/support/renderApp';

installFakeTime();

async function renderSettings(
  reminderTime: string | null,
  permission: FakePhone['notifier']['permission'],
) {
  const phone = new FakePhone();
  phone.notifier.permission = permission;
  await renderPairedApp({ profile: { reminderTime } }, phone);
  await openTab('Settings');
  return phone;
}

test('turning the reminder on asks for permission and schedules 8:00 PM', async () => {
  const phone = await renderSettings(null, 'undetermined');

  await pressControl('switch', /Remind me daily/);

  expect(screen.getByText('8:00 PM')).toBeOnTheScreen();
  expect(phone.notifier.occurrences[0]?.fireAtMs).toBe(Date.parse('2027-01-07T20:00:00-05:00'));
});

test('a new time replaces the schedule', async () => {
  const phone = await renderSettings('20:00', 'granted');

  await pressButton(/Reminder time/);
  await pressButton('Increase hour');
  await pressButton('Set time');

  expect(phone.notifier.occurrences[0]?.fireAtMs).toBe(Date.parse('2027-01-07T21:00:00-05:00'));
});

test('a denied permission is explained, with a way to the system settings', async () => {
  const phone = await renderSettings(null, 'denied');

  await pressControl('switch', /Remind me daily/);
  await pressButton('Open phone settings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(phone.systemSettingsOpenCount).toBe(1);
});

test('a permission granted in the system settings starts the reminder on return', async () => {
  const phone = await renderSettings(null, 'denied');
  await pressControl('switch', /Remind me daily/);

  phone.notifier.permission = 'granted';
  await runAndFlush(() => phone.lifecycle.enterForeground());

  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(phone.notifier.occurrences).toHaveLength(30);
});

test('a restored reminder time without permission says so, and prompts only on a tap', async () => {
  const phone = await renderSettings('20:00', 'undetermined');
  expect(screen.getByText('Your reminder needs permission')).toBeOnTheScreen();
  expect(phone.notifier.permission).toBe('undetermined');

  await pressButton('Turn on notifications');

  expect(phone.notifier.occurrences).toHaveLength(30);
});

test('a check-in pulled from another phone skips the reminder of that day', async () => {
  const phone = await renderSettings('20:00', 'granted');
  await phone.cloudStore.writeRecord(TEST_UID, 'severityEntries', buildSeverityEntry());

  await runAndFlush(() => phone.lifecycle.enterForeground());

  expect(phone.notifier.occurrences[0]?.dueDate).toBe('2027-01-08');
});
