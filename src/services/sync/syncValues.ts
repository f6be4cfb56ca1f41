import { z } from 'zod';

import type { LocalValueDefinition } from '../../repositories/LocalValueRepository';

/** True once this phone holds the profile, devices, calibrations and settings of the cloud. */
export const IS_CORE_RESTORED_VALUE: LocalValueDefinition<boolean> = {
  name: 'sync/isCoreRestored',
  schema: z.boolean(),
  defaultValue: false,
};
