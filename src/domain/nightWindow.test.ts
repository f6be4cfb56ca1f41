import { isInNightWindow } from './nightWindow';

test.each([
  ['21:59', false],
  ['22:00', true],
  ['00:00', true],
  ['05:59', true],
  ['06:00', false],
])('%s in a window across midnight: %s', (time, expected) => {
  expect(isInNightWindow(time, { nightStart: '22:00', nightEnd: '06:00' })).toBe(expected);
});

test.each([
  ['07:59', false],
  ['08:00', true],
  ['15:59', true],
  ['16:00', false],
])('%s in a window within one day: %s', (time, expected) => {
  expect(isInNightWindow(time, { nightStart: '08:00', nightEnd: '16:00' })).toBe(expected);
});
