import type { DateRange, LocalDate } from '../schemas/primitives';

import { compareDurations, type DurationChange } from './durationChange';
import { addDays } from './localDate';
import {
  computeRangeMean,
  listDatesInRange,
  type TrendPoint,
  type ValuesByDate,
} from './trendSeries';

const PERIOD_DAY_COUNT = 30;

export interface Period extends TrendPoint {
  /** One item per date, oldest first; null for a date without data. */
  dailyValues: (number | null)[];
}

export interface PeriodComparison {
  previous: Period;
  recent: Period;
  /** Null unless both periods have data. */
  change: DurationChange | null;
}

/** Both periods. They end yesterday, because the unfinished `today` would lower the mean. */
export function getComparisonRange(today: LocalDate): DateRange {
  return { startDate: addDays(today, -2 * PERIOD_DAY_COUNT), endDate: addDays(today, -1) };
}

/** Compares the daily mean of the last 30 whole days with that of the 30 before them. */
export function comparePeriods(minutesByDate: ValuesByDate, today: LocalDate): PeriodComparison {
  const { startDate } = getComparisonRange(today);
  const previous = buildPeriod(minutesByDate, startDate);
  const recent = buildPeriod(minutesByDate, addDays(startDate, PERIOD_DAY_COUNT));
  const change =
    recent.value === null || previous.value === null
      ? null
      : compareDurations(recent.value, previous.value);
  return { previous, recent, change };
}

function buildPeriod(minutesByDate: ValuesByDate, startDate: LocalDate): Period {
  const range = { startDate, endDate: addDays(startDate, PERIOD_DAY_COUNT - 1) };
  return {
    ...range,
    ...computeRangeMean(minutesByDate, range),
    dailyValues: listDatesInRange(range).map((date) => minutesByDate.get(date) ?? null),
  };
}
