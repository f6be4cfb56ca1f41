import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useUserServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { formatDate } from '../../locales/format';
import type { SeverityEntry } from '../../schemas/severityEntry';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { showSaveFailedToast, showToast } from '../ui/toast';

export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon="rotate-ccw"
        label={getText('checkIn.draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={getText('checkIn.draft.discardTitle')}
          message={getText('checkIn.draft.discardMessage')}
          confirmLabel={getText('checkIn.draft.confirmDiscard')}
          cancelLabel={getText('checkIn.draft.keepEditing')}
          onConfirm={onDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DeleteEntryButton({ entry }: { entry: SeverityEntry }): ReactElement {
  const { checkIn } = useUserServices();
  const undo = useMutation({
    mutationFn: () => checkIn.restoreEntry(entry),
    onError: showSaveFailedToast,
  });
  const deletion = useMutation({
    mutationFn: () => checkIn.deleteEntry(entry),
    onSuccess: () =>
      showToast(getText('checkIn.deleted', { date: formatDate(entry.date, 'monthDay') }), {
        action: { label: getText('common.undo'), onPress: undo.mutate },
      }),
    onError: showSaveFailedToast,
  });
  return (
    <Button
      variant="link"
      icon="trash-2"
      label={getText('checkIn.delete')}
      isBusy={deletion.isPending}
      onPress={deletion.mutate}
    />
  );
}
