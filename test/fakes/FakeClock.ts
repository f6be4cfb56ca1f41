import { computeUtcOffsetMinutes } from '../../src/adapters/timeZoneOffset';
import type { Clock } from '../../src/ports/Clock';

/** Follows `Date.now()`, which Jest's fake timers control. */
export class FakeClock implements Clock {
  timeZone = 'America/New_York';
  /** How far this clock is ahead of the true time. */
  skewMs = 0;
  is24HourClock = false;

  getNowMs(): number {
    return Date.now() + this.skewMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  getUtcOffsetMinutes(instantMs: number): number {
    return computeUtcOffsetMinutes(this.timeZone, instantMs);
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }
}
