import type { ReactElement } from 'react';

import { DisclaimerCard } from '../components/account/DisclaimerCard';
import { Screen } from '../components/ui/Screen';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';

export function DisclaimerScreen({ navigation }: StackScreenProps<'Disclaimer'>): ReactElement {
  return (
    <Screen
      title={getText('account.disclaimer.title')}
      subtitle={getText('account.disclaimer.subtitle')}
      onBack={() => navigation.goBack()}
    >
      <DisclaimerCard />
    </Screen>
  );
}
