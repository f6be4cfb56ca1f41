import type { MetricId } from '../../domain/metrics';
import { computeAxisTicks } from '../../domain/valueAxis';

import { buildLinePath, listBars, listPlotPoints } from './plotGeometry';

const FIRST_PAGE = { firstIndex: 0, visibleCount: 5, pointWidth: 20 };

function buildSeries(metricId: MetricId, values: (number | null)[]) {
  const points = values.map((value) => ({ startDate: '', endDate: '', value, dayCount: 1 }));
  return { metricId, points, ticks: computeAxisTicks(metricId, points) };
}

test('a line breaks at a gap', () => {
  const points = listPlotPoints(buildSeries('total', [0, 10, null, 5, 5]), FIRST_PAGE);

  expect(buildLinePath(points)).toBe('M10,136L30,8M70,72L90,72');
});

test('a page holds its own points and one neighbor on each side', () => {
  const series = buildSeries('total', Array(730).fill(5));

  const points = listPlotPoints(series, { ...FIRST_PAGE, firstIndex: 100 });

  expect(points.map(({ index }) => index)).toEqual([99, 100, 101, 102, 103, 104, 105]);
  expect(points[0]?.x).toBe(-10);
});

test('0 has a short bar and a gap has none', () => {
  expect(listBars(buildSeries('therapyMinutes', [60, 0, null]), FIRST_PAGE)).toMatchObject([
    { index: 0, y: 8, height: 128 },
    { index: 1, y: 133, height: 3 },
  ]);
});

test('a negative bar extends downward from 0', () => {
  expect(listBars(buildSeries('pressureChange24h', [-8, 4]), FIRST_PAGE)).toMatchObject([
    { y: 72, height: 64 },
    { y: 40, height: 32 },
  ]);
});
