import { sum } from 'd3-array';

import type { LocalDate } from '../schemas/primitives';
import type { TherapySession } from '../schemas/therapySession';

import { addDays } from './localDate';
import type { NightWindow } from './nightWindow';
import { getSessionSpanOnDate } from './therapyMinutes';
import { type MinuteSpan, parseTimeHHmm } from './timeOfDay';
import { MINUTES_PER_DAY, NOON_MINUTE } from './timeUnits';

export interface NightTherapy {
  sessionCount: number;
  minuteCount: number;
  /** The first date on which therapy falls inside the window; `nightOf` if there is none. */
  firstDate: LocalDate;
}

interface DatedSpan extends MinuteSpan {
  date: LocalDate;
}

/** The therapy inside `nightWindow` on the night of `nightOf`, by each session's own local time. */
export function summarizeNightTherapy(
  sessions: readonly TherapySession[],
  nightOf: LocalDate,
  nightWindow: NightWindow,
): NightTherapy {
  const overlaps = listNightSpans(nightOf, nightWindow)
    .flatMap((span) =>
      sessions.map((session) => ({
        date: span.date,
        sessionId: session.id,
        minuteCount: countOverlapMinutes(getSessionSpanOnDate(session, span.date), span),
      })),
    )
    .filter(({ minuteCount }) => minuteCount > 0);
  return {
    sessionCount: new Set(overlaps.map(({ sessionId }) => sessionId)).size,
    minuteCount: sum(overlaps, ({ minuteCount }) => minuteCount),
    firstDate: overlaps[0]?.date ?? nightOf,
  };
}

/** A window that starts before noon and does not cross midnight lies on the following date. */
function listNightSpans(nightOf: LocalDate, { nightStart, nightEnd }: NightWindow): DatedSpan[] {
  const nextDate = addDays(nightOf, 1);
  const startMinute = parseTimeHHmm(nightStart);
  const endMinute = parseTimeHHmm(nightEnd);
  if (startMinute < endMinute) {
    return [{ date: startMinute < NOON_MINUTE ? nextDate : nightOf, startMinute, endMinute }];
  }
  return [
    { date: nightOf, startMinute, endMinute: MINUTES_PER_DAY },
    { date: nextDate, startMinute: 0, endMinute },
  ];
}

function countOverlapMinutes(first: MinuteSpan, second: MinuteSpan): number {
  const startMinute = Math.max(first.startMinute, second.startMinute);
  return Math.max(0, Math.min(first.endMinute, second.endMinute) - startMinute);
}
