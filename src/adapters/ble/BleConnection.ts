import { fromByteArray, toByteArray } from 'base64-js';
import pTimeout from 'p-timeout';
import type { BleManager, Subscription } from 'react-native-ble-plx';

import { DeviceLinkError, LINK_ERROR_CODES } from '../../ports/DeviceLink';
import {
  type DeviceIdentity,
  deviceIdentitySchema,
  type DeviceStatus,
} from '../../schemas/deviceProtocol';

import { toLinkError } from './bleErrors';
import {
  decodeInformationString,
  type DeviceReply,
  type DeviceRequest,
  MessageDecoder,
} from './codec';
import { RequestChannel } from './RequestChannel';
import {
  DEVICE_INFORMATION_SERVICE_UUID,
  FIRMWARE_CHARACTERISTIC_UUID,
  MESSAGE_CHARACTERISTIC_UUID,
  REQUEST_CHARACTERISTIC_UUID,
  SERIAL_CHARACTERISTIC_UUID,
  THERAPY_SERVICE_UUID,
} from './uuids';

const CONNECT_TIMEOUT_MS = 10_000;
/** iOS puts no timeout of its own on discovery and reads. */
const SETUP_TIMEOUT_MS = 15_000;
const DEFAULT_MTU = 23;
const REQUESTED_MTU = 517;
const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;

interface ConnectionListener {
  onStatus: (status: DeviceStatus) => void;
  /** Called only between a successful `openConnection` and `closeConnection`. */
  onLinkLoss: () => void;
}

/** One GATT connection to one unit. It is opened at most once. */
export class BleConnection {
  private readonly decoder = new MessageDecoder();
  private subscriptions: Subscription[] = [];
  /** Non-null exactly while the connection is open. */
  private channel: RequestChannel | null = null;
  private nativeConnect: Promise<unknown> | null = null;
  /** Set by the first failure or by `closeConnection`. */
  private terminalError: DeviceLinkError | null = null;

  constructor(
    private readonly manager: BleManager,
    private readonly bluetoothId: string,
    private readonly listener: ConnectionListener,
  ) {}

  /** After a rejection, the caller must still call `closeConnection`. */
  async openConnection(): Promise<DeviceIdentity> {
    this.throwIfEnded();
    this.nativeConnect = this.manager.connectToDevice(this.bluetoothId, {
      timeout: CONNECT_TIMEOUT_MS,
    });
    await this.nativeConnect;
    this.throwIfEnded();
    const { identity, packetSize } = await pTimeout(this.setUpGatt(), {
      milliseconds: SETUP_TIMEOUT_MS,
      message: new DeviceLinkError(LINK_ERROR_CODES.timeout),
    });
    this.throwIfEnded();
    this.channel = new RequestChannel(packetSize, (packet) => this.writePacket(packet));
    return identity;
  }

  /** Never rejects. Resolves once the unit can be connected again. */
  async closeConnection(): Promise<void> {
    const error = new DeviceLinkError(LINK_ERROR_CODES.linkLost);
    this.terminalError ??= error;
    this.channel?.rejectPendingRequests(error);
    this.channel = null;
    for (const subscription of this.subscriptions) subscription.remove();
    await pTimeout(this.cancelNativeConnection(), {
      milliseconds: CONNECT_TIMEOUT_MS,
      message: false,
    });
  }

  /** Returns null unless the connection is open. */
  sendRequest(request: DeviceRequest): Promise<DeviceReply> | null {
    return this.channel?.sendRequest(request) ?? null;
  }

  /** Reports a link loss if the connection is open, and otherwise fails `openConnection`. */
  failConnection(error = new DeviceLinkError(LINK_ERROR_CODES.linkLost)): void {
    if (this.terminalError) return;
    this.terminalError = error;
    if (this.channel) this.listener.onLinkLoss();
  }

  private async setUpGatt(): Promise<{ identity: DeviceIdentity; packetSize: number }> {
    await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.bluetoothId);
    // iOS negotiates by itself and returns the result. A unit may refuse Android's request.
    const { mtu } = await this.manager
      .requestMTUForDevice(this.bluetoothId, REQUESTED_MTU)
      .catch(() => ({ mtu: DEFAULT_MTU }));
    this.throwIfEnded();

    // Monitoring has no ready signal. The native queue enables it ahead of the two reads.
    this.subscribeToUnit();
    const identity = deviceIdentitySchema.safeParse({
      serial: await this.readInformationString(SERIAL_CHARACTERISTIC_UUID),
      firmware: await this.readInformationString(FIRMWARE_CHARACTERISTIC_UUID),
    });
    if (!identity.success) throw new DeviceLinkError('INVALID_IDENTITY');
    return {
      identity: identity.data,
      packetSize: Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES),
    };
  }

  private subscribeToUnit(): void {
    this.subscriptions = [
      this.manager.onDeviceDisconnected(this.bluetoothId, () => this.failConnection()),
      this.manager.monitorCharacteristicForDevice(
        this.bluetoothId,
        THERAPY_SERVICE_UUID,
        MESSAGE_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (error) this.failConnection(toLinkError(error));
          else if (characteristic?.value) this.handlePacket(toByteArray(characteristic.value));
        },
      ),
    ];
  }

  private handlePacket(packet: Uint8Array): void {
    // A removed monitor keeps delivering until the native side has cancelled it.
    if (this.terminalError) return;
    for (const message of this.decoder.decodePacket(packet)) {
      if ('id' in message) this.channel?.handleReply(message);
      else this.listener.onStatus(message);
    }
  }

  private writePacket(packet: Uint8Array): Promise<unknown> {
    return this.manager.writeCharacteristicWithResponseForDevice(
      this.bluetoothId,
      THERAPY_SERVICE_UUID,
      REQUEST_CHARACTERISTIC_UUID,
      fromByteArray(packet),
    );
  }

  private async readInformationString(characteristicUuid: string): Promise<string> {
    const { value } = await this.manager.readCharacteristicForDevice(
      this.bluetoothId,
      DEVICE_INFORMATION_SERVICE_UUID,
      characteristicUuid,
    );
    return decodeInformationString(toByteArray(value ?? ''));
  }

  private async cancelNativeConnection(): Promise<void> {
    if (!this.nativeConnect) return;
    const cancelConnection = (): Promise<unknown> =>
      this.manager.cancelDeviceConnection(this.bluetoothId);
    try {
      await cancelConnection();
    } catch {
      // Either the unit is already disconnected, or Android has not yet begun to connect: there,
      // connectToDevice first awaits isDeviceConnected, and then succeeds despite the cancellation.
      await this.nativeConnect.then(cancelConnection).catch(() => undefined);
    }
  }

  private throwIfEnded(): void {
    if (this.terminalError) throw this.terminalError;
  }
}
