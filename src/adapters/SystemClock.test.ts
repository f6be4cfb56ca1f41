import { getCalendars } from 'expo-localization';

import { installFakeTime } from '../../test/support/fakeTime';

import { SystemClock } from './SystemClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
installFakeTime();

test('the UTC offset follows a change of time zone within a second', () => {
  const clock = new SystemClock();
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  clock.getUtcOffsetMinutes(Date.now());

  getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);
  jest.advanceTimersByTime(1000);

  expect(clock.getUtcOffsetMinutes(Date.now())).toBe(-480);
});
