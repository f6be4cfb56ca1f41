import { FakeClock } from '../../test/fakes/FakeClock';
import { installFakeTime, setTime } from '../../test/support/fakeTime';

import { listReminderOccurrences } from './reminderSchedule';

installFakeTime();

const newYorkClock = new FakeClock();

test('the schedule covers 30 days from today', () => {
  const occurrences = listReminderOccurrences(newYorkClock, '20:00');

  expect(occurrences).toHaveLength(30);
  expect([occurrences[0]?.dueDate, occurrences[29]?.dueDate]).toEqual(['2027-01-07', '2027-02-05']);
});

test('a time that is not in the future starts tomorrow', () => {
  expect(listReminderOccurrences(newYorkClock, '09:00')[0]?.dueDate).toBe('2027-01-08');
});

test('nothing is scheduled before firstDate', () => {
  expect(listReminderOccurrences(newYorkClock, '20:00', '2027-01-08')[0]?.dueDate).toBe(
    '2027-01-08',
  );
});

test('a 20:00 reminder in New York fires at 20:00 on both 2027-03-13 and 2027-03-14', () => {
  setTime('2027-03-13T09:00:00-05:00');

  expect(listReminderOccurrences(newYorkClock, '20:00').slice(0, 2)).toEqual([
    { dueDate: '2027-03-13', fireAtMs: Date.parse('2027-03-13T20:00:00-05:00') },
    { dueDate: '2027-03-14', fireAtMs: Date.parse('2027-03-14T20:00:00-04:00') },
  ]);
});

test('a time that daylight saving skips fires an hour later', () => {
  setTime('2027-03-13T09:00:00-05:00');

  expect(listReminderOccurrences(newYorkClock, '02:30')[0]?.fireAtMs).toBe(
    Date.parse('2027-03-14T03:30:00-04:00'),
  );
});

test('a time that daylight saving repeats fires once', () => {
  setTime('2027-11-06T09:00:00-04:00');

  expect(listReminderOccurrences(newYorkClock, '01:30').slice(0, 2)).toEqual([
    { dueDate: '2027-11-07', fireAtMs: Date.parse('2027-11-07T01:30:00-04:00') },
    { dueDate: '2027-11-08', fireAtMs: Date.parse('2027-11-08T01:30:00-05:00') },
  ]);
});
