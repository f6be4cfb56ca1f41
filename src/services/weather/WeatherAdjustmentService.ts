import { derivePressureBanner } from '../../domain/pressureBanner';
import { selectIsConnected } from '../../stores/deviceStore';
import type { QueuedOutcome } from '../device/CommandQueue';
import type { DeviceServices } from '../device/DeviceServices';
import type { UserContext } from '../userContext';

import type { WeatherService } from './WeatherService';

/** The two intensity changes that the pressure banner offers. Call each only for a tap. */
export class WeatherAdjustmentService {
  private pendingChange: Promise<QueuedOutcome> | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly weather: WeatherService,
    private readonly device: DeviceServices,
  ) {}

  /** Discarded unless `targetOffset`, the value that the user saw, is still on offer. */
  applyIncrease(targetOffset: number): Promise<QueuedOutcome> {
    return this.runChange(async () => {
      const snapshots = await this.weather.snapshots.listRecentSnapshots();
      const deviceState = this.device.store.getState();
      if (!deviceState.paired || deviceState.requestedOffset !== null) return { kind: 'discarded' };
      const banner = derivePressureBanner({
        snapshot: snapshots.at(-1) ?? null,
        settings: deviceState.paired.settings,
        isConnected: selectIsConnected(deviceState),
        isLevelUnexpected: deviceState.isLevelUnexpected,
        dismissedAt: this.weather.store.getState().bannerDismissedAt,
        nowMs: this.context.clock.getNowMs(),
      });
      return banner?.kind === 'increaseOffered' && banner.targetOffset === targetOffset
        ? this.device.intensity.setOffset(targetOffset, 'weather')
        : { kind: 'discarded' };
    });
  }

  /** Discarded during a manual change, which may be to a lower offset than the earlier one. */
  revertIncrease(): Promise<QueuedOutcome> {
    return this.runChange(() => {
      const { paired, requestedOffset } = this.device.store.getState();
      const previousOffset = paired?.settings.offsetBeforeWeather ?? null;
      return previousOffset === null || requestedOffset !== null
        ? Promise.resolve({ kind: 'discarded' })
        : this.device.intensity.setOffset(previousOffset);
    });
  }

  /** A second tap shares the outcome of the change in flight. */
  private runChange(sendChange: () => Promise<QueuedOutcome>): Promise<QueuedOutcome> {
    this.pendingChange ??= sendChange().finally(() => {
      this.pendingChange = null;
    });
    return this.pendingChange;
  }
}
