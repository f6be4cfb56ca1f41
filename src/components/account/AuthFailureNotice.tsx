import type { ReactElement } from 'react';

import { useAccountState } from '../../hooks/useAccountState';
import { getText } from '../../locales';
import type { AuthError } from '../../ports/AuthClient';
import { Notice } from '../ui/Notice';

export function AuthFailureNotice({ failure }: { failure: AuthError }): ReactElement {
  const isEmailKnown = useAccountState((state) => state.user !== null);
  const isWrongPassword = isEmailKnown && failure.reason === 'invalidCredentials';
  return (
    <Notice
      tone="danger"
      message={getText(`account.failures.${isWrongPassword ? 'wrongPassword' : failure.reason}`)}
      code={failure.reason === 'unknown' ? failure.code : null}
    />
  );
}
