import { type ReactElement, useState } from 'react';

import { useAppServices } from '../../contexts/ServicesContext';
import { useCredentialsForm } from '../../hooks/useCredentialsForm';
import { getText } from '../../locales';
import type { Credentials, CredentialsMode } from '../../schemas/credentials';
import { AuthFailureNotice } from '../account/AuthFailureNotice';
import { CredentialField } from '../account/CredentialField';
import { PasswordField } from '../account/PasswordField';
import { ResetLinkNotice } from '../account/ResetLinkNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';

const SELECTABLE_MODES = ['signIn', 'signUp'] as const;

/** Sign-in, sign-up and password reset share one form, so typed text survives a change of mode. */
export function SignInCard(): ReactElement {
  const { authentication } = useAppServices().account;
  const [mode, setMode] = useState<CredentialsMode>('signIn');
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const form = useCredentialsForm(mode, sendCredentials);
  const isResetMode = mode === 'resetPassword';

  async function sendCredentials(credentials: Credentials): Promise<void> {
    setResetEmail(null);
    if (!isResetMode) return authentication[mode](credentials);
    await authentication.sendPasswordReset(credentials.email);
    setResetEmail(credentials.email);
    setMode('signIn');
  }

  function changeMode(nextMode: CredentialsMode): void {
    form.clearErrors();
    setResetEmail(null);
    setMode(nextMode);
  }

  return (
    <Card className="pb-2 pt-5">
      {isResetMode ? (
        <>
          <AppText role="heading" variant="heading">
            {getText('welcome.passwordReset.title')}
          </AppText>
          <AppText color="textMuted">{getText('welcome.passwordReset.message')}</AppText>
        </>
      ) : (
        <SegmentedControl
          label={getText('welcome.modeLabel')}
          options={SELECTABLE_MODES.map((value) => ({
            value,
            label: getText(`welcome.submit.${value}`),
          }))}
          value={mode}
          onChange={changeMode}
        />
      )}
      {resetEmail !== null && <ResetLinkNotice email={resetEmail} />}
      <CredentialField
        control={form.control}
        name="email"
        label={getText('welcome.email.label')}
        placeholder={getText('welcome.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        returnKeyType={isResetMode ? 'send' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={isResetMode ? form.submitForm : form.focusPassword}
      />
      {!isResetMode && (
        <PasswordField
          control={form.control}
          isNewPassword={mode === 'signUp'}
          onSubmit={form.submitForm}
        />
      )}
      {form.failure && <AuthFailureNotice failure={form.failure} />}
      <Button
        label={getText(`welcome.submit.${mode}`)}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
        className={mode === 'signUp' ? 'mb-3 mt-1' : '-mb-2 mt-1'}
      />
      {mode !== 'signUp' && (
        <Button
          variant="link"
          label={getText(isResetMode ? 'welcome.passwordReset.back' : 'welcome.forgotPassword')}
          onPress={() => changeMode(isResetMode ? 'signIn' : 'resetPassword')}
        />
      )}
    </Card>
  );
}
