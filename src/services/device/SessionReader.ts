import { getElapsedMinutes, omitSupersededSessions } from '../../domain/provisionalSession';
import type { DateRange } from '../../schemas/primitives';
import type { TherapySession } from '../../schemas/therapySession';

import type { DeviceContext } from './deviceContext';

/** The one query for sessions, so that none is counted twice. */
export class SessionReader {
  constructor(private readonly context: Pick<DeviceContext, 'clock' | 'records' | 'store'>) {}

  /**
   * The sessions that touch `range`, or all of them, unordered. A running session has a null
   * `endReason`, and its minutes so far as `actualMinutes`.
   */
  async listSessions(range?: DateRange): Promise<TherapySession[]> {
    const { clock, records, store } = this.context;
    const stored = await (range
      ? records.listInRange('therapySessions', range)
      : records.listAll('therapySessions'));
    const { activeSession } = store.getState();
    const sessions = omitSupersededSessions(stored, activeSession?.id ?? null);
    if (activeSession?.endReason !== null) return sessions;

    const running = {
      ...activeSession,
      actualMinutes: getElapsedMinutes(activeSession, clock.getNowMs()),
    };
    return sessions.map((session) => (session.id === running.id ? running : session));
  }
}
