import type { ReactElement } from 'react';

import { ConfirmationBar } from '../components/therapySettings/ConfirmationBar';
import { DayPreviewCard } from '../components/therapySettings/DayPreviewCard';
import { DayPreviewTiles } from '../components/therapySettings/DayPreviewTiles';
import { PatternCard } from '../components/therapySettings/PatternCard';
import { SessionTimingCard } from '../components/therapySettings/SessionTimingCard';
import { SleepModeCard } from '../components/therapySettings/SleepModeCard';
import { WeatherAdjustmentCard } from '../components/therapySettings/WeatherAdjustmentCard';
import { Screen } from '../components/ui/Screen';
import { useDeviceState } from '../hooks/useDeviceState';
import { useTherapySettings } from '../hooks/useTherapySettings';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';
import { selectIsConnected } from '../stores/deviceStore';

export function TherapySettingsScreen({
  navigation,
}: StackScreenProps<'TherapySettings'>): ReactElement | null {
  const { settings, editSettings, adjustGap } = useTherapySettings();
  const isConnected = useDeviceState(selectIsConnected);
  if (!settings) return null;

  return (
    <Screen
      title={getText('therapySettings.title')}
      subtitle={getText(isConnected ? 'therapySettings.connected' : 'therapySettings.notConnected')}
      onBack={() => navigation.goBack()}
      footer={<ConfirmationBar program={settings} />}
    >
      <PatternCard program={settings} onEdit={editSettings} />
      <SleepModeCard program={settings} onEdit={editSettings} />
      <DayPreviewCard program={settings} />
      <SessionTimingCard program={settings} onEdit={editSettings} onAdjustGap={adjustGap} />
      <DayPreviewTiles program={settings} />
      <WeatherAdjustmentCard
        isOn={settings.weatherAdjust}
        onChange={(weatherAdjust) => editSettings({ weatherAdjust })}
      />
    </Screen>
  );
}
