import { z } from 'zod';

import { idSchema, syncedRecordSchema } from './primitives';

export const MAX_TAG_LENGTH = 30;

/** Soft hyphen, zero-width space, direction marks, word joiner and object replacement character. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufffc]/g;

/** The label as it is stored and shown: Unicode-normalized, trimmed, with single spaces. */
export function normalizeTagLabel(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ');
}

export const tagLabelSchema = z.string().min(1).max(MAX_TAG_LENGTH);

export const triggerTagSchema = syncedRecordSchema.extend({
  userId: idSchema,
  label: tagLabelSchema,
});

export type TriggerTag = z.infer<typeof triggerTagSchema>;
