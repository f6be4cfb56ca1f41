import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import { addDays } from '../domain/localDate';
import { computeUsualSleep, getUsualSleepRange, type UsualSleep } from '../domain/usualSleep';
import type { LocalDate } from '../schemas/primitives';
import type { SleepNight } from '../schemas/sleepNight';
import type { TherapySession } from '../schemas/therapySession';

interface SleepNightDetail {
  nightOf: LocalDate;
  night: SleepNight | null;
  usualSleep: UsualSleep | null;
  /** The sessions of `nightOf` and of the following date. */
  sessions: TherapySession[];
}

/** Keeps the previous night while the next is read, so that stepping holds the scroll position. */
export function useSleepNight(nightOf: LocalDate): UseQueryResult<SleepNightDetail> {
  const { history } = useUserServices();
  return useQuery({
    queryKey: ['sleepNight', nightOf],
    queryFn: async () => {
      const [nights, sessions] = await Promise.all([
        history.listSleepNights({ ...getUsualSleepRange(nightOf), endDate: nightOf }),
        history.listSessions({ startDate: nightOf, endDate: addDays(nightOf, 1) }),
      ]);
      return {
        nightOf,
        night: nights.find((night) => night.nightOf === nightOf) ?? null,
        usualSleep: computeUsualSleep(nights, nightOf),
        sessions,
      };
    },
    placeholderData: keepPreviousData,
    meta: { tables: ['sleepNights', 'therapySessions'] },
  });
}
