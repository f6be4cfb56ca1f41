import { MS_PER_MINUTE } from '../../domain/timeUnits';

const MAX_DELAY_MINUTES = 60;

/** Exponential backoff: consecutive retries wait 1, 2, 4 … 60 minutes. */
export class RetryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private delayMinutes = 1;

  constructor(private readonly runRetry: () => void) {}

  scheduleRetry(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(this.runRetry, this.delayMinutes * MS_PER_MINUTE);
    this.delayMinutes = Math.min(this.delayMinutes * 2, MAX_DELAY_MINUTES);
  }

  /** Also cancels the scheduled retry. */
  resetBackoff(): void {
    clearTimeout(this.timer);
    this.delayMinutes = 1;
  }
}
