import type { BleManager, State, Subscription } from 'react-native-ble-plx';

import * as uuids from '../../src/adapters/ble/uuids';
import { ListenerSet } from '../../src/ports/subscription';

import type { DeviceSimulator } from './DeviceSimulator';
import { FakeGattServer } from './FakeGattServer';

const ADVERTISING_INTERVAL_MS = 1000;

/** The values of react-native-ble-plx's `BleErrorCode`. */
export const BLE_ERROR_CODES = {
  cancelled: 2,
  connectionFailed: 200,
  disconnected: 201,
  alreadyConnected: 203,
  notConnected: 205,
  mtuChangeFailed: 206,
  writeFailed: 401,
  notifyFailed: 403,
  characteristicNotFound: 404,
  scanStartFailed: 600,
  locationOff: 601,
};

type NativeListener<Value> = (error: Error | null, value: Value | null) => void;
type OperationName = keyof BleManager;

/** The part of `BleManager` that `BleDeviceLink` calls, with one simulated unit as its peripheral. */
export class FakeBleManager {
  /** The connected unit's end of the link. */
  server: FakeGattServer | null = null;
  /** How long each operation takes. One that is not listed takes one microtask. */
  readonly delaysMs: Partial<Record<OperationName, number>> = {};
  readonly writtenPackets: Buffer[] = [];
  maxConcurrentOperationCount = 0;
  /** Like the library, a second `startDeviceScan` leaks the first listener. */
  readonly scanListeners: NativeListener<object>[] = [];

