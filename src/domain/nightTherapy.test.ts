import { buildTherapySession } from '../../test/support/builders';

import { summarizeNightTherapy } from './nightTherapy';

const NIGHT_OF = '2027-01-06';
const DEFAULT_WINDOW = { nightStart: '22:00', nightEnd: '06:00' };

function buildSessions(...localTimes: string[]) {
  return localTimes.map((time) => buildTherapySession({ startedAt: Date.parse(`${time}-05:00`) }));
}

test('only the minutes inside the window count', () => {
  const sessions = buildSessions('2027-01-06T21:30', '2027-01-07T05:45');

  expect(summarizeNightTherapy(sessions, NIGHT_OF, DEFAULT_WINDOW)).toEqual({
    sessionCount: 2,
    minuteCount: 45,
    firstDate: '2027-01-06',
  });
});

test('a session across midnight counts once', () => {
  const sessions = buildSessions('2027-01-06T23:30');

  expect(summarizeNightTherapy(sessions, NIGHT_OF, DEFAULT_WINDOW)).toMatchObject({
    sessionCount: 1,
    minuteCount: 60,
  });
});

test.each(['2027-01-06T02:00', '2027-01-06T21:00', '2027-01-07T06:00', '2027-01-07T23:00'])(
  'a session at %s is outside the night',
  (localTime) => {
    expect(summarizeNightTherapy(buildSessions(localTime), NIGHT_OF, DEFAULT_WINDOW)).toEqual({
      sessionCount: 0,
      minuteCount: 0,
      firstDate: '2027-01-06',
    });
  },
);

test.each([
  { nightStart: '01:00', nightEnd: '08:00', expectedDate: '2027-01-07' },
  { nightStart: '19:00', nightEnd: '23:30', expectedDate: '2027-01-06' },
])('the window $nightStart to $nightEnd lies on $expectedDate', ({ expectedDate, ...window }) => {
  const sessions = buildSessions(
    '2027-01-06T02:00',
    '2027-01-06T20:00',
    '2027-01-07T02:00',
    '2027-01-07T20:00',
  );

  expect(summarizeNightTherapy(sessions, NIGHT_OF, window)).toEqual({
    sessionCount: 1,
    minuteCount: 60,
    firstDate: expectedDate,
  });
});

test('a session counts by its own UTC offset', () => {
  const session = buildTherapySession({
    startedAt: Date.parse('2027-01-06T23:00+09:00'),
    utcOffsetMinutes: 540,
  });

  expect(summarizeNightTherapy([session], NIGHT_OF, DEFAULT_WINDOW).minuteCount).toBe(60);
});
