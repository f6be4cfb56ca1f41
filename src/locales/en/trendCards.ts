export const trendCards = {
  therapyMinutes: {
    title: 'Therapy, last 30 days',
    average: 'a day on average',
    recordedCount: { one: '1 day', other: '%{count} days' },
    empty: 'After a full day with therapy, you can follow your daily average here.',
  },
  totalSleepMin: {
    title: 'Sleep, last 30 nights',
    average: 'a night on average',
    recordedCount: { one: '1 night', other: '%{count} nights' },
    empty: 'Wear your device to bed, and you can follow your nightly average here.',
  },
  change: {
    more: '%{duration} more than the 30 before',
    less: '%{duration} less than the 30 before',
    same: 'The same as the 30 before',
  },
  noRecentData: 'Nothing recorded in this time',
  noPreviousData: 'Nothing from the 30 before to compare with',
  periodDates: '%{start} – %{end}',
  periodLabel: '%{dates}: %{average} on average over %{recordedCount}',
  emptyPeriodLabel: '%{dates}: nothing recorded',
  emptyPeriod: 'No data',
};
