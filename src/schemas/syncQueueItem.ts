import { z } from 'zod';

import { idSchema } from './primitives';
import { TABLE_NAMES } from './tables';

/**
 * `unauthorized`: the rules deny the user all access. `rejected`: they deny one record.
 * `internal`: a failure on the phone, such as full storage.
 */
const syncFailureSchema = z.enum([
  'unavailable',
  'timeout',
  'unauthorized',
  'rejected',
  'internal',
]);

export const syncQueueItemSchema = z.object({
  /** `{table}/{recordId}`: the queue holds one item per record. */
  id: z.string(),
  table: z.enum(TABLE_NAMES),
  recordId: idSchema,
  /** The last operation begun. It may not have completed, so a push sends what is stored. */
  op: z.enum(['upsert', 'delete']),
  attempts: z.int().min(0),
  lastError: syncFailureSchema.nullable(),
});

export type SyncFailure = z.infer<typeof syncFailureSchema>;
export type SyncQueueItem = z.infer<typeof syncQueueItemSchema>;
