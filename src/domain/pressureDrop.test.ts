import { isPressureDrop } from './pressureDrop';

test.each([
  [-6, false],
  [-6.04, false],
  [-6.1, true],
  [-8, true],
  [0, false],
  [8, false],
])('a change of %d hPa is a drop: %s', (change, expected) => {
  expect(isPressureDrop(change)).toBe(expected);
});

test('floating-point error does not turn −6.0 into a drop', () => {
  expect(isPressureDrop(1018.4 - 1024.4)).toBe(false);
});
