import { z } from 'zod';

import {
  idSchema,
  levelSchema,
  minuteCountSchema,
  syncedRecordSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './primitives';

export const endReasonSchema = z.enum([
  'completed',
  'user_stop',
  'low_battery',
  'electrode_off',
  'disconnected',
]);

export const therapySessionSchema = syncedRecordSchema.extend({
  deviceId: idSchema,
  /** Never changes after the first save: it selects the storage partition. */
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  plannedMinutes: minuteCountSchema,
  actualMinutes: minuteCountSchema,
  meanLevel: levelSchema,
  /** Null while the session is running. */
  endReason: endReasonSchema.nullable(),
  /** `app` is a provisional record; `device` comes from the authoritative device log. */
  source: z.enum(['app', 'device']),
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

export type EndReason = z.infer<typeof endReasonSchema>;
export type TherapySession = z.infer<typeof therapySessionSchema>;
