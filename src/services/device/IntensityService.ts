import { Mutex } from 'async-mutex';

import { isLevelOfOffset, type LevelReport } from '../../domain/levelCheck';
import { isTherapyStopped } from '../../domain/statusSnapshot';
import { getMinuteOfDay } from '../../domain/timeOfDay';
import type { StatusSnapshot } from '../../schemas/statusSnapshot';
import { intensityOffsetSchema } from '../../schemas/therapySettings';
import { selectIsConnected } from '../../stores/deviceStore';
import { runInBackground } from '../backgroundTask';
import type { CommandSender, QueuedOutcome } from './CommandQueue';
import type { ConnectionService } from './ConnectionService';
import type { DeviceContext } from './deviceContext';

interface OffsetChange {
  offset: number;
  /** A weather change stores the offset to return to; a manual change clears it. */
  cause: 'manual' | 'weather';
}

/** Changes the intensity offset, and checks each reported level against it. */
export class IntensityService {
  private readonly mutex = new Mutex();
  /** Changes that the device may have applied. The next running status decides. */
  private unconfirmedChanges: OffsetChange[] = [];
  /** The latest status when a change last went unconfirmed. It may predate that change. */
  private statusAtTimeout: StatusSnapshot | null = null;

  constructor(
    private readonly context: DeviceContext,
    private readonly connection: ConnectionService,
  ) {}

  /**
   * Call only for a tap. The change is discarded if the device is not connected, if intensity is
   * locked, or if a later change or Stop comes before it is sent.
   */
  async setOffset(offset: number, cause: OffsetChange['cause'] = 'manual'): Promise<QueuedOutcome> {
    const { commandQueue, store } = this.context;
    intensityOffsetSchema.parse(offset);
    if (!selectIsConnected(store.getState())) return { kind: 'discarded' };

    const sendCommand = commandQueue.createSender();
    store.setState({ requestedOffset: offset });
    try {
      return await this.mutex.runExclusive(() => this.sendChange({ offset, cause }, sendCommand));
    } finally {
      if (store.getState().requestedOffset === offset) store.setState({ requestedOffset: null });
    }
  }

  /** Stores offset 0 after a calibration has written it to the device. */
  resetStoredOffset(): Promise<void> {
    return this.mutex.runExclusive(() => this.saveChange({ offset: 0, cause: 'manual' }));
  }

  waitForPendingChanges(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  /** Runs after pending changes, because a new level is reported before its command's reply. */
  checkReportedLevel(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.adoptUnconfirmedChange();
      const { store } = this.context;
      const { status } = store.getState();
      const report = this.getLevelReport();
      if (report) {
        if (status !== this.statusAtTimeout) this.clearUnconfirmedChanges();
        store.setState({ isLevelUnexpected: !isLevelOfOffset(report, this.getStoredOffset()) });
      } else if (status && isTherapyStopped(status)) {
        // Only a Start can follow, and it writes the level first.
        store.setState({ isLevelUnexpected: false });
      }
    });
  }

  clearUnconfirmedChanges(): void {
    this.unconfirmedChanges = [];
  }

  private async sendChange(
    change: OffsetChange,
    sendCommand: CommandSender,
  ): Promise<QueuedOutcome> {
    const { store } = this.context;
    const outcome = await sendCommand({ name: 'setOffset', offset: change.offset }, () => {
      const { requestedOffset, isLevelUnexpected } = store.getState();
      return requestedOffset === change.offset && !isLevelUnexpected;
    });
    if (outcome.kind === 'discarded') return outcome;
    if (outcome.kind === 'confirmed') {
      await this.saveChange(change);
      return outcome;
    }
    if (outcome.kind === 'unconfirmed') {
      this.unconfirmedChanges.unshift(change);
      this.statusAtTimeout = store.getState().status;
      if ((await this.adoptUnconfirmedChange()) === change) return { kind: 'confirmed' };
      runInBackground(this.context, 'device.refreshStatus', this.connection.refreshStatus());
    }
    // A waiting change was chosen relative to the failed one, so it may only lower the level.
    const { requestedOffset } = store.getState();
    if (requestedOffset !== null && requestedOffset > this.getStoredOffset()) {
      store.setState({ requestedOffset: null });
    }
    return outcome;
  }

  private async adoptUnconfirmedChange(): Promise<OffsetChange | null> {
    const report = this.getLevelReport();
    const change =
      report && this.unconfirmedChanges.find(({ offset }) => isLevelOfOffset(report, offset));
    if (!change) return null;
    await this.saveChange(change);
    return change;
  }

  private async saveChange({ offset, cause }: OffsetChange): Promise<void> {
    const { clock, pairedDeviceTracker, records } = this.context;
    this.clearUnconfirmedChanges();
    const { device } = await pairedDeviceTracker.requirePairedDevice();
    await records.updateRecord('therapySettings', device.id, (stored) =>
      cause === 'weather'
        ? {
            intensityOffset: offset,
            offsetBeforeWeather: stored.intensityOffset,
            weatherAppliedAt: clock.getNowMs(),
          }
        : { intensityOffset: offset, offsetBeforeWeather: null },
    );
    await pairedDeviceTracker.reloadPairedDevice();
  }

  private getStoredOffset(): number {
    return this.context.store.getState().paired?.settings.intensityOffset ?? 0;
  }

  /** Null unless the latest status reports a running session. */
  private getLevelReport(): LevelReport | null {
    const { paired, status, confirmedProgram } = this.context.store.getState();
    if (!paired?.calibration || status?.state !== 'running') return null;
    const { level, receivedAt } = status;
    return {
      level,
      minuteOfDay: getMinuteOfDay(receivedAt, this.context.clock.getUtcOffsetMinutes(receivedAt)),
      thresholdLevel: paired.calibration.thresholdLevel,
      programs: [paired.settings, confirmedProgram ?? paired.settings],
    };
  }
}
