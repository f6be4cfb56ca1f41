import type { UseQueryOptions } from '@tanstack/react-query';

import { getHistoryRange } from '../domain/historyRange';
import { type MetricId, METRICS } from '../domain/metrics';
import { buildEvenSeries, type TrendPoint, type ValuesByDate } from '../domain/trendSeries';
import type { LocalDate } from '../schemas/primitives';
import type { HistoryService } from '../services/history/HistoryService';

const OVERVIEW_POINT_COUNT = 36;

export interface MetricHistory {
  valuesByDate: ValuesByDate;
  overviewPoints: readonly TrendPoint[];
}

/** Holds what every interval of a metric shares, so that a change of interval reads nothing. */
export function getMetricHistoryQuery(
  history: HistoryService,
  metricId: MetricId,
  today: LocalDate,
): UseQueryOptions<MetricHistory> {
  return {
    queryKey: ['metricHistory', metricId, today],
    queryFn: async () => {
      const range = getHistoryRange(today);
      const valuesByDate = await history.getDailyValues(metricId, range);
      return {
        valuesByDate,
        overviewPoints: buildEvenSeries(valuesByDate, range, OVERVIEW_POINT_COUNT),
      };
    },
    meta: { tables: [METRICS[metricId].table] },
  };
}
