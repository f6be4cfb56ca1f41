import type { ReactElement } from 'react';

import { useAccountState } from '../../hooks/useAccountState';
import { getText } from '../../locales';
import { StopUnconfirmedNotice } from '../account/StopUnconfirmedNotice';
import { Notice } from '../ui/Notice';

export function CompletedDeletionNotice(): ReactElement | null {
  const completedDeletion = useAccountState((state) => state.completedDeletion);
  if (!completedDeletion) return null;
  return (
    <>
      {!completedDeletion.isStopConfirmed && <StopUnconfirmedNotice />}
      <Notice tone="success" icon="check-circle" message={getText('welcome.accountDeleted')} />
    </>
  );
}
