import type { Calibration } from '../../schemas/calibration';
import { MAX_LEVEL, MIN_LEVEL } from '../../schemas/primitives';
import {
  type CalibrationAbortReason,
  type CalibrationState,
  createCalibrationStore,
} from '../../stores/calibrationStore';
import { runInBackground } from '../backgroundTask';

import type { CommandSender } from './CommandQueue';
import type { DeviceContext } from './deviceContext';
import type { IntensityService } from './IntensityService';

const LEVEL_STEP = 2;
const STEP_INTERVAL_MS = 2000;

/** Raises test pulses until the user feels them. */
export class CalibrationService {
  readonly store = createCalibrationStore();
  /** Non-null exactly while pulses may be sent. */
  private currentRun: symbol | null = null;
  private stepTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: DeviceContext,
    private readonly intensity: IntensityService,
  ) {}

  /** Stops therapy, then starts from the lowest level. Also serves as the retry. */
  async startCalibration(): Promise<void> {
    const { phase } = this.store.getState();
    if (phase === 'pulsing' || phase === 'stopping' || phase === 'saving') return;
    const run = Symbol('calibration run');
    this.currentRun = run;
    this.setState({ phase: 'pulsing', confirmedLevel: null });

    const isStopConfirmed = await this.sendStop();
    if (this.currentRun !== run) return;
    if (!isStopConfirmed) return this.abortCalibration('linkLost');
    await this.sendPulse(LEVEL_STEP, run, this.context.commandQueue.createSender());
  }

  /** Stores the last level that the device confirmed. Resolves to true on success. */
  async confirmSensation(): Promise<boolean> {
    const state = this.store.getState();
    if (state.phase !== 'pulsing' || state.confirmedLevel === null) return false;
    const thresholdLevel = state.confirmedLevel;
    this.endRun({ phase: 'saving', thresholdLevel });

    const isStopConfirmed = await this.sendStop();
    const sendCommand = this.context.commandQueue.createSender();
    const outcome = await sendCommand(() =>
      isStopConfirmed
        ? { name: 'writeSettings', settings: { thresholdLevel, intensityOffset: 0 } }
        : null,
    );
    if (outcome.kind === 'confirmed' && (await this.saveSuccess(thresholdLevel))) {
      this.setState({ phase: 'succeeded', thresholdLevel });
      return true;
    }
    const code = 'code' in outcome ? outcome.code : null;
    this.finishAsAborted(
      { phase: 'aborted', reason: 'notSaved', code, isStopConfirmed },
      thresholdLevel,
    );
    return false;
  }

  /** Sends `stop` and keeps the earlier threshold. Does nothing unless pulses are rising. */
  async abortCalibration(
    reason: CalibrationAbortReason,
    code: string | null = null,
  ): Promise<void> {
    const state = this.store.getState();
    if (state.phase !== 'pulsing') return;
    this.endRun({ phase: 'stopping' });
    const isStopConfirmed = await this.sendStop();
    this.finishAsAborted(
      { phase: 'aborted', reason, code, isStopConfirmed },
      state.confirmedLevel ?? MIN_LEVEL,
    );
  }

  /** Returns from a finished calibration to the placement guidance. */
  clearResult(): void {
    const { phase } = this.store.getState();
    if (phase === 'succeeded' || phase === 'aborted') this.setState({ phase: 'idle' });
  }

  dispose(): void {
    this.endRun({ phase: 'idle' });
  }

  /** A status reads `idle` during pulses too, so only the reply confirms that they ended. */
  private async sendStop(): Promise<boolean> {
    return (await this.context.commandQueue.sendStop()).kind === 'confirmed';
  }

  private async sendPulse(level: number, run: symbol, sendCommand: CommandSender): Promise<void> {
    if (level > MAX_LEVEL) return this.abortCalibration('noSensation');
    const outcome = await sendCommand(() => ({ name: 'calibrateStep', level }));
    if (this.currentRun !== run) return;
    if (outcome.kind === 'discarded') return this.abortCalibration('userStop');
    if (outcome.kind === 'rejected') return this.abortCalibration('rejected', outcome.code);
    if (outcome.kind === 'unconfirmed') return this.abortCalibration('linkLost', outcome.code);

    this.setState({ phase: 'pulsing', confirmedLevel: level });
    this.stepTimer = setTimeout(() => {
      runInBackground(
        this.context,
        'calibration.step',
        this.sendPulse(level + LEVEL_STEP, run, sendCommand),
      );
    }, STEP_INTERVAL_MS);
  }

  /** The two records are written in the order that keeps the lower offset if only one is stored. */
  private async saveSuccess(thresholdLevel: number): Promise<boolean> {
    const { crashReporter, pairedDeviceTracker } = this.context;
    try {
      const { intensityOffset } = (await pairedDeviceTracker.requirePairedDevice()).settings;
      if (intensityOffset >= 0) await this.intensity.resetStoredOffset();
      await this.saveCalibration(thresholdLevel, 'success');
      if (intensityOffset < 0) await this.intensity.resetStoredOffset();
      await pairedDeviceTracker.reloadPairedDevice();
      return true;
    } catch (error) {
      crashReporter.reportError(error, 'calibration.save');
      return false;
    }
  }

  private finishAsAborted(state: CalibrationState, lastLevel: number): void {
    this.setState(state);
    runInBackground(this.context, 'calibration.save', this.saveCalibration(lastLevel, 'aborted'));
  }

  private async saveCalibration(
    thresholdLevel: number,
    result: Calibration['result'],
  ): Promise<void> {
    const { clock, createUuid, pairedDeviceTracker, records } = this.context;
    const { device, calibration } = await pairedDeviceTracker.requirePairedDevice();
    await records.saveRecord('calibrations', {
      id: createUuid(),
      deviceId: device.id,
      thresholdLevel,
      // The latest createdAt wins, so it must advance even if the clock was set back.
      createdAt: Math.max(clock.getNowMs(), (calibration?.createdAt ?? 0) + 1),
      result,
    });
  }

  private endRun(state: CalibrationState): void {
    clearTimeout(this.stepTimer);
    this.currentRun = null;
    this.setState(state);
  }

  private setState(state: CalibrationState): void {
    this.store.setState(state, true);
  }
}
