import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DisclaimerCard } from '../components/account/DisclaimerCard';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { showSaveFailedToast } from '../components/ui/toast';
import { useUserServices } from '../contexts/ServicesContext';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';

export function AcceptDisclaimerScreen({
  navigation,
}: StackScreenProps<'AcceptDisclaimer'>): ReactElement {
  const { profile } = useUserServices();
  const acceptance = useMutation({
    mutationFn: () => profile.acceptDisclaimer(),
    onError: showSaveFailedToast,
  });

  return (
    <Screen
      title={getText('account.disclaimer.acceptTitle')}
      subtitle={getText('account.disclaimer.subtitle')}
      action={{
        icon: 'user',
        label: getText('account.title'),
        onPress: () => navigation.navigate('Account'),
      }}
      footer={
        <Button
          label={getText('account.disclaimer.accept')}
          isBusy={acceptance.isPending}
          onPress={acceptance.mutate}
        />
      }
    >
      <DisclaimerCard />
    </Screen>
  );
}
