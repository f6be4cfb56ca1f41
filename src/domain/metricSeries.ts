import type { MetricId } from './metrics';
import { buildTrendSeries, type TrendPoint } from './trendSeries';
import { type AxisTicks, computeAxisTicks } from './valueAxis';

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
