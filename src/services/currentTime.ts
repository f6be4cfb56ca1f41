import { getLocalDate } from '../domain/localDate';
import { getMinuteOfDay, toTimeHHmm } from '../domain/timeOfDay';
import type { Clock } from '../ports/Clock';
import type { LocalDate } from '../schemas/primitives';

/** The date of `instantMs` in the phone's current time zone. */
export function getDateAt(clock: Clock, instantMs: number): LocalDate {
  return getLocalDate(instantMs, clock.getUtcOffsetMinutes(instantMs));
}

export function getToday(clock: Clock): LocalDate {
  return getDateAt(clock, clock.getNowMs());
}

export function getCurrentMinuteOfDay(clock: Clock): number {
  const nowMs = clock.getNowMs();
  return getMinuteOfDay(nowMs, clock.getUtcOffsetMinutes(nowMs));
}

export function getCurrentTimeHHmm(clock: Clock): string {
  return toTimeHHmm(getCurrentMinuteOfDay(clock));
}
