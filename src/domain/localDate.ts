import type { DateRange, LocalDate } from '../schemas/primitives';

import { MS_PER_DAY, MS_PER_MINUTE } from './timeUnits';

// A day number counts days from 1970-01-01. Only UTC methods of Date are used here, because
// Hermes keeps the previous time zone in the local ones after the phone changes zone.

export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getLocalDayNumber(instantMs: number, utcOffsetMinutes: number): number {
  return Math.floor((instantMs + utcOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY);
}

export function getLocalDate(instantMs: number, utcOffsetMinutes: number): LocalDate {
  return fromDayNumber(getLocalDayNumber(instantMs, utcOffsetMinutes));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** The first day of the month that lies `monthOffset` months from the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const utcDate = new Date(date);
  const startMs = Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset, 1);
  return fromDayNumber(startMs / MS_PER_DAY);
}

export function isInDateRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
