import type {
  BluetoothState,
  CommandOutcome,
  DeviceCommand,
  DeviceIdentity,
  DeviceStatus,
  LoggedSession,
  LoggedSleepNight,
} from '../schemas/deviceProtocol';

import type { Unsubscribe } from './subscription';

export const COMMAND_TIMEOUT_MS = 5000;

/** Codes that the link itself produces. Any other code comes from the device or the platform. */
export const LINK_ERROR_CODES = {
  timeout: 'TIMEOUT',
  linkLost: 'LINK_LOST',
  notConnected: 'NOT_CONNECTED',
  locationOff: 'LOCATION_OFF',
} as const;

export class DeviceLinkError extends Error {
  override readonly name = 'DeviceLinkError';

  constructor(readonly code: string) {
    super(`Device link operation failed with code ${code}`);
  }
}

export interface DiscoveredDevice {
  /** Valid on this phone only. A unit is identified by its serial. */
  bluetoothId: string;
  name: string | null;
  rssi: number | null;
}

export interface LogPage {
  sessions: LoggedSession[];
  sleepNights: LoggedSleepNight[];
  /** Entries of this page that failed validation and were skipped. */
  invalidCount: number;
  /** Opaque. The device answers a cursor that it does not know from the start of its log. */
  nextCursor: string;
  /** Entries after this page; 0 on the last page. */
  remainingCount: number;
}

/**
 * One connection to one unit. Requests are written one at a time, in call order. A request does
 * not wait for the reply to an earlier one, so that `stop` is never held up by a lost reply.
 */
export interface DeviceLink {
  /** Shows the system prompt if it is needed, and resolves to the state afterwards. */
  requestPermission(): Promise<BluetoothState>;
  getBluetoothState(): Promise<BluetoothState>;
  subscribeToBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;

  /** `onDevice` may report a unit repeatedly. Scans may overlap; each is stopped separately. */
  startScan(
    onDevice: (device: DiscoveredDevice) => void,
    onError: (error: DeviceLinkError) => void,
  ): Unsubscribe;

  /** Replaces any existing connection. Rejects with `DeviceLinkError`. */
  connect(bluetoothId: string): Promise<DeviceIdentity>;
  /** Also cancels a pending `connect`. Never rejects, and notifies no link-loss listener. */
  disconnect(): Promise<void>;
  subscribeToLinkLoss(listener: () => void): Unsubscribe;

  /**
   * The device notifies when a field other than the two countdowns changes. The status that a
   * command causes is delivered before that command's outcome.
   */
  subscribeToStatus(listener: (status: DeviceStatus) => void): Unsubscribe;
  /** Asks for a status notification, which is delivered before the outcome. Never rejects. */
  requestStatus(): Promise<CommandOutcome>;

  /** Never rejects and never retries. */
  sendCommand(command: DeviceCommand): Promise<CommandOutcome>;
  /** Reads the entries after `cursor`, oldest first. Rejects with `DeviceLinkError`. */
  readLogPage(cursor: string | null): Promise<LogPage>;
}
