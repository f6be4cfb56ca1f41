import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../contexts/ThemeContext';
import type { TrendPoint } from '../../domain/trendSeries';
import type { TrendViewport } from '../../domain/trendViewport';
import type { DateRange } from '../../schemas/primitives';

import { PAN_THRESHOLDS, TAP_MAX_DISTANCE, TAP_MAX_DURATION_MS } from './chartGestures';
import type { ChartScroll } from './useChartScroll';

const BAR_HEIGHT_RANGE = [6, 30];
/** The frame extends this far beyond the dates that it encloses. */
const FRAME_PADDING = 6;

interface OverviewStripProps {
  points: readonly TrendPoint[];
  viewport: TrendViewport;
  visibleRange: DateRange;
  scroll: ChartScroll;
  onScroll: (firstIndex: number) => void;
}

/** The whole range in miniature, with a frame around the viewport. A tap or a drag moves it. */
export function OverviewStrip({
  points,
  viewport: { pointCount, visibleCount },
  visibleRange,
  scroll: { offset, setOffset, settleOffset },
  onScroll,
}: OverviewStripProps): ReactElement {
  const { colors } = useTheme();
  const [barsWidth, setBarsWidth] = useState(0);
  const pointWidth = barsWidth / pointCount;

  const getFirstIndex = (centerX: number): number => {
    'worklet';
    return (centerX - FRAME_PADDING) / pointWidth - visibleCount / 2;
  };
  const pan = Gesture.Pan()
    .withTestId('trend-overview-pan')
    .activeOffsetX(PAN_THRESHOLDS)
    .failOffsetY(PAN_THRESHOLDS)
    .onUpdate((event) => setOffset(getFirstIndex(event.x)))
    .onEnd(() => settleOffset());
  const tap = Gesture.Tap()
    .withTestId('trend-overview-tap')
    .maxDistance(TAP_MAX_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onEnd((event, isSuccess) => {
      if (isSuccess) scheduleOnRN(onScroll, Math.round(getFirstIndex(event.x)));
    });
  const frameStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * pointWidth }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        testID="trend-overview"
        collapsable={false}
        onLayout={(event) => setBarsWidth(event.nativeEvent.layout.width - 2 * FRAME_PADDING)}
        className="h-touch flex-row items-end pb-2"
        style={{ paddingHorizontal: FRAME_PADDING }}
      >
        <OverviewBars points={points} {...visibleRange} />
        <Animated.View
          style={[
            {
              position: 'absolute',
              top: 3,
              bottom: 3,
              left: 0,
              width: visibleCount * pointWidth + 2 * FRAME_PADDING,
              borderWidth: 2,
              borderRadius: 8,
              borderColor: colors.chartSelection,
            },
            frameStyle,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const OverviewBars = memo(function OverviewBars({
  points,
  ...visibleRange
}: DateRange & { points: readonly TrendPoint[] }): ReactNode {
  const [minValue = 0, maxValue = 0] = extent(points, ({ value }) => value);
  const getBarHeight = scaleLinear([minValue, maxValue], BAR_HEIGHT_RANGE);
  return points.map(({ startDate, endDate, value }) => {
    const isVisible = endDate >= visibleRange.startDate && startDate <= visibleRange.endDate;
    const isHighlighted = isVisible && value !== null;
    return (
      <View
        key={startDate}
        className={`mx-[0.75px] flex-1 rounded-full ${isHighlighted ? 'bg-chartLine' : 'bg-chartLabel'}`}
        style={{
          height: value === null ? 2 : getBarHeight(value),
          opacity: isHighlighted ? 1 : 0.4,
        }}
      />
    );
  });
});
