import type { ReactElement } from 'react';

import { useSyncState } from '../../hooks/useSyncState';
import { getText } from '../../locales';
import { Notice } from '../ui/Notice';

interface EntryStatusNoticeProps {
  hasEntry: boolean;
  hasDraft: boolean;
}

export function EntryStatusNotice({
  hasEntry,
  hasDraft,
}: EntryStatusNoticeProps): ReactElement | null {
  const isHistoryPending = useSyncState((state) => state.isHistoryPending);
  if (hasEntry) {
    return hasDraft ? (
      <Notice tone="warning" icon="edit-3" message={getText('checkIn.status.changed')} />
    ) : (
      <Notice tone="success" icon="check" message={getText('checkIn.status.saved')} />
    );
  }
  // The cloud may hold an entry for this day, and the last write wins.
  return isHistoryPending ? (
    <Notice tone="warning" message={getText('checkIn.status.restoring')} />
  ) : null;
}
