import { computeAxisTicks } from './valueAxis';

test.each([
  ['total', [4.6], [0, 5, 10]],
  ['therapyMinutes', [], [0, 30, 60]],
  ['therapyMinutes', [0, null, 430], [0, 240, 480]],
  ['efficiencyPct', [64, 91], [60, 80, 100]],
  ['awakenings', [7], [0, 4, 8]],
  ['tempC', [-20, 31], [-10, 40, 90]],
  ['pressureHpa', [1016], [1010, 1015, 1020]],
  ['pressureChange24h', [-8.4, 3], [-10, 0, 10]],
] as const)('%s with values %j has ticks %j', (metricId, values, expectedTicks) => {
  const points = values.map((value) => ({ value, dayCount: 1 }));

  expect(computeAxisTicks(metricId, points)).toEqual(expectedTicks);
});
