import { getUserKeyPrefix, QUEUE_KEY_PREFIX } from '../../src/repositories/storageKeys';
import { SyncRepository } from '../../src/repositories/SyncRepository';
import { syncQueueItemSchema } from '../../src/schemas/syncQueueItem';
import { createUserContext } from '../../src/services/userContext';
import { FakePhone } from '../fakes/FakePhone';

import { TEST_UID } from './builders';

export const TEST_KEY_PREFIX = getUserKeyPrefix(TEST_UID);

/** Each call has an empty cache, as after a restart. */
export function openRepositories(phone = new FakePhone(), uid = TEST_UID) {
  const context = createUserContext(phone, uid);
  return { ...context, phone, syncRepository: new SyncRepository(context.database) };
}

/** The stored texts of `TEST_UID` whose keys start with `keyPrefix`. */
export function listStoredValues({ storage }: FakePhone, keyPrefix: string) {
  return [...storage.valuesByKey]
    .filter(([key]) => key.startsWith(TEST_KEY_PREFIX + keyPrefix))
    .map(([, text]) => text);
}

export function listStoredQueueItems(phone: FakePhone) {
  return listStoredValues(phone, QUEUE_KEY_PREFIX).flatMap((text) =>
    syncQueueItemSchema.array().parse(JSON.parse(text)),
  );
}

/** Truncates a stored value of `TEST_UID`, and returns the corrupt text. */
export function corruptStoredValue({ storage }: FakePhone, key: string) {
  const text = storage.valuesByKey.get(TEST_KEY_PREFIX + key)?.slice(0, -2);
  if (!text) throw new Error(`Storage has no value for key ${key}`);
  storage.valuesByKey.set(TEST_KEY_PREFIX + key, text);
  return text;
}
