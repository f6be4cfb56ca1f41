import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MetricSeries } from '../../domain/metricSeries';
import type { Trends } from '../../hooks/useTrends';
import { getText } from '../../locales';
import { getMetricLabel } from '../../locales/formatMetric';
import { formatTrendRange, formatValueTicks } from '../../locales/formatTrend';
import { AppText } from '../ui/AppText';
import { playSelectionHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';

import { OverviewStrip } from './OverviewStrip';
import { PLOT_HEIGHT } from './plotGeometry';
import { ScrollingPlot } from './ScrollingPlot';
import { useChartScroll } from './useChartScroll';

/** The scroll offset counts points, so mount it anew, with `key`, for each interval. */
export function TrendChart({ trends }: { trends: Trends }): ReactElement {
  const { series, viewport, visibleRange, scrollToPoint } = trends;
  const { firstIndex, maxFirstIndex, visibleCount } = viewport;
  const comparison = trends.comparison?.series;
  const scroll = useChartScroll(viewport, scrollToPoint);
  const rangeText = formatTrendRange(visibleRange, trends.today);

  function scrollByPage(direction: -1 | 1): void {
    scrollToPoint(firstIndex + direction * visibleCount);
  }

  function handleSelect(index: number): void {
    trends.selectPoint(index);
    playSelectionHaptic();
  }

  return (
    <View className="-mt-1 gap-1">
      <View
        accessible
        role="img"
        aria-label={getText('trends.chart.label', {
          metric: getMetricLabel(series.metricId),
          range: rangeText,
        })}
        className="flex-row gap-1.5"
      >
        <ValueAxis series={series} side="left" />
        <ScrollingPlot
          series={series}
          comparison={comparison}
          interval={trends.position.interval}
          viewport={viewport}
          scroll={scroll}
          onSelect={handleSelect}
        />
        {comparison && <ValueAxis series={comparison} side="right" />}
      </View>
      <View className="-mx-1 flex-row items-center gap-1">
        <IconButton
          icon="chevron-left"
          variant="onDark"
          label={getText('trends.chart.previous')}
          isDisabled={firstIndex === 0}
          onPress={() => scrollByPage(-1)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={getText('trends.chart.overview')}
          aria-valuemin={0}
          aria-valuemax={maxFirstIndex}
          aria-valuenow={firstIndex}
          aria-valuetext={rangeText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={(event) =>
            scrollByPage(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          className="flex-1"
        >
          <OverviewStrip
            points={trends.overviewPoints}
            viewport={viewport}
            visibleRange={visibleRange}
            scroll={scroll}
            onScroll={scrollToPoint}
          />
        </View>
        <IconButton
          icon="chevron-right"
          variant="onDark"
          label={getText('trends.chart.next')}
          isDisabled={firstIndex === maxFirstIndex}
          onPress={() => scrollByPage(1)}
        />
      </View>
    </View>
  );
}

const ValueAxis = memo(function ValueAxis({
  series,
  side,
}: {
  series: MetricSeries;
  side: 'left' | 'right';
}): ReactElement {
  const isLeft = side === 'left';
  return (
    <View
      className={`flex-col-reverse justify-between ${isLeft ? 'items-end' : 'items-start'}`}
      style={{ height: PLOT_HEIGHT }}
    >
      {formatValueTicks(series).map((label) => (
        <AppText key={label} variant="compact" color={isLeft ? 'chartLabel' : 'chartComparison'}>
          {label}
        </AppText>
      ))}
    </View>
  );
});
