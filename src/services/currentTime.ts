import { getLocalDate } from '../domain/localDate';
import { getMinuteOfDay } from '../domain/timeOfDay';
import type { Clock } from '../ports/Clock';
import type { LocalDate } from '../schemas/primitives';

export function getToday(clock: Clock): LocalDate {
  const nowMs = clock.getNowMs();
  return getLocalDate(nowMs, clock.getUtcOffsetMinutes(nowMs));
}

export function getCurrentMinuteOfDay(clock: Clock): number {
  const nowMs = clock.getNowMs();
  return getMinuteOfDay(nowMs, clock.getUtcOffsetMinutes(nowMs));
}
