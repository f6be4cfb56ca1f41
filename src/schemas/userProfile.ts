import { z } from 'zod';

import { syncedRecordSchema, timeHHmmSchema, timestampSchema } from './primitives';

export const userProfileSchema = syncedRecordSchema.extend({
  authSubject: z.string().min(1).max(128),
  createdAt: timestampSchema,
  timezone: z.string().min(1).max(64),
  zipCode: z
    .string()
    .regex(/^\d{5}$/)
    .nullable(),
  reminderTime: timeHHmmSchema.nullable(),
  disclaimerAcceptedAt: timestampSchema,
});

export type UserProfile = z.infer<typeof userProfileSchema>;
