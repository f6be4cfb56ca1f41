import type { ReactElement } from 'react';

import { useUserServices } from '../../contexts/ServicesContext';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useWeatherState } from '../../hooks/useWeather';
import { getText } from '../../locales';
import type { WeatherFailure } from '../../schemas/weatherFetch';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';

type Remedy = 'retry' | 'changeLocation';

const PRESENTATIONS: Record<WeatherFailure, { icon: IconName; remedies: Remedy[] }> = {
  offline: { icon: 'wifi-off', remedies: ['retry'] },
  locationDenied: { icon: 'map-pin', remedies: ['changeLocation'] },
  locationUnavailable: { icon: 'map-pin', remedies: ['retry', 'changeLocation'] },
  unknownZipCode: { icon: 'map-pin', remedies: ['changeLocation'] },
  requestFailed: { icon: 'cloud-off', remedies: ['retry'] },
  saveFailed: { icon: 'alert-circle', remedies: ['retry'] },
};

interface FetchFailureProps {
  failure: WeatherFailure;
  /** The time of the snapshot that is shown below, or null if there is none. */
  lastObservedAt: number | null;
  onChangeLocation: () => void;
}

export function FetchFailure({
  failure,
  lastObservedAt,
  onChangeLocation,
}: FetchFailureProps): ReactElement {
  const { weather } = useUserServices();
  const { formatRecentTime } = useTimeFormat();
  const isFetching = useWeatherState((state) => state.isFetching);
  const { icon, remedies } = PRESENTATIONS[failure];
  const title = getText(`weather.failure.${failure}.title`);
  const message = getText(`weather.failure.${failure}.message`);
  const buttons = (
    <>
      {remedies.includes('retry') && (
        <Button
          label={getText('common.tryAgain')}
          isBusy={isFetching}
          onPress={() => weather.requestRetry()}
          className="shrink grow"
        />
      )}
      {remedies.includes('changeLocation') && (
        <Button
          label={getText('weather.location.choose')}
          onPress={onChangeLocation}
          className="shrink grow"
        />
      )}
    </>
  );

  if (lastObservedAt === null) {
    return (
      <MessageCard icon={icon} title={title} message={message}>
        {buttons}
      </MessageCard>
    );
  }
  const time = formatRecentTime(lastObservedAt);
  return (
    <Notice
      tone="primary"
      icon={icon}
      title={title}
      message={getText('weather.failure.withLastReading', { time, message })}
    >
      {buttons}
    </Notice>
  );
}
