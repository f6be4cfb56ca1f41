export interface Clock {
  getNowMs(): number;
  /** The phone's current IANA time zone. */
  getTimeZone(): string;
  /** Minutes east of UTC at `instantMs`, in the phone's current time zone. */
  getUtcOffsetMinutes(instantMs: number): number;
  uses24HourClock(): boolean;
}
