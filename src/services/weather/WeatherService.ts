import { isWeatherFetchDue } from '../../domain/weatherFetchLimit';
import { parseZipCode } from '../../domain/zipCode';
import type { Unsubscribe } from '../../ports/subscription';
import type { WeatherFailure, WeatherLocation } from '../../schemas/weatherFetch';
import type { WeatherReading } from '../../schemas/weatherSnapshot';
import { createWeatherStore } from '../../stores/weatherStore';
import { runInBackground } from '../backgroundTask';
import { CoalescingTask } from '../CoalescingTask';
import type { ProfileService } from '../ProfileService';
import type { UserContext } from '../userContext';

import { fetchReading, type ReadingResult } from './fetchReading';
import { SnapshotReader } from './SnapshotReader';
import {
  BANNER_DISMISSED_AT_VALUE,
  LAST_FETCH_VALUE,
  USES_PHONE_LOCATION_VALUE,
} from './weatherValues';
import { findZipCoordinates } from './zipCoordinates';

/** Holds the weather location, and fetches and stores snapshots within the hourly limit. */
export class WeatherService {
  readonly store = createWeatherStore();
  readonly snapshots: SnapshotReader;
  private readonly refreshTask = new CoalescingTask(() => this.refreshIfDue());
  private subscriptions: Unsubscribe[] = [];
  private pendingSave: Promise<void> = Promise.resolve();
  private isRetryRequested = false;
  private isDisposed = false;

  constructor(
    private readonly context: UserContext,
    private readonly profile: ProfileService,
  ) {
    this.snapshots = new SnapshotReader(context);
  }

  /** Resolves once the stored state is loaded. A due fetch continues in the background. */
  async start(): Promise<void> {
    const { lifecycle, localValues, network, records } = this.context;
    const [lastFetch, bannerDismissedAt, location] = await Promise.all([
      localValues.readValue(LAST_FETCH_VALUE),
      localValues.readValue(BANNER_DISMISSED_AT_VALUE),
      this.readLocation(),
    ]);
    if (this.isDisposed) return;
    this.store.setState({ lastFetch, bannerDismissedAt, location });
    this.subscriptions = [
      lifecycle.subscribeToForeground(() => this.requestRefresh()),
      network.subscribeToConnectivity((isOnline) => {
        if (isOnline && this.store.getState().lastFetch?.failure === 'offline') {
          this.requestRefresh();
        }
      }),
      records.subscribeToChanges((table) => {
        if (table === 'profiles') {
          runInBackground(this.context, 'weather.reloadLocation', this.reloadLocation());
        }
      }),
    ];
    this.requestRefresh();
  }

  /** Does not wait for a request in flight, whose result is discarded. */
  async dispose(): Promise<void> {
    this.isDisposed = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await Promise.allSettled([this.pendingSave]);
  }

  requestRefresh(): void {
    runInBackground(this.context, 'weather.refresh', this.refreshTask.requestRun());
  }

  /** Call only for a tap: it repeats a failed fetch regardless of the hourly limit. */
  requestRetry(): void {
    this.isRetryRequested = true;
    this.requestRefresh();
  }

  async selectPhoneLocation(): Promise<'selected' | 'denied'> {
    if (!(await this.context.locationProvider.requestPermission())) return 'denied';
    await this.saveUsesPhoneLocation(true);
    return 'selected';
  }

  async selectZipCode(text: string): Promise<'selected' | 'invalid' | 'notFound'> {
    const zipCode = parseZipCode(text);
    if (zipCode === null) return 'invalid';
    if (!findZipCoordinates(zipCode)) return 'notFound';
    await this.profile.updateProfile({ zipCode });
    await this.saveUsesPhoneLocation(false);
    return 'selected';
  }

  async setBannerDismissed(isDismissed: boolean): Promise<void> {
    const bannerDismissedAt = isDismissed ? this.context.clock.getNowMs() : null;
    await this.context.localValues.writeValue(BANNER_DISMISSED_AT_VALUE, bannerDismissedAt);
    this.store.setState({ bannerDismissedAt });
  }

  private async saveUsesPhoneLocation(usesPhoneLocation: boolean): Promise<void> {
    if (this.isDisposed) return;
    await this.context.localValues.writeValue(USES_PHONE_LOCATION_VALUE, usesPhoneLocation);
    await this.reloadLocation();
  }

  private async readLocation(): Promise<WeatherLocation | null> {
    if (await this.context.localValues.readValue(USES_PHONE_LOCATION_VALUE)) {
      return { zipCode: null };
    }
    const zipCode = (await this.profile.getProfile())?.zipCode;
    return zipCode ? { zipCode } : null;
  }

  private async reloadLocation(): Promise<void> {
    this.store.setState({ location: await this.readLocation() });
    this.requestRefresh();
  }

  private async refreshIfDue(): Promise<void> {
    const { clock, lifecycle, weatherSource } = this.context;
    const { location, lastFetch } = this.store.getState();
    const isUserRetry = this.isRetryRequested;
    this.isRetryRequested = false;
    if (this.isDisposed || !weatherSource || !location || !lifecycle.isForeground()) return;
    // Read before the request, so that a response delivered after a suspension is not dated as new.
    const nowMs = clock.getNowMs();
    if (!isWeatherFetchDue(lastFetch, { location, isUserRetry, nowMs })) return;

    this.store.setState({ isFetching: true });
    try {
      const result = await fetchReading(this.context, weatherSource, location);
      if (this.isDisposed) return;
      this.pendingSave = this.saveResult(result, location, nowMs);
      await this.pendingSave;
    } finally {
      this.store.setState({ isFetching: false });
    }
  }

  private async saveResult(
    result: ReadingResult,
    location: WeatherLocation,
    attemptedAt: number,
  ): Promise<void> {
    const failure =
      'failure' in result ? result.failure : await this.saveSnapshot(result.reading, attemptedAt);
    const lastFetch = { attemptedAt, location, failure };
    this.store.setState({ lastFetch });
    await this.context.localValues.writeValue(LAST_FETCH_VALUE, lastFetch);
  }

  private async saveSnapshot(
    reading: WeatherReading,
    observedAt: number,
  ): Promise<WeatherFailure | null> {
    const { clock, crashReporter, createUuid, records, userId } = this.context;
    try {
      await records.saveRecord('weatherSnapshots', {
        ...reading,
        id: createUuid(),
        userId,
        observedAt,
        utcOffsetMinutes: clock.getUtcOffsetMinutes(observedAt),
      });
      return null;
    } catch (error) {
      crashReporter.reportError(error, 'weather.saveSnapshot');
      return 'saveFailed';
    }
  }
}
