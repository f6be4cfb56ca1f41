import { z } from 'zod';

import type { AuthUser } from '../../ports/AuthClient';
import type { LocalValueDefinition } from '../../repositories/LocalValueRepository';

export const SIGNED_IN_USER_VALUE: LocalValueDefinition<AuthUser | null> = {
  name: 'signedInUser',
  schema: z.object({ uid: z.string(), email: z.string() }).nullable(),
  defaultValue: null,
};

const cleanupSchema = z.object({ uid: z.string(), isAccountDeleted: z.boolean() }).nullable();

/** Set from the start of a sign-out or wipe to its end, so that the next start can finish it. */
export const PENDING_CLEANUP_VALUE: LocalValueDefinition<z.infer<typeof cleanupSchema>> = {
  name: 'pendingCleanup',
  schema: cleanupSchema,
  defaultValue: null,
};

/** Set from the first `deleteAccount` call, whose response may be lost, until the sign-in ends. */
export const PENDING_DELETION_UID_VALUE: LocalValueDefinition<string | null> = {
  name: 'pendingDeletionUid',
  schema: z.string().nullable(),
  defaultValue: null,
};
