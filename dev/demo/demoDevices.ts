import { least, sort } from 'd3-array';

import { estimateElectrodeLife, sumElectrodeMinutes } from '../../src/domain/electrodeLife';
import { getDeviceId } from '../../src/domain/recordIds';
import {
  buildDefaultTherapySettings,
  DEFAULT_THERAPY_PROGRAM,
} from '../../src/domain/therapyDefaults';
import type { Device } from '../../src/schemas/device';
import type { TherapySession } from '../../src/schemas/therapySession';

import type { DemoUnit } from './demoDay';
import type { RecordsByTable } from './demoHistory';
import { createDemoId } from './seededRandom';

const TARGET_REMAINING_DAYS = 9;
const MAX_ELECTRODE_SESSION_COUNT = 6;

export interface DemoPairing {
  unit: DemoUnit;
  pairedAt: number;
}

interface DeviceOptions {
  userId: string;
  /** Oldest first; the last one is the paired device. */
  pairings: readonly DemoPairing[];
  sessions: readonly TherapySession[];
  nowMs: number;
}

export function generateDeviceRecords({
  userId,
  pairings,
  sessions,
  nowMs,
}: DeviceOptions): RecordsByTable<'devices' | 'calibrations' | 'therapySettings'> {
  return {
    devices: pairings.map(({ unit, pairedAt }, index) => {
      const unpairedAt = pairings[index + 1]?.pairedAt;
      const updatedAt = unpairedAt ?? nowMs;
      const device: Device = {
        id: getDeviceId(userId, unit.serial),
        userId,
        serial: unit.serial,
        firmware: unit.firmware,
        pairedAt,
        status: unpairedAt === undefined ? 'paired' : 'unpaired',
        batteryPct: 80,
        batteryUpdatedAt: updatedAt,
        electrodeInstalledAt: updatedAt,
        electrodeUsedMinutes: 0,
        updatedAt,
      };
      return addElectrodeUsage(device, sessions);
    }),
    calibrations: pairings.map(({ unit, pairedAt }) => ({
      id: createDemoId(`calibration/${userId}/${unit.serial}`),
      deviceId: getDeviceId(userId, unit.serial),
      thresholdLevel: unit.thresholdLevel,
      createdAt: pairedAt,
      result: 'success',
      updatedAt: pairedAt,
    })),
    therapySettings: pairings.map(({ unit, pairedAt }) => ({
      ...buildDefaultTherapySettings(getDeviceId(userId, unit.serial)),
      syncedToDevice: true,
      updatedAt: pairedAt,
    })),
  };
}

/** Dates the electrode from the session start that leaves nearest to `TARGET_REMAINING_DAYS`. */
function addElectrodeUsage(device: Device, sessions: readonly TherapySession[]): Device {
  const recentSessions = sort(
    sessions.filter(({ deviceId }) => deviceId === device.id),
    ({ startedAt }) => startedAt,
  ).slice(-MAX_ELECTRODE_SESSION_COUNT);
  const candidates = recentSessions.map(({ startedAt }) => {
    const candidate = { ...device, electrodeInstalledAt: startedAt };
    return { ...candidate, electrodeUsedMinutes: sumElectrodeMinutes(recentSessions, candidate) };
  });
  const nearestCandidate = least(candidates, (candidate) => {
    const { remainingDays } = estimateElectrodeLife({
      installedAt: candidate.electrodeInstalledAt,
      usedMinutes: candidate.electrodeUsedMinutes,
      sessionMinutes: DEFAULT_THERAPY_PROGRAM.sessionMinutes,
      nowMs: device.updatedAt,
    });
    return Math.abs(remainingDays - TARGET_REMAINING_DAYS);
  });
  return nearestCandidate ?? device;
}