  private managerState: `${State}` = 'PoweredOn';
  private readonly stateListeners = new ListenerSet<`${State}`>();
  private readonly disconnectListeners = new ListenerSet();
  private monitorListener: NativeListener<{ value: string }> | null = null;
  private readonly injectedErrorCodes = new Map<OperationName, number>();
  private operationCount = 0;
  private isDiscovered = false;
  private advertisingTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly simulator: DeviceSimulator,
    private readonly maxMtu: number,
  ) {
    simulator.rangeListeners.subscribe((isInRange) => {
      if (!isInRange) this.closeServer();
    });
  }

  setState(state: `${State}`): void {
    this.managerState = state;
    this.stateListeners.emit(state);
    if (state !== 'PoweredOn') this.closeServer();
  }

  failNextOperation(name: OperationName, errorCode: number): void {
    this.injectedErrorCodes.set(name, errorCode);
  }

  failScan(errorCode: number): void {
    for (const listener of [...this.scanListeners]) listener(createBleError(errorCode), null);
  }

  failMonitor(errorCode: number): void {
    const listener = this.monitorListener;
    this.monitorListener = null;
    listener?.(createBleError(errorCode), null);
  }

  onStateChange(listener: (state: `${State}`) => void, emitCurrentState = false): Subscription {
    if (emitCurrentState) void Promise.resolve().then(() => listener(this.managerState));
    return { remove: this.stateListeners.subscribe(listener) };
  }

  async startDeviceScan(
    serviceUuids: string[],
    _options: object,
    listener: NativeListener<object>,
  ): Promise<void> {
    this.scanListeners.push(listener);
    this.advertisingTimer = setInterval(() => {
      if (!this.isUnitReachable() || !serviceUuids.includes(uuids.THERAPY_SERVICE_UUID)) return;
      const { bluetoothId, name, rssi } = this.simulator.unit;
      listener(null, { id: bluetoothId, name: null, localName: name, rssi });
    }, ADVERTISING_INTERVAL_MS);
  }

  async stopDeviceScan(): Promise<void> {
    this.scanListeners.pop();
    clearInterval(this.advertisingTimer);
  }

  /** As on Android, a cancellation cannot reach a connection attempt that has only just begun. */
  async connectToDevice(bluetoothId: string): Promise<void> {
    await this.runOperation('connectToDevice');
    if (this.server) throw createBleError(BLE_ERROR_CODES.alreadyConnected);
    if (!this.isUnitReachable() || bluetoothId !== this.simulator.unit.bluetoothId) {
      this.disconnectListeners.emit();
      throw createBleError(BLE_ERROR_CODES.connectionFailed);
    }
    this.isDiscovered = false;
    this.server = new FakeGattServer(this.simulator);
  }

  async cancelDeviceConnection(): Promise<void> {
    if (!this.server) throw createBleError(BLE_ERROR_CODES.notConnected);
    this.closeServer();
  }

  onDeviceDisconnected(_bluetoothId: string, listener: () => void): Subscription {
    return { remove: this.disconnectListeners.subscribe(listener) };
  }

  async discoverAllServicesAndCharacteristicsForDevice(): Promise<void> {
    await this.runGattOperation('discoverAllServicesAndCharacteristicsForDevice');
    this.isDiscovered = true;
  }

  async requestMTUForDevice(_bluetoothId: string, mtu: number): Promise<{ mtu: number }> {
    const server = await this.runGattOperation('requestMTUForDevice');
    server.mtu = Math.min(mtu, this.maxMtu);
    return { mtu: server.mtu };
  }

  async readCharacteristicForDevice(
    _bluetoothId: string,
    serviceUuid: string,
    characteristicUuid: string,
  ): Promise<{ value: string }> {
    await this.runGattOperation('readCharacteristicForDevice');
    const { serial, firmware } = this.simulator.unit;
    const text = { '00002a25': serial, '00002a26': firmware }[characteristicUuid.slice(0, 8)];
    this.requireCharacteristic(serviceUuid.startsWith('0000180a') && text !== undefined);
    return { value: Buffer.from(text ?? '').toString('base64') };
  }

  async writeCharacteristicWithResponseForDevice(
    _bluetoothId: string,
    _serviceUuid: string,
    characteristicUuid: string,
    base64Value: string,
  ): Promise<void> {
    const server = await this.runGattOperation('writeCharacteristicWithResponseForDevice');
    this.requireCharacteristic(characteristicUuid === uuids.REQUEST_CHARACTERISTIC_UUID);
    const packet = Buffer.from(base64Value, 'base64');
    if (packet.length > server.getPacketSize()) throw createBleError(BLE_ERROR_CODES.writeFailed);
    this.writtenPackets.push(packet);
    server.receivePacket(packet);
  }

  monitorCharacteristicForDevice(
    _bluetoothId: string,
    _serviceUuid: string,
    characteristicUuid: string,
    listener: NativeListener<{ value: string }>,
  ): Subscription {
    this.requireCharacteristic(characteristicUuid === uuids.MESSAGE_CHARACTERISTIC_UUID);
    this.monitorListener = listener;
    if (this.server) {
      this.server.onNotification = (packet) =>
        this.monitorListener?.(null, { value: packet.toString('base64') });
    }
    return { remove: () => this.failMonitor(BLE_ERROR_CODES.cancelled) };
  }

  private async runGattOperation(name: OperationName): Promise<FakeGattServer> {
    const { server } = this;
    if (!server) throw createBleError(BLE_ERROR_CODES.notConnected);
    await this.runOperation(name);
    if (this.server !== server) throw createBleError(BLE_ERROR_CODES.disconnected);
    return server;
  }

  private async runOperation(name: OperationName): Promise<void> {
    const delayMs = this.delaysMs[name];
    this.operationCount += 1;
    this.maxConcurrentOperationCount = Math.max(
      this.maxConcurrentOperationCount,
      this.operationCount,
    );
    await new Promise<void>((resolve) => (delayMs ? setTimeout(resolve, delayMs) : resolve()));
    this.operationCount -= 1;

    const errorCode = this.injectedErrorCodes.get(name);
    this.injectedErrorCodes.delete(name);
    if (errorCode !== undefined) throw createBleError(errorCode);
  }

  private requireCharacteristic(isPresent: boolean): void {
    if (!this.isDiscovered || !isPresent) {
      throw createBleError(BLE_ERROR_CODES.characteristicNotFound);
    }
  }

  private isUnitReachable(): boolean {
    return this.simulator.isInRange && this.managerState === 'PoweredOn';
  }

  private closeServer(): void {
    if (!this.server) return;
    this.server.close();
    this.server = null;
    this.failMonitor(BLE_ERROR_CODES.disconnected);
    this.disconnectListeners.emit();
  }
}

function createBleError(errorCode: number): Error {
  return Object.assign(new Error(`BleError with errorCode ${errorCode}`), { errorCode });
}
