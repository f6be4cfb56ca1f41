import type { KeyValueStorage } from '../ports/KeyValueStorage';

import {
  getUserKeyPrefix,
  PULL_CURSORS_KEY,
  QUEUE_KEY_PREFIX,
  VALUES_KEY_PREFIX,
} from './storageKeys';

// These functions take no lock: close the database of `uid` first.

/** Reads keys only, because a partition of the queue has a key only while it has items. */
export async function hasQueuedChanges(storage: KeyValueStorage, uid: string): Promise<boolean> {
  const prefix = getUserKeyPrefix(uid) + QUEUE_KEY_PREFIX;
  return (await storage.getAllKeys()).some((key) => key.startsWith(prefix));
}

/**
 * Removes every key of `uid`. Cursors and local values go before the records, so that after an
 * interrupted removal none of them stands for a missing record.
 */
export async function removeUserData(storage: KeyValueStorage, uid: string): Promise<void> {
  const prefix = getUserKeyPrefix(uid);
  const userKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const metadataKeys = userKeys.filter(
    (key) => key === prefix + PULL_CURSORS_KEY || key.startsWith(prefix + VALUES_KEY_PREFIX),
  );
  const dataKeys = userKeys.filter((key) => !metadataKeys.includes(key));
  for (const keys of [metadataKeys, dataKeys]) {
    if (keys.length > 0) await storage.multiRemove(keys);
  }
}
