import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import { getHistoryRange } from '../domain/historyRange';
import type { Insights } from '../domain/insights';

import { useToday } from './useClockValue';

export function useInsights(): UseQueryResult<Insights> {
  const { insights } = useUserServices();
  const today = useToday();
  return useQuery({
    queryKey: ['insights', today],
    queryFn: () => insights.getInsights(getHistoryRange(today)),
    enabled: useIsFocused(),
    meta: { tables: ['severityEntries', 'therapySessions', 'weatherSnapshots'] },
  });
}
