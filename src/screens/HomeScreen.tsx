import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AccountNotices } from '../components/account/AccountNotices';
import { BackupNotices } from '../components/backup/BackupNotices';
import { CheckInHomeCard } from '../components/checkIn/CheckInHomeCard';
import { CommandFailureNotice } from '../components/home/CommandFailureNotice';
import { ConnectionNotice } from '../components/home/ConnectionNotice';
import { DownloadProgressCard } from '../components/home/DownloadProgressCard';
import { HomeHero } from '../components/home/HomeHero';
import { IntensityCard } from '../components/home/IntensityCard';
import { PendingSettingsCard } from '../components/home/PendingSettingsCard';
import { BatteryWarning, ElectrodeWarning } from '../components/home/ReadingWarnings';
import { TodayCard } from '../components/home/TodayCard';
import { LastNightCard } from '../components/sleep/LastNightCard';
import { SkyStatusBar } from '../components/ui/SkyStatusBar';
import { HomePressureBanner } from '../components/weather/HomePressureBanner';
import { useLandscape } from '../hooks/useLandscape';

export function HomeScreen(): ReactElement {
  const landscape = useLandscape();
  return (
    <View className="flex-1 bg-background">
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
        <HomeHero />
        <View className="gap-3 p-4 pt-3.5">
          <CommandFailureNotice />
          <ConnectionNotice />
          <IntensityCard />
          <BatteryWarning />
          <ElectrodeWarning />
          <PendingSettingsCard />
          <HomePressureBanner />
          <CheckInHomeCard />
          <AccountNotices />
          <BackupNotices />
          <DownloadProgressCard />
          <TodayCard />
          <LastNightCard />
        </View>
      </ScrollView>
      <SkyStatusBar landscapeName={landscape.name} />
    </View>
  );
}
