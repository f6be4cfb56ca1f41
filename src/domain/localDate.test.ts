import { getHistoryRange } from './historyRange';
import { addDays, getLocalDate, getMonthStart, getWeekdayIndex } from './localDate';

test('the local date follows the UTC offset', () => {
  expect(getLocalDate(Date.parse('2027-03-03T23:30:00-08:00'), -480)).toBe('2027-03-03');
});

test('adding a day reaches February 29 in a leap year', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test('a month offset crosses the year', () => {
  expect(getMonthStart('2027-01-31', -2)).toBe('2026-11-01');
});

test('Sunday has weekday index 0', () => {
  expect(getWeekdayIndex('2027-01-03')).toBe(0);
});

test('the history range is today and the 729 days before it', () => {
  expect(getHistoryRange('2027-01-07')).toEqual({ startDate: '2025-01-08', endDate: '2027-01-07' });
});
