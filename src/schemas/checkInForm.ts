import { z } from 'zod';

import { type LocalDate, localDateSchema } from './primitives';
import { MAX_NOTE_LENGTH, MAX_TAGS_PER_ENTRY, scoreSchema } from './severityEntry';
import { MAX_TAG_LENGTH, normalizeTagLabel } from './triggerTag';

/** The message of each issue is one of these codes, which the locale catalogue words. */
export type CheckInErrorCode =
  'futureDate' | 'missingScore' | 'invalidScore' | 'tagTooLong' | 'tooManyTags' | 'noteTooLong';

function toErrorParams(error: CheckInErrorCode): { error: CheckInErrorCode } {
  return { error };
}

const scoreInputSchema = z.number(toErrorParams('invalidScore')).nullable();

/** The fields that differ from the stored entry. Their values need not be valid yet. */
export const checkInDraftSchema = z
  .object({
    pain: scoreInputSchema,
    fatigue: scoreInputSchema,
    sleep: scoreInputSchema,
    activity: scoreInputSchema,
    mood: scoreInputSchema,
    triggerTags: z.array(z.string()),
    /** A tag that has been typed and not yet added. */
    newTag: z.string(),
    note: z.string(),
  })
  .partial();

const scoreFieldSchema = scoreInputSchema
  .pipe(z.number(toErrorParams('missingScore')))
  .refine((score) => scoreSchema.safeParse(score).success, toErrorParams('invalidScore'));

const checkInFormSchema = z.object({
  date: localDateSchema,
  pain: scoreFieldSchema,
  fatigue: scoreFieldSchema,
  sleep: scoreFieldSchema,
  activity: scoreFieldSchema,
  mood: scoreFieldSchema,
  triggerTags: z.array(z.string()).max(MAX_TAGS_PER_ENTRY, toErrorParams('tooManyTags')),
  newTag: z.string().overwrite(normalizeTagLabel).max(MAX_TAG_LENGTH, toErrorParams('tagTooLong')),
  note: z.string().max(MAX_NOTE_LENGTH, toErrorParams('noteTooLong')).trim(),
});

export function createCheckInFormSchema(today: LocalDate): typeof checkInFormSchema {
  return checkInFormSchema
    .extend({ date: localDateSchema.refine((date) => date <= today, toErrorParams('futureDate')) })
    .refine(({ triggerTags, newTag }) => newTag === '' || triggerTags.length < MAX_TAGS_PER_ENTRY, {
      ...toErrorParams('tooManyTags'),
      path: ['newTag'],
    });
}

export type CheckInDraft = z.infer<typeof checkInDraftSchema>;
export type CheckInFormValues = z.input<typeof checkInFormSchema>;
export type ValidCheckIn = z.output<typeof checkInFormSchema>;
