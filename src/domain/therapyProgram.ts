import {
  type TherapyProgram,
  therapyProgramSchema,
  type TherapySettings,
} from '../schemas/therapySettings';

const PROGRAM_FIELD_NAMES = therapyProgramSchema.keyof().options;

export function isSameProgram(first: TherapyProgram, second: TherapyProgram): boolean {
  return PROGRAM_FIELD_NAMES.every((name) => first[name] === second[name]);
}

/**
 * Settings pulled from another phone also count as pending until the device confirms them here.
 * `confirmedProgram` is null on a phone that has not yet written a program.
 */
export function isProgramPending(
  settings: TherapySettings,
  confirmedProgram: TherapyProgram | null,
): boolean {
  return (
    !settings.syncedToDevice ||
    (confirmedProgram !== null && !isSameProgram(settings, confirmedProgram))
  );
}
