import { buildTherapySession } from '../../test/support/builders';

import { getSessionSpanOnDate, sumTherapyMinutesByDate } from './therapyMinutes';

function buildSessionAt(isoTime: string, actualMinutes = 60) {
  const startedAt = Date.parse(isoTime);
  const utcOffsetMinutes = (Date.parse(`${isoTime.slice(0, -6)}Z`) - startedAt) / 60_000;
  return buildTherapySession({ startedAt, actualMinutes, utcOffsetMinutes });
}

function sumSessionsAt(...isoTimes: string[]) {
  return Object.fromEntries(sumTherapyMinutesByDate(isoTimes.map((time) => buildSessionAt(time))));
}

test('a session across midnight is split between its two dates', () => {
  expect(sumSessionsAt('2027-01-05T23:40-05:00')).toEqual({ '2027-01-05': 20, '2027-01-06': 40 });
});

test('a session that ends at midnight adds no key for the next date', () => {
  expect(sumSessionsAt('2027-01-05T23:00-05:00')).toEqual({ '2027-01-05': 60 });
});

test('the 23-hour day when daylight saving starts keeps its first and last hour', () => {
  expect(
    sumSessionsAt('2026-03-08T00:00-05:00', '2026-03-08T01:30-05:00', '2026-03-08T23:00-04:00'),
  ).toEqual({ '2026-03-08': 180 });
});

test('the 25-hour day when daylight saving ends counts the repeated hour twice', () => {
  expect(
    sumSessionsAt('2026-11-01T01:00-04:00', '2026-11-01T01:00-05:00', '2026-11-01T23:00-05:00'),
  ).toEqual({ '2026-11-01': 180 });
});

test('February 29 receives minutes from the nights on both sides', () => {
  expect(sumSessionsAt('2028-02-28T23:30-05:00', '2028-02-29T23:45-05:00')).toEqual({
    '2028-02-28': 30,
    '2028-02-29': 45,
    '2028-03-01': 45,
  });
});

test('each session is dated in the time zone where it took place', () => {
  expect(sumSessionsAt('2027-01-05T22:00-08:00', '2027-01-07T01:00+09:00')).toEqual({
    '2027-01-05': 60,
    '2027-01-07': 60,
  });
});

test('two devices in one day are added together', () => {
  const sessions = [
    buildTherapySession({ actualMinutes: 60 }),
    buildTherapySession({ actualMinutes: 30, deviceId: 'replacement-device' }),
  ];

  expect(sumTherapyMinutesByDate(sessions).get('2027-01-07')).toBe(90);
});

test.each([
  ['2027-01-05', { startMinute: 1420, endMinute: 1440 }],
  ['2027-01-06', { startMinute: 0, endMinute: 40 }],
  ['2027-01-07', { startMinute: 0, endMinute: 0 }],
])('the span of a session across midnight is clipped to %s', (date, expectedSpan) => {
  expect(getSessionSpanOnDate(buildSessionAt('2027-01-05T23:40-05:00'), date)).toEqual(
    expectedSpan,
  );
});
