import { fromDayNumber, toDayNumber } from './localDate';
import { clampNumber } from './numbers';
import type { MinuteSpan } from './timeOfDay';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from './timeUnits';
import type { LocalDate } from '../schemas/primitives';
import type { TherapySession } from '../schemas/therapySession';

/** Splits each session at its own local midnight. A date without a session has no key. */
export function sumTherapyMinutesByDate(
  sessions: readonly TherapySession[],
): Map<LocalDate, number> {
  const minutesByDayNumber = new Map<number, number>();
  function addMinutes(dayNumber: number, minuteCount: number): void {
    minutesByDayNumber.set(dayNumber, (minutesByDayNumber.get(dayNumber) ?? 0) + minuteCount);
  }

  for (const session of sessions) {
    const startMinute = getLocalEpochMinute(session);
    const dayNumber = Math.floor(startMinute / MINUTES_PER_DAY);
    const minutesToMidnight = (dayNumber + 1) * MINUTES_PER_DAY - startMinute;
    addMinutes(dayNumber, Math.min(session.actualMinutes, minutesToMidnight));
    if (session.actualMinutes > minutesToMidnight) {
      addMinutes(dayNumber + 1, session.actualMinutes - minutesToMidnight);
    }
  }
  return new Map(
    [...minutesByDayNumber].map(([dayNumber, minuteCount]) => [
      fromDayNumber(dayNumber),
      minuteCount,
    ]),
  );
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
