import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import type { LocalDate } from '../schemas/primitives';
import type { TherapySession } from '../schemas/therapySession';

/** Oldest first. */
export function useSessionsOnDate(date: LocalDate): UseQueryResult<TherapySession[]> {
  const { history } = useUserServices();
  return useQuery({
    queryKey: ['sessionsOnDate', date],
    queryFn: () => history.listSessions({ startDate: date, endDate: date }),
    meta: { tables: ['therapySessions'] },
  });
}
