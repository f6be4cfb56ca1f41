import type { StatusSnapshot } from '../schemas/statusSnapshot';

import { MIN_START_BATTERY_PCT } from './battery';

export type CalibrationBlock = 'notConnected' | 'deviceOff' | 'lowBattery' | 'electrodeOff';

/** Why the device cannot give test pulses. `liveStatus` is null unless it is connected. */
export function findCalibrationBlock(liveStatus: StatusSnapshot | null): CalibrationBlock | null {
  if (!liveStatus) return 'notConnected';
  if (liveStatus.state === 'off') return 'deviceOff';
  if (liveStatus.batteryPct < MIN_START_BATTERY_PCT) return 'lowBattery';
  return liveStatus.electrodeOk ? null : 'electrodeOff';
}
