import type { StatusSnapshot } from '../schemas/statusSnapshot';
import type { EndReason, TherapySession } from '../schemas/therapySession';

import { MIN_START_BATTERY_PCT } from './battery';
import { clampNumber } from './numbers';
import { MS_PER_MINUTE } from './timeUnits';

const OVERLAP_TOLERANCE_MS = 2 * MS_PER_MINUTE;
const COMPLETION_TOLERANCE_MS = 5000;

export function getPlannedEnd(session: TherapySession): number {
  return session.startedAt + session.plannedMinutes * MS_PER_MINUTE;
}

export function isSessionOfStatus(session: TherapySession, status: StatusSnapshot): boolean {
  return (
    status.endsAt !== null &&
    Math.abs(status.endsAt - getPlannedEnd(session)) <= OVERLAP_TOLERANCE_MS
  );
}

export function getElapsedMinutes(session: TherapySession, nowMs: number): number {
  return clampNumber(
    Math.round((nowMs - session.startedAt) / MS_PER_MINUTE),
    0,
    session.plannedMinutes,
  );
}

export function closeSession(
  session: TherapySession,
  endReason: EndReason,
  nowMs: number,
): TherapySession {
  return {
    ...session,
    endReason,
    endedAt: clampNumber(nowMs, session.startedAt, getPlannedEnd(session)),
    actualMinutes: getElapsedMinutes(session, nowMs),
  };
}

/** Why `session` ended, judged by the first status after it. The device's log replaces this. */
export function inferEndReason(session: TherapySession, status: StatusSnapshot): EndReason {
  if (status.receivedAt >= getPlannedEnd(session) - COMPLETION_TOLERANCE_MS) return 'completed';
  if (!status.electrodeOk) return 'electrode_off';
  return status.batteryPct < MIN_START_BATTERY_PCT ? 'low_battery' : 'user_stop';
}

/** True if `sessions` has a device record of the same device that overlaps `appSession`. */
export function isSupersededByLog(
  appSession: TherapySession,
  sessions: readonly TherapySession[],
): boolean {
  const startMs = appSession.startedAt - OVERLAP_TOLERANCE_MS;
  const endMs = (appSession.endedAt ?? getPlannedEnd(appSession)) + OVERLAP_TOLERANCE_MS;
  return sessions.some(
    (logged) =>
      logged.startedAt <= endMs &&
      (logged.endedAt ?? logged.startedAt) >= startMs &&
      logged.source === 'device' &&
      logged.deviceId === appSession.deviceId,
  );
}

export function omitSupersededSessions(
  sessions: readonly TherapySession[],
  runningSessionId: string | null,
): TherapySession[] {
  return sessions.filter(
    (session) =>
      session.source === 'device' ||
      session.id === runningSessionId ||
      !isSupersededByLog(session, sessions),
  );
}
