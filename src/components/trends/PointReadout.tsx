import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TrendPoint } from '../../domain/trendSeries';
import type { Trends } from '../../hooks/useTrends';
import { getText } from '../../locales';
import { formatMetricParts } from '../../locales/formatMetric';
import {
  describePointMean,
  formatPointDates,
  getPointActionLabel,
} from '../../locales/formatTrend';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface PointReadoutProps {
  trends: Trends;
  point: TrendPoint;
  onOpen: () => void;
}

/** The selected point's dates and value, and the way to the next finer view of it. */
export function PointReadout({ trends, point, onOpen }: PointReadoutProps): ReactElement {
  const { metricId } = trends.series;
  const { interval } = trends.position;
  const mean = describePointMean(metricId, point, interval);
  const [figure, unit] =
    point.value === null
      ? [getText(trends.query.isPending ? 'common.loading' : 'trends.point.gap')]
      : formatMetricParts(metricId, point.value);

  return (
    <View aria-live="polite" collapsable={false} className="-mt-3">
      <AppText variant="label" color="chartLabel">
        {[formatPointDates(point, trends.today), mean?.dayCount].filter(Boolean).join(' · ')}
      </AppText>
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <AppText variant={point.value === null ? 'heading' : 'title'} color="onDark">
              {figure}
            </AppText>
            <AppText variant="secondary" color="chartLabel">
              {[unit, mean?.suffix].filter(Boolean).join(' ')}
            </AppText>
          </View>
          {mean?.total ? (
            <AppText variant="caption" color="chartLabel" className="-mb-1">
              {mean.total}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon={interval === 'day' ? 'arrow-right' : 'zoom-in'}
          variant="onDark"
          label={getPointActionLabel(metricId, interval)}
          onPress={onOpen}
        />
      </View>
    </View>
  );
}
