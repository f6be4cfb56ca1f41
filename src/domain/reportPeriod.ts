import { UTCDateMini } from '@date-fns/utc';
import { subMonths } from 'date-fns/subMonths';

import type { DateRange, LocalDate } from '../schemas/primitives';

import { getHistoryRange } from './historyRange';
import { addDays, getLocalDate } from './localDate';
import type { TrendInterval } from './trendSeries';

export const REPORT_MONTH_COUNTS = [1, 3, 6, 12, 24] as const;
export type ReportMonthCount = (typeof REPORT_MONTH_COUNTS)[number];

const HISTORY_MONTH_COUNT = 24;
const INTERVAL_BY_MONTH_COUNT = {
  1: 'day',
  3: 'week',
  6: 'week',
  12: 'month',
  24: 'month',
} as const;

export interface ReportPeriod {
  range: DateRange;
  /** The same number of months before `range`, or null if they lie outside the history range. */
  previousRange: DateRange | null;
  /** The span of one chart point. */
  interval: Exclude<TrendInterval, 'quarter'>;
}

export function getReportPeriod(today: LocalDate, monthCount: ReportMonthCount): ReportPeriod {
  const startDate = getStartDate(today, monthCount);
  return {
    range: { startDate, endDate: today },
    previousRange:
      monthCount === HISTORY_MONTH_COUNT
        ? null
        : { startDate: getStartDate(today, 2 * monthCount), endDate: addDays(startDate, -1) },
    interval: INTERVAL_BY_MONTH_COUNT[monthCount],
  };
}

function getStartDate(today: LocalDate, monthCount: number): LocalDate {
  // With a leap day, 24 months are one day longer than the history range.
  if (monthCount === HISTORY_MONTH_COUNT) return getHistoryRange(today).startDate;
  return addDays(getLocalDate(subMonths(new UTCDateMini(today), monthCount).getTime(), 0), 1);
}
