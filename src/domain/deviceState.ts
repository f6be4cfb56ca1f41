import type { Calibration } from '../schemas/calibration';
import type { Device } from '../schemas/device';
import type { BluetoothState } from '../schemas/deviceProtocol';
import type { TherapySettings } from '../schemas/therapySettings';

export interface PairedDevice {
  device: Device;
  settings: TherapySettings;
  /** The latest successful calibration. */
  calibration: Calibration | null;
}

type BluetoothProblem = Exclude<BluetoothState, 'ready'>;

export type ConnectionState = 'connecting' | 'connected' | 'outOfRange' | BluetoothProblem;

export type SessionCommandName = 'start' | 'stop';

export interface CommandFailure {
  commandName: SessionCommandName;
  code: string;
  /** True until a status shows whether the device ran the command. */
  isUnconfirmed: boolean;
}
