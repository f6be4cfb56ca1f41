import { type Calendar, getCalendars } from 'expo-localization';

import type { Clock } from '../ports/Clock';

import { computeUtcOffsetMinutes } from './timeZoneOffset';

/** Reading the calendar is a native call, and one render asks for it many times. */
const CALENDAR_MAX_AGE_MS = 500;

export class SystemClock implements Clock {
  private cached: { calendar: Calendar; readAt: number } | null = null;

  getNowMs(): number {
    return Date.now();
  }

  getTimeZone(): string {
    return this.getCalendar().timeZone ?? 'UTC';
  }

  getUtcOffsetMinutes(instantMs: number): number {
    return computeUtcOffsetMinutes(this.getTimeZone(), instantMs);
  }

  uses24HourClock(): boolean {
    return this.getCalendar().uses24hourClock ?? false;
  }

  private getCalendar(): Calendar {
    const nowMs = Date.now();
    if (!this.cached || Math.abs(nowMs - this.cached.readAt) > CALENDAR_MAX_AGE_MS) {
      this.cached = { calendar: getCalendars()[0], readAt: nowMs };
    }
    return this.cached.calendar;
  }
}
