import type { StatusSnapshot } from '../schemas/statusSnapshot';
import type { TherapyProgram } from '../schemas/therapySettings';

import { MIN_START_BATTERY_PCT } from './battery';
import { isInNightWindow } from './nightWindow';

export type StartBlock =
  | 'notConnected'
  | 'deviceOff'
  | 'notCalibrated'
  | 'alreadyRunning'
  | 'lowBattery'
  | 'electrodeOff'
  | 'night';

interface StartConditions {
  /** Null unless the device is connected. */
  liveStatus: StatusSnapshot | null;
  isCalibrated: boolean;
  program: TherapyProgram;
  timeHHmm: string;
}

export function findStartBlock({
  liveStatus,
  isCalibrated,
  program,
  timeHHmm,
}: StartConditions): StartBlock | null {
  if (!liveStatus) return 'notConnected';
  if (liveStatus.state === 'off') return 'deviceOff';
  if (!isCalibrated) return 'notCalibrated';
  if (liveStatus.state === 'running') return 'alreadyRunning';
  if (liveStatus.batteryPct < MIN_START_BATTERY_PCT) return 'lowBattery';
  if (!liveStatus.electrodeOk) return 'electrodeOff';
  if (program.sleepMode === 'none' && isInNightWindow(timeHHmm, program)) return 'night';
  return null;
}
