import { z } from 'zod';

import { timestampSchema } from './primitives';

const weatherFailureSchema = z.enum([
  'locationDenied',
  'locationUnavailable',
  'unknownZipCode',
  'requestFailed',
  'saveFailed',
]);

/** One attempt to fetch the weather. It stays on the phone. */
export const weatherFetchSchema = z.object({
  attemptedAt: timestampSchema,
  /** Null if the attempt used the phone's position. */
  zipCode: z.string().nullable(),
  failure: weatherFailureSchema.nullable(),
});

export type WeatherFailure = z.infer<typeof weatherFailureSchema>;
export type WeatherFetch = z.infer<typeof weatherFetchSchema>;
