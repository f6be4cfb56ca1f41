import {
  formatCountdown,
  formatDate,
  formatDuration,
  formatSignedNumber,
  formatTimeOfDay,
} from './format';

test.each([
  [3_600_000, '60:00'],
  [59_001, '1:00'],
  [-500, '0:00'],
  [3_601_000, '1 h 1 min'],
  [25_920_000, '7 h 12 min'],
])('a countdown of %d ms reads %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [119.6, '2 h'],
  [408, '6 h 48 min'],
])('a duration of %d minutes reads %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test.each([
  [2, '+2'],
  [-0.04, '0'],
  [-6.1, '−6.1'],
])('the signed number %d reads %s', (value, expected) => {
  expect(formatSignedNumber(value, 1)).toBe(expected);
});

test.each([
  [false, '10:05 PM'],
  [true, '22:05'],
])('with uses24HourClock %s, minute 1325 reads %s', (uses24HourClock, expected) => {
  expect(formatTimeOfDay(1325, uses24HourClock)).toBe(expected);
});

test('a date is formatted with its weekday', () => {
  expect(formatDate('2027-01-07', 'long')).toBe('Thursday, January 7');
});
