import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useUserServices } from '../../contexts/ServicesContext';
import type { DurationChange } from '../../domain/durationChange';
import {
  comparePeriods,
  getComparisonRange,
  type PeriodComparison,
} from '../../domain/periodComparison';
import type { ValuesByDate } from '../../domain/trendSeries';
import { getDailyValuesQuery } from '../../hooks/dailyValuesQuery';
import { useToday } from '../../hooks/useClockValue';
import { getText } from '../../locales';
import { formatDuration } from '../../locales/format';
import type { LocalDate } from '../../schemas/primitives';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyCard';
import { Icon, type IconName } from '../ui/Icon';
import { QueryContent } from '../ui/QueryContent';

import { PeriodChart } from './PeriodChart';

const ICON_BY_METRIC = { therapyMinutes: 'zap', totalSleepMin: 'moon' } as const;

const ICON_BY_DIRECTION: Record<DurationChange['direction'], IconName> = {
  more: 'arrow-up-right',
  less: 'arrow-down-right',
  same: 'arrow-right',
};

interface TrendCardProps {
  metricId: keyof typeof ICON_BY_METRIC;
}

export function TrendCard({ metricId }: TrendCardProps): ReactElement {
  const { history } = useUserServices();
  const today = useToday();
  const query = useQuery({
    ...getDailyValuesQuery(history, metricId, getComparisonRange(today)),
    enabled: useIsFocused(),
  });
  return (
    <QueryContent query={query} loadingHeight={170}>
      {(minutesByDate) => (
        <ComparisonCard metricId={metricId} minutesByDate={minutesByDate} today={today} />
      )}
    </QueryContent>
  );
}

const ComparisonCard = memo(function ComparisonCard({
  metricId,
  minutesByDate,
  today,
}: TrendCardProps & { minutesByDate: ValuesByDate; today: LocalDate }): ReactElement {
  const comparison = comparePeriods(minutesByDate, today);
  const { previous, recent, change } = comparison;
  const title = getText(`trendCards.${metricId}.title`);
  if (previous.value === null && recent.value === null) {
    const message = getText(`trendCards.${metricId}.empty`);
    return <EmptyCard label={title} icon={ICON_BY_METRIC[metricId]} message={message} />;
  }

  const dailyValues = [...previous.dailyValues, ...recent.dailyValues];
  const maxValue = Math.max(1, ...dailyValues.map((value) => value ?? 0));
  return (
    <Card variant="chart" label={title}>
      <View accessible className="-mt-1 gap-0.5">
        {recent.value !== null && (
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="title" color="onDark">
              {formatDuration(recent.value)}
            </AppText>
            <AppText variant="secondary" color="chartLabel" className="shrink">
              {getText(`trendCards.${metricId}.average`)}
            </AppText>
          </View>
        )}
        <View className="flex-row items-center gap-1.5">
          {change && (
            <Icon name={ICON_BY_DIRECTION[change.direction]} size={18} color="chartSelection" />
          )}
          <AppText
            variant="secondary"
            color={change ? 'chartSelection' : 'chartLabel'}
            className="flex-1"
          >
            {formatChange(comparison)}
          </AppText>
        </View>
      </View>
      <View className="flex-row gap-2">
        {[previous, recent].map((period) => (
          <PeriodChart
            key={period.startDate}
            period={period}
            maxValue={maxValue}
            isRecent={period === recent}
            recordedCount={getText(`trendCards.${metricId}.recordedCount`, {
              count: period.dayCount,
            })}
          />
        ))}
      </View>
    </Card>
  );
});

function formatChange({ recent, change }: PeriodComparison): string {
  if (recent.value === null) return getText('trendCards.noRecentData');
  if (!change) return getText('trendCards.noPreviousData');
  return getText(`trendCards.change.${change.direction}`, {
    duration: formatDuration(change.minuteCount),
  });
}
