import { getSessionSpanOnDate } from '../../domain/therapyMinutes';
import type { LocalDate } from '../../schemas/primitives';
import type { TherapySession } from '../../schemas/therapySession';

import type { StripSession } from './DayStrip';

export function toStripSession(session: TherapySession, date: LocalDate): StripSession {
  return {
    ...getSessionSpanOnDate(session, date),
    appearance: session.endReason === 'disconnected' ? 'provisional' : 'full',
  };
}
