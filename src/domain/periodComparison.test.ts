import { comparePeriods } from './periodComparison';

function compareMinutes(minutesByDate: Record<string, number>) {
  return comparePeriods(new Map(Object.entries(minutesByDate)), '2027-01-07');
}

test('the periods are the 30 days up to yesterday and the 30 before them', () => {
  const comparison = compareMinutes({
    '2026-11-07': 900,
    '2026-11-08': 60,
    '2026-12-07': 120,
    '2026-12-08': 100,
    '2027-01-06': 140,
    '2027-01-07': 900,
  });

  expect(comparison).toMatchObject({
    previous: { startDate: '2026-11-08', endDate: '2026-12-07', value: 90, dayCount: 2 },
    recent: { startDate: '2026-12-08', endDate: '2027-01-06', value: 120, dayCount: 2 },
    change: { direction: 'more', minuteCount: 30 },
  });
});

test('a missing day is a gap, and a day of 0 minutes is not', () => {
  const { recent } = compareMinutes({ '2027-01-04': 80, '2027-01-06': 0 });

  expect(recent.dailyValues.slice(27)).toEqual([80, null, 0]);
  expect(recent.value).toBe(40);
});

test.each(['2026-11-20', '2027-01-02'])('data on %s alone gives no change', (date) => {
  expect(compareMinutes({ [date]: 60 }).change).toBeNull();
});
