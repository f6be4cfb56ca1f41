import { sum } from 'd3-array';

import type { DateRange } from '../schemas/primitives';
import type { TherapySession } from '../schemas/therapySession';

import { getLocalDayNumber, isInDateRange, toDayNumber } from './localDate';
import { sumTherapyMinutesByDate } from './therapyMinutes';

export interface TherapyUse {
  treatedDayCount: number;
  sessionCount: number;
  /** Weighted by minutes. Null without any therapy. */
  meanLevel: number | null;
}

/** `sessions` are those that touch `range`. Each is counted in the range in which it started. */
export function summarizeTherapyUse(
  sessions: readonly TherapySession[],
  range: DateRange,
): TherapyUse {
  const startDayNumber = toDayNumber(range.startDate);
  const startedSessions = sessions.filter(
    ({ startedAt, utcOffsetMinutes }) =>
      getLocalDayNumber(startedAt, utcOffsetMinutes) >= startDayNumber,
  );
  const totalMinutes = sum(startedSessions, ({ actualMinutes }) => actualMinutes);
  const weightedLevelSum = sum(
    startedSessions,
    (session) => session.meanLevel * session.actualMinutes,
  );
  const treatedDays = [...sumTherapyMinutesByDate(sessions)].filter(
    ([date, minuteCount]) => minuteCount > 0 && isInDateRange(date, range),
  );
  return {
    treatedDayCount: treatedDays.length,
    sessionCount: startedSessions.length,
    meanLevel: totalMinutes === 0 ? null : weightedLevelSum / totalMinutes,
  };
}
