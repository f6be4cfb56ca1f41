import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useUserServices } from '../contexts/ServicesContext';
import { isYesterdayOffered } from '../domain/checkIn';
import { addDays } from '../domain/localDate';
import type { LocalDate } from '../schemas/primitives';
import type { SeverityEntry } from '../schemas/severityEntry';
import { getCurrentMinuteOfDay, getToday } from '../services/currentTime';

import { useClockValue } from './useClockValue';

/** Once this has data, the stored drafts have been restored too. */
export function useCheckInEntry(date: LocalDate): UseQueryResult<SeverityEntry | null> {
  const { checkIn } = useUserServices();
  return useQuery({
    queryKey: ['checkInEntry', date],
    queryFn: async () => {
      await checkIn.drafts.restoreDrafts();
      return checkIn.getEntry(date);
    },
    meta: { tables: ['severityEntries'] },
  });
}

export function useTagLabels(): UseQueryResult<string[]> {
  const { checkIn } = useUserServices();
  return useQuery({
    queryKey: ['tagLabels'],
    queryFn: () => checkIn.listTagLabels(),
    meta: { tables: ['triggerTags', 'deletions'] },
  });
}

export function useHasDraft(date: LocalDate): boolean {
  const { store } = useUserServices().checkIn.drafts;
  return useStore(store, ({ draftsByDate }) => date in draftsByDate);
}

/** Yesterday before 04:00, otherwise today. */
export function useFirstOfferedDate(): LocalDate {
  return useClockValue((clock) =>
    addDays(getToday(clock), isYesterdayOffered(getCurrentMinuteOfDay(clock)) ? -1 : 0),
  );
}
