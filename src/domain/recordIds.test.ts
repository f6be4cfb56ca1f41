import { getDeviceId, getProfileId, getSeverityEntryId, getTriggerTagId } from './recordIds';

const USER_ID = '3069ec1b-b2de-5629-8820-2b367d67b1f8';

test('name-based ids keep the values that are in stored records', () => {
  expect(getProfileId('test-uid')).toBe(USER_ID);
  expect(getDeviceId(USER_ID, 'SM-1')).toBe('1c5d7ba6-deb6-5881-b44b-cdc778049833');
  expect(getSeverityEntryId(USER_ID, '2027-01-05')).toBe('84b4b60e-3f99-5282-aa17-c3dfbac75450');
  expect(getTriggerTagId(USER_ID, 'Stress')).toBe('665dd018-2f7d-59bf-a31f-27bf7c55a480');
});

test.each([
  [' stress ', 'Stress'],
  ['Poor   sleep', 'poor sleep'],
  ['Cafe\u0301', 'CAF\u00c9'],
])('the labels "%s" and "%s" have one tag id', (firstLabel, secondLabel) => {
  expect(getTriggerTagId(USER_ID, firstLabel)).toBe(getTriggerTagId(USER_ID, secondLabel));
});

test('one name has a different id for each user and entity', () => {
  const ids = [USER_ID, getProfileId('other-uid')].flatMap((userId) =>
    [getDeviceId, getSeverityEntryId, getTriggerTagId].map((getId) => getId(userId, '2027-01-05')),
  );

  expect(new Set(ids).size).toBe(6);
});
