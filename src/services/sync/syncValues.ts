import { z } from 'zod';

import type { LocalValueDefinition } from '../../repositories/LocalValueRepository';
import { timestampSchema } from '../../schemas/primitives';

/** True once this phone holds the profile, devices, calibrations and settings of the cloud. */
export const IS_CORE_RESTORED_VALUE: LocalValueDefinition<boolean> = {
  name: 'sync/isCoreRestored',
  schema: z.boolean(),
  defaultValue: false,
};

/** True from the end of the core restore until the history has been pulled to its end. */
export const IS_HISTORY_PENDING_VALUE: LocalValueDefinition<boolean> = {
  name: 'sync/isHistoryPending',
  schema: z.boolean(),
  defaultValue: false,
};

export const LAST_BACKUP_VALUE: LocalValueDefinition<number | null> = {
  name: 'sync/lastBackupAt',
  schema: timestampSchema.nullable(),
  defaultValue: null,
};
