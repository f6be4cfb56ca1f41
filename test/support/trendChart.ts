import { fireEvent, screen } from '@testing-library/react-native';
import { type PanGesture, State, type TapGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, runAndFlush } from './renderApp';

type ChartPart = 'trend-plot' | 'trend-overview';

/** A day is 20 points wide. */
const CHART_WIDTH = 280;
const MAX_ANIMATION_MS = 3000;

/** Jest computes no layout, and the chart draws nothing until it has a width. */
export function layOutChart(part: ChartPart = 'trend-plot') {
  const layout = { x: 0, y: 0, width: CHART_WIDTH, height: 48 };
  return runAndFlush(() =>
    fireEvent(screen.getByTestId(part), 'layout', { nativeEvent: { layout } }),
  );
}

/** `xFraction` runs from 0 at the left edge to 1 at the right edge. */
export async function tapChart(part: ChartPart, xFraction: number) {
  await layOutChart(part);
  await runAndFlush(() =>
    fireGestureHandler<TapGesture>(getByGestureTestId(`${part}-tap`), [
      { x: xFraction * CHART_WIDTH },
    ]),
  );
  await advanceTime(MAX_ANIMATION_MS);
}

/** Drags from the left edge to `x`, and releases at `velocityX` points per second. */
export async function dragChart(part: ChartPart, x: number, velocityX = 0) {
  await layOutChart(part);
  await runAndFlush(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId(`${part}-pan`), [
      { state: State.BEGAN, x: 0, translationX: 0 },
      { state: State.ACTIVE, x: 0, translationX: 0 },
      { state: State.ACTIVE, x, translationX: x },
      { state: State.END, x, translationX: x, velocityX },
    ]),
  );
  await advanceTime(MAX_ANIMATION_MS);
}

export function expectVisibleRange(rangeText: string) {
  expect(screen.getByRole('adjustable', { name: 'Two-year overview' })).toHaveAccessibilityValue({
    text: rangeText,
  });
}
