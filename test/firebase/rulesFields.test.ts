import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';
import { z } from 'zod';

import { SCHEMA_BY_TABLE, TABLE_NAMES } from '../../src/schemas/tables';
import { installRulesEnvironment, toDocument } from '../support/rulesEnvironment';
import { SAMPLE_RECORD_BY_TABLE } from '../support/sampleRecords';

const getEnvironment = installRulesEnvironment();

/** `undefined` leaves the field out. */
const VALUES_OF_EACH_TYPE = [undefined, null, true, 45, 'text', [], { role: 'admin' }];
const PATTERN_VALUES = [
  ...['00:00', '23:59', '24:00', '02134', '02134-1234'],
  ...['0000-01-01', '2028-02-29', '9999-12-31', '2027-13-01'],
  'FFFFFFFF-0000-0000-0000-00000000000a',
];

/** The values on and next to each limit that a field's JSON Schema states. */
function listBoundaryValues(schema: z.core.JSONSchema._JSONSchema): unknown[] {
  if (typeof schema === 'boolean') return [];
  const { anyOf = [], items, maximum, maxItems, maxLength, minimum, pattern } = schema;
  const values = [...anyOf.flatMap(listBoundaryValues), ...(schema.enum ?? [])];
  if (minimum !== undefined && maximum !== undefined) {
    values.push(minimum - 1, minimum, minimum + 0.5, maximum, maximum + 1);
  }
  if (maxLength !== undefined) {
    values.push(
      '',
      'a,\n<b>',
      'a'.repeat(maxLength),
      '😴'.repeat(maxLength),
      'a'.repeat(maxLength + 1),
    );
  }
  if (pattern !== undefined) values.push(...PATTERN_VALUES);
  if (items && maxItems !== undefined) {
    for (const item of [1, null, ...[items].flat().flatMap(listBoundaryValues)]) {
      values.push(['Stress', item], Array(maxItems).fill(item), Array(maxItems + 1).fill(item));
    }
  }
  return values;
}

const FIELD_CASES = TABLE_NAMES.flatMap((table) =>
  Object.entries(z.toJSONSchema(SCHEMA_BY_TABLE[table]).properties ?? {}).map(
    ([field, schema]) => ({
      table,
      field,
      values: [...VALUES_OF_EACH_TYPE, ...listBoundaryValues(schema)],
    }),
  ),
);

test.each(FIELD_CASES)(
  'the rules accept exactly the values of $table $field that the schema accepts',
  async ({ table, field, values }) => {
    const uid = randomUUID();
    const collection = getEnvironment()
      .authenticatedContext(uid)
      .firestore()
      .collection(`users/${uid}/${table}`);

    for (const value of values) {
      const fields = { ...SAMPLE_RECORD_BY_TABLE[table], id: randomUUID(), [field]: value };
      const record = JSON.parse(JSON.stringify(fields));
      const write = collection.doc(String(record.id) || 'empty').set(toDocument(record));
      const isAccepted = await write.then(
        () => true,
        () => assertFails(write).then(() => false),
      );

      expect({ value, isAccepted }).toEqual({
        value,
        isAccepted: SCHEMA_BY_TABLE[table].safeParse(record).success,
      });
    }
  },
);
