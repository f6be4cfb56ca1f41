import { sort } from 'd3-array';

import { averageWeatherByDate, selectLongestNights } from '../../domain/dailyValues';
import { addDays, getMonthStart } from '../../domain/localDate';
import { isMetricOfTable, type MetricId } from '../../domain/metrics';
import {
  fillUntreatedDates,
  getRecordedRange,
  sumTherapyMinutesByDate,
} from '../../domain/therapyMinutes';
import type { ValuesByDate } from '../../domain/trendSeries';
import { listStoredMonths } from '../../repositories/storedMonths';
import type { DateRange, LocalDate } from '../../schemas/primitives';
import type { SeverityEntry } from '../../schemas/severityEntry';
import type { SleepNight } from '../../schemas/sleepNight';
import type { HistoryTableName, RecordByTable } from '../../schemas/tables';
import type { TherapySession } from '../../schemas/therapySession';
import type { WeatherSnapshot } from '../../schemas/weatherSnapshot';
import type { DeviceState } from '../../stores/deviceStore';
import type { SyncStore } from '../../stores/syncStore';
import { getDateAt } from '../currentTime';
import type { DeviceServices } from '../device/DeviceServices';
import type { UserContext } from '../userContext';

/** Reads the history tables. Lists are oldest first. Without a `range`, everything is read. */
export class HistoryService {
  constructor(
    private readonly context: UserContext,
    private readonly device: DeviceServices,
    private readonly syncStore: SyncStore,
  ) {
    // These events turn gaps into days of 0 minutes without writing a record. The stores have
    // the lifetime of this service, so the subscriptions need no disposal.
    const reportChange = (): void => context.database.changeListeners.emit('therapySessions');
    device.store.subscribe((state, previousState) => {
      if (state.lastDownloadAt === previousState.lastDownloadAt) return;
      if (this.getLastDownloadDate(state) !== this.getLastDownloadDate(previousState))
        reportChange();
    });
    syncStore.subscribe((state, previousState) => {
      if (state.isHistoryPending !== previousState.isHistoryPending) reportChange();
    });
  }

  /** True while this phone holds only part of the backed-up history. */
  isRestorePending(): boolean {
    return this.syncStore.getState().isHistoryPending;
  }

  /** Unordered. A date without data has no key, but an untreated day has 0 therapy minutes. */
  async getDailyValues(metricId: MetricId, range?: DateRange): Promise<ValuesByDate> {
    if (isMetricOfTable(metricId, 'severityEntries')) {
      const entries = await this.listRecords('severityEntries', range);
      return new Map(entries.map((entry) => [entry.date, entry[metricId]]));
    }
    if (isMetricOfTable(metricId, 'sleepNights')) {
      const nights = selectLongestNights(await this.listRecords('sleepNights', range));
      return new Map(nights.map((night) => [night.nightOf, night[metricId]]));
    }
    if (isMetricOfTable(metricId, 'weatherSnapshots')) {
      return averageWeatherByDate(await this.listRecords('weatherSnapshots', range), metricId);
    }
    return this.getDailyTherapyMinutes(range);
  }

  async listSeverityEntries(range?: DateRange): Promise<SeverityEntry[]> {
    return sort(await this.listRecords('severityEntries', range), (entry) => entry.date);
  }

  /** One record per night: the longer, if two devices recorded it. */
  async listSleepNights(range?: DateRange): Promise<SleepNight[]> {
    const nights = await this.listRecords('sleepNights', range);
    return sort(selectLongestNights(nights), (night) => night.nightOf);
  }

  async listWeatherSnapshots(range?: DateRange): Promise<WeatherSnapshot[]> {
    return sort(await this.listRecords('weatherSnapshots', range), ({ observedAt }) => observedAt);
  }

  /** Includes a session that began before `range` and ended inside it. */
  async listSessions(range?: DateRange): Promise<TherapySession[]> {
    return sort(await this.device.sessions.listSessions(range), ({ startedAt }) => startedAt);
  }

  private async getDailyTherapyMinutes(range?: DateRange): Promise<ValuesByDate> {
    const minutesByDate = sumTherapyMinutesByDate(await this.device.sessions.listSessions(range));
    return fillUntreatedDates(minutesByDate, await this.readRecordedRange(), range);
  }

  /** Null during a restore, because a day's sessions may not have arrived yet. */
  private async readRecordedRange(): Promise<DateRange | null> {
    if (this.isRestorePending()) return null;
    return getRecordedRange(
      await this.listBoundarySessions(),
      this.getLastDownloadDate(this.device.store.getState()),
    );
  }

  /** The sessions of the oldest and newest stored month, which include the first and the last. */
  private async listBoundarySessions(): Promise<TherapySession[]> {
    const months = await listStoredMonths(this.context.database, 'therapySessions');
    const boundaryMonths = months.filter((_, index) => index === 0 || index === months.length - 1);
    const sessionLists = await Promise.all(
      // Sessions are stored by UTC month, so a local date can lie one day outside it.
      boundaryMonths.map((monthStart) =>
        this.device.sessions.listSessions({
          startDate: addDays(monthStart, -1),
          endDate: getMonthStart(monthStart, 1),
        }),
      ),
    );
    return sessionLists.flat();
  }

  private getLastDownloadDate({ lastDownloadAt }: DeviceState): LocalDate | null {
    if (lastDownloadAt === null) return null;
    return getDateAt(this.context.clock, lastDownloadAt);
  }

  private listRecords<T extends Exclude<HistoryTableName, 'therapySessions'>>(
    table: T,
    range?: DateRange,
  ): Promise<RecordByTable[T][]> {
    const { records } = this.context;
    return range ? records.listInRange(table, range) : records.listAll(table);
  }
}
