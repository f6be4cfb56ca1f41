import { z } from 'zod';

import type { AuthUser } from '../../ports/AuthClient';
import type { LocalValueDefinition } from '../../repositories/LocalValueRepository';

export const SIGNED_IN_USER_VALUE: LocalValueDefinition<AuthUser | null> = {
  name: 'signedInUser',
  schema: z.object({ uid: z.string(), email: z.string() }).nullable(),
  defaultValue: null,
};
