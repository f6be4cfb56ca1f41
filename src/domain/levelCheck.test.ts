import { isLargeIncrease, isLevelOfOffset } from './levelCheck';
import { DEFAULT_THERAPY_PROGRAM } from './therapyDefaults';

const LOW_NIGHT_REPORT = {
  level: 36,
  thresholdLevel: 40,
  programs: [{ ...DEFAULT_THERAPY_PROGRAM, sleepMode: 'low' }],
};

test('the low night level matches during a low-intensity night', () => {
  expect(isLevelOfOffset({ ...LOW_NIGHT_REPORT, minuteOfDay: 23 * 60 }, 0)).toBe(true);
});

test('the low night level matches one minute before the night', () => {
  expect(isLevelOfOffset({ ...LOW_NIGHT_REPORT, minuteOfDay: 22 * 60 - 1 }, 0)).toBe(true);
});

test('the low night level does not match at noon', () => {
  expect(isLevelOfOffset({ ...LOW_NIGHT_REPORT, minuteOfDay: 12 * 60 }, 0)).toBe(false);
});

test.each([
  [0, 3, false],
  [0, 4, true],
  [5, -10, false],
])('a change from %d to %d is a large increase: %s', (currentOffset, nextOffset, expected) => {
  expect(isLargeIncrease(currentOffset, nextOffset)).toBe(expected);
});
