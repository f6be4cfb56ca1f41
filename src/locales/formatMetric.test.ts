import { formatMetricValue } from './formatMetric';

test.each([
  ['therapyMinutes', 0, '0 min'],
  ['totalSleepMin', 408.4, '6 h 48 min'],
  ['total', 4.56, '4.6 of 10'],
  ['pain', 7, '7 of 10'],
  ['efficiencyPct', 85.6, '86%'],
  ['awakenings', 3.25, '3.3'],
  ['tempC', -2, '28 °F (−2 °C)'],
  ['pressureHpa', 1011.3, '1011 hPa'],
  ['pressureChange24h', -6.1, '−6.1 hPa'],
  ['pressureChange24h', 2, '+2 hPa'],
  ['pressureChange24h', -0.04, '0 hPa'],
] as const)('%s of %d reads "%s"', (metricId, value, expectedText) => {
  expect(formatMetricValue(metricId, value)).toBe(expectedText);
});
