import type { MetricTrend } from '../../hooks/useTrends';
import { getText } from '../../locales';
import { formatPointValue } from '../../locales/formatTrend';

export function formatComparisonValue({ query, series }: MetricTrend, index: number): string {
  if (query.isPending) return getText('common.loading');
  if (query.isError) return getText('common.loadFailed.title');
  return formatPointValue(series.metricId, series.points[index]?.value);
}
