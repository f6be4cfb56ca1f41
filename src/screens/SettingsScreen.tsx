import type { ReactElement } from 'react';

import { AccountNotices } from '../components/account/AccountNotices';
import { BackupStatusCard } from '../components/backup/BackupStatusCard';
import { ReminderSettingsCard } from '../components/checkIn/ReminderSettingsCard';
import { ExportDataRow } from '../components/report/ExportDataRow';
import { AccountCard } from '../components/settings/AccountCard';
import { AppVersion } from '../components/settings/AppVersion';
import { DeviceCard } from '../components/settings/DeviceCard';
import { ThemeCard } from '../components/settings/ThemeCard';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { getText } from '../locales';
import type { TabScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  return (
    <Screen title={getText('common.tabs.Settings')} subtitle={getText('settings.subtitle')}>
      <AccountNotices />
      <DeviceCard hasTherapyLinks />
      <ReminderSettingsCard />
      <BackupStatusCard />
      <Card label={getText('settings.data.label')}>
        <ListRow
          icon="file-text"
          title={getText('settings.data.report')}
          subtitle={getText('settings.data.reportSubtitle')}
          onPress={() => navigation.navigate('Report')}
        />
        <ExportDataRow />
      </Card>
      <ThemeCard />
      <AccountCard />
      <AppVersion />
    </Screen>
  );
}
