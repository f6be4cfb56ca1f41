import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useUserServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { StopUnconfirmedNotice } from '../account/StopUnconfirmedNotice';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

export function UnpairSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { pairing } = useUserServices().device;
  const [isStopUnconfirmed, setIsStopUnconfirmed] = useState(false);
  const unpairing = useMutation({
    mutationFn: () => pairing.unpairDevice({ isStopRequired: !isStopUnconfirmed }),
    onSuccess: (result) => setIsStopUnconfirmed(result === 'stopUnconfirmed'),
  });

  return (
    <ConfirmSheet
      isDestructive
      title={getText('settings.unpair.title')}
      message={getText('settings.unpair.message')}
      confirmLabel={getText(`settings.unpair.${isStopUnconfirmed ? 'confirmAnyway' : 'confirm'}`)}
      isBusy={unpairing.isPending}
      onConfirm={unpairing.mutate}
      onCancel={onClose}
    >
      {isStopUnconfirmed && <StopUnconfirmedNotice />}
      {unpairing.isError && <Notice tone="danger" message={getText('common.saveFailed')} />}
    </ConfirmSheet>
  );
}
