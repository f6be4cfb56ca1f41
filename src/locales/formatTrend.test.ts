import { formatDateTick, formatPointDates, formatValueTicks } from './formatTrend';

test.each([
  ['2027-01-05', '2027-01-05', 'Tue, Jan 5'],
  ['2026-03-10', '2026-03-10', 'Tue, Mar 10, 2026'],
  ['2026-12-13', '2026-12-19', 'Dec 13 – 19'],
  ['2026-12-27', '2027-01-02', 'Dec 27 – Jan 2'],
  ['2026-03-29', '2026-04-04', 'Mar 29 – Apr 4, 2026'],
  ['2025-12-28', '2026-01-03', 'Dec 28, 2025 – Jan 3, 2026'],
  ['2026-03-01', '2026-03-31', 'March 2026'],
  ['2026-10-01', '2026-12-31', 'Oct – Dec 2026'],
  ['2025-01-08', '2025-03-31', 'Jan 8 – Mar 31, 2025'],
])('the point from %s to %s reads "%s"', (startDate, endDate, expectedText) => {
  expect(formatPointDates({ startDate, endDate }, '2027-01-07')).toBe(expectedText);
});

test.each([
  ['day', '2027-01-02', 'Jan 2'],
  ['day', '2027-01-04', null],
  ['day', '2027-01-07', 'Jan 7'],
  ['week', '2026-12-06', 'Dec'],
  ['week', '2026-12-13', null],
  ['month', '2026-03-01', 'Mar'],
  ['quarter', '2026-01-01', '2026'],
  ['quarter', '2026-04-01', null],
] as const)('the %s that begins on %s has axis label %s', (interval, startDate, expectedLabel) => {
  expect(formatDateTick(startDate, interval)).toBe(expectedLabel);
});

test.each([
  ['therapyMinutes', [0, 240, 480], ['0', '4 h', '8 h']],
  ['wasoMin', [0, 45, 90], ['0', '45 min', '90 min']],
  ['tempC', [-10, 40, 90], ['−10°', '40°', '90°']],
  ['pressureChange24h', [-10, 0, 10], ['−10', '0', '+10']],
] as const)('the %s axis %j reads %j', (metricId, ticks, expectedLabels) => {
  expect(formatValueTicks({ metricId, ticks, points: [] })).toEqual(expectedLabels);
});
