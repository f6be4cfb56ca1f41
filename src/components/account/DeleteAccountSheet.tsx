import { type ReactElement, useState } from 'react';

import { useAppServices } from '../../contexts/ServicesContext';
import { useAccountState } from '../../hooks/useAccountState';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { getText } from '../../locales';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

import { AuthFailureNotice } from './AuthFailureNotice';
import { PasswordField } from './PasswordField';
import { StopUnconfirmedNotice } from './StopUnconfirmedNotice';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { deletion } = useAppServices().account;
  const pendingDeletion = useAccountState((state) => state.pendingDeletion);
  const [abortController] = useState(() => new AbortController());
  const [isStopUnconfirmed, setIsStopUnconfirmed] = useState(false);
  const form = useCredentialsForm('signIn', async ({ password }) => {
    const result = await deletion.deleteAccount(password, {
      isStopRequired: !isStopUnconfirmed,
      signal: abortController.signal,
    });
    setIsStopUnconfirmed(result === 'stopUnconfirmed');
  });
  const isRetry = form.failure !== null && pendingDeletion === 'unconfirmed';
  const textKey = isRetry ? 'account.deletion.unconfirmed' : 'account.deletion';
  const confirmKey = isStopUnconfirmed ? 'confirmAnyway' : 'confirm';

  return (
    <ConfirmSheet
      isDestructive
      title={getText(`${textKey}.title`)}
      message={getText(`${textKey}.message`)}
      confirmLabel={getText(isRetry ? 'common.tryAgain' : `account.deletion.${confirmKey}`)}
      // A request that has been sent cannot be cancelled.
      cancelLabel={getText(pendingDeletion ? 'account.deletion.hide' : 'common.cancel')}
      isBusy={form.isSubmitting}
      onConfirm={form.submitForm}
      onCancel={() => {
        abortController.abort();
        onClose();
      }}
    >
      <PasswordField control={form.control} />
      {isStopUnconfirmed && <StopUnconfirmedNotice />}
      {pendingDeletion === 'running' && (
        <Notice tone="primary" icon="clock" message={getText('account.deletion.running.message')} />
      )}
      {form.failure && <AuthFailureNotice failure={form.failure} />}
    </ConfirmSheet>
  );
}
