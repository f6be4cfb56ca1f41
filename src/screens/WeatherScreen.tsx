import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { MessageCard } from '../components/ui/MessageCard';
import { Screen } from '../components/ui/Screen';
import { Sheet } from '../components/ui/Sheet';
import { LocationForm } from '../components/weather/LocationForm';
import { WeatherOverview } from '../components/weather/WeatherOverview';
import { useAppServices, useUserServices } from '../contexts/ServicesContext';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { useLatestSnapshot, useWeatherState } from '../hooks/useWeather';
import { getText } from '../locales';
import type { WeatherLocation } from '../schemas/weatherFetch';

export function WeatherScreen(): ReactElement {
  const isAvailable = useAppServices().weatherSource !== null;
  const location = useWeatherState((state) => state.location);
  const title = getText('common.tabs.Weather');

  if (!isAvailable) {
    return (
      <Screen title={title}>
        <MessageCard
          icon="cloud-off"
          title={getText('weather.unavailable.title')}
          message={getText('weather.unavailable.message')}
        />
      </Screen>
    );
  }
  if (!location) {
    return (
      <Screen title={title} subtitle={getText('weather.subtitle.noLocation')}>
        <MessageCard
          icon="map-pin"
          title={getText('weather.location.promptTitle')}
          message={getText('weather.location.promptMessage')}
        >
          <LocationForm />
        </MessageCard>
      </Screen>
    );
  }
  return <LocalWeatherScreen title={title} location={location} />;
}

function LocalWeatherScreen({
  title,
  location,
}: {
  title: string;
  location: WeatherLocation;
}): ReactElement {
  const { weather } = useUserServices();
  const subtitle = useSubtitle(location);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);

  useFocusEffect(useCallback(() => weather.requestRefresh(), [weather]));

  return (
    <>
      <Screen
        title={title}
        subtitle={subtitle}
        action={{ icon: 'map-pin', label: getText('weather.location.change'), onPress: openSheet }}
      >
        <WeatherOverview onChangeLocation={openSheet} />
      </Screen>
      {isSheetOpen && (
        <Sheet title={getText('weather.location.sheetTitle')} onClose={closeSheet}>
          <LocationForm onSelected={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

function useSubtitle({ zipCode }: WeatherLocation): string {
  const { formatRecentTime } = useTimeFormat();
  const snapshot = useLatestSnapshot().data;
  const isFetching = useWeatherState((state) => state.isFetching);
  const failure = useWeatherState(({ lastFetch }) => lastFetch?.failure);
  const location =
    zipCode === null
      ? getText('weather.subtitle.phone')
      : getText('weather.subtitle.zipCode', { zipCode });
  if (isFetching) return getText('weather.subtitle.updating', { location });
  // After a failure, the latest snapshot may belong to an earlier location.
  if (failure || !snapshot) return location;
  return getText('weather.subtitle.updated', {
    location,
    time: formatRecentTime(snapshot.observedAt),
  });
}
