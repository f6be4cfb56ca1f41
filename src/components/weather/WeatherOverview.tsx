import type { ReactElement } from 'react';

import { useLatestSnapshot, usePressureBanner, useWeatherState } from '../../hooks/useWeather';
import { LoadingCard } from '../ui/LoadingCard';
import { QueryContent } from '../ui/QueryContent';

import { FetchFailure } from './FetchFailure';
import { PressureBanner } from './PressureBanner';
import { PressureChartCard } from './PressureChartCard';
import { WeatherAttribution } from './WeatherAttribution';
import { WeatherReadings } from './WeatherReadings';

const LOADING_HEIGHT = 160;

export function WeatherOverview({
  onChangeLocation,
}: {
  onChangeLocation: () => void;
}): ReactElement {
  const query = useLatestSnapshot();
  const banner = usePressureBanner();
  const failure = useWeatherState(({ lastFetch }) => lastFetch?.failure);
  return (
    <QueryContent query={query} loadingHeight={LOADING_HEIGHT}>
      {(snapshot) => (
        <>
          {banner && <PressureBanner banner={banner} />}
          {failure && (
            <FetchFailure
              failure={failure}
              lastObservedAt={snapshot?.observedAt ?? null}
              onChangeLocation={onChangeLocation}
            />
          )}
          {!failure && !snapshot && <LoadingCard bodyHeight={LOADING_HEIGHT} />}
          {snapshot && (
            <>
              <WeatherReadings reading={snapshot} />
              <PressureChartCard />
              <WeatherAttribution />
            </>
          )}
        </>
      )}
    </QueryContent>
  );
}
