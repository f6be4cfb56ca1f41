import { z } from 'zod';

import { timestampSchema } from './primitives';

/** A null `zipCode` stands for the phone's position. */
const weatherLocationSchema = z.object({ zipCode: z.string().nullable() });

const weatherFailureSchema = z.enum([
  'offline',
  'locationDenied',
  'locationUnavailable',
  'unknownZipCode',
  'requestFailed',
  'saveFailed',
]);

/** One attempt to fetch the weather. It stays on the phone. */
export const weatherFetchSchema = z.object({
  attemptedAt: timestampSchema,
  location: weatherLocationSchema,
  failure: weatherFailureSchema.nullable(),
});

export type WeatherLocation = z.infer<typeof weatherLocationSchema>;
export type WeatherFailure = z.infer<typeof weatherFailureSchema>;
export type WeatherFetch = z.infer<typeof weatherFetchSchema>;
