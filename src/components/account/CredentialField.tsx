import type { ComponentProps, ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { getText } from '../../locales';
import {
  type CredentialIssue,
  type Credentials,
  MIN_PASSWORD_LENGTH,
} from '../../schemas/credentials';
import { TextField } from '../ui/TextField';

interface CredentialFieldProps extends ComponentProps<typeof TextField> {
  control: Control<Credentials>;
  name: keyof Credentials;
}

export function CredentialField({
  control,
  name,
  ...textFieldProps
}: CredentialFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={
            error &&
            getText(`account.issues.${error.message as CredentialIssue}`, {
              minLength: MIN_PASSWORD_LENGTH,
            })
          }
          autoCapitalize="none"
          autoCorrect={false}
          {...textFieldProps}
        />
      )}
    />
  );
}
