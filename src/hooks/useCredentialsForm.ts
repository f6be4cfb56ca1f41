import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAppServices } from '../contexts/ServicesContext';
import { type AuthError, toAuthError } from '../ports/AuthClient';
import {
  type Credentials,
  CREDENTIALS_SCHEMA_BY_MODE,
  type CredentialsMode,
} from '../schemas/credentials';

import { useAccountEmail } from './useAccountState';

interface CredentialsForm {
  control: Control<Credentials>;
  isSubmitting: boolean;
  /** Why the latest submission failed. The fields keep their text. */
  failure: AuthError | null;
  submitForm: () => void;
  clearErrors: () => void;
  focusPassword: () => void;
}

/** While a user is signed in, the email is theirs and only the password is asked for. */
export function useCredentialsForm(
  mode: CredentialsMode,
  sendCredentials: (credentials: Credentials) => Promise<void>,
): CredentialsForm {
  const { crashReporter } = useAppServices();
  const [failure, setFailure] = useState<AuthError | null>(null);
  const form = useForm<Credentials>({
    resolver: zodResolver(CREDENTIALS_SCHEMA_BY_MODE[mode]),
    defaultValues: { email: useAccountEmail(), password: '' },
  });
  const { isSubmitting } = form.formState;

  async function handleValidCredentials(credentials: Credentials): Promise<void> {
    Keyboard.dismiss();
    try {
      await sendCredentials(credentials);
    } catch (error) {
      const authError = toAuthError(error);
      if (authError.reason === 'unknown') crashReporter.reportError(error, 'account.submit');
      setFailure(authError);
    }
  }

  return {
    control: form.control,
    isSubmitting,
    failure,
    submitForm: () => {
      if (isSubmitting) return;
      setFailure(null);
      void form.handleSubmit(handleValidCredentials)();
    },
    clearErrors: () => {
      setFailure(null);
      form.clearErrors();
    },
    focusPassword: () => form.setFocus('password'),
  };
}
