import type { DateRange, LocalDate } from '../schemas/primitives';

import { addDays } from './localDate';

export const HISTORY_DAY_COUNT = 730;

/** `today` and the 729 days before it. */
export function getHistoryRange(today: LocalDate): DateRange {
  return { startDate: addDays(today, 1 - HISTORY_DAY_COUNT), endDate: today };
}
