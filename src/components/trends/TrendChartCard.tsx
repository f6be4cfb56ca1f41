import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { TrendPoint } from '../../domain/trendSeries';
import type { Trends } from '../../hooks/useTrends';
import { getText } from '../../locales';
import { TrendChart } from '../charts/TrendChart';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

import { ComparisonLegend } from './ComparisonLegend';
import { ComparisonSheet } from './ComparisonSheet';
import { MetricTitle } from './MetricTitle';
import { PointReadout } from './PointReadout';
import { ScoreScaleNote } from './ScoreScaleNote';
import { SummaryTiles } from './SummaryTiles';

interface TrendChartCardProps {
  trends: Trends;
  onOpenPoint: (point: TrendPoint) => void;
  onShowList: () => void;
}

/** While a metric loads, the card keeps its layout and has no marks. */
export function TrendChartCard({
  trends,
  onOpenPoint,
  onShowList,
}: TrendChartCardProps): ReactElement {
  const [isComparisonSheetOpen, setIsComparisonSheetOpen] = useState(false);
  const { series, comparison, viewport } = trends;
  const selectedPoint = series.points[viewport.selectedIndex];

  return (
    <>
      <Card variant="chart">
        <View className="-mt-3 flex-row items-center justify-between gap-2">
          <MetricTitle trends={trends} color="chartLine" />
          {viewport.firstIndex < viewport.maxFirstIndex && (
            <Touchable
              aria-label={getText('trends.chart.backToToday')}
              onPress={() => trends.scrollToPoint(viewport.maxFirstIndex)}
              className="flex-row items-center gap-0.5"
            >
              <AppText variant="subtitle" weight="bold" color="chartSelection">
                {getText('common.today')}
              </AppText>
              <Icon name="chevrons-right" size={18} color="chartSelection" />
            </Touchable>
          )}
        </View>
        {selectedPoint && (
          <PointReadout
            trends={trends}
            point={selectedPoint}
            onOpen={() => onOpenPoint(selectedPoint)}
          />
        )}
        {comparison && (
          <ComparisonLegend
            comparison={comparison}
            selectedIndex={viewport.selectedIndex}
            onRemove={() => trends.selectComparison(null)}
          />
        )}
        <TrendChart key={trends.position.interval} trends={trends} />
        <SummaryTiles metricId={series.metricId} points={trends.visiblePoints} />
        <ScoreScaleNote metricId={series.metricId} color="chartLabel" />
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tonal"
          size="small"
          icon="layers"
          label={getText('trends.comparison.title')}
          onPress={() => setIsComparisonSheetOpen(true)}
          className="grow !px-2"
        />
        <Button
          variant="tonal"
          size="small"
          icon="list"
          label={getText('trends.list.show')}
          onPress={onShowList}
          className="grow !px-2"
        />
      </View>
      {isComparisonSheetOpen && (
        <ComparisonSheet trends={trends} onClose={() => setIsComparisonSheetOpen(false)} />
      )}
    </>
  );
}
