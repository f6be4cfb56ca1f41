import type { ReactElement } from 'react';
import { View } from 'react-native';

import { addDays } from '../../domain/localDate';
import {
  buildPressureSegments,
  getPressureAxisBounds,
  type PressurePoint,
} from '../../domain/pressureSeries';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/timeUnits';
import { useClockValue, useCurrentMinuteMs, useToday } from '../../hooks/useClockValue';
import { useRecentSnapshots } from '../../hooks/useWeather';
import { getText } from '../../locales';
import { formatDate } from '../../locales/format';
import { formatMetricValue } from '../../locales/formatMetric';
import { getCurrentMinuteOfDay } from '../../services/currentTime';
import { RECENT_DAY_COUNT } from '../../services/weather/SnapshotReader';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QueryContent } from '../ui/QueryContent';

import { PRESSURE_PLOT_HEIGHT, PressurePlot } from './PressurePlot';

const PAST_DAY_COUNT = RECENT_DAY_COUNT - 1;

export function PressureChartCard(): ReactElement {
  return (
    <QueryContent query={useRecentSnapshots()} loadingHeight={PRESSURE_PLOT_HEIGHT}>
      {(snapshots) => (
        <Card variant="chart" label={getText('weather.chart.label')}>
          <PressureChart segments={buildPressureSegments(snapshots)} />
        </Card>
      )}
    </QueryContent>
  );
}

function PressureChart({ segments }: { segments: PressurePoint[][] }): ReactElement {
  const startDate = addDays(useToday(), -PAST_DAY_COUNT);
  const nowMs = useCurrentMinuteMs();
  const midnightMs = nowMs - useClockValue(getCurrentMinuteOfDay) * MS_PER_MINUTE;
  const points = segments.flat();
  const pressures = points.map(({ pressureHpa }) => pressureHpa);
  const latestHpa = pressures.at(-1);
  if (latestHpa === undefined) {
    return (
      <AppText variant="secondary" color="chartLabel">
        {getText('weather.chart.empty')}
      </AppText>
    );
  }

  const lowestHpa = Math.min(...pressures);
  const highestHpa = Math.max(...pressures);
  const pressureBounds = getPressureAxisBounds(lowestHpa, highestHpa);
  const description = getText('weather.chart.description', {
    lowest: formatMetricValue('pressureHpa', lowestHpa),
    highest: formatMetricValue('pressureHpa', highestHpa),
    latest: formatMetricValue('pressureHpa', latestHpa),
  });
  return (
    <>
      <View accessible role="img" aria-label={description} className="flex-row gap-1.5">
        <View className="items-end justify-between" style={{ height: PRESSURE_PLOT_HEIGHT }}>
          <AxisLabel text={pressureBounds[1]} />
          <AxisLabel text={pressureBounds[0]} />
        </View>
        <View className="flex-1">
          <PressurePlot
            segments={segments}
            timeBounds={[midnightMs - PAST_DAY_COUNT * MS_PER_DAY, nowMs]}
            pressureBounds={pressureBounds}
          />
          <View className="flex-row justify-between">
            <AxisLabel text={formatDate(startDate, 'monthDay')} />
            <AxisLabel text={getText('weather.chart.now')} />
          </View>
        </View>
      </View>
      {points.every(({ observedAt }) => nowMs - observedAt < MS_PER_DAY) && (
        <AppText variant="secondary" color="chartLabel">
          {getText('weather.chart.firstDay')}
        </AppText>
      )}
    </>
  );
}

function AxisLabel({ text }: { text: string | number }): ReactElement {
  return (
    <AppText variant="compact" color="chartLabel">
      {text}
    </AppText>
  );
}
