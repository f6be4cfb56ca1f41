import { buildTrendSeries } from './trendSeries';
import {
  changeInterval,
  getViewport,
  scrollToIndex,
  type TrendPosition,
  zoomToRange,
} from './trendViewport';

const VALUES_BY_DATE = new Map([
  ['2026-03-10', 9],
  ['2027-01-05', 4],
]);
const AT_TODAY: TrendPosition = { interval: 'day', centerDate: null, selectedDate: null };
const DAY_POINTS = buildPoints(AT_TODAY);

function buildPoints({ interval }: TrendPosition, today = '2027-01-07') {
  return buildTrendSeries({ valuesByDate: VALUES_BY_DATE, interval, today });
}

function describeViewport(position: TrendPosition, today?: string) {
  const points = buildPoints(position, today);
  const { firstIndex, visibleCount, selectedIndex } = getViewport(points, position);
  return {
    startDate: points[firstIndex]?.startDate,
    endDate: points[firstIndex + visibleCount - 1]?.endDate,
    selectedDate: points[selectedIndex]?.startDate,
  };
}

test('the viewport begins at today, with the newest point that has data selected', () => {
  expect(describeViewport(AT_TODAY)).toEqual({
    startDate: '2026-12-25',
    endDate: '2027-01-07',
    selectedDate: '2027-01-05',
  });
});

test('scrolling stops at day 730', () => {
  expect(describeViewport(scrollToIndex(DAY_POINTS, AT_TODAY, -50)).startDate).toBe('2025-01-08');
});

test('a viewport scrolled back to the newest point follows the date again', () => {
  const position = scrollToIndex(DAY_POINTS, scrollToIndex(DAY_POINTS, AT_TODAY, 0), 9999);

  expect(describeViewport(position, '2027-01-08').endDate).toBe('2027-01-08');
});

test('a viewport in the past keeps its dates when the date changes', () => {
  const position = scrollToIndex(DAY_POINTS, AT_TODAY, 100);

  expect(describeViewport(position).startDate).toBe('2025-04-18');
  expect(describeViewport(position, '2027-01-08').startDate).toBe('2025-04-18');
});

test('a viewport at day 730 moves with the range', () => {
  expect(describeViewport(scrollToIndex(DAY_POINTS, AT_TODAY, 0), '2027-02-07').startDate).toBe(
    '2025-02-08',
  );
});

test('a selection lasts only while it is visible', () => {
  const position = { ...AT_TODAY, selectedDate: '2027-01-06' };

  expect(scrollToIndex(DAY_POINTS, position, 715).selectedDate).toBe('2027-01-06');
  expect(scrollToIndex(DAY_POINTS, position, 714).selectedDate).toBeNull();
});

test('the selected day survives a round trip through the coarsest interval', () => {
  const quarters = changeInterval({ ...AT_TODAY, selectedDate: '2026-03-10' }, 'quarter');

  expect(describeViewport(quarters).selectedDate).toBe('2026-01-01');
  expect(describeViewport(changeInterval(quarters, 'day')).selectedDate).toBe('2026-03-10');
});

test('without a selection, the coarsest interval selects the date that was in view', () => {
  const quarters = changeInterval(scrollToIndex(DAY_POINTS, AT_TODAY, 100), 'quarter');

  expect(describeViewport(quarters).selectedDate).toBe('2025-04-01');
});

test('zooming shows the whole range and selects a date that has data', () => {
  const week = { startDate: '2026-03-08', endDate: '2026-03-14' };

  expect(describeViewport(zoomToRange(week, 'day', VALUES_BY_DATE))).toEqual({
    startDate: '2026-03-04',
    endDate: '2026-03-17',
    selectedDate: '2026-03-10',
  });
});
