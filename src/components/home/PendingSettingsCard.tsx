import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import { selectIsProgramPending } from '../../stores/deviceStore';
import { LinkCard } from '../ui/LinkCard';

export function PendingSettingsCard(): ReactElement | null {
  const navigation = useNavigation();
  const isPending = useDeviceState(selectIsProgramPending);
  if (!isPending) return null;
  return (
    <LinkCard
      icon="clock"
      tone="warning"
      title={getText('home.pendingSettings.title')}
      subtitle={getText('home.pendingSettings.subtitle')}
      onPress={() => navigation.navigate('TherapySettings')}
    />
  );
}
