import { buildTherapySession, TEST_NOW_MS } from '../../test/support/builders';

import { omitSupersededSessions } from './provisionalSession';
import { MS_PER_MINUTE } from './timeUnits';

const logged = buildTherapySession({ startedAt: TEST_NOW_MS });

function buildAppSession(startMinute: number, overrides = {}) {
  return buildTherapySession({
    source: 'app',
    startedAt: TEST_NOW_MS + startMinute * MS_PER_MINUTE,
    ...overrides,
  });
}

test('an app record within 2 minutes of a device record is left out', () => {
  expect(omitSupersededSessions([logged, buildAppSession(62)], null)).toEqual([logged]);
});

test('an app record 3 minutes after a device record stays', () => {
  expect(omitSupersededSessions([logged, buildAppSession(63)], null)).toHaveLength(2);
});

test('an app record of another device stays', () => {
  expect(
    omitSupersededSessions([logged, buildAppSession(0, { deviceId: 'other' })], null),
  ).toHaveLength(2);
});

test('the running app record stays', () => {
  const running = buildAppSession(61);

  expect(omitSupersededSessions([logged, running], running.id)).toHaveLength(2);
});
