import type { KeyValueStorage } from '../ports/KeyValueStorage';
import { ListenerSet } from '../ports/subscription';

import { QUARANTINE_KEY_PREFIX } from './storageKeys';

interface JsonStoreOptions {
  keyPrefix: string;
  createUuid: () => string;
  /** Resolves to the array that replaces the unparsable value of `key`. */
  recoverValue: (key: string) => Promise<readonly unknown[]>;
}

/**
 * JSON arrays under one key prefix, cached after the first read. Callers serialize access with
 * their lock and never mutate a returned item.
 */
export class JsonStore {
  /** Fires after a value has been moved to quarantine. */
  readonly quarantineListeners = new ListenerSet();
  private readonly cache = new Map<string, readonly unknown[]>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly options: JsonStoreOptions,
  ) {}

  /** Concatenates the arrays of `keys`, in order. */
  async readArrays<Item>(keys: readonly string[]): Promise<Item[]> {
    const { keyPrefix } = this.options;
    const uncachedKeys = keys.filter((key) => !this.cache.has(key));
    if (uncachedKeys.length > 0) {
      const textByKey = new Map(
        await this.storage.multiGet(uncachedKeys.map((key) => keyPrefix + key)),
      );
      for (const key of uncachedKeys) {
        const text = textByKey.get(keyPrefix + key) ?? '[]';
        const items = parseArray(text);
        if (items) this.cache.set(key, items);
        else await this.quarantineValue(key, text);
      }
    }
    return ([] as Item[]).concat(...keys.map((key) => this.cache.get(key) as Item[]));
  }

  async writeArray(key: string, items: readonly unknown[]): Promise<void> {
    const storageKey = this.options.keyPrefix + key;
    if (items.length === 0) await this.storage.removeItem(storageKey);
    else await this.storage.setItem(storageKey, JSON.stringify(items));
    this.cache.set(key, items);
  }

  /** Scans every key of the storage. */
  async listKeys(prefix: string): Promise<string[]> {
    const { keyPrefix } = this.options;
    return (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(keyPrefix + prefix))
      .map((key) => key.slice(keyPrefix.length))
      .sort();
  }

  /** `key` is replaced last, so an interrupted recovery runs again at the next read. */
  private async quarantineValue(key: string, text: string): Promise<void> {
    const { keyPrefix, createUuid, recoverValue } = this.options;
    await this.storage.setItem(`${keyPrefix}${QUARANTINE_KEY_PREFIX}${key}/${createUuid()}`, text);
    await this.writeArray(key, await recoverValue(key));
    this.quarantineListeners.emit();
  }
}

function parseArray(text: string): unknown[] | null {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}
