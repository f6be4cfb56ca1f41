import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildDevice, buildSeverityEntry, TEST_UID } from '../../../test/support/builders';
import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import { seedPairedUser } from '../../../test/support/seedPhone';
import { ProfileService } from '../ProfileService';
import { createUserContext } from '../userContext';

import { ReminderService } from './ReminderService';

installFakeTime();

async function startService() {
  const phone = new FakePhone();
  phone.notifier.permission = 'granted';
  await seedPairedUser(phone, { profile: { reminderTime: '20:00' } });
  const context = createUserContext(phone, TEST_UID);
  const reminder = new ReminderService(context, new ProfileService(context));
  await reminder.start();
  await jest.advanceTimersByTimeAsync(0);
  return { phone, records: context.records, reminder };
}

async function getNextFireAtMs(phone: FakePhone) {
  await jest.advanceTimersByTimeAsync(0);
  return phone.notifier.occurrences[0]?.fireAtMs ?? null;
}

test('starting schedules the stored time', async () => {
  const { phone } = await startService();

  expect(await getNextFireAtMs(phone)).toBe(Date.parse('2027-01-07T20:00:00-05:00'));
});

test('after a check-in at 09:00 there is no reminder that evening, and one the next', async () => {
  const { phone, records } = await startService();

  await records.saveRecord('severityEntries', buildSeverityEntry());

  expect(await getNextFireAtMs(phone)).toBe(Date.parse('2027-01-08T20:00:00-05:00'));
});

test('a check-in dismisses a displayed reminder', async () => {
  const { phone, records } = await startService();
  phone.notifier.isReminderDisplayed = true;

  await records.saveRecord('severityEntries', buildSeverityEntry());
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.notifier.isReminderDisplayed).toBe(false);
});

test('a check-in for yesterday keeps the reminder of today', async () => {
  const { phone, records } = await startService();

  await records.saveRecord('severityEntries', buildSeverityEntry({ date: '2027-01-06' }));

  expect(await getNextFireAtMs(phone)).toBe(Date.parse('2027-01-07T20:00:00-05:00'));
});

test('deleting the entry of today restores its reminder', async () => {
  const { phone, records } = await startService();
  const entry = await records.saveRecord('severityEntries', buildSeverityEntry());
  await jest.advanceTimersByTimeAsync(0);

  await records.deleteRecord('severityEntries', entry);

  expect(await getNextFireAtMs(phone)).toBe(Date.parse('2027-01-07T20:00:00-05:00'));
});

test('entering the foreground on a later day renews the 30 days', async () => {
  const { phone } = await startService();
  setTime('2027-02-01T09:00:00-05:00');

  phone.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.notifier.occurrences.at(-1)?.dueDate).toBe('2027-03-02');
});

test('entering the foreground after travel moves the reminder to the new zone', async () => {
  const { phone } = await startService();
  phone.clock.timeZone = 'America/Los_Angeles';

  phone.lifecycle.enterForeground();

  expect(await getNextFireAtMs(phone)).toBe(Date.parse('2027-01-07T20:00:00-08:00'));
});

test('entering the foreground keeps an inexact alarm that is overdue', async () => {
  const { phone } = await startService();
  setTime('2027-01-07T20:03:00-05:00');

  phone.lifecycle.enterForeground();

  expect(await getNextFireAtMs(phone)).toBe(Date.parse('2027-01-07T20:00:00-05:00'));
});

test('a failed schedule is reported, and retried on entering the foreground', async () => {
  const { phone, reminder } = await startService();
  const schedule = jest.spyOn(phone.notifier, 'schedule').mockRejectedValue(new Error('Refused'));
  await reminder.setReminderTime('21:00');
  await jest.advanceTimersByTimeAsync(0);
  schedule.mockRestore();

  phone.lifecycle.enterForeground();

  expect(await getNextFireAtMs(phone)).toBe(Date.parse('2027-01-07T21:00:00-05:00'));
  expect(phone.crashReporter.reports[0]?.operation).toBe('updateReminderSchedule');
});

test('turning the reminder off cancels it', async () => {
  const { phone, reminder } = await startService();

  await reminder.setReminderTime(null);

  expect(await getNextFireAtMs(phone)).toBeNull();
});

test('the reminder is suspended while no device is paired', async () => {
  const { phone, records } = await startService();

  await records.saveRecord('devices', buildDevice({ status: 'unpaired' }));
  expect(await getNextFireAtMs(phone)).toBeNull();

  await records.saveRecord('devices', buildDevice({ status: 'paired' }));
  expect(await getNextFireAtMs(phone)).toBe(Date.parse('2027-01-07T20:00:00-05:00'));
});

test('nothing is scheduled after dispose', async () => {
  const { phone, reminder } = await startService();
  setTime('2027-01-08T09:00:00-05:00');
  phone.lifecycle.enterForeground();

  await reminder.dispose();
  await phone.notifier.cancel();
  phone.lifecycle.enterForeground();

  expect(await getNextFireAtMs(phone)).toBeNull();
});
