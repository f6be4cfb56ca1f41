import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { getMetricHistoryQuery, type MetricHistory } from './metricHistoryQuery';
import { useToday } from './useClockValue';
import { useUserServices } from '../contexts/ServicesContext';
import type { MetricId } from '../domain/metrics';
import { buildMetricSeries, type MetricSeries } from '../domain/metricSeries';
import type { TrendInterval, TrendPoint } from '../domain/trendSeries';
import {
  changeInterval,
  getViewport,
  scrollToIndex,
  type TrendPosition,
  type TrendViewport,
  zoomToRange,
} from '../domain/trendViewport';
import type { DateRange, LocalDate } from '../schemas/primitives';

const EMPTY_HISTORY: MetricHistory = { valuesByDate: new Map(), overviewPoints: [] };
const INITIAL_POSITION: TrendPosition = { interval: 'day', centerDate: null, selectedDate: null };

/** `series` consists of gaps until `query` has data. */
export interface MetricTrend {
  query: UseQueryResult<MetricHistory>;
  series: MetricSeries;
}

export interface Trends extends MetricTrend {
  today: LocalDate;
  position: TrendPosition;
  viewport: TrendViewport;
  visiblePoints: readonly TrendPoint[];
  visibleRange: DateRange;
  overviewPoints: readonly TrendPoint[];
  comparison: MetricTrend | null;
  selectMetric: (metricId: MetricId) => void;
  selectComparison: (metricId: MetricId | null) => void;
  selectInterval: (interval: TrendInterval) => void;
  selectPoint: (index: number) => void;
  scrollToPoint: (firstIndex: number) => void;
  zoomToPoint: (point: TrendPoint, interval: TrendInterval) => void;
}

/** The state of the Trends screen, which its chart and its list share. */
export function useTrends(): Trends {
  const today = useToday();
  const [metricId, setMetricId] = useState<MetricId>('therapyMinutes');
  const [comparisonId, setComparisonId] = useState<MetricId | null>(null);
  const [position, setPosition] = useState(INITIAL_POSITION);

  const { history } = useUserServices();
  const { interval } = position;
  const query = useQuery(getMetricHistoryQuery(history, metricId, today));
  const { valuesByDate, overviewPoints } = query.data ?? EMPTY_HISTORY;
  const series = useMemo(
    () => buildMetricSeries(metricId, { valuesByDate, interval, today }),
    [metricId, valuesByDate, interval, today],
  );
  // Without a comparison this shares `query`'s cache entry, and so reads nothing.
  const comparisonQuery = useQuery(getMetricHistoryQuery(history, comparisonId ?? metricId, today));
  const comparisonValues = (comparisonQuery.data ?? EMPTY_HISTORY).valuesByDate;
  const comparisonSeries = useMemo(
    () =>
      comparisonId &&
      buildMetricSeries(comparisonId, { valuesByDate: comparisonValues, interval, today }),
    [comparisonId, comparisonValues, interval, today],
  );

  const { points } = series;
  const viewport = getViewport(points, position);
  const { firstIndex, visibleCount } = viewport;
  const visiblePoints = points.slice(firstIndex, firstIndex + visibleCount);

  return {
    query,
    series,
    today,
    position,
    viewport,
    visiblePoints,
    visibleRange: {
      startDate: visiblePoints[0]?.startDate ?? today,
      endDate: visiblePoints.at(-1)?.endDate ?? today,
    },
    overviewPoints,
    comparison: comparisonSeries && { query: comparisonQuery, series: comparisonSeries },
    selectMetric: (nextId) => {
      setMetricId(nextId);
      if (nextId === comparisonId) setComparisonId(metricId);
    },
    selectComparison: setComparisonId,
    selectInterval: (nextInterval) =>
      setPosition((current) => changeInterval(current, nextInterval)),
    selectPoint: (index) =>
      setPosition((current) => ({ ...current, selectedDate: points[index]?.startDate ?? null })),
    scrollToPoint: (index) => setPosition((current) => scrollToIndex(points, current, index)),
    zoomToPoint: (point, finerInterval) =>
      setPosition(zoomToRange(point, finerInterval, valuesByDate)),
  };
}
