import { max, min } from 'd3-array';

import type { DateRange, LocalDate } from '../schemas/primitives';
import type { TherapySession } from '../schemas/therapySession';

import { DailyTotals } from './DailyTotals';
import { fromDayNumber, isInDateRange, toDayNumber } from './localDate';
import { clampNumber } from './numbers';
import type { MinuteSpan } from './timeOfDay';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from './timeUnits';
import { listDatesInRange, type ValuesByDate } from './trendSeries';

/** Splits each session at its own local midnight. A date without a session has no key. */
export function sumTherapyMinutesByDate(
  sessions: readonly TherapySession[],
): Map<LocalDate, number> {
  const totals = new DailyTotals();
  for (const session of sessions) {
    const startMinute = getLocalEpochMinute(session);
    const dayNumber = Math.floor(startMinute / MINUTES_PER_DAY);
    const minutesToMidnight = (dayNumber + 1) * MINUTES_PER_DAY - startMinute;
    if (session.actualMinutes <= minutesToMidnight) {
      totals.addValue(dayNumber, session.actualMinutes);
    } else {
      totals.addValue(dayNumber, minutesToMidnight);
      totals.addValue(dayNumber + 1, session.actualMinutes - minutesToMidnight);
    }
  }
  return totals.mapByDate(({ sum }) => sum);
}

/**
 * The dates on which no session means no therapy: from the first session to the last download.
 * A later logged session extends it, because another phone downloaded the log up to that one.
 * If `lastDownloadDate` is null, it ends at the last session.
 */
export function getRecordedRange(
  sessions: readonly TherapySession[],
  lastDownloadDate: LocalDate | null,
): DateRange | null {
  const firstMinute = min(sessions, getLocalEpochMinute);
  if (firstMinute === undefined) return null;
  const lastMinute = max(
    sessions.filter((session) => lastDownloadDate === null || session.source === 'device'),
    getLocalEpochMinute,
  );
  const lastSessionDate = toLocalDate(lastMinute ?? firstMinute);
  return {
    startDate: toLocalDate(firstMinute),
    endDate:
      lastDownloadDate !== null && lastDownloadDate > lastSessionDate
        ? lastDownloadDate
        : lastSessionDate,
  };
}

/** Adds 0 for each date of `recordedRange` that `minutesByDate` lacks, and keeps only `range`. */
export function fillUntreatedDates(
  minutesByDate: ValuesByDate,
  recordedRange: DateRange | null,
  range?: DateRange,
): ValuesByDate {
  const filled = new Map<LocalDate, number>();
  if (recordedRange) {
    for (const date of listDatesInRange(range ?? recordedRange)) {
      if (isInDateRange(date, recordedRange)) filled.set(date, 0);
    }
  }
  minutesByDate.forEach((minuteCount, date) => {
    if (!range || isInDateRange(date, range)) filled.set(date, minuteCount);
  });
  return filled;
}

/** The part of `session` that falls on `date`; an empty span if there is none. */
export function getSessionSpanOnDate(session: TherapySession, date: LocalDate): MinuteSpan {
  const startMinute = getLocalEpochMinute(session) - toDayNumber(date) * MINUTES_PER_DAY;
  return {
    startMinute: clampNumber(startMinute, 0, MINUTES_PER_DAY),
    endMinute: clampNumber(startMinute + session.actualMinutes, 0, MINUTES_PER_DAY),
  };
}

function getLocalEpochMinute(session: TherapySession): number {
  return Math.floor(session.startedAt / MS_PER_MINUTE) + session.utcOffsetMinutes;
}

function toLocalDate(localEpochMinute: number): LocalDate {
  return fromDayNumber(Math.floor(localEpochMinute / MINUTES_PER_DAY));
}
