import { addDays, getLocalDate, toDayNumber } from './localDate';
import { parseTimeHHmm } from './timeOfDay';
import { MS_PER_DAY, MS_PER_MINUTE } from './timeUnits';
import type { LocalDate } from '../schemas/primitives';

export const DEFAULT_REMINDER_TIME = '20:00';

/** Below the limits on pending triggers: 50 on Android and 64 on iOS. */
const SCHEDULED_DAY_COUNT = 30;

export interface ReminderOccurrence {
  dueDate: LocalDate;
  fireAtMs: number;
}

interface TimeZoneRules {
  getUtcOffsetMinutes(instantMs: number): number;
}

interface ReminderQuery {
  timeHHmm: string;
  /** The earliest day that gets a reminder. The default is today. */
  firstDate?: LocalDate;
  nowMs: number;
  timeZone: TimeZoneRules;
}

/** A time that daylight saving repeats resolves to its first instant; a skipped one moves forward. */
function getInstantOfLocalTime(date: LocalDate, timeHHmm: string, timeZone: TimeZoneRules): number {
  const localMs = toDayNumber(date) * MS_PER_DAY + parseTimeHHmm(timeHHmm) * MS_PER_MINUTE;
  const applyOffsetAt = (instantMs: number): number =>
    localMs - timeZone.getUtcOffsetMinutes(instantMs) * MS_PER_MINUTE;
  const withEarlierOffsetMs = applyOffsetAt(localMs - MS_PER_DAY);
  const candidates = [withEarlierOffsetMs, applyOffsetAt(localMs + MS_PER_DAY)];
  return (
    candidates.find((instantMs) => applyOffsetAt(instantMs) === instantMs) ?? withEarlierOffsetMs
  );
}

/** The next 30 daily reminders, each at the local `timeHHmm` of its own day and after `nowMs`. */
export function listReminderOccurrences(query: ReminderQuery): ReminderOccurrence[] {
  const { timeHHmm, firstDate, nowMs, timeZone } = query;
  const today = getLocalDate(nowMs, timeZone.getUtcOffsetMinutes(nowMs));
  const startDate = firstDate !== undefined && firstDate > today ? firstDate : today;
  return Array.from({ length: SCHEDULED_DAY_COUNT + 1 }, (_, index) => addDays(startDate, index))
    .map((dueDate) => ({ dueDate, fireAtMs: getInstantOfLocalTime(dueDate, timeHHmm, timeZone) }))
    .filter(({ fireAtMs }) => fireAtMs > nowMs)
    .slice(0, SCHEDULED_DAY_COUNT);
}
