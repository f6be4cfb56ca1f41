import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from './timeUnits';

/** A part of one day, in minutes after midnight. `endMinute` is exclusive and at most 1440. */
export interface MinuteSpan {
  startMinute: number;
  endMinute: number;
}

/** Maps any minute count, negative ones included, to 0..1439. */
export function wrapMinuteOfDay(minuteCount: number): number {
  return ((minuteCount % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function getMinuteOfDay(instantMs: number, utcOffsetMinutes: number): number {
  return wrapMinuteOfDay(Math.floor(instantMs / MS_PER_MINUTE) + utcOffsetMinutes);
}

/** Returns the minute of the day. */
export function parseTimeHHmm(timeHHmm: string): number {
  return Number(timeHHmm.slice(0, 2)) * MINUTES_PER_HOUR + Number(timeHHmm.slice(3));
}

export function toTimeHHmm(minuteOfDay: number): string {
  return new Date(wrapMinuteOfDay(minuteOfDay) * MS_PER_MINUTE).toISOString().slice(11, 16);
}

/** The first instant after `instantMs` at which a clock with this offset shows `timeHHmm`. */
export function getNextOccurrence(
  timeHHmm: string,
  instantMs: number,
  utcOffsetMinutes: number,
): number {
  const minuteOfDay = getMinuteOfDay(instantMs, utcOffsetMinutes);
  const waitMinutes = wrapMinuteOfDay(parseTimeHHmm(timeHHmm) - minuteOfDay) || MINUTES_PER_DAY;
  return (Math.floor(instantMs / MS_PER_MINUTE) + waitMinutes) * MS_PER_MINUTE;
}
