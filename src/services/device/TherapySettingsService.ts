import { isProgramPending, isSameProgram } from '../../domain/therapyProgram';
import {
  type TherapyProgram,
  therapyProgramSchema,
  type TherapySettings,
} from '../../schemas/therapySettings';
import { selectIsConnected } from '../../stores/deviceStore';
import { runInBackground } from '../backgroundTask';
import { CoalescingTask } from '../CoalescingTask';
import type { DeviceContext } from './deviceContext';
import { getConfirmedProgramValue } from './deviceValues';

export type SettingsEdit = Partial<TherapyProgram & Pick<TherapySettings, 'weatherAdjust'>>;

/** Saves edits of the Therapy settings screen, and writes them and the time to the device. */
export class TherapySettingsService {
  private readonly task = new CoalescingTask(() => this.writePendingSettings());
  /** Null until the device confirms the time on this connection. */
  private confirmedUtcOffsetMinutes: number | null = null;
  /** The `updatedAt` of settings whose write failed. They wait for a retry or a reconnect. */
  private failedUpdatedAt: number | null = null;

  constructor(private readonly context: DeviceContext) {}

  /** Resolves once the edit is stored on the phone. An invalid edit rejects with a `ZodError`. */
  async editSettings(edit: SettingsEdit): Promise<void> {
    const { pairedDeviceTracker, records, store } = this.context;
    const { device, settings } = await pairedDeviceTracker.requirePairedDevice();
    // Restored settings were confirmed to another phone. Home describes them until this edit is.
    if (settings.syncedToDevice && store.getState().confirmedProgram === null) {
      const saving = this.setConfirmedProgram(device.id, therapyProgramSchema.parse(settings));
      runInBackground(this.context, 'device.saveConfirmedProgram', saving);
    }
    await records.updateRecord('therapySettings', device.id, (stored) => ({
      ...edit,
      syncedToDevice: stored.syncedToDevice && isSameProgram(stored, { ...stored, ...edit }),
    }));
    await pairedDeviceTracker.reloadPairedDevice();
  }

  retryWrite(): void {
    this.failedUpdatedAt = null;
    this.requestWrite();
  }

  handleConnect(): Promise<void> {
    this.confirmedUtcOffsetMinutes = null;
    this.failedUpdatedAt = null;
    return this.task.requestRun();
  }

  /** Sends nothing unless the program is pending or the UTC offset has changed. */
  requestWrite(): void {
    runInBackground(this.context, 'device.writeSettings', this.task.requestRun());
  }

  private async writePendingSettings(): Promise<void> {
    const { clock, commandQueue, store } = this.context;
    const state = store.getState();
    if (!state.paired || !selectIsConnected(state)) return;

    const { settings } = state.paired;
    const hasEdit =
      isProgramPending(settings, state.confirmedProgram) &&
      settings.updatedAt !== this.failedUpdatedAt;
    // Parsing drops every field outside the program, the offset included.
    const program = hasEdit ? therapyProgramSchema.parse(settings) : null;
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(clock.getNowMs());
    if (!program && utcOffsetMinutes === this.confirmedUtcOffsetMinutes) return;

    if (program) store.setState({ settingsWrite: { kind: 'saving' } });
    const outcome = await commandQueue.runRequest((link) =>
      link.sendCommand({
        name: 'writeSettings',
        settings: { ...program, timeMs: clock.getNowMs(), utcOffsetMinutes },
      }),
    );
    const isConfirmed = outcome?.kind === 'confirmed';
    if (isConfirmed) this.confirmedUtcOffsetMinutes = utcOffsetMinutes;
    if (!program) return;

    try {
      if (isConfirmed) await this.handleConfirmation(settings.deviceId, program);
      else this.failedUpdatedAt = settings.updatedAt;
    } finally {
      store.setState({ settingsWrite: outcome ?? { kind: 'none' } });
    }
  }

  private async handleConfirmation(deviceId: string, program: TherapyProgram): Promise<void> {
    const { pairedDeviceTracker, records } = this.context;
    await this.setConfirmedProgram(deviceId, program);
    await records.updateReadings('therapySettings', deviceId, (stored) => ({
      syncedToDevice: isSameProgram(stored, program),
    }));
    await pairedDeviceTracker.reloadPairedDevice();
  }

  private setConfirmedProgram(deviceId: string, program: TherapyProgram): Promise<void> {
    this.context.store.setState({ confirmedProgram: program });
    return this.context.localValues.writeValue(getConfirmedProgramValue(deviceId), program);
  }
}
