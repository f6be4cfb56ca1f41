import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TrendPoint } from '../../domain/trendSeries';
import type { Trends } from '../../hooks/useTrends';
import {
  describePointMean,
  formatPointDates,
  formatPointValue,
  getPointActionLabel,
} from '../../locales/formatTrend';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

import { formatLabeledComparison } from './formatComparisonValue';

interface TrendListRowProps {
  trends: Trends;
  point: TrendPoint;
  pointIndex: number;
  onPress: () => void;
}

export function TrendListRow({
  trends,
  point,
  pointIndex,
  onPress,
}: TrendListRowProps): ReactElement {
  const { comparison } = trends;
  const { metricId } = trends.series;
  const { interval } = trends.position;
  const dates = formatPointDates(point, trends.today);
  const value = formatPointValue(metricId, point.value);
  const mean = describePointMean(metricId, point, interval);
  const meanText = [mean?.dayCount, mean?.total].filter(Boolean).join(' · ');
  const comparisonText = comparison && formatLabeledComparison(comparison, pointIndex);

  return (
    <Touchable
      aria-label={[dates, mean ? `${value} ${mean.suffix}` : value, meanText, comparisonText]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={getPointActionLabel(metricId, interval)}
      onPress={onPress}
      className="mb-2 flex-row items-center gap-2 rounded-button border border-border bg-surface py-3 pl-4 pr-3"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText weight="bold">{dates}</AppText>
          {point.value === null ? (
            <AppText color="textMuted">{value}</AppText>
          ) : (
            <AppText weight="extrabold" color="primary">
              {value}
            </AppText>
          )}
        </View>
        {mean && (
          <View className="flex-row flex-wrap-reverse justify-between gap-x-3">
            <AppText variant="caption" color="textMuted" className="shrink">
              {meanText}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {mean.suffix}
            </AppText>
          </View>
        )}
        {comparisonText !== null && (
          <AppText variant="caption" color="textMuted">
            {comparisonText}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}
