import { buildTrendListItems } from './trendListItems';
import { buildTrendSeries, type TrendInterval } from './trendSeries';

function listItemNames(interval: TrendInterval, dates: string[]) {
  const valuesByDate = new Map(dates.map((date) => [date, 1]));
  const points = buildTrendSeries({ valuesByDate, interval, today: '2027-01-02' });
  return buildTrendListItems(points, interval).map(({ kind, date }) => `${kind} ${date}`);
}

test('days stand under month headings, from today back to the first value', () => {
  expect(listItemNames('day', ['2026-12-31'])).toEqual([
    'month 2027-01-02',
    'point 2027-01-02',
    'point 2027-01-01',
    'month 2026-12-31',
    'point 2026-12-31',
  ]);
});

test('months stand under year headings', () => {
  expect(listItemNames('month', ['2026-11-20'])).toEqual([
    'year 2027-01-01',
    'point 2027-01-01',
    'year 2026-12-01',
    'point 2026-12-01',
    'point 2026-11-01',
  ]);
});

test('a series without data has no items', () => {
  expect(listItemNames('week', [])).toEqual([]);
});
