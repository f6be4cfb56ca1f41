import { type ReactElement, useState } from 'react';

import { useAppServices, useUserServices } from '../../contexts/ServicesContext';
import { useAccountEmail } from '../../hooks/useAccountState';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/toast';

import { AuthFailureNotice } from './AuthFailureNotice';
import { PasswordField } from './PasswordField';
import { ResetLinkNotice } from './ResetLinkNotice';

export function RenewSignInSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { authentication } = useAppServices().account;
  const { sync } = useUserServices();
  const email = useAccountEmail();
  const [isResetLinkSent, setIsResetLinkSent] = useState(false);
  const resetForm = useCredentialsForm('resetPassword', async () => {
    await authentication.sendPasswordReset(email);
    setIsResetLinkSent(true);
  });
  const form = useCredentialsForm('signIn', async ({ password }) => {
    resetForm.clearErrors();
    await authentication.renewSignIn(password);
    sync.syncNow();
    showToast(getText('account.signInDropped.renewed'));
    onClose();
  });
  const failure = resetForm.failure ?? form.failure;

  return (
    <Sheet title={getText('account.signInDropped.action')} onClose={onClose}>
      <AppText>{getText('account.signInDropped.prompt', { email })}</AppText>
      <PasswordField control={form.control} onSubmit={form.submitForm} />
      {failure && <AuthFailureNotice failure={failure} />}
      {isResetLinkSent && <ResetLinkNotice email={email} />}
      <Button
        label={getText('welcome.submit.signIn')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        variant="link"
        label={getText('welcome.forgotPassword')}
        isBusy={resetForm.isSubmitting}
        onPress={() => {
          form.clearErrors();
          resetForm.submitForm();
        }}
      />
    </Sheet>
  );
}
