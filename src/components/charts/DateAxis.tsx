import { memo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import type { TrendInterval, TrendPoint } from '../../domain/trendSeries';
import { formatDateTick } from '../../locales/formatTrend';
import { AppText } from '../ui/AppText';

import { type PageLayout, PLOT_HEIGHT } from './plotGeometry';

export const DATE_AXIS_HEIGHT = 20;
const LABEL_WIDTH = 60;

interface DateAxisProps extends PageLayout {
  points: readonly TrendPoint[];
  interval: TrendInterval;
  firstVisibleIndex: number;
}

/** The date labels of one page. */
export const DateAxis = memo(function DateAxis({
  points,
  interval,
  firstVisibleIndex,
  firstIndex,
  visibleCount,
  pointWidth,
}: DateAxisProps): ReactNode {
  // A label can be wider than its point, so one beside a viewport edge is aligned to that edge.
  function getAlignment(index: number): TextStyle {
    const column = index - firstVisibleIndex;
    if (column === 0 || column === visibleCount) {
      return { left: index * pointWidth, textAlign: 'left' };
    }
    if (column === -1 || column === visibleCount - 1) {
      return { left: (index + 1) * pointWidth - LABEL_WIDTH, textAlign: 'right' };
    }
    return { left: (index + 0.5) * pointWidth - LABEL_WIDTH / 2, textAlign: 'center' };
  }

  return points.slice(firstIndex, firstIndex + visibleCount).map(({ startDate }, offset) => {
    const label = formatDateTick(startDate, interval);
    if (label === null) return null;
    return (
      <AppText
        key={startDate}
        variant="compact"
        color="chartLabel"
        style={[
          { position: 'absolute', top: PLOT_HEIGHT + 2, width: LABEL_WIDTH },
          getAlignment(firstIndex + offset),
        ]}
      >
        {label}
      </AppText>
    );
  });
});
