import { buildSeverityEntry } from '../../test/support/builders';
import { buildFormValues } from '../domain/checkIn';

import { type CheckInFormValues, createCheckInFormSchema } from './checkInForm';

const TODAY = '2027-01-07';

function listErrors(changes: Partial<CheckInFormValues>) {
  const values = { ...buildFormValues(TODAY, buildSeverityEntry()), ...changes };
  const issues = createCheckInFormSchema(TODAY).safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

function buildLabels(count: number) {
  return Array.from({ length: count }, (_, index) => `Tag ${index}`);
}

test.each([
  ['a future date', { date: '2027-01-08' }, 'date: futureDate'],
  ['a missing score', { mood: null }, 'mood: missingScore'],
  ['a non-integer score', { pain: 4.5 }, 'pain: invalidScore'],
  ['a NaN score', { pain: NaN }, 'pain: invalidScore'],
  ['a score of 11', { pain: 11 }, 'pain: invalidScore'],
  ['a score of -1', { pain: -1 }, 'pain: invalidScore'],
  ['a 501-character note', { note: 'a'.repeat(501) }, 'note: noteTooLong'],
  ['a 31-character tag', { newTag: 'a'.repeat(31) }, 'newTag: tagTooLong'],
  ['a selection of 51 tags', { triggerTags: buildLabels(51) }, 'triggerTags: tooManyTags'],
  ['a typed 51st tag', { triggerTags: buildLabels(50), newTag: 'Rain' }, 'newTag: tooManyTags'],
])('%s is rejected', (_, changes, expectedError) => {
  expect(listErrors(changes)).toEqual([expectedError]);
});

test.each([
  ['a score of 0 or 10', { pain: 0, mood: 10 }],
  ['a 500-character note', { note: 'a'.repeat(500) }],
  ['a 30-character tag between spaces', { newTag: ` ${'a'.repeat(30)} ` }],
  ['a 30-character tag with a doubled space', { newTag: `a  ${'a'.repeat(28)}` }],
])('%s is accepted', (_, changes) => {
  expect(listErrors(changes)).toEqual([]);
});
