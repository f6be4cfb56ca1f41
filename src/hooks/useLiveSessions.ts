import { getElapsedMinutes } from '../domain/provisionalSession';
import type { TherapySession } from '../schemas/therapySession';

import { useCurrentMinuteMs } from './useClockValue';

/** `sessions`, with the `actualMinutes` of a running one updated every minute. */
export function useLiveSessions(sessions: readonly TherapySession[]): TherapySession[] {
  const nowMs = useCurrentMinuteMs();
  return sessions.map((session) =>
    session.endReason === null
      ? { ...session, actualMinutes: getElapsedMinutes(session, nowMs) }
      : session,
  );
}
