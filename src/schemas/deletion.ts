import { z } from 'zod';

import { localDateSchema, syncedRecordSchema } from './primitives';

export const DELETABLE_TABLE_NAMES = ['severityEntries', 'triggerTags'] as const;

/** Marks a record as deleted as of `updatedAt`. `id` is the id of the deleted record. */
export const deletionSchema = syncedRecordSchema
  .extend({
    table: z.enum(DELETABLE_TABLE_NAMES),
    /** The deleted check-in's date, which locates its storage partition; null for a tag. */
    date: localDateSchema.nullable(),
  })
  .refine(({ table, date }) => (table === 'triggerTags') === (date === null), {
    path: ['date'],
    message: 'date must be null if and only if table is triggerTags',
  });

export type Deletion = z.infer<typeof deletionSchema>;
