import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Period } from '../../domain/periodComparison';
import { useToday } from '../../hooks/useClockValue';
import { getText } from '../../locales';
import { formatDuration } from '../../locales/format';
import { formatTrendRange } from '../../locales/formatTrend';
import { AppText } from '../ui/AppText';

const CHART_HEIGHT = 64;
/** Keeps a day of 0 minutes distinct from a day without data. */
const MIN_BAR_HEIGHT = 2;

interface PeriodChartProps {
  period: Period;
  /** The value at the top of the chart, which both periods share. Greater than 0. */
  maxValue: number;
  isRecent: boolean;
  /** `28 nights`. */
  recordedCount: string;
}

/** One bar per day of `period`, with a line at their mean. */
export function PeriodChart({
  period,
  maxValue,
  isRecent,
  recordedCount,
}: PeriodChartProps): ReactElement {
  const dates = formatTrendRange(period, useToday());
  const average = period.value === null ? null : formatDuration(period.value);
  const label =
    average === null
      ? getText('trendCards.emptyPeriodLabel', { dates })
      : getText('trendCards.periodLabel', { dates, average, recordedCount });

  function getHeight(value: number): number {
    return Math.max(MIN_BAR_HEIGHT, (value / maxValue) * CHART_HEIGHT);
  }

  return (
    <View accessible role="img" aria-label={label} className="flex-1">
      <View
        className="mb-2 flex-row items-end border-b border-onDarkSurface"
        style={{ height: CHART_HEIGHT }}
      >
        {period.dailyValues.map((value, index) => (
          <View
            key={index}
            className={`mr-px flex-1 rounded-t-sm ${isRecent ? 'bg-chartLine' : 'bg-chartLabel opacity-60'}`}
            style={{ height: value === null ? 0 : getHeight(value) }}
          />
        ))}
        {period.value !== null && (
          <View
            className="absolute inset-x-0 h-0.5 rounded-full bg-chartSelection"
            style={{ top: CHART_HEIGHT - getHeight(period.value) }}
          />
        )}
      </View>
      <AppText variant="compact" color="chartLabel">
        {dates}
      </AppText>
      <View className="mt-0.5 flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="subtitle" weight="bold" color="onDark">
          {average ?? getText('trendCards.emptyPeriod')}
        </AppText>
        {average !== null && (
          <AppText variant="compact" weight="medium" color="chartLabel">
            {recordedCount}
          </AppText>
        )}
      </View>
    </View>
  );
}
