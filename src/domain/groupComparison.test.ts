import { compareGroups, hasSignificantDifference } from './groupComparison';

test('a group of 4 days supports no claim', () => {
  expect(hasSignificantDifference([1, 1, 1, 1], [9, 9, 9, 9, 9])).toBe(false);
});

test('two consistent groups of 5 days differ', () => {
  expect(hasSignificantDifference([2, 3, 2, 3, 2], [6, 7, 6, 7, 6])).toBe(true);
});

test('means that are 0.8 apart do not differ, however consistent', () => {
  expect(hasSignificantDifference([4, 4, 4, 4, 4], [5, 5, 5, 5, 4])).toBe(false);
});

test('means of 3.6 and 4.6 count as 1.0 apart', () => {
  const scores = [3, 3, 4, 4, 4, 3, 3, 4, 4, 4];

  expect(
    hasSignificantDifference(
      scores,
      scores.map((score) => score + 1),
    ),
  ).toBe(true);
});

test('a gap of 3 standard errors is not a difference', () => {
  expect(hasSignificantDifference([1, 2, 3, 4, 5], [4, 5, 6, 7, 8])).toBe(false);
});

test('a gap of 4 standard errors is a difference', () => {
  expect(hasSignificantDifference([1, 2, 3, 4, 5], [5, 6, 7, 8, 9])).toBe(true);
});

test('an empty group has no mean', () => {
  expect(compareGroups([4, 5], [])).toEqual({
    first: { dayCount: 2, meanScore: 4.5 },
    second: { dayCount: 0, meanScore: null },
    outcome: 'unclear',
  });
});
