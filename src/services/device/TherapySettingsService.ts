import { clampNumber } from '../../domain/numbers';
import { isProgramPending, isSameProgram } from '../../domain/therapyProgram';
import {
  MAX_GAP_MINUTES,
  MIN_GAP_MINUTES,
  type TherapyProgram,
  therapyProgramSchema,
  type TherapySettings,
} from '../../schemas/therapySettings';
import { selectIsConnected } from '../../stores/deviceStore';
import { createSettingsEditStore, type SettingsEdit } from '../../stores/settingsEditStore';
import { runInBackground } from '../backgroundTask';
import { CoalescingTask } from '../CoalescingTask';

import type { DeviceContext } from './deviceContext';
import { getConfirmedProgramValue } from './deviceValues';

/** Saves edits of the Therapy settings screen, and writes them and the time to the device. */
export class TherapySettingsService {
  readonly editStore = createSettingsEditStore();
  private readonly task = new CoalescingTask(() => this.writePendingSettings());
  /** Null until the device confirms the time on this connection. */
  private confirmedUtcOffsetMinutes: number | null = null;
  /** The program whose write failed. It waits for a retry or a reconnect. */
  private failedProgram: TherapyProgram | null = null;

  constructor(private readonly context: DeviceContext) {}

  /**
   * Publishes `edit` to `editStore` synchronously, and resolves once it is stored on the phone.
   * An invalid edit rejects with a `ZodError`.
   */
  async editSettings(edit: SettingsEdit): Promise<void> {
    const unsavedEdit = { ...this.editStore.getState().unsavedEdit, ...edit };
    this.editStore.setState({ unsavedEdit });
    try {
      await this.saveEdit(edit);
    } finally {
      const isLatestEdit = this.editStore.getState().unsavedEdit === unsavedEdit;
      if (isLatestEdit) this.editStore.setState({ unsavedEdit: {} });
    }
  }

  /** Adds to the latest gap, saved or not, so that each of several quick taps counts. */
  async adjustGap(deltaMinutes: number): Promise<void> {
    const { paired } = this.context.store.getState();
    if (!paired) return;
    const { gapMinutes } = { ...paired.settings, ...this.editStore.getState().unsavedEdit };
    await this.editSettings({
      gapMinutes: clampNumber(gapMinutes + deltaMinutes, MIN_GAP_MINUTES, MAX_GAP_MINUTES),
    });
  }

  retryWrite(): void {
    this.clearFailure();
    this.requestWrite();
  }

  handleConnect(): Promise<void> {
    this.confirmedUtcOffsetMinutes = null;
    this.clearFailure();
    return this.task.requestRun();
  }

  /** Sends nothing unless the program is pending or the UTC offset has changed. */
  requestWrite(): void {
    runInBackground(this.context, 'device.writeSettings', this.task.requestRun());
  }

  private async saveEdit(edit: SettingsEdit): Promise<void> {
    const { pairedDeviceTracker, records, store } = this.context;
    const { settings } = await pairedDeviceTracker.requirePairedDevice();
    // Restored settings were confirmed to another phone. Home describes them until this edit is.
    if (settings.syncedToDevice && store.getState().confirmedProgram === null) {
      runInBackground(
        this.context,
        'device.saveConfirmedProgram',
        this.saveConfirmedProgram(settings),
      );
    }
    await this.insertIfMissing(settings);
    await records.updateRecord('therapySettings', settings.id, (stored) => ({
      ...edit,
      syncedToDevice: stored.syncedToDevice && isSameProgram(stored, { ...stored, ...edit }),
    }));
    await pairedDeviceTracker.reloadPairedDevice();
  }

  private async writePendingSettings(): Promise<void> {
    const { clock, commandQueue, store } = this.context;
    const state = store.getState();
    if (!state.paired || !selectIsConnected(state)) return;

    const { settings } = state.paired;
    const hasFailed = this.failedProgram !== null && isSameProgram(settings, this.failedProgram);
    const hasEdit = isProgramPending(settings, state.confirmedProgram) && !hasFailed;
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

    this.failedProgram = isConfirmed ? null : program;
    try {
      if (isConfirmed) await this.handleConfirmation(settings);
    } finally {
      store.setState({ settingsWrite: outcome ?? { kind: 'none' } });
    }
  }

  private async handleConfirmation(settings: TherapySettings): Promise<void> {
    const { pairedDeviceTracker, records } = this.context;
    await this.saveConfirmedProgram(settings);
    await this.insertIfMissing(settings);
    await records.updateReadings('therapySettings', settings.id, (stored) => ({
      syncedToDevice: isSameProgram(stored, settings),
    }));
    await pairedDeviceTracker.reloadPairedDevice();
  }

  /** A backup can hold a device without its settings. The defaults then have `updatedAt` 0. */
  private insertIfMissing(settings: TherapySettings): Promise<void> {
    return this.context.records.insertMissingRecords('therapySettings', [settings]);
  }

  private saveConfirmedProgram(settings: TherapySettings): Promise<void> {
    const { localValues, store } = this.context;
    const confirmedProgram = therapyProgramSchema.parse(settings);
    store.setState({ confirmedProgram });
    return localValues.writeValue(getConfirmedProgramValue(settings.deviceId), confirmedProgram);
  }

  private clearFailure(): void {
    this.failedProgram = null;
    this.context.store.setState({ settingsWrite: { kind: 'none' } });
  }
}
