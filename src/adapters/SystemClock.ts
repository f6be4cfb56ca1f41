import { getCalendars } from 'expo-localization';

import { computeUtcOffsetMinutes } from './timeZoneOffset';
import type { Clock } from '../ports/Clock';

export class SystemClock implements Clock {
  getNowMs(): number {
    return Date.now();
  }

  getTimeZone(): string {
    return getCalendars()[0].timeZone ?? 'UTC';
  }

  getUtcOffsetMinutes(instantMs: number): number {
    return computeUtcOffsetMinutes(this.getTimeZone(), instantMs);
  }

  uses24HourClock(): boolean {
    return getCalendars()[0].uses24hourClock ?? false;
  }
}
