import { addDays } from '../../domain/localDate';
import type { MetricId } from '../../domain/metrics';

import { buildChartView } from './reportChart';

function buildChart(
  metricId: MetricId,
  values: (number | null)[],
  previousMean: number | null = null,
) {
  const points = values.map((value, index) => {
    const date = addDays('2027-01-01', index);
    return { startDate: date, endDate: date, value, dayCount: value === null ? 0 : 1 };
  });
  return buildChartView({ metricId, interval: 'day', points, previousMean, height: 100 });
}

test('a missing value breaks the line and has no dot', () => {
  const { linePath, dots } = buildChart('total', [8, 7, null, 6, 5]);

  expect(linePath?.match(/M/g)).toHaveLength(2);
  expect(dots).toHaveLength(4);
});

test('a score axis always runs from 0 to 10', () => {
  expect(buildChart('total', [2, 3]).valueTicks.map(({ label }) => label)).toEqual([
    '0',
    '5',
    '10',
  ]);
});

test('a duration axis has whole hours and includes the previous mean', () => {
  const { valueTicks } = buildChart('therapyMinutes', [30, 100], 250);

  expect(valueTicks.map(({ label }) => label)).toEqual(['0', '3 h', '6 h']);
});
