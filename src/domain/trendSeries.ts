import { range as listIntegers } from 'd3-array';

import type { DateRange, LocalDate } from '../schemas/primitives';

import { getHistoryRange } from './historyRange';
import { getMonthStart, getWeekdayIndex, toDayNumber } from './localDate';

/** From the finest to the coarsest. */
export const TREND_INTERVALS = ['day', 'week', 'month', 'quarter'] as const;
export type TrendInterval = (typeof TREND_INTERVALS)[number];

/** A date without data has no key. */
export type ValuesByDate = ReadonlyMap<LocalDate, number>;

export interface RangeMean {
  /** The mean of the days that have data, or null if none has. */
  value: number | null;
  /** The number of days that have data. */
  dayCount: number;
}

export type TrendPoint = DateRange & RangeMean;

const DAYS_PER_WEEK = 7;
const QUARTER_START_PATTERN = /-(01|04|07|10)-01$/;
const DAY_OF_MONTH_TEXTS = listIntegers(1, 32).map((day) => String(day).padStart(2, '0'));

/** One point per interval of the history range that ends on `today`, oldest first. */
export function buildTrendSeries(query: {
  valuesByDate: ValuesByDate;
  interval: TrendInterval;
  today: LocalDate;
}): TrendPoint[] {
  const { valuesByDate, interval, today } = query;
  return buildRangeSeries({ valuesByDate, interval, range: getHistoryRange(today) });
}

/** One point per interval, oldest first. The first and the last are clipped to `range`. */
export function buildRangeSeries(query: {
  valuesByDate: ValuesByDate;
  interval: TrendInterval;
  range: DateRange;
}): TrendPoint[] {
  const { valuesByDate, interval, range } = query;
  if (interval === 'day') {
    return listDatesInRange(range).map((date) => {
      const value = valuesByDate.get(date) ?? null;
      return { startDate: date, endDate: date, value, dayCount: value === null ? 0 : 1 };
    });
  }
  const dates = listDatesInRange(range);
  return buildPoints(valuesByDate, dates, listStartIndexes(range, dates.length, interval));
}

/** Divides `range` into `pointCount` points whose lengths are equal to within a day. */
export function buildEvenSeries(
  valuesByDate: ValuesByDate,
  range: DateRange,
  pointCount: number,
): TrendPoint[] {
  const dates = listDatesInRange(range);
  const startIndexes = listIntegers(1, pointCount).map((pointIndex) =>
    Math.round((pointIndex * dates.length) / pointCount),
  );
  return buildPoints(valuesByDate, dates, startIndexes);
}

export function computeRangeMean(valuesByDate: ValuesByDate, range: DateRange): RangeMean {
  return computeMeanOfDates(valuesByDate, listDatesInRange(range));
}

/** Oldest first. It creates one Date per month, because a Date per day is much slower. */
export function listDatesInRange(range: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const { startDate, dayCount } of listMonths(range)) {
    const prefix = startDate.slice(0, 8);
    dates.push(...DAY_OF_MONTH_TEXTS.slice(0, dayCount).map((day) => prefix + day));
  }
  return dates.slice(dates.indexOf(range.startDate), dates.lastIndexOf(range.endDate) + 1);
}

/** The whole months that `range` touches. */
function listMonths(range: DateRange): { startDate: LocalDate; dayCount: number }[] {
  const months = [];
  let startDate = getMonthStart(range.startDate);
  while (startDate <= range.endDate) {
    const nextStartDate = getMonthStart(startDate, 1);
    months.push({ startDate, dayCount: toDayNumber(nextStartDate) - toDayNumber(startDate) });
    startDate = nextStartDate;
  }
  return months;
}

/** The index, among the dates of `range`, at which each interval after the first begins. */
function listStartIndexes(
  range: DateRange,
  dayCount: number,
  interval: Exclude<TrendInterval, 'day'>,
): number[] {
  if (interval === 'week') {
    return listIntegers(DAYS_PER_WEEK - getWeekdayIndex(range.startDate), dayCount, DAYS_PER_WEEK);
  }
  const firstDayNumber = toDayNumber(range.startDate);
  return listMonths(range)
    .slice(1)
    .filter(({ startDate }) => interval === 'month' || QUARTER_START_PATTERN.test(startDate))
    .map(({ startDate }) => toDayNumber(startDate) - firstDayNumber);
}

/** Splits `dates` before each of `startIndexes`. */
function buildPoints(
  valuesByDate: ValuesByDate,
  dates: readonly LocalDate[],
  startIndexes: readonly number[],
): TrendPoint[] {
  return [0, ...startIndexes].flatMap((startIndex, pointIndex) => {
    const pointDates = dates.slice(startIndex, startIndexes[pointIndex]);
    const startDate = pointDates[0];
    if (startDate === undefined) return [];
    const { value, dayCount } = computeMeanOfDates(valuesByDate, pointDates);
    return { startDate, endDate: pointDates.at(-1) ?? startDate, value, dayCount };
  });
}

function computeMeanOfDates(valuesByDate: ValuesByDate, dates: readonly LocalDate[]): RangeMean {
  let total = 0;
  let dayCount = 0;
  for (const date of dates) {
    const value = valuesByDate.get(date);
    if (value === undefined) continue;
    total += value;
    dayCount += 1;
  }
  return { value: dayCount === 0 ? null : total / dayCount, dayCount };
}
