import { useAppServices } from '../contexts/ServicesContext';
import { getMinuteOfDay, parseTimeHHmm } from '../domain/timeOfDay';
import { getText } from '../locales';
import { formatDate, formatTimeOfDay } from '../locales/format';
import { getDateAt } from '../services/currentTime';

import { useToday } from './useClockValue';

export interface TimeFormat {
  /** `utcOffsetMinutes` defaults to the phone's offset at that instant. */
  formatTime: (instantMs: number, utcOffsetMinutes?: number) => string;
  formatTimeHHmm: (timeHHmm: string) => string;
  /** `9:05 AM` today, and `Jan 5 at 9:05 AM` on any other day. */
  formatRecentTime: (instantMs: number) => string;
}

/** Formats times by the phone's 12- or 24-hour setting. */
export function useTimeFormat(): TimeFormat {
  const { clock } = useAppServices();
  const today = useToday();

  function formatTime(
    instantMs: number,
    utcOffsetMinutes = clock.getUtcOffsetMinutes(instantMs),
  ): string {
    return formatTimeOfDay(getMinuteOfDay(instantMs, utcOffsetMinutes), clock.uses24HourClock());
  }

  function formatTimeHHmm(timeHHmm: string): string {
    return formatTimeOfDay(parseTimeHHmm(timeHHmm), clock.uses24HourClock());
  }

  function formatRecentTime(instantMs: number): string {
    const date = getDateAt(clock, instantMs);
    const time = formatTime(instantMs);
    return date === today
      ? time
      : getText('common.dateAtTime', { date: formatDate(date, 'monthDay'), time });
  }

  return { formatTime, formatTimeHHmm, formatRecentTime };
}
