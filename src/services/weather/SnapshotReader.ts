import { sort } from 'd3-array';

import { addDays } from '../../domain/localDate';
import { MIN_FETCH_INTERVAL_MS } from '../../domain/weatherFetchLimit';
import type { WeatherSnapshot } from '../../schemas/weatherSnapshot';
import { getToday } from '../currentTime';
import type { UserContext } from '../userContext';

/** Includes today. */
export const RECENT_DAY_COUNT = 7;

export class SnapshotReader {
  constructor(private readonly context: UserContext) {}

  /** Oldest first. Reads at most two storage keys. */
  async listRecentSnapshots(): Promise<WeatherSnapshot[]> {
    const today = getToday(this.context.clock);
    // After westward travel, the latest snapshot can carry tomorrow's date.
    const range = { startDate: addDays(today, 1 - RECENT_DAY_COUNT), endDate: addDays(today, 1) };
    return this.sortValidSnapshots(
      await this.context.records.listInRange('weatherSnapshots', range),
    );
  }

  /** Reads the whole table if there is no recent snapshot. */
  async findLatestSnapshot(): Promise<WeatherSnapshot | null> {
    return (
      (await this.listRecentSnapshots()).at(-1) ??
      this.sortValidSnapshots(await this.context.records.listAll('weatherSnapshots')).at(-1) ??
      null
    );
  }

  /**
   * A snapshot saved while a clock was ahead would hide every newer one. It is kept only within
   * the fetch interval, during which no request would replace it.
   */
  private sortValidSnapshots(snapshots: readonly WeatherSnapshot[]): WeatherSnapshot[] {
    const nowMs = this.context.clock.getNowMs();
    return sort(
      snapshots.filter(({ observedAt }) => observedAt - nowMs < MIN_FETCH_INTERVAL_MS),
      ({ observedAt }) => observedAt,
    );
  }
}
