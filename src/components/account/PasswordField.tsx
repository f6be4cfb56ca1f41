import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';

import { getText } from '../../locales';
import { type Credentials, MIN_PASSWORD_LENGTH } from '../../schemas/credentials';
import { IconButton } from '../ui/IconButton';

import { CredentialField } from './CredentialField';

interface PasswordFieldProps {
  control: Control<Credentials>;
  isNewPassword?: boolean;
  /** Without it, the return key only closes the keyboard. */
  onSubmit?: () => void;
}

export function PasswordField({
  control,
  isNewPassword = false,
  onSubmit,
}: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <CredentialField
      control={control}
      name="password"
      label={getText('account.password.label')}
      placeholder={
        isNewPassword
          ? getText('account.password.newPlaceholder', { minLength: MIN_PASSWORD_LENGTH })
          : getText('account.password.placeholder')
      }
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      returnKeyType={onSubmit ? 'go' : 'done'}
      onSubmitEditing={onSubmit}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          variant="neutral"
          label={getText(isVisible ? 'account.password.hide' : 'account.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
