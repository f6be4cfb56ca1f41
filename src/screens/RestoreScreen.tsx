import type { ReactElement } from 'react';

import { AccountNotices } from '../components/account/AccountNotices';
import { RestoreContentsCard } from '../components/backup/RestoreContentsCard';
import { RestoreProgressCard } from '../components/backup/RestoreProgressCard';
import { Button } from '../components/ui/Button';
import { MessageCard } from '../components/ui/MessageCard';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { useUserServices } from '../contexts/ServicesContext';
import { useSyncState } from '../hooks/useSyncState';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';
import { selectRestoreProblem } from '../stores/syncStore';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>): ReactElement {
  const { sync } = useUserServices();
  const problem = useSyncState(selectRestoreProblem);
  return (
    <Screen
      title={getText('backup.restore.title')}
      subtitle={getText('backup.restore.subtitle')}
      action={{
        icon: 'user',
        label: getText('backup.restore.account'),
        onPress: () => navigation.navigate('Account'),
      }}
      footer={
        problem &&
        problem !== 'offline' && (
          <Button
            label={getText('common.tryAgain')}
            icon="refresh-cw"
            onPress={() => sync.syncNow()}
          />
        )
      }
    >
      <AccountNotices />
      {problem ? (
        <MessageCard
          icon="cloud-off"
          tone="warning"
          title={getText('backup.restore.paused')}
          message={getText(`backup.problems.${problem}`)}
        >
          <Notice tone="success" icon="shield" message={getText('backup.restore.backupIsSafe')} />
        </MessageCard>
      ) : (
        <RestoreProgressCard />
      )}
      <RestoreContentsCard />
    </Screen>
  );
}
