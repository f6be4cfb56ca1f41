import { z } from 'zod';

import { idSchema } from './primitives';
import { TABLE_NAMES } from './tables';

export const syncQueueItemSchema = z.object({
  /** `{table}/{recordId}`: the queue holds one item per record. */
  id: z.string(),
  table: z.enum(TABLE_NAMES),
  recordId: idSchema,
  op: z.enum(['upsert', 'delete']),
  attempts: z.int().min(0),
  lastError: z.string().nullable(),
});

export type SyncQueueItem = z.infer<typeof syncQueueItemSchema>;
