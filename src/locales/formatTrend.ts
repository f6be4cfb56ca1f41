import { addDays, getMonthStart, toDayNumber } from '../domain/localDate';
import { type MetricId, METRICS } from '../domain/metrics';
import type { MetricSeries } from '../domain/metricSeries';
import type { TrendInterval, TrendPoint } from '../domain/trendSeries';
import { getPointTotal } from '../domain/trendSummary';
import { FINER_INTERVALS } from '../domain/trendViewport';
import { MAX_MINUTE_AXIS_VALUE } from '../domain/valueAxis';
import type { DateRange, LocalDate } from '../schemas/primitives';

import { getText } from '.';
import {
  formatDate,
  formatDuration,
  formatNumber,
  formatPercent,
  formatSignedNumber,
} from './format';
import { formatMetricValue } from './formatMetric';

/** A date this recent is unambiguous without its year. */
const RECENT_DAY_COUNT = 180;
/** Fewer would let two labels overlap on a 320-point screen with a comparison axis. */
const DAYS_PER_TICK = 5;

/** `Dec 13 – 19`, `Mar 29 – Apr 4, 2026` or `Jan 8, 2025 – Jan 7, 2027`. */
export function formatTrendRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  const isYearShown = needsYear(startDate, today);
  const style = isYearShown ? 'monthDayYear' : 'monthDay';
  if (startDate === endDate) return formatDate(startDate, style);

  const year = formatDate(startDate, 'year');
  if (!endDate.startsWith(year)) {
    return joinRange(formatDate(startDate, style), formatDate(endDate, style));
  }
  const endStyle = getMonthStart(startDate) === getMonthStart(endDate) ? 'day' : 'monthDay';
  const range = joinRange(formatDate(startDate, 'monthDay'), formatDate(endDate, endStyle));
  return isYearShown ? getText('trends.dateRangeInYear', { range, year }) : range;
}

/** Both ends carry the year, because a report is read long after it is made. */
export function formatReportRange({ startDate, endDate }: DateRange): string {
  return joinRange(formatDate(startDate, 'monthDayYear'), formatDate(endDate, 'monthDayYear'));
}

/** `Tue, Jan 5`, `March 2026` or `Oct – Dec 2026`; a week or a clipped point as a range. */
export function formatPointDates(point: DateRange, today: LocalDate): string {
  const { startDate, endDate } = point;
  if (startDate === endDate) {
    const style = needsYear(startDate, today) ? 'weekdayMonthDayYear' : 'weekdayMonthDay';
    return formatDate(startDate, style);
  }
  const hasWholeMonths = startDate.endsWith('-01') && addDays(endDate, 1).endsWith('-01');
  if (!hasWholeMonths) return formatTrendRange(point, today);
  return startDate === getMonthStart(endDate)
    ? formatDate(startDate, 'monthYear')
    : joinRange(formatDate(startDate, 'month'), formatDate(endDate, 'shortMonthYear'));
}

export function formatPointValue(metricId: MetricId, value: number | null = null): string {
  return value === null ? getText('trends.point.gap') : formatMetricValue(metricId, value);
}

/** What qualifies the mean of several days. Null for a gap and at the `day` interval. */
export function describePointMean(
  metricId: MetricId,
  point: TrendPoint,
  interval: TrendInterval,
): { dayCount: string; suffix: string; total: string | null } | null {
  if (interval === 'day' || point.value === null) return null;
  const { group } = METRICS[metricId];
  return {
    dayCount: getText(`trends.point.dayCounts.${group}`, { count: point.dayCount }),
    suffix: getText(`trends.point.meanSuffixes.${group}`),
    total:
      metricId === 'therapyMinutes'
        ? getText('trends.point.total', { duration: formatDuration(getPointTotal(point)) })
        : null,
  };
}

export function getPointActionLabel(metricId: MetricId, interval: TrendInterval): string {
  if (interval !== 'day') return getText(`trends.point.zoomTo.${FINER_INTERVALS[interval]}`);
  const isSleep = METRICS[metricId].group === 'sleep';
  return getText(isSleep ? 'trends.point.openNight' : 'trends.point.openDay');
}

/** Null for a point without a label. A day names its month, as no other date follows a drag. */
export function formatDateTick(startDate: LocalDate, interval: TrendInterval): string | null {
  const month = Number(startDate.slice(5, 7));
  const dayOfMonth = Number(startDate.slice(8));
  if (interval === 'day') {
    return toDayNumber(startDate) % DAYS_PER_TICK === 0 ? formatDate(startDate, 'monthDay') : null;
  }
  if (interval === 'week') return dayOfMonth <= 7 ? formatDate(startDate, 'month') : null;
  if (month === 1) return formatDate(startDate, 'year');
  return month % (interval === 'month' ? 2 : 6) === 1 ? formatDate(startDate, 'month') : null;
}

/** Lowest first. */
export function formatValueTicks({ metricId, ticks }: MetricSeries): string[] {
  const { unit } = METRICS[metricId];
  return ticks.map((tick) => {
    if (unit === 'percent') return formatPercent(tick);
    if (unit === 'celsius') return `${formatNumber(tick)}°`;
    if (unit === 'hectopascalChange') return formatSignedNumber(tick);
    if (unit !== 'minutes' || tick === 0) return formatNumber(tick);
    return ticks[2] > MAX_MINUTE_AXIS_VALUE
      ? formatDuration(tick)
      : getText('common.duration.minutes', { minutes: tick });
  });
}

function needsYear(date: LocalDate, today: LocalDate): boolean {
  return date < addDays(today, -RECENT_DAY_COUNT);
}

function joinRange(start: string, end: string): string {
  return getText('trends.dateRange', { start, end });
}
