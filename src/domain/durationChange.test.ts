import { compareDurations } from './durationChange';

test.each([
  [408, 386, { direction: 'more', minuteCount: 22 }],
  [386, 408, { direction: 'less', minuteCount: 22 }],
  [60.4, 59.6, { direction: 'same', minuteCount: 0 }],
  [60.6, 60.4, { direction: 'more', minuteCount: 1 }],
])('%d minutes against %d is %o', (minuteCount, referenceMinutes, expectedChange) => {
  expect(compareDurations(minuteCount, referenceMinutes)).toEqual(expectedChange);
});
