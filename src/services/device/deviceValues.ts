import { z } from 'zod';

import type { LocalValueDefinition } from '../../repositories/LocalValueRepository';
import { idSchema, localDateSchema, timestampSchema } from '../../schemas/primitives';
import { statusSnapshotSchema } from '../../schemas/statusSnapshot';
import { therapyProgramSchema } from '../../schemas/therapySettings';

function defineDeviceValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
): (deviceId: string) => LocalValueDefinition<Value | null> {
  const nullableSchema = schema.nullable();
  return (deviceId) => ({
    name: `devices/${deviceId}/${name}`,
    schema: nullableSchema,
    defaultValue: null,
  });
}

export const getBluetoothIdValue = defineDeviceValue('bluetoothId', z.string());
export const getStatusValue = defineDeviceValue('status', statusSnapshotSchema);
export const getConfirmedProgramValue = defineDeviceValue('confirmedProgram', therapyProgramSchema);
export const getLogCursorValue = defineDeviceValue('logCursor', z.string());
export const getLastDownloadValue = defineDeviceValue('lastDownloadAt', timestampSchema);

/** Locates the app records that have been neither replaced by the log nor queued for backup. */
export const PROVISIONAL_SESSIONS_VALUE: LocalValueDefinition<{ id: string; date: string }[]> = {
  name: 'provisionalSessions',
  schema: z.array(z.object({ id: idSchema, date: localDateSchema })),
  defaultValue: [],
};
