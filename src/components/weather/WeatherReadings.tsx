import type { ReactElement } from 'react';

import {
  classifyHumidity,
  classifyPressureChange,
  toInchesOfMercury,
} from '../../domain/weatherConditions';
import { getText } from '../../locales';
import { formatNumber } from '../../locales/format';
import { formatMetricParts, getMetricLabel } from '../../locales/formatMetric';
import type { WeatherReading } from '../../schemas/weatherSnapshot';
import type { IconName } from '../ui/Icon';
import { StatGrid, StatTile } from '../ui/StatTile';

const CHANGE_ICONS = {
  falling: 'trending-down',
  steady: 'arrow-right',
  rising: 'trending-up',
} as const;

export function WeatherReadings({ reading }: { reading: WeatherReading }): ReactElement {
  const change = reading.pressureChange24h;
  return (
    <StatGrid>
      <ReadingTile
        reading={reading}
        field="tempC"
        icon="thermometer"
        getDetail={(tempC) => getText('weather.readings.celsius', { degrees: formatNumber(tempC) })}
      />
      <ReadingTile
        reading={reading}
        field="humidityPct"
        icon="droplet"
        getDetail={(humidityPct) =>
          getText(`weather.readings.humidity.${classifyHumidity(humidityPct)}`)
        }
      />
      <ReadingTile
        reading={reading}
        field="pressureHpa"
        icon="compass"
        getDetail={(pressureHpa) =>
          getText('weather.readings.inchesOfMercury', {
            pressure: formatNumber(toInchesOfMercury(pressureHpa), 2),
          })
        }
      />
      <ReadingTile
        reading={reading}
        field="pressureChange24h"
        icon={change === null ? 'activity' : CHANGE_ICONS[classifyPressureChange(change)]}
        getDetail={(changeHpa) =>
          getText(`weather.readings.change.${classifyPressureChange(changeHpa)}`)
        }
      />
    </StatGrid>
  );
}

interface ReadingTileProps {
  reading: WeatherReading;
  field: keyof WeatherReading;
  icon: IconName;
  getDetail: (value: number) => string;
}

function ReadingTile({ reading, field, icon, getDetail }: ReadingTileProps): ReactElement {
  const value = reading[field];
  return (
    <StatTile
      icon={icon}
      label={getMetricLabel(field)}
      value={
        value === null
          ? getText('weather.readings.missingValue')
          : formatMetricParts(field, value)[0]
      }
      detail={value === null ? getText('weather.readings.missing') : getDetail(value)}
    />
  );
}
