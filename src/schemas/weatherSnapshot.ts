import { z } from 'zod';

import {
  idSchema,
  percentSchema,
  syncedRecordSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './primitives';

/** A null field is a missing reading. Pressure is sea-level pressure. */
export const weatherReadingSchema = z.object({
  tempC: z.number().min(-100).max(70).nullable(),
  humidityPct: percentSchema.nullable(),
  pressureHpa: z.number().min(800).max(1100).nullable(),
  pressureChange24h: z.number().min(-200).max(200).nullable(),
});

export const weatherSnapshotSchema = syncedRecordSchema.extend({
  ...weatherReadingSchema.shape,
  userId: idSchema,
  observedAt: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

export type WeatherReading = z.infer<typeof weatherReadingSchema>;
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;
