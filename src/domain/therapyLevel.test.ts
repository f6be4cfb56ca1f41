import { computeLowNightLevel, computeTherapyLevel } from './therapyLevel';

test('the level is 1.3 times the threshold', () => {
  expect(computeTherapyLevel(40, 0)).toBe(52);
});

test('each offset step adds 2', () => {
  expect(computeTherapyLevel(40, 2)).toBe(56);
});

test('a half rounds up', () => {
  expect(computeTherapyLevel(45, 0)).toBe(59);
});

test('the level is at least 1', () => {
  expect(computeTherapyLevel(5, -10)).toBe(1);
});

test('the level is at most 100', () => {
  expect(computeTherapyLevel(80, 10)).toBe(100);
});

test('the low night level is 70%', () => {
  expect(computeLowNightLevel(52)).toBe(36);
});
