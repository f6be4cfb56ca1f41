import { z } from 'zod';

import { idSchema, percentSchema, syncedRecordSchema, timestampSchema } from './primitives';

export const deviceSchema = syncedRecordSchema.extend({
  userId: idSchema,
  serial: z.string().min(1).max(64),
  firmware: z.string().min(1).max(64),
  pairedAt: timestampSchema,
  status: z.enum(['paired', 'unpaired']),
  batteryPct: percentSchema,
  batteryUpdatedAt: timestampSchema,
  electrodeInstalledAt: timestampSchema,
  electrodeUsedMinutes: z.int().min(0),
});

export type Device = z.infer<typeof deviceSchema>;
