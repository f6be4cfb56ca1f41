import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { MetricSeries } from '../../domain/metricSeries';
import { toAxisValue } from '../../domain/valueAxis';

export const PLOT_HEIGHT = 144;
/** Room above and below the axis for a dot and for half of a tick label. */
export const PLOT_INSET = 8;

const BAR_WIDTH_FRACTION = 0.62;
/** A value of 0 keeps a visible bar, which distinguishes it from a gap. */
const MIN_BAR_HEIGHT = 3;

/** A page is one viewport of the chart's strip. */
export interface PageLayout {
  firstIndex: number;
  visibleCount: number;
  pointWidth: number;
}

export interface PlotPoint {
  index: number;
  x: number;
  y: number;
  hasValue: boolean;
}

/** Includes one neighbor on each side, so that a line continues across pages. */
export function listPlotPoints(series: MetricSeries, page: PageLayout): PlotPoint[] {
  const getY = createValueScale(series);
  const startIndex = Math.max(0, page.firstIndex - 1);
  return series.points
    .slice(startIndex, page.firstIndex + page.visibleCount + 1)
    .map(({ value }, offset) => ({
      index: startIndex + offset,
      x: (startIndex + offset - page.firstIndex + 0.5) * page.pointWidth,
      y: getY(toAxisValue(series.metricId, value ?? 0)),
      hasValue: value !== null,
    }));
}

/** Each bar runs from 0 to its value, downward for a negative one. */
export function listBars(
  series: MetricSeries,
  page: PageLayout,
): { index: number; x: number; y: number; width: number; height: number }[] {
  const zeroY = createValueScale(series)(0);
  const width = page.pointWidth * BAR_WIDTH_FRACTION;
  return listPlotPoints(series, page)
    .filter(({ hasValue }) => hasValue)
    .map(({ index, x, y }) => {
      const height = Math.max(MIN_BAR_HEIGHT, Math.abs(y - zeroY));
      return { index, x: x - width / 2, y: y > zeroY ? zeroY : zeroY - height, width, height };
    });
}

export const buildLinePath = line<PlotPoint>()
  .defined(({ hasValue }) => hasValue)
  .x(({ x }) => x)
  .y(({ y }) => y);

export const buildAreaPath = area<PlotPoint>()
  .defined(({ hasValue }) => hasValue)
  .x(({ x }) => x)
  .y0(PLOT_HEIGHT - PLOT_INSET)
  .y1(({ y }) => y);

function createValueScale({ ticks }: MetricSeries): (axisValue: number) => number {
  return scaleLinear([ticks[0], ticks[2]], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);
}
