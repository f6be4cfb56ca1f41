import { z } from 'zod';

import { idSchema, syncedRecordSchema, timeHHmmSchema, timestampSchema } from './primitives';

export const MIN_INTENSITY_OFFSET = -10;
export const MAX_INTENSITY_OFFSET = 10;
export const MIN_GAP_MINUTES = 30;
export const MAX_GAP_MINUTES = 120;

export const intensityOffsetSchema = z.int().min(MIN_INTENSITY_OFFSET).max(MAX_INTENSITY_OFFSET);

/** The fields of the Therapy settings screen that the device runs by. */
export const therapyProgramSchema = z.object({
  pattern: z.enum(['standard', 'pulse', 'modulated']),
  sleepMode: z.enum(['off', 'low', 'none']),
  sessionMinutes: z.literal([30, 60]),
  gapMinutes: z.int().min(MIN_GAP_MINUTES).max(MAX_GAP_MINUTES),
  nightStart: timeHHmmSchema,
  nightEnd: timeHHmmSchema,
});

/** One record per device: `id` equals `deviceId`. */
export const therapySettingsSchema = syncedRecordSchema
  .extend({
    ...therapyProgramSchema.shape,
    deviceId: idSchema,
    intensityOffset: intensityOffsetSchema,
    weatherAdjust: z.boolean(),
    /** When the user last applied a weather increase. */
    weatherAppliedAt: timestampSchema.nullable(),
    /** The offset to return to while a weather increase is in place; otherwise null. */
    offsetBeforeWeather: intensityOffsetSchema.nullable(),
    syncedToDevice: z.boolean(),
  })
  .refine((settings) => settings.nightStart !== settings.nightEnd, {
    path: ['nightEnd'],
    message: 'nightEnd must differ from nightStart',
  });

export type TherapyProgram = z.infer<typeof therapyProgramSchema>;
export type TherapySettings = z.infer<typeof therapySettingsSchema>;
