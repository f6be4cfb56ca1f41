import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useAppServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import type { SignOutResult } from '../../services/account/SignOutService';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

import { SignOutWarnings } from './SignOutWarnings';
import { StopUnconfirmedNotice } from './StopUnconfirmedNotice';

/** An unconfirmed stop and an incomplete backup each interrupt the sign-out once. */
export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { account } = useAppServices();
  const [abortController] = useState(() => new AbortController());
  const [result, setResult] = useState<SignOutResult | null>(null);
  const signOut = useMutation({
    mutationFn: () =>
      account.signOut.signOutUser({
        isStopRequired: result === null,
        isBackupRequired: result?.kind !== 'backupIncomplete',
        signal: abortController.signal,
      }),
    onSuccess: (nextResult) => setResult(nextResult),
  });

  return (
    <ConfirmSheet
      title={getText('account.signOut.title')}
      message={getText('account.signOut.message')}
      confirmLabel={getText(result ? 'account.signOut.confirmAnyway' : 'account.signOut.confirm')}
      isBusy={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={() => {
        abortController.abort();
        onClose();
      }}
    >
      <SignOutWarnings />
      {result?.kind === 'stopUnconfirmed' && <StopUnconfirmedNotice />}
      {result?.kind === 'backupIncomplete' && (
        <Notice
          tone="warning"
          icon="cloud-off"
          title={getText('account.signOut.backupIncomplete.title', {
            count: result.pendingChangeCount,
          })}
          message={getText('account.signOut.backupIncomplete.message')}
        />
      )}
      {signOut.isError && <Notice tone="danger" message={getText('common.saveFailed')} />}
    </ConfirmSheet>
  );
}
