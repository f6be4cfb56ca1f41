import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { buildTrendListItems, type TrendListItem } from '../../domain/trendListItems';
import type { TrendPoint } from '../../domain/trendSeries';
import type { Trends } from '../../hooks/useTrends';
import { formatDate } from '../../locales/format';
import { RADII, SCREEN_MARGIN } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

import { MetricTitle } from './MetricTitle';
import { ScoreScaleNote } from './ScoreScaleNote';
import { TrendListRow } from './TrendListRow';

/** Items above the selected row when the list opens, enough to show the rest of its week. */
const LEADING_ITEM_COUNT = 4;

interface TrendListProps {
  trends: Trends;
  pickers: ReactElement;
  /** Shown while there is no point to list. */
  fallback: ReactElement;
  onOpenPoint: (point: TrendPoint) => void;
}

/** The chart's points as rows. Each interval opens at the date that the chart would show. */
export function TrendList({
  trends,
  pickers,
  fallback,
  onOpenPoint,
}: TrendListProps): ReactElement {
  const { points } = trends.series;
  const { interval, centerDate } = trends.position;
  const items = useMemo(() => buildTrendListItems(points, interval), [points, interval]);
  const selectedItemIndex = items.findIndex(
    (item) => item.kind === 'point' && item.pointIndex === trends.viewport.selectedIndex,
  );

  function renderItem({ item }: { item: TrendListItem }): ReactElement {
    return item.kind === 'point' ? (
      <TrendListRow
        trends={trends}
        point={item.point}
        pointIndex={item.pointIndex}
        onPress={() => onOpenPoint(item.point)}
      />
    ) : (
      <AppText role="heading" variant="label" className="px-1 py-2">
        {formatDate(item.date, item.kind === 'month' ? 'monthYear' : 'year')}
      </AppText>
    );
  }

  return (
    // The negative margin lets rows scroll under the header's rounded corners.
    <View className="flex-1" style={{ marginTop: -RADII.header }}>
      <FlashList
        key={interval}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => `${item.kind}/${item.date}`}
        getItemType={(item) => item.kind}
        initialScrollIndex={
          centerDate !== null && selectedItemIndex > LEADING_ITEM_COUNT
            ? selectedItemIndex - LEADING_ITEM_COUNT
            : undefined
        }
        ListHeaderComponent={
          <View className="gap-1" style={{ paddingTop: RADII.header + SCREEN_MARGIN }}>
            {pickers}
            <View className="flex-row px-1">
              <MetricTitle trends={trends} color="primary" />
            </View>
            <ScoreScaleNote metricId={trends.series.metricId} color="textMuted" />
          </View>
        }
        ListEmptyComponent={fallback}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
      />
    </View>
  );
}
