import type { UseQueryOptions } from '@tanstack/react-query';

import { type MetricId, METRICS } from '../domain/metrics';
import type { ValuesByDate } from '../domain/trendSeries';
import type { DateRange } from '../schemas/primitives';
import type { HistoryService } from '../services/history/HistoryService';

export function getDailyValuesQuery(
  history: HistoryService,
  metricId: MetricId,
  range: DateRange,
): UseQueryOptions<ValuesByDate> {
  return {
    queryKey: ['dailyValues', metricId, range.startDate, range.endDate],
    queryFn: () => history.getDailyValues(metricId, range),
    meta: { tables: [METRICS[metricId].table] },
  };
}
