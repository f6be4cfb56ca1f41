import { z } from 'zod';

import { MemoryStorage } from '../../test/fakes/MemoryStorage';

import { LocalValueRepository } from './LocalValueRepository';
import { checkStorageFormat } from './storageFormat';

const COUNT_VALUE = { name: 'count', schema: z.int(), defaultValue: 7 };

function createRepository(textByKey: Record<string, string> = {}) {
  const storage = new MemoryStorage(new Map(Object.entries(textByKey)));
  return { storage, values: new LocalValueRepository(storage, 'phone/') };
}

test('reads the value that was written', async () => {
  const { values } = createRepository();

  await values.writeValue(COUNT_VALUE, 0);

  expect(await values.readValue(COUNT_VALUE)).toBe(0);
});

test.each<[string, Record<string, string>]>([
  ['absent', {}],
  ['not JSON', { 'phone/values/count': '{' }],
  ['of another type', { 'phone/values/count': '"3"' }],
])('reads the default when the value is %s', async (_, textByKey) => {
  expect(await createRepository(textByKey).values.readValue(COUNT_VALUE)).toBe(7);
});

test('new storage gets format version 1, which a later start accepts', async () => {
  const { storage, values } = createRepository();

  await checkStorageFormat(values);
  await checkStorageFormat(values);

  expect([...storage.valuesByKey]).toEqual([['phone/values/formatVersion', '1']]);
});

test('storage of another format version is refused', async () => {
  const { values } = createRepository({ 'phone/values/formatVersion': '2' });

  await expect(checkStorageFormat(values)).rejects.toThrow('Stored formatVersion is 2');
});
