import { summarizePoints } from './trendSummary';

test('the average weights each point by its days and ignores gaps', () => {
  const points = [
    { value: 2, dayCount: 7 },
    { value: null, dayCount: 0 },
    { value: 10, dayCount: 1 },
  ];

  expect(summarizePoints(points)).toEqual({ lowest: 2, average: 3, highest: 10 });
});

test('points without data have no summary', () => {
  expect(summarizePoints([{ value: null, dayCount: 0 }])).toBeNull();
});
