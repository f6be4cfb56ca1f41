import { buildWeatherSnapshot } from '../../test/support/builders';

import { buildPressureSegments, getPressureAxisBounds } from './pressureSeries';

function buildSegmentValues(pressureByTime: Record<string, number | null>) {
  const snapshots = Object.entries(pressureByTime).map(([localTime, pressureHpa]) =>
    buildWeatherSnapshot({ observedAt: Date.parse(`${localTime}-05:00`), pressureHpa }),
  );
  return buildPressureSegments(snapshots).map((segment) =>
    segment.map((point) => point.pressureHpa),
  );
}

test('readings on consecutive local days share a segment', () => {
  expect(buildSegmentValues({ '2027-01-04T00:10': 1015, '2027-01-05T23:50': 1012 })).toEqual([
    [1015, 1012],
  ]);
});

test('a day without a snapshot is a gap', () => {
  expect(buildSegmentValues({ '2027-01-04T23:00': 1015, '2027-01-06T08:00': 1012 })).toEqual([
    [1015],
    [1012],
  ]);
});

test('a day whose only pressure is missing is a gap, not zero', () => {
  expect(
    buildSegmentValues({
      '2027-01-04T08:00': 1015,
      '2027-01-05T08:00': null,
      '2027-01-06T08:00': 1012,
    }),
  ).toEqual([[1015], [1012]]);
});

test('the axis encloses the readings in multiples of 5 hPa', () => {
  expect(getPressureAxisBounds(998.2, 1021)).toEqual([995, 1025]);
});

test('the axis spans 10 hPa when the pressure is constant', () => {
  expect(getPressureAxisBounds(1015, 1015)).toEqual([1005, 1015]);
});
