import { buildSeverityEntry } from '../../test/support/builders';

import { buildDraft, buildFormValues, computeSeverityTotal, isYesterdayOffered } from './checkIn';
import { parseTimeHHmm } from './timeOfDay';

const storedValues = buildFormValues('2027-01-07', buildSeverityEntry({ triggerTags: ['Stress'] }));

test.each([
  [[0, 0, 0, 0, 2], 0],
  [[0, 0, 0, 0, 3], 1],
  [[6, 7, 4, 5, 3], 5],
  [[10, 10, 10, 10, 10], 10],
])('the total of %j is %i', (scores, expectedTotal) => {
  expect(computeSeverityTotal(scores)).toBe(expectedTotal);
});

test.each([
  ['00:00', true],
  ['03:59', true],
  ['04:00', false],
  ['23:59', false],
])('at %s, offering yesterday is %s', (timeHHmm, expected) => {
  expect(isYesterdayOffered(parseTimeHHmm(timeHHmm))).toBe(expected);
});

test('a draft holds only the changed fields', () => {
  expect(buildDraft({ ...storedValues, pain: 0 }, storedValues)).toEqual({ pain: 0 });
});

test('values that equal the stored ones give no draft', () => {
  expect(buildDraft({ ...storedValues, triggerTags: ['Stress'] }, storedValues)).toBeNull();
});
