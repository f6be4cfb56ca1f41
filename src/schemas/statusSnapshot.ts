import type { z } from 'zod';

import { deviceStatusSchema } from './deviceProtocol';
import { timestampSchema } from './primitives';

/** A device status whose countdowns are converted to wall-clock deadlines. */
export const statusSnapshotSchema = deviceStatusSchema
  .omit({ remainingSec: true, nextStartSec: true })
  .extend({
    receivedAt: timestampSchema,
    endsAt: timestampSchema.nullable(),
    nextStartAt: timestampSchema.nullable(),
  });

export type StatusSnapshot = z.infer<typeof statusSnapshotSchema>;
