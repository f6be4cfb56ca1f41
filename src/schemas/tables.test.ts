import { SAMPLE_RECORD_BY_TABLE } from '../../test/support/sampleRecords';

import { SCHEMA_BY_TABLE, TABLE_NAMES, type TableName } from './tables';

type FieldCase = [
  table: TableName,
  field: string,
  validValues: unknown[],
  invalidValues: unknown[],
];

const FIELD_CASES: FieldCase[] = [
  ['profiles', 'id', ['3f2b8c1e-0000-4000-8000-000000000001'], ['', 'test-uid']],
  ['profiles', 'updatedAt', [0, 253_402_300_799_999], [-1, 1.5, '1', undefined]],
  ['profiles', 'timezone', ['America/Argentina/Buenos_Aires'], ['', null, undefined]],
  ['profiles', 'zipCode', ['02134', null], ['2134', '02134-1234', 2134]],
  ['profiles', 'reminderTime', ['00:00', '23:59', null], ['24:00', '9:00', '12:60']],
  ['devices', 'status', ['paired', 'unpaired'], ['lost']],
  ['devices', 'batteryPct', [0, 100], [-1, 101, 50.5]],
  ['devices', 'electrodeUsedMinutes', [0, 5000], [-1]],
  ['calibrations', 'thresholdLevel', [1, 100], [0, 101]],
  ['calibrations', 'result', ['success', 'aborted'], ['failed']],
  ['therapySettings', 'pattern', ['standard', 'pulse', 'modulated'], ['burst']],
  ['therapySettings', 'sleepMode', ['off', 'low', 'none'], ['high']],
  ['therapySettings', 'sessionMinutes', [30, 60], [45]],
  ['therapySettings', 'gapMinutes', [30, 120], [29, 121]],
  ['therapySettings', 'intensityOffset', [-10, 10], [-11, 11, 0.5]],
  ['therapySettings', 'nightEnd', ['22:01', '06:00'], ['22:00']],
  ['therapySessions', 'endReason', ['user_stop', 'disconnected', null], ['paused']],
  ['therapySessions', 'utcOffsetMinutes', [-720, 840], [-721, 841]],
  ['sleepNights', 'efficiencyPct', [0, 100], [101]],
  ['sleepNights', 'totalSleepMin', [0, 1440], [-1, 1441]],
  ['severityEntries', 'pain', [0, 10], [-1, 11, 4.5, null]],
  ['severityEntries', 'date', ['2028-02-29'], ['2027-02-29', '2027-1-5']],
  ['severityEntries', 'note', ['', 'a'.repeat(500), '😴'.repeat(500)], ['a'.repeat(501)]],
  ['severityEntries', 'triggerTags', [[], ['Stress']], [[''], [1], Array(51).fill('Stress')]],
  ['triggerTags', 'label', ['a', 'a'.repeat(30)], ['', 'a'.repeat(31)]],
  ['weatherSnapshots', 'pressureHpa', [1013.2, null], [101_320, NaN]],
  ['deletions', 'table', ['severityEntries'], ['devices', 'triggerTags']],
  ['deletions', 'date', ['2027-01-05'], [null]],
];

test.each(FIELD_CASES)(
  '%s.%s accepts only valid values',
  (table, field, validValues, invalidValues) => {
    const acceptedValues = [...validValues, ...invalidValues].filter(
      (value) =>
        SCHEMA_BY_TABLE[table].safeParse({ ...SAMPLE_RECORD_BY_TABLE[table], [field]: value })
          .success,
    );

    expect(acceptedValues).toEqual(validValues);
  },
);

test.each(TABLE_NAMES)('the schema of %s keeps its own fields and drops others', (table) => {
  const record = SAMPLE_RECORD_BY_TABLE[table];

  expect(SCHEMA_BY_TABLE[table].parse({ ...record, role: 'admin' })).toEqual(record);
});
