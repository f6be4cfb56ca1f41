import type { LocalDate } from '../schemas/primitives';

import { addDays, getLocalDate, toDayNumber } from './localDate';
import { parseTimeHHmm } from './timeOfDay';
import { MS_PER_DAY, MS_PER_MINUTE } from './timeUnits';

export const DEFAULT_REMINDER_TIME = '20:00';

/** Below the limits on pending triggers: 50 on Android and 64 on iOS. */
const SCHEDULED_DAY_COUNT = 30;

export interface ReminderOccurrence {
  dueDate: LocalDate;
  fireAtMs: number;
}

interface TimeSource {
  getNowMs(): number;
  getUtcOffsetMinutes(instantMs: number): number;
}

/** A time that daylight saving repeats resolves to its first instant; a skipped one moves forward. */
function getInstantOfLocalTime(date: LocalDate, timeHHmm: string, timeSource: TimeSource): number {
  const localMs = toDayNumber(date) * MS_PER_DAY + parseTimeHHmm(timeHHmm) * MS_PER_MINUTE;
  const applyOffsetAt = (instantMs: number): number =>
    localMs - timeSource.getUtcOffsetMinutes(instantMs) * MS_PER_MINUTE;
  const withEarlierOffsetMs = applyOffsetAt(localMs - MS_PER_DAY);
  const candidates = [withEarlierOffsetMs, applyOffsetAt(localMs + MS_PER_DAY)];
  return (
    candidates.find((instantMs) => applyOffsetAt(instantMs) === instantMs) ?? withEarlierOffsetMs
  );
}

/** The next 30 daily reminders, each at the local `timeHHmm` of its day and none before `firstDate`. */
export function listReminderOccurrences(
  timeSource: TimeSource,
  timeHHmm: string,
  firstDate?: LocalDate,
): ReminderOccurrence[] {
  const nowMs = timeSource.getNowMs();
  const today = getLocalDate(nowMs, timeSource.getUtcOffsetMinutes(nowMs));
  const startDate = firstDate !== undefined && firstDate > today ? firstDate : today;
  return Array.from({ length: SCHEDULED_DAY_COUNT + 1 }, (_, index) => addDays(startDate, index))
    .map((dueDate) => ({ dueDate, fireAtMs: getInstantOfLocalTime(dueDate, timeHHmm, timeSource) }))
    .filter(({ fireAtMs }) => fireAtMs > nowMs)
    .slice(0, SCHEDULED_DAY_COUNT);
}
