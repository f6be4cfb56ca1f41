import { Mutex } from 'async-mutex';

import { isLevelOfOffset, type LevelReport } from '../../domain/levelCheck';
import { isTherapyStopped } from '../../domain/statusSnapshot';
import { computeTherapyLevel } from '../../domain/therapyLevel';
import { getMinuteOfDay } from '../../domain/timeOfDay';
import type { StatusSnapshot } from '../../schemas/statusSnapshot';
import { intensityOffsetSchema, therapyProgramSchema } from '../../schemas/therapySettings';
import {
  selectDeviceProgram,
  selectIsConnected,
  selectIsProgramPending,
} from '../../stores/deviceStore';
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
  /** The level that the device is set to, if known. A status between sessions does not carry it. */
  private deviceLevel: number | null = null;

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

  /** Writes the stored level and program, in order with the changes before and after it. */
  writeStoredSettings(sendCommand: CommandSender): Promise<QueuedOutcome> {
    return this.mutex.runExclusive(async () => {
      const { calibration, settings } =
        await this.context.pairedDeviceTracker.requirePairedDevice();
      if (!calibration) return { kind: 'discarded' };
      const level = {
        thresholdLevel: calibration.thresholdLevel,
        intensityOffset: settings.intensityOffset,
      };
      return sendCommand(() => {
        // A pending program has its own write, whose confirmation clears the badge.
        const state = this.context.store.getState();
        const program = selectIsProgramPending(state)
          ? null
          : therapyProgramSchema.parse(selectDeviceProgram(state));
        return { name: 'writeSettings', settings: { ...program, ...level } };
      });
    });
  }

  /** Runs after pending changes, because a new level is reported before its command's reply. */
  checkReportedLevel(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (await this.adoptUnconfirmedChange()) this.discardWaitingIncrease();
      const { status } = this.context.store.getState();
      if (status?.state === 'running' && status !== this.statusAtTimeout) {
        this.unconfirmedChanges = [];
      }
      this.updateLock();
    });
  }

  handleUnitChange(): void {
    this.unconfirmedChanges = [];
    this.deviceLevel = null;
  }

  private async sendChange(
    change: OffsetChange,
    sendCommand: CommandSender,
  ): Promise<QueuedOutcome> {
    const { offset } = change;
    const outcome = await sendCommand(() =>
      this.canSendOffset(offset) ? { name: 'setOffset', offset } : null,
    );
    if (outcome.kind === 'discarded') return outcome;
    if (outcome.kind === 'confirmed') {
      this.deviceLevel = this.computeLevel(offset);
      await this.saveChange(change);
      return outcome;
    }
    if (outcome.kind === 'unconfirmed') {
      this.unconfirmedChanges.unshift(change);
      this.statusAtTimeout = this.context.store.getState().status;
      if ((await this.adoptUnconfirmedChange()) === change) return { kind: 'confirmed' };
      runInBackground(this.context, 'device.refreshStatus', this.connection.refreshStatus());
    }
    this.discardWaitingIncrease();
    return outcome;
  }

  private canSendOffset(offset: number): boolean {
    const { isLevelUnexpected, requestedOffset, status } = this.context.store.getState();
    // The slider shows the stored offset, so minus would raise a level that an unconfirmed change lowered.
    const mayRaiseLevel =
      status?.state === 'running' &&
      this.unconfirmedChanges.some((change) => change.offset < offset);
    return requestedOffset === offset && !isLevelUnexpected && !mayRaiseLevel;
  }

  /** Call when a waiting change was chosen relative to an offset that the device may not have. */
  private discardWaitingIncrease(): void {
    const { store } = this.context;
    const { requestedOffset } = store.getState();
    if (requestedOffset !== null && requestedOffset > this.getStoredOffset()) {
      store.setState({ requestedOffset: null });
    }
  }

  private updateLock(): void {
    const { store } = this.context;
    const { status } = store.getState();
    const storedOffset = this.getStoredOffset();
    const storedLevel = this.computeLevel(storedOffset);
    const report = this.getLevelReport();
    if (report) {
      this.deviceLevel = isLevelOfOffset(report, storedOffset) ? storedLevel : report.level;
    } else if (status && isTherapyStopped(status)) {
      // Only a Start can follow, and it writes the level first.
      this.deviceLevel = null;
    }
    store.setState({
      isLevelUnexpected: this.deviceLevel !== null && this.deviceLevel !== storedLevel,
    });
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
    this.unconfirmedChanges = [];
    try {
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
    } finally {
      // After a failed write, the stored offset differs from the device's.
      this.updateLock();
    }
  }

  private computeLevel(offset: number): number | null {
    const calibration = this.context.store.getState().paired?.calibration;
    return calibration ? computeTherapyLevel(calibration.thresholdLevel, offset) : null;
  }

  private getStoredOffset(): number {
    return this.context.store.getState().paired?.settings.intensityOffset ?? 0;
  }

  /** Null unless the latest status reports a running session. */
  private getLevelReport(): LevelReport | null {
    const { paired, status } = this.context.store.getState();
    if (!paired?.calibration || status?.state !== 'running') return null;
    const { level, receivedAt } = status;
    return {
      level,
      minuteOfDay: getMinuteOfDay(receivedAt, this.context.clock.getUtcOffsetMinutes(receivedAt)),
      thresholdLevel: paired.calibration.thresholdLevel,
      programs: [paired.settings, selectDeviceProgram(this.context.store.getState())],
    };
  }
}
