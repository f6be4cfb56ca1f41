import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUserServices } from '../../contexts/ServicesContext';
import { useSyncState } from '../../hooks/useSyncState';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getText } from '../../locales';
import { selectBackupProblem, selectBackupStatus, type SyncProblem } from '../../stores/syncStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Notice } from '../ui/Notice';
import { StatusBadge } from '../ui/StatusBadge';
import { showToast } from '../ui/toast';

const BADGE_BY_STATUS = {
  upToDate: { icon: 'check-circle', tone: 'success' },
  running: { icon: 'refresh-cw', tone: 'primary' },
  waiting: { icon: 'clock', tone: 'warning' },
} as const;

export function BackupStatusCard(): ReactElement {
  const { sync } = useUserServices();
  const { formatRecentTime } = useTimeFormat();
  const status = useSyncState(selectBackupStatus);
  const problem = useSyncState(selectBackupProblem);
  const pendingCount = useSyncState((state) => state.pendingCount);
  const lastBackupAt = useSyncState((state) => state.lastBackupAt);
  const backup = useMutation({
    mutationFn: () => {
      sync.syncNow();
      return sync.backUpNow();
    },
    onSuccess: (count) => {
      if (count === 0) showToast(getText('backup.complete'));
      else showToast(getText('backup.incomplete', { count }), { isError: true });
    },
  });

  return (
    <Card
      label={getText('backup.label')}
      accessory={
        <StatusBadge {...BADGE_BY_STATUS[status]} label={getText(`backup.status.${status}`)} />
      }
    >
      <View className="gap-2 rounded-input bg-surfaceInset px-4 py-3">
        <DetailRow
          label={getText('backup.lastBackup')}
          value={
            lastBackupAt === null ? getText('backup.noBackupYet') : formatRecentTime(lastBackupAt)
          }
        />
        <DetailRow
          label={getText('backup.pendingChanges')}
          value={pendingCount === 0 ? getText('backup.noPendingChanges') : String(pendingCount)}
        />
      </View>
      {problem && (
        <Notice
          tone={problem === 'offline' ? 'neutral' : 'warning'}
          icon="cloud-off"
          message={describeProblem(problem, pendingCount)}
        />
      )}
      <Button
        label={getText('backup.backUpNow')}
        variant="tonal"
        size="small"
        icon="upload-cloud"
        isBusy={backup.isPending}
        onPress={() => backup.mutate()}
      />
    </Card>
  );
}

function describeProblem(problem: SyncProblem, pendingCount: number): string {
  const description = getText(`backup.problems.${problem}`);
  if (pendingCount === 0) return description;
  return getText('backup.problemWithPendingChanges', { problem: description });
}
