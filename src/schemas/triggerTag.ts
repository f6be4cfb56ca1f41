import { z } from 'zod';

import { idSchema, syncedRecordSchema } from './primitives';

export const MAX_TAG_LENGTH = 30;

export const tagLabelSchema = z.string().min(1).max(MAX_TAG_LENGTH);

export const triggerTagSchema = syncedRecordSchema.extend({
  userId: idSchema,
  label: tagLabelSchema,
});

export type TriggerTag = z.infer<typeof triggerTagSchema>;
