import type { ReactElement } from 'react';

import { useAccountState } from '../../hooks/useAccountState';

import { PendingDeletionNotice } from './PendingDeletionNotice';
import { SignInDroppedNotice } from './SignInDroppedNotice';

export function AccountNotices(): ReactElement | null {
  const pendingDeletion = useAccountState((state) => state.pendingDeletion);
  const isSignInDropped = useAccountState((state) => state.isSignInDropped);
  if (pendingDeletion) return <PendingDeletionNotice state={pendingDeletion} />;
  return isSignInDropped ? <SignInDroppedNotice /> : null;
}
