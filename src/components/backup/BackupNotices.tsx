import type { ReactElement } from 'react';

import { useUserServices } from '../../contexts/ServicesContext';
import { useSyncState } from '../../hooks/useSyncState';
import { getText } from '../../locales';
import { selectRestoreProblem } from '../../stores/syncStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

import { HistoryProgressCard } from './HistoryProgressCard';

export function BackupNotices(): ReactElement | null {
  const { sync } = useUserServices();
  const isHistoryPending = useSyncState((state) => state.isHistoryPending);
  const problem = useSyncState(selectRestoreProblem);

  if (!isHistoryPending) {
    if (problem !== 'offline') return null;
    return <Notice tone="neutral" icon="cloud-off" message={getText('backup.offlineNotice')} />;
  }
  if (!problem) return <HistoryProgressCard />;
  return (
    <Notice
      tone={problem === 'offline' ? 'neutral' : 'warning'}
      icon="cloud-off"
      title={getText('backup.history.paused')}
      message={getText(`backup.problems.${problem}`)}
    >
      {problem !== 'offline' && (
        <Button
          label={getText('common.tryAgain')}
          onPress={() => sync.syncNow()}
          className="grow"
        />
      )}
    </Notice>
  );
}
