import type { ReactElement } from 'react';

import { AccountNotices } from '../components/account/AccountNotices';
import { ExportDataRow } from '../components/report/ExportDataRow';
import { AccountCard } from '../components/settings/AccountCard';
import { AppVersion } from '../components/settings/AppVersion';
import { DeviceCard } from '../components/settings/DeviceCard';
import { ThemeCard } from '../components/settings/ThemeCard';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactElement {
  return (
    <Screen title={getText('account.title')} onBack={() => navigation.goBack()}>
      <AccountNotices />
      <AccountCard />
      <DeviceCard hasTherapyLinks={false} />
      <Card label={getText('settings.data.label')}>
        <ExportDataRow />
      </Card>
      <ThemeCard />
      <AppVersion />
    </Screen>
  );
}
