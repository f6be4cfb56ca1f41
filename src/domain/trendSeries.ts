import { getHistoryRange } from './historyRange';
import { fromDayNumber, getWeekdayIndex, toDayNumber } from './localDate';
import type { DateRange, LocalDate } from '../schemas/primitives';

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

const QUARTER_START_PATTERN = /-(01|04|07|10)-01$/;

const IS_INTERVAL_START: Record<TrendInterval, (date: LocalDate) => boolean> = {
  day: () => true,
  week: (date) => getWeekdayIndex(date) === 0,
  month: (date) => date.endsWith('-01'),
  quarter: (date) => QUARTER_START_PATTERN.test(date),
};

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
  const isIntervalStart = IS_INTERVAL_START[query.interval];
  const buckets: (DateRange & { dates: LocalDate[] })[] = [];
  for (const date of listDatesInRange(query.range)) {
    const bucket = buckets.at(-1);
    if (bucket && !isIntervalStart(date)) {
      bucket.endDate = date;
      bucket.dates.push(date);
    } else {
      buckets.push({ startDate: date, endDate: date, dates: [date] });
    }
  }
  return buckets.map(({ startDate, endDate, dates }) => {
    const { value, dayCount } = computeMeanOfDates(query.valuesByDate, dates);
    return { startDate, endDate, value, dayCount };
  });
}

export function computeRangeMean(valuesByDate: ValuesByDate, range: DateRange): RangeMean {
  return computeMeanOfDates(valuesByDate, listDatesInRange(range));
}

/** Oldest first. */
export function listDatesInRange(range: DateRange): LocalDate[] {
  const endDayNumber = toDayNumber(range.endDate);
  const dates: LocalDate[] = [];
  for (let dayNumber = toDayNumber(range.startDate); dayNumber <= endDayNumber; dayNumber += 1) {
    dates.push(fromDayNumber(dayNumber));
  }
  return dates;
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
