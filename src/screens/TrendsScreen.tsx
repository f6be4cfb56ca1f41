import { memo, type ReactElement, useState } from 'react';

import { BackupNotices } from '../components/backup/BackupNotices';
import { InsightCards } from '../components/insights/InsightCards';
import { TrendCards } from '../components/trendCards/TrendCards';
import { TrendChartCard } from '../components/trends/TrendChartCard';
import { TrendEmptyCard } from '../components/trends/TrendEmptyCard';
import { TrendList } from '../components/trends/TrendList';
import { TrendPickers } from '../components/trends/TrendPickers';
import { Button } from '../components/ui/Button';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { getHistoryRange } from '../domain/historyRange';
import { METRICS } from '../domain/metrics';
import type { TrendPoint } from '../domain/trendSeries';
import { FINER_INTERVALS } from '../domain/trendViewport';
import { useSyncState } from '../hooks/useSyncState';
import { useTrends } from '../hooks/useTrends';
import { getText } from '../locales';
import { formatTrendRange } from '../locales/formatTrend';
import type { TabScreenProps } from '../navigation/routes';

export function TrendsScreen({ navigation }: TabScreenProps<'Trends'>): ReactElement {
  const trends = useTrends();
  const [isListShown, setIsListShown] = useState(false);
  const isHistoryPending = useSyncState((state) => state.isHistoryPending);
  const { query, today } = trends;
  const { interval } = trends.position;
  const { group } = METRICS[trends.series.metricId];

  function openPoint(point: TrendPoint): void {
    if (interval !== 'day') trends.zoomToPoint(point, FINER_INTERVALS[interval]);
    else if (group === 'sleep') navigation.navigate('SleepNight', { nightOf: point.startDate });
    else navigation.navigate('DayDetail', { date: point.startDate });
  }

  const pickers = (
    <TrendPickers
      selectedGroup={group}
      interval={interval}
      onSelectMetric={trends.selectMetric}
      onSelectInterval={trends.selectInterval}
    />
  );
  const fallback = (
    <QueryContent query={query}>{() => <TrendEmptyCard group={group} />}</QueryContent>
  );

  return (
    <Screen
      title={getText('trends.title')}
      subtitle={formatTrendRange(isListShown ? getHistoryRange(today) : trends.visibleRange, today)}
      action={{
        icon: 'share',
        label: getText('trends.report'),
        onPress: () => navigation.navigate('Report'),
      }}
      isScrollable={!isListShown}
      footer={
        isListShown && (
          <Button
            variant="tonal"
            size="small"
            icon="bar-chart-2"
            label={getText('trends.list.hide')}
            onPress={() => setIsListShown(false)}
          />
        )
      }
    >
      {isListShown ? (
        <TrendList trends={trends} pickers={pickers} fallback={fallback} onOpenPoint={openPoint} />
      ) : (
        <>
          {isHistoryPending && <BackupNotices />}
          {pickers}
          {query.isError || query.data?.valuesByDate.size === 0 ? (
            fallback
          ) : (
            <TrendChartCard
              trends={trends}
              onOpenPoint={openPoint}
              onShowList={() => setIsListShown(true)}
            />
          )}
          <SummaryCards />
        </>
      )}
    </Screen>
  );
}

/** Memoized, so that a tap on the chart does not render them again. */
const SummaryCards = memo(function SummaryCards(): ReactElement {
  return (
    <>
      <InsightCards />
      <TrendCards />
    </>
  );
});
