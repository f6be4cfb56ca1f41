import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sort } from 'd3-array';

import { useUserServices } from '../contexts/ServicesContext';
import type { LocalDate } from '../schemas/primitives';
import type { TherapySession } from '../schemas/therapySession';

/** Oldest first. */
export function useSessionsOnDate(date: LocalDate): UseQueryResult<TherapySession[]> {
  const { sessions } = useUserServices().device;
  return useQuery({
    queryKey: ['sessionsOnDate', date],
    queryFn: async () =>
      sort(
        await sessions.listSessions({ startDate: date, endDate: date }),
        ({ startedAt }) => startedAt,
      ),
    meta: { tables: ['therapySessions'] },
  });
}
