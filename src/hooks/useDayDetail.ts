import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import type { LocalDate } from '../schemas/primitives';
import type { SeverityEntry } from '../schemas/severityEntry';
import type { SleepNight } from '../schemas/sleepNight';
import type { TherapySession } from '../schemas/therapySession';
import type { WeatherSnapshot } from '../schemas/weatherSnapshot';

interface DayDetail {
  date: LocalDate;
  sessions: TherapySession[];
  entry: SeverityEntry | null;
  night: SleepNight | null;
  snapshots: WeatherSnapshot[];
}

/** Keeps the previous day while the next is read, so that stepping holds the scroll position. */
export function useDayDetail(date: LocalDate): UseQueryResult<DayDetail> {
  const { history } = useUserServices();
  return useQuery({
    queryKey: ['dayDetail', date],
    queryFn: async () => {
      const range = { startDate: date, endDate: date };
      const [sessions, entries, nights, snapshots] = await Promise.all([
        history.listSessions(range),
        history.listSeverityEntries(range),
        history.listSleepNights(range),
        history.listWeatherSnapshots(range),
      ]);
      return { date, sessions, entry: entries[0] ?? null, night: nights[0] ?? null, snapshots };
    },
    placeholderData: keepPreviousData,
    meta: { tables: ['therapySessions', 'severityEntries', 'sleepNights', 'weatherSnapshots'] },
  });
}
