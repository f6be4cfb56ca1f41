import { range } from 'd3-array';
import { Fragment, type ReactElement, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MetricSeries } from '../../domain/metricSeries';
import type { TrendInterval } from '../../domain/trendSeries';
import type { TrendViewport } from '../../domain/trendViewport';

import { PAN_THRESHOLDS, TAP_MAX_DISTANCE, TAP_MAX_DURATION_MS } from './chartGestures';
import { DATE_AXIS_HEIGHT, DateAxis } from './DateAxis';
import { PLOT_HEIGHT, PLOT_INSET } from './plotGeometry';
import { PlotPage } from './PlotPage';
import type { ChartScroll } from './useChartScroll';

const GRID_LINE_POSITIONS = [PLOT_INSET, PLOT_HEIGHT / 2, PLOT_HEIGHT - PLOT_INSET];

interface ScrollingPlotProps {
  series: MetricSeries;
  comparison?: MetricSeries;
  interval: TrendInterval;
  viewport: TrendViewport;
  scroll: ChartScroll;
  onSelect: (index: number) => void;
}

export function ScrollingPlot({
  series,
  comparison,
  interval,
  viewport,
  scroll,
  onSelect,
}: ScrollingPlotProps): ReactElement {
  const { pointCount, visibleCount, firstIndex, maxFirstIndex, selectedIndex } = viewport;
  const { offset, setOffset, settleOffset } = scroll;
  const [width, setWidth] = useState(0);
  // react-native-svg truncates a fractional width, which would leave a gap between pages.
  const pointWidth = Math.floor(width) / visibleCount;
  const pixelRatio = PixelRatio.get();

  const settledPage = Math.floor(firstIndex / visibleCount);
  const selectedPage = Math.floor(selectedIndex / visibleCount);
  const [scrolledPage, setScrolledPage] = useState(settledPage);
  useAnimatedReaction(
    () => Math.floor(offset.get() / visibleCount),
    (page, previousPage) => {
      if (page !== previousPage) scheduleOnRN(setScrolledPage, page);
    },
  );
  // The viewport spans two pages. One more on each side is ready before a fling reaches it.
  const drawnPages = range(Math.ceil(pointCount / visibleCount)).filter((page) =>
    [scrolledPage, settledPage].some((nearPage) => page >= nearPage - 1 && page <= nearPage + 2),
  );

  const pan = Gesture.Pan()
    .withTestId('trend-plot-pan')
    .activeOffsetX(PAN_THRESHOLDS)
    .failOffsetY(PAN_THRESHOLDS)
    .onBegin(() => cancelAnimation(offset))
    .onChange((event) => setOffset(offset.get() - event.changeX / pointWidth))
    .onFinalize((event, isSuccess) => {
      if (!isSuccess) return settleOffset();
      offset.set(
        withDecay(
          { velocity: -event.velocityX / pointWidth, clamp: [0, maxFirstIndex] },
          (isFinished) => {
            if (isFinished) settleOffset();
          },
        ),
      );
    });
  const tap = Gesture.Tap()
    .withTestId('trend-plot-tap')
    .maxDistance(TAP_MAX_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onEnd((event, isSuccess) => {
      if (isSuccess) scheduleOnRN(onSelect, Math.floor(offset.get() + event.x / pointWidth));
    });

  // A translation by whole pixels leaves no seam between pages.
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -Math.round(offset.get() * pointWidth * pixelRatio) / pixelRatio }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        testID="trend-plot"
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="flex-1 overflow-hidden"
        style={{ height: PLOT_HEIGHT + DATE_AXIS_HEIGHT }}
      >
        {GRID_LINE_POSITIONS.map((top) => (
          <View key={top} className="absolute inset-x-0 h-px bg-chartGrid" style={{ top }} />
        ))}
        {width > 0 && (
          <Animated.View
            style={[
              {
                position: 'absolute',
                width: pointCount * pointWidth,
                height: '100%',
                pointerEvents: 'none',
              },
              stripStyle,
            ]}
          >
            {drawnPages.map((page) => {
              const layout = { firstIndex: page * visibleCount, visibleCount, pointWidth };
              return (
                <Fragment key={page}>
                  <PlotPage
                    {...layout}
                    series={series}
                    comparison={comparison}
                    selectedIndex={page === selectedPage ? selectedIndex : null}
                  />
                  <DateAxis
                    {...layout}
                    points={series.points}
                    interval={interval}
                    firstVisibleIndex={firstIndex}
                  />
                </Fragment>
              );
            })}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}
