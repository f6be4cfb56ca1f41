import type { SessionCommandName } from '../../domain/deviceState';
import { findStartBlock, type StartBlock } from '../../domain/startBlock';
import { isTherapyStopped } from '../../domain/statusSnapshot';
import { MS_PER_MINUTE } from '../../domain/timeUnits';
import type { StatusSnapshot } from '../../schemas/statusSnapshot';
import { selectLiveStatus } from '../../stores/deviceStore';
import { runInBackground } from '../backgroundTask';
import { getCurrentTimeHHmm } from '../currentTime';

import type { QueuedOutcome } from './CommandQueue';
import type { ConnectionService } from './ConnectionService';
import type { DeviceContext } from './deviceContext';
import type { IntensityService } from './IntensityService';
import { clearStatus } from './statusRecording';

/** A later idle status does not show that a Start failed, because its session may have ended. */
const START_FAILURE_MAX_AGE_MS = 5 * MS_PER_MINUTE;

/** Starts and stops therapy. Neither command is ever retried or saved for later. */
export class TherapyService {
  private latestCommand: symbol | null = null;
  private failedAt = 0;

  constructor(
    private readonly context: DeviceContext,
    private readonly connection: ConnectionService,
    private readonly intensity: IntensityService,
  ) {}

  getStartBlock(): StartBlock | null {
    const state = this.context.store.getState();
    if (!state.paired) return 'notConnected';
    return findStartBlock({
      liveStatus: selectLiveStatus(state),
      isCalibrated: state.paired.calibration !== null,
      program: state.paired.settings,
      timeHHmm: getCurrentTimeHHmm(this.context.clock),
    });
  }

  /** Resolves to the reason if Start is blocked. A failure appears as `commandFailure`. */
  async startTherapy(): Promise<StartBlock | null> {
    if (this.context.store.getState().pendingCommandName !== null) return null;
    const block = this.getStartBlock();
    if (!block) await this.runCommand('start', () => this.sendSettingsAndStart());
    return block;
  }

  /** Resolves to true if the device confirmed, by its reply or by a status, that it stopped. */
  stopTherapy(): Promise<boolean> {
    return this.runCommand('stop', () => this.context.commandQueue.sendStop());
  }

  /** A status decides a command whose reply is late or lost. */
  handleStatus(status: StatusSnapshot): void {
    const { store } = this.context;
    const { commandFailure, pendingCommandName } = store.getState();
    if (pendingCommandName && hasTakenEffect(pendingCommandName, status)) {
      // Stop can still fail: an idle status may precede a Start that was in flight.
      if (pendingCommandName === 'start') this.latestCommand = null;
      store.setState({ pendingCommandName: null });
    }
    if (!commandFailure) return;

    const { commandName, isUnconfirmed } = commandFailure;
    const hasExpired =
      commandName === 'start' && status.receivedAt - this.failedAt > START_FAILURE_MAX_AGE_MS;
    if (hasExpired || hasTakenEffect(commandName, status)) {
      store.setState({ commandFailure: null });
    } else if (isUnconfirmed) {
      store.setState({ commandFailure: { ...commandFailure, isUnconfirmed: false } });
    }
  }

  /** The settings go first, because a reset or another phone may have changed them. */
  private async sendSettingsAndStart(): Promise<QueuedOutcome> {
    const { commandQueue, store } = this.context;
    const sendCommand = commandQueue.createSender();
    const settingsOutcome = await this.intensity.writeStoredSettings(sendCommand);
    // `start` is not sent, so its failure is certain even if the write is unconfirmed.
    if ('code' in settingsOutcome) return { kind: 'rejected', code: settingsOutcome.code };
    if (settingsOutcome.kind === 'discarded') return settingsOutcome;

    const statusBefore = store.getState().status;
    const outcome = await sendCommand(() => ({ name: 'start' }));
    const mayHaveStarted = outcome.kind === 'confirmed' || outcome.kind === 'unconfirmed';
    if (mayHaveStarted && store.getState().status === statusBefore) {
      runInBackground(this.context, 'device.clearStatus', clearStatus(this.context));
    }
    return outcome;
  }

  private async runCommand(
    commandName: SessionCommandName,
    send: () => Promise<QueuedOutcome>,
  ): Promise<boolean> {
    const { clock, store } = this.context;
    const command = Symbol(commandName);
    const statusBefore = store.getState().status;
    this.latestCommand = command;
    store.setState({ pendingCommandName: commandName, commandFailure: null });
    try {
      const outcome = await send();
      if (outcome.kind === 'discarded') return false;
      const { status } = store.getState();
      const newStatus = status === statusBefore ? null : status;
      if (newStatus && hasTakenEffect(commandName, newStatus)) return true;

      runInBackground(this.context, 'device.refreshStatus', this.connection.refreshStatus());
      if (outcome.kind === 'confirmed') return true;
      if (this.latestCommand === command) {
        this.failedAt = clock.getNowMs();
        const isUnconfirmed = outcome.kind === 'unconfirmed';
        store.setState({ commandFailure: { commandName, code: outcome.code, isUnconfirmed } });
      }
      return false;
    } finally {
      if (this.latestCommand === command) store.setState({ pendingCommandName: null });
    }
  }
}

function hasTakenEffect(commandName: SessionCommandName, status: StatusSnapshot): boolean {
  return commandName === 'start' ? status.state === 'running' : isTherapyStopped(status);
}
