import { min } from 'd3-array';
import type { ReactElement } from 'react';

import { averageWeatherByDate } from '../../domain/dailyValues';
import { isPressureDrop } from '../../domain/pressureDrop';
import { getText } from '../../locales';
import { formatNumber } from '../../locales/format';
import { formatMetricValue, getMetricLabel } from '../../locales/formatMetric';
import type { LocalDate } from '../../schemas/primitives';
import { weatherReadingSchema, type WeatherSnapshot } from '../../schemas/weatherSnapshot';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { EmptyCard } from '../ui/EmptyCard';
import { Notice } from '../ui/Notice';

const READING_FIELDS = weatherReadingSchema.keyof().options;

interface DayWeatherCardProps {
  date: LocalDate;
  snapshots: readonly WeatherSnapshot[];
}

export function DayWeatherCard({ date, snapshots }: DayWeatherCardProps): ReactElement {
  const title = getText('dayDetail.weather.title');
  if (snapshots.length === 0) {
    return <EmptyCard label={title} icon="cloud" message={getText('dayDetail.weather.empty')} />;
  }

  const minPressureChange = min(snapshots, (snapshot) => snapshot.pressureChange24h) ?? 0;
  return (
    <Card
      label={title}
      accessory={
        <AppText variant="secondary" color="textMuted">
          {getText('dayDetail.weather.average')}
        </AppText>
      }
    >
      {READING_FIELDS.map((field) => {
        const value = averageWeatherByDate(snapshots, field).get(date);
        return (
          <DetailRow
            key={field}
            label={getMetricLabel(field)}
            value={
              value === undefined
                ? getText('dayDetail.weather.noReading')
                : formatMetricValue(field, value)
            }
          />
        );
      })}
      {isPressureDrop(minPressureChange) && (
        <Notice
          tone="warning"
          icon="trending-down"
          message={getText('dayDetail.weather.pressureDrop', {
            change: formatNumber(-minPressureChange, 1),
          })}
        />
      )}
    </Card>
  );
}
