import { type ReactElement, useState } from 'react';

import { getText } from '../../locales';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

import { RenewSignInSheet } from './RenewSignInSheet';

export function SignInDroppedNotice(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        icon="lock"
        title={getText('account.signInDropped.title')}
        message={getText('account.signInDropped.message')}
      >
        <Button
          label={getText('account.signInDropped.action')}
          onPress={() => setIsSheetOpen(true)}
          className="grow"
        />
      </Notice>
      {isSheetOpen && <RenewSignInSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
