import { type ReactElement, useState } from 'react';

import { useAppServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import type { PendingDeletion } from '../../services/account/accountContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function PendingDeletionNotice({ state }: { state: PendingDeletion }): ReactElement {
  const { deletion } = useAppServices().account;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Notice
        tone="warning"
        icon="trash-2"
        title={getText(`account.deletion.${state}.title`)}
        message={getText(`account.deletion.${state}.message`)}
      >
        {state !== 'running' && (
          <Button
            label={getText('account.deletion.finish')}
            variant="danger"
            onPress={() => setIsSheetOpen(true)}
            className="grow"
          />
        )}
        {state === 'notStarted' && (
          <Button
            label={getText('account.deletion.keep')}
            variant="surface"
            onPress={() => deletion.dismissFailedDeletion()}
            className="grow"
          />
        )}
      </Notice>
      {isSheetOpen && <DeleteAccountSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
