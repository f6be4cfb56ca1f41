import { getHistoryRange } from './historyRange';
import type { MetricId } from './metrics';
import {
  buildEvenSeries,
  buildTrendSeries,
  type TrendPoint,
  type ValuesByDate,
} from './trendSeries';
import { type AxisTicks, computeAxisTicks } from './valueAxis';
import type { LocalDate } from '../schemas/primitives';

const OVERVIEW_POINT_COUNT = 36;

/** What the chart and the list show of one metric at one interval. */
export interface MetricSeries {
  metricId: MetricId;
  points: readonly TrendPoint[];
  ticks: AxisTicks;
}

export function buildMetricSeries(
  metricId: MetricId,
  query: Parameters<typeof buildTrendSeries>[0],
): MetricSeries {
  const points = buildTrendSeries(query);
  return { metricId, points, ticks: computeAxisTicks(metricId, points) };
}

export function buildOverviewSeries(valuesByDate: ValuesByDate, today: LocalDate): TrendPoint[] {
  return buildEvenSeries(valuesByDate, getHistoryRange(today), OVERVIEW_POINT_COUNT);
}
