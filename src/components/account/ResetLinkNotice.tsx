import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { Notice } from '../ui/Notice';

export function ResetLinkNotice({ email }: { email: string }): ReactElement {
  return (
    <Notice tone="success" icon="mail" message={getText('welcome.passwordReset.sent', { email })} />
  );
}
