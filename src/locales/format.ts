import { UTCDateMini } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { roundToDecimals } from '../domain/numbers';
import { MINUTES_PER_HOUR, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../domain/timeUnits';
import type { LocalDate } from '../schemas/primitives';

import { getText } from '.';

const MINUS_SIGN = '−';

const DATE_PATTERNS = {
  day: 'd',
  weekday: 'EEE',
  month: 'MMM',
  year: 'yyyy',
  monthDay: 'MMM d',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  monthDayYear: 'MMM d, yyyy',
  weekdayMonthDay: 'EEE, MMM d',
  weekdayMonthDayYear: 'EEE, MMM d, yyyy',
  long: 'EEEE, MMMM d',
  longWithYear: 'EEEE, MMMM d, yyyy',
};

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(new UTCDateMini(date), DATE_PATTERNS[style]);
}

/** `10:23 PM` or `22:23`. */
export function formatTimeOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  return format(new UTCDateMini(minuteOfDay * MS_PER_MINUTE), uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** `6 PM` or `18:00`. */
export function formatHourOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  return format(new UTCDateMini(minuteOfDay * MS_PER_MINUTE), uses24HourClock ? 'HH:mm' : 'h a');
}

/** `45 min`, `2 h` or `6 h 48 min`, rounded to a whole minute. */
export function formatDuration(minuteCount: number): string {
  const totalMinutes = Math.round(minuteCount);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return getText('common.duration.minutes', { minutes });
  if (minutes === 0) return getText('common.duration.hours', { hours });
  return getText('common.duration.hoursAndMinutes', { hours, minutes });
}

/** Exactly `decimalCount` decimals, with a typographic minus sign. */
export function formatNumber(value: number, decimalCount = 0): string {
  return roundToDecimals(value, decimalCount).toFixed(decimalCount).replace('-', MINUS_SIGN);
}

/** `+2`, `0` or `−6.1`, with at most `maxDecimalCount` decimals. */
export function formatSignedNumber(value: number, maxDecimalCount = 0): string {
  const rounded = roundToDecimals(value, maxDecimalCount);
  return rounded > 0 ? `+${rounded}` : String(rounded).replace('-', MINUS_SIGN);
}

/** `60:00` up to an hour and `7 h 12 min` beyond it, both rounded up. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(Math.max(0, remainingMs) / MS_PER_SECOND);
  if (remainingMs > MS_PER_HOUR) return formatDuration(Math.ceil(remainingMs / MS_PER_MINUTE));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}%`;
}
