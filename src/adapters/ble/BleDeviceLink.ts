import type { BleManager } from 'react-native-ble-plx';

import {
  type DeviceLink,
  DeviceLinkError,
  type DiscoveredDevice,
  LINK_ERROR_CODES,
  type LogPage,
} from '../../ports/DeviceLink';
import { ListenerSet, type Unsubscribe } from '../../ports/subscription';
import {
  type BluetoothState,
  type CommandOutcome,
  type DeviceCommand,
  deviceCommandSchema,
  type DeviceIdentity,
  type DeviceStatus,
} from '../../schemas/deviceProtocol';

import { BleConnection } from './BleConnection';
import { toLinkError } from './bleErrors';
import { BleRadio } from './BleRadio';
import { BleScanner } from './BleScanner';
import type { BluetoothPermissions } from './bluetoothPermissions';
import type { DeviceReply, DeviceRequest } from './codec';

/** `DeviceLink` on react-native-ble-plx. */
export class BleDeviceLink implements DeviceLink {
  private readonly radio: BleRadio;
  private readonly scanner: BleScanner;
  private readonly statusListeners = new ListenerSet<DeviceStatus>();
  private readonly linkLossListeners = new ListenerSet();
  private connection: BleConnection | null = null;
  /** Resolves once every earlier connection is closed. */
  private teardown = Promise.resolve();

  constructor(createManager: () => BleManager, permissions: BluetoothPermissions) {
    this.radio = new BleRadio(createManager, permissions);
    this.scanner = new BleScanner(this.radio);
    this.radio.stateListeners.subscribe((state) => {
      if (state !== 'ready') this.connection?.failConnection();
    });
  }

  requestPermission(): Promise<BluetoothState> {
    return this.radio.requestPermission();
  }

  getBluetoothState(): Promise<BluetoothState> {
    return this.radio.getState();
  }

  subscribeToBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.radio.stateListeners.subscribe(listener);
  }

  startScan(
    onDevice: (device: DiscoveredDevice) => void,
    onError: (error: DeviceLinkError) => void,
  ): Unsubscribe {
    return this.scanner.startScan({ onDevice, onError });
  }

  async connect(bluetoothId: string): Promise<DeviceIdentity> {
    const teardown = this.disconnect();
    const connection = new BleConnection(this.radio.getManager(), bluetoothId, {
      onStatus: (status) => this.statusListeners.emit(status),
      onLinkLoss: () => {
        void this.disconnect();
        this.linkLossListeners.emit();
      },
    });
    this.connection = connection;
    try {
      await teardown;
      return await connection.openConnection();
    } catch (error) {
      if (this.connection === connection) void this.disconnect();
      throw toLinkError(error);
    }
  }

  disconnect(): Promise<void> {
    const closing = this.connection?.closeConnection();
    this.connection = null;
    this.teardown = this.teardown.then(() => closing);
    return this.teardown;
  }

  subscribeToLinkLoss(listener: () => void): Unsubscribe {
    return this.linkLossListeners.subscribe(listener);
  }

  subscribeToStatus(listener: (status: DeviceStatus) => void): Unsubscribe {
    return this.statusListeners.subscribe(listener);
  }

  requestStatus(): Promise<CommandOutcome> {
    return this.getOutcome({ name: 'getStatus' });
  }

  async sendCommand(command: DeviceCommand): Promise<CommandOutcome> {
    // The last check before a level reaches the device.
    const { data: validCommand } = deviceCommandSchema.safeParse(command);
    if (!validCommand) return { kind: 'rejected', code: 'INVALID_COMMAND' };
    return this.getOutcome(validCommand);
  }

  async readLogPage(cursor: string | null): Promise<LogPage> {
    const { ok, code, page } = await this.sendRequest({ name: 'readLog', cursor });
    if (!ok) throw new DeviceLinkError(code);
    if (!page) throw new DeviceLinkError('INVALID_REPLY');
    return page;
  }

  private async getOutcome(request: DeviceRequest): Promise<CommandOutcome> {
    try {
      const { ok, code } = await this.sendRequest(request);
      return ok ? { kind: 'confirmed' } : { kind: 'rejected', code };
    } catch (error) {
      return { kind: 'unconfirmed', code: toLinkError(error).code };
    }
  }

  private sendRequest(request: DeviceRequest): Promise<DeviceReply> {
    return (
      this.connection?.sendRequest(request) ??
      Promise.reject(new DeviceLinkError(LINK_ERROR_CODES.notConnected))
    );
  }
}
