import { type MetricId, METRICS, type MetricUnit, toFahrenheit } from './metrics';
import type { RangeMean } from './trendSeries';

/** In the unit of `toAxisValue`. Every axis has three ticks, so two can share grid lines. */
export type AxisTicks = readonly [min: number, middle: number, max: number];

/** An axis of minutes whose maximum exceeds this has its ticks on whole hours. */
export const MAX_MINUTE_AXIS_VALUE = 120;

/** Temperature is stored in °C and plotted in °F. */
export function toAxisValue(metricId: MetricId, value: number): number {
  return METRICS[metricId].unit === 'celsius' ? toFahrenheit(value) : value;
}

/** Covers the metric's scale and all of `points`, so it stays fixed while the chart scrolls. */
export function computeAxisTicks(metricId: MetricId, points: readonly RangeMean[]): AxisTicks {
  const { scale, unit } = METRICS[metricId];
  let [minValue, maxValue] = scale;
  for (const { value } of points) {
    if (value !== null && value < minValue) minValue = value;
    if (value !== null && value > maxValue) maxValue = value;
  }
  if (unit === 'hectopascalChange') {
    maxValue = Math.max(maxValue, -minValue);
    minValue = -maxValue;
  }
  const step = getRoundingStep(unit, maxValue);
  const min = Math.floor(toAxisValue(metricId, minValue) / step) * step;
  const max = Math.ceil(toAxisValue(metricId, maxValue) / step) * step;
  return [min, (min + max) / 2, max];
}

/** Always even, which makes the middle tick a whole number. */
function getRoundingStep(unit: MetricUnit, maxValue: number): number {
  if (unit === 'minutes' && maxValue > MAX_MINUTE_AXIS_VALUE) return 120;
  if ((unit === 'count' || unit === 'hectopascalChange') && maxValue < 20) return 2;
  return 10;
}
