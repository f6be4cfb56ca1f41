import { getText } from '../../locales';
import type { CheckInErrorCode } from '../../schemas/checkInForm';
import { MAX_NOTE_LENGTH, MAX_SCORE, MAX_TAGS_PER_ENTRY } from '../../schemas/severityEntry';
import { MAX_TAG_LENGTH } from '../../schemas/triggerTag';

export function getErrorText(error: { message?: string }): string {
  return getText(`checkIn.errors.${error.message as CheckInErrorCode}`, {
    maxScore: MAX_SCORE,
    maxTagLength: MAX_TAG_LENGTH,
    maxTagCount: MAX_TAGS_PER_ENTRY,
    maxNoteLength: MAX_NOTE_LENGTH,
  });
}
