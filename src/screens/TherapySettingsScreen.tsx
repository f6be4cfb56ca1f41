import type { ReactElement } from 'react';

import { ConfirmationBar } from '../components/therapySettings/ConfirmationBar';
import { SettingsCards } from '../components/therapySettings/SettingsCards';
import { Screen } from '../components/ui/Screen';
import { useDeviceState } from '../hooks/useDeviceState';
import { useTherapySettings } from '../hooks/useTherapySettings';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';
import { selectIsConnected } from '../stores/deviceStore';

export function TherapySettingsScreen({
  navigation,
}: StackScreenProps<'TherapySettings'>): ReactElement | null {
  const settings = useTherapySettings();
  const isConnected = useDeviceState(selectIsConnected);
  if (!settings) return null;

  return (
    <Screen
      title={getText('therapySettings.title')}
      subtitle={getText(isConnected ? 'therapySettings.connected' : 'therapySettings.notConnected')}
      onBack={() => navigation.goBack()}
      footer={<ConfirmationBar program={settings} />}
    >
      <SettingsCards settings={settings} />
    </Screen>
  );
}
