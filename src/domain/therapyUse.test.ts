import { buildTherapySession } from '../../test/support/builders';

import { summarizeTherapyUse } from './therapyUse';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-07' };

test('the mean level is weighted by minutes', () => {
  const sessions = [
    buildTherapySession({ actualMinutes: 60, meanLevel: 50 }),
    buildTherapySession({ actualMinutes: 20, meanLevel: 30 }),
  ];

  expect(summarizeTherapyUse(sessions, RANGE)).toEqual({
    treatedDayCount: 1,
    sessionCount: 2,
    meanLevel: 45,
  });
});

test('a session that began before the range adds a treated day but is not counted', () => {
  const session = buildTherapySession({ startedAt: Date.parse('2026-12-31T23:30:00-05:00') });

  expect(summarizeTherapyUse([session], RANGE)).toEqual({
    treatedDayCount: 1,
    sessionCount: 0,
    meanLevel: null,
  });
});
