export const trendCards = {
  therapyMinutes: {
    title: 'Therapy, last 30 days',
    average: 'a day on average',
    recordedCount: { one: '1 day', other: '%{count} days' },
    empty: 'From the day after your first session, you can follow your daily average here.',
  },
  totalSleepMin: {
    title: 'Sleep, last 30 days',
    average: 'a night on average',
    recordedCount: { one: '1 night', other: '%{count} nights' },
    empty: 'Wear your device to bed, and you can follow your nightly average here.',
  },
  change: {
    more: '%{duration} more than the 30 days before',
    less: '%{duration} less than the 30 days before',
    same: 'The same as the 30 days before',
  },
  noRecentData: 'Nothing recorded in the last 30 days',
  noPreviousData: 'No earlier month to compare with',
  periodLabel: '%{dates}: %{average} on average over %{recordedCount}',
  emptyPeriodLabel: '%{dates}: nothing recorded',
  emptyPeriod: 'No data',
};
