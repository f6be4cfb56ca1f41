import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { type MetricId, METRICS } from '../../domain/metrics';
import type { ReportPeriod } from '../../domain/reportPeriod';
import { MINUTES_PER_HOUR } from '../../domain/timeUnits';
import type { TrendPoint } from '../../domain/trendSeries';
import { getText } from '../../locales';
import { formatDate, formatDuration, formatNumber } from '../../locales/format';
import { getMetricLabel } from '../../locales/formatMetric';

const WIDTH = 400;
const MARGIN = { top: 24, bottom: 15, left: 36 };
const MAX_DATE_TICK_COUNT = 6;
const BAR_WIDTH_FRACTION = 0.64;

interface ChartInput {
  metricId: MetricId;
  interval: ReportPeriod['interval'];
  points: readonly TrendPoint[];
  previousMean: number | null;
  height: number;
}

export interface ChartView {
  title: string;
  width: number;
  height: number;
  plotLeft: number;
  valueTicks: { y: number; label: string }[];
  dateTicks: { x: number; label: string }[];
  bars: { x: number; y: number; width: number; height: number }[];
  linePath: string | null;
  dots: { x: number; y: number }[];
  previousMean: { y: number } | null;
}

/** The geometry of one chart. A point without a value is a gap. */
export function buildChartView({
  metricId,
  interval,
  points,
  previousMean,
  height,
}: ChartInput): ChartView {
  const { mark, scale, unit } = METRICS[metricId];
  // Ticks of a duration fall on whole hours.
  const [tickUnit, formatTick] =
    unit === 'minutes' ? [MINUTES_PER_HOUR, formatDuration] : [1, formatNumber];
  const maxValue = Math.max(scale[1], previousMean ?? 0, max(points, ({ value }) => value) ?? 0);
  const tickStep = Math.ceil(maxValue / 2 / tickUnit) * tickUnit;
  const getY = scaleLinear([0, 2 * tickStep], [height - MARGIN.bottom, MARGIN.top]);

  const pointWidth = (WIDTH - MARGIN.left) / points.length;
  const barWidth = pointWidth * BAR_WIDTH_FRACTION;
  const positions = points.map(({ startDate, value }, index) => ({
    startDate,
    hasValue: value !== null,
    x: MARGIN.left + (index + 0.5) * pointWidth,
    y: getY(value ?? 0),
  }));
  const valuePositions = positions.filter(({ hasValue }) => hasValue);
  const buildLinePath = line<(typeof positions)[number]>(
    ({ x }) => x,
    ({ y }) => y,
  ).defined(({ hasValue }) => hasValue);
  const pointsPerTick = Math.ceil(points.length / MAX_DATE_TICK_COUNT);

  return {
    title: getText(`report.document.chart.${interval}`, { metric: getMetricLabel(metricId) }),
    width: WIDTH,
    height,
    plotLeft: MARGIN.left,
    valueTicks: [0, tickStep, 2 * tickStep].map((value) => ({
      y: getY(value),
      label: value === 0 ? formatNumber(0) : formatTick(value),
    })),
    // A label on the last point would cross the page margin.
    dateTicks: positions
      .slice(0, -1)
      .filter((_, index) => index % pointsPerTick === 0)
      .map(({ x, startDate }) => ({
        x,
        label: formatDate(startDate, interval === 'month' ? 'shortMonthYear' : 'monthDay'),
      })),
    bars: (mark === 'bar' ? valuePositions : []).map(({ x, y }) => ({
      x: x - barWidth / 2,
      y,
      width: barWidth,
      height: getY(0) - y,
    })),
    linePath: mark === 'line' ? buildLinePath(positions) : null,
    dots: mark === 'line' ? valuePositions : [],
    previousMean: previousMean === null ? null : { y: getY(previousMean) },
  };
}
