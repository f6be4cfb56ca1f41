import {
  COMMAND_TIMEOUT_MS,
  type DeviceLink,
  DeviceLinkError,
  type DiscoveredDevice,
  LINK_ERROR_CODES,
  type LogPage,
} from '../../src/ports/DeviceLink';
import { ListenerSet, type Unsubscribe } from '../../src/ports/subscription';
import type {
  BluetoothState,
  CommandOutcome,
  DeviceCommand,
  DeviceIdentity,
  DeviceStatus,
} from '../../src/schemas/deviceProtocol';

import type { DeviceSimulator, SimulatorReply, SimulatorRequest } from './DeviceSimulator';

const ADVERTISING_INTERVAL_MS = 1000;

/** A `DeviceLink` that calls `DeviceSimulator`s directly. */
export class FakeDeviceLink implements DeviceLink {
  permissionRequestCount = 0;
  activeScanCount = 0;
  /** While set, every scan fails with this code. */
  scanErrorCode: string | null = null;
  lastConnectedSimulator: DeviceSimulator | null = null;

  private bluetoothState: BluetoothState = 'ready';
  private isNextConnectionFailing = false;
  private connection: { simulator: DeviceSimulator; closeListeners: ListenerSet } | null = null;
  private readonly bluetoothListeners = new ListenerSet<BluetoothState>();
  private readonly statusListeners = new ListenerSet<DeviceStatus>();
  private readonly linkLossListeners = new ListenerSet();

  constructor(readonly simulators: DeviceSimulator[]) {}

  setBluetoothState(state: BluetoothState): void {
    this.bluetoothState = state;
    if (state !== 'ready') this.dropLink();
    this.bluetoothListeners.emit(state);
  }

  failNextConnection(): void {
    this.isNextConnectionFailing = true;
  }

  requestPermission(): Promise<BluetoothState> {
    this.permissionRequestCount += 1;
    return this.getBluetoothState();
  }

  async getBluetoothState(): Promise<BluetoothState> {
    return this.bluetoothState;
  }

  subscribeToBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.bluetoothListeners.subscribe(listener);
  }

  subscribeToStatus(listener: (status: DeviceStatus) => void): Unsubscribe {
    return this.statusListeners.subscribe(listener);
  }

  subscribeToLinkLoss(listener: () => void): Unsubscribe {
    return this.linkLossListeners.subscribe(listener);
  }

  startScan(
    onDevice: (device: DiscoveredDevice) => void,
    onError: (error: DeviceLinkError) => void,
  ): Unsubscribe {
    if (this.scanErrorCode !== null) {
      onError(new DeviceLinkError(this.scanErrorCode));
      return () => undefined;
    }
    const reportUnits = (): void => {
      for (const { unit } of this.listReachableSimulators()) {
        onDevice({ bluetoothId: unit.bluetoothId, name: unit.name, rssi: unit.rssi });
      }
    };
    reportUnits();
    const timer = setInterval(reportUnits, ADVERTISING_INTERVAL_MS);
    this.activeScanCount += 1;
    return () => {
      clearInterval(timer);
      this.activeScanCount -= 1;
    };
  }

  async connect(bluetoothId: string): Promise<DeviceIdentity> {
    this.closeConnection();
    const simulator = this.listReachableSimulators().find(
      ({ unit }) => unit.bluetoothId === bluetoothId,
    );
    const isFailing = this.isNextConnectionFailing;
    this.isNextConnectionFailing = false;
    if (!simulator || isFailing) throw new DeviceLinkError('CONNECT_FAILED');

    const closeListeners = new ListenerSet();
    closeListeners.subscribe(
      simulator.statusListeners.subscribe((status) => this.statusListeners.emit(status)),
    );
    closeListeners.subscribe(
      simulator.rangeListeners.subscribe((isInRange) => {
        if (!isInRange) this.dropLink();
      }),
    );
    this.connection = { simulator, closeListeners };
    this.lastConnectedSimulator = simulator;
    simulator.setConnected(true);
    return { serial: simulator.unit.serial, firmware: simulator.unit.firmware };
  }

  async disconnect(): Promise<void> {
    this.closeConnection();
  }

  requestStatus(): Promise<CommandOutcome> {
    return this.getOutcome({ name: 'getStatus' });
  }

  sendCommand(command: DeviceCommand): Promise<CommandOutcome> {
    return this.getOutcome(command);
  }

  async readLogPage(cursor: string | null): Promise<LogPage> {
    const { page, code } = await this.sendRequest({ name: 'readLog', cursor });
    if (!page) throw new DeviceLinkError(code);
    return { ...page, invalidCount: 0 };
  }

  private getOutcome(request: SimulatorRequest): Promise<CommandOutcome> {
    return this.sendRequest(request).then(
      ({ ok, code }): CommandOutcome => (ok ? { kind: 'confirmed' } : { kind: 'rejected', code }),
      ({ code }: DeviceLinkError) => ({ kind: 'unconfirmed', code }),
    );
  }

  private sendRequest(request: SimulatorRequest): Promise<SimulatorReply> {
    if (!this.connection) return Promise.reject(new DeviceLinkError(LINK_ERROR_CODES.notConnected));
    const { simulator, closeListeners } = this.connection;
    const reply = simulator.handleRequest(request);
    const delayMs = reply ? simulator.getReplyDelayMs(reply) : Infinity;
    if (reply && delayMs === 0) return Promise.resolve(reply);

    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => {
          unsubscribe();
          if (reply && delayMs < COMMAND_TIMEOUT_MS) resolve(reply);
          else reject(new DeviceLinkError(LINK_ERROR_CODES.timeout));
        },
        Math.min(delayMs, COMMAND_TIMEOUT_MS),
      );
      const unsubscribe = closeListeners.subscribe(() => {
        clearTimeout(timer);
        reject(new DeviceLinkError(LINK_ERROR_CODES.linkLost));
      });
    });
  }

  private listReachableSimulators(): DeviceSimulator[] {
    return this.simulators.filter(({ isInRange }) => isInRange && this.bluetoothState === 'ready');
  }

  private dropLink(): void {
    if (!this.connection) return;
    this.closeConnection();
    this.linkLossListeners.emit();
  }

  private closeConnection(): void {
    this.connection?.closeListeners.emit();
    this.connection?.simulator.setConnected(false);
    this.connection = null;
  }
}
