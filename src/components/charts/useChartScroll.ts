import { useLayoutEffect } from 'react';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { TrendViewport } from '../../domain/trendViewport';

const SCROLL_TIMING = { duration: 240 };

export interface ChartScroll {
  /** The fractional index of the point at the viewport's left edge. */
  offset: SharedValue<number>;
  /** A worklet. Sets `offset`, clamped to the range. */
  setOffset: (index: number) => void;
  /** A worklet. Snaps `offset` to a whole index and reports that index. */
  settleOffset: () => void;
}

/** A gesture moves `offset` on the UI thread; React receives only the index where it settles. */
export function useChartScroll(
  { firstIndex, maxFirstIndex, visibleCount }: TrendViewport,
  onScrollEnd: (firstIndex: number) => void,
): ChartScroll {
  const offset = useSharedValue(firstIndex);

  useLayoutEffect(() => {
    scheduleOnUI(() => {
      // The pages between two distant positions are not drawn, so that move is not animated.
      const isNear = Math.abs(firstIndex - offset.get()) <= 2 * visibleCount;
      offset.set(isNear ? withTiming(firstIndex, SCROLL_TIMING) : firstIndex);
    });
  }, [firstIndex, offset, visibleCount]);

  const setOffset = (index: number): void => {
    'worklet';
    offset.set(clamp(index, 0, maxFirstIndex));
  };
  const settleOffset = (): void => {
    'worklet';
    const index = Math.round(offset.get());
    offset.set(withTiming(index, SCROLL_TIMING));
    scheduleOnRN(onScrollEnd, index);
  };
  return { offset, setOffset, settleOffset };
}
