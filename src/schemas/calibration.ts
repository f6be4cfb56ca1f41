import { z } from 'zod';

import { idSchema, levelSchema, syncedRecordSchema, timestampSchema } from './primitives';

export const calibrationSchema = syncedRecordSchema.extend({
  deviceId: idSchema,
  thresholdLevel: levelSchema,
  createdAt: timestampSchema,
  result: z.enum(['success', 'aborted']),
});

export type Calibration = z.infer<typeof calibrationSchema>;
