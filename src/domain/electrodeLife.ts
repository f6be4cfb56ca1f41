import { sum } from 'd3-array';

import type { Device } from '../schemas/device';
import type { TherapySession } from '../schemas/therapySession';

import { clampNumber } from './numbers';
import { MS_PER_DAY, MS_PER_MINUTE } from './timeUnits';

export const ELECTRODE_LIFE_DAYS = 14;
export const ELECTRODE_LIFE_MINUTES = 1200;
const WARNING_DAYS = 2;

interface ElectrodeUsage {
  installedAt: number;
  usedMinutes: number;
  sessionMinutes: number;
  nowMs: number;
}

export interface ElectrodeLife {
  /** Not rounded. */
  remainingDays: number;
  remainingSessionCount: number;
  isReplacementDue: boolean;
}

export function estimateElectrodeLife({
  installedAt,
  usedMinutes,
  sessionMinutes,
  nowMs,
}: ElectrodeUsage): ElectrodeLife {
  const ageDays = Math.max(0, nowMs - installedAt) / MS_PER_DAY;
  const remainingMinutes = Math.max(0, ELECTRODE_LIFE_MINUTES - usedMinutes);
  const minutesPerDay = Math.max(
    ELECTRODE_LIFE_MINUTES / ELECTRODE_LIFE_DAYS,
    usedMinutes / Math.max(1, ageDays),
  );
  const remainingDays = Math.max(
    0,
    Math.min(ELECTRODE_LIFE_DAYS - ageDays, remainingMinutes / minutesPerDay),
  );
  return {
    remainingDays,
    remainingSessionCount: Math.floor(remainingMinutes / sessionMinutes),
    isReplacementDue: remainingDays <= WARNING_DAYS,
  };
}

/** The minutes in the log of `device` that fall after `electrodeInstalledAt`. */
export function sumElectrodeMinutes(sessions: readonly TherapySession[], device: Device): number {
  const loggedSessions = sessions.filter(
    ({ source, deviceId }) => source === 'device' && deviceId === device.id,
  );
  return sum(loggedSessions, ({ startedAt, actualMinutes }) => {
    const minutesBeforeInstall = Math.round(
      (device.electrodeInstalledAt - startedAt) / MS_PER_MINUTE,
    );
    return actualMinutes - clampNumber(minutesBeforeInstall, 0, actualMinutes);
  });
}
