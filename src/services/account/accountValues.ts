import { z } from 'zod';

import type { AuthUser } from '../../ports/AuthClient';
import type { LocalValueDefinition } from '../../repositories/LocalValueRepository';

export const SIGNED_IN_USER_VALUE: LocalValueDefinition<AuthUser | null> = {
  name: 'signedInUser',
  schema: z.object({ uid: z.string(), email: z.string() }).nullable(),
  defaultValue: null,
};

export interface UserCleanup {
  uid: string;
  /** False keeps changes that are not backed up for the user's next sign-in. */
  shouldRemoveData: boolean;
}

/** Set from the start of a sign-out or wipe to its end, so that the next start can finish it. */
export const PENDING_CLEANUP_VALUE: LocalValueDefinition<UserCleanup | null> = {
  name: 'pendingCleanup',
  schema: z.object({ uid: z.string(), shouldRemoveData: z.boolean() }).nullable(),
  defaultValue: null,
};

/** Stored per user. True from the first `deleteAccount` call, whose response may be lost. */
export const IS_DELETION_PENDING_VALUE: LocalValueDefinition<boolean> = {
  name: 'account/isDeletionPending',
  schema: z.boolean(),
  defaultValue: false,
};
