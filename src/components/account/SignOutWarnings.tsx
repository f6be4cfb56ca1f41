import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from '../../contexts/ServicesContext';
import { useAccountState } from '../../hooks/useAccountState';
import { useCheckInEntry } from '../../hooks/useCheckIn';
import { useToday } from '../../hooks/useClockValue';
import { getText } from '../../locales';
import { Notice } from '../ui/Notice';

/** What a sign-out gives up even if the backup succeeds. */
export function SignOutWarnings(): ReactElement {
  const isDeletionPending = useAccountState(
    ({ pendingDeletion }) => pendingDeletion === 'running' || pendingDeletion === 'unconfirmed',
  );
  const isSignInDropped = useAccountState((state) => state.isSignInDropped);
  // This query also loads the stored drafts.
  useCheckInEntry(useToday());
  const draftCount = useStore(
    useUserServices().checkIn.drafts.store,
    ({ draftsByDate }) => Object.keys(draftsByDate).length,
  );

  return (
    <>
      {isDeletionPending && (
        <Notice
          tone="warning"
          icon="trash-2"
          title={getText('account.deletion.unconfirmed.title')}
          message={getText('account.signOut.deletionPending')}
        />
      )}
      {isSignInDropped && !isDeletionPending && (
        <Notice
          tone="warning"
          icon="lock"
          title={getText('account.signOut.signInDropped.title')}
          message={getText('account.signOut.signInDropped.message')}
        />
      )}
      {draftCount > 0 && (
        <Notice
          tone="warning"
          icon="edit-3"
          title={getText('account.signOut.drafts.title', { count: draftCount })}
          message={getText('account.signOut.drafts.message')}
        />
      )}
    </>
  );
}
