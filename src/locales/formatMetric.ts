import { type MetricId, METRICS, type MetricUnit, toFahrenheit } from '../domain/metrics';
import { roundToDecimals } from '../domain/numbers';
import { MAX_SCORE } from '../schemas/severityEntry';

import { getText } from '.';
import { formatDuration, formatNumber, formatPercent, formatSignedNumber } from './format';

/** The figure, then the words that may be set in smaller type: `4.6` and `of 10`. */
type ValueParts = [figure: string, suffix?: string];

const FORMATTER_BY_UNIT: Record<MetricUnit, (value: number) => ValueParts> = {
  minutes: (value) => [formatDuration(value)],
  score: (value) => [formatTenths(value), getText('metrics.units.score', { max: MAX_SCORE })],
  percent: (value) => [formatPercent(value)],
  count: (value) => [formatTenths(value)],
  celsius: (value) => [
    getText('metrics.units.fahrenheit', { degrees: formatNumber(toFahrenheit(value)) }),
    getText('metrics.units.celsius', { degrees: formatNumber(value) }),
  ],
  hectopascals: (value) => [
    getText('metrics.units.hectopascals', { pressure: formatNumber(value) }),
  ],
  hectopascalChange: (value) => [
    getText('metrics.units.hectopascals', { pressure: formatSignedNumber(value, 1) }),
  ],
};

export function getMetricLabel(metricId: MetricId): string {
  return getText(`metrics.labels.${metricId}`);
}

export function formatMetricParts(metricId: MetricId, value: number): ValueParts {
  return FORMATTER_BY_UNIT[METRICS[metricId].unit](value);
}

/** `6 h 48 min`, `4.6 of 10`, `86%`, `3`, `28 °F (−2 °C)`, `1011 hPa` or `−6.1 hPa`. */
export function formatMetricValue(metricId: MetricId, value: number): string {
  return formatMetricParts(metricId, value).join(' ');
}

function formatTenths(value: number): string {
  return String(roundToDecimals(value, 1));
}
