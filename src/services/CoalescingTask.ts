import { Mutex } from 'async-mutex';

/** Runs a task one at a time. All requests made during a run share one following run. */
export class CoalescingTask {
  private readonly mutex = new Mutex();
  private nextRun: Promise<void> | null = null;

  constructor(private readonly task: () => Promise<void>) {}

  /** Settles with a run that starts after this call. */
  requestRun(): Promise<void> {
    this.nextRun ??= this.mutex.runExclusive(() => {
      this.nextRun = null;
      return this.task();
    });
    return this.nextRun;
  }
}
