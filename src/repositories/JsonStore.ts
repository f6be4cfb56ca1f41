import type { KeyValueStorage } from '../ports/KeyValueStorage';
import { ListenerSet } from '../ports/subscription';

/**
 * JSON arrays under one key prefix, cached after the first read. Callers serialize access with
 * their lock and never mutate a returned array.
 */
export class JsonStore {
  /** Emits the key of each value that was moved to quarantine. */
  readonly quarantineListeners = new ListenerSet<string>();
  private readonly cache = new Map<string, readonly unknown[]>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly createUuid: () => string,
  ) {}

  /** Concatenates the arrays of `keys`, in order. */
  async readArrays<Item>(keys: readonly string[]): Promise<Item[]> {
    const uncachedKeys = keys.filter((key) => !this.cache.has(key));
    if (uncachedKeys.length > 0) {
      const textByKey = new Map(
        await this.storage.multiGet(uncachedKeys.map((key) => this.keyPrefix + key)),
      );
      for (const key of uncachedKeys) {
        const text = textByKey.get(this.keyPrefix + key) ?? '[]';
        this.cache.set(key, parseArray(text) ?? (await this.quarantineValue(key, text)));
      }
    }
    return ([] as Item[]).concat(...keys.map((key) => this.cache.get(key) as Item[]));
  }

  async writeArray(key: string, items: readonly unknown[]): Promise<void> {
    if (items.length === 0) await this.storage.removeItem(this.keyPrefix + key);
    else await this.storage.setItem(this.keyPrefix + key, JSON.stringify(items));
    this.cache.set(key, items);
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(this.keyPrefix + prefix))
      .map((key) => key.slice(this.keyPrefix.length))
      .sort();
  }

  private async quarantineValue(key: string, text: string): Promise<[]> {
    await this.storage.setItem(`${this.keyPrefix}quarantine/${key}/${this.createUuid()}`, text);
    await this.storage.removeItem(this.keyPrefix + key);
    this.quarantineListeners.emit(key);
    return [];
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
