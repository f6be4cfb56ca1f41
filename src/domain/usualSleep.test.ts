import { buildSleepNight } from '../../test/support/builders';

import { computeUsualSleep } from './usualSleep';

function buildNights(minutesByNight: Record<string, number>) {
  return Object.entries(minutesByNight).map(([nightOf, totalSleepMin]) =>
    buildSleepNight({ nightOf, totalSleepMin }),
  );
}

test('the usual value of each dimension is its median', () => {
  const nights = [
    buildSleepNight({ nightOf: '2027-01-03', totalSleepMin: 60, awakenings: 2 }),
    buildSleepNight({ nightOf: '2027-01-04', totalSleepMin: 420, awakenings: 9 }),
    buildSleepNight({ nightOf: '2027-01-05', totalSleepMin: 400, awakenings: 1 }),
  ];

  expect(computeUsualSleep(nights, '2027-01-06')).toMatchObject({
    totalSleepMin: 400,
    awakenings: 2,
  });
});

test('a median between two values is rounded', () => {
  const nights = buildNights({
    '2027-01-02': 300,
    '2027-01-03': 400,
    '2027-01-04': 403,
    '2027-01-05': 500,
  });

  expect(computeUsualSleep(nights, '2027-01-06')?.totalSleepMin).toBe(402);
});

test.each([
  { nightOf: '2026-12-06', expectedMinutes: 310 },
  { nightOf: '2026-12-07', expectedMinutes: 315 },
  { nightOf: '2027-01-05', expectedMinutes: 315 },
  { nightOf: '2027-01-06', expectedMinutes: 310 },
])('only the 30 nights before count: $nightOf', ({ nightOf, expectedMinutes }) => {
  const nights = buildNights({
    '2026-12-20': 300,
    '2026-12-21': 310,
    '2026-12-22': 320,
    [nightOf]: 600,
  });

  expect(computeUsualSleep(nights, '2027-01-06')?.totalSleepMin).toBe(expectedMinutes);
});

test('two previous nights give no usual value', () => {
  const nights = buildNights({ '2027-01-04': 400, '2027-01-05': 400, '2027-01-06': 400 });

  expect(computeUsualSleep(nights, '2027-01-06')).toBeNull();
});
