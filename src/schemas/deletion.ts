import { z } from 'zod';

import { localDateSchema, syncedRecordSchema } from './primitives';

/** Marks a record as deleted as of `updatedAt`. `id` is the id of the deleted record. */
export const deletionSchema = syncedRecordSchema.extend({
  table: z.enum(['severityEntries', 'triggerTags']),
  /** The deleted check-in's date, which locates its storage partition; null for a tag. */
  date: localDateSchema.nullable(),
});

export type Deletion = z.infer<typeof deletionSchema>;
