import type { ConnectionState } from '../../domain/deviceState';
import { ListenerSet } from '../../ports/subscription';
import type { Device } from '../../schemas/device';
import type { BluetoothState, DeviceStatus } from '../../schemas/deviceProtocol';
import { selectIsConnected } from '../../stores/deviceStore';
import { runInBackground } from '../backgroundTask';

import { connectBySerial } from './connectBySerial';
import type { DeviceContext } from './deviceContext';
import { getBluetoothIdValue } from './deviceValues';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** A stored Bluetooth id can become invalid, so every third attempt also scans. */
const ATTEMPTS_PER_SCAN = 3;

/** Keeps the paired unit connected. */
export class ConnectionService {
  /** Fires once the serial is verified and a first status has arrived. */
  readonly connectListeners = new ListenerSet();
  readonly linkLossListeners = new ListenerSet();
  /** Statuses of the paired unit only. */
  readonly statusListeners = new ListenerSet<DeviceStatus>();

  private currentAttempt: AbortController | null = null;
  private failedAttemptCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isSerialVerified = false;
  private isDisposed = false;
  /** True from the background until the first status request in the foreground has ended. */
  private isHoldingStatuses = false;
  private heldStatus: DeviceStatus | null = null;
  private backgroundCount = 0;

  constructor(private readonly context: DeviceContext) {}

  /** Starts an attempt at once and resets the backoff, unless the unit is connected. */
  connectNow(): void {
    this.failedAttemptCount = 0;
    this.startAttempt();
  }

  /** Shows the system's Bluetooth prompt if it can still be shown, then connects. */
  async requestPermission(): Promise<BluetoothState> {
    const bluetoothState = await this.context.deviceLink.requestPermission();
    this.handleBluetoothState(bluetoothState);
    return bluetoothState;
  }

  handleStatus(status: DeviceStatus): void {
    if (this.isHoldingStatuses && selectIsConnected(this.context.store.getState())) {
      this.heldStatus = status;
    } else if (this.isSerialVerified) {
      this.statusListeners.emit(status);
    }
  }

  /**
   * The system queues notifications for a suspended app and delivers them late, when their
   * countdowns are wrong. Only the answer to the next status request is known to be current.
   */
  handleBackground(): void {
    this.isHoldingStatuses = true;
    this.backgroundCount += 1;
  }

  handleBluetoothState(bluetoothState: BluetoothState): void {
    if (bluetoothState !== 'ready') {
      this.setDisconnected(bluetoothState);
    } else if (!selectIsConnected(this.context.store.getState())) {
      this.context.store.setState({ connection: 'connecting' });
      this.connectNow();
    }
  }

  handleLinkLoss(): void {
    if (this.isSerialVerified) this.setDisconnected('outOfRange');
  }

  async handleUnitChange(): Promise<void> {
    this.cancelConnection();
    await this.context.deviceLink.disconnect();
    this.connectNow();
  }

  /** A link that does not answer counts as lost, so that no stale status is shown as live. */
  async refreshStatus(): Promise<void> {
    const { commandQueue, lifecycle, store } = this.context;
    if (!lifecycle.isForeground()) return;
    const { backgroundCount } = this;
    const previousStatus = store.getState().status;
    const outcome = await commandQueue.runRequest((link) => link.requestStatus());
    // This answer may predate a suspension. The foreground makes its own request.
    if (backgroundCount !== this.backgroundCount) return;

    const { heldStatus } = this;
    this.heldStatus = null;
    this.isHoldingStatuses = false;
    if (outcome?.kind === 'confirmed') {
      if (heldStatus) this.statusListeners.emit(heldStatus);
    } else if (outcome && store.getState().status === previousStatus) {
      this.handleLinkLoss();
    }
  }

  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.cancelConnection();
    this.context.store.setState({ connection: 'outOfRange' });
    await this.context.deviceLink.disconnect();
  }

  private startAttempt(): void {
    const state = this.context.store.getState();
    if (!state.paired || selectIsConnected(state) || this.currentAttempt || this.isDisposed) return;
    clearTimeout(this.retryTimer);
    runInBackground(this.context, 'device.connect', this.runAttempt(state.paired.device));
  }

  private async runAttempt(device: Device): Promise<void> {
    this.currentAttempt = new AbortController();
    const { signal } = this.currentAttempt;
    let connection: ConnectionState = 'outOfRange';
    try {
      const bluetoothState = await this.context.deviceLink.getBluetoothState();
      if (bluetoothState !== 'ready') connection = bluetoothState;
      else if (await this.connectToUnit(device, signal)) connection = 'connected';
    } finally {
      if (!signal.aborted) this.finishAttempt(connection);
    }
  }

  private async connectToUnit(device: Device, signal: AbortSignal): Promise<boolean> {
    const { deviceLink, localValues } = this.context;
    const bluetoothIdValue = getBluetoothIdValue(device.id);
    const knownBluetoothId = await localValues.readValue(bluetoothIdValue);
    const bluetoothId = await connectBySerial(deviceLink, {
      serial: device.serial,
      knownBluetoothId,
      isScanAllowed:
        knownBluetoothId === null || (this.failedAttemptCount + 1) % ATTEMPTS_PER_SCAN === 0,
      signal,
    });
    if (bluetoothId === null || signal.aborted) return false;
    if (bluetoothId !== knownBluetoothId) {
      runInBackground(
        this.context,
        'device.saveBluetoothId',
        localValues.writeValue(bluetoothIdValue, bluetoothId),
      );
    }
    this.isSerialVerified = true;
    return (await deviceLink.requestStatus()).kind === 'confirmed';
  }

  private finishAttempt(connection: ConnectionState): void {
    if (connection !== 'connected') {
      this.failedAttemptCount += 1;
      this.setDisconnected(connection);
      return;
    }
    this.currentAttempt = null;
    this.failedAttemptCount = 0;
    this.context.store.setState({ connection });
    this.connectListeners.emit();
  }

  private setDisconnected(connection: ConnectionState): void {
    const wasLinked = this.isSerialVerified;
    this.cancelConnection();
    this.context.store.setState({ connection });
    if (wasLinked) {
      // A link that stopped answering is still open, and a unit accepts one phone at a time.
      void this.context.deviceLink.disconnect();
      this.linkLossListeners.emit();
    }
    if (connection === 'outOfRange') {
      const delayMs = Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** this.failedAttemptCount,
        MAX_RETRY_DELAY_MS,
      );
      this.retryTimer = setTimeout(() => this.startAttempt(), delayMs);
    }
  }

  private cancelConnection(): void {
    clearTimeout(this.retryTimer);
    this.currentAttempt?.abort();
    this.currentAttempt = null;
    this.isSerialVerified = false;
    this.context.commandQueue.discardQueuedCommands();
  }
}
