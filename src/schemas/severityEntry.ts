import { z } from 'zod';

import { idSchema, localDateSchema, syncedRecordSchema } from './primitives';
import { tagLabelSchema } from './triggerTag';

export const MAX_SCORE = 10;
export const MAX_NOTE_LENGTH = 500;
export const MAX_TAGS_PER_ENTRY = 50;
export const SCORE_NAMES = ['pain', 'fatigue', 'sleep', 'activity', 'mood'] as const;

/** 0 is no problem and 10 is the worst, for all five scores. */
export const scoreSchema = z.int().min(0).max(MAX_SCORE);

export const severityEntrySchema = syncedRecordSchema.extend({
  userId: idSchema,
  date: localDateSchema,
  pain: scoreSchema,
  fatigue: scoreSchema,
  sleep: scoreSchema,
  activity: scoreSchema,
  mood: scoreSchema,
  total: scoreSchema,
  triggerTags: z.array(tagLabelSchema).max(MAX_TAGS_PER_ENTRY),
  note: z.string().max(MAX_NOTE_LENGTH),
});

export type ScoreName = (typeof SCORE_NAMES)[number];
export type SeverityEntry = z.infer<typeof severityEntrySchema>;
