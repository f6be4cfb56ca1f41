import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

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

import type { MetricHistory } from './metricHistoryQuery';
import { useToday } from './useClockValue';
import { useMetricHistory } from './useMetricHistory';

interface MetricSelection {
  metricId: MetricId;
  comparisonId: MetricId | null;
}

const EMPTY_HISTORY: MetricHistory = { valuesByDate: new Map(), overviewPoints: [] };
const INITIAL_SELECTION: MetricSelection = { metricId: 'therapyMinutes', comparisonId: null };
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
  const [{ metricId, comparisonId }, setSelection] = useState(INITIAL_SELECTION);
  const [position, setPosition] = useState(INITIAL_POSITION);

  const { interval } = position;
  const query = useMetricHistory(metricId, today);
  const { valuesByDate, overviewPoints } = query.data ?? EMPTY_HISTORY;
  const series = useMemo(
    () => buildMetricSeries(metricId, { valuesByDate, interval, today }),
    [metricId, valuesByDate, interval, today],
  );
  // Without a comparison this shares `query`'s cache entry, and so reads nothing.
  const comparisonQuery = useMetricHistory(comparisonId ?? metricId, today);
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

  // These keep their identity, so that a tap on a point renders neither the tiles nor the pickers.
  const visiblePoints = useMemo(
    () => points.slice(firstIndex, firstIndex + visibleCount),
    [points, firstIndex, visibleCount],
  );
  const selectMetric = useCallback((nextId: MetricId) => {
    setSelection((current) => ({
      metricId: nextId,
      comparisonId: nextId === current.comparisonId ? current.metricId : current.comparisonId,
    }));
  }, []);
  const selectInterval = useCallback((nextInterval: TrendInterval) => {
    setPosition((current) => changeInterval(current, nextInterval));
  }, []);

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
    selectMetric,
    selectComparison: (nextId) => setSelection({ metricId, comparisonId: nextId }),
    selectInterval,
    selectPoint: (index) =>
      setPosition((current) => ({ ...current, selectedDate: points[index]?.startDate ?? null })),
    scrollToPoint: (index) => setPosition((current) => scrollToIndex(points, current, index)),
    zoomToPoint: (point, finerInterval) =>
      setPosition(zoomToRange(point, finerInterval, valuesByDate)),
  };
}
