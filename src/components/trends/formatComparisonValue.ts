import type { MetricTrend } from '../../hooks/useTrends';
import { getText } from '../../locales';
import { getMetricLabel } from '../../locales/formatMetric';
import { formatPointValue } from '../../locales/formatTrend';

export function formatComparisonValue({ query, series }: MetricTrend, index: number): string {
  if (query.isPending) return getText('common.loading');
  if (query.isError) return getText('common.loadFailed.title');
  return formatPointValue(series.metricId, series.points[index]?.value);
}

/** `Pressure: 1011 hPa`. */
export function formatLabeledComparison(comparison: MetricTrend, index: number): string {
  return getText('trends.labeledValue', {
    label: getMetricLabel(comparison.series.metricId),
    value: formatComparisonValue(comparison, index),
  });
}
