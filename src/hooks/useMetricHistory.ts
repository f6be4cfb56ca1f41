import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import type { MetricId } from '../domain/metrics';
import { MS_PER_MINUTE } from '../domain/timeUnits';
import type { LocalDate } from '../schemas/primitives';

import { getMetricHistoryQuery, type MetricHistory } from './metricHistoryQuery';
import { useDeviceState } from './useDeviceState';

/** A running session gains minutes without a write that would invalidate the query. */
const RUNNING_SESSION_OPTIONS = { staleTime: 0, refetchInterval: MS_PER_MINUTE };

/** Reads nothing while the screen is hidden, so that it does not delay Start or Stop on Home. */
export function useMetricHistory(
  metricId: MetricId,
  today: LocalDate,
): UseQueryResult<MetricHistory> {
  const { history } = useUserServices();
  const isFocused = useIsFocused();
  const showsRunningSession = useDeviceState(
    ({ activeSession }) =>
      isFocused && metricId === 'therapyMinutes' && activeSession?.endReason === null,
  );
  return useQuery({
    ...getMetricHistoryQuery(history, metricId, today),
    ...(showsRunningSession && RUNNING_SESSION_OPTIONS),
    enabled: isFocused,
  });
}
